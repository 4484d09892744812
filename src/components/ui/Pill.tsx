import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADII, SPACING, type Tone } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** A tag or a status. It is not a control: see Chip. */
export function Pill({ label, tone = 'primary', icon }: PillProps): ReactElement {
  const { text, tint } = useTheme().tones[tone];
  return (
    <Row gap="xs" style={[styles.pill, { backgroundColor: tint }]}>
      {icon && <Icon name={icon} size={13} color={text} />}
      <AppText variant="tag" style={{ color: text }}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.field,
  },
});
