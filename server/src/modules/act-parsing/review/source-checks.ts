import { createActWarning, type ActDraft, type DraftWarning } from '../draft.js';
import { getComparisonKey } from '../layout/typography.js';
import type { ParsedSchedule, ParsedSection } from '../schemas.js';

/** A reference to the section's own first sub-section, as opposed to that "of section 5". */
const OWN_SUBSECTION =
  /sub-? ?section \(1\)(?! of| thereof|[^.;]{0,60}\bof (?:section|that|the said))/i;
const SUBSECTION_LABEL = /^[^\w\n]*\(\d+[A-Z]*\)/m;
const MIN_UNLABELLED_COUNT = 3;
/** An amending act cites sub-sections that it does not print, but not in most of its sections. */
const MIN_UNLABELLED_SHARE = 0.75;

/** Text copied from a web page's numbered lists lacks their numbers, which cannot be inferred. */
function checkLabels(sections: ParsedSection[]): DraftWarning[] {
  const citingSections = sections.filter(({ text }) => OWN_SUBSECTION.test(text));
  const numbers = citingSections
    .filter(({ text }) => !SUBSECTION_LABEL.test(text))
    .map(({ number }) => number);
  if (numbers.length < Math.max(MIN_UNLABELLED_COUNT, MIN_UNLABELLED_SHARE * citingSections.length))
    return [];
  return [createActWarning('missing_labels', numbers.slice(0, MIN_UNLABELLED_COUNT).join(', '))];
}

/** Returns the second schedule of each title that is repeated. */
export function listRepeatedSchedules(schedules: ParsedSchedule[]): ParsedSchedule[] {
  const keys = schedules.map(({ title }) => getComparisonKey(title));
  return [...new Set(keys)].flatMap(
    (key) => schedules[keys.indexOf(key, keys.indexOf(key) + 1)] ?? [],
  );
}

function checkScheduleTitles(schedules: ParsedSchedule[]): DraftWarning[] {
  return listRepeatedSchedules(schedules).map(({ title }) =>
    createActWarning('duplicate_schedule', title),
  );
}

/** Reports damage to the source that belongs to no single section. */
export function checkSource({ sections, schedules }: ActDraft): DraftWarning[] {
  return [...checkLabels(sections), ...checkScheduleTitles(schedules)];
}
