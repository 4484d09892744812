import { createActWarning } from './draft.js';
import { ActParseError } from './errors.js';
import { readDraft } from './formats/read-draft.js';
import { MAX_ACT_BYTES, MAX_ACT_SECTIONS } from './limits.js';
import { errorMessages } from './messages.js';
import { checkSections } from './review/checks.js';
import { resolveIdentity } from './review/identity.js';
import { findNoticeHints } from './review/notice-hints.js';
import { checkSource } from './review/source-checks.js';
import type { ParseActInput, ParsedAct } from './schemas.js';

/**
 * Parses an act on the calling thread; a request handler uses `parseActIsolated`.
 * Throws `ActParseError` if the input cannot be read as an act.
 */
export async function parseAct(input: ParseActInput): Promise<ParsedAct> {
  if (input.bytes.length > MAX_ACT_BYTES)
    throw new ActParseError('file_too_large', errorMessages.fileTooLarge);

  const draft = await readDraft(input.bytes, input.fileName);
  const { listedNumbers, ...content } = draft;
  if (draft.sections.length === 0) throw new ActParseError('not_an_act', errorMessages.notAnAct);
  if (draft.sections.length > MAX_ACT_SECTIONS)
    throw new ActParseError('too_many_sections', errorMessages.tooManySections);

  const identity = resolveIdentity(draft, input);
  const warnings = [
    ...(identity.title === null ? [createActWarning('missing_title')] : []),
    ...(identity.year === null ? [createActWarning('missing_year')] : []),
    ...draft.warnings,
    ...checkSource(draft),
    ...checkSections(draft.sections, listedNumbers, identity.unitName),
  ];
  return {
    ...content,
    ...identity,
    noticeHints: findNoticeHints(draft),
    warnings: warnings.map((warning) => ({
      ...warning,
      message: warning.localizedMessage[input.language ?? 'en'],
    })),
  };
}
