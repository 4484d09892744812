import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import { Command } from 'commander';
import { withDatabase, type Database } from '../../db/client.js';
import { unwrapQueryError } from '../../db/errors.js';
import { ApiError } from '../../lib/api-error.js';
import { publishWithFootnoteNotices } from '../../modules/act-editions/footnote-notices.js';
import { importActSource, readImportFields } from '../../modules/act-editions/import-source.js';
import type { EditionPreview } from '../../modules/act-editions/schemas.js';

interface ImportOptions {
  publish?: boolean;
  acceptWarnings?: boolean;
  title?: string;
  year?: string;
}

function describeEdition({ act, counts, isFirstEdition }: EditionPreview): string {
  const { added, changed, removed, unchanged } = counts;
  const changes = isFirstEdition ? '' : ` (${added} added, ${changed} changed, ${removed} removed)`;
  return `${act.fullTitle}, ${added + changed + unchanged} sections${changes}`;
}

function describeFailure(error: unknown): string {
  const cause = unwrapQueryError(error);
  const option = ['title', 'year'].find(
    (field) => cause instanceof ApiError && cause.fieldErrors?.[field],
  );
  const message = cause instanceof Error ? cause.message : String(cause);
  return option ? `${message} (--${option})` : message;
}

async function importFile(db: Database, path: string, options: ImportOptions): Promise<void> {
  const source = {
    bytes: await readFile(path),
    fileName: basename(path),
    ...readImportFields(options),
  };
  const preview = await importActSource(db, null, source, 'file');
  for (const { message } of preview.warnings) console.log(`  warning: ${message}`);

  if (options.publish && (options.acceptWarnings || preview.warnings.length === 0)) {
    for (const number of await publishWithFootnoteNotices(db, preview)) {
      console.log(`  notice: section ${number} quotes a footnote about its validity.`);
    }
    console.log(`  published: ${describeEdition(preview)}`);
    return;
  }
  const state = preview.isFirstEdition ? 'draft' : 'pending edition';
  console.log(`  ${state}: ${describeEdition(preview)}`);
  if (options.publish)
    console.log('  Review the warnings in the Editor area, or pass --accept-warnings.');
}

export const command = new Command('import-acts')
  .description('store acts from PDF, Akoma Ntoso, CSV, JSON or text files, as drafts by default')
  .argument('<files...>')
  .option('--publish', 'publish each act that has no warnings')
  .option('--accept-warnings', 'with --publish, publish an act despite its warnings')
  .option('--title <title>', "the act's title, for one file")
  .option('--year <year>', "the act's year, for one file")
  .action(async (paths: string[], options: ImportOptions) => {
    if (paths.length > 1 && (options.title ?? options.year)) {
      throw new Error(`--title and --year apply to one file, but ${paths.length} were given.`);
    }
    await withDatabase(async (db) => {
      let failureCount = 0;
      for (const [index, path] of paths.entries()) {
        console.log(`[${index + 1}/${paths.length}] ${path}`);
        await importFile(db, path, options).catch((error: unknown) => {
          failureCount += 1;
          console.error(`  failed: ${basename(path)}: ${describeFailure(error)}`);
        });
      }
      if (failureCount > 0) throw new Error(`${failureCount} of ${paths.length} files failed.`);
    });
  });
