import { crc32, deflateSync } from 'node:zlib';
import { describe, expect, test } from 'vitest';
import { BYTES_PER_MEGABYTE } from '../../src/lib/uploads.js';
import { createTestApp } from '../support/app.js';
import { createDocxBytes, createPdfBytes } from '../support/forms.js';
import { createMultipartBody, createPngBytes } from '../support/uploads.js';
import { getAllowedActors } from './access-rules.js';
import { buildRequest, listOperations, type Operation } from './operations.js';
import { createMinimalInput, createScenario } from './scenario.js';

const app = await createTestApp();
const TEXT_FIELDS = { title: 'Sample Act', year: '2020', category: 'Court', revision: '1' };

function createPngChunk(type: string, data: Buffer): Buffer {
  const chunk = Buffer.concat([Buffer.alloc(4), Buffer.from(type), data, Buffer.alloc(4)]);
  chunk.writeUInt32BE(data.length);
  chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), chunk.length - 4);
  return chunk;
}

/** Returns a valid 1-bit PNG of about 50 KB that decodes to 400 megapixels. */
function createPixelBomb(): Buffer {
  const sidePixels = 20_000;
  const header = Buffer.alloc(13);
  header.writeUInt32BE(sidePixels, 0);
  header.writeUInt32BE(sidePixels, 4);
  header.writeUInt8(1, 8);
  return Buffer.concat([
    Buffer.from('\x89PNG\r\n\x1A\n', 'latin1'),
    createPngChunk('IHDR', header),
    createPngChunk('IDAT', deflateSync(Buffer.alloc((sidePixels / 8 + 1) * sidePixels))),
    createPngChunk('IEND', Buffer.alloc(0)),
  ]);
}

const INVALID_FILES: [description: string, fileName: string, bytes: Buffer][] = [
  ['an empty file', 'empty.pdf', Buffer.alloc(0)],
  [
    'an oversized file',
    'large.pdf',
    Buffer.concat([createPdfBytes(), Buffer.alloc(26 * BYTES_PER_MEGABYTE)]),
  ],
  ['an executable named as a PDF', 'form.pdf', Buffer.from('MZ\x90\0\x03\0\0\0', 'latin1')],
  ['an SVG named as a JPEG', '../photo.jpg', Buffer.from('<svg onload="alert(1)"/>')],
  ['a truncated PNG', 'photo.png', (await createPngBytes()).subarray(0, 60)],
  ['a truncated DOCX', 'form.docx', (await createDocxBytes()).subarray(0, 2000)],
  ['a pixel bomb', 'photo.png', createPixelBomb()],
];

const INVALID_BODIES = [
  ['JSON', 'application/json', '{}'],
  ['no boundary', 'multipart/form-data', 'text'],
  ['no file', 'multipart/form-data; boundary=b', '--b--\r\n'],
  [
    'an unfinished part',
    'multipart/form-data; boundary=b',
    '--b\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n%PDF-1.4',
  ],
];

/** Without `payload`, sends the valid input that the input tests vary. */
async function sendUpload(operation: Operation, payload?: FormData | string, headers = {}) {
  const scenario = await createScenario(app, operation);
  const actor = scenario.actors[getAllowedActors(operation.route)[0]!];
  const request = buildRequest(operation, createMinimalInput(operation, scenario), {
    ...actor?.headers,
    ...headers,
  });
  return app.inject({ ...request, payload: payload ?? request.payload });
}

for (const operation of listOperations(app).filter(({ isUpload }) => isUpload)) {
  describe(operation.route, () => {
    test('accepts a valid file with the fields that OpenAPI requires', async () => {
      expect((await sendUpload(operation)).statusCode).toBeLessThan(300);
    });

    test.each(INVALID_FILES)(
      'refuses %s with a field error',
      async (_description, fileName, bytes) => {
        const response = await sendUpload(
          operation,
          createMultipartBody(bytes, TEXT_FIELDS, fileName),
        );

        expect(response.json()).toHaveProperty('fieldErrors.file');
      },
    );

    test.each(INVALID_BODIES)('refuses a body with %s', async (_description, contentType, body) => {
      const response = await sendUpload(operation, body, { 'content-type': contentType });

      expect(response.json()).toHaveProperty('fieldErrors.file');
    });

    test('refuses NUL in a text field', async () => {
      const response = await sendUpload(
        operation,
        createMultipartBody(createPdfBytes(), { ...TEXT_FIELDS, title: 'a\0b' }),
      );

      expect(response.json()).toHaveProperty('fieldErrors.title');
    });
  });
}
