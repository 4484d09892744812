import { and, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { Type } from 'typebox';
import type { Executor } from '../../db/client.js';
import { legalForms } from '../../db/schema/forms.js';
import { ApiError } from '../../lib/api-error.js';
import { buildPage, decodeCursor, type Page } from '../../lib/pagination.js';
import { Uuid } from '../../lib/schemas.js';
import { normalizeSearchText } from '../../lib/text.js';
import { formMessages } from './messages.js';
import { FileType, type EditorForm, type FormListQuery } from './schemas.js';

const { searchVector, ...storedColumns } = getTableColumns(legalForms);

export const formColumns = {
  ...storedColumns,
  fileUrl: sql<string>`'/forms/' || ${legalForms.id} || '/file?fileId=' || ${legalForms.fileId}`,
};

const DOT_BETWEEN_INITIALS = /(?<=\b[a-z])\.(?=[a-z]\b)/g;
const MIN_WORD_SIMILARITY = 0.6;
const ListPosition = Type.Tuple([Type.String(), Type.String(), FileType, Uuid]);
const listOrder = sql`lower(${legalForms.category}), lower(${legalForms.title}), ${legalForms.fileType}, ${legalForms.id}`;

export function requireForm<Form>(form: Form | undefined): Form {
  if (!form) throw new ApiError(404, 'not_found', formMessages.notFound);
  return form;
}

/** Each typed word must begin a word of the form, share its stem, or be a close misspelling. */
function matchTypedText(typedText: string): SQL | undefined {
  const text = normalizeSearchText(typedText).replace(DOT_BETWEEN_INITIALS, '');
  const words = text.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  const label = sql`lower(' ' || ${legalForms.title} || ' ' || ${legalForms.category})`;
  return and(
    ...words.map(
      (word) => sql`(strpos(${label}, ${` ${word}`}) > 0
        or tsvector_to_array(to_tsvector('english', ${word})) <@ tsvector_to_array(${searchVector})
        or word_similarity(${word}, ${label}) > ${MIN_WORD_SIMILARITY})`,
    ),
  );
}

function matchAfterCursor(cursor: string | undefined): SQL | undefined {
  if (!cursor) return undefined;
  const [category, title, fileType, id] = decodeCursor(ListPosition, cursor);
  return sql`(${listOrder}) > (lower(${category}), lower(${title}), ${fileType}, ${id})`;
}

export async function selectFormPage(
  db: Executor,
  { q = '', cursor, limit }: FormListQuery,
  condition?: SQL,
): Promise<Page<EditorForm>> {
  const rows = await db
    .select(formColumns)
    .from(legalForms)
    .where(and(condition, matchTypedText(q), matchAfterCursor(cursor)))
    .orderBy(listOrder)
    .limit(limit + 1);
  return buildPage(rows, limit, (row) => [row.category, row.title, row.fileType, row.id]);
}
