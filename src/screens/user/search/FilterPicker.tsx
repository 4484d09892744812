import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CitySheet } from '../../../components/directory/CitySheet';
import { OptionSheet } from '../../../components/ui/OptionSheet';
import { QueryPlaceholder } from '../../../components/ui/QueryPlaceholder';
import { Sheet } from '../../../components/ui/Sheet';
import type { FilterControls } from '../../../hooks/useAdvocateFilters';
import { usePracticeAreaSearch } from '../../../hooks/usePracticeAreaSearch';
import { useReferenceData } from '../../../hooks/useReferenceData';

export type FilterName = 'city' | 'areas' | 'lang' | 'minYears';

const MIN_YEARS_CHOICES = [2, 5, 10, 15, 20, 30];

interface FilterPickerProps {
  name: FilterName;
  controls: FilterControls;
  onClose: () => void;
}

/** The sheet that sets one filter. */
export function FilterPicker({ name, controls, onClose }: FilterPickerProps): ReactElement {
  const { t } = useTranslation();
  const { filters, updateFilters } = controls;
  const referenceData = useReferenceData();
  const areaSearch = usePracticeAreaSearch();

  if (name === 'city') {
    return (
      <CitySheet
        onChoose={({ name, state, isSharedName }) =>
          updateFilters({ city: name, state: isSharedName ? state : undefined })
        }
        onClose={onClose}
      />
    );
  }
  if (name === 'minYears') {
    return (
      <OptionSheet
        title={t('directory.experience')}
        options={MIN_YEARS_CHOICES.map((count) => ({
          id: String(count),
          label: t('directory.minYears', { count }),
        }))}
        selectedIds={filters.minYears ? [String(filters.minYears)] : []}
        onChange={([years]) => updateFilters({ minYears: Number(years) })}
        onClose={onClose}
      />
    );
  }
  if (!referenceData.data) {
    return (
      <Sheet title={t('directory.filters')} onClose={onClose}>
        <QueryPlaceholder query={referenceData} skeletonCount={2} />
      </Sheet>
    );
  }
  const { practiceAreas, languages } = referenceData.data;
  return name === 'areas' ? (
    <OptionSheet
      {...areaSearch}
      title={t('directory.areas')}
      options={practiceAreas}
      maxCount={practiceAreas.length}
      selectedIds={filters.areas ?? []}
      onChange={(areas) => updateFilters({ areas })}
      onClose={onClose}
    />
  ) : (
    <OptionSheet
      title={t('directory.language')}
      options={languages}
      selectedIds={filters.lang ? [filters.lang] : []}
      onChange={([lang]) => updateFilters({ lang })}
      onClose={onClose}
    />
  );
}
