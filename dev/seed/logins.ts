export interface TestLogin {
  name: string;
  email: string;
  password: string;
  /** What the account shows after the seed has run. */
  description: string;
}

export const SEED_PASSWORD = 'pairvi-sample-2024';

function createLogin(name: string, mailbox: string, description: string): TestLogin {
  return { name, email: `${mailbox}@example.com`, password: SEED_PASSWORD, description };
}

export const TEST_LOGINS = {
  user: createLogin('Asha Verma', 'user', 'User with requests in every status'),
  advocate: createLogin('Meera Nair', 'advocate', 'Verified advocate with an inbox'),
  newAdvocate: createLogin('Kabir Sethi', 'new-advocate', 'Advocate with a draft profile'),
  pendingAdvocate: createLogin('Farah Qureshi', 'pending-advocate', 'Advocate under review'),
  rejectedAdvocate: createLogin('Nikhil Bhosale', 'rejected-advocate', 'Rejected advocate'),
  editor: createLogin('Devika Rao', 'editor', 'Editor with work in every queue'),
} as const;
