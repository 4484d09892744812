import type { ActDraft } from '../draft.js';
import { attachFootnotes } from '../layout/footnotes.js';
import { removeRunningHeaders } from '../layout/running-headers.js';
import { extractText } from '../pdf/extract-text.js';
import { findFootnoteArea } from '../pdf/footnote-area.js';
import { convertRowsToLines, measureBodyStyle } from '../pdf/lines.js';
import { separateMargins } from '../pdf/margins.js';
import { buildPhrases, buildRows } from '../pdf/rows.js';
import { checkTextLayer } from '../pdf/text-layer.js';
import { readLines } from '../structure/read-lines.js';

export async function readPdf(bytes: Uint8Array): Promise<ActDraft> {
  const { pages, isOcrText } = await extractText(bytes);
  const phrasePages = pages.map(buildPhrases);
  const warnings = checkTextLayer({ pages: phrasePages, isOcrText });

  const splitPages = separateMargins(removeRunningHeaders(phrasePages.map(buildRows)));
  const style = measureBodyStyle(splitPages.flatMap((page) => page.rows));
  const textPages = splitPages.map(({ rows, marginNotes }) => {
    const footnoteIndex = findFootnoteArea(rows, style.fontSize);
    return {
      lines: convertRowsToLines(rows.slice(0, footnoteIndex), marginNotes, style),
      footnoteLines: rows.slice(footnoteIndex).map((row) => row.text),
    };
  });
  return { ...readLines(attachFootnotes(textPages)), warnings };
}
