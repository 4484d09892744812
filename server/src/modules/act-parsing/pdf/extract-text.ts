import { setImmediate } from 'node:timers/promises';
import {
  getDocument,
  GlobalWorkerOptions,
  OPS,
  Util,
  VerbosityLevel,
  type PDFDocumentLoadingTask,
  type PDFDocumentProxy,
  type PDFPageProxy,
} from 'pdfjs-dist/legacy/build/pdf.min.mjs';
import { ActParseError } from '../errors.js';
import { MAX_ACT_PAGES } from '../limits.js';
import { errorMessages } from '../messages.js';
import { addCellTags, type MarkedRun } from './cell-tags.js';
import type { TextRun } from './geometry.js';
import { repairLetterSpacing } from './letter-spacing.js';

export interface PdfText {
  /** Each page's runs, in the order in which the PDF draws them. */
  pages: TextRun[][];
  isOcrText: boolean;
}

const MAX_UPRIGHT_SLOPE = 0.1;
const INVISIBLE_RENDERING_MODE = 3;
const PREFETCH_ERROR_NAMES = ['XRefEntryException', 'FormatError', 'ParserEOFException'];

// The minified builds save memory, because tsx makes a source map of each at every start.
GlobalWorkerOptions.workerSrc = 'pdfjs-dist/legacy/build/pdf.worker.min.mjs';

/** PDF.js repairs a cut-off file in silence, which would lose the act's last pages. */
function isTruncated(bytes: Buffer): boolean {
  const endOffset = bytes.lastIndexOf('%%EOF');
  return endOffset < 0 || bytes.includes('endobj', endOffset);
}

async function readRuns(page: PDFPageProxy): Promise<TextRun[]> {
  const viewport = page.getViewport({ scale: 1 });
  const { items } = await page.getTextContent({ includeMarkedContent: true });
  const openIds: (string | undefined)[] = [];
  const runs = items.flatMap((item): MarkedRun[] => {
    if (!('str' in item)) {
      if (item.type === 'endMarkedContent') openIds.pop();
      else openIds.push(item.id);
      return [];
    }
    if (item.str.trim() === '') return [];
    const [scaleX = 0, skewY = 0, , scaleY = 0, left = 0, baseline = 0] = Util.transform(
      viewport.transform,
      item.transform,
    ) as number[];
    // Watermarks run diagonally.
    if (Math.abs(skewY) > scaleX * MAX_UPRIGHT_SLOPE) return [];
    const fontSize = Math.round(Math.abs(scaleY) * 2) / 2;
    const contentId = openIds.findLast(Boolean) ?? '';
    return [{ text: item.str, left, right: left + item.width, baseline, fontSize, contentId }];
  });
  return addCellTags(runs, page);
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

async function readPages(
  textDocument: PDFDocumentProxy,
  drawingDocument: PDFDocumentProxy,
): Promise<PdfText> {
  const pageCount = textDocument.numPages;
  if (pageCount > MAX_ACT_PAGES)
    throw new ActParseError('too_many_pages', errorMessages.tooManyPages);
  const pages: TextRun[][] = [];
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber += 1) {
    const runs = await readRuns(await textDocument.getPage(pageNumber));
    pages.push(await repairLetterSpacing(runs, () => drawingDocument.getPage(pageNumber)));
  }
  const middlePage = await drawingDocument.getPage(Math.ceil(pageCount / 2));
  return { pages, isOcrText: await hasInvisibleText(middlePage) };
}

function openDocument(
  bytes: Uint8Array,
  options: { stopAtErrors?: boolean; maxImageSize?: number },
): PDFDocumentLoadingTask {
  return getDocument({
    // PDF.js detaches the buffer that it is given.
    data: new Uint8Array(bytes),
    isEvalSupported: false,
    verbosity: VerbosityLevel.ERRORS,
    ...options,
  });
}

/**
 * PDF.js prefetches page objects without a rejection handler, so a corrupt one would end the
 * process. The same error reaches `getPage`, which reports it.
 */
function ignorePrefetchRejection(reason: unknown): void {
  if (!(reason instanceof Error && PREFETCH_ERROR_NAMES.includes(reason.name))) throw reason;
}

export async function extractText(bytes: Uint8Array): Promise<PdfText> {
  if (isTruncated(Buffer.from(bytes)))
    throw new ActParseError('damaged_pdf', errorMessages.truncatedPdf);

  // Without `stopAtErrors` a corrupt page is cut short in silence. With it, a skipped image is an
  // error too, so drawing operators come from a second document.
  const textTask = openDocument(bytes, { stopAtErrors: true });
  const drawingTask = openDocument(bytes, { maxImageSize: 0 });
  process.on('unhandledRejection', ignorePrefetchRejection);
  try {
    return await readPages(...(await Promise.all([textTask.promise, drawingTask.promise])));
  } catch (error) {
    throw error instanceof ActParseError ? error : convertLibraryError(error);
  } finally {
    await Promise.all([textTask.destroy(), drawingTask.destroy()]);
    // Node reports unhandled rejections only once the microtask queue is empty.
    await setImmediate();
    process.off('unhandledRejection', ignorePrefetchRejection);
  }
}
