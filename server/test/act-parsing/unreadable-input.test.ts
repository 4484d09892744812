import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import {
  MAX_ACT_BYTES,
  MAX_ACT_PAGES,
  MAX_ACT_SECTIONS,
} from '../../src/modules/act-parsing/limits.js';
import { checkTextLayer } from '../../src/modules/act-parsing/pdf/text-layer.js';
import { createPdf, drawPdf, FIRST_SECTION, listWarnings, parseBytes } from './fixtures.js';

const LEGACY_FONT_PAGE = Array<string>(8).fill('bl vf/kfu;e dk laf{kIr uke ukSdk vf/kfu;e gS');

function createImage(): Promise<Buffer> {
  return sharp({ create: { width: 8, height: 8, channels: 3, background: 'grey' } })
    .jpeg()
    .toBuffer();
}

async function createScan(): Promise<Buffer> {
  const image = await createImage();
  return drawPdf((document) => document.addPage().image(image, 0, 0, { width: 595 }));
}

/** Overwrites the last match of `pattern` with text that is not valid in a PDF. */
async function createCorruptPdf(pattern: RegExp): Promise<Buffer> {
  const bytes = await createPdf([[FIRST_SECTION], [FIRST_SECTION]], { compress: false });
  const offset = [...bytes.toString('latin1').matchAll(pattern)].at(-1)?.index ?? 0;
  return bytes.fill(')', offset, offset + 2);
}

function checkPageText(text: string): unknown {
  const runs = [{ text: text.repeat(10), left: 0, right: 500, baseline: 100, fontSize: 10 }];
  return checkTextLayer({ pages: [runs], isOcrText: false }).warnings;
}

describe('refused input', () => {
  it.each<[string, string, () => Promise<Buffer> | Buffer | string]>([
    ['a scan', 'scanned_pdf', createScan],
    [
      'an encrypted PDF',
      'encrypted_pdf',
      () => createPdf([[FIRST_SECTION]], { userPassword: 'secret' }),
    ],
    [
      'a truncated PDF',
      'damaged_pdf',
      async () => (await createPdf([[FIRST_SECTION]])).subarray(0, -200),
    ],
    ['a PDF with a corrupt content stream', 'damaged_pdf', () => createCorruptPdf(/^BT$/gm)],
    ['a PDF with no structure', 'damaged_pdf', () => '%PDF-1.4\nnoise\n%%EOF'],
    ['a PDF in a legacy Hindi font', 'corrupt_text_layer', () => createPdf([LEGACY_FONT_PAGE])],
    [
      'a PDF of a form',
      'not_an_act',
      () => createPdf([['AFFIDAVIT', '1. That I am the applicant.', '2. That I live in Pune.']]),
    ],
    [
      'a policy with numbered headings',
      'not_an_act',
      () => '1. Our Service\nWe may change it at any time.\n2. Your Data\nIt is stored in Pune.',
    ],
    [
      'an invoice with a brand name in camel case',
      'not_an_act',
      () => createPdf([Array<string>(8).fill('QuickBoats invoice: two oars, one rope')]),
    ],
    [
      'too many pages',
      'too_many_pages',
      () => createPdf(Array<string[]>(MAX_ACT_PAGES + 1).fill([])),
    ],
    ['too many bytes', 'file_too_large', () => Buffer.alloc(MAX_ACT_BYTES + 1)],
    [
      'too many rows',
      'too_many_sections',
      () => `section,text\n${'1,Text.\n'.repeat(MAX_ACT_SECTIONS + 1)}`,
    ],
    ['a photograph', 'unsupported_format', createImage],
    ['white space', 'empty_file', () => ' \n'],
    ['UTF-16 text', 'invalid_encoding', () => Buffer.from(`\uFEFF${FIRST_SECTION}`, 'utf16le')],
    ['cut-off JSON', 'malformed_file', () => '[{"section": 1'],
    ['deeply nested JSON', 'malformed_file', () => '['.repeat(500) + ']'.repeat(500)],
    ['JSON without section keys', 'missing_columns', () => '[{"section,text": "1,Text"}]'],
    ['cut-off XML', 'malformed_file', () => '<akomaNtoso><act><body>'],
    [
      'deeply nested XML',
      'malformed_file',
      () => `<akomaNtoso>${'<p>'.repeat(500)}${'</p>'.repeat(500)}</akomaNtoso>`,
    ],
    ['a web page', 'not_an_act', () => '<!doctype html><p>Not found'],
  ])('refuses %s as %s', async (_, code, createInput) => {
    const bytes = Buffer.from(await createInput());

    await expect(parseBytes(bytes)).rejects.toMatchObject({ code });
  });
});

describe('text layer validation', () => {
  it('warns of a page with no text', async () => {
    const bytes = await createPdf([
      [FIRST_SECTION],
      [],
      ['2. Tolls.—The toll shall be ten rupees for each passenger.'],
    ]);

    expect(listWarnings(await parseBytes(bytes))).toEqual(['unreadable_page']);
  });

  it('leaves out a page in a legacy Hindi font, with a warning', async () => {
    const act = await parseBytes(await createPdf([[FIRST_SECTION], LEGACY_FONT_PAGE]));

    expect(act).toMatchObject({
      sections: [{ text: 'This Act may be called the Ferries Act, 2020.' }],
      warnings: [{ code: 'unreadable_page' }],
    });
  });

  it('warns of the invisible text that OCR adds', async () => {
    const bytes = await drawPdf((document) =>
      document.addPage().addContent('3 Tr').text(FIRST_SECTION),
    );

    expect(listWarnings(await parseBytes(bytes))).toEqual(['ocr_text']);
  });

  it('rejoins words that are set with wide letter spacing', async () => {
    const bytes = await drawPdf((document) =>
      document.addPage().text(FIRST_SECTION, { characterSpacing: 1.6 }),
    );

    expect((await parseBytes(bytes)).sections[0]?.text).toBe(
      'This Act may be called the Ferries Act, 2020.',
    );
  });

  it('refuses Devanagari whose conjuncts have come apart', () => {
    expect(() => checkPageText('केन् द्रीय सरकार द्व ारा दकया र् या है ')).toThrow('corrupt');
  });

  it('accepts well-formed Devanagari', () => {
    expect(checkPageText('केन्द्रीय सरकार द्वारा किया गया है ')).toEqual([]);
  });
});
