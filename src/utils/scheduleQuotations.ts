import { t } from 'i18next';

import { readListName } from '../../server/src/shared/legislative-lists';
import { listParagraphLabels } from '../../server/src/shared/paragraph-labels';
import type { Act } from '../services/acts/types';
import { formatSchedulePart } from './formatCitation';
import { createQuotation, type Quotation } from './quotations';
import type { Paragraph } from './scheduleParagraphs';

const SUBRULE_OPENING = /^\[?\(\d/;
const SUBCLAUSE_OPENING = /^\[?\([ivx]+\)/;
/** After such a line, a clause may belong to a list within the sub-rule's own. */
const NESTED_LIST_OPENING = /^\[?(?:Provided|Explanation|Illustration|\(i\))/;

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

/** Returns the paragraph at `index` with the rest of the rule, sub-rule or clause that it opens. */
function selectPart(paragraphs: Paragraph[], index: number): Paragraph[] {
  const { entry, text = '' } = paragraphs[index] ?? {};
  const rest = paragraphs.slice(
    index,
    entry ? entry.paragraphIndex + entry.paragraphCount : index + 1,
  );
  if (entry?.paragraphIndex === index) return rest;

  const endsPart = (line: string): boolean =>
    SUBRULE_OPENING.test(text)
      ? SUBRULE_OPENING.test(line)
      : SUBCLAUSE_OPENING.test(text) || !SUBCLAUSE_OPENING.test(line);
  const endIndex = rest.findIndex((paragraph, offset) => offset > 0 && endsPart(paragraph.text));
  return endIndex < 0 ? rest : rest.slice(0, endIndex);
}

function formatPartName(act: Act, title: string, entry: Paragraph['entry'], index: number): string {
  if (!entry) return formatSchedulePart(act.name, title, '');
  const lineIndex = index - entry.paragraphIndex;
  const labels = lineIndex > 0 ? getSubruleLabels(entry.body, lineIndex) : '';
  const listName = readListName(entry.heading);
  if (!listName) return formatSchedulePart(act.name, title, entry.provision + labels);
  const number = labels.replace(/^\((\w+)\)/, '$1');
  return [title, listName, number && t('acts.listEntry', { number })].filter(Boolean).join(', ');
}

export function quoteSchedulePart(
  act: Act,
  title: string,
  paragraphs: Paragraph[],
  index: number,
): Quotation {
  const excerpt = selectPart(paragraphs, index).map(formatParagraph).join('\n');
  return createQuotation(act, formatPartName(act, title, paragraphs[index]?.entry, index), excerpt);
}
