import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../components/ui/AppText';
import { CountBadge } from '../components/ui/CountBadge';
import { Icon } from '../components/ui/Icon';
import { Touchable } from '../components/ui/Touchable';
import { RADII, SPACING } from '../constants/theme';
import { useQueuedItemCount } from '../hooks/useEditorSummary';
import { useIsKeyboardOpen } from '../hooks/useIsKeyboardOpen';
import { createThemedStyles, useTheme } from '../hooks/useTheme';
import { useUnreadCounts } from '../hooks/useUnreadCounts';
import { getServices } from '../services/registry';
import type { TabParams } from './types';

const TAB_BAR_HEIGHT = 68;
export const TAB_BAR_CLEARANCE = TAB_BAR_HEIGHT + SPACING.sm;

const TAB_ICONS = {
  Advocates: 'people',
  Blogs: 'newspaper',
  Forms: 'document-text',
  Acts: 'library',
  Account: 'person-circle',
} as const;

export function FloatingTabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { mine, inbox } = useUnreadCounts();
  const badgeCounts: Partial<Record<keyof TabParams, number>> = {
    Advocates: mine + inbox,
    Account: useQueuedItemCount(),
  };
  if (useIsKeyboardOpen()) return null;

  function selectTab(route: { key: string; name: string }): void {
    getServices().playHaptic('selection');
    // useScrollToTop listens for this event.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <>
      <LinearGradient
        colors={[`${colors.background}00`, colors.background]}
        locations={[0, 0.6]}
        style={[styles.fade, { height: insets.bottom + TAB_BAR_CLEARANCE }]}
      />
      <View role="tablist" style={[styles.bar, { bottom: insets.bottom + SPACING.sm }]}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParams;
          const count = badgeCounts[name] ?? 0;
          const isSelected = index === state.index;
          const colorName = isSelected ? 'primary' : 'textSecondary';
          return (
            <Touchable
              key={route.key}
              role="tab"
              label={t(`common.tabs.${name}`)}
              aria-selected={isSelected}
              // On Android, an undefined value leaves the earlier count in the spoken label.
              aria-valuetext={count > 0 ? t('common.waitingCount', { count }) : ''}
              onPress={() => selectTab(route)}
              style={styles.tab}
            >
              <View
                collapsable={false}
                style={[styles.indicator, isSelected && styles.selectedIndicator]}
              >
                <Icon
                  name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
                  size={21}
                  color={colors[colorName]}
                />
                <CountBadge count={count} style={styles.badge} />
              </View>
              <AppText variant="tag" color={colorName} maxFontSizeMultiplier={1.15}>
                {t(`common.tabs.${name}`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors, shadows, isDark }) => ({
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  bar: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    height: TAB_BAR_HEIGHT,
    flexDirection: 'row',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.pill,
    borderWidth: isDark ? 1 : 0,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  tab: { flexGrow: 1, alignItems: 'center', gap: 2 },
  indicator: {
    width: 48,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.field,
  },
  selectedIndicator: { backgroundColor: colors.primaryTint },
  badge: { position: 'absolute', top: -6, right: -6 },
}));
