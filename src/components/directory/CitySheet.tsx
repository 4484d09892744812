import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_CITY_LENGTH } from '../../constants/profile';
import { useCitySuggestions } from '../../hooks/useAdvocates';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useReferenceLabel } from '../../hooks/useReferenceData';
import type { ItemOf } from '../../services/api/types';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { QueryPlaceholder } from '../ui/QueryPlaceholder';
import { SearchField } from '../ui/SearchField';
import { Sheet } from '../ui/Sheet';
import { Column } from '../ui/Stack';

type CitySuggestion = ItemOf<'GET /cities'>;

/** A typed city that matches no suggestion has no state. */
export interface ChosenCity {
  name: string;
  state?: CitySuggestion['state'];
  isSharedName?: boolean;
}

interface CitySheetProps {
  onChoose: (city: ChosenCity) => void;
  onClose: () => void;
}

export function CitySheet({ onChoose, onClose }: CitySheetProps): ReactElement {
  const { t } = useTranslation();
  const getLabel = useReferenceLabel();
  const hasLargeText = useHasLargeText();
  const [searchText, setSearchText] = useState('');
  const suggestions = useCitySuggestions(searchText);
  const cities = suggestions.data?.items ?? [];
  const isSuggested = cities.some(({ name }) => name.toLowerCase() === searchText.toLowerCase());

  function chooseCity(city: ChosenCity): void {
    if (city.name) onChoose(city);
    onClose();
  }

  function describeCity({ state, matchedName }: CitySuggestion): string {
    const stateLabel = getLabel('states', state);
    return matchedName
      ? t('directory.alsoCalled', { state: stateLabel, name: matchedName })
      : stateLabel;
  }

  const searchField = (
    <SearchField
      autoFocus
      variant="inset"
      maxLength={MAX_CITY_LENGTH}
      placeholder={t('directory.cityPlaceholder')}
      onSearch={setSearchText}
      onSubmit={(name) => chooseCity({ name })}
    />
  );

  return (
    <Sheet isTall title={t('directory.city')} onClose={onClose} header={searchField}>
      <Column>
        {cities.map((city) => (
          <ListRow
            key={`${city.name} ${city.state}`}
            leading={!hasLargeText && <Icon name="location-outline" />}
            title={city.label}
            subtitle={describeCity(city)}
            actionIcon={null}
            onPress={() => chooseCity(city)}
          />
        ))}
        {searchText !== '' && !isSuggested && (
          <ListRow
            leading={!hasLargeText && <Icon name="create-outline" />}
            title={t('directory.useTypedCity', { city: searchText })}
            actionIcon={null}
            onPress={() => chooseCity({ name: searchText })}
          />
        )}
      </Column>
      {!suggestions.data && <QueryPlaceholder query={suggestions} skeletonCount={2} />}
    </Sheet>
  );
}
