import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BrandMark } from '../../components/BrandMark';
import { GradientHeader } from '../../components/layout/GradientHeader';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { FactRow } from '../../components/ui/ListRow';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { Column, Row } from '../../components/ui/Stack';
import { usePrivacyNotice } from '../../hooks/usePrivacyNotice';

const PRIVACY_TOPICS = ['collected', 'shared', 'rights'] as const;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const grievanceContact = usePrivacyNotice().data?.grievanceContact ?? null;

  return (
    <Screen>
      <ScrollBody
        compactTitle={t('account.about.title')}
        hero={<GradientHeader isHero hasBackButton title={t('account.about.title')} />}
      >
        <Card>
          <Row gap="md">
            <BrandMark />
            <Column fill>
              <AppText variant="subheading">
                {t('account.about.version', { version: Constants.expoConfig?.version })}
              </AppText>
              <AppText variant="caption" color="textSecondary">
                {t('account.about.meaning')}
              </AppText>
            </Column>
          </Row>
        </Card>
        <Card>
          <SectionTitle title={t('account.about.privacyTitle')} />
          {PRIVACY_TOPICS.map((topic) => (
            <Column key={topic} gap="xs">
              <AppText variant="label">{t(`account.about.privacy.${topic}.title`)}</AppText>
              <AppText color="textSecondary">{t(`account.about.privacy.${topic}.text`)}</AppText>
            </Column>
          ))}
          <FactRow
            icon="mail-outline"
            label={t('account.about.grievanceContact')}
            value={grievanceContact}
          />
        </Card>
        <Card>
          <SectionTitle title={t('account.about.disclaimerTitle')} />
          <AppText color="textSecondary">{t('account.about.disclaimer')}</AppText>
        </Card>
      </ScrollBody>
    </Screen>
  );
}
