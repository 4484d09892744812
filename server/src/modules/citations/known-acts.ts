import { MAJOR_ACTS } from '../../shared/major-acts.js';
import type { PracticeAreaId } from '../reference-data/practice-areas.js';
import { createNameKey, deriveShortNames, listNameKeys } from './act-names.js';

export interface KnownAct {
  title: string;
  year: number;
  /** The first is the one that the app displays. */
  shortNames: string[];
  practiceArea?: PracticeAreaId;
  repeal?: { repealedOn: string; replacedBy: string };
}

/** Defaults for the major acts, most cited first. The order ranks an ambiguous citation's candidates. */
export const KNOWN_ACTS: readonly KnownAct[] = MAJOR_ACTS.map(
  ([title, year, shortNames, practiceArea, repeal]) => ({
    title,
    year,
    shortNames: shortNames.split(', '),
    practiceArea,
    repeal,
  }),
);

const knownActsByNameKey = new Map(
  KNOWN_ACTS.flatMap((act) => listNameKeys(act).map((key) => [key, act] as const)),
);

export function isConstitution(name: string): boolean {
  return createNameKey(name) === 'constitution';
}

/** Finds a major act by title or short name. A null `year` matches any year. */
export function findKnownAct(name: string, year: number | null): KnownAct | undefined {
  const act = knownActsByNameKey.get(createNameKey(name));
  // The Constitution is dated 1949, when it was adopted, or 1950, when it came into force.
  return year === null || act?.year === year || isConstitution(name) ? act : undefined;
}

/** The short names that a new act starts with. A derived name never takes a major act's. */
export function suggestShortNames(title: string, year: number): string[] {
  return (
    findKnownAct(title, year)?.shortNames ??
    deriveShortNames(title).filter((name) => {
      const owner = findKnownAct(name, null);
      return !owner || owner === findKnownAct(title, null);
    })
  );
}
