import { t } from 'i18next';

import { readOrderNumeral } from '../../server/src/shared/schedule-citation';
import { hasScheduleArticles } from '../../server/src/shared/schedule-parts';

/** Gives "BNS 318(4)". A name that ends in its year is kept apart from the number by a word. */
export function formatCitation(actName: string, provision: string): string {
  return /\d$/.test(actName)
    ? `${t('acts.unit.section', { number: provision })}, ${actName}`
    : `${actName} ${provision}`;
}

/** Gives "Order XXXIX" for an Order's title. Any other title is its own name. */
export function formatScheduleName(title: string): string {
  const number = readOrderNumeral(title);
  return number ? t('acts.order', { number }) : title;
}

/** Gives "Order XXXIX, Rule 1" or "The Schedule, Article 54". `provision` may be empty. */
export function formatSchedulePart(actTitle: string, title: string, provision: string): string {
  const name = formatScheduleName(title);
  if (!provision) return name;
  const entryKey = hasScheduleArticles(actTitle) ? 'acts.unit.article' : 'acts.entry';
  return `${name}, ${t(readOrderNumeral(title) ? 'acts.rule' : entryKey, { number: provision })}`;
}
