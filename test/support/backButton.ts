import { act } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

const listeners = new Set<BackListener>();

// iOS's BackHandler discards its listeners, so both presets use this fake.
beforeEach(() => {
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
});

/** Calls the listeners as Android does: newest first, until one returns true. */
export async function pressAndroidBack(): Promise<void> {
  await act(async () => [...listeners].reverse().some((listener) => listener()));
}
