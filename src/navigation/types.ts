import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { AccountParams, PublicParams } from './routes/account';
import type { AuthParams } from './routes/auth';
import type { DirectoryParams } from './routes/directory';
import type { EditorActParams } from './routes/editorActs';
import type { PublishingParams } from './routes/publishing';
import type { ReaderParams } from './routes/reader';
import type { RequestParams } from './routes/requests';

export type TabParams = {
  /** Parameters replace the current search. */
  Advocates: { area?: string; q?: string } | undefined;
  Blogs: undefined;
  Forms: undefined;
  Acts: undefined;
  Account: undefined;
};

export type StackParams = { Home: NavigatorScreenParams<TabParams> | undefined } & AuthParams &
  PublicParams &
  AccountParams &
  DirectoryParams &
  RequestParams &
  PublishingParams &
  ReaderParams &
  EditorActParams;

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

export type TabScreenProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  NativeStackScreenProps<StackParams>
>;

/** Metro inlines imports at their use, so a screen's module runs only when its loader is called. */
export type ScreenLoaders<Params> = {
  [Name in keyof Params & keyof StackParams]: () => ComponentType<ScreenProps<Name>>;
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merged declaration
    interface RootParamList extends StackParams {}
  }
}
