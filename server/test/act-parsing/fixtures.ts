import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { parseAct } from '../../src/modules/act-parsing/parse-act.js';
import type { ParsedAct } from '../../src/modules/act-parsing/schemas.js';

export const FIRST_SECTION = '1. Short title.—This Act may be called the Ferries Act, 2020.';

export interface PdfLine {
  /** Digits between carets, as in "^1^[words]", are drawn as a raised footnote marker. */
  text: string;
  left?: number;
  /** Defaults to one paragraph below the previous line, or one line if `isWrapped`. */
  top?: number;
  isWrapped?: boolean;
  fontSize?: number;
  rotation?: number;
}

function drawLine(document: PDFKit.PDFDocument, line: PdfLine, top: number): void {
  const { text, fontSize = 11, rotation = 0 } = line;
  let left = line.left ?? 72;
  document.save().rotate(rotation, { origin: [left, top] });
  for (const [index, piece] of text.split('^').entries()) {
    const isMarker = index % 2 === 1;
    document.fontSize(isMarker ? 0.65 * fontSize : fontSize);
    document.text(piece, left, isMarker ? top - 4 : top, {
      lineBreak: false,
      baseline: 'alphabetic',
    });
    left += document.widthOfString(piece);
  }
  document.restore();
}

export function drawPdf(
  draw: (document: PDFKit.PDFDocument) => void,
  options: PDFKit.PDFDocumentOptions = {},
): Promise<Buffer> {
  const document = new PDFDocument({
    size: 'A4',
    autoFirstPage: false,
    font: 'Times-Roman',
    ...options,
  });
  draw(document);
  document.end();
  return buffer(document);
}

export function createPdf(
  pages: (string | PdfLine)[][],
  options?: PDFKit.PDFDocumentOptions,
): Promise<Buffer> {
  return drawPdf((document) => {
    for (const lines of pages) {
      document.addPage();
      let top = 60;
      for (const entry of lines) {
        const line = typeof entry === 'string' ? { text: entry } : entry;
        top = line.top ?? top + (line.isWrapped ? 13 : 20);
        drawLine(document, line, top);
      }
    }
  }, options);
}

export function parseBytes(bytes: Uint8Array): Promise<ParsedAct> {
  return parseAct({ bytes, fileName: '' });
}

export function parseLines(...lines: string[]): Promise<ParsedAct> {
  return parseBytes(Buffer.from(lines.join('\n')));
}

export function listNumbers(act: ParsedAct): string[] {
  return act.sections.map((section) => section.number);
}

export function listWarnings(act: ParsedAct): string[] {
  return act.warnings.map(({ code, sectionNumber }) => `${code} ${sectionNumber ?? ''}`.trim());
}
