import { t } from 'i18next';
import { askConfirmation } from '../stores/feedbackStore';
import { pickChangedValues } from '../utils/pickChangedValues';
import { splitParagraphs } from '../utils/splitParagraphs';

/** Shows how the two versions differ, and asks. Equal versions need no question. */
export async function confirmOverwrite(storedText: string, editedText: string): Promise<boolean> {
  if (storedText === editedText) return true;
  return askConfirmation({
    title: t('blogs.editorial.conflictTitle'),
    message: t('blogs.editorial.conflictMessage'),
    comparison: {
      oldVersion: { title: t('editorActs.theirVersion'), text: storedText },
      newVersion: { title: t('editorActs.yourVersion'), text: editedText },
    },
    confirmLabel: t('blogs.editorial.overwrite'),
    cancelLabel: t('common.keepEditing'),
    isDestructive: true,
  });
}

export interface Edit<Values> {
  /** The values that the form started from. */
  base: Values;
  edited: Values;
  /** The fields that the editor has changed, including those since set back to `base`. */
  touchedNames: string[];
}

/**
 * Returns only the changed and touched fields, so that another editor's other changes stay. If
 * `stored` shows that they changed one of the same fields, asks first, and returns null if declined.
 */
export async function confirmChanges<Values extends Record<string, unknown>>(
  { base, edited, touchedNames }: Edit<Values>,
  stored: Values,
  formatVersion: (values: Values) => string,
): Promise<Partial<Values> | null> {
  const touchedEntries = Object.entries(edited).filter(([name]) => touchedNames.includes(name));
  const changes = { ...pickChangedValues(edited, base), ...Object.fromEntries(touchedEntries) };
  const otherChanges = pickChangedValues(stored, base);
  const hasConflict = Object.keys(pickChangedValues(changes, stored)).some(
    (name) => name in otherChanges,
  );
  if (!hasConflict) return changes;
  // After a timeout, `stored` can be the server's normalized copy of these changes.
  const formatText = (values: Values): string => splitParagraphs(formatVersion(values)).join('\n');
  const editedText = formatText({ ...stored, ...changes });
  return (await confirmOverwrite(formatText(stored), editedText)) ? changes : null;
}
