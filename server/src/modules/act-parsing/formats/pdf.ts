import type { ActDraft } from '../draft.js';
import { attachFootnotes } from '../layout/footnotes.js';
import { removeRunningHeaders } from '../layout/running-headers.js';
import { extractText } from '../pdf/extract-text.js';
import { findBodyFontSize, findFootnoteArea } from '../pdf/footnote-area.js';
import { convertRowsToLines, measureBodyStyle } from '../pdf/lines.js';
import { separateMargins } from '../pdf/margins.js';
import { buildPhrases, buildRows } from '../pdf/rows.js';
import { mergeTaggedRows } from '../pdf/tagged-rows.js';
import { checkTextLayer, repairPunctuation } from '../pdf/text-layer.js';
import { readLines } from '../structure/read-lines.js';

export async function readPdf(bytes: Uint8Array): Promise<ActDraft> {
  const { pages, isOcrText } = await extractText(bytes);
  const phrasePages = repairPunctuation(pages.map(buildPhrases));
  const { pages: readablePages, warnings } = checkTextLayer({ pages: phrasePages, isOcrText });

  const rowPages = removeRunningHeaders(readablePages.map(buildRows));
  const bodyFontSize = findBodyFontSize(rowPages.flat());
  const footnotePages = rowPages.map((rows) => rows.splice(findFootnoteArea(rows, bodyFontSize)));
  const bodyPages = separateMargins(rowPages);
  const style = measureBodyStyle(bodyPages.flatMap((page) => page.rows));

  const lines = attachFootnotes(
    bodyPages.map(({ rows, marginNotes }, index) => ({
      lines: convertRowsToLines(mergeTaggedRows(rows), marginNotes, style),
      footnoteLines: footnotePages[index]?.map((row) => row.text) ?? [],
    })),
  );
  return { ...readLines(lines), warnings };
}
