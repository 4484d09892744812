import type { LocalizedText } from '../../lib/language.js';
import type { UnitName } from '../../shared/find-citations.js';
import { UNIT_WORDS } from '../act-parsing/warning-messages.js';

const MAX_LISTED_NUMBERS = 10;

/** Gives "Section 30", or "Articles 3, 4, 5 and 20 more". */
export function formatSectionList(unitName: UnitName, numbers: string[]): LocalizedText {
  const unit = UNIT_WORDS[unitName];
  const list = numbers.slice(0, MAX_LISTED_NUMBERS).join(', ');
  const en = `${unit.label}${numbers.length > 1 ? 's' : ''} ${list}`;
  const hi = `${unit.hi} ${list}`;
  const otherCount = numbers.length - MAX_LISTED_NUMBERS;
  return otherCount > 0
    ? { en: `${en} and ${otherCount} more`, hi: `${hi} और ${otherCount} अन्य` }
    : { en, hi };
}

/** Names a section in the audit log. */
export function formatSectionName(
  { number }: { number: string },
  { unitName }: { unitName: UnitName },
): string {
  return formatSectionList(unitName, [number]).en;
}
