import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HelplineList } from '../../components/help/Helplines';
import { LegalAidCriteria } from '../../components/help/LegalAidCriteria';
import { GradientHeader } from '../../components/layout/GradientHeader';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { Card } from '../../components/ui/Card';
import { SectionTitle } from '../../components/ui/SectionTitle';

/** Needs no connection and no session. */
export function HelpNowScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScrollBody
        compactTitle={t('help.title')}
        hero={
          <GradientHeader
            isHero
            hasBackButton
            title={t('help.title')}
            subtitle={t('help.subtitle')}
          />
        }
      >
        <HelplineList />
        <Card>
          <SectionTitle title={t('help.legalAidTitle')} />
          <LegalAidCriteria />
        </Card>
      </ScrollBody>
    </Screen>
  );
}
