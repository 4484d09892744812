import { eq, sql } from 'drizzle-orm';
import type { Database } from '../../db/client.js';
import { reports } from '../../db/schema/reports.js';
import { contactRequests } from '../../db/schema/requests.js';
import { ApiError } from '../../lib/api-error.js';
import type { Caller } from '../../lib/caller.js';
import { normalizeMultiline } from '../../lib/text.js';
import { getRequest } from '../requests/service.js';
import { reportMessages } from './messages.js';
import type { NewReport, Report } from './schemas.js';

export async function reportCounterpart(
  db: Database,
  caller: Caller,
  requestId: string,
  input: NewReport,
): Promise<Report> {
  const request = await getRequest(db, caller, requestId);
  const lastSequence = db
    .select({ lastSequence: contactRequests.lastSequence })
    .from(contactRequests)
    .where(eq(contactRequests.id, requestId));
  const [report] = await db
    .insert(reports)
    .values({
      requestId,
      reporterSide: request.callerSide,
      reason: input.reason,
      details: normalizeMultiline(input.details ?? '') || null,
      lastSequence: sql`${lastSequence}`,
    })
    .onConflictDoNothing()
    .returning();
  if (!report) throw new ApiError(409, 'already_reported', reportMessages.alreadyReported);
  return report;
}
