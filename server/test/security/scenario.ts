import { randomUUID } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import { mappingTables } from '../../src/db/schema/mappings.js';
import { importAct } from '../../src/modules/act-editions/service.js';
import { findProfile } from '../../src/modules/profiles/queries.js';
import {
  createAccount,
  createEditor,
  TEST_PASSWORD,
  type TestAccount,
} from '../support/accounts.js';
import {
  buildParsedAct,
  createAct,
  createMappings,
  MAPPING_HEADER,
  SAMPLE_SCHEDULES,
} from '../support/acts.js';
import { createBlog } from '../support/blogs.js';
import { createForm, createPdfBytes } from '../support/forms.js';
import { createAdvocate, createListedAdvocate, type TestAdvocate } from '../support/profiles.js';
import { createAcceptedRequest, createSentRequest, postMessage } from '../support/requests.js';
import { sendAs } from '../support/send.js';
import { createPngBytes, postFile } from '../support/uploads.js';
import type { Input, JsonSchema, Operation } from './operations.js';

/** `user` and `advocate` own the scenario's private resources. */
export interface Actors {
  anonymous: undefined;
  user: TestAccount;
  otherUser: TestAccount;
  advocate: TestAdvocate;
  otherAdvocate: TestAccount;
  editor: TestAccount;
}

/** Values, by field name, that refer to stored resources, and a valid `file` for an upload. */
type References = Record<string, unknown>;
type ResourceFactory = (app: FastifyInstance, actors: Actors) => Promise<References>;

export interface Scenario {
  actors: Actors;
  references: References;
}

function createFile(name: string, content: Uint8Array | string): File {
  return new File([Buffer.from(content)], name);
}

/** The first factory whose key starts the route's path creates the resources that it needs. */
const RESOURCE_FACTORIES: Record<string, ResourceFactory> = {
  '/advocates/{accountId}/': async (app, { advocate }) => {
    await postFile(app, advocate, '/me/photo', await createPngBytes());
    await postFile(app, advocate, '/me/certificate', createPdfBytes());
    const profile = await findProfile(app.db, advocate.id);
    return { photoId: profile?.photoId, certificateId: profile?.certificate?.id };
  },
  '/me/photo': async () => ({ file: createFile('photo.png', await createPngBytes()) }),
  '/me/certificate': async () => ({ file: createFile('certificate.pdf', createPdfBytes()) }),
  '/requests/{id}/messages': async (app, actors) => {
    const { id } = await createAcceptedRequest(app, {}, actors);
    return { id, messageId: (await postMessage(app, actors.user, id)).json().id };
  },
  '/requests/{id}': async (app, actors) => ({ id: (await createSentRequest(app, {}, actors)).id }),
  '/inbox': async (app, actors) => ({ id: (await createSentRequest(app, {}, actors)).id }),
  '/blocks': async (app, actors) => {
    const { id } = await createSentRequest(app, {}, actors);
    await sendAs(app, actors.user, `POST /requests/${id}/block`);
    return {};
  },
  '/bookmarks': async (app, { user }) => {
    const target = { kind: 'blog', targetId: (await createBlog(app)).id };
    return { ...target, id: (await sendAs(app, user, 'POST /bookmarks', target)).id };
  },
  '/blogs': async (app) => {
    const { id, revision } = await createBlog(app);
    return { id, revision };
  },
  '/form': async (app) => {
    const { id, revision } = await createForm(app);
    return { id, revision, file: createFile('form.pdf', createPdfBytes()) };
  },
  '/acts/import': async () => ({
    file: createFile('road-tolls-act-1999.csv', 'section,heading,text\n1,Tolls,A toll is payable.'),
  }),
  '/acts/{id}/edition': async (app) => {
    const {
      actId: id,
      revision,
      sections,
    } = await importAct(
      app.db,
      null,
      buildParsedAct({ schedules: SAMPLE_SCHEDULES }),
      'sample.csv',
    );
    return { id, revision, sectionId: sections[0]?.id };
  },
  '/acts': async (app) => {
    const { id, sections } = await createAct(app.db, { schedules: SAMPLE_SCHEDULES });
    return { id, sectionId: sections[0]?.id };
  },
  '/mappings': async (app) => {
    const row = 'IPC,302,BNS,103,';
    await createMappings(app.db, [row]);
    const [table] = await app.db.select().from(mappingTables);
    return { id: table?.id, file: createFile('mappings.csv', `${MAPPING_HEADER}\n${row}`) };
  },
  '/profiles/{accountId}/revoke': async () => ({}),
  '/profiles/{accountId}/reopen': async () => ({ status: 'verified' }),
  '/profiles': async (app) => {
    const { id, profile } = await createAdvocate(app, { status: 'pending' });
    return { accountId: id, revision: profile.revision };
  },
  '/reports': async (app, actors) => {
    const { id } = await createSentRequest(app, {}, actors);
    return {
      id: (await sendAs(app, actors.user, `POST /requests/${id}/report`, { reason: 'spam' })).id,
    };
  },
  '/deletions': async (app) => ({
    id: (await sendAs(app, await createAccount(app), 'POST /me/deletion')).id,
  }),
};

/** Creates new accounts and the resources on which `operation` acts. */
export async function createScenario(
  app: FastifyInstance,
  operation: Operation,
): Promise<Scenario> {
  const actors: Actors = {
    anonymous: undefined,
    user: await createAccount(app),
    otherUser: await createAccount(app),
    advocate: await createListedAdvocate(app),
    otherAdvocate: await createListedAdvocate(app),
    editor: await createEditor(app),
  };
  const resourcePath = operation.path.replace(/^\/editor/, '');
  const factory = Object.entries(RESOURCE_FACTORIES).find(([prefix]) =>
    resourcePath.startsWith(prefix),
  )?.[1];
  const references = {
    accountId: actors.advocate.id,
    advocateId: actors.advocate.id,
    email: operation.path === '/auth/register' ? `${randomUUID()}@example.test` : actors.user.email,
    password: TEST_PASSWORD,
    currentPassword: TEST_PASSWORD,
    ...(await factory?.(app, actors)),
  };
  return { actors, references };
}

/** Points the fields of `input` at the scenario's resources, so that a request reaches them. */
export function applyReferences(
  { fields }: Operation,
  input: Input,
  { references }: Scenario,
): Input {
  const result = structuredClone(input);
  for (const { location, name } of fields) {
    if (name in references) result[location][name] = references[name];
  }
  return result;
}

function createMinimalValue({ enum: options, type, minimum }: JsonSchema): unknown {
  if (options) return options[0];
  if (type === 'integer') return minimum;
  return type === 'boolean' ? true : '12';
}

/** Returns a valid input with only the required fields. */
export function createMinimalInput(operation: Operation, scenario: Scenario): Input {
  const input: Input = { path: {}, query: {}, header: {}, body: {} };
  for (const { location, name, schema } of operation.fields.filter(
    ({ isRequired }) => isRequired,
  )) {
    const value = createMinimalValue(schema);
    input[location][name] =
      typeof value === 'string' ? value.padEnd(schema.minLength ?? 0, ' plain text') : value;
  }
  return applyReferences(operation, input, scenario);
}
