import type { InboxFilter } from '../../hooks/useRequestLists';
import { BlockedPeopleScreen } from '../../screens/account/BlockedPeopleScreen';
import { InboxScreen } from '../../screens/advocate/InboxScreen';
import { ReportDetailScreen } from '../../screens/editor/ReportDetailScreen';
import { ReportQueueScreen } from '../../screens/editor/ReportQueueScreen';
import { ContactRequestScreen } from '../../screens/user/ContactRequestScreen';
import { ConversationScreen } from '../../screens/user/ConversationScreen';
import { MyRequestsScreen } from '../../screens/user/MyRequestsScreen';
import { RequestDetailScreen } from '../../screens/user/RequestDetailScreen';
import type { ContactRequestValues } from '../../validation/requests';
import type { ScreenLoaders } from '../types';

export type RequestParams = {
  /** `subject` and `practiceArea` come from the search that led to the advocate. */
  ContactRequest: {
    advocateId: string;
    /** Shown while the profile has not loaded, as when a draft is resumed offline. */
    advocateName?: string;
    subject?: string;
    practiceArea?: string;
    /** An unanswered or withdrawn request that the form starts from. */
    replacedRequest?: { id: string; values: ContactRequestValues };
  };
  MyRequests: undefined;
  Inbox: { filter: InboxFilter } | undefined;
  RequestDetail: { requestId: string };
  Conversation: { requestId: string };
  BlockedPeople: undefined;
  /** Parameters limit the queue to the reports about or from one person. */
  ReportQueue: { accountId: string; name: string; status: 'open' | 'upheld' } | undefined;
  ReportDetail: { reportId: string };
};

export const REQUEST_SCREENS: ScreenLoaders<RequestParams> = {
  ContactRequest: () => ContactRequestScreen,
  MyRequests: () => MyRequestsScreen,
  Inbox: () => InboxScreen,
  RequestDetail: () => RequestDetailScreen,
  Conversation: () => ConversationScreen,
  BlockedPeople: () => BlockedPeopleScreen,
  ReportQueue: () => ReportQueueScreen,
  ReportDetail: () => ReportDetailScreen,
};
