import type { LocalizedText } from '../../lib/language.js';
import { splitWords } from '../advocates/words.js';
import { countEdits } from '../problem-search/vocabulary.js';
import { isDevanagari, splitTermList } from '../problem-search/words.js';
import { STATE_IDS, type StateId } from '../reference-data/states.js';
import { CITY_NAMES_BY_STATE, MAJOR_CITY_NAMES } from './city-names.js';
import { DISTRICT_HEADQUARTERS_BY_STATE } from './district-headquarters.js';

export interface KnownCity {
  key: string;
  label: LocalizedText;
  state: StateId;
  /** Every name of the city, the current one first. */
  names: { name: string; key: string; words: string[] }[];
}

/** Shorter names are one letter from too many other words: Kota, Kata and Kotak. */
const MIN_CORRECTED_LENGTH = 6;

/** Ignores case, accents, spacing and punctuation: `Navi  mumbai` becomes `navimumbai`. */
export function normalizeCityName(name: string): string {
  return splitWords(name).join('');
}

function parseCity(entry: string, state: StateId): KnownCity {
  const names = entry.split('|');
  const [currentName = entry] = names;
  return {
    key: normalizeCityName(currentName),
    label: { en: currentName, hi: names.find(isDevanagari) ?? currentName },
    state,
    names: names.map((name) => ({ name, key: normalizeCityName(name), words: splitWords(name) })),
  };
}

function getCityRank(city: KnownCity): number {
  const index = MAJOR_CITY_NAMES.indexOf(city.label.en);
  return index === -1 ? MAJOR_CITY_NAMES.length : index;
}

/** The major cities come first. */
export const LARGE_CITIES: readonly KnownCity[] = STATE_IDS.flatMap((state) =>
  CITY_NAMES_BY_STATE[state].map((entry) => parseCity(entry, state)),
).sort((first, second) => getCityRank(first) - getCityRank(second));

const districtHeadquarters = STATE_IDS.flatMap((state) => {
  const entries = DISTRICT_HEADQUARTERS_BY_STATE[state];
  return entries ? splitTermList(entries).map((entry) => parseCity(entry, state)) : [];
});

export const KNOWN_CITIES: readonly KnownCity[] = [...LARGE_CITIES, ...districtHeadquarters];

const citiesByNameKey = new Map<string, KnownCity[]>();
for (const city of KNOWN_CITIES) {
  for (const { key } of city.names) {
    citiesByNameKey.set(key, [...(citiesByNameKey.get(key) ?? []), city]);
  }
}

/** Takes the result of `normalizeCityName`. */
export function findCitiesByKey(nameKey: string): KnownCity[] {
  return citiesByNameKey.get(nameKey) ?? [];
}

/**
 * A name can belong to several cities: Aurangabad is in Maharashtra and in Bihar. In "Andheri,
 * Mumbai, Maharashtra" the first known part counts.
 */
export function findKnownCities(name: string): KnownCity[] {
  const matches = name.split(',').map((part) => citiesByNameKey.get(normalizeCityName(part)));
  return matches.find((cities) => cities !== undefined) ?? [];
}

const correctableKeysByInitial = new Map<string, string[]>();
for (const key of citiesByNameKey.keys()) {
  if (key.length < MIN_CORRECTED_LENGTH) continue;
  const initial = key.charAt(0);
  correctableKeysByInitial.set(initial, [...(correctableKeysByInitial.get(initial) ?? []), key]);
}

/** Returns the cities that are one typing mistake from `typedKey`, unless it names a city. */
export function findMistypedCities(typedKey: string): KnownCity[] {
  if (citiesByNameKey.has(typedKey)) return [];
  const cities = (correctableKeysByInitial.get(typedKey.charAt(0)) ?? [])
    .filter((key) => Math.abs(key.length - typedKey.length) <= 1 && countEdits(typedKey, key) === 1)
    .flatMap(findKnownCities);
  return [...new Set(cities)];
}
