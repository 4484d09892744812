import { focusManager } from '@tanstack/react-query';
import { getLocales } from 'expo-localization';
import i18next, { changeLanguage, use as addPlugin } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { queryClient } from '../services/api/queryClient';
import { waitForHydration } from '../stores/persistence';
import { usePreferenceStore, type Language } from '../stores/preferenceStore';
import { en } from './en';
import { hi } from './hi';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function getLanguage(): Language {
  return i18next.language === 'hi' ? 'hi' : 'en';
}

function getPreferredLanguage(): Language {
  const phoneLanguage = getLocales()[0]?.languageCode === 'hi' ? 'hi' : 'en';
  return usePreferenceStore.getState().language ?? phoneLanguage;
}

function applyLanguagePreference(): void {
  const language = getPreferredLanguage();
  if (language === getLanguage()) return;
  void changeLanguage(language);
  // The server writes labels and messages in the language of the request.
  void queryClient.invalidateQueries();
}

export async function initializeTranslations(): Promise<void> {
  await addPlugin(initReactI18next).init({
    lng: getPreferredLanguage(),
    resources: { en: { translation: en }, hi: { translation: hi } },
    // React Native renders text, never markup.
    interpolation: { escapeValue: false },
  });
  await waitForHydration(usePreferenceStore);
  applyLanguagePreference();
  usePreferenceStore.subscribe(applyLanguagePreference);
  // Android does not restart the app when the phone's language changes.
  focusManager.subscribe(applyLanguagePreference);
}
