import { extractMarkers } from '../layout/markers.js';
import { CELL_SEPARATOR } from '../layout/tables.js';
import { listChildren, type XmlElement } from './xml-tree.js';

const BLOCK_NAMES = new Set(
  (
    'p tr block listIntroduction listWrapUp crossHeading subheading longTitle ' +
    'part chapter section article rule subsection paragraph subparagraph clause subclause point item proviso hcontainer'
  ).split(' '),
);

/** Marks the end of a number, which shares a paragraph with the block that follows it. */
const NUMBER_END = '\0';

function renderNode(node: XmlElement | string): string {
  if (typeof node === 'string') return node.replace(/\s+/g, ' ');
  if (['authorialNote', 'meta'].includes(node.name)) return '';
  if (['br', 'eol'].includes(node.name)) return '\n';
  if (node.name === 'tr') return `\n${listChildren(node).map(readText).join(CELL_SEPARATOR)}\n`;

  const content = node.children.map(renderNode).join('');
  if (node.name === 'num') return content + NUMBER_END;
  return BLOCK_NAMES.has(node.name) ? `\n${content}\n` : content;
}

/** Flattens an element into paragraphs, each led by its provision's number. Notes are left out. */
export function readParagraphs(
  element: XmlElement | undefined,
  excludedNames: string[] = [],
): string[] {
  return (element?.children ?? [])
    .filter((child) => typeof child === 'string' || !excludedNames.includes(child.name))
    .map(renderNode)
    .join('')
    .replace(new RegExp(`${NUMBER_END}\\s*`, 'g'), ' ')
    .split('\n')
    .map((line) => extractMarkers(line).text)
    .filter(Boolean);
}

export function readText(element: XmlElement | undefined): string {
  return readParagraphs(element).join(' ');
}
