import { Type, type Static } from 'typebox';
import { MAX_INTEGER } from '../../db/columns.js';
import { PageQuery } from '../../lib/pagination.js';
import { Nullable, StringEnum } from '../../lib/schemas.js';
import { Profile } from '../profiles/schemas.js';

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

export const QueueQuery = Type.Object({
  ...PageQuery,
  status: StringEnum(['pending', 'verified', 'rejected'], { default: 'pending' }),
  q: Type.Optional(
    Type.String({ maxLength: 100, description: 'Part of a name, or an enrolment number' }),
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
  'certificate',
  'status',
  'visible',
  'revision',
  'submittedAt',
  'verifiedAt',
]);
export type ProfileSummary = Static<typeof ProfileSummary>;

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

export const ProfileReview = Type.Object({
  ...Profile.properties,
  accountName: Type.String(),
  accountEmail: Type.String(),
  changes: Nullable(
    Type.Array(ProfileChange, { description: 'Since the last approval. Null if there was none.' }),
  ),
  duplicates: Type.Array(ProfileSummary, {
    description: 'Other profiles with this enrolment number at the same bar council.',
  }),
  conflictingYear: Nullable(
    Type.Integer({ description: 'The year in enrolmentNo, if it differs from enrolmentYear.' }),
  ),
});
export type ProfileReview = Static<typeof ProfileReview>;
