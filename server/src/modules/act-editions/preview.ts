import type { Executor } from '../../db/client.js';
import type { Language } from '../../lib/language.js';
import { getEditorActSummary } from '../acts/editor-queries.js';
import { createSectionNotFoundError, loadAct, loadActWithSections } from '../acts/queries.js';
import { getSchedule } from '../acts/schedule-edits.js';
import { toActWarning } from '../acts/section-warnings.js';
import { compareEdition, getEditionSource, listUndoneSchedules } from './compare.js';
import { findSectionByNumber } from './parser-warnings.js';
import { loadEdition } from './queries.js';
import { ScheduleReview, type EditionPreview, type SectionReview } from './schemas.js';
import { CONFIRMED_WARNING_CODES, listEditionWarnings } from './warnings.js';

export async function getEditionPreview(
  db: Executor,
  actId: string,
  language: Language,
): Promise<EditionPreview> {
  const { content, revision, fileName } = await loadEdition(db, actId);
  const { act, sections } = await loadActWithSections(db, actId);
  const comparedSections = compareEdition(sections, content);
  const pendingSections = comparedSections.flatMap(({ pending }) => pending ?? []);

  const counts = { added: 0, changed: 0, removed: 0, unchanged: 0 };
  for (const { change } of comparedSections) counts[change] += 1;

  return {
    actId,
    revision,
    act: await getEditorActSummary(db, actId),
    fileName,
    isFirstEdition: sections.length === 0,
    actNumber: content.actNumber,
    longTitle: content.longTitle,
    asOfDate: content.asOfDate,
    source: getEditionSource(act, content),
    warnings: listEditionWarnings(act, content, comparedSections).map((warning) => ({
      ...toActWarning(warning, language),
      needsConfirmation: CONFIRMED_WARNING_CODES.includes(warning.code),
    })),
    noticeHints: content.noticeHints.flatMap((hint) => {
      const section = findSectionByNumber(pendingSections, hint.sectionNumber);
      return section ? { ...hint, sectionId: section.id, hasNotice: section.notice !== null } : [];
    }),
    counts,
    sections: comparedSections.map(({ section, change }) => ({ ...section, change })),
    scheduleTitles: content.schedules.map(({ title }) => title),
  };
}

export async function getSectionReview(
  db: Executor,
  actId: string,
  sectionId: string,
): Promise<SectionReview> {
  const { content } = await loadEdition(db, actId);
  const { sections } = await loadActWithSections(db, actId);
  const comparedSections = compareEdition(sections, content);
  const compared = comparedSections.find(({ section }) => section.id === sectionId);
  if (!compared) throw createSectionNotFoundError();
  const next = comparedSections
    .slice(comparedSections.indexOf(compared) + 1)
    .find(({ change }) => change !== 'unchanged');
  return { ...compared, nextSectionId: next?.section.id ?? null };
}

export async function getScheduleReview(
  db: Executor,
  actId: string,
  scheduleIndex: number,
): Promise<ScheduleReview> {
  const { content } = await loadEdition(db, actId);
  const undone = listUndoneSchedules(await loadAct(db, actId), content).find(
    ({ pendingIndex }) => pendingIndex === scheduleIndex,
  );
  return { ...getSchedule(content.schedules, scheduleIndex), superseded: undone?.schedule };
}
