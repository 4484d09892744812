import { TestApi } from '../testApi';
import type { Session } from '../launch';
import { registerAccount } from './accounts';
import { seedActs } from './acts';
import { seedListedAdvocates, seedUnlistedAdvocates } from './advocates';
import { publishLibrary } from './library';
import { TEST_LOGINS } from './logins';
import { seedDeletionRequest, seedRequests } from './requests';

export interface SeedOptions {
  apiUrl: string;
  /** Runs the server's CLI on the database and storage that the server at `apiUrl` uses. */
  runCli: (args: string[]) => Promise<void>;
}

/** Acts as the editor of TEST_LOGINS instead of a generated one. */
class SeedApi extends TestApi {
  private testEditorSession?: Promise<Session>;

  override getEditor(): Promise<Session> {
    this.testEditorSession ??= this.signIn(TEST_LOGINS.editor);
    return this.testEditorSession;
  }
}

async function seedPeople(api: TestApi): Promise<void> {
  const advocates = await seedListedAdvocates(api);
  await seedUnlistedAdvocates(api);
  await seedRequests(api, advocates);
  await seedDeletionRequest(api);
}

/** Fills an empty database with sample data, through the HTTP API and the CLI. */
export async function seedDatabase({ apiUrl, runCli }: SeedOptions): Promise<void> {
  const grantEditor = (email: string): Promise<void> => runCli(['grant-editor', email]);
  const api = new SeedApi({ apiUrl, grantEditor });
  await registerAccount(api, TEST_LOGINS.editor.name, 'user');
  await grantEditor(TEST_LOGINS.editor.email);
  await Promise.all([
    seedPeople(api),
    seedActs(api),
    runCli(['load-starter-library']).then(() => publishLibrary(api)),
  ]);
}
