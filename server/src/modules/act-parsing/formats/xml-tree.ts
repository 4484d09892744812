import { XMLParser } from 'fast-xml-parser';
import { ActParseError } from '../errors.js';
import { cleanText } from '../layout/typography.js';
import { MAX_NESTING_DEPTH } from '../limits.js';
import { errorMessages } from '../messages.js';

export interface XmlElement {
  name: string;
  attributes: Partial<Record<string, string>>;
  children: (XmlElement | string)[];
}

/** The shape of fast-xml-parser's `preserveOrder` output. */
type OrderedNode = { '#text'?: string; ':@'?: XmlElement['attributes'] } & Record<string, unknown>;

const MAX_DETAIL_LENGTH = 160;

function convertNode({
  '#text': text,
  ':@': attributes = {},
  ...tag
}: OrderedNode): XmlElement | string {
  const [name = '', children = []] = Object.entries(tag)[0] ?? [];
  return text ?? { name, attributes, children: (children as OrderedNode[]).map(convertNode) };
}

/** Returns a nameless element that holds the document's root. */
export function parseXml(text: string): XmlElement {
  const parser = new XMLParser({
    attributeNamePrefix: '',
    htmlEntities: true,
    ignoreAttributes: false,
    maxNestedTags: MAX_NESTING_DEPTH,
    parseTagValue: false,
    preserveOrder: true,
    removeNSPrefix: true,
    trimValues: false,
  });
  try {
    const nodes = parser.parse(text, true) as OrderedNode[];
    return { name: '', attributes: {}, children: nodes.map(convertNode) };
  } catch (error) {
    if (!(error instanceof Error)) throw error;
    const detail = cleanText(error.message.slice(0, MAX_DETAIL_LENGTH));
    throw new ActParseError('malformed_file', errorMessages.invalidSyntax('XML', detail));
  }
}

export function listChildren(element: XmlElement | undefined): XmlElement[] {
  return element?.children.filter((child) => typeof child !== 'string') ?? [];
}

export function findChild(element: XmlElement | undefined, name: string): XmlElement | undefined {
  return listChildren(element).find((child) => child.name === name);
}

/** Lists the outermost descendants that have one of `names`, in document order. */
export function listDescendants(element: XmlElement | undefined, ...names: string[]): XmlElement[] {
  return listChildren(element).flatMap((child) =>
    names.includes(child.name) ? [child] : listDescendants(child, ...names),
  );
}

export function findDescendant(
  element: XmlElement | undefined,
  ...names: string[]
): XmlElement | undefined {
  return listDescendants(element, ...names)[0];
}
