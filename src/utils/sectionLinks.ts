import { t } from 'i18next';

import type { ResponseOf } from '../services/api/types';

export type SectionLink = ResponseOf<'GET /blogs/{id}'>['sectionLinks'][number];

/** Formats `Section 11 · Return of deposit`. The Constitution's units are articles. */
export function formatSectionTitle(
  unitName: 'section' | 'article',
  number: string,
  heading?: string,
): string {
  return [t(`bookmarks.units.${unitName}`, { number }), heading].filter(Boolean).join(' · ');
}

export function describeSectionLink({ actTitle, actYear, sectionNumber, section }: SectionLink): {
  title: string;
  subtitle: string;
} {
  const unitName = section?.unitName ?? 'section';
  // By convention, the Constitution is cited without a year.
  const fullTitle = unitName === 'article' ? actTitle : `${actTitle}, ${actYear}`;
  return {
    title: formatSectionTitle(unitName, sectionNumber, section?.heading),
    subtitle: section ? fullTitle : `${fullTitle} · ${t('blogs.notInLibrary')}`,
  };
}

export function getSectionLinkKey({
  actTitle,
  actYear,
  sectionNumber,
  section,
}: SectionLink): string {
  return section?.id ?? `${actTitle} ${actYear} ${sectionNumber}`;
}
