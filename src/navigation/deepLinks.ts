import { getPathFromState, getStateFromPath } from '@react-navigation/native';

import type { StackParams } from './types';

const LINK_CONFIG = {
  screens: {
    AdvocateDetail: 'advocates/:accountId',
    BlogReader: 'blogs/:blogId',
    ActContents: 'acts/:actId',
    SectionReader: 'acts/:actId/sections/:sectionId',
  },
};

/** Our scheme, or the address of a development server: Expo Go puts `--/` before the path. */
const LINK_PREFIX_PATTERN = /^(pairvi:\/+|\w+:\/\/[^/]+\/(--\/)?)/i;

type LinkedScreen = keyof typeof LINK_CONFIG.screens;

export type LinkTarget = {
  [Name in LinkedScreen]: { name: Name; params: StackParams[Name] };
}[LinkedScreen];

export function buildDeepLink(target: LinkTarget): string {
  return `pairvi:/${getPathFromState({ routes: [target] }, LINK_CONFIG)}`;
}

/** Returns the screen that `url` opens, or null. A query string cannot set screen parameters. */
export function parseDeepLink(url: string): { name: string; params?: object } | null {
  const path = url.replace(LINK_PREFIX_PATTERN, '').replace(/[?#].*/s, '');
  if (!/^[\w/-]+$/.test(path)) return null;
  const route = getStateFromPath(path, LINK_CONFIG)?.routes[0];
  return route ? { name: route.name, params: route.params } : null;
}
