import {
  STATE_AMENDMENT_HEADING,
  STATE_ATTRIBUTION,
  STATE_LABEL,
  STATE_NAME,
} from '../layout/line-patterns.js';
import { formatParagraphs, PROVISION_START } from '../layout/paragraphs.js';
import { convertToTitleCase } from '../layout/typography.js';
import type { StateAmendment } from '../schemas.js';

const AMENDING_WORDING = /\b(?:insert|substitut|omit)(?:e|t?ed)?\b/i;

/** India Code sometimes omits the heading, leaving the state's name above and the source below. */
function findBlockStart(paragraphs: string[], lastAttributionIndex: number): number {
  return paragraphs.findIndex(
    (text, index) =>
      STATE_AMENDMENT_HEADING.test(text) ||
      (index < lastAttributionIndex && STATE_LABEL.test(text)),
  );
}

/** A block may interrupt a section, whose own clauses then resume below the last attribution. */
function findBlockEnd(paragraphs: string[], lastAttributionIndex: number): number {
  const remainder = paragraphs.slice(lastAttributionIndex + 1);
  const resumesSection =
    lastAttributionIndex >= 0 &&
    PROVISION_START.test(remainder[0] ?? '') &&
    !remainder.some((text) => AMENDING_WORDING.test(text) || STATE_AMENDMENT_HEADING.test(text));
  return resumesSection ? lastAttributionIndex + 1 : paragraphs.length;
}

function groupByState(paragraphs: string[]): StateAmendment[] {
  const groups: { label?: string; paragraphs: string[] }[] = [];
  for (const paragraph of paragraphs) {
    const text = paragraph.replace(STATE_AMENDMENT_HEADING, '');
    const label = STATE_LABEL.exec(text);
    const group = groups.at(-1);
    if (label) groups.push({ label: label[1], paragraphs: [text.slice(label[0].length)] });
    else if (group && !STATE_ATTRIBUTION.test(group.paragraphs.at(-1) ?? ''))
      group.paragraphs.push(text);
    else groups.push({ paragraphs: [text] });
  }

  const amendments: StateAmendment[] = [];
  for (const group of groups) {
    const text = formatParagraphs(group.paragraphs);
    const attribution = group.paragraphs.find((paragraph) => STATE_ATTRIBUTION.test(paragraph));
    const state =
      group.label ?? STATE_NAME.exec(attribution ?? text)?.[0] ?? amendments.at(-1)?.state ?? '';
    if (text !== '') amendments.push({ state: convertToTitleCase(state), text });
  }
  return amendments;
}

/** State amendments apply in one state only, so they must not stay in the national text. */
export function separateStateAmendments(paragraphs: string[]): {
  nationalParagraphs: string[];
  stateAmendments: StateAmendment[];
} {
  const lastAttributionIndex = paragraphs.findLastIndex((text) => STATE_ATTRIBUTION.test(text));
  const start = findBlockStart(paragraphs, lastAttributionIndex);
  if (start < 0) return { nationalParagraphs: paragraphs, stateAmendments: [] };

  const end = findBlockEnd(paragraphs, lastAttributionIndex);
  return {
    nationalParagraphs: [...paragraphs.slice(0, start), ...paragraphs.slice(end)],
    stateAmendments: groupByState(paragraphs.slice(start, end)),
  };
}
