import { and, eq, inArray, sql } from 'drizzle-orm';
import { union } from 'drizzle-orm/pg-core';
import type { Transaction } from '../../db/client.js';
import { accounts } from '../../db/schema/accounts.js';
import { auditEntries } from '../../db/schema/audit.js';
import { blogAuthorNames, blogs } from '../../db/schema/blogs.js';
import { advocateProfiles } from '../../db/schema/profiles.js';
import { getOnlyRow } from '../../db/rows.js';
import { blogMessages } from './messages.js';
import { escapeRegExp } from '../../lib/text.js';

/** Records the editor's name if `authorName` contains it, so that erasure finds it after a rename. */
export async function recordAuthorName(
  tx: Transaction,
  editorId: string,
  authorName: string,
): Promise<void> {
  const isAuthor = sql`strpos(lower(${authorName}), lower(${accounts.name})) > 0`;
  const author = tx
    .select({ accountId: accounts.id, name: accounts.name })
    .from(accounts)
    .where(and(eq(accounts.id, editorId), isAuthor));
  await tx.insert(blogAuthorNames).select(author).onConflictDoNothing();
}

async function listAccountNames(tx: Transaction, accountId: string): Promise<string[]> {
  const rows = await union(
    tx.select({ name: accounts.name }).from(accounts).where(eq(accounts.id, accountId)),
    tx
      .select({ name: advocateProfiles.displayName })
      .from(advocateProfiles)
      .where(eq(advocateProfiles.accountId, accountId)),
    tx
      .select({ name: blogAuthorNames.name })
      .from(blogAuthorNames)
      .where(eq(blogAuthorNames.accountId, accountId)),
  );
  return rows.map(({ name }) => name).filter(Boolean);
}

/** Matches any of `names` as whole words, in any letter case, and prefers the longest. */
function createNamePattern(names: string[]): RegExp {
  const alternatives = names
    .toSorted((first, second) => second.length - first.length)
    .map(escapeRegExp);
  return new RegExp(`(?<![\\p{L}\\p{M}])(${alternatives.join('|')})(?![\\p{L}\\p{M}])`, 'giu');
}

/** Replaces the account's names in the `authorName` of each blog that it created or edited. */
export async function eraseAuthorNames(tx: Transaction, accountId: string): Promise<void> {
  const { language } = getOnlyRow(
    await tx.select().from(accounts).where(eq(accounts.id, accountId)),
  );
  const namePattern = createNamePattern(await listAccountNames(tx, accountId));
  const editedIds = tx
    .select({ id: auditEntries.targetId })
    .from(auditEntries)
    .where(eq(auditEntries.editorId, accountId));
  const editedBlogs = await tx
    .select({ id: blogs.id, authorName: blogs.authorName, revision: blogs.revision })
    .from(blogs)
    .where(inArray(sql`${blogs.id}::text`, editedIds))
    .for('no key update');

  for (const blog of editedBlogs) {
    const authorName = blog.authorName.replace(namePattern, blogMessages.erasedAuthor[language]);
    if (authorName === blog.authorName) continue;
    // The new revision keeps a form that is still open from saving the name again unnoticed.
    await tx
      .update(blogs)
      .set({ authorName, revision: blog.revision + 1, updatedAt: new Date() })
      .where(eq(blogs.id, blog.id));
  }
}
