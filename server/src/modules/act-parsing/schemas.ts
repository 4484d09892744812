import { Type, type Static } from 'typebox';
import type { Language } from '../../lib/language.js';
import { Nullable, StringEnum } from '../../lib/schemas.js';

const IsoDate = Type.String({ format: 'date' });

export const ParsedChapter = Type.Object({
  label: Type.String({ description: 'Such as "Chapter III" or "Part II".' }),
  title: Type.String({ description: 'Empty if the source gives none.' }),
});
export type ParsedChapter = Static<typeof ParsedChapter>;

export const StateAmendment = Type.Object({
  state: Type.String({ description: 'Empty if the source does not name the state.' }),
  text: Type.String(),
});
export type StateAmendment = Static<typeof StateAmendment>;

export const ParsedSection = Type.Object({
  number: Type.String({ description: 'Such as "13B". A repeated number raises a warning.' }),
  heading: Type.String(),
  text: Type.String({ description: 'Paragraphs separated by one line feed.' }),
  chapter: Nullable(ParsedChapter),
  subheading: Nullable(Type.String({ description: 'Set on every section under the subheading.' })),
  isRepealed: Type.Boolean(),
  amendmentNotes: Type.Array(Type.String()),
  stateAmendments: Type.Array(StateAmendment),
});
export type ParsedSection = Static<typeof ParsedSection>;

export const ParsedSchedule = Type.Object({
  title: Type.String(),
  text: Type.String({ description: 'Paragraphs; a table row has its cells separated by " | ".' }),
  amendmentNotes: Type.Array(Type.String()),
});
export type ParsedSchedule = Static<typeof ParsedSchedule>;

export const NoticeHint = Type.Object({
  sectionNumber: Type.String(),
  kind: StringEnum(['struck_down', 'not_in_force']),
  note: Type.String({ description: 'The footnote that suggests the notice.' }),
});
export type NoticeHint = Static<typeof NoticeHint>;

export const ParseWarningCode = StringEnum([
  'missing_section',
  'unlisted_section',
  'duplicate_section',
  'out_of_order',
  'empty_section',
  'repeated_text',
  'missing_heading',
  'unusual_number',
  'missing_labels',
  'duplicate_schedule',
  'skipped_record',
  'unused_column',
  'unreadable_page',
  'ocr_text',
  'missing_title',
  'missing_year',
]);
export type ParseWarningCode = Static<typeof ParseWarningCode>;

export const ParseWarning = Type.Object({
  code: ParseWarningCode,
  sectionNumber: Nullable(Type.String()),
  message: Type.String({ description: 'In the language that the caller asked for.' }),
  localizedMessage: Type.Object({ en: Type.String(), hi: Type.String() }),
});
export type ParseWarning = Static<typeof ParseWarning>;

export const ParsedAct = Type.Object({
  title: Nullable(Type.String({ description: 'Such as "The Limitation Act, 1963".' })),
  year: Nullable(Type.Integer()),
  statedTitle: Type.Optional(
    Type.String({
      description: 'The title and year in the content, even if `title` overrides it.',
    }),
  ),
  actNumber: Nullable(Type.String({ description: 'Such as "36 of 1963".' })),
  longTitle: Nullable(Type.String()),
  enactmentDate: Nullable(IsoDate),
  asOfDate: Nullable(IsoDate),
  unitName: StringEnum(['section', 'article']),
  preamble: Nullable(Type.String({ description: 'Recitals and the enacting formula.' })),
  notes: Type.Array(Type.String(), {
    description: 'Footnotes and other matter that belong to no section, such as amending acts.',
  }),
  statementOfObjects: Nullable(Type.String()),
  sections: Type.Array(ParsedSection),
  schedules: Type.Array(ParsedSchedule),
  noticeHints: Type.Array(NoticeHint),
  warnings: Type.Array(ParseWarning),
});
export type ParsedAct = Static<typeof ParsedAct>;

export interface ParseActInput {
  bytes: Uint8Array;
  /** Supplies the title and year where the content has none. Pasted text passes "". */
  fileName: string;
  /** Overrides the title in the file. */
  title?: string;
  /** Overrides the year in the file. */
  year?: number;
  /** The language of each warning's `message`. Defaults to English. */
  language?: Language;
}
