import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { useReferenceLabel } from '../../../hooks/useReferenceData';
import type { ContactRequest } from '../../../hooks/useRequests';
import { openTab } from '../../../navigation/actions';

/** Searches the advocate's city for the request's area or, without one, for its subject. */
export function OtherAdvocatesCard({ request }: { request: ContactRequest }): ReactElement {
  const { t } = useTranslation();
  const getLabel = useReferenceLabel();
  const { practiceArea: area, subject } = request;
  const city = request.advocate.listing?.city;
  const problem = area ? getLabel('practiceAreas', area) : subject;
  return (
    <RowGroup>
      <ListRow
        icon="search-outline"
        title={t('requests.detail.otherAdvocates')}
        subtitle={[problem, city].filter(Boolean).join(' · ')}
        onPress={() => openTab('Advocates', area ? { area, city } : { q: subject, city })}
      />
    </RowGroup>
  );
}
