import {
  Document,
  Footer,
  Packer,
  PageNumber,
  Paragraph,
  Tab,
  Table,
  TableBorders,
  TableCell,
  TableRow,
  TextRun,
  type IStylesOptions,
  type ITableBordersOptions,
} from 'docx';
import type { Block, FormDefinition } from './forms/types.js';
import { CHECKBOX, COLORS, expandBlanks, FONT_SIZES, FOOTER_TEXT, LAYOUT } from './typesetting.js';

/** DOCX measures lengths in twentieths of a point, and font sizes in half points. */
const TWIPS_PER_POINT = 20;
const HALF_POINTS_PER_POINT = 2;

const RULE = { style: 'single', size: 4, color: COLORS.rule } as const;
const BLOCK_SPACING = LAYOUT.blockSpacing * TWIPS_PER_POINT;
const LIST_INDENT = LAYOUT.listIndent * TWIPS_PER_POINT;
const LIST_ITEM_FORMAT = {
  indent: { left: LIST_INDENT, hanging: LIST_INDENT },
  spacing: { before: BLOCK_SPACING / 2 },
};
const SMALL_TEXT = { size: FONT_SIZES.small * HALF_POINTS_PER_POINT, color: COLORS.hint };

const STYLES: IStylesOptions = {
  default: {
    document: {
      run: {
        font: 'Times New Roman',
        size: FONT_SIZES.body * HALF_POINTS_PER_POINT,
        language: { value: 'en-IN' },
      },
    },
    title: {
      run: { bold: true, size: FONT_SIZES.title * HALF_POINTS_PER_POINT },
      paragraph: { alignment: 'center', spacing: { after: BLOCK_SPACING / 2 } },
    },
    heading1: {
      run: { bold: true },
      paragraph: { keepNext: true, spacing: { before: BLOCK_SPACING, after: BLOCK_SPACING / 4 } },
    },
  },
};

function renderText(text: string): TextRun[] {
  return expandBlanks(text).map(
    (span) =>
      new TextRun(span.isHint ? { text: span.text, italics: true, ...SMALL_TEXT } : span.text),
  );
}

function renderCaption(parts: string[]): Paragraph {
  return new Paragraph({
    alignment: 'center',
    children: parts.map((part) => new TextRun({ children: [part], ...SMALL_TEXT })),
  });
}

function createSpacer(height: number): Paragraph {
  return new Paragraph({ spacing: { line: height * TWIPS_PER_POINT, lineRule: 'exact' } });
}

function createRow(cells: TableCell[], minHeight: number): TableRow {
  return new TableRow({
    children: cells,
    cantSplit: true,
    height: { value: minHeight * TWIPS_PER_POINT, rule: 'atLeast' },
  });
}

/** Ends with a spacer, because Word joins two tables that have no paragraph between them. */
function createTable(
  rows: TableRow[],
  columnWidths: number[],
  borders: ITableBordersOptions = TableBorders.NONE,
): [Table, Paragraph] {
  const table = new Table({
    rows,
    borders,
    layout: 'fixed',
    width: { size: LAYOUT.contentWidth * TWIPS_PER_POINT, type: 'dxa' },
    columnWidths: columnWidths.map((width) => Math.round(width * TWIPS_PER_POINT)),
  });
  return [table, createSpacer(LAYOUT.blockSpacing)];
}

function createRuledCell(): TableCell {
  return new TableCell({ children: [], verticalAlign: 'bottom', borders: { bottom: RULE } });
}

function renderFields(labels: string[]): (Table | Paragraph)[] {
  const rows = labels.map((label) => {
    const labelCell = new TableCell({ children: [new Paragraph(label)], verticalAlign: 'bottom' });
    return createRow([labelCell, createRuledCell()], LAYOUT.rowHeight);
  });
  return createTable(rows, [LAYOUT.labelWidth, LAYOUT.contentWidth - LAYOUT.labelWidth]);
}

function renderLines(lineCount: number): (Table | Paragraph)[] {
  const rows = Array.from({ length: lineCount }, () =>
    createRow([createRuledCell()], LAYOUT.rowHeight),
  );
  return createTable(rows, [LAYOUT.contentWidth]);
}

function renderTable(columns: string[], rowCount: number): (Table | Paragraph)[] {
  const cellFormat = { verticalAlign: 'center', margins: { left: BLOCK_SPACING / 2 } } as const;
  const headerCells = columns.map(
    (text) =>
      new TableCell({
        ...cellFormat,
        children: [new Paragraph({ children: [new TextRun({ text, bold: true })] })],
        shading: { fill: COLORS.tableHeader },
      }),
  );
  const emptyRows = Array.from({ length: rowCount }, () =>
    createRow(
      columns.map(() => new TableCell({ ...cellFormat, children: [] })),
      LAYOUT.tableRowHeight,
    ),
  );
  return createTable(
    [createRow(headerCells, LAYOUT.rowHeight), ...emptyRows],
    columns.map(() => LAYOUT.contentWidth / columns.length),
    {
      top: RULE,
      bottom: RULE,
      left: RULE,
      right: RULE,
      insideHorizontal: RULE,
      insideVertical: RULE,
    },
  );
}

function renderSignatures(labels: string[]): (Table | Paragraph)[] {
  const { contentWidth, signatureGap } = LAYOUT;
  const signatureWidth = (contentWidth + signatureGap) / labels.length - signatureGap;
  // An empty column precedes every signature except the first.
  const columnWidths = labels.flatMap(() => [signatureGap, signatureWidth]).slice(1);
  const cells = labels
    .flatMap((label) => [
      new TableCell({ children: [] }),
      new TableCell({ children: [renderCaption([label])], borders: { top: RULE } }),
    ])
    .slice(1);
  return [
    createSpacer(LAYOUT.signatureHeight),
    ...createTable([createRow(cells, FONT_SIZES.body)], columnWidths),
  ];
}

function renderBlock(block: Block, blockIndex: number): (Table | Paragraph)[] {
  switch (block.kind) {
    case 'title':
      return [new Paragraph({ text: block.text, heading: 'Title' })];
    case 'centered':
      return [
        new Paragraph({
          alignment: 'center',
          children: [new TextRun({ text: block.text, italics: true })],
        }),
      ];
    case 'heading':
      return [
        new Paragraph({ text: block.text, heading: 'Heading1', pageBreakBefore: block.startsPage }),
      ];
    case 'paragraph':
      return [
        new Paragraph({ children: renderText(block.text), spacing: { before: BLOCK_SPACING } }),
      ];
    case 'clauses':
      return block.items.map(
        (item) =>
          new Paragraph({
            ...LIST_ITEM_FORMAT,
            children: renderText(item),
            numbering: { reference: 'clauses', level: 0, instance: blockIndex },
          }),
      );
    case 'checklist':
      return block.items.map(
        (item) =>
          new Paragraph({
            ...LIST_ITEM_FORMAT,
            children: [new TextRun({ children: [CHECKBOX, new Tab()] }), ...renderText(item)],
          }),
      );
    case 'fields':
      return renderFields(block.labels);
    case 'lines':
      return renderLines(block.lineCount);
    case 'table':
      return renderTable(block.columns, block.rowCount);
    case 'signatures':
      return renderSignatures(block.labels);
  }
}

export function renderDocx(form: FormDefinition): Promise<Buffer> {
  const margin = LAYOUT.pageMargin * TWIPS_PER_POINT;
  const footer = renderCaption([
    `${FOOTER_TEXT} Page `,
    PageNumber.CURRENT,
    ' of ',
    PageNumber.TOTAL_PAGES,
  ]);
  const document = new Document({
    title: form.title,
    creator: 'Pairvi',
    lastModifiedBy: 'Pairvi',
    styles: STYLES,
    numbering: {
      config: [{ reference: 'clauses', levels: [{ level: 0, format: 'decimal', text: '%1.' }] }],
    },
    sections: [
      {
        properties: {
          page: { margin: { top: margin, right: margin, bottom: margin, left: margin } },
        },
        footers: { default: new Footer({ children: [footer] }) },
        children: form.blocks.flatMap(renderBlock),
      },
    ],
  });
  return Packer.toBuffer(document);
}
