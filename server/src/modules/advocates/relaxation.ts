import type { Database } from '../../db/client.js';
import { findKnownCities } from '../cities/known-cities.js';
import { findCityState } from '../cities/service.js';
import { hasMatch, type Search } from './matching.js';
import type { Filters, Relaxation } from './schemas.js';
import { toTerm } from './search-terms.js';

/** Filters in removal order, least important first. */
const RELAXATION_ORDER = ['minYears', 'lang', 'city', 'state', 'areas', 'q'] as const;

/** Loading these terms with the search's own saves `findRelaxation` a round trip. */
export function listRelaxationTerms({ city }: Filters): string[] {
  return city ? findKnownCities(city).map(({ state }) => toTerm.state(state)) : [];
}

/** Returns the smallest single change to `search.filters` that yields a match. */
export async function findRelaxation(
  db: Database,
  search: Search,
): Promise<Relaxation | undefined> {
  const { city } = search.filters;
  const state = city ? (search.filters.state ?? (await findCityState(db, city))) : undefined;
  const relaxations = RELAXATION_ORDER.filter((filter) => search.filters[filter]).flatMap(
    (filter): Relaxation[] =>
      filter === 'city' && state ? [{ filter, state }, { filter }] : [{ filter }],
  );
  if (state && !search.dictionary.hasTerm(toTerm.state(state))) {
    await search.dictionary.loadTerms(db, [toTerm.state(state)]);
  }

  for (const relaxation of relaxations) {
    const { filter, ...addedFilters } = relaxation;
    const filters = { ...search.filters, [filter]: undefined, ...addedFilters };
    if (await hasMatch(db, { ...search, filters })) return relaxation;
  }
  return undefined;
}
