import { randomUUID } from 'node:crypto';
import type { FormRow } from '../../db/schema/forms.js';
import { createFieldError } from '../../lib/api-error.js';
import { assertCompleteDocument, detectExtension } from '../../lib/file-content.js';
import type { Storage } from '../../lib/storage.js';
import { BYTES_PER_MEGABYTE } from '../../lib/uploads.js';
import { formMessages } from './messages.js';

export type FormFile = Pick<FormRow, 'fileId' | 'fileType' | 'sizeBytes'>;

export const MAX_FORM_BYTES = 20 * BYTES_PER_MEGABYTE;

export function getFileKey({ fileId, fileType }: FormFile): string {
  return `forms/${fileId}.${fileType}`;
}

/** The content decides the type. The file name and the declared MIME type are ignored. */
async function detectFileType(bytes: Buffer): Promise<FormFile['fileType']> {
  const fileType = await detectExtension(bytes);
  if (fileType === 'cfb') throw createFieldError('file', formMessages.legacyWordFile);
  if (fileType !== 'pdf' && fileType !== 'docx') {
    throw createFieldError('file', formMessages.unsupportedFile);
  }
  assertCompleteDocument(bytes, fileType);
  return fileType;
}

export async function storeFormFile(storage: Storage, bytes: Buffer): Promise<FormFile> {
  const file = {
    fileId: randomUUID(),
    fileType: await detectFileType(bytes),
    sizeBytes: bytes.length,
  };
  await storage.save(getFileKey(file), bytes);
  return file;
}
