import type { ActRow } from '../../db/schema/acts.js';
import type { LocalizedText } from '../../lib/language.js';
import { normalizeSectionNumber } from '../act-parsing/section-number.js';
import { formatFullTitle, splitTitle } from '../acts/act-title.js';
import type { EditorSection } from '../acts/editor-schemas.js';
import { hasSameContent } from '../acts/section-edits.js';
import type { LocalizedWarning } from '../acts/section-warnings.js';
import { createNameKey, listNameKeys } from '../citations/act-names.js';
import { listRestoredSchedules, listUndoneSchedules, type ComparedSection } from './compare.js';
import { editionMessages } from './messages.js';
import { listParserWarnings } from './parser-warnings.js';
import type { EditionContent } from './schemas.js';

/** The warnings that an editor confirms before publishing. */
export const CONFIRMED_WARNING_CODES = [
  'other_act',
  'sections_removed',
  'notes_removed',
  'schedules_removed',
  'undoes_correction',
  'older_edition',
  'missing_labels',
  'duplicate_section',
  'empty_section',
  'duplicate_schedule',
];

function createWarning(
  code: string,
  localizedMessage: LocalizedText,
  section?: EditorSection,
): LocalizedWarning {
  return {
    code,
    localizedMessage,
    sectionNumber: section?.number ?? null,
    sectionId: section?.id ?? null,
  };
}

function checkIdentity(act: ActRow, { statedTitle }: EditionContent): LocalizedWarning[] {
  if (!statedTitle) return [];
  const isSameAct =
    listNameKeys(act).includes(createNameKey(statedTitle)) &&
    (splitTitle(statedTitle).year ?? act.year) === act.year;
  if (isSameAct) return [];
  return [createWarning('other_act', editionMessages.otherAct(statedTitle, formatFullTitle(act)))];
}

function checkDate(
  act: ActRow,
  { asOfDate }: EditionContent,
  comparedSections: ComparedSection[],
): LocalizedWarning[] {
  if (asOfDate && act.asOfDate && asOfDate < act.asOfDate) {
    return [createWarning('older_edition', editionMessages.olderEdition(asOfDate, act.asOfDate))];
  }
  const hasChanges = comparedSections.some(({ change }) => change !== 'unchanged');
  return !asOfDate && (hasChanges || act.asOfDate)
    ? [createWarning('undated_edition', editionMessages.undatedEdition)]
    : [];
}

function losesNotes({ current, pending }: ComparedSection): boolean {
  if (!current || !pending) return false;
  return (
    pending.amendmentNotes.length < current.amendmentNotes.length ||
    pending.stateAmendments.length < current.stateAmendments.length
  );
}

function checkRemovals(
  { unitName, schedules }: ActRow,
  content: EditionContent,
  comparedSections: ComparedSection[],
): LocalizedWarning[] {
  const listNumbers = (predicate: (compared: ComparedSection) => boolean): string[] =>
    comparedSections.filter(predicate).map(({ section }) => section.number);
  const warnings: LocalizedWarning[] = [];

  const removedNumbers = listNumbers(({ change }) => change === 'removed');
  if (removedNumbers.length > 0) {
    const message = editionMessages.sectionsRemoved(unitName, removedNumbers);
    warnings.push(createWarning('sections_removed', message));
  }
  const numbersLosingNotes = listNumbers(losesNotes);
  if (numbersLosingNotes.length > 0) {
    const message = editionMessages.notesRemoved(unitName, numbersLosingNotes);
    warnings.push(createWarning('notes_removed', message));
  }
  if (content.schedules.length < schedules.length) {
    const removedCount = schedules.length - content.schedules.length;
    warnings.push(
      createWarning('schedules_removed', editionMessages.schedulesRemoved(removedCount)),
    );
  }
  return warnings;
}

function undoesCorrection(act: ActRow, { current, pending, section }: ComparedSection): boolean {
  if (pending?.isCorrected) return false;
  if (!current) return act.deletedNumberKeys.includes(normalizeSectionNumber(section.number));
  return current.isCorrected && (!pending || !hasSameContent(current, pending));
}

function checkSectionCorrections(
  act: ActRow,
  _content: EditionContent,
  comparedSections: ComparedSection[],
): LocalizedWarning[] {
  return comparedSections
    .filter((compared) => undoesCorrection(act, compared))
    .map(({ section }) => {
      const message = editionMessages.undoesCorrection(act.unitName, section.number);
      return createWarning('undoes_correction', message, section);
    });
}

function checkScheduleCorrections(act: ActRow, content: EditionContent): LocalizedWarning[] {
  const undoneWarnings = listUndoneSchedules(act, content).map(({ schedule, pendingIndex }) => {
    const isRemoved = pendingIndex === undefined;
    const message =
      isRemoved && schedule.isAdded
        ? editionMessages.removesAddedSchedule(schedule.title)
        : editionMessages.undoesScheduleCorrection(schedule.title);
    return {
      ...createWarning('undoes_correction', message),
      scheduleIndex: pendingIndex,
      removedScheduleIndex: isRemoved ? act.schedules.indexOf(schedule) : undefined,
    };
  });
  const restoredWarnings = listRestoredSchedules(act, content).map((schedule) => ({
    ...createWarning('undoes_correction', editionMessages.restoresSchedule(schedule.title)),
    scheduleIndex: content.schedules.indexOf(schedule),
  }));
  return [...undoneWarnings, ...restoredWarnings];
}

/** Returns what publishing would get wrong or lose, then the parser's warnings. */
export function listEditionWarnings(
  act: ActRow,
  content: EditionContent,
  comparedSections: ComparedSection[],
): LocalizedWarning[] {
  const replacementChecks =
    act.sectionCount > 0 ? [checkDate, checkRemovals, checkSectionCorrections] : [];
  return [
    ...checkIdentity(act, content),
    ...replacementChecks.flatMap((check) => check(act, content, comparedSections)),
    ...checkScheduleCorrections(act, content),
    ...listParserWarnings(content, act.unitName),
  ];
}
