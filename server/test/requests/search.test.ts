import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { accounts } from '../../src/db/schema/accounts.js';
import { contactRequests } from '../../src/db/schema/requests.js';
import type { Page } from '../../src/lib/pagination.js';
import type { ContactRequest, InboxFilter } from '../../src/modules/requests/schemas.js';
import { MAX_SEARCHED_CONVERSATION_COUNT } from '../../src/modules/requests/search.js';
import { createAccount, type TestAccount } from '../support/accounts.js';
import { createTestApp } from '../support/app.js';
import { createListedAdvocate } from '../support/profiles.js';
import {
  createAcceptedRequest,
  createSentRequest,
  postMessage,
  type TestRequest,
} from '../support/requests.js';
import { createClient } from './client.js';

const app = await createTestApp();
const client = createClient(app);

const PHONE_REQUEST = {
  subject: 'Call me',
  preferredMethod: 'phone',
  phone: '9822010042',
} as const;

async function searchSubjects(
  advocate: TestAccount,
  q: string,
  filter?: InboxFilter,
): Promise<string[]> {
  const query = new URLSearchParams({ q, ...(filter && { filter }) });
  const response = await client.get(advocate, `/inbox?${query.toString()}`);
  return response.json<Page<ContactRequest>>().items.map(({ subject }) => subject);
}

async function suspendAccount({ id }: TestAccount): Promise<void> {
  await app.db.update(accounts).set({ suspended: true }).where(eq(accounts.id, id));
}

describe('a search of the inbox', async () => {
  const advocate = await createListedAdvocate(app);
  const user = await createAccount(app, { name: "Neelam D'Souza" });
  const hindiSubject = 'बच्\u200Dचे की कस्टडी';
  const message = 'The survey is wrong. My son is on 98230 11223.';
  const { id } = await createAcceptedRequest(
    app,
    { subject: 'Accident claim' },
    { user, advocate },
  );
  await postMessage(app, user, id, { text: 'The suit is RCS 412.' });
  await postMessage(app, advocate, id);
  await createSentRequest(app, { subject: 'Interest at 24%', message }, { user, advocate });
  await createSentRequest(app, { subject: hindiSubject }, { advocate });
  await createSentRequest(app, { subject: 'Accident, to another advocate' }, { user });

  it.each([
    ['ACCID', ['Accident claim']],
    ['d’souza', ['Interest at 24%', 'Accident claim']],
    [' claim  neelam ', ['Accident claim']],
    ['%', ['Interest at 24%']],
    ['बच्चे', [hindiSubject]],
    ['survey', ['Interest at 24%']],
    ['+919823011223', ['Interest at 24%']],
    ['neelam rcs 412', ['Accident claim']],
    ['divorce', []],
  ])('for %j finds %j', async (searchText, expected) => {
    expect(await searchSubjects(advocate, searchText)).toEqual(expected);
  });

  it("does not match the requester's private email", async () => {
    expect(await searchSubjects(advocate, user.email)).toEqual([]);
  });

  it('stays within a filter', async () => {
    expect(await searchSubjects(advocate, 'neelam', 'accepted')).toEqual(['Accident claim']);
  });
});

it('searches the messages of the most recently active conversations only', async () => {
  const { id, user, advocate } = await createAcceptedRequest(app);
  await postMessage(app, user, id, { text: 'The suit is RCS 412.' });

  await app.db.insert(contactRequests).values(
    Array.from({ length: MAX_SEARCHED_CONVERSATION_COUNT }, () => ({
      ...PHONE_REQUEST,
      userId: user.id,
      advocateId: advocate.id,
      advocateName: 'Advocate',
      message: 'A later request',
      status: 'accepted' as const,
      lastActivityAt: new Date(Date.now() + 1000),
    })),
  );

  expect(await searchSubjects(advocate, 'RCS 412')).toEqual([]);
});

describe("the requester's phone number", async () => {
  const { advocate } = await createAcceptedRequest(app, PHONE_REQUEST);

  it.each([
    '9822010042',
    '98220 10042',
    '098220-10042',
    '+91 98220 10042',
    '(+91) 098220 10042',
    '91 9822010042',
    '0091 9822010042',
    '\u202A+91 98220\u201110042\u202C',
    '९८२२० १००४२',
    '0042',
  ])('is found as %j', async (searchText) => {
    expect(await searchSubjects(advocate, searchText)).toEqual(['Call me']);
  });

  it.each(['9822010043', '982', '+91'])('is not found as %j', async (searchText) => {
    expect(await searchSubjects(advocate, searchText)).toEqual([]);
  });

  it('is not found before the request is accepted', async () => {
    const request = await createSentRequest(app, PHONE_REQUEST);

    expect(await searchSubjects(request.advocate, PHONE_REQUEST.phone)).toEqual([]);
  });

  it.each<[string, (request: TestRequest) => Promise<unknown>]>([
    ['the user blocks', ({ id, user }) => client.post(user, `/requests/${id}/block`)],
    [
      'the advocate blocks',
      (request) => client.post(request.advocate, `/requests/${request.id}/block`),
    ],
    ['the user requests deletion', ({ user }) => client.post(user, '/me/deletion')],
    ['the user is suspended', ({ user }) => suspendAccount(user)],
    ['the advocate is suspended', (request) => suspendAccount(request.advocate)],
  ])('is not found after %s', async (_event, hidePhone) => {
    const request = await createAcceptedRequest(app, PHONE_REQUEST);

    await hidePhone(request);

    expect(await searchSubjects(request.advocate, PHONE_REQUEST.phone)).toEqual([]);
  });
});
