import { publishAct } from '../support/acts';
import { expect, test } from './fixtures';

test('an act search finds published acts only', async ({ api }) => {
  const { id } = await publishAct(api, 'Sample Orchards Act');
  await api.call('POST /editor/acts', {
    as: await api.getEditor(),
    body: { title: 'Sample Orchards Levy Act', year: 2021 },
  });

  const page = await api.call('GET /acts', {
    as: await api.createAccount(),
    query: { q: 'orchards' },
  });

  expect(page).toMatchObject({ items: [{ id, year: 2020, sectionCount: 2 }], nextCursor: null });
});

test("an act's sections arrive in order, with their text", async ({ api }) => {
  const { id } = await publishAct(api, 'Sample Quarries Act');

  const { items } = await api.call('GET /acts/{id}/sections', {
    as: await api.createAccount(),
    params: { id },
  });

  expect(items).toMatchObject([
    { actId: id, number: '1', heading: 'Licence', text: 'A licence is valid for one year.' },
    { actId: id, number: '2', heading: 'Renewal' },
  ]);
});

test("an unpublished act's sections are not found", async ({ api }) => {
  const params = { id: (await publishAct(api, 'Sample Granaries Act')).id };
  await api.call('POST /editor/acts/{id}/unpublish', { as: await api.getEditor(), params });

  const response = api.call('GET /acts/{id}/sections', { as: await api.createAccount(), params });

  await expect(response).rejects.toMatchObject({ status: 404, code: 'not_found' });
});
