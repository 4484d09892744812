import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { requireFound } from '../../dev/standIn/errors';
import { addAdvocate, addEditor } from '../../dev/standIn/factories';
import { saveProfile, submitProfile } from '../../dev/standIn/handlers/profiles';
import { suspendAccount } from '../../dev/standIn/handlers/suspensions';
import { approveProfile, refuseProfile } from '../../dev/standIn/handlers/verification';
import type { Profile } from '../../dev/standIn/types';
import { expectAccessibleControls } from '../support/accessibility';
import { fillFields, pressControl } from '../support/interactions';
import { renderApp, services, standIn } from '../support/renderApp';

const ENROLMENT_NO = 'MAH/12/2013';

function addProfile(options: Parameters<typeof addAdvocate>[1] = {}): Profile {
  return addAdvocate(standIn.state, { status: 'pending', ...options }).profile;
}

function renderQueue() {
  return renderApp({ signedInAs: addEditor(standIn.state), screen: 'VerificationQueue' });
}

async function renderReview({ accountId, displayName }: Profile) {
  await renderApp({
    signedInAs: addEditor(standIn.state),
    screen: 'ProfileReview',
    params: { accountId },
  });
  await screen.findByText(displayName);
}

describe('queue', () => {
  async function approveFirstProfile() {
    await renderQueue();
    await pressControl(/^Meera Kulkarni/);
    await pressControl('Approve');
  }

  test('an approval takes two taps', async () => {
    const profile = addProfile();

    await approveFirstProfile();

    expect(await screen.findByText('Nobody is waiting')).toBeVisible();
    expect(profile.status).toBe('verified');
  });

  test('a decision opens the next profile, with Approve disabled at first', async () => {
    addProfile();
    addProfile({ displayName: 'Kabir Sethi', bio: 'The next bio' });

    await approveFirstProfile();

    await screen.findByText('The next bio');
    expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
  });

  test('Back returns from the next profile to the queue', async () => {
    addProfile();
    addProfile({ displayName: 'Kabir Sethi', bio: 'The next bio' });
    await approveFirstProfile();
    await screen.findByText('The next bio');

    await pressControl('Back');

    expect(await screen.findByText('Verification queue')).toBeVisible();
  });

  test('Undo makes an approved profile pending and opens it', async () => {
    const profile = addProfile({ bio: 'The first bio' });
    await approveFirstProfile();
    await screen.findByText('Nobody is waiting');

    await pressControl('Undo');

    expect(await screen.findByText('The first bio')).toBeVisible();
    expect(profile.status).toBe('pending');
  });

  test('a refused Undo says why', async () => {
    const profile = addProfile();
    await approveFirstProfile();
    await screen.findByText('Nobody is waiting');
    refuseProfile(standIn.state, profile, 'revoke', 'Misconduct.');

    await pressControl('Undo');

    expect(await screen.findByText(/^The status of this profile has changed/)).toBeVisible();
  });

  test('a row flags a resubmission, a duplicate number and years that disagree', async () => {
    addProfile({ status: 'verified', enrolmentNo: ENROLMENT_NO });
    submitProfile(
      addProfile({ status: 'rejected', enrolmentNo: ENROLMENT_NO, enrolmentYear: 2001 }),
    );

    await renderQueue();

    const name = /Resubmitted, Duplicate number, Years disagree$/;
    expect(await screen.findByRole('button', { name })).toBeVisible();
    expectAccessibleControls();
  });

  test("a row flags a number with another council's prefix", async () => {
    addProfile({ enrolmentNo: 'UP01234/13' });

    await renderQueue();

    expect(await screen.findByRole('button', { name: /Pune, Councils disagree$/ })).toBeVisible();
  });

  test('a search leads to the status that has the person', async () => {
    addProfile({ status: 'rejected' });
    await renderQueue();

    await fillFields({ 'Name or enrolment number': 'Meera' });
    await pressControl('Show Rejected');

    expect(await screen.findByText('Meera Kulkarni')).toBeVisible();
  });
});

describe('review', () => {
  test('an unchanged resubmission shows its revocation', async () => {
    const profile = addProfile({ status: 'verified' });
    refuseProfile(standIn.state, profile, 'revoke', 'Misconduct.');

    await renderReview(submitProfile(profile));

    expect(screen.getByText(/^Verification revoked on /)).toBeVisible();
    expect(screen.getByText('Misconduct.')).toBeVisible();
    expect(screen.getByText('Nothing has changed since that decision.')).toBeVisible();
  });

  test('a corrected resubmission shows each change once', async () => {
    const profile = addProfile({ status: 'verified' });
    refuseProfile(standIn.state, profile, 'revoke', 'The name differs.');
    saveProfile(profile, { displayName: 'Meera Joshi' });

    await renderReview(submitProfile(profile));

    expect(screen.getByText('Changed since that decision')).toBeVisible();
    expect(screen.getAllByText('Was: Meera Kulkarni')).toHaveLength(1);
  });

  test("another council's prefix names both councils", async () => {
    await renderReview(addProfile({ enrolmentNo: 'UP01234/13' }));

    expect(
      await screen.findByText(/Uttar Pradesh, but the Bar Council is Maharashtra/),
    ).toBeVisible();
  });

  test('a suspension is shown', async () => {
    const profile = addProfile();
    suspendAccount(standIn.state, profile.accountId);

    await renderReview(profile);

    expect(screen.getByText(/suspended/i)).toBeVisible();
  });

  test('one tap copies the enrolment number', async () => {
    await renderReview(addProfile({ enrolmentNo: ENROLMENT_NO }));

    await pressControl('Copy enrolment number');

    expect(services.sharing.copyText).toHaveBeenCalledWith(ENROLMENT_NO);
  });

  test('a certificate takes the proportions of its image', async () => {
    const profile = addProfile();
    profile.certificate = { fileUrl: '/certificate', fileType: 'jpg', sizeBytes: 1000 };
    await renderReview(profile);

    fireEvent(screen.UNSAFE_getByType(Image), 'load', { source: { width: 600, height: 1200 } });

    expect(screen.UNSAFE_getByType(Image).props.style).toMatchObject({
      width: '100%',
      aspectRatio: 0.5,
    });
  });
});

describe('decisions', () => {
  test('a rejection needs a reason', async () => {
    const profile = addProfile();
    await renderReview(profile);
    expectAccessibleControls();

    await pressControl('Reject');
    await pressControl('Reject profile');

    expect(await screen.findByText('Fill this in.')).toBeOnTheScreen();
    expect(profile.status).toBe('pending');
  });

  test("a preset reason is written in the advocate's language", async () => {
    const profile = addProfile();
    requireFound(standIn.state.accounts.find(({ id }) => id === profile.accountId)).language = 'hi';
    await renderReview(profile);
    await pressControl('Reject');

    await pressControl('Need certificate', 'checkbox');

    expect(screen.getByLabelText('Reason')).toHaveDisplayValue(/^अपने एनरोलमेंट सर्टिफ़िकेट/);
  });

  test('a rejection can be undone', async () => {
    const profile = addProfile();
    await renderReview(profile);
    await pressControl('Reject');
    await pressControl('Claims or fees', 'checkbox');
    await pressControl('Reject profile');

    await pressControl('Undo');

    await screen.findByText('Meera Kulkarni is back in the queue');
    expect(profile).toMatchObject({ status: 'pending', rejectionReason: null });
  });

  test.each(['verified', 'rejected'] as const)(
    'Undo decision makes a %s profile pending',
    async (status) => {
      const profile = addProfile({ status });
      await renderReview(profile);

      await pressControl('Undo decision');
      await screen.findByText('Undo this decision?');
      await pressControl('Undo decision');

      expect(await screen.findByRole('button', { name: 'Approve' })).toBeVisible();
      expect(profile).toMatchObject({ status: 'pending', rejectionReason: null });
    },
  );

  test('a revocation with a preset reason rejects and hides the profile', async () => {
    const profile = addProfile({ status: 'verified' });
    await renderReview(profile);

    await pressControl('Revoke verification');
    await pressControl('Suspended by the council', 'checkbox');
    await pressControl('Revoke and hide');

    await screen.findByText('Verification revoked');
    expect(profile).toMatchObject({
      status: 'rejected',
      visible: false,
      rejectionReason: 'The Bar Council has suspended you from practice.',
    });
  });

  test('a decision on an older revision shows the new one', async () => {
    const profile = addProfile();
    await renderReview(profile);
    Object.assign(profile, { displayName: 'Another Name', revision: profile.revision + 1 });

    await pressControl('Approve');

    expect(await screen.findByText('Another Name')).toBeVisible();
    expect(profile.status).toBe('pending');
  });

  test.each([
    ['verified', 0],
    ['rejected', 1],
  ] as const)('a %s duplicate leaves %i Approve buttons', async (status, buttonCount) => {
    addProfile({ status, displayName: 'Kabir Sethi', enrolmentNo: ENROLMENT_NO });

    await renderReview(addProfile({ enrolmentNo: ENROLMENT_NO }));

    expect(screen.queryAllByRole('button', { name: 'Approve' })).toHaveLength(buttonCount);
  });

  test('a verified duplicate at another council is shown and leaves Approve', async () => {
    addProfile({ status: 'verified', displayName: 'Kabir Sethi', enrolmentNo: ENROLMENT_NO });

    await renderReview(addProfile({ enrolmentNo: ENROLMENT_NO, barCouncil: 'delhi' }));

    expect(screen.getByText('Kabir Sethi has the same number')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Approve' })).toBeVisible();
  });

  test('Approve appears once the holder of the number is revoked', async () => {
    addProfile({ status: 'verified', displayName: 'Kabir Sethi', enrolmentNo: ENROLMENT_NO });
    await renderReview(addProfile({ enrolmentNo: ENROLMENT_NO }));

    await pressControl(/^Kabir Sethi has the same number/);
    await pressControl('Revoke verification');
    await pressControl('Not on the roll', 'checkbox');
    await pressControl('Revoke and hide');

    expect(await screen.findByRole('button', { name: 'Approve' })).toBeVisible();
  });
});

describe("another editor's decision", () => {
  async function openFirstOfTwoProfiles(): Promise<Profile> {
    const profile = addProfile({ bio: 'The first bio' });
    addProfile({ displayName: 'Kabir Sethi', bio: 'The next bio' });
    await renderQueue();
    await pressControl(/^Meera Kulkarni/);
    await screen.findByText('The first bio');
    return profile;
  }

  async function rejectOpenProfile(): Promise<void> {
    await pressControl('Reject');
    await pressControl('Claims or fees', 'checkbox');
    await pressControl('Reject profile');
  }

  test('closes the Reject sheet and is named', async () => {
    approveProfile(standIn.state, await openFirstOfTwoProfiles());

    await rejectOpenProfile();

    expect(await screen.findByText('An editor has already approved this profile.')).toBeVisible();
    expect(screen.queryByLabelText('Reason')).toBeNull();
  });

  test('leads to the next applicant without asking about the typed reason', async () => {
    approveProfile(standIn.state, await openFirstOfTwoProfiles());
    await rejectOpenProfile();

    await pressControl('Next applicant');

    expect(await screen.findByText('The next bio')).toBeVisible();
  });

  test('removes the profile from the pending list', async () => {
    refuseProfile(standIn.state, await openFirstOfTwoProfiles(), 'reject', 'Not on the roll.');

    await pressControl('Back');

    await screen.findByText('Kabir Sethi');
    await waitFor(() => expect(screen.queryByText('Meera Kulkarni')).toBeNull());
  });

  test('is named after Approve in a review opened outside the pending list', async () => {
    const profile = addProfile();
    await renderReview(profile);
    refuseProfile(standIn.state, profile, 'reject', 'Not on the roll.');

    await pressControl('Approve');

    expect(await screen.findByText('An editor has already rejected this profile.')).toBeVisible();
  });

  test('is named when a stale row of the pending list opens', async () => {
    const profile = addProfile();
    await renderQueue();
    await screen.findByText('Meera Kulkarni');
    refuseProfile(standIn.state, profile, 'reject', 'Not on the roll.');

    await pressControl(/^Meera Kulkarni/);

    expect(await screen.findByText('An editor has already rejected this profile.')).toBeVisible();
    expectAccessibleControls();
  });
});

describe('a decision on an applicant who has requested deletion', () => {
  async function approveDeletedSecondProfile(): Promise<void> {
    addProfile();
    addProfile({ displayName: 'Kabir Sethi', bio: 'The next bio' });
    await renderQueue();
    await pressControl(/^Meera Kulkarni/);
    await pressControl('Approve');
    await screen.findByText('The next bio');
    standIn.state.profiles.pop();
    await pressControl('Approve');
    await screen.findByRole('button', { name: 'Done' });
  }

  test("dismisses the previous applicant's snackbar", async () => {
    await approveDeletedSecondProfile();

    expect(screen.queryByText('Meera Kulkarni is verified')).toBeNull();
  });

  test('leaves no decision button', async () => {
    await approveDeletedSecondProfile();

    expect(screen.queryByRole('button', { name: /^(Approve|Reject)$/ })).toBeNull();
  });
});
