import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useActDownload } from '../../hooks/useActs';
import { useTheme } from '../../hooks/useTheme';
import type { ActListing } from '../../stores/savedActStore';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

export function SaveActButton({ act }: { act: ActListing }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const download = useActDownload();
  return (
    <Touchable
      label={t('acts.saveOffline')}
      accessibilityHint={act.name}
      aria-busy={download.isPending}
      disabled={download.isPending}
      onPress={() => download.mutate(act)}
      style={styles.button}
    >
      {download.isPending ? (
        <ActivityIndicator color={colors.primary} />
      ) : (
        <Icon name="download-outline" color={colors.primary} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', marginLeft: -SPACING.sm, marginRight: -SPACING.md },
});
