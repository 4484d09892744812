/** The layout that the PDF and DOCX renderers share. Lengths are in points, on A4 paper. */
export const LAYOUT = {
  pageMargin: 56,
  contentWidth: 483,
  labelWidth: 135,
  rowHeight: 22,
  tableRowHeight: 26,
  listIndent: 22,
  blockSpacing: 8,
  signatureHeight: 34,
  signatureGap: 20,
} as const;

export const FONT_SIZES = { title: 16, body: 11, small: 9 } as const;

export const COLORS = { hint: '#555555', rule: '#888888', tableHeader: '#EEEEEE' } as const;

export const FOOTER_TEXT = 'A template from Pairvi, not an official form.';

export const CHECKBOX = '[   ]';

const NO_BREAK_SPACE = '\u00A0';
const SHORT_BLANK = '_'.repeat(12);
const LONG_BLANK = '_'.repeat(22);

export interface TextSpan {
  text: string;
  isHint: boolean;
}

/** Expands each `[]` and `[hint]` in `text` to a blank, and puts the hint in a span of its own. */
export function expandBlanks(text: string): TextSpan[] {
  const parts = text.replaceAll('Rs. [', `Rs.${NO_BREAK_SPACE}[`).split(/(\[[^\]]*\])/);
  return parts.flatMap((part) => {
    if (!part.startsWith('[')) return [{ text: part, isHint: false }];
    if (part === '[]') return [{ text: SHORT_BLANK, isHint: false }];
    return [
      { text: part === '[date]' ? SHORT_BLANK : LONG_BLANK, isHint: false },
      { text: ` (${part.slice(1, -1)})`, isHint: true },
    ];
  });
}
