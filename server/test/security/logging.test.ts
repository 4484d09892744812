import { sql } from 'drizzle-orm';
import { afterAll, beforeEach, expect, test, vi } from 'vitest';
import { createAccount, TEST_PASSWORD } from '../support/accounts.js';
import { createTestApp } from '../support/app.js';
import { postRegistration } from '../support/auth.js';
import { createPersonWithData, findPersonalValues } from '../support/personal-data.js';
import { sendAs } from '../support/send.js';
import { REJECTED_DOMAIN, TestSmtpServer } from '../support/smtp-server.js';

const SECRET = 'confidential';
let logText = '';
const smtp = await new TestSmtpServer().start();
const app = await createTestApp(
  { LOG_LEVEL: 'debug', SMTP_URL: smtp.url },
  { write: (line) => (logText += line) },
);

afterAll(() => smtp.stop());
beforeEach(() => {
  logText = '';
});

test("the log of a person's activity holds no personal value, token or password", async () => {
  const { person } = await createPersonWithData(app);

  expect(logText).toContain('"route":"/requests/:id/messages"');
  expect(findPersonalValues(logText)).toEqual([]);
  expect(logText).not.toContain(person.token);
  expect(logText).not.toContain(TEST_PASSWORD);
});

test.each([
  `/search?q=${SECRET}`,
  `/advocates?q=${SECRET}&minYears=${SECRET}`,
  `/blogs/${SECRET}`,
  `/${SECRET}?q=${SECRET}`,
])('GET %s is logged without its URL', async (url) => {
  await app.inject({ url, headers: (await createAccount(app)).headers });

  expect(logText).toContain('Request completed');
  expect(logText).not.toContain(SECRET);
});

test('a failed query is logged with its constraint but without its parameters or row', async () => {
  await app.db.execute(
    sql`alter table accounts add constraint forced_failure check (name <> 'Fails')`,
  );

  await postRegistration(app, { name: 'Fails', email: `${SECRET}@example.test` });

  expect(logText).toContain('"constraint":"forced_failure"');
  expect(logText).not.toMatch(new RegExp(`${SECRET}|argon2id`));
});

test('a rejected reset mail is logged without its recipient', async () => {
  const account = await createAccount(app, { email: `${SECRET}@${REJECTED_DOMAIN}` });
  await sendAs(app, account, 'POST /auth/password/forgot', { email: account.email });

  await app.listen({ host: '127.0.0.1', port: 0 });
  await vi.waitUntil(() => logText.includes('"responseCode":550'), { timeout: 30_000 });

  expect(logText).not.toContain(SECRET);
});

test('the log gives the cause of a failed connection to the mail relay', async () => {
  const stoppedSmtp = await new TestSmtpServer().start();
  await stoppedSmtp.stop();
  const server = await createTestApp(
    { LOG_LEVEL: 'warn', SMTP_URL: stoppedSmtp.url },
    { write: (line) => (logText += line) },
  );
  const account = await createAccount(server);
  await sendAs(server, account, 'POST /auth/password/forgot', { email: account.email });

  await server.listen({ host: '127.0.0.1', port: 0 });
  await vi.waitUntil(() => logText.includes('Job failed'), { timeout: 30_000 });

  expect(logText).toContain('ECONNREFUSED');
});
