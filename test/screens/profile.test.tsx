import { screen } from '@testing-library/react-native';
import { addAdvocate, addEditor } from '../../dev/standIn/factories';
import { expectAccessibleControls } from '../support/accessibility';
import { fillFields, pressControl } from '../support/interactions';
import { failRoute, renderApp, services, setSwitches, standIn } from '../support/renderApp';

describe('Profile Editor', () => {
  async function renderEditor(status: 'draft' | 'verified' = 'draft') {
    const advocate = addAdvocate(standIn.state, { status });
    await renderApp({ signedInAs: advocate, screen: 'ProfileEditor' });
    await screen.findByLabelText('Bio');
    return advocate.profile;
  }

  test('Submit makes a complete draft pending and opens Visibility', async () => {
    const profile = await renderEditor();
    expectAccessibleControls();

    await pressControl('Submit for verification');

    expect(await screen.findByText('Profile submitted')).toBeVisible();
    expect(profile.status).toBe('pending');
  });

  test('a year before 1950 is refused beside its field', async () => {
    await renderEditor();

    await fillFields({ 'Enrolment year': '1949' });
    await pressControl('Save draft');

    expect(await screen.findByText(/^Enter a year between 1950 and/)).toBeVisible();
  });

  test('a failed save keeps the typed text', async () => {
    await renderEditor();
    failRoute('PUT /me/profile', 'Try again later.');

    await fillFields({ Bio: 'A new bio' });
    await pressControl('Save draft');

    expect(await screen.findByText('Try again later.')).toBeVisible();
    expect(screen.getByLabelText('Bio')).toHaveDisplayValue('A new bio');
  });

  test('leaving with an edit asks first', async () => {
    await renderEditor();

    await fillFields({ Bio: 'A new bio' });
    await pressControl('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
    expectAccessibleControls();
  });

  test('leaving after a save does not ask', async () => {
    await renderEditor();
    await fillFields({ Bio: 'A new bio ' });
    await pressControl('Save draft');
    await screen.findByText('Draft saved');

    await pressControl('Back');

    expect(await screen.findByText('Find an advocate')).toBeVisible();
  });

  test('a denied photo permission shows a message', async () => {
    jest.mocked(services.pickers.pickPhoto).mockResolvedValue({ status: 'denied' });
    await renderEditor();

    await pressControl('Add photo');

    expect(await screen.findByText('Pairvi cannot see your photos')).toBeVisible();
  });

  test('a new state does not change the bar council', async () => {
    await renderEditor();

    await pressControl(/^State/);
    await pressControl('Kerala', 'radio');

    expect(
      await screen.findByRole('button', { name: 'Bar Council: Maharashtra and Goa' }),
    ).toBeVisible();
  });

  test('a new bio saves on a verified profile with no warning', async () => {
    const profile = await renderEditor('verified');

    await fillFields({ Bio: 'A new bio' });
    await pressControl('Save changes');

    expect(await screen.findByText('Changes saved')).toBeVisible();
    expect(profile).toMatchObject({ bio: 'A new bio', status: 'verified' });
  });

  test('Submit is disabled offline and says why', async () => {
    await renderEditor();

    await setSwitches({ offline: true });

    expect(screen.getByRole('button', { name: "You're offline." })).toBeDisabled();
  });
});

test('the Visibility switch is disabled until the profile is verified', async () => {
  await renderApp({
    signedInAs: addAdvocate(standIn.state, { status: 'pending' }),
    screen: 'Visibility',
  });

  expect(await screen.findByRole('switch')).toBeDisabled();
  expectAccessibleControls();
});

describe('verification', () => {
  async function renderReview(status: 'pending' | 'verified') {
    const { profile } = addAdvocate(standIn.state, { status });
    await renderApp({
      signedInAs: addEditor(standIn.state),
      screen: 'ProfileReview',
      params: { accountId: profile.accountId },
    });
    await screen.findByText(profile.displayName);
    return profile;
  }

  test('an approval takes two taps from the queue', async () => {
    const { profile } = addAdvocate(standIn.state, { status: 'pending' });
    await renderApp({ signedInAs: addEditor(standIn.state), screen: 'VerificationQueue' });
    expectAccessibleControls();

    await pressControl(/^Meera Kulkarni/);
    await pressControl('Approve');

    expect(await screen.findByText('Nobody is waiting')).toBeVisible();
    expect(profile.status).toBe('verified');
  });

  test('a rejection needs a reason', async () => {
    const profile = await renderReview('pending');
    expectAccessibleControls();

    await pressControl('Reject');
    await pressControl('Reject profile');

    expect(await screen.findByText('Fill this in.')).toBeOnTheScreen();
    expect(profile.status).toBe('pending');
  });

  test('a revocation rejects and hides the profile', async () => {
    const profile = await renderReview('verified');

    await pressControl('Revoke verification');
    await fillFields({ Reason: 'Suspended by the Bar Council.' });
    await pressControl('Revoke and hide');

    await screen.findByText('Verification revoked');
    expect(profile).toMatchObject({ status: 'rejected', visible: false });
  });

  test('a decision on an older revision shows the new one', async () => {
    const profile = await renderReview('pending');
    Object.assign(profile, { displayName: 'Another Name', revision: profile.revision + 1 });

    await pressControl('Approve');

    expect(await screen.findByText('Another Name')).toBeVisible();
    expect(profile.status).toBe('pending');
  });
});
