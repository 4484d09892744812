import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HelplineRow } from '../../../components/help/Helplines';
import { LegalAidCriteria } from '../../../components/help/LegalAidCriteria';
import { RowGroup } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { Column } from '../../../components/ui/Stack';
import { SPACING } from '../../../constants/theme';

/** The legal aid helpline, with its criteria collapsed so that advocates stay in view. */
export function LegalAidOffer(): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <RowGroup>
      <HelplineRow id="legalAid" />
      <ListRow
        title={t('help.legalAidTitle')}
        isExpanded={isExpanded}
        actionIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <Column style={{ paddingVertical: SPACING.md }}>
          <LegalAidCriteria />
        </Column>
      )}
    </RowGroup>
  );
}
