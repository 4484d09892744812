import type { SourceLine } from '../layout/types.js';

/**
 * A word that starts or ends with "the" or "shall". Other short words are unsafe to split off:
 * "often" is not "of ten", nor "debtor" "debt or".
 */
const SUSPECT_WORD = /\b(?:(?:the|shall)[a-z]{3,}|[a-z]{2,}(?:the|shall))\b/gi;
const WORD_BOUNDARY = /(?<=^(?:the|shall))|(?=(?:the|shall)$)/i;
const UNSPACED_CITATION = /\b(?:section|article)s?(?=\d)/g;

function splitWord(word: string): string {
  return word.replace(WORD_BOUNDARY, ' ');
}

/** Lists the suspect words that `text` prints more often with a space than without. */
function listJoinedWords(text: string): string[] {
  const countPhrase = (phrase: string): number =>
    text.match(new RegExp(String.raw`\b${phrase}\b`, 'g'))?.length ?? 0;
  return [...new Set(text.match(SUSPECT_WORD))].filter(
    (word) => countPhrase(splitWord(word)) > countPhrase(word),
  );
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
