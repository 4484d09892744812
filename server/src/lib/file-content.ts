import { createFieldError } from './api-error.js';
import { commonMessages } from './messages.js';

const PDF_END_MARKER = '%%EOF';
// An object's number or `xref` at the start, or the end of an object anywhere.
const PDF_SYNTAX = /^\s*[\dx]|endobj/;
const ZIP_END_RECORD_SIGNATURE = 'PK\x05\x06';
const ZIP_END_RECORD_BYTES = 22;
const ZIP_END_RECORD_SEARCH_BYTES = 4096;

/** Returns the usual extension of the content's format, or '' if the format is unknown. */
export async function detectExtension(bytes: Buffer): Promise<string> {
  const { fileTypeFromBuffer } = await import('file-type');
  // file-type throws when a structure that it reads extends past the end of the file.
  const fileType = await fileTypeFromBuffer(bytes).catch(() => {
    throw createFieldError('file', commonMessages.fileIncomplete);
  });
  return fileType?.ext ?? '';
}

/**
 * Each incremental update of a PDF has its own end marker, so PDF syntax after the last marker
 * means truncation. Other trailing bytes are harmless: some web servers append HTML or padding.
 */
function isCompletePdf(bytes: Buffer): boolean {
  const markerIndex = bytes.lastIndexOf(PDF_END_MARKER);
  if (markerIndex === -1) return false;
  return !PDF_SYNTAX.test(bytes.toString('latin1', markerIndex + PDF_END_MARKER.length));
}

function isCompleteZip(bytes: Buffer): boolean {
  const tail = bytes.subarray(-ZIP_END_RECORD_SEARCH_BYTES);
  const recordIndex = tail.lastIndexOf(ZIP_END_RECORD_SIGNATURE);
  return recordIndex !== -1 && recordIndex + ZIP_END_RECORD_BYTES <= tail.length;
}

export function assertCompleteDocument(bytes: Buffer, fileType: 'pdf' | 'docx'): void {
  const isComplete = fileType === 'pdf' ? isCompletePdf(bytes) : isCompleteZip(bytes);
  if (!isComplete) throw createFieldError('file', commonMessages.fileIncomplete);
}
