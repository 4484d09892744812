import { publishAct } from './support/acts';
import { expect, test } from './support/fixtures';

test('acceptance 9: an opened act is readable offline, and search is disabled', async ({
  api,
  app,
  page,
}) => {
  await publishAct(api, 'Sample Ferries Act');
  await app.open({ signedInAs: await api.createAccount(), screen: 'Acts' });
  await page.getByRole('button', { name: 'Sample Ferries Act' }).click();
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();

  await app.goOffline();
  await app.open({ screen: 'Acts' });

  await expect(page.getByRole('searchbox')).toBeDisabled();
  await page.getByRole('button', { name: 'Sample Ferries Act' }).click();
  await page.getByRole('button', { name: 'Section 1, Licence' }).click();
  await expect(page.getByText('A licence is valid for one year.')).toBeVisible();
});

test('an opened act is readable after a relaunch with the server stopped', async ({
  api,
  app,
  backend,
  page,
}) => {
  const { id: actId } = await publishAct(api, 'Sample Bridges Act');
  await app.open({
    signedInAs: await api.createAccount(),
    screen: 'ActContents',
    params: { actId },
  });
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();

  await backend.stop();
  await app.open({ screen: 'Acts' });

  await expect(page.getByRole('alert')).toContainText("You're offline.");
  await page.getByRole('button', { name: 'Sample Bridges Act' }).click();
  await page.getByRole('button', { name: 'Section 1, Licence' }).click();
  await expect(page.getByText('A licence is valid for one year.')).toBeVisible();
});

test('a citation goes straight to its section, whose link opens another', async ({
  api,
  app,
  page,
}) => {
  await publishAct(api, 'Sample Lighthouses Act', ['LHA']);
  await app.open({ signedInAs: await api.createAccount(), screen: 'Acts' });

  await page.getByRole('searchbox').fill('s. 2 LHA');
  await page.getByRole('searchbox').press('Enter');
  await page.getByRole('link', { name: 'section 1' }).click();

  await expect(page.getByRole('heading', { name: 'Licence' })).toBeVisible();
});

test("a saved act takes an editor's correction when the phone is next online", async ({
  api,
  app,
  page,
}) => {
  const { id, sections } = await publishAct(api, 'Sample Canals Act');
  const sectionId = sections[0].id;
  await app.open({
    signedInAs: await api.createAccount(),
    screen: 'SectionReader',
    params: { actId: id, sectionId },
  });
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  await app.goOffline();
  await expect(page.getByRole('alert')).toBeVisible();
  const body = { text: 'A licence is valid for two years.' };
  await api.call('PATCH /editor/acts/{id}/sections/{sectionId}', {
    as: await api.getEditor(),
    params: { id, sectionId },
    body,
  });

  await app.restoreNetwork();

  await expect(page.getByText(body.text)).toBeVisible();
});
