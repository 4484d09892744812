import { act, render, screen, waitFor } from '@testing-library/react-native';
import App from '../../App';
import { prepareLaunch, type LaunchOptions } from '../../dev/launch';
import { connectToStandIn, createStandIn, type StandIn, type Switches } from '../../dev/standIn';
import { StandInError } from '../../dev/standIn/errors';
import { queryClient } from '../../src/services/api/queryClient';
import type { ApiRoute } from '../../src/services/api/types';
import type { Services } from '../../src/services/device/types';
import { installServices } from '../../src/services/registry';
import { setLanguage, type Language } from '../../src/stores/preferenceStore';
import { createTestDeviceServices } from './deviceServices';

/** The current test's in-memory API. It starts empty. */
export let standIn: StandIn;

/** The current test's services. Those for sharing and picking are Jest mocks. */
export let services: Services;

beforeEach(() => {
  standIn = createStandIn();
  services = connectToStandIn(createTestDeviceServices(), standIn);
  installServices(services);
  queryClient.clear();
  // A finite gcTime starts timers that keep Jest from exiting.
  const { queries, mutations } = queryClient.getDefaultOptions();
  queryClient.setDefaultOptions({
    queries: { ...queries, gcTime: Infinity },
    mutations: { ...mutations, gcTime: Infinity },
  });
});

let hasFakeTimers = false;

afterEach(async () => {
  // A save that still waits for a fake timer would block the saves of later tests.
  if (hasFakeTimers) await act(() => jest.runOnlyPendingTimersAsync());
  hasFakeTimers = false;
  jest.useRealTimers();
});

/**
 * Renders the whole app on the in-memory API and waits for its first screen. Timers are fake from
 * here on: `findBy` and `waitFor` advance them, so no result depends on the machine's speed.
 */
export async function renderApp({
  language = 'en',
  ...launchOptions
}: LaunchOptions & { language?: Language } = {}): Promise<void> {
  const initialState = await prepareLaunch(services, launchOptions);
  setLanguage(language);
  jest.useFakeTimers();
  hasFakeTimers = true;
  render(<App services={services} initialState={initialState} />);
  await waitFor(() => expect(screen.queryAllByText(/\S/)).not.toHaveLength(0));
}

export async function setSwitches(switches: Partial<Switches>): Promise<void> {
  await act(async () => standIn.switches.setState(switches));
}

/** Makes `route` answer with an error. Returns the function that restores its handler. */
export function failRoute(
  route: ApiRoute,
  message = 'Something went wrong on our side.',
  status = 500,
): () => void {
  const originalEntry = { [route]: standIn.handlers[route] };
  standIn.handlers[route] = () => {
    throw new StandInError(status, 'test_error', message);
  };
  return () => Object.assign(standIn.handlers, originalEntry);
}
