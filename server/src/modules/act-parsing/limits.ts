export const MAX_ACT_BYTES = 25 * 1024 * 1024;
export const MAX_ACT_PAGES = 2000;
export const MAX_ACT_SECTIONS = 5000;
export const MAX_NESTING_DEPTH = 100;

export const PARSE_TIMEOUT_MS = 120_000;
export const PARSE_MEMORY_LIMIT_MB = 1024;
export const MAX_CONCURRENT_PARSES = 2;
export const MAX_QUEUED_PARSES = 4;
