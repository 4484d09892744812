import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HelplineRow } from '../../../components/help/Helplines';
import { RowGroup } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { useReferenceLabel } from '../../../hooks/useReferenceData';
import type { ContactRequest } from '../../../hooks/useRequests';
import { openTab } from '../../../navigation/actions';

/** Offers a search for the request's area or, without one, its subject, and free legal aid. */
export function OtherAdvocatesCard({ request }: { request: ContactRequest }): ReactElement {
  const { t } = useTranslation();
  const getLabel = useReferenceLabel();
  const { practiceArea: area, subject } = request;
  return (
    <RowGroup>
      <ListRow
        icon="search-outline"
        title={t('requests.detail.otherAdvocates')}
        subtitle={area ? getLabel('practiceAreas', area) : subject}
        onPress={() => openTab('Advocates', area ? { area } : { q: subject })}
      />
      <HelplineRow id="legalAid" />
    </RowGroup>
  );
}
