import { and, eq } from 'drizzle-orm';
import type { Database } from '../../db/client.js';
import { legalForms } from '../../db/schema/forms.js';
import type { Caller } from '../../lib/caller.js';
import type { Page } from '../../lib/pagination.js';
import { getFileKey } from './files.js';
import { formColumns, requireForm, selectFormPage } from './queries.js';
import type { FormListQuery, LegalForm } from './schemas.js';

const isPublished = eq(legalForms.published, true);

export function listForms(db: Database, query: FormListQuery): Promise<Page<LegalForm>> {
  return selectFormPage(db, query, { includesDrafts: false });
}

/** A replaced file's `fileId` is not found, so a stale list cannot save a DOCX as a PDF. */
export async function locateFormFile(
  db: Database,
  caller: Caller,
  formId: string,
  fileId?: string,
): Promise<{ key: string; fileName: string }> {
  const [row] = await db
    .select(formColumns)
    .from(legalForms)
    .where(
      and(
        eq(legalForms.id, formId),
        fileId ? eq(legalForms.fileId, fileId) : undefined,
        caller.isEditor ? undefined : isPublished,
      ),
    );
  const form = requireForm(row);
  // Content-Disposition keeps only what follows the last path separator.
  const baseName = form.title.replace(/[/\\]/g, '-');
  return { key: getFileKey(form), fileName: `${baseName}.${form.fileType}` };
}
