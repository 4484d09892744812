import { screen, waitFor } from '@testing-library/react-native';
import { addAdvocate } from '../../dev/standIn/factories';
import { expectAccessibleControls } from '../support/accessibility';
import { fillFields, pressControl } from '../support/interactions';
import { failRoute, renderApp, services, setSwitches, standIn } from '../support/renderApp';

type AdvocateOptions = Parameters<typeof addAdvocate>[1];

describe('Profile Editor', () => {
  async function renderEditor(
    status: 'draft' | 'verified' = 'draft',
    options: AdvocateOptions = {},
  ) {
    const advocate = addAdvocate(standIn.state, { status, ...options });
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

  describe.each([
    ['Remove photo', 'photoUrl'],
    ['Remove certificate', 'certificate'],
  ] as const)('%s', (buttonName, field) => {
    async function pressRemovalButton() {
      const advocate = addAdvocate(standIn.state);
      advocate.profile.photoUrl = '/photo';
      advocate.profile.certificate = { fileUrl: '/certificate', fileType: 'pdf', sizeBytes: 1000 };
      await renderApp({ signedInAs: advocate, screen: 'ProfileEditor' });
      await pressControl(buttonName);
      return advocate.profile;
    }

    test('keeps the file after Cancel', async () => {
      const profile = await pressRemovalButton();

      await pressControl('Cancel');

      expect(profile[field]).not.toBeNull();
    });

    test('deletes the file after a confirmation', async () => {
      const profile = await pressRemovalButton();

      await pressControl('Remove');

      await waitFor(() => expect(profile[field]).toBeNull());
    });
  });

  test('a denied photo permission shows a message', async () => {
    jest.mocked(services.pickers.pickPhoto).mockResolvedValue({ status: 'denied' });
    await renderEditor();

    await pressControl('Add photo');

    expect(await screen.findByText('Pairvi cannot see your photos')).toBeVisible();
  });

  test('the area picker offers the area that the server suggests for a word', async () => {
    standIn.handlers['GET /search'] = () => ({
      practiceAreas: [{ id: 'criminal', label: 'Criminal' }],
      sections: [],
      forms: [],
      blogs: [],
    });
    await renderEditor();
    await pressControl(/^Areas of practice/);

    await fillFields({ Search: 'bail' });

    await waitFor(() => expect(screen.getByRole('checkbox')).toHaveAccessibleName('Criminal'));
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

  test('new letter case and spacing save on a verified profile with no warning', async () => {
    const profile = await renderEditor('verified', {
      displayName: 'r.k. sharma',
      enrolmentNo: 'mah / 12 / 2013',
    });

    await fillFields({ 'Display name': 'R. K. Sharma', 'Enrolment number': 'MAH/12/2013' });
    await pressControl('Save changes');

    expect(await screen.findByText('Changes saved')).toBeVisible();
    expect(profile).toMatchObject({ displayName: 'R. K. Sharma', visible: true });
  });

  test('removing an honorific saves on a verified profile with no warning', async () => {
    const profile = await renderEditor('verified', { displayName: 'Adv. Rutuja Deshmukh' });

    await fillFields({ 'Display name': 'Rutuja Deshmukh' });
    await pressControl('Save changes');

    expect(await screen.findByText('Changes saved')).toBeVisible();
    expect(profile).toMatchObject({ displayName: 'Rutuja Deshmukh', visible: true });
  });

  test.each([
    ['verified', 2],
    ['draft', 0],
  ] as const)('a %s profile has %i hints about a new check', async (status, hintCount) => {
    await renderEditor(status);

    expect(screen.queryAllByText(/needs an editor’s check/)).toHaveLength(hintCount);
  });

  test('a new name warns that visibility must be turned on again', async () => {
    await renderEditor('verified');

    await fillFields({ 'Display name': 'Meera Joshi' });
    await pressControl('Save changes');

    expect(await screen.findByText(/turn on “Show me in search” again/)).toBeOnTheScreen();
  });

  test('an empty year is saved as the year in the number', async () => {
    const profile = await renderEditor('draft', { enrolmentNo: '', enrolmentYear: null });

    await fillFields({ 'Enrolment number': 'R/12/2011' });
    await pressControl('Save draft');

    await screen.findByText('Draft saved');
    expect(screen.getByLabelText('Enrolment year')).toHaveDisplayValue('2011');
    expect(profile.enrolmentYear).toBe(2011);
  });

  test.each([
    [2013, 'MAH/12/2011', '2011'],
    [2013, 'एमएच/१२/२०११', '2011'],
    [2013, 'MAH/77', '2013'],
    [2001, 'MAH/12/2011', '2001'],
  ])(
    'the saved year %i and the new number %s give %s',
    async (enrolmentYear, enrolmentNo, expectedYear) => {
      await renderEditor('draft', { enrolmentNo: 'MAH/12/2013', enrolmentYear });

      for (const text of ['MAH/12/201', 'MAH/12/20', enrolmentNo])
        await fillFields({ 'Enrolment number': text });

      expect(await screen.findByLabelText('Enrolment year')).toHaveDisplayValue(expectedYear);
    },
  );

  test("completing the number clears the year's error", async () => {
    await renderEditor('draft', { enrolmentNo: 'MAH/45', enrolmentYear: null });
    await pressControl('Submit for verification');
    await screen.findByText('Enter your enrolment year.');

    await fillFields({ 'Enrolment number': 'mah/4512/2022' });

    await waitFor(() => expect(screen.queryByText('Enter your enrolment year.')).toBeNull());
  });

  describe.each([
    ['Show my phone', { phone: null, showPhone: false }],
    ['Show my email', { officeEmail: null, showEmail: false }],
  ])('"%s" with its field empty', (switchName, options) => {
    const errorText = new RegExp(`or turn off “${switchName}”`);

    async function saveWithSwitchOn() {
      const profile = await renderEditor('verified', options);
      await pressControl(switchName, 'switch');
      await pressControl('Save changes');
      return profile;
    }

    test('is refused beside the field', async () => {
      const profile = await saveWithSwitchOn();

      expect(await screen.findByText(errorText)).toBeVisible();
      expect(profile).toMatchObject(options);
    });

    test('loses its error when the switch is turned off', async () => {
      await saveWithSwitchOn();
      await screen.findByText(errorText);

      await pressControl(switchName, 'switch');

      await waitFor(() => expect(screen.queryByText(errorText)).toBeNull());
    });
  });

  test.each([
    ['Submit anyway', 'Profile submitted', 'pending'],
    ['Keep editing', 'The number says 2011, but the enrolment year is 2001.', 'draft'],
  ])('with years that disagree, "%s" shows "%s"', async (answer, expectedText, expectedStatus) => {
    const profile = await renderEditor();
    await fillFields({ 'Enrolment number': 'R/12/2011', 'Enrolment year': '2001' });
    await pressControl('Submit for verification');

    await pressControl(answer);

    expect(await screen.findByText(expectedText)).toBeVisible();
    expect(profile.status).toBe(expectedStatus);
  });

  test('"Your draft is saved" disappears after a further edit', async () => {
    await renderEditor('draft', { state: null });
    await pressControl('Submit for verification');
    await screen.findByText(/^Your draft is saved/);

    await fillFields({ Bio: 'A new bio' });

    await waitFor(() => expect(screen.queryByText(/^Your draft is saved/)).toBeNull());
  });

  test("a picker's error disappears after a choice, and other errors stay", async () => {
    await renderEditor('draft', { state: null, practiceAreas: [] });
    await pressControl('Submit for verification');
    await screen.findByText('Choose your state.');

    await pressControl(/^State/);
    await pressControl('Kerala', 'radio');

    await waitFor(() => expect(screen.queryByText('Choose your state.')).toBeNull());
    expect(await screen.findByText('Choose at least one area of practice.')).toBeVisible();
  });

  test('Submit is disabled offline and says why', async () => {
    await renderEditor();

    await setSwitches({ offline: true });

    expect(screen.getByRole('button', { name: "You're offline." })).toBeDisabled();
  });
});
