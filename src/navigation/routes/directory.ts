import type { ScreenLoaders } from '../types';

export type DirectoryParams = {
  /** `subject` is the problem that the person searched for. */
  AdvocateDetail: { accountId: string; subject?: string };
  ProfileEditor: undefined;
  Visibility: undefined;
  EditorHome: undefined;
  VerificationQueue: undefined;
  ProfileReview: { accountId: string };
};

export const DIRECTORY_SCREENS: ScreenLoaders<DirectoryParams> = {};
