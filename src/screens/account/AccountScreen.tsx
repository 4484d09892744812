import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GradientHeader } from '../../components/layout/GradientHeader';
import { Screen } from '../../components/layout/Screen';

export function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <GradientHeader title={t('common.tabs.Account')} />
    </Screen>
  );
}
