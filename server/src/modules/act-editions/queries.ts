import { eq } from 'drizzle-orm';
import type { Executor } from '../../db/client.js';
import { actEditions, type EditionRow } from '../../db/schema/acts.js';
import { ApiError } from '../../lib/api-error.js';
import { editionMessages } from './messages.js';

export async function findEdition(db: Executor, actId: string): Promise<EditionRow | undefined> {
  const [edition] = await db.select().from(actEditions).where(eq(actEditions.actId, actId));
  return edition;
}

export async function loadEdition(db: Executor, actId: string): Promise<EditionRow> {
  const edition = await findEdition(db, actId);
  if (!edition) throw new ApiError(404, 'not_found', editionMessages.editionNotFound);
  return edition;
}

export async function deleteEdition(db: Executor, actId: string): Promise<void> {
  await db.delete(actEditions).where(eq(actEditions.actId, actId));
}
