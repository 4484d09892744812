import { act, screen } from '@testing-library/react-native';
import { queryClient } from '../../src/services/api/queryClient';
import { useRequestCacheStore } from '../../src/stores/requestCacheStore';
import { useSessionStore } from '../../src/stores/sessionStore';
import { renderApp } from './renderApp';

/** Launches the app again without its query cache, as after a kill. */
export async function relaunchApp(options?: Parameters<typeof renderApp>[0]): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(0));
  screen.unmount();
  // Without a session, clearing the cache does not reach the stored queries.
  useSessionStore.setState(useSessionStore.getInitialState());
  queryClient.clear();
  await useRequestCacheStore.persist.rehydrate();
  await renderApp(options);
}
