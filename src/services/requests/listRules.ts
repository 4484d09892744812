import { buildNumberPattern } from '../../../server/src/shared/number-pattern';
import {
  normalizeSearchText,
  splitSearchWords,
} from '../../../server/src/shared/text-normalization';
import { needsAnswer } from '../../utils/requestState';
import type { QueryOf, ResponseOf } from '../api/types';

type ContactRequest = ResponseOf<'GET /requests/{id}'>;
type InboxQuery = Pick<QueryOf<'GET /inbox'>, 'filter' | 'q'>;

export type RequestPredicate = (request: ContactRequest) => boolean;

const INBOX_FILTERS: Record<NonNullable<InboxQuery['filter']>, RequestPredicate> = {
  unread: ({ unreadCount, isArchived }) => unreadCount > 0 && !isArchived,
  pending: needsAnswer,
  accepted: ({ status, isArchived }) => status === 'accepted' && !isArchived,
  archived: ({ isArchived }) => isArchived,
};

function matchesSearch(
  request: ContactRequest,
  messages: { text: string }[],
  searchText: string,
): boolean {
  const { requester, subject, message, lastMessage } = request;
  const text = [requester.name, subject, message, lastMessage?.excerpt ?? '']
    .concat(messages.map((entry) => entry.text))
    .map(normalizeSearchText)
    .join('\n');
  if (splitSearchWords(searchText).every((word) => text.includes(word))) return true;
  const numberPattern = buildNumberPattern(searchText);
  return (
    numberPattern !== null && new RegExp(numberPattern).test(`${text}\n${requester.phone ?? ''}`)
  );
}

/** True if `GET /inbox` lists `request`, whose conversation holds `messages`. */
export function isInInbox(
  request: ContactRequest,
  messages: { text: string }[],
  { filter, q }: InboxQuery,
): boolean {
  if (request.callerSide !== 'advocate') return false;
  if (q && !matchesSearch(request, messages, q)) return false;
  return filter ? INBOX_FILTERS[filter](request) : Boolean(q) || !request.isArchived;
}

/** True if `GET /requests/mine` lists `request`. */
export function isInOwnRequests({ callerSide, isArchived }: ContactRequest): boolean {
  return callerSide === 'user' && !isArchived;
}
