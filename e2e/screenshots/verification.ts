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
    await expect(page.getByRole('button', { name: 'Reject', exact: true })).toBeVisible();
    await capture(`review-${index + 1}`);
  }
  await app.refuseRoute(
    'POST /editor/profiles/{accountId}/approve',
    'The advocate has changed this profile. Check it again.',
  );
  await page.getByRole('button', { name: 'Approve' }).click();
  await capture('review-refused');
  await page.getByRole('button', { name: 'Reject' }).click();
  await page.getByRole('checkbox', { name: 'Not on the roll' }).click();
  await capture('reject', { small: true });
});

scenario('resubmission', async ({ api, app, page, logins, capture }) => {
  const advocate = await api.createListedAdvocate({ displayName: 'Aarav Gupta' });
  const params = { accountId: advocate.account.id };
  await api.call('POST /editor/profiles/{accountId}/revoke', {
    as: logins.editor,
    params,
    body: { reason: 'The Bar Council has suspended you from practice.' },
  });
  await app.open({ signedInAs: logins.editor, screen: 'VerificationQueue' });
  await page.getByRole('searchbox').fill('Aarav Gupta');
  await expect(page.getByRole('button', { name: 'Show Rejected' })).toBeVisible();
  await capture('queue-other-status');
  await page.getByRole('button', { name: 'Show Rejected' }).click();
  await page.getByRole('button', { name: 'Aarav Gupta' }).click();
  await expect(page.getByRole('button', { name: 'Undo decision' })).toBeVisible();
  await capture('review-revoked');
  await api.call('POST /me/profile/submit', { as: advocate });
  for (const [language, reason] of [
    ['en', 'suspended you from practice'],
    ['hi', 'वकालत से निलंबित'],
  ] as const) {
    await app.open({ signedInAs: logins.editor, screen: 'ProfileReview', params, language });
    await expect(page.getByText(reason)).toBeVisible();
    await capture(`review-resubmitted-${language}`, { small: true });
  }
});

scenario('copied number, then a second editor', async ({ api, app, page, logins, capture }) => {
  const enrolment = { enrolmentNo: 'UP01234/21', enrolmentYear: 2021 };
  await api.createListedAdvocate({
    ...enrolment,
    displayName: 'Imran Qureshi',
    barCouncil: 'uttar-pradesh',
  });
  const applicant = await api.createPendingAdvocate({ ...enrolment, displayName: 'Imran Kureshi' });
  await api.createPendingAdvocate();
  const params = { accountId: applicant.account.id, opensNext: true };
  await app.open({ signedInAs: logins.editor, screen: 'ProfileReview', params });
  await expect(page.getByText('The Bar Councils disagree')).toBeVisible();
  await capture('review-other-council', { small: true });
  await api.approveAdvocate(applicant);
  await page.getByRole('button', { name: 'Approve' }).click();
  await expect(page.getByRole('button', { name: 'Next applicant' })).toBeVisible();
  await capture('review-already-decided', { small: true });
});

scenario('revocation and erasure', async ({ app, page, logins, capture }) => {
  const params = { accountId: logins.advocate.account.id };
  await app.open({ signedInAs: logins.editor, screen: 'ProfileReview', params });
  await page.getByRole('button', { name: 'Revoke verification' }).click();
  await page.getByRole('button', { name: 'Revoke and hide' }).click();
  await capture('revoke-invalid');
  await app.open({ screen: 'DeletionQueue' });
  await page.getByRole('button', { name: 'Erase the data of Kiran Thapa' }).click();
  await capture('erase-confirmation');
});
