import { TEST_LOGINS } from '../seed/logins';
import type { ProfileInput } from '../testInputs';
import { addAct, addMappingTable } from './actFactories';
import { addAccount, addAdvocate, addEditor } from './factories';
import { addBlog, addForm } from './publishingFactories';
import { addAcceptedRequest, addRequest } from './requestFactories';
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
  const user = addAccount(state, TEST_LOGINS.user);
  addEditor(state, TEST_LOGINS.editor);
  for (const [account, status] of ADVOCATE_LOGINS) {
    const advocate = addAdvocate(state, { account, status, displayName: account.name });
    if (status !== 'verified') continue;
    addAcceptedRequest(state, { user, advocate });
    addRequest(state, { user, advocate, subject: 'Legal notice to my landlord' });
  }
  for (const profile of OTHER_ADVOCATES) addAdvocate(state, profile);

  addAct(state);
  addMappingTable(state);
  addForm(state);
  const notice = addForm(state, { title: 'Notice to return a deposit', category: 'Property' });
  addBlog(state, { practiceArea: 'rent-tenancy', forms: [notice] });
}
