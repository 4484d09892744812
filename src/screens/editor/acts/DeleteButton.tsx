import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/ui/IconButton';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { askConfirmation } from '../../../stores/feedbackStore';

interface DeleteButtonProps {
  /** Names the button where a screen has several. */
  label?: string;
  /** The confirmation's question. */
  title: string;
  message: string;
  onConfirm: () => void;
}

export function DeleteButton({
  label,
  title,
  message,
  onConfirm,
}: DeleteButtonProps): ReactElement {
  const { t } = useTranslation();

  async function confirmDeletion(): Promise<void> {
    if (
      await askConfirmation({
        title,
        message,
        confirmLabel: t('common.delete'),
        isDestructive: true,
      })
    )
      onConfirm();
  }

  return (
    <IconButton
      icon="trash-outline"
      label={label ?? t('common.delete')}
      disabled={!useIsOnline()}
      onPress={confirmDeletion}
    />
  );
}
