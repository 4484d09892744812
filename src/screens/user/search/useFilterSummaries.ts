import { useTranslation } from 'react-i18next';

import type { IconName } from '../../../components/ui/Icon';
import { useCityLabel, type AdvocateFilters } from '../../../hooks/useAdvocates';
import { useReferenceLabel } from '../../../hooks/useReferenceData';
import type { FilterName } from './FilterPicker';

export interface FilterSummary {
  name: FilterName;
  icon: IconName;
  title: string;
  /** Each applied value, with the change that removes it. */
  values: { label: string; removal: AdvocateFilters }[];
}

export function useFilterSummaries({
  city,
  state,
  areas = [],
  lang,
  minYears,
}: AdvocateFilters): FilterSummary[] {
  const { t } = useTranslation();
  const getLabel = useReferenceLabel();
  const location = useCityLabel(city) ?? (state && getLabel('states', state));

  return [
    {
      name: 'city',
      icon: 'location-outline',
      title: t('directory.city'),
      values: location ? [{ label: location, removal: { city: undefined, state: undefined } }] : [],
    },
    {
      name: 'areas',
      icon: 'briefcase-outline',
      title: t('directory.area'),
      values: areas.map((id) => ({
        label: getLabel('practiceAreas', id),
        removal: { areas: areas.filter((other) => other !== id) },
      })),
    },
    {
      name: 'lang',
      icon: 'language-outline',
      title: t('directory.language'),
      values: lang ? [{ label: getLabel('languages', lang), removal: { lang: undefined } }] : [],
    },
    {
      name: 'minYears',
      icon: 'time-outline',
      title: t('directory.experience'),
      values: minYears
        ? [
            {
              label: t('directory.minYears', { count: minYears }),
              removal: { minYears: undefined },
            },
          ]
        : [],
    },
  ];
}
