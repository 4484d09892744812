import { captureQueryStates } from '../support/queryStates';
import { expect, scenario } from '../support/scenario';

const EMPTY_PAGE = { items: [], nextCursor: null };

const LISTS = [
  { name: 'queue', screen: 'VerificationQueue', route: 'GET /editor/profiles' },
  { name: 'deletions', screen: 'DeletionQueue', route: 'GET /editor/deletions' },
  { name: 'audit-log', screen: 'AuditLog', route: 'GET /editor/audit' },
] as const;

scenario('editor home', async ({ app, logins, capture }) => {
  await app.open({ signedInAs: logins.editor, screen: 'EditorHome' });
  await capture('editor-home', { small: true });
  await app.open({ signedInAs: logins.editor, screen: 'EditorHome', language: 'hi' });
  await capture('editor-home-hindi');
});

for (const { name, screen, route } of LISTS) {
  scenario(name, async ({ app, page, logins, capture }) => {
    const launchOptions = { signedInAs: logins.editor, screen };
    await Promise.all([page.waitForResponse(/\/editor\//), app.open(launchOptions)]);
    await capture(name);
    await app.stubRoute(route, EMPTY_PAGE);
    await app.open(launchOptions);
    await capture(`${name}-empty`);
    await captureQueryStates({ app, page, capture }, name, route, launchOptions);
  });
}

scenario('profile review', async ({ api, app, page, logins, capture }) => {
  const { items } = await api.call('GET /editor/profiles', { as: logins.editor });
  for (const [index, { accountId }] of items.entries()) {
    await app.open({ signedInAs: logins.editor, screen: 'ProfileReview', params: { accountId } });
    await expect(page.getByRole('button', { name: 'Approve' })).toBeVisible();
    await capture(`review-${index + 1}`);
  }
  await app.refuseRoute(
    'POST /editor/profiles/{accountId}/approve',
    'The advocate has changed this profile. Check it again.',
  );
  await page.getByRole('button', { name: 'Approve' }).click();
  await capture('review-refused');
  await page.getByRole('button', { name: 'Reject' }).click();
  await page.getByRole('button', { name: 'Not on the roll' }).click();
  await capture('reject', { small: true });
});

scenario('revocation and erasure', async ({ app, page, logins, capture }) => {
  const params = { accountId: logins.advocate.account.id };
  await app.open({ signedInAs: logins.editor, screen: 'ProfileReview', params });
  await page.getByRole('button', { name: 'Revoke verification' }).click();
  await page.getByRole('button', { name: 'Revoke and hide' }).click();
  await capture('revoke-invalid');
  await app.open({ screen: 'DeletionQueue' });
  await page.getByRole('button', { name: 'Erase the data of' }).click();
  await capture('erase-confirmation');
});
