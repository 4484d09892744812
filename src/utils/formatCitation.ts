import { t } from 'i18next';

/** Gives "BNS 318(4)". A name that ends in its year is kept apart from the number by a word. */
export function formatCitation(actName: string, provision: string): string {
  return /\d$/.test(actName)
    ? `${t('acts.unit.section', { number: provision })}, ${actName}`
    : `${actName} ${provision}`;
}
