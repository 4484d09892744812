import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { t } from 'i18next';
import { useRef } from 'react';

import { askConfirmation } from '../stores/feedbackStore';

export function confirmDiscard(): Promise<boolean> {
  return askConfirmation({
    title: t('common.discardTitle'),
    message: t('common.discardMessage'),
    confirmLabel: t('common.discard'),
    cancelLabel: t('common.keepEditing'),
    isDestructive: true,
  });
}

/** Asks before the screen closes with unsaved changes. After a save, call `allowLeave` first. */
export function useDiscardGuard(hasUnsavedChanges: boolean): { allowLeave: () => void } {
  const navigation = useNavigation();
  const isLeaveAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    const answer = isLeaveAllowed.current ? Promise.resolve(true) : confirmDiscard();
    void answer.then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });

  function allowLeave(): void {
    isLeaveAllowed.current = true;
  }
  return { allowLeave };
}
