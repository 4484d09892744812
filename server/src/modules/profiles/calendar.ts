const INDIA_UTC_OFFSET_MS = 5.5 * 60 * 60 * 1000;
const MS_PER_DAY = 24 * 60 * 60 * 1000;

export const MIN_ENROLMENT_YEAR = 1950;

/** Days since 1970 in Indian Standard Time, whatever the server's time zone. */
export function getCurrentDayNumber(): number {
  return Math.floor((Date.now() + INDIA_UTC_OFFSET_MS) / MS_PER_DAY);
}

export function getCurrentYear(): number {
  return new Date(Date.now() + INDIA_UTC_OFFSET_MS).getUTCFullYear();
}

export function getYearsOfPractice(enrolmentYear: number): number {
  return getCurrentYear() - enrolmentYear;
}
