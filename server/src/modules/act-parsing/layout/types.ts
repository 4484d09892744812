export interface Cell {
  left: number;
  right: number;
  /** Still holds its footnote markers. */
  text: string;
}

/** A line of the act's own text, after running headers, page numbers and footnotes have been taken out. */
export interface SourceLine {
  text: string;
  /** Footnote markers that were removed from `text`. */
  markers: string[];
  /** The footnotes that belong to this line. */
  notes: string[];
  hasGapAbove: boolean;
  /** The line ends before the right margin, so its break is not a word wrap. */
  isShort: boolean;
  isCentered: boolean;
  /** The heading printed beside the line, in the Gazette's layout. */
  marginHeading?: string;
  /** Horizontally separate pieces of the line. Only a PDF has them. */
  cells?: Cell[];
  /** The PDF's tags declare a new table row here. */
  startsTableRow?: boolean;
}

export interface Paragraph {
  text: string;
  notes: string[];
  isCentered: boolean;
}
