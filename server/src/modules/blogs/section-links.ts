import { and, eq, sql } from 'drizzle-orm';
import type { Executor, Transaction } from '../../db/client.js';
import { prepareOnce } from '../../db/prepared.js';
import { acts, actSections } from '../../db/schema/acts.js';
import { blogSectionLinks } from '../../db/schema/blogs.js';
import { normalizeLine } from '../../lib/text.js';
import { normalizeSectionNumber } from '../act-parsing/section-number.js';
import { createTitleKey, splitTitle } from '../acts/act-title.js';
import { requireText } from '../editorial/editing.js';
import type { ResolvedSectionLink, SectionLink } from './schemas.js';

type StoredLink = Omit<typeof blogSectionLinks.$inferInsert, 'blogId' | 'order'>;

/** A link to "318(4)" keeps that label and opens section 318. */
const SUBSECTION_SUFFIX = /\(.*$/;

const getSectionLinksQuery = prepareOnce((db) => {
  // An act imported with a "duplicate number" warning has two such sections; the first is linked.
  const target = db
    .select({
      id: actSections.id,
      actId: actSections.actId,
      heading: actSections.heading,
      unitName: acts.unitName,
    })
    .from(actSections)
    .innerJoin(acts, eq(acts.id, actSections.actId))
    .where(
      and(
        acts.published,
        eq(acts.titleKey, blogSectionLinks.actTitleKey),
        eq(acts.year, blogSectionLinks.actYear),
        eq(actSections.numberKey, blogSectionLinks.sectionNumberKey),
      ),
    )
    .orderBy(actSections.order)
    .limit(1)
    .as('target');

  return db
    .select({
      actTitle: blogSectionLinks.actTitle,
      actYear: blogSectionLinks.actYear,
      sectionNumber: blogSectionLinks.sectionNumber,
      section: {
        id: target.id,
        actId: target.actId,
        heading: target.heading,
        unitName: target.unitName,
      },
    })
    .from(blogSectionLinks)
    .leftJoinLateral(target, sql`true`)
    .where(eq(blogSectionLinks.blogId, sql.placeholder('blogId')))
    .orderBy(blogSectionLinks.order)
    .prepare('list_section_links');
});

export function listSectionLinks(db: Executor, blogId: string): Promise<ResolvedSectionLink[]> {
  return getSectionLinksQuery(db).execute({ blogId });
}

export function createNumberKey(sectionNumber: string): string {
  return normalizeSectionNumber(sectionNumber.replace(SUBSECTION_SUFFIX, ''));
}

function normalizeLink(link: SectionLink): StoredLink {
  const actTitle = requireText('sectionLinks', splitTitle(normalizeLine(link.actTitle)).name);
  const sectionNumber = requireText('sectionLinks', normalizeLine(link.sectionNumber));
  return {
    actTitle,
    actTitleKey: createTitleKey(actTitle),
    actYear: link.actYear,
    sectionNumber,
    sectionNumberKey: createNumberKey(sectionNumber),
  };
}

export async function replaceSectionLinks(
  tx: Transaction,
  blogId: string,
  links: SectionLink[],
): Promise<void> {
  const linksByKey = new Map(
    links
      .map(normalizeLink)
      .map((link) => [`${link.actTitleKey} ${link.actYear} ${link.sectionNumberKey}`, link]),
  );
  await tx.delete(blogSectionLinks).where(eq(blogSectionLinks.blogId, blogId));
  if (linksByKey.size === 0) return;
  await tx
    .insert(blogSectionLinks)
    .values([...linksByKey.values()].map((link, order) => ({ ...link, blogId, order })));
}
