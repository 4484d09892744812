import { ROMAN_NUMERALS } from '../../shared/roman-numerals.js';
import type { Paragraph } from './schemas.js';

type Kind = Paragraph['kind'];

interface Marker {
  /** The list's first label, which names its numbering style: "1", "a", "i", "A" or "I". */
  style: string;
  isFirst: boolean;
  /** The label's index in its style. An inserted "(ba)" has the index of "(b)". */
  labelIndex: number;
}

interface ListItem extends Marker {
  depth: number;
}

const MAX_DEPTH = 4;
const LABEL = /^\[?\((\d{1,3}-?[A-Za-z]{0,2}|[a-z]{1,6}|[A-Z]{1,4})\)/;
/** "(l)" is a letter, not 50. */
const CLAUSE_NUMERALS = ROMAN_NUMERALS.filter((numeral) => !numeral.includes('l'));
const LETTER_BEFORE_NUMERAL: Record<string, string> = { i: 'h', v: 'u', x: 'w' };

const KINDS_BY_OPENING: readonly (readonly [RegExp, Kind])[] = [
  [/^\[?Illustrations?\W*$/i, 'caption'],
  [/^\[?Illustrations?\b/i, 'illustration'],
  [/^\[?Provided\b/, 'proviso'],
  [/^\[?Explanations?\b/, 'explanation'],
  [/^\[?(?:\w+ )?Exceptions?\b/, 'exception'],
];

/** Returns 4 for "iv" and for the inserted "iva", and less than 1 for any other kind of label. */
function readRomanNumeral(label: string): number {
  return CLAUSE_NUMERALS.indexOf(label.replace(/[a-d]$/, ''));
}

/** "(i)" is a letter after "(h)", unless "(ii)" follows it. */
function isRomanLabel(label: string, previousLetter: string, nextLabel = ''): boolean {
  const initial = label.charAt(0);
  const continuesAlphabet =
    /^[ivx]a?$/.test(label) &&
    (previousLetter.charAt(0) === LETTER_BEFORE_NUMERAL[initial] ||
      (label.length > 1 && previousLetter === initial));
  return readRomanNumeral(label) > 0 && (!continuesAlphabet || nextLabel.toLowerCase() === 'ii');
}

function readMarkers(lines: string[]): (Marker | null)[] {
  const labels = lines.map((line) => LABEL.exec(line)?.[1]);
  let previousLetter = '';
  return labels.map((label, index) => {
    if (label === undefined) return null;
    const lowerCaseLabel = label.toLowerCase();
    let style = 'a';
    if (/^\d/.test(label)) {
      style = '1';
    } else if (isRomanLabel(lowerCaseLabel, previousLetter, labels[index + 1])) {
      style = 'i';
    } else {
      previousLetter = lowerCaseLabel;
    }
    const labelIndex = style === 'i' ? readRomanNumeral(lowerCaseLabel) : label.charCodeAt(0);
    if (label !== lowerCaseLabel) style = style.toUpperCase();
    return { style, labelIndex, isFirst: label === style };
  });
}

function getKind(line: string, marker: Marker | null, previousKind: Kind | undefined): Kind {
  const statedKind = KINDS_BY_OPENING.find(([opening]) => opening.test(line))?.[1];
  if (statedKind) return statedKind;
  if (marker?.style === '1' && previousKind !== 'caption') return 'subsection';
  if (previousKind === 'caption' || previousKind === 'illustration') return 'illustration';
  return marker ? 'clause' : 'text';
}

/** Lists of one style can nest, so "(c)" continues the latest list that has reached "(b)". */
function findPreviousItem(openLists: ListItem[], marker?: Marker | null): ListItem | undefined {
  if (!marker || marker.isFirst) return undefined;
  const lastItems = openLists.filter(({ style }) => style === marker.style);
  return (
    lastItems.findLast(({ labelIndex }) => labelIndex === marker.labelIndex - 1) ??
    lastItems.findLast(({ labelIndex }) => labelIndex <= marker.labelIndex) ??
    lastItems[0]
  );
}

/** Returns the kind and indent of each line, inferred from its label and opening words. */
export function describeParagraphs(lines: string[]): Paragraph[] {
  const markers = readMarkers(lines);
  /** The last item of each list that may continue, outermost first. */
  const openLists: ListItem[] = [];
  const paragraphs: Paragraph[] = [];
  for (const [index, line] of lines.entries()) {
    const marker = markers[index] ?? null;
    const previous = paragraphs.at(-1);
    let depth = 0;
    if (!marker) {
      // A proviso or explanation between two clauses belongs to their list.
      depth = findPreviousItem(openLists, markers[index + 1])?.depth ?? 0;
    } else if (marker.style !== '1') {
      const previousItem = findPreviousItem(openLists, marker);
      depth = previousItem?.depth ?? Math.min((previous?.depth ?? 0) + 1, MAX_DEPTH);
      if (previousItem) openLists.length = openLists.indexOf(previousItem);
      openLists.push({ ...marker, depth });
    } else if (!marker.isFirst) {
      openLists.length = 0;
    }
    paragraphs.push({ kind: getKind(line, marker, previous?.kind), depth });
  }
  return paragraphs;
}
