import { Type } from 'typebox';
import type { Database } from '../../db/client.js';
import { buildPage, decodeCursor } from '../../lib/pagination.js';
import { Uuid } from '../../lib/schemas.js';
import { classifyProblem } from '../problem-search/service.js';
import { getCurrentDayNumber } from '../profiles/calendar.js';
import { buildFilterCondition, buildTextTiers, listCityCorrections } from './conditions.js';
import { Dictionary } from './dictionary.js';
import { isNameOrCourt } from './interpretation.js';
import { findMatches } from './matching.js';
import { findRelaxation, listRelaxationTerms } from './relaxation.js';
import type { AdvocatePage, AdvocateQuery } from './schemas.js';
import { toTerm } from './search-terms.js';
import { toAdvocateCard } from './service.js';
import { splitQueryWords } from './words.js';

/** A longer query describes a problem, and all its words count when areas are suggested. */
const MAX_MATCHED_WORDS = 10;

// The cursor carries its day, so that a list which is open at midnight keeps its order.
const CursorPosition = Type.Object({
  dayNumber: Type.Integer({ minimum: 0, maximum: 1_000_000 }),
  tierIndex: Type.Integer({ minimum: 0, maximum: 10 }),
  accountId: Uuid,
});

export async function searchAdvocates(db: Database, query: AdvocateQuery): Promise<AdvocatePage> {
  const { q = '', literal, cursor, limit } = query;
  const position = cursor ? decodeCursor(CursorPosition, cursor) : undefined;
  const dayNumber = position?.dayNumber ?? getCurrentDayNumber();
  const words = splitQueryWords(q).slice(0, MAX_MATCHED_WORDS);

  const dictionary = new Dictionary();
  const filterTerms = [...buildFilterCondition(query).flat(), ...listRelaxationTerms(query)];
  await dictionary.loadTerms(db, [...filterTerms, ...words.flatMap(listCityCorrections)], words);

  const problem = q === '' ? undefined : classifyProblem(q);
  const isInterpreted = problem && !literal && !isNameOrCourt(words, dictionary);
  const suggestedAreas = isInterpreted ? problem.practiceAreas : [];
  const [firstArea] = suggestedAreas;
  if (firstArea) await dictionary.loadTerms(db, [toTerm.practiceArea(firstArea)]);

  const textTiers = buildTextTiers(words, dictionary, firstArea);
  const search = { dictionary, filters: query, textTiers, dayNumber };

  const matches = await findMatches(db, search, limit + 1, position);
  const { items, nextCursor } = buildPage(matches, limit, ({ tierIndex, accountId }) => ({
    dayNumber,
    tierIndex,
    accountId,
  }));
  const page = { items: items.map(toAdvocateCard), nextCursor };
  if (cursor) return page;

  return {
    ...page,
    suggestedAreas: firstArea ? suggestedAreas : undefined,
    suggestsViolence: problem?.suggestsViolence ?? false,
    relaxation: items.length === 0 ? await findRelaxation(db, search) : undefined,
  };
}
