import { Type } from 'typebox';
import { MAX_INTEGER } from '../../db/columns.js';
import { ApiError } from '../../lib/api-error.js';
import { validationMessages } from '../../lib/messages.js';
import { createValidationError } from '../../lib/validation.js';
import { editorialMessages } from './messages.js';

export const Revision = Type.Integer({
  minimum: 1,
  maximum: MAX_INTEGER,
  description: 'Rises with each save. A change based on an earlier revision is refused with 409.',
});

/** Call with the row locked, so that one of two simultaneous saves fails. */
export function assertCurrentRevision(row: { revision: number }, expectedRevision?: number): void {
  if (expectedRevision !== undefined && row.revision !== expectedRevision) {
    throw new ApiError(409, 'stale_revision', editorialMessages.staleRevision);
  }
}

/** Refuses text that normalisation has left empty, which a schema's minLength does not catch. */
export function requireText(field: string, text: string): string {
  if (text === '') throw createValidationError({ [field]: validationMessages.required });
  return text;
}

export function classifyChange(
  before: { published: boolean },
  after: { published: boolean },
): 'update' | 'publish' | 'unpublish' {
  if (before.published === after.published) return 'update';
  return after.published ? 'publish' : 'unpublish';
}
