import { test as base, expect } from '@playwright/test';
import type { TestApi } from '../../dev/testApi';
import { AppDriver } from './appDriver';
import { withBackend, type Backend } from './backend';
import { STANDARD_PHONE } from './phones';

export { expect };

export const test = base.extend<{ app: AppDriver }, { backend: Backend; api: TestApi }>({
  backend: [({}, provide) => withBackend(provide), { scope: 'worker' }],

  api: [({ backend }, provide) => provide(backend.api), { scope: 'worker' }],

  async app({ context, page, backend }, provide) {
    const uncaughtErrors: string[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error.stack ?? error.message));
    const app = new AppDriver(page, await context.newCDPSession(page), backend.apiUrl);
    await app.emulatePhone(STANDARD_PHONE);
    await provide(app);
    // Later tests share the server, which this one may have stopped. Teardown runs after a failure too.
    await backend.start();
    expect(uncaughtErrors, 'uncaught errors in the app').toEqual([]);
  },
});
