import { createNavigationContainerRef, StackActions } from '@react-navigation/native';

import { parseDeepLink } from './deepLinks';
import type { StackParams, TabParams } from './types';

export const navigationRef = createNavigationContainerRef<StackParams>();

/** Closes every stacked screen and shows a tab. */
export function openTab<Name extends keyof TabParams>(
  screen: Name,
  params?: TabParams[Name],
): void {
  navigationRef.dispatch(StackActions.popTo('Home', { screen, params }));
}

/** Opens one of the app's own links above the current screen. Any other `url` is ignored. */
export function openDeepLink(url: string): void {
  const target = parseDeepLink(url);
  if (target) navigationRef.dispatch(StackActions.push(target.name, target.params));
}
