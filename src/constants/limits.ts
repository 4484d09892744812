export const REQUEST_TIMEOUT_MS = 15_000;
export const SEARCH_DEBOUNCE_MS = 250;
export const MAX_SEARCH_LENGTH = 200;
export const MAX_NAME_LENGTH = 100;
export const MIN_PASSWORD_LENGTH = 8;
