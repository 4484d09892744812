import { diffArrays } from 'diff';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HighlightedText } from '../../../components/acts/HighlightedText';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { Card, Divider } from '../../../components/ui/Card';
import { SectionTitle } from '../../../components/ui/SectionTitle';
import { findWordDifferences } from '../../../utils/findWordDifferences';

interface TextDifferencesProps {
  currentText: string;
  pendingText: string;
  onKeepCurrent: () => void;
}

/** Saving a correction straightens apostrophes, which is not a difference to show. */
function splitParagraphs(text: string): string[] {
  return text.replace(/[‘’]/g, "'").split('\n');
}

/** Returns the paragraphs that only `currentText` has, and those that only `pendingText` has. */
function findChangedParagraphs(
  currentText: string,
  pendingText: string,
): { oldText: string; newText: string } {
  const changes = diffArrays(splitParagraphs(currentText), splitParagraphs(pendingText));
  return {
    oldText: changes.flatMap(({ value, removed }) => (removed ? value : [])).join('\n\n'),
    newText: changes.flatMap(({ value, added }) => (added ? value : [])).join('\n\n'),
  };
}

export function TextDifferences({
  currentText,
  pendingText,
  onKeepCurrent,
}: TextDifferencesProps): ReactElement {
  const { t } = useTranslation();
  const { oldText, newText } = useMemo(
    () => findChangedParagraphs(currentText, pendingText),
    [currentText, pendingText],
  );
  const differences = useMemo(() => findWordDifferences(oldText, newText), [oldText, newText]);
  return (
    <Card>
      <SectionTitle title={t('editorActs.currentText')} />
      <HighlightedText
        color="textSecondary"
        text={oldText || t('editorActs.noParagraph')}
        ranges={differences?.old ?? []}
      />
      <Divider />
      <SectionTitle title={t('editorActs.importedText')} />
      <HighlightedText
        color="textSecondary"
        text={newText || t('editorActs.noParagraph')}
        ranges={differences?.new ?? []}
      />
      <AppText variant="caption" color="textSecondary">
        {t('editorActs.changedParagraphsOnly')}
      </AppText>
      <Button
        isCompact
        variant="tonal"
        label={t('editorActs.keepCurrentText')}
        onPress={onKeepCurrent}
      />
    </Card>
  );
}
