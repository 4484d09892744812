import JSZip from 'jszip';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.min.mjs';
import { describe, expect, it } from 'vitest';
import { STARTER_FORMS } from '../../src/modules/starter-library/forms/index.js';
import type { Block } from '../../src/modules/starter-library/forms/types.js';
import { renderDocx } from '../../src/modules/starter-library/render-docx.js';
import { renderPdf } from '../../src/modules/starter-library/render-pdf.js';
import { expandBlanks } from '../../src/modules/starter-library/typesetting.js';

function listTexts(block: Block): string[] {
  if ('text' in block) return [block.text];
  if ('items' in block) return block.items;
  if ('labels' in block) return block.labels;
  return 'columns' in block ? block.columns : [];
}

/** Drops blanks, line breaks and the clause numbers that a PDF stores inside the text. */
function keepLetters(text: string): string {
  return text.replace(/\P{L}/gu, '');
}

function findMissingTexts(blocks: Block[], renderedText: string): string[] {
  const renderedCharacters = keepLetters(renderedText);
  return blocks
    .flatMap(listTexts)
    .filter((text) => !renderedCharacters.includes(keepLetters(text)));
}

async function readPdfPages(bytes: Buffer): Promise<string[]> {
  const document = await getDocument({ data: new Uint8Array(bytes), verbosity: 0 }).promise;
  return Promise.all(
    Array.from({ length: document.numPages }, async (_, pageIndex) => {
      const { items } = await (await document.getPage(pageIndex + 1)).getTextContent();
      return items.map((item) => ('str' in item ? item.str : '')).join('');
    }),
  );
}

async function readDocxText(bytes: Buffer): Promise<string> {
  const archive = await JSZip.loadAsync(bytes);
  const xml = await archive.file('word/document.xml')?.async('text');
  return (xml ?? '').replace(/<[^>]+>|&\w+;/g, '');
}

describe.each(STARTER_FORMS)('the form $title', (form) => {
  it('has all its text in the PDF', async () => {
    const pages = await readPdfPages(await renderPdf(form));

    expect(findMissingTexts(form.blocks, pages.join(''))).toEqual([]);
  });

  it('breaks PDF pages only where the definition says', async () => {
    const pageBreaks = form.blocks.filter((block) => block.kind === 'heading' && block.startsPage);

    expect(await readPdfPages(await renderPdf(form))).toHaveLength(pageBreaks.length + 1);
  });

  it('has all its text in the DOCX', async () => {
    const text = await readDocxText(await renderDocx(form));

    expect(findMissingTexts(form.blocks, text)).toEqual([]);
  });
});

describe('expandBlanks', () => {
  it('replaces a marker with a blank and its hint', () => {
    expect(expandBlanks('I, [full name], agree')).toEqual([
      { text: 'I, ', isHint: false },
      { text: expect.stringMatching(/^_+$/), isHint: false },
      { text: ' (full name)', isHint: true },
      { text: ', agree', isHint: false },
    ]);
  });
});
