import { escapeRegExp } from '../../lib/text.js';
import {
  findCitations,
  PROVISION,
  WORD_END,
  WORD_START,
  type Citation,
  type UnitName,
} from '../../shared/find-citations.js';
import { splitTitle } from '../acts/act-title.js';
import { isConstitution, KNOWN_ACTS, suggestShortNames, type KnownAct } from './known-acts.js';

/** An act is one of the caller's `actTitles`, or `OTHER_ACT` for any other act or document. */
export interface ProseReference {
  start: number;
  end: number;
  unitName: UnitName | null;
  numberKey: string;
  /** The act that the citation itself names. Null for a bare "section 5". */
  statedAct: string | null;
  /** The acts named from the start of the paragraph to the end of the citation's sentence. */
  nearbyActs: Set<string>;
}

interface ActName {
  act: string;
  start: number;
  end: number;
}

const OTHER_ACT = 'other';

const UNIT_WORD = /^(?:sections?|articles?|sec\.?|u\/s\.?|धारा|अनुच्छेद)\s$/i;
const PLURAL_UNIT_WORD = /^(?:sections|articles)/i;
/** The rest of a number that the citation grammar has cut short: "13 B", "13-बी", "3.2". */
const NUMBER_SUFFIX = new RegExp(
  String.raw`^(?:[.-]\d|[ -](?:[A-Z]|ए|बी|सी|डी|[कखगघ])${WORD_END})`,
  'u',
);

/** A line that starts with a letter continues the paragraph; a list item or table row does not. */
const PARAGRAPH = /.+(?:\n *\p{L}.*)*/gu;
const SENTENCE_END = /(?<![A-Z])[.?!]\s|।|$/;
const MAX_CONTEXT_LENGTH = 300;

/** A list names its act once: "section 4 and section 9 of the X Act", "X की धारा 4 और धारा 9". */
const LIST_MEMBER = String.raw`(?:section|धारा) ${PROVISION}`;
const LIST_GAP = ',? (?:(?:and|or|और|या) )?';
const LATER_MEMBERS = new RegExp(`^(?:${LIST_GAP}${LIST_MEMBER})+`, 'iu');
const EARLIER_MEMBERS = new RegExp(`(?:${LIST_MEMBER}${LIST_GAP})+$`, 'iu');

/** What joins a citation to its act: "section 5 of the X Act", "X की धारा 5", "IPC section 5". */
const GAP_BEFORE_NAME = /^\s*(?:(?:of|in|under)\s+(?:the\s+)?)?$/i;
const GAP_AFTER_NAME = /^(?:'s)?\s*(?:(?:की|का|के)\s+)?$/;
/** The same wording without a known name: "section 5 of your lease", "किरायानामे की धारा 5". */
const OWNER_AFTER = /^\s+of\s+(?!\s|(?:this|the)\s+Act\b(?! of \d))/i;
const OWNER_BEFORE = /(?<!(?:इस|इसी) (?:कानून|अधिनियम))\s(?:की|का)\s+$/;
/** An abbreviation that is not a known name: "section 3 MCOCA", "Cr.P.C. section 482", "भा.द.वि.". */
const ABBREVIATION = String.raw`(?:[A-Z][a-z]?\.?){2,}|(?:[\p{L}\p{M}]{1,3}\.){3,}`;
const ABBREVIATION_AFTER = new RegExp(String.raw`^\s+(?:${ABBREVIATION})`, 'u');
const ABBREVIATION_BEFORE = new RegExp(String.raw`${WORD_START}(?:${ABBREVIATION})\s+$`, 'u');
/** A name in lower case: "section 13 rent control act", "rent act section 13". */
const LOWER_CASE_NAME_AFTER = /^(?:\s[a-z]+){1,5}\sact\b/;
const LOWER_CASE_NAME_BEFORE = /\bact,?\s+$/;
/** "The old section 302" and "murder was section 302" cite an earlier act. */
const FORMER_BEFORE = /(?:\b(?:old|earlier|former|formerly|erstwhile|was|were)|पुरानी)\s+$/i;
const FORMER_AFTER = /^\s+थी/;

/** The last word of any act's name. "The Act" and "इस अधिनियम" name none. */
const STATUTE_WORD =
  '(?<![Tt]he |[Tt]his |इस )(?:Act|Code|Sanhita|Adhiniyam|Ordinance|Rules|अधिनियम|संहिता|एक्ट)';
/** Hindi prose explains an act's formal name: "परिसीमा अधिनियम, यानी लिमिटेशन एक्ट,". */
const GLOSS = ', यानी [^,।]{1,60},';
// The Constitution has no sections, so its name does not make a section number ambiguous.
const KNOWN_NAMES = KNOWN_ACTS.flatMap((act) => (isConstitution(act.title) ? [] : act.shortNames));

function createNameFinder(actTitles: string[]): (paragraph: string) => ActName[] {
  const acts = actTitles.map((title) => {
    const { name, year } = splitTitle(title);
    return { title, year, names: [name, ...suggestShortNames(name, year ?? 0)] };
  });
  const alternatives = [...acts.flatMap(({ names }) => names), ...KNOWN_NAMES]
    .sort((first, second) => second.length - first.length)
    .map(escapeRegExp);
  const pattern = new RegExp(
    String.raw`${WORD_START}(?:(\d{4})\s)?(${alternatives.join('|')}|${STATUTE_WORD})(?:(?:,| of)?\s\(?(\d{4}))?(?:${GLOSS})?${WORD_END}`,
    'gu',
  );

  return (paragraph) =>
    [...paragraph.matchAll(pattern)].map((match) => {
      const { 0: text, 1: leadingYear, 2: name = '', 3: year = leadingYear, index: start } = match;
      const [act, namesake] = acts.filter(
        (other) => other.names.includes(name) && (!year || other.year === Number(year)),
      );
      return { act: act && !namesake ? act.title : OTHER_ACT, start, end: start + text.length };
    });
}

function readStatedAct(paragraph: string, citation: Citation, names: ActName[]): string | null {
  const previous = names.findLast(({ end }) => end <= citation.start);
  const next = names.find(({ start }) => start >= citation.end);
  const before = paragraph
    .slice(previous?.end, citation.start)
    .slice(-MAX_CONTEXT_LENGTH)
    .replace(EARLIER_MEMBERS, '');
  const after = paragraph
    .slice(citation.end, next?.start)
    .slice(0, MAX_CONTEXT_LENGTH)
    .replace(LATER_MEMBERS, '');
  if (next && GAP_BEFORE_NAME.test(after)) return next.act;
  if (previous && GAP_AFTER_NAME.test(before)) return previous.act;
  const namesOtherAct =
    [OWNER_AFTER, ABBREVIATION_AFTER, LOWER_CASE_NAME_AFTER, FORMER_AFTER].some((pattern) =>
      pattern.test(after),
    ) ||
    [OWNER_BEFORE, ABBREVIATION_BEFORE, LOWER_CASE_NAME_BEFORE, FORMER_BEFORE].some((pattern) =>
      pattern.test(before),
    );
  return namesOtherAct ? OTHER_ACT : null;
}

function readReferences(paragraph: string, citation: Citation, names: ActName[]): ProseReference[] {
  const { provisions, unitName } = citation;
  const unitWord = paragraph.slice(citation.start, provisions[0]?.start);
  if (!UNIT_WORD.test(unitWord)) return [];

  const statedAct = readStatedAct(paragraph, citation, names);
  const following = paragraph.slice(citation.end, citation.end + MAX_CONTEXT_LENGTH);
  const sentenceEnd = citation.end + following.search(SENTENCE_END);
  const nearbyActs = new Set(
    names.filter(({ start }) => start < sentenceEnd).map(({ act }) => act),
  );
  // In "under section 12, 30 days are allowed", 30 is not a section.
  return (PLURAL_UNIT_WORD.test(unitWord) ? provisions : provisions.slice(0, 1))
    .map(({ start, end, numberKey }, index) => ({
      start: index === 0 ? citation.start : start,
      end,
      unitName,
      numberKey,
      statedAct,
      nearbyActs,
    }))
    .filter(({ end }) => !NUMBER_SUFFIX.test(paragraph.slice(end)));
}

/** Whether `text` names the code that `actTitle` replaced or was replaced by. Ignores case and dots. */
export function namesCounterpartCode(text: string, actTitle: string): boolean {
  const formatTitle = ({ title, year }: KnownAct): string => `${title}, ${year}`;
  const successor = KNOWN_ACTS.find((act) => formatTitle(act) === actTitle)?.repeal?.replacedBy;
  const counterpart = KNOWN_ACTS.find(
    (act) => act.repeal?.replacedBy === actTitle || formatTitle(act) === successor,
  );
  if (!counterpart) return false;
  const names = [counterpart.title, ...counterpart.shortNames].join('|').replaceAll('.', '');
  return new RegExp(`${WORD_START}(?:${names})${WORD_END}`, 'iu').test(text.replaceAll('.', ''));
}

/**
 * Finds the references in English or Hindi prose, which unlike a statute has no act of its own.
 * `actTitles` ("Limitation Act, 1963") are the acts to recognise, by title or short name.
 */
export function findProseReferences(text: string, actTitles: string[]): ProseReference[] {
  const findActNames = createNameFinder(actTitles);
  return [...text.matchAll(PARAGRAPH)].flatMap(({ 0: paragraph, index: offset }) => {
    const names = findActNames(paragraph);
    return findCitations(paragraph, 'typed')
      .flatMap((citation) => readReferences(paragraph, citation, names))
      .map((reference) => ({
        ...reference,
        start: offset + reference.start,
        end: offset + reference.end,
      }));
  });
}
