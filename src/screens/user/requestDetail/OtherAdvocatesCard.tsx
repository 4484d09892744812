import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/ui/Card';
import { Chip } from '../../../components/ui/Chip';
import { IconLine } from '../../../components/ui/IconLine';
import { SectionTitle } from '../../../components/ui/SectionTitle';
import { Column, Row } from '../../../components/ui/Stack';
import { useReferenceData } from '../../../hooks/useReferenceData';
import type { ContactRequest } from '../../../hooks/useRequests';
import { openTab } from '../../../navigation/actions';

/** Offers the area that the user searched for or, without one, each area of the advocate. */
export function OtherAdvocatesCard({ request }: { request: ContactRequest }): ReactElement {
  const { t } = useTranslation();
  const { listing } = request.advocate;
  const areaIds = request.practiceArea ? [request.practiceArea] : (listing?.practiceAreas ?? []);
  const areas =
    useReferenceData().data?.practiceAreas.filter(({ id }) => areaIds.includes(id)) ?? [];
  return (
    <Card>
      <Column gap="xs">
        <SectionTitle title={t('requests.detail.otherAdvocates')} />
        {listing && (
          <IconLine
            icon="location-outline"
            text={t('requests.detail.advocatesInCity', { city: listing.city })}
          />
        )}
        <Row wrap style={{ rowGap: 0 }}>
          {areas.map(({ id, label }) => (
            <Chip
              key={id}
              label={label}
              trailingIcon="arrow-forward"
              onPress={() => openTab('Advocates', { area: id, city: listing?.city })}
            />
          ))}
          {areas.length === 0 && (
            <Chip
              icon="search-outline"
              label={t('common.search')}
              onPress={() => openTab('Advocates')}
            />
          )}
        </Row>
      </Column>
    </Card>
  );
}
