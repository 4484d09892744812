import { describe, expect, it } from 'vitest';
import { drawPdf, FIRST_SECTION, parseBytes } from './fixtures.js';

/** In a cell, "\n" wraps a line, "¶" starts a paragraph and "~" is a gap widened by justification. */
type TableRow = string[];

const FULL_WIDTH_SECTION = `${FIRST_SECTION} It extends to the whole of India.`;
const COLUMN_LEFTS = [72, 250, 400];
const LINE_HEIGHT = 13;
const JUSTIFIED_GAP = 12;

function drawLine(document: PDFKit.PDFDocument, line: string, start: number, top: number): void {
  let left = start;
  for (const phrase of line.split('~')) {
    document.text(phrase, left, top, { lineBreak: false });
    left += document.widthOfString(phrase) + JUSTIFIED_GAP;
  }
}

/** Draws cell by cell, as a word processor does. */
function drawTable(document: PDFKit.PDFDocument, rows: TableRow[], isTagged: boolean): void {
  const table = document.struct(isTagged ? 'Table' : 'Div');
  document.addStructure(table);
  let rowTop = 140;
  for (const row of rows) {
    const cells = row.map((cell, columnIndex) => {
      let top = rowTop;
      const paragraphs = cell.split('¶').map((paragraph) =>
        document.struct('P', {}, () => {
          for (const line of paragraph.split('\n')) {
            drawLine(document, line, COLUMN_LEFTS[columnIndex] ?? 0, top);
            top += LINE_HEIGHT;
          }
        }),
      );
      return document.struct('TD', {}, paragraphs);
    });
    table.add(document.struct('TR', {}, cells));
    rowTop += LINE_HEIGHT * Math.max(...row.map((cell) => cell.split(/[\n¶]/).length));
  }
  table.end();
}

async function readScheduleLines(pages: TableRow[][], isTagged: boolean): Promise<string[]> {
  const bytes = await drawPdf(
    (document) => {
      for (const [index, rows] of pages.entries()) {
        document.addPage().fontSize(11);
        if (index === 0) document.text(FULL_WIDTH_SECTION, 72, 60).text('THE SCHEDULE', 72, 100);
        drawTable(document, rows, isTagged);
      }
    },
    { tagged: isTagged },
  );
  return (await parseBytes(bytes)).schedules.flatMap(({ text }) => text.split('\n'));
}

describe('a tagged table', () => {
  const readLines = (...pages: TableRow[][]): Promise<string[]> => readScheduleLines(pages, true);

  it('separates cells that almost touch', async () => {
    const lines = await readLines([
      ['Vehicle', 'Toll'],
      ['For a cart drawn by two large bullocks.', 'Ten rupees.'],
    ]);

    expect(lines[1]).toBe('For a cart drawn by two large bullocks. | Ten rupees.');
  });

  it('keeps a wrapped line that starts with a number in its cell', async () => {
    expect(await readLines([['1. Under the Tolls Act,\n1851 (8 of 1851).', 'One year.']])).toEqual([
      '1. Under the Tolls Act, 1851 (8 of 1851). | One year.',
    ]);
  });

  it('separates rows that start in lower case', async () => {
    expect(
      await readLines([
        ['Wheat', 'Ten rupees'],
        ['other grain', 'five rupees'],
      ]),
    ).toEqual(['Wheat | Ten rupees', 'other grain | five rupees']);
  });

  it("joins an entry's number to the cell that it numbers", async () => {
    expect(await readLines([['7.', 'For a cart.', 'Ten rupees.']])).toEqual([
      '7. For a cart. | Ten rupees.',
    ]);
  });

  it('pairs the entries that share one row', async () => {
    expect(await readLines([['For a cart.¶For a horse.', 'Ten rupees.¶Two rupees.']])).toEqual([
      'For a cart. | Ten rupees.',
      'For a horse. | Two rupees.',
    ]);
  });

  it('joins a row across a page break', async () => {
    expect(
      await readLines(
        [['For a cart drawn by', 'Ten rupees for']],
        [['two bullocks or buffaloes.', 'each single crossing.']],
      ),
    ).toEqual([
      'For a cart drawn by two bullocks or buffaloes. | Ten rupees for each single crossing.',
    ]);
  });

  it('keeps the paragraphs of prose that is only laid out in a table', async () => {
    expect(await readLines([['1.', 'A toll is due:¶Provided that children are exempt.']])).toEqual([
      '1. A toll is due:',
      'Provided that children are exempt.',
    ]);
  });
});

describe('an untagged table', () => {
  const readLines = (...pages: TableRow[][]): Promise<string[]> => readScheduleLines(pages, false);
  const OFFENCES = [
    'Evading a toll',
    'Overloading a boat',
    'Plying at night',
    'Refusing a fare',
    'Damaging a pier',
  ];

  it('does not split a justified line into cells', async () => {
    const rows = [1, 2, 3].map((number) => [
      `${number}. On~a promissory~note\nor bond.`,
      'Three years.',
    ]);

    expect((await readLines(rows))[0]).toBe('1. On a promissory note or bond. | Three years.');
  });

  it('starts a row at the next lettered clause', async () => {
    expect(
      await readLines([
        ['(a) for a cart', 'ten rupees;'],
        ['(b) for a horse', 'two rupees.'],
      ]),
    ).toEqual(['(a) for a cart | ten rupees;', '(b) for a horse | two rupees.']);
  });

  it('keeps the words with which every page ends', async () => {
    const pages = OFFENCES.map((offence) => [[offence, 'Imprisonment for a year\nand fine.']]);

    expect(await readLines(...pages)).toEqual(
      OFFENCES.map((offence) => `${offence} | Imprisonment for a year and fine.`),
    );
  });

  it('removes the column numbers that every page repeats', async () => {
    const pages = OFFENCES.map((offence) => [
      ['1', '2', '3'],
      [offence, 'Imprisonment for a year.', 'Bailable.'],
    ]);

    expect((await readLines(...pages)).filter((line) => line === '1 | 2 | 3')).toHaveLength(1);
  });
});
