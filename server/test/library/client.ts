import type { InjectOptions } from 'fastify';
import type { ActDocument } from '../../src/modules/acts/schemas.js';
import type { SearchResults } from '../../src/modules/search/schemas.js';
import { createAccount, createEditor } from '../support/accounts.js';
import { createTestApp } from '../support/app.js';
import { sendAs } from '../support/send.js';

/** Starts an app with an empty library, a reader and an editor. */
export async function createLibraryClient() {
  const app = await createTestApp();
  const reader = await createAccount(app);
  const editor = await createEditor(app);
  return {
    app,
    reader,
    read: (url: string) => sendAs(app, reader, `GET ${url}`),
    readAct: (actId: string): Promise<ActDocument> =>
      sendAs(app, reader, `GET /acts/${actId}/sections`),
    search: (query: string): Promise<SearchResults> =>
      sendAs(app, reader, `GET /search?q=${encodeURIComponent(query)}`),
    /** Fails the test unless the request succeeds. */
    edit: (route: string, payload?: object) => sendAs(app, editor, route, payload),
    async publishPendingEdition(actId: string): Promise<void> {
      const { revision } = await sendAs(app, editor, `GET /editor/acts/${actId}/edition`);
      await sendAs(app, editor, `POST /editor/acts/${actId}/edition/publish`, { revision });
    },
    postAsEditor: (url: string, payload?: InjectOptions['payload'], language = 'en') =>
      app.inject({
        method: 'POST',
        url,
        payload,
        headers: { ...editor.headers, 'accept-language': language },
      }),
  };
}
