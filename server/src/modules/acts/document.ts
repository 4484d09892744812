import { isDeepStrictEqual } from 'node:util';
import type { Database } from '../../db/client.js';
import type { SectionRow } from '../../db/schema/acts.js';
import { findCounterparts, locateCounterparts } from '../mappings/counterparts.js';
import type { ActCatalog } from './catalog.js';
import { isPenalCode, loadClassifications, selectClassifications } from './classifications.js';
import { resolveLinks } from './links.js';
import { describeParagraphs } from './paragraphs.js';
import { createActNotFoundError, loadActWithSections, toActSummary } from './queries.js';
import type { ActChapter, ActDocument, Paragraph, SectionLink } from './schemas.js';

function listChapters(sections: SectionRow[]): ActChapter[] {
  const chapters: ActChapter[] = [];
  for (const [index, { chapter }] of sections.entries()) {
    if (!chapter) continue;
    const lastChapter = chapters.at(-1);
    if (lastChapter && isDeepStrictEqual(chapter, sections[index - 1]?.chapter)) {
      lastChapter.sectionCount += 1;
    } else {
      chapters.push({ ...chapter, firstSectionIndex: index, sectionCount: 1 });
    }
  }
  return chapters;
}

function buildParagraphs(text: string, sectionLinks: SectionLink[]): Paragraph[] {
  const lines = text.split('\n');
  let nextLineStart = 0;
  return describeParagraphs(lines).map((paragraph, index) => {
    const lineStart = nextLineStart;
    nextLineStart += (lines[index]?.length ?? 0) + 1;
    const links = sectionLinks
      .filter(({ start, end }) => start >= lineStart && end < nextLineStart)
      .map((link) => ({ ...link, start: link.start - lineStart, end: link.end - lineStart }));
    return links.length > 0 ? { ...paragraph, links } : paragraph;
  });
}

/** Builds everything that a phone needs to read a published act offline. */
export async function buildActDocument(
  db: Database,
  catalog: ActCatalog,
  actId: string,
): Promise<ActDocument> {
  // One snapshot, so that an edition published meanwhile cannot mix with the previous one.
  const { act, sections } = await db.transaction((tx) => loadActWithSections(tx, actId), {
    isolationLevel: 'repeatable read',
    accessMode: 'read only',
  });
  const catalogAct = catalog.findById(actId);
  if (!act.published || !catalogAct?.summary) throw createActNotFoundError();

  const [linksBySection, counterpartLists] = await Promise.all([
    resolveLinks(db, catalog, { act, sections }),
    findCounterparts(
      db,
      catalog,
      sections.map(({ numberKey }) => ({ act: catalogAct, numberKey })),
    ).then((lists) => locateCounterparts(db, lists)),
  ]);
  const classifications = isPenalCode(act.title)
    ? await loadClassifications(db, catalog)
    : undefined;
  const replacement = act.replacedBy ? catalog.findByName(act.replacedBy) : undefined;

  return {
    act: {
      ...toActSummary(act),
      // Links follow the catalog, so the document must not claim a later version than it does.
      contentVersion: catalogAct.summary.contentVersion,
      replacedByActId: replacement?.summary?.id ?? null,
    },
    chapters: listChapters(sections),
    schedules: act.schedules,
    items: sections.map((section, index) => ({
      ...section,
      paragraphs: buildParagraphs(section.text, linksBySection.get(section.id) ?? []),
      counterparts: counterpartLists[index] ?? [],
      classifications: classifications && selectClassifications(classifications, section.numberKey),
    })),
    nextCursor: null,
  };
}
