import { act, screen } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';
import { AppState } from 'react-native';
import { addAccount, addAdvocate } from '../dev/standIn/factories';
import { setLanguage } from '../src/stores/preferenceStore';
import { renderApp, services, standIn } from './support/renderApp';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

function setPhoneLanguage(languageCode: string) {
  (getLocales as jest.Mock).mockReturnValue([{ languageCode }]);
}

async function returnToForeground() {
  for (const state of ['background', 'active'] as const) {
    await act(async () => {
      for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener(state);
    });
  }
}

beforeEach(async () => {
  jest.mocked(AppState.addEventListener).mockClear();
  setPhoneLanguage('en');
  await renderApp({ signedInAs: addAccount(standIn.state) });
  await screen.findByText(/^No advocates are listed/);
});

describe('a return to the foreground', () => {
  test('refreshes the open list', async () => {
    addAdvocate(standIn.state, { displayName: 'Meera Kulkarni' });

    await returnToForeground();

    expect(await screen.findByText('Meera Kulkarni')).toBeOnTheScreen();
  });

  test('probes the server', async () => {
    const refreshState = jest.spyOn(services.network, 'refreshState');

    await returnToForeground();

    expect(refreshState).toHaveBeenCalledTimes(1);
  });

  test("applies the phone's new language", async () => {
    await act(async () => setLanguage(null));
    setPhoneLanguage('hi');

    await returnToForeground();

    expect(await screen.findByRole('tab', { name: 'वकील' })).toBeOnTheScreen();
  });
});
