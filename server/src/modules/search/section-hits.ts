import type { Database } from '../../db/client.js';
import { joinDistinct, mergeProvisions } from '../../shared/provisions.js';
import { findCitedParagraph } from '../../shared/paragraph-labels.js';
import type { ActCatalog } from '../acts/catalog.js';
import { getHitSectionsQuery } from './queries.js';
import type { SectionHit, SectionMatch } from './schemas.js';
import { createSnippet, createTermFinder, type Snippet, type TermFinder } from './snippets.js';

/** The snippet of "318(4)" starts at sub-section (4). */
function createHitSnippet(text: string, provision: string, findTerms: TermFinder): Snippet {
  const paragraphIndex = findCitedParagraph(text, provision);
  if (paragraphIndex === null) return createSnippet(text, findTerms);
  const citedText = text.split('\n').slice(paragraphIndex).join('\n');
  return { ...createSnippet(citedText, findTerms), paragraphIndex };
}

/** Keeps the first match of each section. */
export function removeDuplicates<Match extends { id: string }>(matches: Match[]): Match[] {
  const matchesById = new Map<string, Match>();
  for (const match of matches) {
    if (!matchesById.has(match.id)) matchesById.set(match.id, match);
  }
  return [...matchesById.values()];
}

/** Keeps the first match of each section. A text match that a topic also lists is a topic match. */
export function mergeMatches(matches: SectionMatch[]): SectionMatch[] {
  const topicIds = new Set(matches.flatMap(({ id, match }) => (match === 'topic' ? id : [])));
  return removeDuplicates(matches).map((first) =>
    first.match === 'text' && topicIds.has(first.id) ? { ...first, match: 'topic' } : first,
  );
}

/** Keeps one match of each section, which names all of its cited parts and their sources. */
export function mergeCitedParts(matches: SectionMatch[]): SectionMatch[] {
  return removeDuplicates(matches).map((first) => {
    const parts = matches.filter(({ id }) => id === first.id);
    return {
      ...first,
      provision: mergeProvisions(parts.flatMap(({ provision }) => provision ?? [])),
      mappedFrom:
        first.mappedFrom && joinDistinct(parts.flatMap(({ mappedFrom }) => mappedFrom ?? [])),
    };
  });
}

/** Loads the text of `matches` and makes their snippets. A section of an unpublished act is dropped. */
export async function loadSectionHits(
  db: Database,
  catalog: ActCatalog,
  matches: SectionMatch[],
  terms: string[],
): Promise<SectionHit[]> {
  if (matches.length === 0) return [];
  const sections = await getHitSectionsQuery(db).execute({ ids: matches.map(({ id }) => id) });
  const findTerms = createTermFinder(terms);

  return matches.flatMap((match) => {
    const section = sections.find(({ id }) => id === match.id);
    const act = section && catalog.findById(section.actId);
    if (!section || !act?.summary) return [];
    const { id, actId, number, heading, text, notice } = section;
    const { provision = number, isUnambiguous = false, mappedFrom = null } = match;
    // "318(4)" with no act also finds sections 318 that have no sub-section (4).
    const lacksCitedPart =
      match.match === 'citation' &&
      provision.includes('(') &&
      findCitedParagraph(text, provision) === null;
    return {
      id,
      actId,
      actTitle: act.title,
      actShortName: act.shortName,
      actYear: act.year,
      actStatus: act.summary.status,
      unitName: act.summary.unitName,
      number,
      provision: lacksCitedPart ? number : provision,
      heading,
      headingHighlights: findTerms(heading),
      notice,
      match: match.match,
      isUnambiguous,
      mappedFrom,
      ...createHitSnippet(text, provision, findTerms),
    };
  });
}
