import { NIL_UUID } from '../../lib/pagination.js';
import type { Scan } from './queries.js';

const MAX_UUID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';
/** Its multiples spread evenly over a circle, so consecutive days start far apart. */
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

/** Account ids are random, so their order favours nobody. Each day reads it from another start. */
function getRotationStartId(dayNumber: number): string {
  const fraction = (dayNumber * GOLDEN_RATIO) % 1;
  return (
    Math.floor(fraction * 2 ** 32)
      .toString(16)
      .padStart(8, '0') + NIL_UUID.slice(8)
  );
}

/** Returns the ids that follow `lastSeenId` in the day's order, which wraps around to its start. */
export function getRemainingRanges(
  dayNumber: number,
  lastSeenId?: string,
): Pick<Scan, 'afterIds' | 'lastIds'> {
  const startId = getRotationStartId(dayNumber);
  const afterId = lastSeenId ?? startId;
  return afterId < startId
    ? { afterIds: [afterId], lastIds: [startId] }
    : { afterIds: [afterId, NIL_UUID], lastIds: [MAX_UUID, startId] };
}
