import { useState, type ReactElement, type ReactNode } from 'react';

import { RADII, SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Touchable } from './Touchable';

/** Content that stays collapsed until its title is pressed. */
export function Disclosure({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Column style={styles.frame}>
      <Touchable
        label={title}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <Row style={styles.titleRow}>
          <AppText variant="label">{title}</AppText>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} />
        </Row>
      </Touchable>
      {isExpanded && (
        <Column gap="sm" style={styles.content}>
          {children}
        </Column>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.field,
    backgroundColor: colors.inset,
  },
  titleRow: { justifyContent: 'space-between' },
  content: { paddingBottom: SPACING.lg },
}));
