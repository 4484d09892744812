export const MAX_BIO_LENGTH = 1500;
export const MAX_PRACTICE_AREAS = 10;
export const MAX_LANGUAGES = 10;
export const MAX_COURTS = 10;
export const MAX_COURT_LENGTH = 120;
export const MAX_CITY_LENGTH = 80;
export const MAX_ENROLMENT_NO_LENGTH = 40;
export const MIN_ENROLMENT_YEAR = 1950;
export const MAX_REASON_LENGTH = 500;
export const PENDING_PROFILE_POLL_INTERVAL_MS = 15_000;
/** Longer than a double tap and a screen transition. */
export const APPROVAL_DELAY_MS = 1000;
