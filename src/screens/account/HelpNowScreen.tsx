import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GradientHeader } from '../../components/layout/GradientHeader';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { AppText } from '../../components/ui/AppText';
import { Card, RowGroup } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { Row } from '../../components/ui/Stack';
import { Touchable } from '../../components/ui/Touchable';
import { RADII, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { dialPhone } from '../../services/openExternalUrl';

const HELPLINES = [
  { id: 'emergency', number: '112', tone: 'error' },
  { id: 'women', number: '181', tone: 'pending' },
  { id: 'children', number: '1098', tone: 'warning' },
  { id: 'cyberFraud', number: '1930', tone: 'info' },
  { id: 'legalAid', number: '15100', tone: 'success' },
] as const;

/** Clauses (a) to (h) of section 12 of the Legal Services Authorities Act, 1987. */
const LEGAL_AID_CRITERIA = [
  'womanOrChild',
  'scheduledCasteOrTribe',
  'income',
  'disability',
  'custody',
  'workman',
  'trafficking',
  'disaster',
] as const;

function HelplineRow({ id, number, tone }: (typeof HELPLINES)[number]): ReactElement {
  const { t } = useTranslation();
  const { text, tint } = useTheme().tones[tone];
  const name = t(`help.helplines.${id}.name`);
  const numberTag = (
    <Row style={{ padding: SPACING.md, borderRadius: RADII.button, backgroundColor: tint }}>
      <Icon name="call" size={16} color={text} />
      <AppText variant="heading" maxFontSizeMultiplier={1.3} style={{ color: text }}>
        {number}
      </AppText>
    </Row>
  );
  return (
    <Touchable label={t('help.call', { number, name })} onPress={() => dialPhone(number)}>
      <ListRow title={name} subtitle={t(`help.helplines.${id}.detail`)} trailing={numberTag} />
    </Touchable>
  );
}

/** Needs no connection and no session. */
export function HelpNowScreen(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Screen>
      <ScrollBody
        hero={
          <GradientHeader
            isHero
            hasBackButton
            title={t('help.title')}
            subtitle={t('help.subtitle')}
          />
        }
      >
        <RowGroup>
          {HELPLINES.map((helpline) => (
            <HelplineRow key={helpline.id} {...helpline} />
          ))}
        </RowGroup>
        <Card>
          <SectionTitle title={t('help.legalAidTitle')} />
          <AppText color="textSecondary">{t('help.legalAidIntroduction')}</AppText>
          {LEGAL_AID_CRITERIA.map((criterion) => (
            <Row key={criterion} style={{ alignItems: 'flex-start' }}>
              <Icon name="checkmark-circle" color={colors.success} />
              <AppText>{t(`help.criteria.${criterion}`)}</AppText>
            </Row>
          ))}
          <Notice message={t('help.legalAidAction')} />
          <AppText variant="caption" color="textSecondary">
            {t('help.legalAidSource')}
          </AppText>
        </Card>
      </ScrollBody>
    </Screen>
  );
}
