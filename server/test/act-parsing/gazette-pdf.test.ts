import { beforeAll, describe, expect, it } from 'vitest';
import type { ParsedAct } from '../../src/modules/act-parsing/schemas.js';
import { drawPdf, parseBytes } from './fixtures.js';

const TEXTS = [
  'This Act may be called the Ferries Act, 2020, and it shall come into force on such date as the Central Government may, by notification in the Official Gazette, appoint.',
  'No person shall ply a ferry for hire without a licence, unless the ferry is owned by a company registered under the Boats Act, 1999 and carries its employees only.',
  'Whoever plies a ferry without a licence shall be punished with fine which may extend to one thousand rupees, and the ferry shall be liable to confiscation.',
];

function drawSection(document: PDFKit.PDFDocument, number: number, top: number): void {
  document.fontSize(10).text(`${number}. ${TEXTS[number - 1]}`, 118, top, {
    width: 360,
    align: 'justify',
    indent: 24,
  });
}

function drawMarginNote(
  document: PDFKit.PDFDocument,
  text: string,
  left: number,
  top: number,
): void {
  document.fontSize(8).text(text, left, top + 1, { width: 52 });
}

describe('a Gazette PDF', () => {
  let act: ParsedAct;

  beforeAll(async () => {
    const bytes = await drawPdf((document) => {
      document.addPage();
      drawSection(document, 1, 100);
      drawSection(document, 2, 160);
      drawMarginNote(document, 'Short title', 486, 100);
      drawMarginNote(document, 'and extent.', 486, 114);
      drawMarginNote(document, 'Ferries not to ply', 486, 160);

      document
        .addPage()
        .fontSize(8)
        .text('2     THE GAZETTE OF INDIA EXTRAORDINARY     [Part II—', 122, 70);
      drawSection(document, 3, 140);
      drawMarginNote(document, 'without licence.', 58, 100);
      drawMarginNote(document, 'Penalty.', 58, 140);
      drawMarginNote(document, '9 of 1999.', 58, 152);
    });
    act = await parseBytes(bytes);
  });

  it('takes headings from alternating margins and across a page break', () => {
    expect(act.sections.map((section) => section.heading)).toEqual([
      'Short title and extent',
      'Ferries not to ply without licence',
      'Penalty',
    ]);
  });

  it('keeps margins and the running header out of the text', () => {
    expect(act.sections.map((section) => section.text)).toEqual(TEXTS);
  });

  it('keeps a marginal citation as a note', () => {
    expect(act.sections[2]?.amendmentNotes).toEqual(['9 of 1999.']);
  });
});
