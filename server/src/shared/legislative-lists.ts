import { toNumberKey } from './find-citations.ts';
import type { SchedulePart } from './schedule-parts.ts';

/** A list of the Constitution's Seventh Schedule, or one entry of it. */
export interface ListCitation {
  /** 0 for the Union List. */
  listIndex: number;
  entryKey: string | null;
  /** The query without the citation. */
  remainder: string;
}

/** Each list's numeral, then its other names. */
const LIST_NAMES = [
  ['i', '1', 'union'],
  ['ii', '2', 'state'],
  ['iii', '3', 'concurrent'],
];
const NAMED_LIST = /\b(union|state|concurrent) list\b/;
const NUMBERED_LIST = /\blist[ -]?(i{1,3}|[123])\b/;
const ENTRY = /\b(?:entry|item)(?: no\.?)? ?(\d{1,2}[a-c]?)\b/;
/** Beside other words, a "state list" may be any list. */
const LIST_CONTEXT = /^\s*$|constitution|schedule/;
const LIST_HEADING = /^(?:\d\. )?((list i{1,3})\W+(?:union|state|concurrent) list)/i;
const ENTRY_OPENING = /^\[?\(?(\d{1,2}-?[A-C]?)[.)]\s*/;

/** Reads "entry 13 list iii" or "concurrent list". */
export function readListCitation(query: string): ListCitation | null {
  const entry = ENTRY.exec(query)?.[1];
  const name = (NAMED_LIST.exec(query) ?? NUMBERED_LIST.exec(query))?.[1];
  const remainder = query.replace(NAMED_LIST, ' ').replace(NUMBERED_LIST, ' ').replace(ENTRY, ' ');
  if (!name || (!entry && !LIST_CONTEXT.test(remainder))) return null;
  return {
    listIndex: LIST_NAMES.findIndex((names) => names.includes(name)),
    entryKey: entry ? toNumberKey(entry) : null,
    remainder,
  };
}

/** Returns "List III" for the heading of that list. */
export function readListName(heading: string): string | undefined {
  return LIST_HEADING.exec(heading)?.[2];
}

/** Returns the cited list or entry of a schedule's `text`; empty if it has none. */
export function findListParts({ listIndex, entryKey }: ListCitation, text: string): SchedulePart[] {
  const lines = text.split('\n');
  const headingIndexes = lines.flatMap((line, index) => (LIST_HEADING.test(line) ? [index] : []));
  const start = headingIndexes[listIndex];
  if (start === undefined || headingIndexes.length !== LIST_NAMES.length) return [];

  const [headingLine = '', ...entryLines] = lines.slice(start, headingIndexes[listIndex + 1]);
  const list = {
    provision: LIST_NAMES[listIndex]?.[0]?.toUpperCase() ?? '',
    heading: LIST_HEADING.exec(headingLine)?.[1] ?? '',
    body: entryLines.join('\n'),
    paragraphIndex: start,
    paragraphCount: entryLines.length + 1,
  };
  if (!entryKey) return [list];
  return entryLines.flatMap((line, index) => {
    const [opening = '', number = ''] = ENTRY_OPENING.exec(line) ?? [];
    if (toNumberKey(number) !== entryKey) return [];
    const body = line.slice(opening.length);
    return {
      ...list,
      provision: entryKey,
      body,
      paragraphIndex: start + 1 + index,
      paragraphCount: 1,
    };
  });
}
