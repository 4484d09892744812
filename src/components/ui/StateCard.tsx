import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING, type Tone } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Column } from './Stack';

interface StateCardProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ButtonProps;
  children?: ReactNode;
}

/** An empty, error or success state: what happened, and what to do next. */
export function StateCard({
  icon,
  title,
  message,
  tone = 'primary',
  action,
  children,
}: StateCardProps): ReactElement {
  const { text, tint } = useTheme().tones[tone];
  useAnnouncement(title);
  return (
    <Card style={styles.card}>
      <View style={styles.illustration}>
        <View style={[styles.outerCircle, { backgroundColor: tint }]} />
        <View style={[styles.innerCircle, { backgroundColor: tint }]}>
          <Icon name={icon} size={28} color={text} />
        </View>
      </View>
      <Column gap="xs">
        <AppText role="heading" variant="heading" isCentered>
          {title}
        </AppText>
        {message ? (
          <AppText color="textSecondary" isCentered style={styles.message}>
            {message}
          </AppText>
        ) : null}
      </Column>
      {action && <Button variant="tonal" style={styles.action} {...action} />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: SPACING.xxl },
  illustration: { padding: SPACING.md },
  outerCircle: { ...StyleSheet.absoluteFill, borderRadius: RADII.pill, opacity: 0.5 },
  innerCircle: { padding: SPACING.lg, borderRadius: RADII.pill },
  message: { paddingHorizontal: SPACING.lg },
  action: { minWidth: 168, marginTop: SPACING.xs },
});
