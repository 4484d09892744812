import type { ActSection } from '../services/acts/types';
import { formatCitation } from './formatCitation';
import { listProvisionParagraphs } from './listProvisionParagraphs';

export interface ProvisionText {
  provision: string;
  /** A blank line separates its paragraphs. */
  text: string;
  /** The other sections that this text corresponds to, which may hold what the comparison lacks. */
  otherCitations: string[];
}

function listOtherCitations(section: ActSection, provision: string, other: ActSection): string[] {
  return section.counterparts
    .filter(({ actId, sectionId }) => actId === other.actId && sectionId !== other.id)
    .filter(({ ownProvision }) => provision === section.number || provision === ownProvision)
    .flatMap((counterpart) =>
      counterpart.provision ? formatCitation(counterpart.actShortName, counterpart.provision) : [],
    );
}

/** Returns the parts of `section` that `other` maps to, or all of it if one cannot be located. */
export function selectCounterpartText(section: ActSection, other: ActSection): ProvisionText {
  const citedProvision =
    other.counterparts.find(({ sectionId }) => sectionId === section.id)?.provision ??
    section.number;
  const indexLists = citedProvision
    .split(', ')
    .map((part) => listProvisionParagraphs(section, part));
  const isLocated = indexLists.every((indexes) => indexes.length > 0);
  const provision = isLocated ? citedProvision : section.number;
  const citedIndexes = new Set(indexLists.flat());
  const lines = section.text
    .split('\n')
    .filter((_, index) => !isLocated || citedIndexes.has(index));
  return {
    provision,
    text: lines.join('\n\n'),
    otherCitations: listOtherCitations(section, provision, other),
  };
}
