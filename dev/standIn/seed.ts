import { TEST_LOGINS } from '../seed/logins';
import type { ProfileInput } from '../testInputs';
import { addAccount, addAdvocate, addEditor } from './factories';
import type { StandInState } from './state';

const OTHER_ADVOCATES: ProfileInput[] = [
  {
    displayName: 'Imran Shaikh',
    practiceAreas: ['criminal', 'cheque-dishonour'],
    languages: ['hi', 'ur'],
    bio: 'I defend bail and cheque matters.',
    courts: ['Pune District Court'],
  },
  {
    displayName: "Anita D'Souza",
    practiceAreas: ['property', 'rent-tenancy', 'consumer'],
    city: 'Mumbai',
    bio: 'I act for tenants and flat buyers.',
    courts: ['Bombay High Court'],
  },
];

const ADVOCATE_LOGINS = [
  [TEST_LOGINS.advocate, 'verified'],
  [TEST_LOGINS.newAdvocate, 'draft'],
  [TEST_LOGINS.pendingAdvocate, 'pending'],
  [TEST_LOGINS.rejectedAdvocate, 'rejected'],
] as const;

export function seedStandIn(state: StandInState): void {
  addAccount(state, TEST_LOGINS.user);
  addEditor(state, TEST_LOGINS.editor);
  for (const [account, status] of ADVOCATE_LOGINS) {
    addAdvocate(state, { account, status, displayName: account.name });
  }
  for (const profile of OTHER_ADVOCATES) addAdvocate(state, profile);
}
