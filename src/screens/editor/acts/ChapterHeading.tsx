import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/ui/AppText';
import { RADII, SPACING } from '../../../constants/theme';
import type { EditorSection } from '../../../hooks/useEditorSections';
import { createThemedStyles } from '../../../hooks/useTheme';

interface ChapterHeadingProps {
  chapter: EditorSection['chapter'];
  /** The chapter of the row above. */
  previousChapter: EditorSection['chapter'];
}

function formatChapter(chapter: EditorSection['chapter']): string {
  return [chapter?.label, chapter?.title].filter(Boolean).join(' · ');
}

/** Renders nothing unless `chapter` differs from `previousChapter`. */
export function ChapterHeading({
  chapter,
  previousChapter,
}: ChapterHeadingProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const text = formatChapter(chapter);
  if (text === formatChapter(previousChapter)) return null;
  return (
    <AppText role="heading" variant="label" color="primary" style={styles.heading}>
      {text || t('editorActs.noChapter')}
    </AppText>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  heading: {
    marginTop: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.field,
    overflow: 'hidden',
    backgroundColor: tones.primary.tint,
  },
}));
