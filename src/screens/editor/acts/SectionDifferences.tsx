import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HighlightedText } from '../../../components/acts/HighlightedText';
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

export function SectionDifferences({
  current,
  pending,
  onKeepCurrent,
}: SectionDifferencesProps): ReactElement {
  const { t } = useTranslation();
  const oldText = `${current.heading}\n${current.text}`;
  const newText = `${pending.heading}\n${pending.text}`;
  const differences = useMemo(() => findWordDifferences(oldText, newText), [oldText, newText]);
  return (
    <Card>
      <SectionTitle title={t('editorActs.currentText')} />
      <HighlightedText color="textSecondary" text={oldText} ranges={differences?.old ?? []} />
      <Divider />
      <SectionTitle title={t('editorActs.importedText')} />
      <HighlightedText color="textSecondary" text={newText} ranges={differences?.new ?? []} />
      <Button
        isCompact
        variant="tonal"
        label={t('editorActs.keepCurrentText')}
        onPress={onKeepCurrent}
      />
    </Card>
  );
}
