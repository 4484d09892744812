import { Type, type Static } from 'typebox';
import { CERTIFICATE_FILE_TYPES, PROFILE_STATUSES } from '../../db/schema/profiles.js';
import { DateTime, Nullable, StringEnum, Uuid } from '../../lib/schemas.js';
import { BarCouncil, PracticeArea, SpokenLanguage, State } from '../reference-data/schemas.js';
import { STATE_IDS } from '../reference-data/states.js';

export const PHOTO_SIZES = ['full', 'thumbnail'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

export const AccountIdParams = Type.Object({ accountId: Uuid });

export const PhotoParams = Type.Object({
  accountId: Uuid,
  photoId: Uuid,
  size: StringEnum(PHOTO_SIZES),
});
export type PhotoParams = Static<typeof PhotoParams>;

export const CertificateParams = Type.Object({ accountId: Uuid, certificateId: Uuid });
export type CertificateParams = Static<typeof CertificateParams>;

const ProfileFields = Type.Object({
  displayName: Type.String({ maxLength: 100 }),
  bio: Type.String({ maxLength: 1500 }),
  practiceAreas: Type.Array(PracticeArea, { maxItems: 10 }),
  courts: Type.Array(Type.String({ maxLength: 120 }), { maxItems: 10 }),
  languages: Type.Array(SpokenLanguage, { maxItems: 10 }),
  city: Type.String({ maxLength: 80 }),
  state: Nullable(State),
  barCouncil: Nullable(BarCouncil),
  enrolmentNo: Type.String({ maxLength: 40 }),
  // The service checks the range, whose upper bound is the current year.
  enrolmentYear: Nullable(Type.Integer({ minimum: 0, maximum: 9999 })),
  phone: Nullable(Type.String({ maxLength: 32 })),
  officeEmail: Nullable(Type.String({ maxLength: 254 })),
  showPhone: Type.Boolean(),
  showEmail: Type.Boolean(),
});
export type ProfileFields = Static<typeof ProfileFields>;

export const ProfileBody = Type.Partial(
  // A form sends '' for a state that is not chosen yet.
  Type.Object({ ...ProfileFields.properties, state: Nullable(StringEnum([...STATE_IDS, ''])) }),
  { description: 'An omitted field keeps its value.' },
);
export type ProfileBody = Static<typeof ProfileBody>;

export const VisibilityBody = Type.Object({ visible: Type.Boolean() });

export const Profile = Type.Object({
  accountId: Uuid,
  ...ProfileFields.properties,
  photoUrl: Nullable(Type.String()),
  thumbnailUrl: Nullable(Type.String()),
  certificate: Nullable(
    Type.Object({
      fileUrl: Type.String(),
      fileType: StringEnum(CERTIFICATE_FILE_TYPES),
      sizeBytes: Type.Integer(),
    }),
  ),
  yearsOfPractice: Nullable(Type.Integer()),
  conflictingYear: Nullable(
    Type.Integer({ description: 'The year in enrolmentNo, if it differs from enrolmentYear.' }),
  ),
  conflictingBarCouncil: Nullable(BarCouncil),
  status: StringEnum(PROFILE_STATUSES),
  rejectionReason: Nullable(Type.String()),
  visible: Type.Boolean(),
  revision: Type.Integer(),
  submittedAt: Nullable(DateTime),
  verifiedAt: Nullable(DateTime),
  updatedAt: DateTime,
});
export type Profile = Static<typeof Profile>;
