import { Type, type Static } from 'typebox';
import { MAX_INTEGER } from '../../db/columns.js';
import { LANGUAGES } from '../../lib/language.js';
import { Page, PageQuery } from '../../lib/pagination.js';
import { DateTime, Nullable, StringEnum, Uuid } from '../../lib/schemas.js';
import { Profile } from '../profiles/schemas.js';
import { ReportHistory } from '../reports/schemas.js';

export const REVIEWED_FIELDS = [
  'displayName',
  'barCouncil',
  'enrolmentNo',
  'enrolmentYear',
  'certificate',
  'photo',
  'city',
  'state',
  'practiceAreas',
  'courts',
  'languages',
  'bio',
  'phone',
  'officeEmail',
] as const;

const revision = Type.Integer({ minimum: 0, maximum: MAX_INTEGER });
const reason = Type.String({ minLength: 1, maxLength: 500 });

export const ApproveBody = Type.Object({ revision });
export const RejectBody = Type.Object({ revision, reason });
export type RejectBody = Static<typeof RejectBody>;
export const RevokeBody = Type.Object({ reason });
export const ReopenBody = Type.Object({
  status: StringEnum(['verified', 'rejected'], { description: 'The status that the editor saw' }),
});
export type ReopenBody = Static<typeof ReopenBody>;

export const QUEUE_STATUSES = ['pending', 'verified', 'rejected'] as const;

export const QueueQuery = Type.Object({
  ...PageQuery,
  status: StringEnum(QUEUE_STATUSES, { default: 'pending' }),
  q: Type.Optional(
    Type.String({
      maxLength: 100,
      description: 'Part of a name, or the first parts of an enrolment number',
    }),
  ),
});
export type QueueQuery = Static<typeof QueueQuery>;

export const ProfileSummary = Type.Pick(Profile, [
  'accountId',
  'displayName',
  'thumbnailUrl',
  'city',
  'state',
  'barCouncil',
  'enrolmentNo',
  'enrolmentYear',
  'conflictingYear',
  'conflictingBarCouncil',
  'certificate',
  'status',
  'visible',
  'revision',
  'submittedAt',
  'verifiedAt',
]);
export type ProfileSummary = Static<typeof ProfileSummary>;

const QueuedProfile = Type.Object({
  ...ProfileSummary.properties,
  isResubmission: Type.Boolean({ description: 'It is pending after a rejection or revocation.' }),
  hasDuplicate: Type.Boolean({
    description: 'Another pending or verified profile has its enrolment number.',
  }),
});

export const QueuePage = Type.Object({
  ...Page(QueuedProfile).properties,
  matchingStatuses: Type.Optional(
    Type.Array(StringEnum(QUEUE_STATUSES), {
      description: 'On an empty page, the statuses under which q finds a profile.',
    }),
  ),
});
export type QueuePage = Static<typeof QueuePage>;

const FieldValues = Type.Array(Type.String(), {
  description:
    "A list field's items, another field's one value, or nothing if the field is empty. A file's value is its id.",
});

const ProfileChange = Type.Object({
  field: StringEnum(REVIEWED_FIELDS),
  before: FieldValues,
  after: FieldValues,
});
export type ProfileChange = Static<typeof ProfileChange>;

export const ProfileDecision = Type.Object({
  action: StringEnum(['approve', 'reject', 'revoke']),
  decidedAt: DateTime,
  reason: Type.String(),
  snapshot: Nullable(Type.Object({}, { additionalProperties: FieldValues })),
});

const Refusal = Type.Object({
  action: StringEnum(['reject', 'revoke']),
  decidedAt: DateTime,
  reason: Type.String(),
});

export const ProfileReview = Type.Object({
  ...Profile.properties,
  accountName: Type.String(),
  accountEmail: Type.String(),
  accountLanguage: StringEnum(LANGUAGES),
  changes: Nullable(
    Type.Array(ProfileChange, { description: 'Since the last approval. Null if there was none.' }),
  ),
  refusals: Type.Array(Refusal, { description: 'Newest first.' }),
  changesSinceRefusal: Nullable(
    Type.Array(ProfileChange, {
      description: 'Null unless the last decision is a refusal whose fields were recorded.',
    }),
  ),
  duplicates: Type.Array(ProfileSummary, {
    description: 'Other profiles with this enrolment number, by their bar council or their prefix.',
  }),
  reportHistory: ReportHistory,
  nextPendingId: Nullable(Uuid),
});
export type ProfileReview = Static<typeof ProfileReview>;
