import { appendFile, readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test, vi } from 'vitest';
import { getAccountDirectoryKey } from '../../src/lib/storage.js';
import { createTestApp } from '../support/app.js';
import { createPdfBytes } from '../support/forms.js';
import { createAdvocate } from '../support/profiles.js';
import { postFile } from '../support/uploads.js';

vi.mock('node:fs/promises', { spy: true });

const app = await createTestApp({ LOG_LEVEL: 'silent' });
const STORED_BYTES = createPdfBytes('stored');

async function createAdvocateWithCertificate() {
  const advocate = await createAdvocate(app);
  const { certificate } = (await postFile(app, advocate, '/me/certificate', STORED_BYTES)).json();
  return { ...advocate, fileUrl: certificate.fileUrl as string };
}

async function uploadToFullDisk() {
  const advocate = await createAdvocateWithCertificate();
  vi.mocked(writeFile).mockImplementationOnce(async (path) => {
    await appendFile(path, 'partial content');
    throw Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
  });
  return {
    advocate,
    response: await postFile(app, advocate, '/me/certificate', createPdfBytes('new')),
  };
}

test('an upload to a full disk is refused with its own code', async () => {
  const { response } = await uploadToFullDisk();

  expect([response.statusCode, response.json().code]).toEqual([507, 'storage_full']);
});

test('an upload to a full disk leaves no partial file', async () => {
  const { advocate } = await uploadToFullDisk();

  const fileNames = await readdir(
    join(app.config.storageDirectory, getAccountDirectoryKey(advocate.id)),
  );

  expect(fileNames).toEqual([expect.stringMatching(/\.pdf$/)]);
});

test('an upload to a full disk keeps the earlier file', async () => {
  const { advocate } = await uploadToFullDisk();

  const response = await app.inject({ url: advocate.fileUrl, headers: advocate.headers });

  expect(response.rawPayload).toEqual(STORED_BYTES);
});

test('a file that is missing from storage is a JSON 404, not an attachment', async () => {
  const { id, fileUrl, headers } = await createAdvocateWithCertificate();
  await app.storage.remove(getAccountDirectoryKey(id));

  const response = await app.inject({ url: fileUrl, headers });

  expect([response.json().code, response.headers['content-disposition']]).toEqual([
    'not_found',
    undefined,
  ]);
});

test.each(['../outside', ''])('the key %j is refused', async (key) => {
  await expect(app.storage.save(key, STORED_BYTES)).rejects.toThrow(
    'outside the storage directory',
  );
});
