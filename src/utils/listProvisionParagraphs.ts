import { listParagraphLabels, splitLabels } from '../../server/src/shared/paragraph-labels';
import type { ActSection } from '../services/acts/types';

type Paragraph = ActSection['paragraphs'][number] & { index: number; labels: string[] };

/** Excludes a range such as "396(1) - 396(6)". */
const SINGLE_PROVISION = /^\w+(?:\(\w+\))*$/;

function isListItem({ kind }: Paragraph): boolean {
  return kind === 'subsection' || kind === 'clause';
}

/** Returns the outermost item with `label` and what follows it, or nothing if there are two. */
function selectItem(paragraphs: Paragraph[], label: string): Paragraph[] {
  const items = paragraphs.filter(isListItem);
  const [item, duplicate] = items
    .filter(({ labels }) => labels.includes(label))
    .sort((first, second) => first.depth - second.depth);
  if (!item || duplicate?.depth === item.depth) return [];

  const nextItem = items.find(({ index, depth }) => index > item.index && depth <= item.depth);
  const endIndex = nextItem?.index ?? Infinity;
  return paragraphs.filter(({ index }) => index >= item.index && index < endIndex);
}

function selectByLabels(paragraphs: Paragraph[], [label, ...innerLabels]: string[]): Paragraph[] {
  if (label === undefined) return paragraphs;
  const itemParagraphs = selectItem(paragraphs, label);
  const selection = selectByLabels(itemParagraphs, innerLabels);
  if (selection.length === 0) return [];

  // A clause is part of a sentence, which starts before its list and may end after it.
  const itemDepth = itemParagraphs[0]?.depth ?? 0;
  const enclosingText = paragraphs.filter(
    (paragraph) =>
      paragraph.depth < itemDepth && (paragraph.kind === 'text' || isListItem(paragraph)),
  );
  return [...enclosingText, ...selection];
}

/** Returns the paragraph indexes of `provision` ("137(1)(a)"); empty if it cannot be located. */
export function listProvisionParagraphs(section: ActSection, provision: string): number[] {
  if (!SINGLE_PROVISION.test(provision)) return [];
  const labelLists = listParagraphLabels(section.text);
  const paragraphs = section.paragraphs.map((paragraph, index) => ({
    ...paragraph,
    index,
    labels: labelLists[index] ?? [],
  }));
  return selectByLabels(paragraphs, splitLabels(provision)).map(({ index }) => index);
}
