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

/** After such a line, a clause may belong to a list within the sub-rule's own. */
const NESTED_LIST_OPENING = /^\[?(?:Provided|Explanation|Illustration|\(i\))/;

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

/** Returns "(1)(b)" for a line of a rule's `body`; empty if the labels above it are ambiguous. */
function getSubruleLabels(body: string, lineIndex: number): string {
  const labels = listParagraphLabels(body)
    .slice(0, lineIndex + 1)
    .map(([label = '']) => label);
  const subruleIndex = labels.findLastIndex((label) => /\d/.test(label));
  const subruleLines = body.split('\n').slice(subruleIndex + 1, lineIndex + 1);
  if (subruleLines.some((line) => NESTED_LIST_OPENING.test(line))) return '';
  const clauseLabel = lineIndex > subruleIndex ? labels[lineIndex] : '';
  return `${labels[subruleIndex]?.toUpperCase() ?? ''}${clauseLabel ?? ''}`;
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
  const labels =
    entry && index > entry.paragraphIndex
      ? getSubruleLabels(entry.body, index - entry.paragraphIndex)
      : '';
  const provision = (entry?.provision ?? '') + labels;
  return createQuotation(act, formatSchedulePart(act.name, title, provision), excerpt);
}
