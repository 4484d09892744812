import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { RowGroup } from '../../../components/ui/Card';
import { RADII, SPACING } from '../../../constants/theme';
import { useReadingStyle } from '../../../hooks/useReadingStyle';
import { createThemedStyles } from '../../../hooks/useTheme';
import type { ActSection } from '../../../services/acts/types';
import { splitByRanges } from '../../../utils/textRanges';

export type Paragraph = Partial<ActSection['paragraphs'][number]> & {
  text: string;
  /** Set for a row of a schedule's table. */
  cells?: string[];
};

const ASIDE_KINDS: Paragraph['kind'][] = ['explanation', 'exception', 'illustration'];

/** A word joiner keeps the dash that ends a lead-in from wrapping to a line of its own. */
function attachDashes(text: string): string {
  return text.replaceAll('—', '\u2060—');
}

/** A table row is too wide for a phone, so its cells are stacked. */
function TableRow({ cells, isMarked }: { cells: string[]; isMarked: boolean }): ReactElement {
  const styles = useStyles();
  const readingStyle = useReadingStyle();
  return (
    <RowGroup style={[styles.tableRow, isMarked && styles.markedRow]}>
      {cells.map((cell, index) => (
        <AppText key={index} variant="reading" style={[readingStyle, styles.cell]}>
          {cell}
        </AppText>
      ))}
    </RowGroup>
  );
}

export function StatuteParagraph({
  text,
  kind,
  cells,
  depth = 0,
  links = [],
  isMarked,
}: Paragraph & { isMarked: boolean }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const readingStyle = useReadingStyle();

  if (cells) return <TableRow cells={cells} isMarked={isMarked} />;
  if (kind === 'caption') {
    return (
      <AppText role="heading" variant="label" color="textSecondary">
        {text}
      </AppText>
    );
  }
  return (
    <View
      style={[
        { marginLeft: depth * SPACING.lg },
        ASIDE_KINDS.includes(kind) && styles.aside,
        isMarked && styles.marked,
      ]}
    >
      <AppText variant="reading" style={readingStyle}>
        {splitByRanges(text, links).map(({ text: spanText, range: link }) =>
          link ? (
            <Text
              key={link.start}
              role="link"
              style={styles.link}
              onPress={() =>
                navigation.dispatch(
                  StackActions.push('SectionReader', {
                    actId: link.actId,
                    sectionId: link.sectionId,
                  }),
                )
              }
            >
              {spanText}
            </Text>
          ) : (
            attachDashes(spanText)
          ),
        )}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  aside: { paddingLeft: SPACING.md, borderLeftWidth: 3, borderLeftColor: colors.divider },
  marked: {
    padding: SPACING.md,
    borderLeftWidth: 3,
    borderLeftColor: colors.accent,
    borderTopRightRadius: RADII.field,
    borderBottomRightRadius: RADII.field,
    backgroundColor: colors.inset,
  },
  tableRow: { borderRadius: RADII.field, backgroundColor: colors.inset, boxShadow: [] },
  markedRow: { borderWidth: 2, borderColor: colors.accent },
  cell: { paddingVertical: SPACING.sm },
  link: { color: colors.primary, textDecorationLine: 'underline' },
}));
