import { t } from 'i18next';
import type { ReactElement, ReactNode } from 'react';

import { askConfirmation, showError, showSuccess } from '../../stores/feedbackStore';
import { formatFileSize } from '../../utils/formatFileSize';
import { AppText } from '../ui/AppText';
import { RowGroup } from '../ui/Card';
import { SectionTitle } from '../ui/SectionTitle';

interface SavedItemGroupProps {
  title: string;
  /** The size of each item in bytes. */
  itemSizes: number[];
  emptyRow: ReactElement;
  children: ReactNode;
}

/** One kind of item on the Downloads screen, with the space that it takes. */
export function SavedItemGroup({
  title,
  itemSizes,
  emptyRow,
  children,
}: SavedItemGroupProps): ReactElement {
  const isEmpty = itemSizes.length === 0;
  const totalSize = formatFileSize(itemSizes.reduce((total, size) => total + size, 0));
  return (
    <>
      <SectionTitle
        title={title}
        trailing={
          !isEmpty && (
            <AppText variant="caption" color="textSecondary">
              {totalSize}
            </AppText>
          )
        }
      />
      <RowGroup>{isEmpty ? emptyRow : children}</RowGroup>
    </>
  );
}

/** Asks first, because an item removed offline cannot be fetched again until the signal returns. */
export async function confirmRemoval(
  title: string,
  removeItem: () => Promise<void>,
): Promise<void> {
  const isConfirmed = await askConfirmation({
    title: t('forms.downloads.removeTitle'),
    message: t('forms.downloads.removeMessage', { title }),
    confirmLabel: t('common.remove'),
    isDestructive: true,
  });
  if (isConfirmed)
    await removeItem().then(() => showSuccess(t('forms.downloads.removed')), showError);
}
