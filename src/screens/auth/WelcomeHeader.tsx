import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BrandMark } from '../../components/BrandMark';
import { GradientHeader } from '../../components/layout/GradientHeader';
import { AppText } from '../../components/ui/AppText';
import { Icon } from '../../components/ui/Icon';
import { Row } from '../../components/ui/Stack';
import { Touchable } from '../../components/ui/Touchable';
import { RADII, SPACING } from '../../constants/theme';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import { getLanguage } from '../../i18n';
import { setLanguage } from '../../stores/preferenceStore';

function toggleLanguage(): void {
  setLanguage(getLanguage() === 'hi' ? 'en' : 'hi');
}

export function WelcomeHeader(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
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
        <Touchable label={t('auth.otherLanguage')} onPress={toggleLanguage}>
          <Row gap="xs" style={styles.languageSwitch}>
            <Icon name="language" size={15} color={colors.onHeader} />
            <AppText variant="label" color="onHeader" maxFontSizeMultiplier={1.3}>
              {t('auth.otherLanguage')}
            </AppText>
          </Row>
        </Touchable>
      </Row>
      <AppText color="onHeaderSecondary" style={styles.tagline}>
        {t('auth.tagline')}
      </AppText>
    </GradientHeader>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  brandRow: { marginTop: SPACING.lg },
  name: { flex: 1, fontSize: 32, lineHeight: 48 },
  tagline: { marginVertical: SPACING.xs, fontSize: 17, lineHeight: 26 },
  languageSwitch: {
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADII.field,
    backgroundColor: colors.headerControl,
  },
}));
