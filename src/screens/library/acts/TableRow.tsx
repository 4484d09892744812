import type { ReactElement } from 'react';

import { AppText } from '../../../components/ui/AppText';
import { RowGroup } from '../../../components/ui/Card';
import { Column, Row } from '../../../components/ui/Stack';
import { RADII, SPACING } from '../../../constants/theme';
import { useReadingStyle } from '../../../hooks/useReadingStyle';
import { createThemedStyles } from '../../../hooks/useTheme';
import type { TableCell } from '../../../utils/scheduleParagraphs';

interface TableRowProps {
  cells: TableCell[];
  isMarked: boolean;
  /** Shown beside the first cell. */
  action: ReactElement;
}

/** A table row is too wide for a phone, so its cells are stacked. */
export function TableRow({ cells, isMarked, action }: TableRowProps): ReactElement {
  const styles = useStyles();
  const readingStyle = useReadingStyle();
  return (
    <RowGroup style={[styles.row, isMarked && styles.marked]}>
      {cells.map(({ label, text }, index) => (
        <Row key={index} style={styles.cell}>
          <Column fill>
            {label ? (
              <AppText variant="tag" color="textSecondary">
                {label}
              </AppText>
            ) : null}
            <AppText variant="reading" style={readingStyle}>
              {text}
            </AppText>
          </Column>
          {index === 0 && action}
        </Row>
      ))}
    </RowGroup>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { borderRadius: RADII.field, backgroundColor: colors.inset, boxShadow: [] },
  marked: { borderWidth: 2, borderColor: colors.accent },
  cell: { gap: 0, alignItems: 'flex-start', paddingVertical: SPACING.sm },
}));
