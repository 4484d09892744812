import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Surface } from 'react-native-paper';

import { RADII, SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, style }: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <Surface mode="flat" elevation={0} style={[styles.card, style]}>
      {children}
    </Surface>
  );
}

interface PressableCardProps extends CardProps {
  /** What a screen reader speaks for the whole card. */
  label: string;
  onPress: () => void;
  disabled?: boolean;
}

export function PressableCard({ style, ...props }: PressableCardProps): ReactElement {
  return <Touchable {...props} style={[useStyles().card, style]} />;
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

/** A card of rows with a divider between each pair. */
export function RowGroup({ children, style }: CardProps): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={[styles.rowGroup, style]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  rowGroup: { gap: 0, paddingVertical: SPACING.xs },
  divider: { height: 1, backgroundColor: colors.divider },
}));
