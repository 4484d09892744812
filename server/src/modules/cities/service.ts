import { desc, like } from 'drizzle-orm';
import type { Database } from '../../db/client.js';
import { directoryTerms } from '../../db/schema/directory-terms.js';
import type { Language } from '../../lib/language.js';
import { toTerm } from '../advocates/search-terms.js';
import type { StateId } from '../reference-data/states.js';
import {
  findCitiesByKey,
  findKnownCities,
  findMistypedCities,
  KNOWN_CITIES,
  normalizeCityName,
  type KnownCity,
} from './known-cities.js';
import type { City } from './schemas.js';

const MAX_SUGGESTIONS = 12;

/** Cities that the known list lacks and a listed profile names, each in its commonest spelling. */
async function listDirectoryCities(db: Database, keyPrefix: string): Promise<City[]> {
  const rows = await db
    .select({ term: directoryTerms.term })
    .from(directoryTerms)
    .where(like(directoryTerms.term, `${toTerm.unknownCity(keyPrefix)}%`))
    .orderBy(desc(directoryTerms.profileCount), directoryTerms.term)
    .limit(MAX_SUGGESTIONS);

  const citiesByKey = new Map<string, City>();
  for (const { term } of rows) {
    const [, key, state, ...nameParts] = term.split(':');
    const name = nameParts.join(':');
    if (citiesByKey.has(`${key}:${state}`)) continue;
    citiesByKey.set(`${key}:${state}`, { name, label: name, state: state as StateId });
  }
  return [...citiesByKey.values()];
}

function toCity({ key, label, state }: KnownCity, language: Language): City {
  const city = { name: label.en, label: label[language], state };
  return findCitiesByKey(key).length > 1 ? { ...city, isSharedName: true } : city;
}

function listKnownCities(keyPrefix: string, language: Language): City[] {
  const suggestions = KNOWN_CITIES.flatMap((knownCity) => {
    const { label, names } = knownCity;
    const match =
      names.find(({ key }) => key.startsWith(keyPrefix)) ??
      names.find(({ words }) => words.some((word) => word.startsWith(keyPrefix)));
    if (!match) return [];
    const isOtherName = match.name !== label.en && match.name !== label.hi;
    const city = toCity(knownCity, language);
    return {
      city: isOtherName ? { ...city, matchedName: match.name } : city,
      rank: match.key === keyPrefix ? 0 : match.key.startsWith(keyPrefix) ? 1 : 2,
    };
  });
  return suggestions.sort((first, second) => first.rank - second.rank).map(({ city }) => city);
}

/** An empty query suggests the major cities. */
export async function suggestCities(
  db: Database,
  query: string,
  language: Language,
): Promise<City[]> {
  const keyPrefix = normalizeCityName(query);
  const cities = listKnownCities(keyPrefix, language);
  if (cities.length < MAX_SUGGESTIONS) {
    // A profile keeps its unknown-city term until it is reindexed.
    const directoryCities = await listDirectoryCities(db, keyPrefix);
    cities.push(...directoryCities.filter(({ name }) => findKnownCities(name).length === 0));
  }
  if (cities.length === 0)
    return findMistypedCities(keyPrefix).map((city) => toCity(city, language));
  return cities.slice(0, MAX_SUGGESTIONS);
}

export async function findCityState(db: Database, name: string): Promise<StateId | undefined> {
  const [knownCity] = findKnownCities(name);
  if (knownCity) return knownCity.state;
  const [directoryCity] = await listDirectoryCities(db, `${normalizeCityName(name)}:`);
  return directoryCity?.state;
}
