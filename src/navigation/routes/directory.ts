import { ProfileEditorScreen } from '../../screens/advocate/ProfileEditorScreen';
import { VisibilityScreen } from '../../screens/advocate/VisibilityScreen';
import { EditorHomeScreen } from '../../screens/editor/EditorHomeScreen';
import { ProfileReviewScreen } from '../../screens/editor/ProfileReviewScreen';
import { VerificationQueueScreen } from '../../screens/editor/VerificationQueueScreen';
import { AdvocateDetailScreen } from '../../screens/user/AdvocateDetailScreen';
import type { ScreenLoaders } from '../types';

export type DirectoryParams = {
  /** The optional parameters come from the search, and are passed on to the request form. */
  AdvocateDetail: {
    accountId: string;
    advocateName?: string;
    subject?: string;
    practiceArea?: string;
  };
  ProfileEditor: undefined;
  Visibility: undefined;
  EditorHome: undefined;
  VerificationQueue: undefined;
  /** With `opensNext`, a decision opens the next pending profile instead of going back. */
  ProfileReview: { accountId: string; opensNext?: boolean };
};

export const DIRECTORY_SCREENS: ScreenLoaders<DirectoryParams> = {
  AdvocateDetail: () => AdvocateDetailScreen,
  ProfileEditor: () => ProfileEditorScreen,
  Visibility: () => VisibilityScreen,
  EditorHome: () => EditorHomeScreen,
  VerificationQueue: () => VerificationQueueScreen,
  ProfileReview: () => ProfileReviewScreen,
};
