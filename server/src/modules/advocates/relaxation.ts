import type { Database } from '../../db/client.js';
import { findCityState } from '../cities/service.js';
import type { Filters, Relaxation } from './schemas.js';

/** Filters in the order in which a person would give them up. */
const RELAXATION_ORDER = ['minYears', 'lang', 'city', 'state', 'areas', 'q'] as const;

/** Returns the smallest single change to `filters` for which `hasMatch` is true. */
export async function findRelaxation(
  db: Database,
  filters: Filters,
  hasMatch: (filters: Filters) => Promise<boolean>,
): Promise<Relaxation | undefined> {
  for (const filter of RELAXATION_ORDER.filter((name) => filters[name])) {
    const relaxedFilters = { ...filters, [filter]: undefined };
    if (!(await hasMatch(relaxedFilters))) continue;

    const state =
      filter === 'city' &&
      filters.city &&
      (filters.state ?? (await findCityState(db, filters.city)));
    return state && (await hasMatch({ ...relaxedFilters, state })) ? { filter, state } : { filter };
  }
  return undefined;
}
