import type { TopicEntry } from './topic-entry.js';

export const CIVIL_TOPICS: TopicEntry[] = [];
