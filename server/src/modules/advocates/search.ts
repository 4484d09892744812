import { Type } from 'typebox';
import type { Database } from '../../db/client.js';
import { buildPage, decodeCursor } from '../../lib/pagination.js';
import { Uuid } from '../../lib/schemas.js';
import { suggestPracticeAreas, suggestsViolence } from '../problem-search/service.js';
import { getCurrentDayNumber } from '../profiles/calendar.js';
import { buildFilterCondition, buildTextTiers } from './conditions.js';
import { loadDictionary } from './dictionary.js';
import { isNameOrCourt } from './interpretation.js';
import { findMatches, type Position, type Search } from './matching.js';
import { findRelaxation } from './relaxation.js';
import type { AdvocatePage, AdvocateQuery } from './schemas.js';
import { toTerm } from './search-terms.js';
import { toAdvocateCard } from './service.js';
import { splitQueryWords } from './words.js';

type Suggestions = Pick<AdvocatePage, 'suggestedAreas' | 'suggestsViolence'>;

/** A longer query describes a problem, and all its words count when areas are suggested. */
const MAX_MATCHED_WORDS = 10;

// The cursor carries its day, so that a list which is open at midnight keeps its order.
const CursorPosition = Type.Object({
  dayNumber: Type.Integer({ minimum: 0, maximum: 1_000_000 }),
  tierIndex: Type.Integer({ minimum: 0, maximum: 10 }),
  accountId: Uuid,
});

async function planSearch(
  db: Database,
  query: AdvocateQuery,
): Promise<{ search: Search; suggestions: Suggestions }> {
  const { q = '', literal } = query;
  const words = splitQueryWords(q).slice(0, MAX_MATCHED_WORDS);
  const candidateAreas = q && !literal ? suggestPracticeAreas(q) : [];
  const dictionary = await loadDictionary(db, words, [
    ...buildFilterCondition(query).flat(),
    ...candidateAreas.map(toTerm.practiceArea),
  ]);

  const suggestions: Suggestions = {};
  if (q && !isNameOrCourt(words, dictionary)) {
    suggestions.suggestsViolence = suggestsViolence(q);
    if (candidateAreas.length > 0) suggestions.suggestedAreas = candidateAreas;
  }
  const textTiers = buildTextTiers(words, dictionary, suggestions.suggestedAreas?.[0]);
  return { search: { dictionary, filters: query, textTiers }, suggestions };
}

export async function searchAdvocates(db: Database, query: AdvocateQuery): Promise<AdvocatePage> {
  const { cursor, limit } = query;
  const position: Position = cursor
    ? decodeCursor(CursorPosition, cursor)
    : { dayNumber: getCurrentDayNumber(), tierIndex: 0 };
  const { search, suggestions } = await planSearch(db, query);

  const matches = await findMatches(db, search, position, limit + 1);
  const { items, nextCursor } = buildPage(matches, limit, ({ row, tierIndex }) => ({
    dayNumber: position.dayNumber,
    tierIndex,
    accountId: row.accountId,
  }));
  const page = { items: items.map(({ row }) => toAdvocateCard(row)), nextCursor };
  if (cursor) return page;
  if (items.length > 0) return { ...page, ...suggestions };

  const relaxation = await findRelaxation(db, query, async (filters) => {
    const relaxed = await planSearch(db, { ...query, ...filters });
    return (await findMatches(db, relaxed.search, position, 1)).length > 0;
  });
  return { ...page, ...suggestions, relaxation };
}
