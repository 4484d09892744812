import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HelplineRow } from '../../../components/help/Helplines';
import { RowGroup } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import type { FilterControls } from '../../../hooks/useAdvocateFilters';
import { useAdvocateSearch, useCityLabel } from '../../../hooks/useAdvocates';

interface LocalAlternativesProps {
  city: string;
  controls: FilterControls;
}

/** For a search whose matches are all in other states: the city's other advocates, and legal aid. */
export function LocalAlternatives({ city, controls }: LocalAlternativesProps): ReactElement {
  const { t } = useTranslation();
  const cityLabel = useCityLabel(city);
  const cityFilters = { q: undefined, areas: undefined, city };
  const cityPage = useAdvocateSearch({ ...controls.filters, ...cityFilters }, true).data?.pages[0];
  return (
    <RowGroup>
      {Boolean(cityPage?.items.length) && (
        <ListRow
          title={t('directory.unmatchedCity.others', { city: cityLabel })}
          subtitle={t('directory.unmatchedCity.othersHint')}
          onPress={() => controls.updateFilters(cityFilters)}
        />
      )}
      <HelplineRow id="legalAid" />
    </RowGroup>
  );
}
