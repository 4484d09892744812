import { Keyboard } from 'react-native';
import { create } from 'zustand';

import type { TextComparison } from '../components/ui/TextDifferences';
import { getErrorMessage } from '../services/api/ApiError';
import { getServices } from '../services/registry';

interface FeedbackAction {
  label: string;
  onPress: () => void;
}

export interface SnackbarMessage {
  kind: 'success' | 'error';
  text: string;
  action?: FeedbackAction;
}

export interface Confirmation {
  title: string;
  message: string;
  /** Shown below the message. */
  comparison?: TextComparison;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** A third choice, which declines the confirmation. */
  alternative?: FeedbackAction;
}

interface Feedback {
  snackbar: SnackbarMessage | null;
  confirmation: (Confirmation & { onAnswer: (isConfirmed: boolean) => void }) | null;
  /** While a sheet or dialog is open, the screen behind it is hidden from screen readers. */
  openOverlayCount: number;
  /** The height of the focused screen's footer, which the snackbar must not cover. */
  footerHeight: number;
}

export const useFeedbackStore = create<Feedback>(() => ({
  snackbar: null,
  confirmation: null,
  openOverlayCount: 0,
  footerHeight: 0,
}));

export function showSnackbar(snackbar: SnackbarMessage): void {
  getServices().playHaptic(snackbar.kind);
  getServices().announceText(snackbar.text);
  useFeedbackStore.setState({ snackbar });
}

export function showSuccess(text: string, action?: SnackbarMessage['action']): void {
  showSnackbar({ kind: 'success', text, action });
}

export function showError(error: unknown): void {
  showSnackbar({ kind: 'error', text: getErrorMessage(error) });
}

export function dismissSnackbar(): void {
  useFeedbackStore.setState({ snackbar: null });
}

function declineOpenConfirmation(): void {
  useFeedbackStore.getState().confirmation?.onAnswer(false);
}

/** Opens a dialog and resolves to true if the person confirms. */
export function askConfirmation(confirmation: Confirmation): Promise<boolean> {
  Keyboard.dismiss();
  declineOpenConfirmation();
  return new Promise((resolve) => {
    function onAnswer(isConfirmed: boolean): void {
      useFeedbackStore.setState({ confirmation: null });
      resolve(isConfirmed);
    }
    useFeedbackStore.setState({ confirmation: { ...confirmation, onAnswer } });
  });
}

/** Closes the snackbar and declines the open confirmation. Both outlive the screen that opened them. */
export function dismissFeedback(): void {
  dismissSnackbar();
  declineOpenConfirmation();
}

export function changeOverlayCount(increment: 1 | -1): void {
  useFeedbackStore.setState((state) => ({ openOverlayCount: state.openOverlayCount + increment }));
}

export function useHasOverlay(): boolean {
  return useFeedbackStore((feedback) => feedback.openOverlayCount > 0);
}

export function setFooterHeight(footerHeight: number): void {
  useFeedbackStore.setState({ footerHeight });
}
