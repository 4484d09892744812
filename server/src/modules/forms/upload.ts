import type { FastifyRequest } from 'fastify';
import type { Static, TObject } from 'typebox';
import { readUpload } from '../../lib/uploads.js';
import { parseFields } from '../../lib/validation.js';
import { MAX_FORM_BYTES } from './files.js';

/** Multipart fields are text, so `practiceAreas` arrives comma-separated. */
export async function readFormUpload<Schema extends TObject>(
  request: FastifyRequest,
  schema: Schema,
): Promise<{ bytes: Buffer; input: Static<Schema> }> {
  const { bytes, fields } = await readUpload(request, { maxBytes: MAX_FORM_BYTES });
  const practiceAreas = fields.practiceAreas?.split(/[\s,]+/).filter(Boolean);
  return {
    bytes,
    input: parseFields(schema, { ...fields, ...(practiceAreas && { practiceAreas }) }),
  };
}
