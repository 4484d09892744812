import type { Executor } from '../../db/client.js';
import type { Language } from '../../lib/language.js';
import { normalizeSectionNumber } from '../act-parsing/section-number.js';
import { getEditorActSummary } from '../acts/editor-queries.js';
import type { EditorSection } from '../acts/editor-schemas.js';
import { createSectionNotFoundError, loadActWithSections } from '../acts/queries.js';
import { compareEdition } from './compare.js';
import { loadEdition } from './queries.js';
import type { EditionPreview, SectionComparison } from './schemas.js';
import { listEditionWarnings } from './warnings.js';

export async function getEditionPreview(
  db: Executor,
  actId: string,
  language: Language,
): Promise<EditionPreview> {
  const { content, revision, fileName } = await loadEdition(db, actId);
  const { act, sections } = await loadActWithSections(db, actId);
  const comparedSections = compareEdition(sections, content);

  const sectionsByNumber = new Map(
    comparedSections.map(({ section }) => [normalizeSectionNumber(section.number), section]),
  );
  const findSection = (number: string | null): EditorSection | undefined =>
    number === null ? undefined : sectionsByNumber.get(normalizeSectionNumber(number));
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
    warnings: listEditionWarnings(act, content, comparedSections).map(
      ({ code, sectionNumber, localizedMessage }) => ({
        code,
        message: localizedMessage[language],
        sectionNumber,
        sectionId: findSection(sectionNumber)?.id ?? null,
      }),
    ),
    noticeHints: content.noticeHints.flatMap((hint) => {
      const section = findSection(hint.sectionNumber);
      return section ? { ...hint, sectionId: section.id, hasNotice: section.notice !== null } : [];
    }),
    counts,
    sections: comparedSections.map(({ section, change }) => ({ ...section, change })),
    scheduleTitles: content.schedules.map(({ title }) => title),
  };
}

export async function getSectionComparison(
  db: Executor,
  actId: string,
  sectionId: string,
): Promise<SectionComparison> {
  const { content } = await loadEdition(db, actId);
  const { sections } = await loadActWithSections(db, actId);
  const compared = compareEdition(sections, content).find(
    ({ section }) => section.id === sectionId,
  );
  if (!compared) throw createSectionNotFoundError();
  return compared;
}
