import { diffChars } from 'diff';

const SUGGESTED_DOMAINS = [
  'gmail.com',
  'yahoo.com',
  'yahoo.co.in',
  'rediffmail.com',
  'outlook.com',
  'hotmail.com',
  'icloud.com',
];
/** Real providers that are within MAX_EDIT_LENGTH of a suggested one. */
const SIMILAR_DOMAINS = ['mail.com', 'email.com', 'ymail.com'];
/** A replaced letter or a swapped pair counts as one deletion and one insertion. */
const MAX_EDIT_LENGTH = 2;

/** Returns `email` with its domain corrected, if that is one typo from a common provider's. */
export function suggestEmail(email: string): string | undefined {
  const [localPart, domain] = email.trim().toLowerCase().split('@');
  if (!localPart || !domain || [...SUGGESTED_DOMAINS, ...SIMILAR_DOMAINS].includes(domain))
    return undefined;
  const suggestedDomain = SUGGESTED_DOMAINS.find((candidate) =>
    diffChars(domain, candidate, { maxEditLength: MAX_EDIT_LENGTH }),
  );
  return suggestedDomain && `${localPart}@${suggestedDomain}`;
}
