import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { IsEmail } from 'typebox/format';
import { createFieldError } from './api-error.js';
import { convertDevanagariDigits, normalizeLine } from './text.js';

const messages = {
  invalidPhone: {
    en: 'Enter a valid phone number, such as 98765 43210.',
    hi: 'सही फ़ोन नंबर लिखें, जैसे 98765 43210।',
  },
  invalidEmail: { en: 'Enter a valid email address.', hi: 'सही ईमेल पता लिखें।' },
};

/** Returns the number in E.164, or throws an error for `field`. India is the default country. */
export function parsePhone(text: string, field: string): string {
  const phoneNumber = parsePhoneNumberFromString(convertDevanagariDigits(text), 'IN');
  if (!phoneNumber?.isValid() || phoneNumber.ext)
    throw createFieldError(field, messages.invalidPhone);
  return phoneNumber.number;
}

/** Returns the address trimmed and in lower case, or throws an error for `field`. */
export function parseEmail(text: string, field: string): string {
  const email = normalizeLine(text).toLowerCase();
  // The standard allows a domain with no dot, which in practice is a typing mistake.
  if (!IsEmail(email) || !/@.+\./.test(email)) throw createFieldError(field, messages.invalidEmail);
  return email;
}
