import { filterPublished } from '../editorial';
import { requireFound } from '../errors';
import { paginate } from '../paginate';
import { containsText } from '../text';
import type { Handlers } from '../types';

export const actHandlers: Handlers = {
  'GET /acts': ({ state, query }) =>
    paginate(
      filterPublished(state.acts)
        .map(({ act }) => act)
        .filter(
          ({ id, fullTitle }) =>
            containsText([fullTitle], query.q) && (query.ids?.includes(id) ?? true),
        ),
      query,
    ),

  'GET /acts/{id}/sections': ({ state, params }) =>
    requireFound(filterPublished(state.acts).find(({ act }) => act.id === params.id)),

  // Substring matching only: citations, ranking and highlights belong to the real server.
  'GET /search': ({ state, query: { q } }) => {
    const storedActs = filterPublished(state.acts);
    const sections = storedActs.flatMap(({ act, items }) =>
      items
        .filter(({ heading, text }) => containsText([heading, text], q))
        .map((section) => ({
          ...section,
          actTitle: act.fullTitle,
          actYear: act.year,
          actShortName: act.name,
          actStatus: act.status,
          unitName: act.unitName,
          provision: section.number,
          snippet: section.text,
          headingHighlights: [],
          snippetHighlights: [],
          match: 'text' as const,
          isUnambiguous: false,
          paragraphIndex: null,
          mappedFrom: null,
        })),
    );
    const acts = storedActs
      .map(({ act }) => act)
      .filter(({ fullTitle }) => containsText([fullTitle], q));
    const forms = filterPublished(state.forms).filter(({ title }) => containsText([title], q));
    const blogs = filterPublished(state.blogs).filter(({ title }) => containsText([title], q));
    return {
      acts,
      sections,
      forms,
      blogs,
      practiceAreas: [],
      suggestsViolence: false,
      missingActTitle: null,
      schedules: [],
      mappingNotes: [],
    };
  },
};
