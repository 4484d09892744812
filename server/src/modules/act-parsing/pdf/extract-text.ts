import {
  getDocument,
  OPS,
  Util,
  VerbosityLevel,
  type PDFPageProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import { ActParseError } from '../errors.js';
import { MAX_ACT_PAGES } from '../limits.js';
import { errorMessages } from '../messages.js';
import type { TextRun } from './geometry.js';
import { repairLetterSpacing } from './letter-spacing.js';

export interface PdfText {
  /** Each page's runs, in the order in which the PDF draws them. */
  pages: TextRun[][];
  isOcrText: boolean;
}

const MAX_UPRIGHT_SLOPE = 0.1;
const INVISIBLE_RENDERING_MODE = 3;

/** PDF.js repairs a cut-off file in silence, which would lose the act's last pages. */
function isTruncated(bytes: Buffer): boolean {
  const endOffset = bytes.lastIndexOf('%%EOF');
  return endOffset < 0 || bytes.includes('endobj', endOffset);
}

async function readRuns(page: PDFPageProxy): Promise<TextRun[]> {
  const viewport = page.getViewport({ scale: 1 });
  const { items } = await page.getTextContent();
  return items.flatMap((item) => {
    if (!('str' in item) || item.str.trim() === '') return [];
    const [scaleX = 0, skewY = 0, , scaleY = 0, left = 0, baseline = 0] = Util.transform(
      viewport.transform,
      item.transform,
    ) as number[];
    // Watermarks run diagonally.
    if (Math.abs(skewY) > scaleX * MAX_UPRIGHT_SLOPE) return [];
    const fontSize = Math.round(Math.abs(scaleY) * 2) / 2;
    return [{ text: item.str, left, right: left + item.width, baseline, fontSize }];
  });
}

/** OCR software lays invisible text over the picture of each page. */
async function hasInvisibleText(page: PDFPageProxy): Promise<boolean> {
  const { fnArray, argsArray } = await page.getOperatorList();
  return fnArray.some(
    (operator, index) =>
      operator === OPS.setTextRenderingMode &&
      (argsArray[index] as number[])[0] === INVISIBLE_RENDERING_MODE,
  );
}

function convertLibraryError(cause: unknown): ActParseError {
  return cause instanceof Error && cause.name === 'PasswordException'
    ? new ActParseError('encrypted_pdf', errorMessages.encryptedPdf, { cause })
    : new ActParseError('damaged_pdf', errorMessages.damagedPdf, { cause });
}

export async function extractText(bytes: Uint8Array): Promise<PdfText> {
  if (isTruncated(Buffer.from(bytes)))
    throw new ActParseError('damaged_pdf', errorMessages.truncatedPdf);

  const loadingTask = getDocument({
    // PDF.js detaches the buffer that it is given.
    data: new Uint8Array(bytes),
    isEvalSupported: false,
    maxImageSize: 0,
    verbosity: VerbosityLevel.ERRORS,
  });
  try {
    const document = await loadingTask.promise;
    if (document.numPages > MAX_ACT_PAGES)
      throw new ActParseError('too_many_pages', errorMessages.tooManyPages);
    const pages: TextRun[][] = [];
    for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber += 1) {
      const page = await document.getPage(pageNumber);
      pages.push(await repairLetterSpacing(await readRuns(page), page));
    }
    const middlePage = await document.getPage(Math.ceil(document.numPages / 2));
    return { pages, isOcrText: await hasInvisibleText(middlePage) };
  } catch (error) {
    throw error instanceof ActParseError ? error : convertLibraryError(error);
  } finally {
    await loadingTask.destroy();
  }
}
