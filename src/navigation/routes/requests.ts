import type { ScreenLoaders } from '../types';

export type RequestParams = {
  ContactRequest: { advocateId: string; subject?: string };
  MyRequests: undefined;
  Inbox: undefined;
  BlockedPeople: undefined;
  ReportQueue: undefined;
};

export const REQUEST_SCREENS: ScreenLoaders<RequestParams> = {};
