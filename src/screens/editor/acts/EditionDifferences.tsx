import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { TextDifferences } from '../../../components/ui/TextDifferences';

interface EditionDifferencesProps {
  currentText: string;
  pendingText: string;
  onKeepCurrent: () => void;
}

export function EditionDifferences({
  currentText,
  pendingText,
  onKeepCurrent,
}: EditionDifferencesProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <TextDifferences
        oldVersion={{ title: t('editorActs.currentText'), text: currentText }}
        newVersion={{ title: t('editorActs.importedText'), text: pendingText }}
      />
      <Button
        isCompact
        variant="tonal"
        label={t('editorActs.keepCurrentText')}
        onPress={onKeepCurrent}
      />
    </Card>
  );
}
