import MarkdownIt from 'markdown-it';

const { unescapeAll } = new MarkdownIt().utils;

const FOOTNOTE_MARKER = /<sup>\s*\d{1,2}\s*<\/sup>/gi;
const BLOCK_TAG = /<\/?(?:br|hr|p|div|li|ol|ul|h[1-6])(?:[\s/][^<>]*)?>/gi;
const INLINE_TAG = /<\/?(?:a|b|i|u|em|strong|span|font|sup|sub)(?:\s[^<>]*)?>/gi;
const ENTITY = /&#?\w{2,8};/g;
/** Omission marks are asterisks too, but they come in threes or stand between spaces. */
const MARKDOWN_BOLD = /(?<![*\w])\*\*(\w[^*\n]{0,400})(?<!\s)\*\*(?!\*)/g;
const MARKDOWN_HEADING_PREFIX = /^#{1,6} /gm;

/** Removes the HTML and Markdown that text keeps when it is copied from a web page or a chat. */
export function removeMarkup(text: string): string {
  return text
    .replace(FOOTNOTE_MARKER, '')
    .replace(BLOCK_TAG, '\n\n')
    .replace(INLINE_TAG, '')
    .replace(ENTITY, unescapeAll)
    .replace(MARKDOWN_BOLD, '$1')
    .replace(MARKDOWN_HEADING_PREFIX, '')
    .trim();
}
