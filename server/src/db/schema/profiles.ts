import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import type { BarCouncilId } from '../../modules/reference-data/bar-councils.js';
import type { SpokenLanguageId } from '../../modules/reference-data/languages.js';
import type { PracticeAreaId } from '../../modules/reference-data/practice-areas.js';
import type { StateId } from '../../modules/reference-data/states.js';
import { tsvector } from '../columns.js';
import { removeZeroWidthJoiners } from '../like.js';
import { accounts } from './accounts.js';

export const PROFILE_STATUSES = ['draft', 'pending', 'verified', 'rejected'] as const;
export const CERTIFICATE_FILE_TYPES = ['pdf', 'jpg'] as const;
export const VERIFIED_ENROLMENT_INDEX = 'advocate_profiles_verified_enrolment_index';

export const profileStatus = pgEnum('profile_status', PROFILE_STATUSES);

export interface StoredCertificate {
  id: string;
  fileType: (typeof CERTIFICATE_FILE_TYPES)[number];
  sizeBytes: number;
}

/** Reviewed fields by name. Each value is a list of strings, which is empty for an unset field. */
export type ProfileSnapshot = Record<string, string[]>;

export interface ProfileDecision {
  action: 'approve' | 'reject' | 'revoke';
  /** An ISO timestamp. */
  decidedAt: string;
  /** Empty for an approval. */
  reason: string;
  /** Null for a refusal that predates the `decisions` column. */
  snapshot: ProfileSnapshot | null;
}

export const advocateProfiles = pgTable(
  'advocate_profiles',
  {
    accountId: uuid('account_id')
      .primaryKey()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    status: profileStatus('status').notNull().default('draft'),
    visible: boolean('visible').notNull().default(false),
    revision: integer('revision').notNull().default(1),
    enrolmentYear: integer('enrolment_year'),
    /** Derived from the other columns by `toProfileColumns`. */
    searchTerms: tsvector('search_terms').notNull().default(''),
    displayName: text('display_name').notNull(),
    photoId: uuid('photo_id'),
    practiceAreas: text('practice_areas').array().$type<PracticeAreaId[]>().notNull().default([]),
    languages: text('languages').array().$type<SpokenLanguageId[]>().notNull().default([]),
    city: text('city').notNull().default(''),
    state: text('state').$type<StateId>(),
    courts: text('courts').array().notNull().default([]),
    bio: text('bio').notNull().default(''),
    barCouncil: text('bar_council').$type<BarCouncilId>(),
    enrolmentNo: text('enrolment_no').notNull().default(''),
    /** `enrolmentNo` normalised for comparison, derived by `toProfileColumns`. */
    enrolmentKey: text('enrolment_key').notNull().default(''),
    phone: text('phone'),
    officeEmail: text('office_email'),
    showPhone: boolean('show_phone').notNull().default(false),
    showEmail: boolean('show_email').notNull().default(false),
    certificate: jsonb('certificate').$type<StoredCertificate>(),
    rejectionReason: text('rejection_reason'),
    /** Newest first. Undoing a decision removes it. */
    decisions: jsonb('decisions').$type<ProfileDecision[]>().notNull().default([]),
    /** Read-only: the last approval that predates the `decisions` column. */
    approvedSnapshot: jsonb('approved_snapshot').$type<ProfileSnapshot>(),
    submittedAt: timestamp('submitted_at', { withTimezone: true, precision: 3 }),
    verifiedAt: timestamp('verified_at', { withTimezone: true, precision: 3 }),
    updatedAt: timestamp('updated_at', { withTimezone: true, precision: 3 }).notNull().defaultNow(),
  },
  (table) => [
    // With this constraint, `visible` alone means that a profile is listed in the directory.
    check(
      'advocate_profiles_visible_is_verified',
      sql`NOT ${table.visible} OR ${table.status} = 'verified'`,
    ),
    uniqueIndex(VERIFIED_ENROLMENT_INDEX)
      .on(table.barCouncil, table.enrolmentKey)
      .where(sql`${table.status} = 'verified'`),
    // This operator class serves equality, and LIKE with a constant prefix under any collation.
    index('advocate_profiles_enrolment_index').on(table.enrolmentKey.op('text_pattern_ops')),
    index('advocate_profiles_listed_index')
      .on(table.accountId)
      .where(sql`${table.visible}`),
    index('advocate_profiles_queue_index').on(table.status, table.submittedAt, table.accountId),
    index('advocate_profiles_name_index').using('gin', table.displayName.op('gin_trgm_ops')),
    index('advocate_profiles_identity_index').using(
      'gin',
      sql`${removeZeroWidthJoiners(table.displayName)} gin_trgm_ops`,
      sql`${removeZeroWidthJoiners(table.enrolmentNo)} gin_trgm_ops`,
    ),
  ],
);

export type ProfileRow = typeof advocateProfiles.$inferSelect;
