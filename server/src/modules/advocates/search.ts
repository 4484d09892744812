import { Type } from 'typebox';
import type { Database } from '../../db/client.js';
import { buildPage, decodeCursor } from '../../lib/pagination.js';
import { Uuid } from '../../lib/schemas.js';
import { classifyProblem } from '../problem-search/service.js';
import { getCurrentDayNumber } from '../profiles/calendar.js';
import { countLocalTiers, toUnmatchedCity } from './locality.js';
import { findMatches } from './matching.js';
import { planSearch } from './plan.js';
import { findRelaxation } from './relaxation.js';
import type { AdvocatePage, AdvocateQuery } from './schemas.js';
import { toAdvocateCard } from './service.js';

// The cursor carries its day, so that a list which is open at midnight keeps its order.
const CursorPosition = Type.Object({
  dayNumber: Type.Integer({ minimum: 0, maximum: 1_000_000 }),
  tierIndex: Type.Integer({ minimum: 0, maximum: 10 }),
  accountId: Uuid,
});

const SELF_HARM_PAGE: AdvocatePage = {
  items: [],
  nextCursor: null,
  suggestsViolence: true,
  suggestsSelfHarm: true,
};

export async function searchAdvocates(db: Database, query: AdvocateQuery): Promise<AdvocatePage> {
  const { q, cursor, limit } = query;
  const position = cursor ? decodeCursor(CursorPosition, cursor) : undefined;
  const dayNumber = position?.dayNumber ?? getCurrentDayNumber();
  const problem = q ? classifyProblem(q) : undefined;
  if (problem?.suggestsSelfHarm) return SELF_HARM_PAGE;

  const { dictionary, textTiers, fallbackTier, suggestedAreas, locality } = await planSearch(
    db,
    query,
    problem,
  );
  const search = { dictionary, filters: query, textTiers, dayNumber };
  let matches = await findMatches(db, search, limit + 1, position);
  if (matches.length === 0 && fallbackTier) {
    const widerSearch = { ...search, textTiers: [...textTiers, fallbackTier] };
    matches = await findMatches(db, widerSearch, limit + 1, position);
  }

  const { items, nextCursor } = buildPage(matches, limit, ({ tierIndex, accountId }) => ({
    dayNumber,
    tierIndex,
    accountId,
  }));
  const page = { items: items.map(toAdvocateCard), nextCursor };
  if (cursor) return page;

  const [firstItem] = items;
  const isCityUnmatched =
    locality && firstItem && firstItem.tierIndex >= countLocalTiers(textTiers, locality);
  return {
    ...page,
    suggestedAreas,
    suggestsViolence: problem?.suggestsViolence ?? false,
    suggestsLegalAid: problem?.suggestsLegalAid,
    unmatchedCity: isCityUnmatched ? toUnmatchedCity(locality) : undefined,
    relaxation: firstItem ? undefined : await findRelaxation(db, search),
  };
}
