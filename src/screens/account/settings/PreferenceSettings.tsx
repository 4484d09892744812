import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { SwitchRow } from '../../../components/ui/ListRow';
import { SectionTitle } from '../../../components/ui/SectionTitle';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { Column } from '../../../components/ui/Stack';
import { SPACING } from '../../../constants/theme';
import { useUpdateAccount } from '../../../hooks/useAccountSettings';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { showError } from '../../../stores/feedbackStore';
import { setLanguage, setThemeMode, usePreferenceStore } from '../../../stores/preferenceStore';
import type { Account } from '../../../stores/sessionStore';

const THEME_OPTIONS = [
  { id: 'system', icon: 'phone-portrait-outline' },
  { id: 'light', icon: 'sunny-outline' },
  { id: 'dark', icon: 'moon-outline' },
] as const;

const LANGUAGE_IDS = ['system', 'en', 'hi'] as const;

export function PreferenceSettings({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { themeMode, language } = usePreferenceStore();
  const update = useUpdateAccount();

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
        <SwitchRow
          title={t('account.mailNotifications')}
          subtitle={t('account.mailNotificationsHint')}
          value={account.mailNotifications}
          disabled={!isOnline || update.isPending}
          onChange={(mailNotifications) =>
            update.mutate({ mailNotifications }, { onError: showError })
          }
        />
      </Card>
    </>
  );
}
