import type { ScreenLoaders } from '../types';

/** Screens that open with or without a session. */
export type PublicParams = {
  HelpNow: undefined;
  About: undefined;
};

export type AccountParams = {
  DeletionQueue: undefined;
  AuditLog: undefined;
};

export const PUBLIC_SCREENS: ScreenLoaders<PublicParams> = {};

export const ACCOUNT_SCREENS: ScreenLoaders<AccountParams> = {};
