import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/ui/Button';
import { IconButton } from '../../../components/ui/IconButton';
import { ListRow } from '../../../components/ui/ListRow';
import { Sheet } from '../../../components/ui/Sheet';
import { Column, Row } from '../../../components/ui/Stack';
import type { FilterControls } from '../../../hooks/useAdvocateFilters';
import { FilterPicker, type FilterName } from './FilterPicker';
import { useFilterSummaries } from './useFilterSummaries';

/** Opens a sheet with all four filters, some of which the filter bar shows only after a scroll. */
export function AllFiltersButton({ controls }: { controls: FilterControls }): ReactElement {
  const { t } = useTranslation();
  const summaries = useFilterSummaries(controls.filters);
  const [openSheet, setOpenSheet] = useState<'all' | FilterName | null>(null);

  const footer = (
    <Row wrap>
      <Button
        fill
        variant="tonal"
        label={t('directory.clearFilters')}
        onPress={controls.clearFilters}
      />
      <Button fill label={t('directory.showAdvocates')} onPress={() => setOpenSheet(null)} />
    </Row>
  );

  return (
    <>
      <IconButton
        variant="tinted"
        icon="options-outline"
        label={t('directory.filters')}
        onPress={() => setOpenSheet('all')}
      />
      {openSheet === 'all' && (
        <Sheet title={t('directory.filters')} footer={footer} onClose={() => setOpenSheet(null)}>
          <Column>
            {summaries.map(({ name, icon, title, values }) => (
              <ListRow
                key={name}
                icon={icon}
                title={title}
                subtitle={values.map(({ label }) => label).join(', ')}
                onPress={() => setOpenSheet(name)}
              />
            ))}
          </Column>
        </Sheet>
      )}
      {openSheet && openSheet !== 'all' && (
        <FilterPicker name={openSheet} controls={controls} onClose={() => setOpenSheet('all')} />
      )}
    </>
  );
}
