import { expect, test } from './support/fixtures';

function isHitTarget(element: Element): boolean {
  const { x, y, width, height } = element.getBoundingClientRect();
  return element.contains(document.elementFromPoint(x + width / 2, y + height / 2));
}

test('a double tap leaves the dialog that it opened on screen', async ({ api, app, page }) => {
  await app.open({ signedInAs: await api.createAccount(), screen: 'Account' });

  await page.getByRole('button', { name: 'Edit name' }).dblclick();

  await page.getByRole('textbox', { name: 'Full name' }).fill('Asha Rao');
  await expect(page.getByRole('dialog')).toBeVisible();
});

test('a double tap on Approve does not reach the next applicant', async ({ api, app, page }) => {
  await api.createPendingAdvocate({ displayName: 'Tanmay Wadekar' });
  await api.createPendingAdvocate({ displayName: 'Urmila Zutshi' });
  await page.clock.install();
  await app.open({ signedInAs: await api.getEditor(), screen: 'VerificationQueue' });
  await page.getByRole('button', { name: 'Tanmay Wadekar' }).click();
  const approveButton = page.getByRole('button', { name: 'Approve' });
  await expect(approveButton).toBeVisible();
  await page.clock.pauseAt(Date.now() + 5000);

  await approveButton.click();

  // The page's clock advances only enough to render, so DoubleTapGuard does not expire meanwhile.
  await expect(async () => {
    await page.clock.runFor(5);
    expect(await page.getByText('Tanmay Wadekar is verified').count()).toBe(1);
    expect(await page.getByRole('button', { name: 'Reject', disabled: false }).count()).toBe(1);
  }).toPass();
  expect(await approveButton.evaluate(isHitTarget)).toBe(false);
  await page.clock.resume();
  await expect.poll(() => approveButton.evaluate(isHitTarget)).toBe(true);
});
