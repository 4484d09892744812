import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/ui/Notice';
import type { FilterControls } from '../../../hooks/useAdvocateFilters';
import { useCityLabel, type AdvocatePage } from '../../../hooks/useAdvocates';
import { useReferenceLabel } from '../../../hooks/useReferenceData';
import { LocalAlternatives } from './LocalAlternatives';
import { StateSheet } from './StateSheet';

interface UnmatchedCityNoticeProps {
  firstPage: AdvocatePage;
  controls: FilterControls;
}

/** Says that the results are not from the city in the search text. */
export function UnmatchedCityNotice({
  firstPage: { unmatchedCity, items, suggestsLegalAid },
  controls,
}: UnmatchedCityNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const getLabel = useReferenceLabel();
  const city = useCityLabel(unmatchedCity?.name);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!unmatchedCity) return null;

  const { state } = unmatchedCity;
  const appearance = {
    tone: 'info',
    icon: 'location-outline',
    title: t('directory.unmatchedCity.title', { city }),
  } as const;
  if (state && items[0]?.state === state) {
    const message = t('directory.unmatchedCity.inState', { state: getLabel('states', state) });
    return <Notice {...appearance} message={message} />;
  }
  if (state) {
    const message = t('directory.unmatchedCity.outsideState', { state: getLabel('states', state) });
    return (
      <>
        <Notice {...appearance} message={message} />
        {!suggestsLegalAid && (
          <LocalAlternatives
            key={unmatchedCity.name}
            city={unmatchedCity.name}
            controls={controls}
          />
        )}
      </>
    );
  }
  return (
    <>
      <Notice
        {...appearance}
        message={t('directory.unmatchedCity.elsewhere')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <StateSheet
          onChoose={(chosenState) => controls.updateFilters({ state: chosenState })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
