import type { InitialState } from '@react-navigation/native';
import type { StackParams, TabParams } from '../src/navigation/types';
import type { ResponseOf } from '../src/services/api/types';
import type { Services } from '../src/services/device/types';
import { installServices } from '../src/services/registry';
import { restoreSession, startSession, useSessionStore } from '../src/stores/sessionStore';

export type Session = ResponseOf<'POST /auth/login'>;

export type ScreenParams = StackParams & TabParams;

type ScreenTarget =
  | { screen?: undefined; params?: undefined }
  | {
      [Name in keyof ScreenParams]: { screen: Name; params?: ScreenParams[Name] };
    }[keyof ScreenParams];

/** Lets a test start at any screen without going through Sign in. */
export type LaunchOptions = ScreenTarget & { signedInAs?: Session };

const TAB_NAMES: string[] = [
  'Advocates',
  'Blogs',
  'Forms',
  'Acts',
  'Account',
] satisfies (keyof TabParams)[];

/** Stores the session as a sign-in does, and returns the `initialState` to pass to App. */
export async function prepareLaunch(
  services: Services,
  { signedInAs, screen, params }: LaunchOptions,
): Promise<InitialState | undefined> {
  installServices(services);
  await restoreSession();
  if (signedInAs) await startSession(signedInAs);
  if (!screen) return undefined;

  const route = { name: screen, params };
  if (TAB_NAMES.includes(screen)) return { routes: [{ name: 'Home', state: { routes: [route] } }] };
  const firstScreen = useSessionStore.getState().token ? 'Home' : 'SignIn';
  return { routes: screen === firstScreen ? [route] : [{ name: firstScreen }, route] };
}
