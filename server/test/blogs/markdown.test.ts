import { expect, test } from 'vitest';
import { summarizeMarkdown } from '../../src/modules/blogs/markdown.js';

test('the excerpt is the first paragraph of text, without markup', () => {
  const markdown =
    '# Title\n\n![Scales](https://example.test/a.png)\n\nSend a **written**\n[notice](https://example.test).\n\nWait.';

  expect(summarizeMarkdown(markdown).excerpt).toBe('Send a written notice.');
});

test('a long excerpt ends after a whole word', () => {
  expect(summarizeMarkdown('tenant '.repeat(100)).excerpt).toMatch(/^(tenant ){27}tenant…$/);
});

test('reading time is rounded up to a minute', () => {
  expect(summarizeMarkdown('word '.repeat(181)).readingMinutes).toBe(2);
});
