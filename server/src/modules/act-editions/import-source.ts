import { Value } from 'typebox/value';
import type { Database } from '../../db/client.js';
import { ApiError, createFieldError } from '../../lib/api-error.js';
import { validationMessages } from '../../lib/messages.js';
import { ActParseError } from '../act-parsing/errors.js';
import { parseActIsolated } from '../act-parsing/parse-act-isolated.js';
import type { ParseActInput } from '../act-parsing/schemas.js';
import { ActTitle, ActYear } from '../acts/editor-schemas.js';
import type { Editor } from '../acts/library-write.js';
import { editionMessages } from './messages.js';
import type { EditionPreview } from './schemas.js';
import { importAct } from './service.js';

/** Turns the parser's refusal into an API error on `field`. Other errors pass through. */
export function convertParseError(error: unknown, field: string): unknown {
  if (!(error instanceof ActParseError)) return error;
  const { code, localizedMessage } = error;
  return code === 'parser_busy'
    ? new ApiError(503, code, localizedMessage)
    : new ApiError(422, code, localizedMessage, { [field]: localizedMessage });
}

/** Validates the optional title and year that arrive as text, in a form or on the command line. */
export function readImportFields(fields: {
  title?: string;
  year?: string;
}): Pick<ParseActInput, 'title' | 'year'> {
  const title = fields.title?.trim() || undefined;
  const year = fields.year?.trim() ? Number(fields.year) : undefined;
  if (title !== undefined && !Value.Check(ActTitle, title)) {
    throw createFieldError('title', validationMessages.invalid);
  }
  if (year !== undefined && !Value.Check(ActYear, year)) {
    throw createFieldError('year', editionMessages.yearInvalid);
  }
  return { title, year };
}

/** Parses `source` in a child process and stores it as a pending edition. A refusal stores nothing. */
export async function importActSource(
  db: Database,
  editor: Editor,
  source: ParseActInput,
  field: 'file' | 'text',
): Promise<EditionPreview> {
  const parsedAct = await parseActIsolated(source).catch((error: unknown) => {
    throw convertParseError(error, field);
  });
  return importAct(db, editor, parsedAct, source.fileName, source.language);
}
