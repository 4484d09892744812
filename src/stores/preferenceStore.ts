import { createPersistedStore, saveChanges } from './persistence';

export type Language = 'en' | 'hi';
export type ThemeMode = 'system' | 'light' | 'dark';

interface Preferences {
  themeMode: ThemeMode;
  /** Null follows the phone's language. */
  language: Language | null;
}

export const usePreferenceStore = createPersistedStore<Preferences>({
  name: 'preferences',
  version: 1,
  initialState: { themeMode: 'system', language: null },
});

export function setThemeMode(themeMode: ThemeMode): void {
  saveChanges(usePreferenceStore, { themeMode });
}

export function setLanguage(language: Language | null): void {
  saveChanges(usePreferenceStore, { language });
}
