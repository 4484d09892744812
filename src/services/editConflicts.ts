import { t } from 'i18next';
import { askConfirmation } from '../stores/feedbackStore';
import { pickChangedValues } from '../utils/pickChangedValues';

export function confirmOverwrite(): Promise<boolean> {
  return askConfirmation({
    title: t('blogs.editorial.conflictTitle'),
    message: t('blogs.editorial.conflictMessage'),
    confirmLabel: t('blogs.editorial.overwrite'),
    cancelLabel: t('common.keepEditing'),
    isDestructive: true,
  });
}

export interface Edit<Values> {
  /** The values that the form started from. */
  base: Values;
  edited: Values;
}

/**
 * Returns only the fields that `edit` changes, so that another editor's other changes stay. If
 * `stored` shows that they changed one of the same fields, asks first, and returns null if declined.
 */
export async function confirmChanges<Values extends Record<string, unknown>>(
  { base, edited }: Edit<Values>,
  stored: Values,
): Promise<Partial<Values> | null> {
  const changes = pickChangedValues(edited, base);
  const otherChanges = pickChangedValues(stored, base);
  const hasConflict = Object.keys(pickChangedValues(changes, stored)).some(
    (name) => name in otherChanges,
  );
  return hasConflict && !(await confirmOverwrite()) ? null : changes;
}
