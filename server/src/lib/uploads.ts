import { unescape } from 'node:querystring';
import type { Multipart } from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import { ApiError, createFieldError } from './api-error.js';
import { commonMessages, validationMessages } from './messages.js';
import { findUnstorableText } from './text.js';
import { createValidationError } from './validation.js';

export interface Upload {
  bytes: Buffer;
  fileName: string;
  fields: Record<string, string>;
}

export const BYTES_PER_MEGABYTE = 1024 * 1024;

const FILE_FIELD = 'file';
const PART_LIMITS = { files: 1, fields: 20, fieldSize: 16 * 1024 };

async function collectParts(parts: AsyncIterable<Multipart>): Promise<Upload | undefined> {
  const fields: Upload['fields'] = {};
  let file: Omit<Upload, 'fields'> | undefined;
  for await (const part of parts) {
    if (part.type === 'field') {
      // OpenAPI clients send a list as repeated fields, which become one comma-separated value.
      fields[part.fieldname] = [fields[part.fieldname], String(part.value)].filter(Boolean).join();
      continue;
    }
    // React Native percent-encodes the file name.
    file = { bytes: await part.toBuffer(), fileName: unescape(part.filename ?? '') };
  }
  return file && { ...file, fields };
}

/** Reads a multipart body into memory. Its one file may have any field name; errors say `file`. */
export async function readUpload(
  request: FastifyRequest,
  { maxBytes }: { maxBytes: number },
): Promise<Upload> {
  if (!request.isMultipart()) throw createFieldError(FILE_FIELD, commonMessages.fileRequired);

  const parts = request.parts({ limits: { ...PART_LIMITS, fileSize: maxBytes } });
  const upload = await collectParts(parts).catch((error: unknown) => {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) {
      const message = commonMessages.fileTooLarge(Math.round(maxBytes / BYTES_PER_MEGABYTE));
      throw new ApiError(413, 'file_too_large', message, { [FILE_FIELD]: message });
    }
    // The parser reports a malformed or truncated body as a plain Error.
    throw createFieldError(FILE_FIELD, commonMessages.unreadableRequest);
  });

  if (!upload) throw createFieldError(FILE_FIELD, commonMessages.fileRequired);
  if (upload.bytes.length === 0) throw createFieldError(FILE_FIELD, commonMessages.fileEmpty);
  const invalidPath = findUnstorableText({ ...upload.fields, [FILE_FIELD]: upload.fileName });
  if (invalidPath) {
    throw createValidationError({ [invalidPath.join('.')]: validationMessages.invalidCharacter });
  }
  return upload;
}
