import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { addAccount, addEditor } from '../../dev/standIn/factories';
import { TEST_PASSWORD } from '../../dev/testInputs';
import { DARK_THEME } from '../../src/constants/theme';
import { setBookmarked } from '../../src/stores/bookmarkStore';
import { addToOutbox } from '../../src/stores/outboxStore';
import { expectAccessibleControls } from '../support/accessibility';
import { fillFields, pressControl } from '../support/interactions';
import { renderApp, services, setSwitches, standIn } from '../support/renderApp';

function renderAccount(signedInAs = addAccount(standIn.state)) {
  return renderApp({ signedInAs, screen: 'Account' });
}

test('an edited name is shown after saving', async () => {
  await renderAccount();
  expectAccessibleControls();

  await pressControl('Edit name');
  await fillFields({ 'Full name': 'Asha Rao' });
  await pressControl('Save');

  expect(await screen.findByText('Asha Rao')).toBeVisible();
});

test('a mistyped email can be corrected', async () => {
  await renderAccount(addAccount(standIn.state, { email: 'asha@example.con' }));
  await pressControl('Change email');
  await fillFields({ Email: 'asha@example.com', 'Current password': TEST_PASSWORD });
  expectAccessibleControls();

  await pressControl('Save');

  expect(await screen.findByText('asha@example.com')).toBeVisible();
});

test("the name's sheet leads to the change of email", async () => {
  await renderAccount(addAccount(standIn.state, { email: 'asha@example.con' }));
  await pressControl('Edit name');

  await pressControl('Change email, asha@example.con');

  expect(screen.getByLabelText('Email')).toHaveDisplayValue('asha@example.con');
});

test('the dark theme applies at once', async () => {
  await renderAccount();

  await pressControl('Dark', 'radio');

  expect(screen.getByText('Settings')).toHaveStyle({ color: DARK_THEME.colors.text });
});

test('a theme that the phone cannot store shows a message', async () => {
  await renderAccount();
  await screen.findByText('Settings');
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('No space left on device'));

  await pressControl('Light', 'radio');

  expect(await screen.findByText(/could not store the change/)).toBeVisible();
});

test('email updates can be turned off', async () => {
  await renderAccount();

  await pressControl('Email updates', 'switch');

  await waitFor(() => expect(screen.getByRole('switch')).not.toBeChecked());
});

test('a wrong current password does not sign the person out', async () => {
  await renderAccount();
  await pressControl('Change password');
  expectAccessibleControls();

  await fillFields({ 'Current password': 'wrong-password', 'New password': TEST_PASSWORD });
  await pressControl('Change password');

  expect(await screen.findAllByText(/incorrect/)).not.toHaveLength(0);
  expect(await services.token.readToken()).not.toBeNull();
});

test('the export shares a file with the account in it', async () => {
  await renderAccount();

  await pressControl(/^Export my data/);
  await fillFields({ 'Your password': TEST_PASSWORD });
  await pressControl('Get my file');

  await waitFor(() => expect(services.sharing.shareFile).toHaveBeenCalled());
  const [path] = jest.mocked(services.sharing.shareFile).mock.calls[0];
  expect(JSON.parse(await services.files.readText(path)).account.name).toBe('Asha Verma');
});

test('a wrong password exports nothing', async () => {
  await renderAccount();

  await pressControl(/^Export my data/);
  await fillFields({ 'Your password': 'wrong-password' });
  await pressControl('Get my file');

  expect(await screen.findByText(/incorrect/)).toBeOnTheScreen();
  expect(services.sharing.shareFile).not.toHaveBeenCalled();
  expectAccessibleControls();
});

test('a wrong password requests no deletion', async () => {
  await renderAccount();

  await pressControl('Request data deletion');
  await fillFields({ 'Your password': 'wrong-password' });
  await pressControl('Delete my data');

  expect(await screen.findByText(/incorrect/)).toBeOnTheScreen();
  expect(standIn.state.deletionRequests).toEqual([]);
});

test('the deletion sheet stays open while its request is pending', async () => {
  await renderAccount();
  await pressControl('Request data deletion');
  await fillFields({ 'Your password': TEST_PASSWORD });
  await setSwitches({ delay: true });
  await pressControl('Delete my data');
  await screen.findByRole('button', { name: 'Delete my data', busy: true });

  await pressControl('Close');

  expect(screen.getByText('Delete your data?')).toBeOnTheScreen();
});

describe('the sign-out confirmation', () => {
  beforeEach(async () => {
    await renderAccount();
    await setSwitches({ offline: true });
  });

  test('counts unsent messages', async () => {
    for (const id of ['1', '2']) await addToOutbox({ id, requestId: '3', text: 'Hello' });

    await pressControl('Sign out');

    expect(await screen.findByText(/not been sent yet: • 2 messages The acts/)).toBeOnTheScreen();
  });

  test('counts unsent bookmark changes', async () => {
    const bookmark = {
      kind: 'blog',
      targetId: '1',
      title: 'Bail',
      source: '',
      section: null,
    } as const;
    await act(() => setBookmarked(bookmark, true));

    await pressControl('Sign out');

    expect(await screen.findByText(/not been sent yet: • 1 bookmark change /)).toBeOnTheScreen();
  });

  test('has no warning when everything was sent', async () => {
    await pressControl('Sign out');

    expect(
      await screen.findByText(/^The acts, forms and articles that you saved/),
    ).toBeOnTheScreen();
  });
});

test('the Editor area is absent for an account without the editor flag', async () => {
  await renderAccount();

  expect(screen.queryByText('Editor area')).toBeNull();
});

test('an editor erases the data of an account that asked for deletion', async () => {
  await renderAccount();
  await pressControl('Request data deletion');
  await fillFields({ 'Your password': TEST_PASSWORD });
  await pressControl('Delete my data');
  await screen.findByText(/We have your request/);
  screen.unmount();
  await renderAccount(addEditor(standIn.state));
  await pressControl(/^Editor area/);
  expectAccessibleControls();
  await pressControl(/^Deletion requests/);

  await pressControl('Erase the data of Asha Verma');
  await pressControl('Erase data');

  expect(await screen.findByText('No deletion requests')).toBeVisible();
  expectAccessibleControls();
});

test('the audit log names the action, its target and its editor', async () => {
  const entry = {
    id: '1',
    action: 'profile.revoke',
    detail: null,
    editorId: '2',
    editorName: 'Devika Rao',
    targetId: '3',
    targetTitle: 'Meera Kulkarni',
    reportReason: null,
    reportStatus: null,
    createdAt: '2027-01-04T10:00:00Z',
  } as const;
  standIn.state.auditEntries.push(entry);

  await renderApp({ signedInAs: addEditor(standIn.state), screen: 'AuditLog' });

  expect(await screen.findByText('Profile revoked')).toBeVisible();
  expect(screen.getByText('Meera Kulkarni')).toBeVisible();
  expect(screen.getByText(/^By Devika Rao · 4 Jan 2027/)).toBeVisible();
  expectAccessibleControls();
});

test("About shows the operator's grievance contact", async () => {
  standIn.handlers['GET /privacy'] = () => ({
    version: '1',
    grievanceContact: 'officer@example.com',
  });

  await renderApp({ signedInAs: addAccount(standIn.state), screen: 'About' });

  expect(await screen.findByText('officer@example.com')).toBeVisible();
  expectAccessibleControls();
});

test("the privacy notice discloses sign-in addresses and editors' access to drafts", async () => {
  await renderApp({ screen: 'About' });

  expect(await screen.findByText(/for 90 days.*internet address/)).toBeVisible();
  expect(screen.getByText(/Editors can open.*even a draft/)).toBeVisible();
});
