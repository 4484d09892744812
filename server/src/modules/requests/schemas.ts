import { Type, type Static } from 'typebox';
import { contactMethod, requestSide, requestStatus } from '../../db/schema/requests.js';
import { PageQuery } from '../../lib/pagination.js';
import { DateTime, Nullable, StringEnum, Uuid } from '../../lib/schemas.js';
import { PracticeArea } from '../reference-data/schemas.js';
import {
  MAX_DECLINE_NOTE_LENGTH,
  MAX_MESSAGE_LENGTH,
  MAX_SUBJECT_LENGTH,
  MAX_UNREAD_TOTAL,
  MIN_MESSAGE_LENGTH,
} from './limits.js';

const ContactMethod = StringEnum(contactMethod.enumValues);
export const Side = StringEnum(requestSide.enumValues);

const ContactState = StringEnum(['open', 'blocked', 'unavailable'], {
  description:
    '`blocked`: the caller blocked the counterpart. `unavailable`: the counterpart blocked the caller or requested deletion.',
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
});
export type NewRequest = Static<typeof NewRequest>;

// Fastify validates an absent body as null.
export const DeclineBody = Nullable(
  Type.Object({
    note: Type.Optional(Nullable(Type.String({ maxLength: MAX_DECLINE_NOTE_LENGTH }))),
  }),
);

const InboxFilter = StringEnum(['unread', 'pending', 'accepted']);
export type InboxFilter = Static<typeof InboxFilter>;

export const InboxQuery = Type.Object({ ...PageQuery, filter: Type.Optional(InboxFilter) });
export type InboxQuery = Static<typeof InboxQuery>;

const UnreadTotal = Type.Integer({ minimum: 0, maximum: MAX_UNREAD_TOTAL });
export const UnreadCounts = Type.Object({ mine: UnreadTotal, inbox: UnreadTotal });
export type UnreadCounts = Static<typeof UnreadCounts>;
