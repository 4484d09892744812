import type { Database } from '../../db/client.js';
import type { ProfileRow } from '../../db/schema/profiles.js';
import { ApiError } from '../../lib/api-error.js';
import type { Caller } from '../../lib/caller.js';
import { commonMessages } from '../../lib/messages.js';
import { hasNewIdentity } from '../../shared/profile-identity.js';
import { isSuspended } from '../suspensions/restrictions.js';
import { toProfileColumns } from './columns.js';
import { assertComplete, normalizeProfileFields } from './fields.js';
import { profileMessages } from './messages.js';
import {
  findProfile,
  insertDraftIfMissing,
  lockActiveAccount,
  lockProfile,
  updateProfile,
} from './queries.js';
import { toProfile } from './responses.js';
import type { Profile, ProfileBody } from './schemas.js';

export function createProfileNotFoundError(): ApiError {
  return new ApiError(404, 'not_found', profileMessages.notFound);
}

export function isSubmitted({ status }: ProfileRow): boolean {
  return status === 'pending' || status === 'verified';
}

/** Applies the result of `getChanges` to the caller's locked profile, which starts as a draft. */
export function changeOwnProfile(
  db: Database,
  caller: Caller,
  getChanges: (profile: ProfileRow) => Partial<ProfileRow>,
): Promise<{ previous: ProfileRow; updated: ProfileRow }> {
  return db.transaction(async (tx) => {
    if (!(await lockActiveAccount(tx, caller.id))) {
      throw new ApiError(401, 'unauthenticated', commonMessages.sessionEnded);
    }
    await insertDraftIfMissing(tx, caller);
    const previous = await lockProfile(tx, caller.id);
    if (!previous) throw createProfileNotFoundError();
    const changes = getChanges(previous);
    // A suspension may have committed since the session lookup.
    if (changes.visible && (await isSuspended(tx, caller.id))) changes.visible = false;
    return { previous, updated: await updateProfile(tx, caller.id, changes) };
  });
}

export async function getOwnProfile(db: Database, caller: Caller): Promise<Profile> {
  const profile = await findProfile(db, caller.id);
  return toProfile(profile ?? (await changeOwnProfile(db, caller, () => ({}))).updated);
}

export async function saveProfile(
  db: Database,
  caller: Caller,
  body: ProfileBody,
): Promise<Profile> {
  const { updated } = await changeOwnProfile(db, caller, (profile) => {
    const barCouncil = body.barCouncil ?? profile.barCouncil;
    const columns = toProfileColumns(normalizeProfileFields({ ...profile, ...body, barCouncil }));
    if (isSubmitted(profile)) assertComplete(columns, profileMessages.mustStayComplete);

    const changes = { ...columns, revision: profile.revision + 1 };
    if (profile.status !== 'verified' || !hasNewIdentity(profile, columns)) return changes;
    return {
      ...changes,
      status: 'pending',
      visible: false,
      verifiedAt: null,
      submittedAt: new Date(),
    };
  });
  return toProfile(updated);
}

/** A pending or verified profile keeps its status, so that a retry is safe. */
export async function submitProfile(db: Database, caller: Caller): Promise<Profile> {
  const { updated } = await changeOwnProfile(db, caller, (profile) => {
    if (isSubmitted(profile)) return {};
    assertComplete(profile, profileMessages.incomplete);
    return { status: 'pending', rejectionReason: null, submittedAt: new Date() };
  });
  return toProfile(updated);
}

export async function setProfileVisibility(
  db: Database,
  caller: Caller,
  visible: boolean,
): Promise<Profile> {
  const { updated } = await changeOwnProfile(db, caller, ({ status }) => {
    if (visible && status !== 'verified') {
      throw new ApiError(409, 'profile_not_verified', profileMessages.notVerified);
    }
    return { visible };
  });
  return toProfile(updated);
}
