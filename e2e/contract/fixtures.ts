import { test as base } from '@playwright/test';
import { createStandIn } from '../../dev/standIn';
import { requireFound } from '../../dev/standIn/errors';
import { TestApi } from '../../dev/testApi';
import { withBackend } from '../support/backend';

export { expect } from '@playwright/test';

function createStandInApi(): TestApi {
  const { state, httpAdapter } = createStandIn();
  return new TestApi({
    apiUrl: '',
    httpAdapter,
    async grantEditor(email) {
      requireFound(state.accounts.find((account) => account.email === email)).isEditor = true;
    },
  });
}

/** Each contract test runs twice: against the in-memory API and against the real server. */
export const test = base.extend<object, { api: TestApi }>({
  api: [
    ({}, provide, { project }) =>
      project.name === 'stand-in'
        ? provide(createStandInApi())
        : withBackend(({ api }) => provide(api)),
    { scope: 'worker' },
  ],
});
