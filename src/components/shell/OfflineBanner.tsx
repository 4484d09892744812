import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stack';

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { text, tint } = useTheme().tones.warning;
  const { top } = useSafeAreaInsets();
  const isOnline = useIsOnline();
  useAnnouncement(isOnline ? undefined : t('common.offline'));
  if (isOnline) return null;

  return (
    <Row
      wrap
      role="alert"
      style={[styles.banner, { backgroundColor: tint, paddingTop: top + SPACING.sm }]}
    >
      <Icon name="cloud-offline-outline" size={18} color={text} />
      <AppText variant="label" maxFontSizeMultiplier={1.3} style={{ color: text }}>
        {t('common.offline')}
      </AppText>
      <AppText variant="caption" maxFontSizeMultiplier={1.3} style={{ color: text }}>
        {t('common.offlineSavedItems')}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { rowGap: 0, paddingHorizontal: SPACING.xl, paddingBottom: SPACING.sm },
});
