import { t } from 'i18next';

import { listParagraphLabels } from '../../server/src/shared/paragraph-labels';
import type { Act, ActSection } from '../services/acts/types';
import { formatSchedulePart } from './formatCitation';
import type { Paragraph } from './scheduleParagraphs';

export interface Quotation {
  /** "Section 142(1)" or "Order XXXIX, Rule 1". */
  name: string;
  excerpt: string;
  /** The excerpt under its citation. */
  text: string;
}

/** A quotation carries the repeal and the notice, so that it cannot pass for law in force. */
function createQuotation(act: Act, name: string, excerpt: string, section?: ActSection): Quotation {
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

/** Cites the sub-section too, unless a proviso or explanation makes it uncertain. */
export function quoteParagraph(act: Act, section: ActSection, index: number): Quotation {
  const { number, text, paragraphs } = section;
  const parentIndex = paragraphs.slice(0, index + 1).findLastIndex(({ kind }) => kind !== 'clause');
  const [label = ''] =
    (paragraphs[parentIndex]?.kind === 'subsection' && listParagraphLabels(text)[parentIndex]) ||
    [];
  const name = t(`acts.unit.${act.unitName}`, { number: number + label.toUpperCase() });
  return createQuotation(act, name, text.split('\n')[index] ?? '', section);
}

function formatParagraph({ text, cells }: Paragraph): string {
  return (
    cells?.map((cell) => [cell.label, cell.text].filter(Boolean).join(': ')).join('\n') ?? text
  );
}

/** Quotes the whole rule or article that the paragraph at `index` opens, or else that paragraph. */
export function quoteSchedulePart(
  act: Act,
  title: string,
  paragraphs: Paragraph[],
  index: number,
): Quotation {
  const entry = paragraphs[index]?.entry;
  const paragraphCount = entry?.paragraphIndex === index ? entry.paragraphCount : 1;
  const excerpt = paragraphs
    .slice(index, index + paragraphCount)
    .map(formatParagraph)
    .join('\n');
  return createQuotation(act, formatSchedulePart(act.name, title, entry?.provision ?? ''), excerpt);
}
