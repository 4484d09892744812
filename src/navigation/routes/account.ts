import { AboutScreen } from '../../screens/account/AboutScreen';
import { ChangePasswordScreen } from '../../screens/account/ChangePasswordScreen';
import { HelpNowScreen } from '../../screens/account/HelpNowScreen';
import { AuditLogScreen } from '../../screens/editor/AuditLogScreen';
import { DeletionQueueScreen } from '../../screens/editor/DeletionQueueScreen';
import type { ScreenLoaders } from '../types';

/** Screens that open with or without a session. */
export type PublicParams = {
  HelpNow: undefined;
  About: undefined;
};

export type AccountParams = {
  ChangePassword: undefined;
  DeletionQueue: undefined;
  AuditLog: undefined;
};

export const PUBLIC_SCREENS: ScreenLoaders<PublicParams> = {
  HelpNow: () => HelpNowScreen,
  About: () => AboutScreen,
};

export const ACCOUNT_SCREENS: ScreenLoaders<AccountParams> = {
  ChangePassword: () => ChangePasswordScreen,
  DeletionQueue: () => DeletionQueueScreen,
  AuditLog: () => AuditLogScreen,
};
