import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MailUpdatesSwitch } from '../../../components/requests/MailUpdatesSwitch';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { SectionTitle } from '../../../components/ui/SectionTitle';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { Column } from '../../../components/ui/Stack';
import { SPACING } from '../../../constants/theme';
import { setLanguage, setThemeMode, usePreferenceStore } from '../../../stores/preferenceStore';

const THEME_OPTIONS = [
  { id: 'system', icon: 'phone-portrait-outline' },
  { id: 'light', icon: 'sunny-outline' },
  { id: 'dark', icon: 'moon-outline' },
] as const;

const LANGUAGE_IDS = ['system', 'en', 'hi'] as const;

export function PreferenceSettings(): ReactElement {
  const { t } = useTranslation();
  const { themeMode, language } = usePreferenceStore();

  return (
    <>
      <SectionTitle title={t('account.groups.settings')} />
      <Card style={{ paddingBottom: SPACING.xs }}>
        <Column gap="sm">
          <AppText variant="subheading">{t('account.theme')}</AppText>
          <SegmentedControl
            label={t('account.theme')}
            options={THEME_OPTIONS.map((option) => ({
              ...option,
              label: t(`account.themes.${option.id}`),
            }))}
            value={themeMode}
            onChange={setThemeMode}
          />
        </Column>
        <Column gap="sm">
          <AppText variant="subheading">{t('account.language')}</AppText>
          <SegmentedControl
            label={t('account.language')}
            options={LANGUAGE_IDS.map((id) => ({ id, label: t(`account.languages.${id}`) }))}
            value={language ?? 'system'}
            onChange={(id) => setLanguage(id === 'system' ? null : id)}
          />
        </Column>
        <MailUpdatesSwitch hint={t('account.mailNotificationsHint')} />
      </Card>
    </>
  );
}
