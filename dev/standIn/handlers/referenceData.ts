import { BAR_COUNCILS } from '../../../server/src/modules/reference-data/bar-councils';
import { SPOKEN_LANGUAGES } from '../../../server/src/modules/reference-data/languages';
import { PRACTICE_AREAS } from '../../../server/src/modules/reference-data/practice-areas';
import type { ReferenceEntry } from '../../../server/src/modules/reference-data/reference-entry';
import { STATES } from '../../../server/src/modules/reference-data/states';
import type { Handlers } from '../types';

const CITIES = [
  { name: 'Bengaluru', state: 'karnataka' },
  { name: 'Delhi', state: 'delhi' },
  { name: 'Lucknow', state: 'uttar-pradesh' },
  { name: 'Mumbai', state: 'maharashtra' },
  { name: 'Pune', state: 'maharashtra' },
] as const;

export const referenceDataHandlers: Handlers = {
  'GET /reference-data': ({ language }) => {
    function localizeEntry<Entry extends ReferenceEntry>(
      entry: Entry,
    ): Omit<Entry, 'label'> & { label: string } {
      return { ...entry, label: entry.label[language] };
    }
    return {
      practiceAreas: PRACTICE_AREAS.map(localizeEntry),
      languages: SPOKEN_LANGUAGES.map(localizeEntry),
      states: STATES.map(localizeEntry),
      barCouncils: BAR_COUNCILS.map(localizeEntry),
    };
  },

  'GET /cities': ({ query: { q = '' } }) => ({
    items: CITIES.filter(({ name }) => name.toLowerCase().startsWith(q.trim().toLowerCase())).map(
      (city) => ({ ...city, label: city.name }),
    ),
    nextCursor: null,
  }),
};
