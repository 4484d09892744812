import { act, screen } from '@testing-library/react-native';
import { addAdvocate } from '../dev/standIn/factories';
import { signOut } from '../src/hooks/useAuth';
import type { Profile } from '../src/hooks/useOwnProfile';
import { countDrafts, readDraft } from '../src/stores/draftStore';
import { fillFields, pressControl } from './support/interactions';
import { relaunchApp } from './support/relaunchApp';
import { renderApp, standIn } from './support/renderApp';

async function typeBio() {
  await renderApp({
    signedInAs: addAdvocate(standIn.state, {
      bio: 'Saved bio',
      phone: '+919876543210',
      showPhone: true,
    }),
    screen: 'Account',
  });
  await pressControl('Edit profile');
  await fillFields({ Bio: 'Typed bio' });
  await act(() => jest.advanceTimersByTimeAsync(0));
}

async function reopenEditor() {
  await pressControl('Edit profile');
  await act(() => jest.advanceTimersByTimeAsync(0));
}

test('typed text is restored after a relaunch', async () => {
  await typeBio();
  screen.unmount();

  await renderApp({ screen: 'ProfileEditor' });

  expect(await screen.findByDisplayValue('Typed bio')).toBeVisible();
});

test('a restored draft stays stored', async () => {
  await typeBio();
  screen.unmount();

  await renderApp({ screen: 'ProfileEditor' });
  await screen.findByDisplayValue('Typed bio');

  expect(await readDraft('profile')).toMatchObject({ values: { bio: 'Typed bio' } });
});

test.each([
  ['Finish later', 'Typed bio'],
  ['Discard', 'Saved bio'],
])('after "%s" the form reopens with "%s"', async (answer, expectedBio) => {
  await typeBio();
  await pressControl('Back');
  await pressControl(answer);

  await reopenEditor();

  expect(screen.getByLabelText('Bio')).toHaveDisplayValue(expectedBio);
});

test('an attempt to save ends the offer to discard a restored draft', async () => {
  await typeBio();
  screen.unmount();
  await renderApp({ screen: 'ProfileEditor' });
  await screen.findByRole('button', { name: 'Discard' });
  await fillFields({ 'Office email': 'not an address' });

  await pressControl('Save changes');

  expect(screen.queryByRole('button', { name: 'Discard' })).toBeNull();
});

test('discarding a restored draft can be undone', async () => {
  await typeBio();
  screen.unmount();
  await renderApp({ screen: 'ProfileEditor' });
  await pressControl('Discard');

  await pressControl('Undo');

  expect(screen.getByLabelText('Bio')).toHaveDisplayValue('Typed bio');
  expect(await countDrafts()).toBe(1);
});

test('a restored draft can be discarded', async () => {
  await typeBio();
  screen.unmount();
  await renderApp({ screen: 'ProfileEditor' });

  await pressControl('Discard');

  expect(screen.getByLabelText('Bio')).toHaveDisplayValue('Saved bio');
  expect(await countDrafts()).toBe(0);
});

describe('after the profile has been saved on another phone', () => {
  async function reopenAfterRemoteSave(changes: Partial<Profile>) {
    await typeBio();
    await pressControl('Back');
    await pressControl('Finish later');
    Object.assign(standIn.state.profiles[0], changes);
    await relaunchApp({ screen: 'ProfileEditor' });
    await screen.findByDisplayValue('Typed bio');
  }

  test('the draft does not show a phone number that was hidden there', async () => {
    await reopenAfterRemoteSave({ showPhone: false });

    expect(screen.getByRole('switch', { name: 'Show my phone' })).not.toBeChecked();
  });

  test('a draft that equals the saved profile is deleted', async () => {
    await reopenAfterRemoteSave({ bio: 'Typed bio' });

    expect(screen.queryByText('Your unsaved changes are back.')).toBeNull();
    expect(await countDrafts()).toBe(0);
  });
});

test('a save removes the draft', async () => {
  await typeBio();

  await pressControl('Save changes');
  await screen.findByText('Changes saved');

  expect(await countDrafts()).toBe(0);
});

test('the sign-out confirmation counts drafts', async () => {
  await typeBio();
  await pressControl('Back');
  await pressControl('Finish later');

  await pressControl('Sign out');

  expect(await screen.findByText(/1 unfinished draft/)).toBeOnTheScreen();
});

test('signing out removes drafts', async () => {
  await typeBio();

  await act(signOut);

  expect(await countDrafts()).toBe(0);
});
