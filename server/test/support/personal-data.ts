import type { FastifyInstance } from 'fastify';
import { setEditorFlag } from '../../src/modules/accounts/editors.js';
import { issueResetCode } from '../../src/modules/auth/reset-codes.js';
import { createAccount, createEditor, type TestAccount } from './accounts.js';
import { postLogin, postRegistration } from './auth.js';
import { BLOG_INPUT } from './blogs.js';
import { createPdfBytes } from './forms.js';
import { buildProfileFields, createListedAdvocate, type TestAdvocate } from './profiles.js';
import { createAcceptedRequest, postMessage } from './requests.js';
import { sendAs } from './send.js';
import { createMultipartBody, createPngBytes } from './uploads.js';

/** Values that occur nowhere else, so that a search for them finds only this person's data. */
export const PERSONAL_VALUES = {
  name: 'Zorawar',
  email: 'gill.family@example.test',
  displayName: 'Xerxes',
  bio: 'Quizzical',
  city: 'Jhumritelaiya',
  enrolmentNo: '778899/2012',
  officePhone: '9822098220',
  officeEmail: 'chambers@example.test',
  requestPhone: '9811098110',
  subject: 'Vexatious',
  requestMessage: 'Wheelbarrows-were-taken-away',
  messageAsUser: 'Yesteryear',
  messageAsAdvocate: 'Kaleidoscope',
  reportDetails: 'Unscrupulous',
};

/** Returns the keys of the personal values that `text` contains, in any letter case. */
export function findPersonalValues(text: string): string[] {
  const lowerCaseText = text.toLowerCase();
  return Object.entries(PERSONAL_VALUES)
    .filter(([, value]) => lowerCaseText.includes(value.toLowerCase()))
    .map(([key]) => key);
}

async function registerListedAdvocate(
  app: FastifyInstance,
  editor: TestAccount,
): Promise<TestAdvocate> {
  const { name, email, displayName, bio, city, enrolmentNo, officePhone, officeEmail } =
    PERSONAL_VALUES;
  const { account, token } = (
    await postRegistration(app, { name, email, role: 'advocate' })
  ).json();
  const person = { ...account, token, headers: { authorization: `Bearer ${token}` } };
  const fields = buildProfileFields({
    displayName,
    bio,
    city,
    enrolmentNo,
    phone: officePhone,
    officeEmail,
  });
  await sendAs(app, person, 'PUT /me/profile', fields);
  await sendAs(app, person, 'POST /me/photo', createMultipartBody(await createPngBytes()));
  await sendAs(app, person, 'POST /me/certificate', createMultipartBody(createPdfBytes()));
  const { revision } = await sendAs(app, person, 'POST /me/profile/submit');
  await sendAs(app, editor, `POST /editor/profiles/${person.id}/approve`, { revision });
  await sendAs(app, person, 'PUT /me/profile/visibility', { visible: true });
  return person;
}

/** Creates a person who has used every feature: as an advocate, as a client and as an editor. */
export async function createPersonWithData(app: FastifyInstance) {
  const values = PERSONAL_VALUES;
  const editor = await createEditor(app);
  const client = await createAccount(app);
  const colleague = await createListedAdvocate(app);
  const person = await registerListedAdvocate(app, editor);

  const sent = await createAcceptedRequest(
    app,
    {
      subject: values.subject,
      message: values.requestMessage,
      preferredMethod: 'phone',
      phone: values.requestPhone,
    },
    { user: person, advocate: colleague },
  );
  await postMessage(app, person, sent.id, { text: values.messageAsUser });
  await sendAs(app, person, `POST /requests/${sent.id}/report`, {
    reason: 'other',
    details: values.reportDetails,
  });
  await sendAs(app, person, `POST /requests/${sent.id}/block`);

  const received = await createAcceptedRequest(app, {}, { user: client, advocate: person });
  await postMessage(app, person, received.id, { text: values.messageAsAdvocate });
  const report = await sendAs(app, client, `POST /requests/${received.id}/report`, {
    reason: 'other',
    details: `${values.displayName} was rude.`,
  });
  await sendAs(app, editor, `POST /editor/reports/${report.id}/resolve`, { status: 'dismissed' });
  await sendAs(app, client, `POST /requests/${received.id}/block`);

  await setEditorFlag(app.db, values.email, true);
  const blog = await sendAs(app, person, 'POST /editor/blogs', {
    ...BLOG_INPUT,
    authorName: `${values.name} (${values.displayName})`,
    published: true,
  });
  await sendAs(app, person, 'POST /bookmarks', { kind: 'blog', targetId: blog.id });

  await postLogin(app, values.email, 'wrong password');
  await sendAs(app, person, 'POST /auth/password/forgot', { email: values.email });
  await issueResetCode(app.db, person.id);
  return { person, editor, client, colleague };
}
