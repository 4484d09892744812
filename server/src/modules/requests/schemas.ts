import { Type, type Static } from 'typebox';
import { reportStatus } from '../../db/schema/reports.js';
import { contactMethod, requestSide, requestStatus } from '../../db/schema/requests.js';
import { PageQuery } from '../../lib/pagination.js';
import { DateTime, Nullable, StringEnum, Uuid } from '../../lib/schemas.js';
import { PracticeArea } from '../reference-data/schemas.js';
import {
  MAX_DECLINE_NOTE_LENGTH,
  MAX_HISTORY_LENGTH,
  MAX_MESSAGE_LENGTH,
  MAX_SEARCH_LENGTH,
  MAX_SUBJECT_LENGTH,
  MAX_UNREAD_TOTAL,
  MIN_MESSAGE_LENGTH,
} from './limits.js';

const ContactMethod = StringEnum(contactMethod.enumValues);
export const Side = StringEnum(requestSide.enumValues);

const ContactState = StringEnum(['open', 'blocked', 'unavailable'], {
  description:
    '`blocked`: the caller blocked the counterpart. `unavailable`: the counterpart blocked the caller, requested deletion or is suspended.',
});
export type ContactState = Static<typeof ContactState>;

export const ContactRequest = Type.Object({
  id: Uuid,
  userId: Uuid,
  advocateId: Uuid,
  subject: Type.String(),
  message: Type.String(),
  preferredMethod: ContactMethod,
  practiceArea: Nullable(PracticeArea),
  status: StringEnum(requestStatus.enumValues),
  declineNote: Nullable(Type.String()),
  createdAt: DateTime,
  decidedAt: Nullable(DateTime),
  lastActivityAt: DateTime,
  callerSide: Side,
  contactState: ContactState,
  isArchived: Type.Boolean({ description: 'Whether the caller archived the request.' }),
  reportStatus: Nullable(
    StringEnum(reportStatus.enumValues, {
      description: "The status of the caller's latest report on the request.",
    }),
  ),
  unreadCount: Type.Integer(),
  lastMessage: Nullable(Type.Object({ excerpt: Type.String(), senderSide: Side })),
  requester: Type.Object(
    {
      name: Type.String(),
      email: Type.Optional(Type.String()),
      phone: Type.Optional(Type.String()),
    },
    { description: 'The advocate receives `email` and `phone` only after accepting.' },
  ),
  advocate: Type.Object({
    displayName: Type.String(),
    listing: Nullable(
      Type.Object(
        {
          thumbnailUrl: Nullable(Type.String()),
          city: Type.String(),
          practiceAreas: Type.Array(PracticeArea),
          phone: Type.Optional(Type.String({ description: 'Absent unless the advocate shows it' })),
        },
        { description: 'Null unless the profile is verified and visible.' },
      ),
    ),
  }),
});
export type ContactRequest = Static<typeof ContactRequest>;

export const NewRequest = Type.Object({
  advocateId: Uuid,
  subject: Type.String({ minLength: 1, maxLength: MAX_SUBJECT_LENGTH }),
  message: Type.String({ minLength: MIN_MESSAGE_LENGTH, maxLength: MAX_MESSAGE_LENGTH }),
  preferredMethod: ContactMethod,
  phone: Type.Optional(Nullable(Type.String({ maxLength: 30 }))),
  practiceArea: Type.Optional(Nullable(PracticeArea)),
  replacedRequestId: Type.Optional(Uuid),
});
export type NewRequest = Static<typeof NewRequest>;

// Fastify validates an absent body as null.
export const DeclineBody = Nullable(
  Type.Object({
    note: Type.Optional(Nullable(Type.String({ maxLength: MAX_DECLINE_NOTE_LENGTH }))),
  }),
);

const InboxFilter = StringEnum(['unread', 'pending', 'accepted', 'archived']);
export type InboxFilter = Static<typeof InboxFilter>;

export const InboxQuery = Type.Object({
  ...PageQuery,
  filter: Type.Optional(InboxFilter),
  q: Type.Optional(
    Type.String({
      maxLength: MAX_SEARCH_LENGTH,
      description:
        "Words of the requester's name, the subject, the text or the messages, or a phone number that the response reveals. Without `filter`, archived requests match too.",
    }),
  ),
});
export type InboxQuery = Static<typeof InboxQuery>;

export const ContactHistory = Type.Object({
  isBlocked: Type.Boolean({ description: 'Whether the caller blocked the advocate.' }),
  requests: Type.Array(ContactRequest, {
    maxItems: MAX_HISTORY_LENGTH,
    description: 'Most recently active first, without withdrawn and archived requests.',
  }),
});
export type ContactHistory = Static<typeof ContactHistory>;

const UnreadTotal = Type.Integer({ minimum: 0, maximum: MAX_UNREAD_TOTAL });
export const UnreadCounts = Type.Object({ mine: UnreadTotal, inbox: UnreadTotal });
export type UnreadCounts = Static<typeof UnreadCounts>;
