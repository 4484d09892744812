import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/ui/IconButton';
import { askConfirmation } from '../../../stores/feedbackStore';

interface RemoveFileButtonProps {
  kind: 'photo' | 'certificate';
  disabled: boolean;
  onRemove: () => void;
}

export function RemoveFileButton({
  kind,
  disabled,
  onRemove,
}: RemoveFileButtonProps): ReactElement {
  const { t } = useTranslation();

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t(`profile.removal.${kind}.title`),
      message: t('profile.removal.message'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) onRemove();
  }

  return (
    <IconButton
      icon="trash-outline"
      label={t(`profile.removal.${kind}.action`)}
      disabled={disabled}
      onPress={confirmRemoval}
    />
  );
}
