import { diffArrays } from 'diff';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HighlightedText } from '../../../components/acts/HighlightedText';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { Card, Divider } from '../../../components/ui/Card';
import { SectionTitle } from '../../../components/ui/SectionTitle';
import type { EditorSection } from '../../../hooks/useEditorSections';
import { findWordDifferences } from '../../../utils/findWordDifferences';

interface SectionDifferencesProps {
  current: EditorSection;
  pending: EditorSection;
  onKeepCurrent: () => void;
}

function listParagraphs(section: EditorSection): string[] {
  const stateAmendments = section.stateAmendments.map(({ state, text }) => `${state}: ${text}`);
  return [
    section.heading,
    ...section.text.split('\n'),
    ...section.amendmentNotes,
    ...stateAmendments,
  ];
}

/** Returns the paragraphs that only `current` has, and those that only `pending` has. */
function findChangedParagraphs(
  current: EditorSection,
  pending: EditorSection,
): { oldText: string; newText: string } {
  const changes = diffArrays(listParagraphs(current), listParagraphs(pending));
  return {
    oldText: changes.flatMap(({ value, removed }) => (removed ? value : [])).join('\n\n'),
    newText: changes.flatMap(({ value, added }) => (added ? value : [])).join('\n\n'),
  };
}

export function SectionDifferences({
  current,
  pending,
  onKeepCurrent,
}: SectionDifferencesProps): ReactElement {
  const { t } = useTranslation();
  const { oldText, newText } = useMemo(
    () => findChangedParagraphs(current, pending),
    [current, pending],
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
