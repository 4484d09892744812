import type { ActSection } from '../services/acts/types';

export interface ProvisionText {
  provision: string;
  /** A blank line separates its paragraphs. */
  text: string;
}

/** Returns the one sub-section or clause of `section` that `other` maps to, or else all of it. */
export function selectCounterpartText(section: ActSection, other: ActSection): ProvisionText {
  const lines = section.text.split('\n');
  const references = other.counterparts.filter(({ sectionId }) => sectionId === section.id);
  const { provision, paragraphIndex } = references[0] ?? {};
  const startIndex = paragraphIndex ?? -1;
  const firstParagraph = section.paragraphs[startIndex];
  if (references.length > 1 || !provision || !firstParagraph) {
    return { provision: section.number, text: lines.join('\n\n') };
  }

  const endIndex = section.paragraphs.findIndex(
    ({ kind, depth }, index) =>
      index > startIndex &&
      (kind === 'subsection' || kind === 'clause') &&
      depth <= firstParagraph.depth,
  );
  const selectedLines = lines.slice(startIndex, endIndex < 0 ? undefined : endIndex);
  return { provision, text: selectedLines.join('\n\n') };
}
