import type { TopicEntry } from './topic-entry.js';

export const OFFENCE_TOPICS: TopicEntry[] = [];
