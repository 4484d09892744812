import type { Database } from '../../db/client.js';
import { MAX_NOTICE_LENGTH } from '../acts/schemas.js';
import { changeSection } from '../acts/section-edits.js';
import { loadEdition } from './queries.js';
import type { EditionPreview } from './schemas.js';
import { editEditionSections, publishEdition } from './service.js';

/**
 * Publishes an edition that no editor has reviewed. A section that may be struck down or not in
 * force gets its footnote as a notice. Returns the numbers of those sections.
 */
export async function publishWithFootnoteNotices(
  db: Database,
  { actId, noticeHints }: EditionPreview,
): Promise<string[]> {
  const openHints = noticeHints.filter(({ hasNotice }) => !hasNotice);
  for (const sectionId of new Set(openHints.map((hint) => hint.sectionId))) {
    const notes = openHints.filter((hint) => hint.sectionId === sectionId).map(({ note }) => note);
    const text = `A footnote in the source says: ${notes.join(' ')}`.slice(0, MAX_NOTICE_LENGTH);
    await editEditionSections(db, null, actId, (sections) =>
      changeSection(sections, sectionId, { notice: { kind: 'other', text } }),
    );
  }
  const { revision } = await loadEdition(db, actId);
  await publishEdition(db, null, actId, revision);
  return [...new Set(openHints.map(({ sectionNumber }) => sectionNumber))];
}
