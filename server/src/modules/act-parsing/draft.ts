import type { ParsedAct, ParseWarning } from './schemas.js';
import { actWarningMessages } from './warning-messages.js';

export type DraftWarning = Omit<ParseWarning, 'message'>;

/** What a format's reader hands to the review stages. */
export interface ActDraft extends Omit<ParsedAct, 'unitName' | 'noticeHints' | 'warnings'> {
  /** Null unless the markup declares it. */
  unitName: ParsedAct['unitName'] | null;
  /** The numbers in the Arrangement of Sections; empty if the source has none. */
  listedNumbers: string[];
  warnings: DraftWarning[];
}

export function createDraft(fields: Partial<ActDraft>): ActDraft {
  return {
    title: null,
    year: null,
    actNumber: null,
    longTitle: null,
    enactmentDate: null,
    asOfDate: null,
    unitName: null,
    preamble: null,
    notes: [],
    statementOfObjects: null,
    sections: [],
    schedules: [],
    listedNumbers: [],
    warnings: [],
    ...fields,
  };
}

export function createActWarning(
  code: keyof typeof actWarningMessages,
  subject = '',
): DraftWarning {
  return { code, sectionNumber: null, localizedMessage: actWarningMessages[code](subject) };
}
