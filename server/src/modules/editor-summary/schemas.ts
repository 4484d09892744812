import { Type, type Static } from 'typebox';

export const MAX_QUEUE_COUNT = 100;

const QueueCount = Type.Integer({ description: `Counting stops at ${MAX_QUEUE_COUNT}` });

export const EditorSummary = Type.Object({
  pendingProfiles: QueueCount,
  openReports: QueueCount,
  openDeletions: QueueCount,
});
export type EditorSummary = Static<typeof EditorSummary>;
