import type { Paragraph } from './schemas.js';

type Kind = Paragraph['kind'];

interface Marker {
  /** The list's first label, which names its numbering style: "1", "a", "i", "A" or "I". */
  style: string;
  isFirst: boolean;
}

const MAX_DEPTH = 4;
const LABEL = /^\[?\((\d{1,3}-?[A-Za-z]{0,2}|[a-z]{1,6}|[A-Z]{1,4})\)/;
const ROMAN_NUMERAL = /^(?=[ivx])x{0,3}(?:ix|iv|v?i{0,3})[a-d]?$/i;
const LETTER_BEFORE_NUMERAL: Record<string, string> = { i: 'h', v: 'u', x: 'w' };

const KINDS_BY_OPENING: readonly (readonly [RegExp, Kind])[] = [
  [/^\[?Illustrations?\W*$/i, 'caption'],
  [/^\[?Illustrations?\b/i, 'illustration'],
  [/^\[?Provided\b/, 'proviso'],
  [/^\[?Explanations?\b/, 'explanation'],
  [/^\[?(?:\w+ )?Exceptions?\b/, 'exception'],
];

/** "(i)" is a letter after "(h)", unless "(ii)" follows it. */
function isRomanLabel(label: string, previousLetter: string, nextLabel = ''): boolean {
  const initial = label.charAt(0);
  const continuesAlphabet =
    /^[ivx]a?$/.test(label) &&
    (previousLetter.charAt(0) === LETTER_BEFORE_NUMERAL[initial] ||
      (label.length > 1 && previousLetter === initial));
  return ROMAN_NUMERAL.test(label) && (!continuesAlphabet || nextLabel.toLowerCase() === 'ii');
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
    if (label !== lowerCaseLabel) style = style.toUpperCase();
    return { style, isFirst: label === style };
  });
}

function getKind(line: string, marker: Marker | null, previousKind: Kind | undefined): Kind {
  const statedKind = KINDS_BY_OPENING.find(([opening]) => opening.test(line))?.[1];
  if (statedKind) return statedKind;
  if (marker?.style === '1' && previousKind !== 'caption') return 'subsection';
  if (previousKind === 'caption' || previousKind === 'illustration') return 'illustration';
  return marker ? 'clause' : 'text';
}

/** Returns the kind and indent of each line, inferred from its label and opening words. */
export function describeParagraphs(lines: string[]): Paragraph[] {
  const markers = readMarkers(lines);
  const depthsByStyle = new Map<string, number>();
  const getListDepth = (marker?: Marker | null): number | undefined =>
    marker && !marker.isFirst ? depthsByStyle.get(marker.style) : undefined;

  const paragraphs: Paragraph[] = [];
  for (const [index, line] of lines.entries()) {
    const marker = markers[index] ?? null;
    const previous = paragraphs.at(-1);
    let depth = 0;
    if (!marker) {
      // A proviso or explanation between two clauses belongs to their list.
      depth = getListDepth(markers[index + 1]) ?? 0;
    } else if (marker.style !== '1') {
      depth = getListDepth(marker) ?? Math.min((previous?.depth ?? 0) + 1, MAX_DEPTH);
      depthsByStyle.set(marker.style, depth);
    }
    paragraphs.push({ kind: getKind(line, marker, previous?.kind), depth });
  }
  return paragraphs;
}
