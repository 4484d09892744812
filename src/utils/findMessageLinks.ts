import { MarkdownIt } from 'react-native-markdown-display';

import { findPhoneNumbers } from './findPhoneNumbers';
import type { TextRange } from './textRanges';

export interface MessageLink extends TextRange {
  kind: 'phone' | 'email' | 'web';
  /** An E.164 number, an email address or an http(s) URL. */
  target: string;
}

/** markdown-it has no type declarations. */
interface LinkifyMatch {
  schema: string;
  index: number;
  lastIndex: number;
  raw: string;
}

const linkify: { match: (text: string) => LinkifyMatch[] | null } = MarkdownIt().linkify.tlds(
  ['law', 'legal'],
  true,
);

/** `https://bank.example@other.example` opens another host than it seems to name. */
const USER_INFO_PATTERN = /^(https?:\/\/)?[^/]*@/i;

function toMessageLink({ schema, index, lastIndex: end, raw }: LinkifyMatch): MessageLink | null {
  if (schema === 'mailto:') {
    // The match includes a prefix such as `mailto:` or `Email:`.
    const address = raw.slice(raw.lastIndexOf(':') + 1);
    return { kind: 'email', start: end - address.length, end, target: address };
  }
  if (USER_INFO_PATTERN.test(raw)) return null;
  if (schema === 'http:' || schema === 'https:') {
    // Keyboards capitalise the first letter, and Android matches a scheme in lower case only.
    return { kind: 'web', start: index, end, target: schema + raw.slice(schema.length) };
  }
  // Without `www.`, a missing space in "ok.In the morning" would make a link.
  return /^www\./i.test(raw) ? { kind: 'web', start: index, end, target: `https://${raw}` } : null;
}

/** Returns the phone numbers, email addresses and web addresses in `text`, in order. */
export function findMessageLinks(text: string): MessageLink[] {
  // linkify would take the Devanagari full stop as part of a path.
  const matches = linkify.match(text.replace(/।/g, ' ')) ?? [];
  const phoneLinks = findPhoneNumbers(text)
    .filter(
      ({ start, end }) => !matches.some((match) => match.index < end && start < match.lastIndex),
    )
    .map(({ start, end, phone }): MessageLink => ({ kind: 'phone', start, end, target: phone }));
  return [...matches.flatMap((match) => toMessageLink(match) ?? []), ...phoneLinks].sort(
    (first, second) => first.start - second.start,
  );
}
