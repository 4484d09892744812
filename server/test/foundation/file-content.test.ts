import { expect, test } from 'vitest';
import { assertCompleteDocument } from '../../src/lib/file-content.js';
import { createDocxBytes, createPdfBytes } from '../support/forms.js';

function appendToPdf(text: string): Buffer {
  return Buffer.concat([createPdfBytes(), Buffer.from(text)]);
}

test.each([
  ['a cross-reference table', 'xref\r\n0 0\r\ntrailer\r\n<<>>\r\nstartxref\r\n9\r\n%%EOF'],
  ['an object', '7 0 obj\n<<>>\nendobj\nstartxref\n9\n%%EOF'],
])('a PDF is refused wherever an update that starts with %s is truncated', (_name, update) => {
  for (let length = 1; length < update.length; length++) {
    const bytes = appendToPdf(update.slice(0, length));

    expect(() => assertCompleteDocument(bytes, 'pdf')).toThrow('incomplete');
  }
});

test.each([
  ['a complete update', '7 0 obj\n<<>>\nendobj\nstartxref\n9\n%%EOF'],
  ['NUL padding', '\0'.repeat(8192)],
  ['an HTML page', `<!DOCTYPE html>${'<p>Downloads</p>'.repeat(500)}`],
])('a PDF followed by %s is accepted', (_name, suffix) => {
  expect(() => assertCompleteDocument(appendToPdf(suffix), 'pdf')).not.toThrow();
});

test('a DOCX that lacks any of its last 100 bytes is refused', async () => {
  const bytes = await createDocxBytes();

  for (let missingCount = 1; missingCount <= 100; missingCount++) {
    const truncatedBytes = bytes.subarray(0, -missingCount);

    expect(() => assertCompleteDocument(truncatedBytes, 'docx')).toThrow('incomplete');
  }
});
