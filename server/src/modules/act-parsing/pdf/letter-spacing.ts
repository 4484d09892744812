import { OPS, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.min.mjs';
import type { TextRun } from './geometry.js';

/** A glyph, or a number that moves the next one. */
type ShownItem = { unicode: string } | number;

const ISOLATED_LETTER = /[a-z] [b-w] [a-z]/;
const SPLIT_SECTION_NUMBER = /^\d+ \d+ ?[A-Z]* \./;
const MAX_WORD_LENGTH = 18;
const MIN_SPACE_SHARE = 0.14;

async function readDrawnText(page: PDFPageProxy): Promise<string> {
  const { fnArray, argsArray } = await page.getOperatorList();
  return fnArray
    .flatMap((operator, index) =>
      operator === OPS.showText ? (argsArray[index] as [ShownItem[]])[0] : [],
    )
    .map((item) => (typeof item === 'number' ? '' : item.unicode))
    .join('');
}

/**
 * PDF.js takes wide letter spacing for word gaps ("Tru stee ca n not"). On a page that shows this,
 * each run is respaced to match the space glyphs that the page really draws.
 */
export async function repairLetterSpacing(
  runs: TextRun[],
  loadPage: () => Promise<PDFPageProxy>,
): Promise<TextRun[]> {
  const hasIsolatedLetter = runs.some((run) => ISOLATED_LETTER.test(run.text));
  const needsRepair = (run: TextRun): boolean =>
    hasIsolatedLetter || SPLIT_SECTION_NUMBER.test(run.text);
  if (!runs.some(needsRepair)) return runs;

  const drawnText = await readDrawnText(await loadPage());
  const compactText = drawnText.replace(/\s/g, '');
  // Some PDFs draw no space glyphs, and there the gaps are the only word breaks.
  if (compactText.length > (1 - MIN_SPACE_SHARE) * drawnText.length) return runs;

  const offsets = Array.from(drawnText.matchAll(/\S/g), (match) => match.index);
  let searchStart = 0;

  return runs.map((run) => {
    const characters = run.text.replace(/\s/g, '');
    const start = compactText.indexOf(characters, searchStart);
    if (start < 0) return run;
    searchStart = start + characters.length;
    const words = drawnText.slice(offsets[start], offsets[searchStart]).trim().split(/\s+/);
    const hasMergedWords = words.some(
      (word) => word.replace(/\P{L}.*/u, '').length > MAX_WORD_LENGTH,
    );
    return hasMergedWords || !needsRepair(run) ? run : { ...run, text: words.join(' ') };
  });
}
