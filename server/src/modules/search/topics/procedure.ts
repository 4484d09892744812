import type { TopicEntry } from './topic-entry.js';

export const PROCEDURE_TOPICS: TopicEntry[] = [];
