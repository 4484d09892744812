import { findPhoneNumbersInText } from 'libphonenumber-js/min';

import { convertDevanagariDigits } from './convertDevanagariDigits';
import type { TextRange } from './textRanges';

interface PhoneNumberRange extends TextRange {
  /** In E.164 form. */
  phone: string;
}

/** libphonenumber alone also accepts `12-01-2027` and `123456/2024` as Indian numbers. */
const PHONE_FORMATS = {
  international: /^\(?\+[\d ()-]+$/,
  mobile: /^\(?((0|91)[ -]?)?[6-9]([ -]?\d){9}\)?$/,
  landline: /^\(?0[1-8]\d{1,3}\)?([ -]\d{3,4}[ -]?\d{3,4}|\d{7})$/,
  tollFree: /^1800[\d -]+$/,
};

/** These can have the digits of a mobile number. */
const OTHER_FORMATS = {
  amountRange: /^\(?\d{3}00[ -]\d{3}00\)?$/,
  date: /^\(?\d\d[ -]\d\d[ -](19|20)\d\d\b/,
  aadhaarNumber: /^\(?\d{4}[ -]\d{4}[ -]\d{4}\)?$/,
  caseNumberWithYear: /^\(?\d{6,}[ -](19|20)\d\d\)?$/,
};

const OTHER_NUMBER_LABELS = [
  'rs|inr|rupees|₹|amount|a/c|acc|acct|account|khata|case|fir|cnr|diary|complaint|cheque',
  'policy|claim|loan|consumer|order|invoice|receipt|challan|pnr|utr|txn|ref|reference|id',
  'रु|रुपये|रुपए|राशि|रकम|खाता|अकाउंट|केस|मुकदमा|शिकायत|चेक|पॉलिसी|रसीद|चालान',
].join('|');
const LABEL_SEPARATOR = '[ .:#-]|no|number|is|of|नं|नंबर|संख्या';

/** Matches the text before a number that is labelled as something else, or follows `CC/`. */
const OTHER_NUMBER_PREFIX_PATTERN = new RegExp(
  `(^|[\\s(,.])(${OTHER_NUMBER_LABELS})(${LABEL_SEPARATOR})*$|[a-z]/$`,
  'i',
);
/** Matches the text after an amount or a case number: `/-`, `/2024` or a currency. */
const OTHER_NUMBER_SUFFIX_PATTERN = /^(\/-|(\/| of )(19|20)\d\d\b| ?(rs\b|rupees|रुपये|रुपए))/i;

function isPhoneNumber(text: string, { start, end }: TextRange): boolean {
  const candidate = text.slice(start, end);
  return (
    Object.values(PHONE_FORMATS).some((format) => format.test(candidate)) &&
    !Object.values(OTHER_FORMATS).some((format) => format.test(candidate)) &&
    !OTHER_NUMBER_PREFIX_PATTERN.test(text.slice(0, start)) &&
    !OTHER_NUMBER_SUFFIX_PATTERN.test(text.slice(end))
  );
}

/** Finds the phone numbers in `text`, and leaves out amounts, dates and reference numbers. */
export function findPhoneNumbers(text: string): PhoneNumberRange[] {
  // libphonenumber reads the digits after a comma or a semicolon as an extension.
  const searchText = convertDevanagariDigits(text)
    .replace(/[,;]/g, '\n')
    .replace(/\u00a0/g, ' ');
  return findPhoneNumbersInText(searchText, 'IN')
    .map(({ startsAt, endsAt, number }) => ({ start: startsAt, end: endsAt, phone: number.number }))
    .filter((range) => isPhoneNumber(searchText, range));
}
