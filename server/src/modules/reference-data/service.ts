import type { Language } from '../../lib/language.js';
import { BAR_COUNCILS } from './bar-councils.js';
import { SPOKEN_LANGUAGES } from './languages.js';
import { PRACTICE_AREAS } from './practice-areas.js';
import type { ReferenceEntry } from './reference-entry.js';
import type { ReferenceData } from './schemas.js';
import { STATES } from './states.js';

function localizeEntries<Entry extends ReferenceEntry>(
  entries: readonly Entry[],
  language: Language,
): (Omit<Entry, 'label'> & { label: string })[] {
  return entries.map((entry) => ({ ...entry, label: entry.label[language] }));
}

export function getReferenceData(language: Language): ReferenceData {
  return {
    practiceAreas: localizeEntries(PRACTICE_AREAS, language),
    languages: localizeEntries(SPOKEN_LANGUAGES, language),
    states: localizeEntries(STATES, language),
    barCouncils: localizeEntries(BAR_COUNCILS, language),
  };
}
