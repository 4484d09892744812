import { captureQueryStates } from '../support/queryStates';
import { expect, scenario } from '../support/scenario';

scenario('draft profile', async ({ app, page, logins, capture }) => {
  await app.open({ signedInAs: logins.newAdvocate });
  await expect(page.getByText('Finish your profile')).toBeVisible();
  await capture('banner', { small: true });
  await page.getByRole('button', { name: 'Finish your profile' }).click();
  await app.denyPhotoPermission();
  await page.getByRole('button', { name: 'Add photo' }).click();
  await capture('editor-photo-denied', { small: true, largeText: true });
  await page.getByRole('button', { name: 'Submit for verification' }).click();
  await expect(page.getByText('Your draft is saved.')).toBeVisible();
  await capture('editor-incomplete');
  await app.goOffline();
  await page.getByRole('switch', { name: 'Show my email' }).click();
  await capture('editor-offline');
  await page.getByRole('button', { name: 'Back' }).click();
  await capture('editor-discard');
});

scenario('years that disagree', async ({ api, app, page, capture }) => {
  await app.open({
    signedInAs: await api.createAccount({ role: 'advocate' }),
    screen: 'ProfileEditor',
  });
  await page.getByRole('textbox', { name: 'Enrolment number' }).fill('R/1234/2011');
  await page.getByRole('textbox', { name: 'Enrolment year' }).fill('2001');
  await page.getByRole('button', { name: 'Submit for verification' }).click();
  await expect(page.getByRole('button', { name: 'Submit anyway' })).toBeVisible();
  await capture('editor-year-confirmation');
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await capture('editor-year-warning');
});

scenario('a shown email that is empty', async ({ api, app, page, capture }) => {
  const signedInAs = await api.createAccount({ role: 'advocate' });
  await app.open({ signedInAs, screen: 'ProfileEditor' });
  await page.getByRole('switch', { name: 'Show my email' }).click();
  await page.getByRole('button', { name: 'Save draft' }).click();
  await expect(page.getByText('Enter an email, or turn off')).toBeVisible();
  await capture('editor-email-required', { small: true });
});

scenario('verified profile', async ({ app, page, logins, capture }) => {
  await app.open({ signedInAs: logins.advocate, screen: 'ProfileEditor', language: 'hi' });
  await expect(page.getByRole('textbox', { name: 'परिचय' })).toBeVisible();
  await capture('editor-hindi');
  await app.open({ signedInAs: logins.advocate, screen: 'ProfileEditor' });
  await page.getByRole('textbox', { name: 'Enrolment number' }).fill('MAH/1/2013');
  await capture('editor-enrolment');
  await page.getByRole('button', { name: 'Save changes' }).click();
  await capture('editor-identity-warning');
});

scenario('visibility', async ({ app, page, logins, capture }) => {
  for (const login of ['newAdvocate', 'pendingAdvocate', 'rejectedAdvocate', 'advocate'] as const) {
    await app.open({ signedInAs: logins[login], screen: 'Visibility' });
    await expect(page.getByRole('switch')).toBeVisible();
    await capture(`visibility-${login}`, { small: login === 'advocate' });
  }
  await app.open({ signedInAs: logins.advocate, screen: 'Visibility', language: 'hi' });
  await expect(page.getByRole('switch')).toBeVisible();
  await capture('visibility-hindi');
  await app.open({ signedInAs: logins.pendingAdvocate });
  await expect(page.getByText('Your profile is being checked')).toBeVisible();
  await capture('banner-pending');
  await captureQueryStates({ app, page, capture }, 'visibility', 'GET /me/profile', {
    signedInAs: logins.advocate,
    screen: 'Visibility',
  });
});
