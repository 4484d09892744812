import { convertDevanagariDigits } from '../../shared/devanagari-digits.js';
import {
  findProseReferences,
  namesCounterpartCode,
  type ProseReference,
} from '../citations/prose-references.js';
import { maskMarkup } from './markdown.js';
import type { ResolvedSectionLink, SectionMention } from './schemas.js';
import { createNumberKey } from './section-links.js';

interface LinkTarget extends Pick<ResolvedSectionLink, 'section'> {
  act: string;
  numberKey: string;
  /** The parts of the text that name the act's predecessor or successor, which reuses its numbers. */
  ambiguousParts: RegExpExecArray[];
}

/** The text from one Markdown heading to the next. */
const HEADED_PART = /.+?(?=\n#{1,6} |$)/gs;

/** Returns the references that can only mean `target`. No link is better than a wrong one. */
function selectReferences(
  target: LinkTarget,
  targets: LinkTarget[],
  references: ProseReference[],
): ProseReference[] {
  const isOtherAct = (act: string | null): boolean => act !== null && act !== target.act;
  const candidates = references.filter(({ numberKey }) => numberKey === target.numberKey);
  const isNumberAmbiguous =
    targets.some(({ numberKey, act }) => numberKey === target.numberKey && isOtherAct(act)) ||
    candidates.some(({ statedAct }) => isOtherAct(statedAct));
  return candidates.filter(({ start, statedAct, nearbyActs }) => {
    if (statedAct) return statedAct === target.act;
    const isInAmbiguousPart = target.ambiguousParts.some(
      ({ 0: part, index }) => start >= index && start < index + part.length,
    );
    return !isNumberAmbiguous && !isInAmbiguousPart && ![...nearbyActs].some(isOtherAct);
  });
}

/** Finds where a blog's body names one of the published sections among its `links`. */
export function findSectionMentions(
  bodyMarkdown: string,
  links: ResolvedSectionLink[],
): SectionMention[] {
  if (!links.some(({ section }) => section)) return [];
  const text = convertDevanagariDigits(maskMarkup(bodyMarkdown));
  const parts = [...text.matchAll(HEADED_PART)];
  const targets = links.map(({ actTitle, actYear, sectionNumber, section }) => {
    const act = `${actTitle}, ${actYear}`;
    const ambiguousParts = parts.filter(([part]) => namesCounterpartCode(part, act));
    return { act, numberKey: createNumberKey(sectionNumber), section, ambiguousParts };
  });
  const references = findProseReferences(text, [...new Set(targets.map(({ act }) => act))]);

  return targets
    .flatMap((target) =>
      selectReferences(target, targets, references).flatMap(({ start, end, unitName }) =>
        target.section?.unitName === unitName
          ? [{ start, end, actId: target.section.actId, sectionId: target.section.id }]
          : [],
      ),
    )
    .sort((first, second) => first.start - second.start);
}
