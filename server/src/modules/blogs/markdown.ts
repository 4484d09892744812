import MarkdownIt, { type Token } from 'markdown-it';

const MAX_EXCERPT_LENGTH = 200;
const WORDS_PER_MINUTE = 180;

// The app renders Markdown with the same library, so both agree on what is text.
const parser = new MarkdownIt();

const CODE_BLOCK_TYPES = ['fence', 'code_block'];
/** A code span, a link or image with its destination, and a link reference definition. */
const INLINE_MARKUP = /(`+)[^`]+\1|\[(?:[^[\]]|\[[^[\]]*\])*\](?:\([^()]*\)|:.*)?/g;

export interface MarkdownSummary {
  plainText: string;
  excerpt: string;
  readingMinutes: number;
}

export function summarizeMarkdown(markdown: string): MarkdownSummary {
  const tokens = parser.parse(markdown, {});
  const plainText = tokens.map(getInlineText).filter(Boolean).join(' ');
  const firstParagraph = tokens
    .filter((_token, index) => tokens[index - 1]?.type === 'paragraph_open')
    .map(getInlineText)
    .find(Boolean);

  return {
    plainText,
    excerpt: truncateAtWord(firstParagraph ?? plainText),
    readingMinutes: Math.ceil(plainText.split(' ').length / WORDS_PER_MINUTE),
  };
}

/** Returns the text in which a link can be inserted. Every character keeps its offset. */
export function maskMarkup(markdown: string): string {
  const maskText = (text: string): string => '#'.repeat(text.length);
  const codeLineRanges = parser
    .parse(markdown, {})
    .flatMap(({ type, map }) => (map && CODE_BLOCK_TYPES.includes(type) ? [map] : []));
  return markdown
    .split('\n')
    .map((line, index) =>
      codeLineRanges.some(([start, end]) => index >= start && index < end) ? maskText(line) : line,
    )
    .join('\n')
    .replace(INLINE_MARKUP, maskText)
    .replace(/[*_>]/g, ' ');
}

function getInlineText(token: Token): string {
  return (token.children ?? [])
    .filter((child) => child.type !== 'image')
    .map((child) => (child.type.endsWith('break') ? ' ' : child.content))
    .join('')
    .trim();
}

function truncateAtWord(text: string): string {
  const characters = [...text];
  if (characters.length <= MAX_EXCERPT_LENGTH) {
    return text;
  }
  return `${characters
    .slice(0, MAX_EXCERPT_LENGTH)
    .join('')
    .replace(/\s+\S*$/, '')}…`;
}
