import type { ActRow } from '../../db/schema/acts.js';
import type { LocalizedText } from '../../lib/language.js';
import { normalizeSectionNumber } from '../act-parsing/section-number.js';
import { hasSameWording } from '../acts/section-edits.js';
import type { ComparedSection } from './compare.js';
import { editionMessages } from './messages.js';
import type { EditionContent } from './schemas.js';

export interface EditionWarning {
  code: string;
  sectionNumber: string | null;
  localizedMessage: LocalizedText;
}

function createWarning(
  code: string,
  localizedMessage: LocalizedText,
  sectionNumber: string | null = null,
): EditionWarning {
  return { code, localizedMessage, sectionNumber };
}

function undoesCorrection(act: ActRow, { current, pending, section }: ComparedSection): boolean {
  if (pending?.isCorrected) return false;
  if (!current) return act.deletedNumberKeys.includes(normalizeSectionNumber(section.number));
  return current.isCorrected && (!pending || !hasSameWording(current, pending));
}

function losesNotes({ current, pending }: ComparedSection): boolean {
  if (!current || !pending) return false;
  return (
    pending.amendmentNotes.length < current.amendmentNotes.length ||
    pending.stateAmendments.length < current.stateAmendments.length
  );
}

function listReplacementWarnings(
  act: ActRow,
  { asOfDate, schedules }: EditionContent,
  comparedSections: ComparedSection[],
): EditionWarning[] {
  const warnings: EditionWarning[] = [];
  if (asOfDate && act.asOfDate && asOfDate < act.asOfDate) {
    warnings.push(
      createWarning('older_edition', editionMessages.olderEdition(asOfDate, act.asOfDate)),
    );
  }
  const hasChanges = comparedSections.some(({ change }) => change !== 'unchanged');
  if (!asOfDate && (hasChanges || act.asOfDate)) {
    warnings.push(createWarning('undated_edition', editionMessages.undatedEdition));
  }
  const removedCount = comparedSections.filter(({ change }) => change === 'removed').length;
  if (removedCount > 0) {
    warnings.push(createWarning('sections_removed', editionMessages.sectionsRemoved(removedCount)));
  }
  const numbersLosingNotes = comparedSections
    .filter(losesNotes)
    .map(({ section }) => section.number);
  if (numbersLosingNotes.length > 0) {
    const message = editionMessages.notesRemoved(numbersLosingNotes.join(', '));
    warnings.push(createWarning('notes_removed', message));
  }
  if (schedules.length < act.schedules.length) {
    const message = editionMessages.schedulesRemoved(schedules.length, act.schedules.length);
    warnings.push(createWarning('schedules_removed', message));
  }
  for (const { section } of comparedSections.filter((compared) =>
    undoesCorrection(act, compared),
  )) {
    const message = editionMessages.undoesCorrection(section.number);
    warnings.push(createWarning('undoes_correction', message, section.number));
  }
  return warnings;
}

/** Returns what publishing would lose, then the parser's warnings. */
export function listEditionWarnings(
  act: ActRow,
  content: EditionContent,
  comparedSections: ComparedSection[],
): EditionWarning[] {
  const replacementWarnings =
    act.sectionCount > 0 ? listReplacementWarnings(act, content, comparedSections) : [];
  return [...replacementWarnings, ...content.warnings];
}
