import type { Language, LocalizedText } from '../../lib/language.js';
import { checkSections } from '../act-parsing/review/checks.js';
import type { ParsedAct } from '../act-parsing/schemas.js';
import type { ActWarning, EditorSection } from './editor-schemas.js';

export interface LocalizedWarning extends Omit<ActWarning, 'message'> {
  localizedMessage: LocalizedText;
}

export function toActWarning(
  { localizedMessage, ...warning }: LocalizedWarning,
  language: Language,
): ActWarning {
  return { ...warning, message: localizedMessage[language] };
}

/** Runs the parser's checks on `sections` as they are now, and links each warning to its section. */
export function listSectionWarnings(
  sections: EditorSection[],
  unitName: ParsedAct['unitName'],
  listedNumbers: string[] = [],
): LocalizedWarning[] {
  return checkSections(sections, listedNumbers, unitName).map(({ sectionIndex, ...warning }) => {
    if (sectionIndex === null) return { ...warning, sectionId: null };
    // An editor deletes the copy that this warning opens, so a copy with no text is preferred.
    const emptyCopy =
      warning.code === 'duplicate_section'
        ? sections.find(({ number, text }) => number === warning.sectionNumber && text === '')
        : undefined;
    return { ...warning, sectionId: (emptyCopy ?? sections[sectionIndex])?.id ?? null };
  });
}
