import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipBar } from '../../../components/ui/Chip';
import type { IconName } from '../../../components/ui/Icon';
import type { FilterControls } from '../../../hooks/useAdvocateFilters';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useReferenceLabel } from '../../../hooks/useReferenceData';
import { FilterPicker, type FilterName } from './FilterPicker';
import { useFilterSummaries } from './useFilterSummaries';

interface AppliedChipProps {
  label: string;
  icon: IconName;
  onRemove: () => void;
}

function AppliedChip({ label, icon, onRemove }: AppliedChipProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Chip
      isSelected
      label={label}
      icon={icon}
      trailingIcon="close"
      accessibilityLabel={t('common.removeItem', { name: label })}
      disabled={!useIsOnline()}
      onPress={onRemove}
    />
  );
}

interface FilterBarProps {
  controls: FilterControls;
  /** The practice area that the server read from the search text. */
  suggestedArea: string | undefined;
}

/** The applied filters, which a tap removes, then the unused ones, which a tap sets. */
export function FilterBar({ controls, suggestedArea }: FilterBarProps): ReactElement {
  const getLabel = useReferenceLabel();
  const isOnline = useIsOnline();
  const { areas = [] } = controls.filters;
  const otherAreas = areas.filter((area) => area !== suggestedArea);
  const summaries = useFilterSummaries({ ...controls.filters, areas: otherAreas });
  const [openFilter, setOpenFilter] = useState<FilterName | null>(null);
  const appliedValues = summaries.flatMap(({ icon, values }) =>
    values.map((value) => ({ icon, ...value })),
  );

  function removeSuggestedArea(): void {
    const isAlsoFilter = otherAreas.length < areas.length;
    controls.updateFilters(isAlsoFilter ? { areas: otherAreas, q: undefined } : { literal: true });
  }

  return (
    <>
      {/* A new key scrolls the bar back to the applied filters. */}
      <ChipBar key={`${suggestedArea} ${appliedValues.length}`}>
        {suggestedArea ? (
          <AppliedChip
            icon="sparkles"
            label={getLabel('practiceAreas', suggestedArea)}
            onRemove={removeSuggestedArea}
          />
        ) : null}
        {appliedValues.map(({ icon, label, removal }, index) => (
          <AppliedChip
            key={index}
            icon={icon}
            label={label}
            onRemove={() => controls.updateFilters(removal)}
          />
        ))}
        {summaries
          .filter(({ values }) => values.length === 0)
          .map(({ name, title }) => (
            <Chip
              key={name}
              label={title}
              trailingIcon="chevron-down"
              disabled={!isOnline}
              onPress={() => setOpenFilter(name)}
            />
          ))}
      </ChipBar>
      {openFilter && (
        <FilterPicker name={openFilter} controls={controls} onClose={() => setOpenFilter(null)} />
      )}
    </>
  );
}
