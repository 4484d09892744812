import type { TestApi } from '../testApi';
import type { Session } from '../launch';
import { SEED_PASSWORD, TEST_LOGINS } from './logins';

/** Registers `name` with the address of its test login, or else with one made from the name. */
export function registerAccount(
  api: TestApi,
  name: string,
  role: Session['account']['role'],
): Promise<Session> {
  const testLogin = Object.values(TEST_LOGINS).find((login) => login.name === name);
  const email = testLogin?.email ?? `${name.toLowerCase().replace(/[^a-z]+/g, '.')}@example.com`;
  return api.createAccount({ name, email, password: SEED_PASSWORD, role });
}
