export const MAX_SUBJECT_LENGTH = 200;
export const MIN_MESSAGE_LENGTH = 20;
export const MAX_MESSAGE_LENGTH = 1000;
export const MAX_DECLINE_NOTE_LENGTH = 500;
export const MAX_SEARCH_LENGTH = 200;

/** Requests with status `sent` that one user may have with one advocate. */
export const MAX_SENT_PER_ADVOCATE = 3;

/** Badges show "99+", so totals stop here and their cost does not grow with the inbox. */
export const MAX_UNREAD_TOTAL = 100;

/** The most requests in a user's history with one advocate. */
export const MAX_HISTORY_LENGTH = 3;
