import { t } from 'i18next';

import { listParagraphLabels } from '../../server/src/shared/paragraph-labels';
import type { Act, ActSection } from '../services/acts/types';

export interface Quotation {
  /** "Section 142(1)" or "Order XXXIX, Rule 1". */
  name: string;
  excerpt: string;
  /** The excerpt under its citation. */
  text: string;
}

/** A quotation carries the repeal and the notice, so that it cannot pass for law in force. */
export function createQuotation(
  act: Act,
  name: string,
  excerpt: string,
  section?: ActSection,
): Quotation {
  const { heading, notice } = section ?? {};
  const blocks = [
    [`${name}, ${act.fullTitle}`, heading].filter(Boolean).join(': '),
    act.status === 'repealed' && t('acts.repealedTitle'),
    notice && `${t(`acts.notices.${notice.kind}`)}: ${notice.text}`,
    excerpt,
  ];
  return { name, excerpt, text: blocks.filter(Boolean).join('\n\n') };
}

export function quoteSection(act: Act, section: ActSection): Quotation {
  const name = t(`acts.unit.${act.unitName}`, { number: section.number });
  return createQuotation(act, name, section.text, section);
}

/** A sub-section runs to the next one, and any other paragraph to the end of its own list. */
function selectParagraphText({ text, paragraphs }: ActSection, index: number): string {
  const [first, ...following] = paragraphs.slice(index);
  const followingCount = following.findIndex(({ kind, depth }) =>
    first?.kind === 'subsection' ? kind === 'subsection' : depth <= (first?.depth ?? 0),
  );
  const endIndex = followingCount < 0 ? undefined : index + 1 + followingCount;
  return text.split('\n').slice(index, endIndex).join('\n');
}

/** Cites the sub-section too, unless a proviso or explanation makes it uncertain. */
export function quoteParagraph(act: Act, section: ActSection, index: number): Quotation {
  const { number, text, paragraphs } = section;
  const parentIndex = paragraphs.slice(0, index + 1).findLastIndex(({ kind }) => kind !== 'clause');
  const [label = ''] =
    (paragraphs[parentIndex]?.kind === 'subsection' && listParagraphLabels(text)[parentIndex]) ||
    [];
  const name = t(`acts.unit.${act.unitName}`, { number: number + label.toUpperCase() });
  return createQuotation(act, name, selectParagraphText(section, index), section);
}
