import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/ui/Button';
import { StateCard } from '../../../components/ui/StateCard';
import type { FilterControls } from '../../../hooks/useAdvocateFilters';
import type { AdvocatePage } from '../../../hooks/useAdvocates';
import { useReferenceLabel } from '../../../hooks/useReferenceData';
import { StateSheet } from './StateSheet';

interface NoResultsProps {
  controls: FilterControls;
  relaxation: AdvocatePage['relaxation'];
}

export function NoResults({
  controls,
  relaxation: suggestedRelaxation,
}: NoResultsProps): ReactElement {
  const { t } = useTranslation();
  const getLabel = useReferenceLabel();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { filters } = controls;
  const { q, areas, city, lang, minYears } = filters;
  const hasFilter = [areas?.length, city, filters.state, lang, minYears].some(Boolean);
  if (!q && !hasFilter) {
    return (
      <StateCard
        icon="people-outline"
        title={t('directory.emptyDirectory')}
        message={t('directory.emptyDirectoryHint')}
      />
    );
  }

  const relaxation: AdvocatePage['relaxation'] = hasFilter ? suggestedRelaxation : { filter: 'q' };
  const state = relaxation?.state;
  const isTextUnmatched = relaxation?.filter === 'q';
  // The city or the search text may be a town whose state the server does not know.
  const canChooseState = (Boolean(city) || isTextUnmatched) && !state && !filters.state;

  function chooseState(chosenState: typeof state): void {
    controls.updateFilters({
      city: undefined,
      state: chosenState,
      ...(isTextUnmatched && { q: undefined }),
    });
  }

  return (
    <StateCard
      icon="search-outline"
      title={t('directory.noResults')}
      message={hasFilter ? undefined : t('directory.noTextResultsHint')}
    >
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
      {canChooseState && (
        <Button
          needsConnection
          variant="tonal"
          label={t('directory.chooseState')}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {hasFilter && (
        <Button
          needsConnection
          variant={relaxation || canChooseState ? 'text' : 'tonal'}
          label={t('directory.clearFilters')}
          onPress={controls.clearFilters}
        />
      )}
      {isSheetOpen && <StateSheet onChoose={chooseState} onClose={() => setIsSheetOpen(false)} />}
    </StateCard>
  );
}
