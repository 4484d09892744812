import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/ui/Button';
import { StateCard } from '../../../components/ui/StateCard';
import type { FilterControls } from '../../../hooks/useAdvocateFilters';
import type { AdvocatePage } from '../../../hooks/useAdvocates';
import { useReferenceLabel } from '../../../hooks/useReferenceData';

interface NoResultsProps {
  controls: FilterControls;
  relaxation: AdvocatePage['relaxation'];
}

export function NoResults({ controls, relaxation }: NoResultsProps): ReactElement {
  const { t } = useTranslation();
  const getLabel = useReferenceLabel();
  const hasFilters = Object.values(controls.filters).some(Boolean);
  const state = relaxation?.state;

  return (
    <StateCard icon="search-outline" title={t('directory.noResults')}>
      {relaxation && (
        <Button
          needsConnection
          label={
            state
              ? t('directory.searchState', { state: getLabel('states', state) })
              : t(`directory.relax.${relaxation.filter}`)
          }
          onPress={() =>
            controls.updateFilters({ [relaxation.filter]: undefined, ...(state && { state }) })
          }
        />
      )}
      {hasFilters && (
        <Button
          needsConnection
          variant={relaxation ? 'text' : 'tonal'}
          label={t('directory.clearFilters')}
          onPress={controls.clearFilters}
        />
      )}
    </StateCard>
  );
}
