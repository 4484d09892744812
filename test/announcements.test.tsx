import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { addAccount } from '../dev/standIn/factories';
import { announceText } from '../src/services/device/screenReader';
import { pressControl } from './support/interactions';
import { renderApp, services, standIn } from './support/renderApp';

function listAnnouncements() {
  return jest.mocked(services.announceText).mock.calls.flat();
}

test('every error of a form is announced', async () => {
  await renderApp();

  await pressControl('Sign in');

  expect(listAnnouncements()).toEqual(['Email: Fill this in.', 'Password: Fill this in.']);
});

test('a screen under the visible one announces nothing', async () => {
  await renderApp({ signedInAs: addAccount(standIn.state), screen: 'Bookmarks' });

  await screen.findByText(/^No advocates are listed/, { includeHiddenElements: true });
  await screen.findByText('No bookmarks yet');

  expect(listAnnouncements()).toEqual(['No bookmarks yet']);
});

test('an announcement waits for the current speech', () => {
  announceText('Saved');

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith('Saved', {
    queue: true,
  });
});
