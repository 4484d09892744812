import { convertDevanagariDigits } from './devanagari-digits.ts';
import { normalizeEnrolmentNumber } from './enrolment-number.ts';
import { removeHonorifics } from './honorifics.ts';

interface Identity {
  displayName: string;
  barCouncil: string | null;
  enrolmentNo: string;
  enrolmentYear: number | null;
}

function normalizeText(text: string): string {
  return convertDevanagariDigits(text).toLowerCase().replace(/\s/g, '');
}

function isSameText(first: string, second: string): boolean {
  return normalizeText(first) === normalizeText(second);
}

function isSameName(first: string, second: string): boolean {
  return isSameText(first, second) || isSameText(removeHonorifics(first), removeHonorifics(second));
}

/** The keys differ if a space splits or joins the number's parts. */
function isSameNumber(first: string, second: string): boolean {
  return (
    isSameText(first, second) &&
    normalizeEnrolmentNumber(first) === normalizeEnrolmentNumber(second)
  );
}

/** A new identity returns a verified profile to `pending`. */
export function hasNewIdentity(saved: Identity, edited: Identity): boolean {
  return (
    !isSameName(saved.displayName, edited.displayName) ||
    !isSameNumber(saved.enrolmentNo, edited.enrolmentNo) ||
    saved.barCouncil !== edited.barCouncil ||
    saved.enrolmentYear !== edited.enrolmentYear
  );
}
