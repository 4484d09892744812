import type { SourceLine } from './types.js';
import { cleanText, joinLines } from './typography.js';

export interface PageText {
  lines: SourceLine[];
  footnoteLines: string[];
}

interface Footnote {
  marker: string;
  lines: string[];
}

const FOOTNOTE_START =
  /^(?:\*?(\d{1,3})(?: ?\.(?!\d+\.\d)| (?=[A-Z])|(?=[A-Z][a-z]))|([⁰¹²³⁴-⁹]+|\*{1,3}(?! ?\*)|†+)\.?) ?(?=\S)/;

const ASTERISK_MARKER = /(?<!\* ?)\*(?! ?\*)/;

/** How the Legislative Department's footnotes begin. */
const EDITORIAL_OPENING = new RegExp(
  '^(?:(?:Subs|Ins|Rep)\\b[.,]? ?(?:by|ibid|,|vide|for)|Vide\\b|See (?:now|Gazette|[Nn]otif)|' +
    '(?:Substituted|Inserted|Added|Ad[ao]pted|Omitted|Repealed|Deleted|Re-?numbered),? (?:by|ibid|vide|as|and|Act)|(?:(?:The |This )?Act (?:has )?c|C)[ao]me in ?to force|' +
    '(?:The|Certain|These?|This) (?:\\S+ ){0,2}?(?:words?|brackets|figures?|provisos?|Explanation|definitions?|heading|cl|para)\\b.*\\b(?:omitted|rep|ins|subs|added|(?:was|were) \\w+)\\b[.,]* (?:by|ibid|for)|' +
    '(?:Cls?\\.|Ss?\\.|Clauses?|Sub[- ](?:clause|section|rule)s?|Sections?|Proviso|Explanation) .{0,40}\\b(?<!shall be )(?:omitted|(?:inserted|substituted) by|rep\\.|ins\\.|subs\\.|re-?numbered|re-?lettered|(?:was|were) \\w+ed)|' +
    '[^[\\]—–]{0,80}(?<!\\.-.*)\\bby Act \\d+ of \\d{4},? w\\.e\\.f|' +
    '\\d{1,2}(?:st|nd|rd|th) .{0,20}\\d{4}.*\\bvide\\b)',
);
const EDITORIAL_WORDING =
  /\b(?:subs|ins|rep)\.|\b(?:ibid|vide|w\.e\.f)\b|\b(?:omitted|added|inserted|substituted|extended|amended|repealed)\b.*\bby\b|\bGazette of India\b/i;

/** Splits "2. Ins. by Act 5 of 1990" into its marker and text. */
export function matchFootnoteStart(line: string): { marker: string; text: string } | null {
  const match = FOOTNOTE_START.exec(line);
  if (!match) return null;
  return {
    marker: (match[1] ?? match[2] ?? '').normalize('NFKC'),
    text: line.slice(match[0].length),
  };
}

export function hasEditorialOpening(text: string): boolean {
  return EDITORIAL_OPENING.test(text);
}

/** True if the wording alone shows that `line` starts a footnote and not a section. */
export function isEditorialNote(line: string): boolean {
  return hasEditorialOpening(matchFootnoteStart(line)?.text ?? '');
}

export function hasEditorialWording(line: string): boolean {
  return EDITORIAL_WORDING.test(line);
}

/** Groups lines into footnotes. Lines above the first marker continue `previousFootnote`. */
function groupFootnotes(lines: string[], previousFootnote: Footnote | undefined): Footnote[] {
  const footnotes: Footnote[] = [];
  const startsUnmarked = hasEditorialOpening(joinLines(lines.slice(0, 2)));
  for (const line of lines) {
    const current = footnotes.at(-1) ?? (startsUnmarked ? undefined : previousFootnote);
    const continuesCitation = /\b(?:ss?|sec|No|p)\.$/.test(current?.lines.at(-1) ?? '');
    const start = continuesCitation ? null : matchFootnoteStart(line);
    if (start) footnotes.push({ marker: start.marker, lines: [start.text] });
    else if (current) current.lines.push(line);
    else footnotes.push({ marker: '', lines: [line] });
  }
  return footnotes;
}

function resolveMarker(lines: SourceLine[], marker: string): SourceLine[] {
  const markedLines = lines.filter((line) => line.markers.includes(marker));
  if (markedLines.length > 0 || marker !== '*') return markedLines;

  // An asterisk is known to be a marker, and not an omission mark, only once its footnote is found.
  const starredLines = lines.filter((line) => ASTERISK_MARKER.test(line.text));
  for (const line of starredLines) {
    line.text = cleanText(line.text.replace(ASTERISK_MARKER, ' ').replace(/ (?=[.,;:])/g, ''));
    line.markers.push(marker);
  }
  return starredLines;
}

/**
 * Joins the pages into one run of lines, each with the footnotes that its markers cite. A footnote
 * whose marker is not on the page goes with the footnote before it, so that it is never lost.
 */
export function attachFootnotes(pages: PageText[]): SourceLine[] {
  const attachments: { footnote: Footnote; lines: SourceLine[] }[] = [];
  for (const page of pages) {
    const previous = attachments.at(-1);
    let fallbackLines = page.lines.length > 0 ? page.lines.slice(0, 1) : (previous?.lines ?? []);
    for (const footnote of groupFootnotes(page.footnoteLines, previous?.footnote)) {
      const markedLines = resolveMarker(page.lines, footnote.marker);
      const lines = markedLines.length > 0 ? markedLines : fallbackLines;
      attachments.push({ footnote, lines });
      fallbackLines = lines.slice(0, 1);
    }
  }
  for (const { footnote, lines } of attachments) {
    for (const line of lines) line.notes.push(cleanText(joinLines(footnote.lines)));
  }
  return pages.flatMap((page) => page.lines);
}
