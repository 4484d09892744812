import { and, eq } from 'drizzle-orm';
import type { Database } from '../../db/client.js';
import { blocks } from '../../db/schema/blocks.js';
import type { Caller } from '../../lib/caller.js';
import { createKeyset, type Page, type PageQuery } from '../../lib/pagination.js';
import type { ContactRequest } from '../requests/schemas.js';
import { getRequest } from '../requests/service.js';
import { getCounterpartId } from '../requests/sides.js';
import type { Block } from './schemas.js';

export const blockColumns = {
  accountId: blocks.blockedId,
  name: blocks.blockedName,
  createdAt: blocks.createdAt,
};

const keyset = createKeyset(blocks.createdAt, blocks.blockedId);

/** A block starts from a request, so that it cannot look up the name of an arbitrary account. */
export async function blockCounterpart(
  db: Database,
  caller: Caller,
  requestId: string,
): Promise<ContactRequest> {
  const request = await getRequest(db, caller, requestId);
  const { callerSide, advocate, requester } = request;
  await db
    .insert(blocks)
    .values({
      blockerId: caller.id,
      blockedId: getCounterpartId(request, callerSide),
      blockedName: callerSide === 'user' ? advocate.displayName : requester.name,
    })
    .onConflictDoNothing();
  return getRequest(db, caller, requestId);
}

export async function unblockAccount(
  db: Database,
  caller: Caller,
  blockedId: string,
): Promise<void> {
  await db
    .delete(blocks)
    .where(and(eq(blocks.blockerId, caller.id), eq(blocks.blockedId, blockedId)));
}

export async function listBlocks(
  db: Database,
  caller: Caller,
  { cursor, limit }: PageQuery,
): Promise<Page<Block>> {
  const rows = await db
    .select(blockColumns)
    .from(blocks)
    .where(and(eq(blocks.blockerId, caller.id), keyset.after(cursor)))
    .orderBy(...keyset.orderBy)
    .limit(limit + 1);
  return keyset.toPage(rows, limit, (row) => [row.createdAt, row.accountId]);
}
