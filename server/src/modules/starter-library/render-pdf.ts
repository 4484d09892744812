import pdfmake from 'pdfmake';
import type { Content, ContentText, TableCell } from 'pdfmake/interfaces.js';
import type { Block, FormDefinition } from './forms/types.js';
import { CHECKBOX, COLORS, expandBlanks, FONT_SIZES, FOOTER_TEXT, LAYOUT } from './typesetting.js';

/** Every PDF reader has the standard fonts, so the files embed none and stay small. */
const TIMES_FONTS = {
  normal: 'Times-Roman',
  bold: 'Times-Bold',
  italics: 'Times-Italic',
  bolditalics: 'Times-BoldItalic',
};

const TABLE_LAYOUT = {
  hLineWidth: () => 0.5,
  vLineWidth: () => 0.5,
  hLineColor: COLORS.rule,
  vLineColor: COLORS.rule,
  paddingTop: () => 0,
  paddingBottom: () => 0,
};

pdfmake.setFonts({ Times: TIMES_FONTS });
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy((path) => Object.values(TIMES_FONTS).includes(path));

function renderText(text: string): ContentText {
  return {
    text: expandBlanks(text).map((span) => ({ text: span.text, style: span.isHint ? 'hint' : [] })),
    marginBottom: LAYOUT.blockSpacing / 2,
  };
}

function renderRuledRows(labels: string[], labelWidth: number): Content {
  const body = labels.map((label): TableCell[] => [
    { text: label, lineHeight: 1, marginTop: LAYOUT.rowHeight - FONT_SIZES.body },
    { text: '', border: [false, false, false, true] },
  ]);
  return {
    table: { widths: [labelWidth, '*'], heights: LAYOUT.rowHeight, body },
    layout: { ...TABLE_LAYOUT, defaultBorder: false, paddingLeft: () => 0, paddingRight: () => 0 },
    marginBottom: LAYOUT.blockSpacing,
  };
}

function renderTable(columns: string[], rowCount: number): Content {
  const header = columns.map((text) => ({
    text,
    bold: true,
    fillColor: COLORS.tableHeader,
    marginTop: 5,
  }));
  const emptyRows = Array.from({ length: rowCount }, () => columns.map(() => ''));
  return {
    table: {
      widths: columns.map(() => '*'),
      heights: (rowIndex) => (rowIndex === 0 ? 'auto' : LAYOUT.tableRowHeight),
      body: [header, ...emptyRows],
    },
    layout: TABLE_LAYOUT,
    unbreakable: true,
    marginBottom: LAYOUT.blockSpacing,
  };
}

function renderSignatures(labels: string[]): Content {
  return {
    columns: labels.map((label) => ({
      table: {
        widths: ['*'],
        body: [
          [{ text: label, style: 'caption', marginTop: 4, border: [false, true, false, false] }],
        ],
      },
      layout: TABLE_LAYOUT,
    })),
    columnGap: LAYOUT.signatureGap,
    marginTop: LAYOUT.signatureHeight,
    unbreakable: true,
  };
}

function renderBlock(block: Block): Content {
  switch (block.kind) {
    case 'title':
    case 'centered':
      return { text: block.text, style: block.kind };
    case 'heading':
      return {
        text: block.text,
        style: 'heading',
        pageBreak: block.startsPage ? 'before' : undefined,
      };
    case 'paragraph':
      return { ...renderText(block.text), marginTop: LAYOUT.blockSpacing };
    case 'clauses':
      return { ol: block.items.map(renderText), marginTop: LAYOUT.blockSpacing };
    case 'checklist':
      return block.items.map((item) => ({
        columns: [{ text: CHECKBOX, width: LAYOUT.listIndent }, renderText(item)],
      }));
    case 'fields':
      return renderRuledRows(block.labels, LAYOUT.labelWidth);
    case 'lines':
      return renderRuledRows(Array<string>(block.lineCount).fill(''), 0);
    case 'table':
      return renderTable(block.columns, block.rowCount);
    case 'signatures':
      return renderSignatures(block.labels);
  }
}

export function renderPdf(form: FormDefinition): Promise<Buffer> {
  return pdfmake
    .createPdf({
      info: { title: form.title },
      language: 'en-IN',
      pageSize: 'A4',
      pageMargins: LAYOUT.pageMargin,
      content: form.blocks.map(renderBlock),
      footer: (pageNumber, pageCount) => ({
        text: `${FOOTER_TEXT} Page ${pageNumber} of ${pageCount}`,
        style: 'caption',
        marginTop: LAYOUT.rowHeight,
      }),
      defaultStyle: { font: 'Times', fontSize: FONT_SIZES.body, lineHeight: 1.7 },
      styles: {
        title: { fontSize: FONT_SIZES.title, bold: true, alignment: 'center' },
        centered: { italics: true, alignment: 'center' },
        heading: { bold: true, marginTop: LAYOUT.blockSpacing },
        hint: { fontSize: FONT_SIZES.small, italics: true, color: COLORS.hint },
        caption: { fontSize: FONT_SIZES.small, alignment: 'center', color: COLORS.hint },
      },
    })
    .getBuffer();
}
