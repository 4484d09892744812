import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { BrandMark } from '../../components/BrandMark';
import { GradientHeader } from '../../components/layout/GradientHeader';
import { HeaderChip } from '../../components/layout/HeaderChip';
import { AppText } from '../../components/ui/AppText';
import { Row } from '../../components/ui/Stack';
import { SPACING } from '../../constants/theme';
import { getLanguage } from '../../i18n';
import { setLanguage } from '../../stores/preferenceStore';

/** In a shorter window, the card that leads to Help now shows only after a scroll. */
const HELP_CARD_OFFSET = 720;

function toggleLanguage(): void {
  setLanguage(getLanguage() === 'hi' ? 'en' : 'hi');
}

export function WelcomeHeader(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { height, fontScale } = useWindowDimensions();
  const needsHelpShortcut = height < HELP_CARD_OFFSET * fontScale;
  return (
    <GradientHeader isHero>
      <Row gap="md" style={styles.brandRow}>
        <BrandMark />
        <AppText
          role="heading"
          variant="display"
          color="onHeader"
          allowFontScaling={false}
          style={styles.name}
        >
          {t('common.appName')}
        </AppText>
        <HeaderChip icon="language" label={t('auth.otherLanguage')} onPress={toggleLanguage} />
      </Row>
      {needsHelpShortcut ? (
        <HeaderChip
          icon="call"
          label={t('help.title')}
          onPress={() => navigation.navigate('HelpNow')}
        />
      ) : (
        <AppText color="onHeaderSecondary" style={styles.tagline}>
          {t('auth.tagline')}
        </AppText>
      )}
    </GradientHeader>
  );
}

const styles = StyleSheet.create({
  brandRow: { marginTop: SPACING.lg },
  name: { flex: 1, fontSize: 32, lineHeight: 48 },
  tagline: { marginVertical: SPACING.xs, fontSize: 17, lineHeight: 26 },
});
