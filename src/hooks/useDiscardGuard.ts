import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { t } from 'i18next';
import { useRef } from 'react';

import { askConfirmation, type Confirmation } from '../stores/feedbackStore';

export function confirmDiscard(alternative?: Confirmation['alternative']): Promise<boolean> {
  return askConfirmation({
    title: t('common.discardTitle'),
    message: t('common.discardMessage'),
    confirmLabel: t('common.discard'),
    cancelLabel: t('common.keepEditing'),
    isDestructive: true,
    alternative,
  });
}

/**
 * Asks before the screen closes with unsaved changes. After a save, call `allowLeave` first.
 * A screen that stores a draft passes `deleteDraft`, and may then also be left for later.
 */
export function useDiscardGuard(
  hasUnsavedChanges: boolean,
  deleteDraft?: () => void,
): { allowLeave: () => void } {
  const navigation = useNavigation();
  const isLeaveAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    const leaveScreen = (): void => navigation.dispatch(data.action);
    const keepDraft = deleteDraft && { label: t('common.finishLater'), onPress: leaveScreen };
    const answer = isLeaveAllowed.current ? Promise.resolve(true) : confirmDiscard(keepDraft);
    void answer.then((isConfirmed) => {
      if (!isConfirmed) return;
      deleteDraft?.();
      leaveScreen();
    });
  });

  function allowLeave(): void {
    isLeaveAllowed.current = true;
  }
  return { allowLeave };
}
