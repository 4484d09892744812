import { PlusJakartaSans_400Regular } from '@expo-google-fonts/plus-jakarta-sans/400Regular';
import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';
import { PlusJakartaSans_800ExtraBold } from '@expo-google-fonts/plus-jakarta-sans/800ExtraBold';
import { SourceSerif4_400Regular } from '@expo-google-fonts/source-serif-4/400Regular';
import Ionicons from '@expo/vector-icons/Ionicons';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { loadAsync } from 'expo-font';
import { AppState } from 'react-native';

import { FONTS } from '../constants/theme';
import { initializeTranslations } from '../i18n';
import { showError } from '../stores/feedbackStore';
import { persistRequests, restoreRequests } from '../stores/requestCacheStore';
import { restoreSession, useSessionStore, type Session } from '../stores/sessionStore';
import type { Services } from './device/types';
import { installServices } from './registry';
import { moveOutboxToDrafts } from './requests/moveOutboxToDrafts';
import { enableUnsentReminder, scheduleUnsentReminder } from './requests/unsentReminder';

const FONT_FILES = {
  ...Ionicons.font,
  [FONTS.regular]: PlusJakartaSans_400Regular,
  [FONTS.semibold]: PlusJakartaSans_600SemiBold,
  [FONTS.heavy]: PlusJakartaSans_800ExtraBold,
  [FONTS.serif]: SourceSerif4_400Regular,
};

/** No screen waits for this. */
function resumeConversations(): void {
  void restoreRequests();
  scheduleUnsentReminder();
}

function handleSessionChange(session: Session, previousSession: Session): void {
  if (session.token && session.token !== previousSession.token) resumeConversations();
  if (session.account?.suspended && !previousSession.account?.suspended)
    moveOutboxToDrafts().catch(showError);
}

/** Prepares what the first screen needs. Nothing here waits for the network. */
export async function startApp(services: Services): Promise<void> {
  installServices(services);
  onlineManager.setEventListener((setOnline) => services.network.subscribe(setOnline));
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) => {
      // Probes fail or stop in the background, so the connection state can be out of date.
      if (state === 'active') services.network.refreshState();
      setFocused(state === 'active');
    });
    return (): void => subscription.remove();
  });

  await Promise.all([
    initializeTranslations(),
    restoreSession(),
    // If a font fails to load, text falls back to the system font.
    Promise.allSettled([loadAsync(FONT_FILES)]),
  ]);

  persistRequests();
  enableUnsentReminder();
  resumeConversations();
  useSessionStore.subscribe(handleSessionChange);
}
