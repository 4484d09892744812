import type { Page } from '@playwright/test';
import { TEST_PASSWORD } from '../dev/testInputs';
import { SEARCH_DEBOUNCE_MS } from '../src/constants/limits';
import { chooseFile } from './support/fileChooser';
import { expect, test } from './support/fixtures';
import { createBlog } from './support/publishing';

const NO_RESULTS = 'No advocates match. Try fewer filters.';

async function searchAdvocates(page: Page, searchText: string) {
  const response = page.waitForResponse(/\/advocates\?.*q=/);
  await page.getByRole('searchbox').fill(searchText);
  await response;
}

/** Queues a no-op state update, as the search field does when it mounts on a fast connection. */
async function reportUnchangedSearchText(page: Page) {
  await page.clock.pauseAt(Date.now() + 5000);
  await page.getByRole('searchbox').fill('a');
  await page.getByRole('searchbox').clear();
  await page.clock.runFor(SEARCH_DEBOUNCE_MS);
  await page.clock.resume();
}

test('acceptance 1: a new advocate lands in the Profile Editor with a draft', async ({
  app,
  page,
}) => {
  await app.open();
  await page.getByRole('button', { name: 'Create account' }).click();
  await page.getByRole('radio', { name: 'Advocate' }).click();
  await page.getByRole('textbox', { name: 'Full name' }).fill('Ishaan Bakshi');
  await page.getByRole('textbox', { name: 'Email' }).fill(' Ishaan.Bakshi@Example.com ');
  await page.getByRole('textbox', { name: 'Password' }).fill(TEST_PASSWORD);

  await page.getByRole('button', { name: 'Create account' }).click();

  await expect(page.getByRole('heading', { name: 'Your profile' })).toBeVisible();
  await expect(page.getByText('Draft', { exact: true })).toBeVisible();
});

test('acceptance 2: Submit without practice areas is blocked and the draft is saved', async ({
  api,
  app,
  page,
}) => {
  const advocate = await api.createAccount({ role: 'advocate' });
  await app.open({ signedInAs: advocate, screen: 'ProfileEditor' });
  await page.getByRole('textbox', { name: 'Bio' }).fill('I practise in Indore.');

  await page.getByRole('button', { name: 'Submit for verification' }).click();

  await expect(page.getByText('Choose at least one area of practice.')).toBeInViewport();
  expect(await api.call('GET /me/profile', { as: advocate })).toMatchObject({
    status: 'draft',
    bio: 'I practise in Indore.',
  });
});

test('acceptance 3: a pending profile is not found by name', async ({ api, app, page }) => {
  await api.createPendingAdvocate({ displayName: 'Zorawar Thimmaiah' });
  await app.open({ signedInAs: await api.createAccount() });

  await searchAdvocates(page, 'Zorawar Thimmaiah');

  await expect(page.getByText(NO_RESULTS)).toBeVisible();
});

test('acceptance 4: an approved and visible profile is found with its badge', async ({
  api,
  app,
  page,
}) => {
  const advocate = await api.createPendingAdvocate({ displayName: 'Oindrila Mukhopadhyay' });
  await app.open({ signedInAs: await api.getEditor(), screen: 'VerificationQueue' });
  await page.getByRole('button', { name: 'Oindrila Mukhopadhyay' }).click();
  await page.getByRole('button', { name: 'Approve' }).click();
  await expect(page.getByText('Oindrila Mukhopadhyay is verified')).toBeVisible();
  await app.open({ signedInAs: advocate, screen: 'Visibility' });
  await page.getByRole('switch').click();
  await expect(page.getByText('You appear in search')).toBeVisible();

  await app.open({ signedInAs: await api.createAccount() });
  await searchAdvocates(page, 'Oindrila');

  await expect(page.getByRole('button', { name: 'Oindrila Mukhopadhyay, Verified' })).toBeVisible();
});

test('acceptance 5: a hidden profile leaves the search results', async ({ api, app, page }) => {
  const advocate = await api.createListedAdvocate({ displayName: 'Hormazd Vakharia' });
  await app.open({ signedInAs: advocate, screen: 'Visibility' });

  await page.getByRole('switch', { name: 'Show me in search' }).click();
  await expect(page.getByText('Hidden', { exact: true })).toBeVisible();

  await app.open({ signedInAs: await api.createAccount() });
  await searchAdvocates(page, 'Hormazd Vakharia');
  await expect(page.getByText(NO_RESULTS)).toBeVisible();
});

test('acceptance 6: a new enrolment number makes a verified profile pending and hidden', async ({
  api,
  app,
  page,
}) => {
  const advocate = await api.createListedAdvocate();
  await app.open({ signedInAs: advocate, screen: 'ProfileEditor' });
  await page.getByRole('textbox', { name: 'Enrolment number' }).fill('MAH/77123/2013');

  await page.getByRole('button', { name: 'Save changes' }).click();
  await page.getByRole('button', { name: 'Save and resubmit' }).click();

  await expect(page.getByText('Pending', { exact: true })).toBeVisible();
  expect(await api.call('GET /me/profile', { as: advocate })).toMatchObject({
    status: 'pending',
    visible: false,
  });
});

test('acceptance 11: the Call button is absent when the phone is not shown', async ({
  api,
  app,
  page,
}) => {
  const { account } = await api.createListedAdvocate({ showPhone: false, showEmail: true });

  await app.open({
    signedInAs: await api.createAccount(),
    screen: 'AdvocateDetail',
    params: { accountId: account.id },
  });

  await expect(page.getByRole('button', { name: 'Email' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Call' })).toHaveCount(0);
});

test('acceptance 12: a deletion request signs out and removes the profile from search', async ({
  api,
  app,
  page,
}) => {
  const advocate = await api.createListedAdvocate({ displayName: 'Tenzing Wangchuk' });
  await app.open({ signedInAs: advocate, screen: 'Account' });

  await page.getByRole('button', { name: 'Request data deletion' }).click();
  await page.getByRole('textbox', { name: 'Your password' }).fill(TEST_PASSWORD);
  await page.getByRole('button', { name: 'Delete my data' }).click();

  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  await app.open({ signedInAs: await api.createAccount() });
  await searchAdvocates(page, 'Tenzing Wangchuk');
  await expect(page.getByText(NO_RESULTS)).toBeVisible();
});

test('a picked photo is uploaded to the profile', async ({ api, app, page }) => {
  const advocate = await api.createAccount({ role: 'advocate' });
  await app.open({ signedInAs: advocate, screen: 'ProfileEditor' });

  await chooseFile(page, 'Add photo', 'assets/icon.png');

  await expect(page.getByRole('button', { name: 'Change photo' })).toBeVisible();
});

test('a problem in plain words lists the advocates of its practice area', async ({
  api,
  app,
  page,
}) => {
  await api.createListedAdvocate({
    displayName: 'Gurleen Sandhu',
    practiceAreas: ['rent-tenancy'],
  });
  await app.open({ signedInAs: await api.createAccount() });

  await searchAdvocates(page, 'makan malik deposit wapas nahi de raha');

  await expect(page.getByRole('button', { name: /^Remove Rent/ })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Gurleen Sandhu' })).toBeVisible();
});

test("Find advocates on a guide applies the guide's practice area", async ({ api, app, page }) => {
  await createBlog(api, { title: 'Answering a tax notice', practiceArea: 'tax' });
  await api.createListedAdvocate();
  await page.clock.install();
  await app.open({ signedInAs: await api.createAccount() });
  await expect(page.getByText('Order changes daily')).toBeVisible();
  await reportUnchangedSearchText(page);
  await page.getByRole('tab', { name: 'Blogs' }).click();
  await page.getByRole('button', { name: 'Answering a tax notice' }).click();

  await page.getByRole('button', { name: 'Find advocates' }).click();

  await expect(page.getByRole('button', { name: 'Remove Tax' })).toBeVisible();
});
