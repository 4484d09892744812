import { diffArrays } from 'diff';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { findWordDifferences } from '../../utils/findWordDifferences';
import { splitParagraphs } from '../../utils/splitParagraphs';
import { HighlightedText } from '../acts/HighlightedText';
import { AppText } from './AppText';
import { Divider } from './Card';
import { SectionTitle } from './SectionTitle';

export interface TextComparison {
  oldVersion: { title: string; text: string };
  newVersion: { title: string; text: string };
}

/** Returns the paragraphs that only `oldText` has, and those that only `newText` has. */
function findChangedParagraphs(
  oldText: string,
  newText: string,
): { removedText: string; addedText: string } {
  const changes = diffArrays(splitParagraphs(oldText), splitParagraphs(newText));
  return {
    removedText: changes.flatMap(({ value, removed }) => (removed ? value : [])).join('\n\n'),
    addedText: changes.flatMap(({ value, added }) => (added ? value : [])).join('\n\n'),
  };
}

export function TextDifferences({ oldVersion, newVersion }: TextComparison): ReactElement {
  const { t } = useTranslation();
  const { removedText, addedText } = useMemo(
    () => findChangedParagraphs(oldVersion.text, newVersion.text),
    [oldVersion.text, newVersion.text],
  );
  const differences = useMemo(
    () => findWordDifferences(removedText, addedText),
    [removedText, addedText],
  );
  return (
    <>
      <SectionTitle title={oldVersion.title} />
      <HighlightedText
        selectable
        color="textSecondary"
        text={removedText || t('editorActs.noParagraph')}
        ranges={differences?.old ?? []}
      />
      <Divider />
      <SectionTitle title={newVersion.title} />
      <HighlightedText
        color="textSecondary"
        text={addedText || t('editorActs.noParagraph')}
        ranges={differences?.new ?? []}
      />
      <AppText variant="caption" color="textSecondary">
        {t('editorActs.changedParagraphsOnly')}
      </AppText>
    </>
  );
}
