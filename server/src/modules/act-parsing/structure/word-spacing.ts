import type { SourceLine } from '../layout/types.js';

/**
 * A word that starts or ends with "the" or "shall". Other short words are unsafe to split off:
 * "often" is not "of ten", nor "debtor" "debt or".
 */
const SUSPECT_WORD = /\b(?:(?:the|shall)[a-z]{3,}|[a-z]{2,}(?:the|shall))\b/gi;
/** Captures a suspect word with its space. The lookahead lets pairs overlap: "pay the cheque". */
const SPACED_PAIR = /\b(?=((?:the|shall) [a-z]+|[a-z]+ (?:the|shall))\b)/g;
const WORD_BOUNDARY = /(?<=^(?:the|shall))|(?=(?:the|shall)$)/i;
const UNSPACED_CITATION = /\b(?:section|article)s?(?=\d)/g;

function splitWord(word: string): string {
  return word.replace(WORD_BOUNDARY, ' ');
}

function countOccurrences(phrases: string[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const phrase of phrases) counts.set(phrase, (counts.get(phrase) ?? 0) + 1);
  return counts;
}

/** Lists the suspect words that `text` prints more often with a space than without. */
function listJoinedWords(text: string): string[] {
  const wordCounts = countOccurrences(text.match(SUSPECT_WORD) ?? []);
  const pairCounts = countOccurrences(
    Array.from(text.matchAll(SPACED_PAIR), ([, pair = '']) => pair),
  );
  return [...wordCounts]
    .filter(([word, wordCount]) => (pairCounts.get(splitWord(word)) ?? 0) > wordCount)
    .map(([word]) => word);
}

/** Restores the spaces that a source omits in "thecheque", "Itshall" and "section138". */
export function repairWordSpacing(lines: SourceLine[]): SourceLine[] {
  const joinedWords = new Set(
    listJoinedWords(lines.map(({ text }) => text.toLowerCase()).join(' ')),
  );
  const repairText = (text: string): string =>
    text
      .replace(SUSPECT_WORD, (word) =>
        joinedWords.has(word.toLowerCase()) ? splitWord(word) : word,
      )
      .replace(UNSPACED_CITATION, '$& ');
  return lines.map((line) => ({
    ...line,
    text: repairText(line.text),
    cells: line.cells?.map((cell) => ({ ...cell, text: repairText(cell.text) })),
  }));
}
