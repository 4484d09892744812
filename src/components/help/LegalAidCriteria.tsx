import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { Column, Row } from '../ui/Stack';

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

export function LegalAidCriteria(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Column gap="md">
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
    </Column>
  );
}
