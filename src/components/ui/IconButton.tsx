import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADII } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  variant?: 'plain' | 'tinted' | 'filled' | 'onHeader';
  color?: string;
  badgeCount?: number;
  disabled?: boolean;
  isRepeatable?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  badgeCount = 0,
  ...props
}: IconButtonProps): ReactElement {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const { text, tint } = {
    plain: { text: colors.text, tint: 'transparent' },
    tinted: tones.primary,
    filled: { text: colors.onPrimary, tint: colors.primary },
    onHeader: { text: colors.onHeader, tint: colors.headerControl },
  }[variant];

  return (
    <Touchable
      {...props}
      label={badgeCount > 0 ? `${label}, ${t('common.unreadCount', { count: badgeCount })}` : label}
      onPress={() => void onPress()}
      style={styles.target}
    >
      <View style={[styles.circle, { backgroundColor: tint }]}>
        <Icon name={icon} size={22} color={color ?? text} />
      </View>
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { alignItems: 'center' },
  circle: {
    width: 42,
    height: 42,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: { position: 'absolute', top: 0, right: 0 },
});
