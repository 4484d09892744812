import { Dimensions } from 'react-native';
import { createNetworkService } from '../../src/services/device/network';
import type { Services } from '../../src/services/device/types';
import type { LaunchOptions } from '../launch';
import { browserFileService } from './files';
import { browserPickerService } from './pickers';
import { browserSharingService } from './sharing';
import { STORAGE_KEYS } from './storageKeys';

export function createBrowserServices(defaultApiUrl: string): Services {
  const apiUrl = localStorage.getItem(STORAGE_KEYS.apiUrl) ?? defaultApiUrl;
  const network = createNetworkService(apiUrl);
  // In Chromium, NetInfo listens to `navigator.connection` only and misses these events.
  window.addEventListener('online', network.refreshState);
  window.addEventListener('offline', network.refreshState);

  return {
    apiUrl,
    network,
    token: {
      readToken: async () => localStorage.getItem(STORAGE_KEYS.token),
      writeToken: async (token) => localStorage.setItem(STORAGE_KEYS.token, token),
      deleteToken: async () => localStorage.removeItem(STORAGE_KEYS.token),
    },
    files: browserFileService,
    sharing: browserSharingService,
    pickers: browserPickerService,
    playHaptic: () => undefined,
    announceText: () => undefined,
  };
}

/** Makes a multiline field start at one line and grow with its text, as it does on a phone. */
export function addPhoneFieldStyles(): void {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync('textarea { field-sizing: content; }');
  document.adoptedStyleSheets.push(styleSheet);
}

/** A browser has no font scale, so react-native-web always reports 1. */
export function reportStoredFontScale(): void {
  Dimensions.addEventListener('change', (dimensions) => {
    dimensions.window.fontScale = Number(localStorage.getItem(STORAGE_KEYS.fontScale) ?? 1);
  });
}

/** Returns the stored launch options and removes them, so that a reload starts normally. */
export function consumeLaunchOptions(): LaunchOptions | null {
  const json = localStorage.getItem(STORAGE_KEYS.launchOptions);
  localStorage.removeItem(STORAGE_KEYS.launchOptions);
  return json ? JSON.parse(json) : null;
}
