import type { BodyOf } from '../../src/services/api/types';
import type { Session } from '../launch';
import { buildProfileInput, TEST_PASSWORD, type ProfileInput } from '../testInputs';
import { registerAccount } from './handlers/auth';
import { getOwnProfile, saveProfile, submitProfile } from './handlers/profiles';
import { approveProfile, refuseProfile } from './handlers/verification';
import type { StandInState } from './state';
import type { Profile } from './types';

type AccountOptions = Partial<BodyOf<'POST /auth/register'>> & { isEditor?: boolean };

type AdvocateOptions = ProfileInput & {
  status?: Profile['status'];
  visible?: boolean;
  account?: AccountOptions;
};

/** Adds a signed-in account, by default a user with TEST_PASSWORD. */
export function addAccount(
  state: StandInState,
  { isEditor, ...overrides }: AccountOptions = {},
): Session {
  const email = `person${state.accounts.length + 1}@example.com`;
  return registerAccount(
    state,
    { name: 'Asha Verma', email, password: TEST_PASSWORD, role: 'user', ...overrides },
    isEditor,
  );
}

export function addEditor(state: StandInState, overrides: AccountOptions = {}): Session {
  return addAccount(state, { name: 'Devika Rao', isEditor: true, ...overrides });
}

/** Adds a signed-in advocate with a complete profile, by default verified and visible. */
export function addAdvocate(
  state: StandInState,
  {
    status = 'verified',
    visible = status === 'verified',
    account,
    ...overrides
  }: AdvocateOptions = {},
): Session & { profile: Profile } {
  const input = buildProfileInput(overrides);
  const session = addAccount(state, { name: input.displayName, role: 'advocate', ...account });
  const profile = saveProfile(getOwnProfile(state, session.account), input);
  if (status !== 'draft') submitProfile(profile);
  if (status === 'verified') approveProfile(state, profile);
  if (status === 'rejected')
    refuseProfile(state, profile, 'reject', "The number is not on the bar council's roll.");
  profile.visible = visible;
  return { ...session, profile };
}
