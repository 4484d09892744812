import { t } from 'i18next';

import type { ResponseOf } from '../services/api/types';

export type SectionLink = ResponseOf<'GET /blogs/{id}'>['sectionLinks'][number];

/** Formats `Section 11 · Return of deposit`. The Constitution's units are articles. */
export function formatSectionTitle(
  unitName: 'section' | 'article',
  number: string,
  heading?: string,
): string {
  return [t(`acts.unit.${unitName}`, { number }), heading].filter(Boolean).join(' · ');
}

/** By convention, the Constitution is cited without a year. */
export function formatActTitle({ actTitle, actYear, section }: SectionLink): string {
  return section?.unitName === 'article' ? actTitle : `${actTitle}, ${actYear}`;
}

export function describeSectionLink(link: SectionLink): { title: string; subtitle: string } {
  const { section, sectionNumber } = link;
  const actTitle = formatActTitle(link);
  return {
    title: formatSectionTitle(section?.unitName ?? 'section', sectionNumber, section?.heading),
    subtitle: section ? actTitle : `${actTitle} · ${t('acts.notInLibrary')}`,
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
