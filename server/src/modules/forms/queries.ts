import { and, getTableColumns, or, sql, type Placeholder, type SQL } from 'drizzle-orm';
import { Type } from 'typebox';
import type { Executor } from '../../db/client.js';
import { prepareOnce } from '../../db/prepared.js';
import { legalForms } from '../../db/schema/forms.js';
import { ApiError } from '../../lib/api-error.js';
import {
  buildPage,
  decodeCursor,
  NIL_UUID,
  ROW_LIMIT_PLACEHOLDER,
  type Page,
} from '../../lib/pagination.js';
import { Uuid } from '../../lib/schemas.js';
import { normalizeSearchText } from '../../lib/text.js';
import { translateFormWords } from './form-words.js';
import { formMessages } from './messages.js';
import { FileType, type EditorForm, type FormListQuery } from './schemas.js';

const { searchVector, ...storedColumns } = getTableColumns(legalForms);

export const formColumns = {
  ...storedColumns,
  fileUrl: sql<string>`'/forms/' || ${legalForms.id} || '/file?fileId=' || ${legalForms.fileId}`,
};

const DOT_BETWEEN_INITIALS = /(?<=\b[a-z])\.(?=[a-z]\b)/g;
const MIN_WORD_SIMILARITY = 0.6;
/** A stop word to PostgreSQL, which would therefore match every form. */
const TESTAMENT_WORD = 'will';
const ListPosition = Type.Tuple([Type.String(), Type.String(), FileType, Uuid]);
// No category is empty, so every form follows this position.
const START_POSITION = ['', '', 'pdf', NIL_UUID];
const listOrder = sql`lower(${legalForms.category}), lower(${legalForms.title}), ${legalForms.fileType}, ${legalForms.id}`;

export function requireForm<Form>(form: Form | undefined): Form {
  if (!form) throw new ApiError(404, 'not_found', formMessages.notFound);
  return form;
}

const LABEL = sql`lower(' ' || ${legalForms.title} || ' ' || ${legalForms.category})`;

const IS_ACCESSIBLE = sql`(${legalForms.published} or ${sql.placeholder('includesDrafts')})`;

/** Each of `words` must begin a word of the form, share its stem, or be a close misspelling. */
function matchWords(words: Placeholder): SQL {
  // MATERIALIZED makes PostgreSQL compute these columns once per word, and not for each form.
  return sql`(${words}::text[] is not null and not exists (
    with typed_words as materialized (
      select word, tsvector_to_array(to_tsvector('english', word)) as stems, not exists (
        select from ${legalForms} where ${IS_ACCESSIBLE} and strpos(${LABEL}, ' ' || word) > 0
      ) as may_be_misspelt
      from unnest(${words}::text[]) word)
    select from typed_words
    where not (strpos(${LABEL}, ' ' || word) > 0
      or (stems <@ tsvector_to_array(${searchVector}) and word <> ${TESTAMENT_WORD})
      or (may_be_misspelt and word_similarity(word, ${LABEL}) > ${MIN_WORD_SIMILARITY}))))`;
}

const MATCHES_SEARCH = or(
  matchWords(sql.placeholder('words')),
  matchWords(sql.placeholder('translatedWords')),
);

const IDS = sql`${sql.placeholder('ids')}::text`;
const IS_REQUESTED = sql`(${IDS} = '' or ${legalForms.id}::text = any(string_to_array(${IDS}, ',')))`;

const IS_AFTER_POSITION = sql`(${listOrder}) > (
  lower(${sql.placeholder('category')}), lower(${sql.placeholder('title')}),
  ${sql.placeholder('fileType')}, ${sql.placeholder('id')})`;

const getPageQuery = prepareOnce((db) =>
  db
    .select(formColumns)
    .from(legalForms)
    .where(and(IS_ACCESSIBLE, IS_REQUESTED, MATCHES_SEARCH, IS_AFTER_POSITION))
    .orderBy(listOrder)
    .limit(ROW_LIMIT_PLACEHOLDER)
    .prepare('list_forms'),
);

function splitTypedWords(typedText: string): string[] {
  const text = normalizeSearchText(typedText).replace(DOT_BETWEEN_INITIALS, '');
  return text.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
}

export async function selectFormPage(
  db: Executor,
  { q = '', ids = '', cursor, limit }: FormListQuery,
  { includesDrafts }: { includesDrafts: boolean },
): Promise<Page<EditorForm>> {
  const [category, title, fileType, id] = cursor
    ? decodeCursor(ListPosition, cursor)
    : START_POSITION;
  const translation = translateFormWords(q);
  const rows = await getPageQuery(db).execute({
    words: splitTypedWords(q),
    translatedWords: translation && splitTypedWords(translation),
    ids,
    includesDrafts,
    category,
    title,
    fileType,
    id,
    rowLimit: limit + 1,
  });
  return buildPage(rows, limit, (row) => [row.category, row.title, row.fileType, row.id]);
}
