import axios from 'axios';

import { TEST_LOGINS } from './logins';

export interface SeedOptions {
  apiUrl: string;
  /** Runs the server's CLI on the database that the server at `apiUrl` uses. */
  runCli: (args: string[]) => Promise<void>;
}

/** Fills an empty database with sample data, through the HTTP API and the CLI. */
export async function seedDatabase({ apiUrl, runCli }: SeedOptions): Promise<void> {
  for (const [key, { name, email, password }] of Object.entries(TEST_LOGINS)) {
    const role = key === 'user' || key === 'editor' ? 'user' : 'advocate';
    await axios.post(`${apiUrl}/auth/register`, { name, email, password, role });
  }
  await runCli(['grant-editor', TEST_LOGINS.editor.email]);
}
