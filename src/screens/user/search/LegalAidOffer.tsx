import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HelplineRow } from '../../../components/help/Helplines';
import { LegalAidCriteria } from '../../../components/help/LegalAidCriteria';
import { FormRow } from '../../../components/publishing/FormRow';
import { RowGroup } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { Column } from '../../../components/ui/Stack';
import { SPACING } from '../../../constants/theme';
import { useLibrarySearch } from '../../../hooks/useLibrarySearch';
import { groupFormFiles } from '../../../utils/groupFormFiles';

const FORM_SEARCH_TEXT = 'legal aid';

/** The legal aid helpline, with its criteria and form collapsed so that advocates stay in view. */
export function LegalAidOffer(): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const forms = useLibrarySearch(isExpanded ? FORM_SEARCH_TEXT : '', 1).data?.forms ?? [];
  return (
    <RowGroup>
      <HelplineRow id="legalAid" />
      <ListRow
        title={t('help.legalAidTitle')}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <Column style={{ paddingVertical: SPACING.md }}>
          <LegalAidCriteria />
        </Column>
      )}
      {isExpanded &&
        groupFormFiles(forms).map((files) => <FormRow key={files[0].id} files={files} />)}
    </RowGroup>
  );
}
