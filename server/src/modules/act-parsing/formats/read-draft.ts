import path from 'node:path';
import { fileTypeFromBuffer } from 'file-type';
import { decodeText } from '../decode-text.js';
import type { ActDraft } from '../draft.js';
import { ActParseError } from '../errors.js';
import { errorMessages } from '../messages.js';
import { findHeader, readTable } from '../read-table.js';
import { readAkomaNtoso } from './akoma-ntoso.js';
import { readJson } from './json.js';
import { readPlainText } from './plain-text.js';
import { readRecords, SECTION_TABLE } from './records.js';

const JSON_START = /^(?:\{|\[\s*[[\]{"])/;

/** Chooses the reader by content, since pasted text has no name and a file's name may be wrong. */
export async function readDraft(bytes: Uint8Array, fileName: string): Promise<ActDraft> {
  const fileType = await fileTypeFromBuffer(bytes);
  if (fileType?.ext === 'pdf') {
    // PDF.js is slow to load, and the other formats do not need it.
    const { readPdf } = await import('./pdf.js');
    return readPdf(bytes);
  }
  // file-type mistakes UTF-16's byte-order mark for MPEG audio; decodeText names the real cause.
  if (fileType && fileType.ext !== 'xml' && !fileType.mime.startsWith('audio/')) {
    throw new ActParseError('unsupported_format', errorMessages.unsupportedFormat(fileType.ext));
  }

  const text = decodeText(bytes).trim();
  const extension = path.extname(fileName).toLowerCase();
  if (text === '') throw new ActParseError('empty_file', errorMessages.emptyFile);
  if (text.startsWith('<')) return readAkomaNtoso(text);
  if (JSON_START.test(text) || extension === '.json') return readJson(text);
  if (['.csv', '.tsv'].includes(extension) || findHeader(text, SECTION_TABLE))
    return readRecords(readTable(bytes, SECTION_TABLE));
  return readPlainText(text);
}
