import { findCitations, type Citation, type UnitName } from '../../shared/find-citations.js';

export interface CitedAct {
  name: string;
  year: number | null;
}

export interface TextReference {
  start: number;
  end: number;
  unitName: UnitName | null;
  numberKey: string;
  /** Null if the reference is to the act that contains it. */
  citedAct: CitedAct | null;
}

/** An `unknown` scope ("of that Act") is left unlinked: no link is better than a wrong one. */
type Scope = CitedAct | 'self' | 'unknown';

const STATUTE = '(?:Act|Code|Sanhita|Adhiniyam|Ordinance|Regulations?|Constitution)';
const NAME_WORD = String.raw`(?:\(?[A-Z][\w’'.-]*\)?,?|of|and|for|from|to|on|at|the)`;
const ACT_NAME = String.raw`Code of (?:Criminal|Civil) Procedure|(?:${NAME_WORD} ){1,16}?(?:Act|Code|Sanhita|Adhiniyam)\b|Constitution(?! ?\()`;

/** "and Chapter XXVI", "or the First Schedule". */
const OTHER_PART = String.raw`(?:and|or) (?:the )?(?:\w+ )?(?:Chapter|Part|Schedule|Order)s?(?: [\dIVXL]+[A-Z]?)?`;
const ASIDE = String.raw`(?:\S+ )?\([^()]*\)|both inclusive|as the case may be|${OTHER_PART}`;
/** Matches up to the preposition in "(both inclusive) of the …". */
const QUALIFIER = new RegExp(String.raw`^[)\],]*\s?(?:${ASIDE})?[\],]*\s?\[?(of|in)\s\[?`);
const THIS_ACT = /^this\s/i;
const NAMED_ACT = new RegExp(String.raw`^(?:[Tt]he \[?)?(${ACT_NAME})(?:,? ?(\d{4}))?`);
const OTHER_ACT = new RegExp(String.raw`^(?:\S+ ){0,4}${STATUTE}`, 'i');
const PROPER_NAME = /^(?:the )?[A-Z]/;
/** "section 4 thereof", "section 302 IPC", "section 302, Indian Penal Code". */
const OTHER_ACT_WITHOUT_PREPOSITION = new RegExp(
  String.raw`^,? ?(?:there(?:of|in|to)\b|[A-Z]r?\.? ?[A-Z]|(?:[A-Z]\w+ ){0,4}${STATUTE}\b)`,
);

/** What stands between the members of one list: "section 4, or clause (a) of section 9". */
const LIST_GAP =
  /^(?:[\s,;()[\]]|(?<=\()\w{1,4}\)|\b(?:and|or|to|of|the|read with|sub-? ?sections?|(?:sub-)?clauses?|provisos?|first|second|explanation|both|inclusive|but excluding|as the case may be)\b)*$/i;
const CLAUSE_BOUNDARY = /[.;:]|\b(?:shall|may|is|are|appl(?:y|ies))\b/;
const MAX_LIST_GAP_LENGTH = 120;
const MAX_AMBIGUOUS_GAP_LENGTH = 80;
const MAX_LOOKBEHIND_LENGTH = 60;

/** "the Limitation Act, 1877 (15 of 1877), section 22". */
const PRECEDING_ACT = new RegExp(String.raw`${STATUTE},? \d{4}(?: ?\([^()]*\))?,? (?:in )?$`);
/** Wording after which bare section numbers belong to another act. */
const FOREIGN_CONTEXT = new RegExp(
  String.raw`following (?:sections?|provisions) of (?!this)|(?:^|\) )In the (?:${ACT_NAME}|[Pp]rincipal Act)|${STATUTE}[^.\n]{0,30} shall be amended`,
  'm',
);

/** Reads the words after a citation. Returns null if they do not say which act it refers to. */
function readQualifier(following: string): Scope | null {
  if (OTHER_ACT_WITHOUT_PREPOSITION.test(following)) {
    return 'unknown';
  }
  const qualifier = QUALIFIER.exec(following);
  if (!qualifier) {
    return null;
  }
  const rest = following.slice(qualifier[0].length);
  if (THIS_ACT.test(rest)) {
    return 'self';
  }
  const [, name, year] = NAMED_ACT.exec(rest) ?? [];
  if (name) {
    return { name, year: year ? Number(year) : null };
  }
  const namesOtherAct = qualifier[1] === 'of' && (OTHER_ACT.test(rest) || PROPER_NAME.test(rest));
  return namesOtherAct ? 'unknown' : null;
}

/** A list is qualified once, at its end, so a member takes the scope of the next. */
function inheritScope(gap: string, nextScope: Scope | null): Scope | null {
  if (nextScope === null || gap.length > MAX_LIST_GAP_LENGTH) {
    return null;
  }
  if (LIST_GAP.test(gap)) {
    return nextScope;
  }
  // In "under section 4 or under section 9 of the X Act", section 4 may belong to either act.
  const isAmbiguous = gap.length <= MAX_AMBIGUOUS_GAP_LENGTH && !CLAUSE_BOUNDARY.test(gap);
  return nextScope !== 'self' && isAmbiguous ? 'unknown' : null;
}

function readStatedScopes(text: string, citations: Citation[]): (Scope | null)[] {
  const scopes: (Scope | null)[] = [];
  let nextStart = text.length;
  for (const { start, end } of citations.toReversed()) {
    const gap = text.slice(end, nextStart);
    const isSameParagraph = !gap.includes('\n');
    scopes.push(
      readQualifier(gap) ?? (isSameParagraph ? inheritScope(gap, scopes.at(-1) ?? null) : null),
    );
    nextStart = start;
  }
  return scopes.reverse();
}

/** Finds the references in a section's `text`, whose own act numbers its units as `unitName`. */
export function findTextReferences(text: string, unitName: UnitName): TextReference[] {
  const citations = findCitations(text, 'statute');
  if (citations.length === 0) {
    return [];
  }
  const statedScopes = readStatedScopes(text, citations);
  const foreignContextStart = FOREIGN_CONTEXT.exec(text)?.index ?? Infinity;
  // After "section 117 of the X Act", a bare "section 117" is likely to mean the same section.
  const foreignNumberKeys = new Set<string>();

  return citations.flatMap((citation, index) => {
    const isOwnByDefault =
      citation.unitName === unitName &&
      citation.start < foreignContextStart &&
      !citation.provisions.some(({ numberKey }) => foreignNumberKeys.has(numberKey)) &&
      !PRECEDING_ACT.test(
        text.slice(Math.max(0, citation.start - MAX_LOOKBEHIND_LENGTH), citation.start),
      );
    const statedScope = statedScopes[index];
    if (statedScope && statedScope !== 'self') {
      for (const { numberKey } of citation.provisions) foreignNumberKeys.add(numberKey);
    }
    const scope = statedScope ?? (isOwnByDefault ? 'self' : 'unknown');
    if (scope === 'unknown') {
      return [];
    }
    return citation.provisions.map((provision, provisionIndex) => ({
      start: provisionIndex === 0 ? citation.start : provision.start,
      end: provision.end,
      unitName: citation.unitName,
      numberKey: provision.numberKey,
      citedAct: scope === 'self' ? null : scope,
    }));
  });
}
