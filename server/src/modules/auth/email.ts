import { IsEmail } from 'typebox/format';
import { createFieldError } from '../../lib/api-error.js';
import { normalizeSearchText } from '../../lib/text.js';
import { messages } from './messages.js';

/** Phone keyboards add capitals and spaces, and pasted addresses carry zero-width characters. */
export function normalizeEmail(email: string): string {
  return normalizeSearchText(email);
}

export function parseEmail(input: string): string {
  const email = normalizeEmail(input);
  const hasTopLevelDomain = /\.[^.@]{2,}$/.test(email);
  if (!IsEmail(email) || !hasTopLevelDomain) throw createFieldError('email', messages.invalidEmail);
  return email;
}
