import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { describe, expect, it, vi } from 'vitest';
import type { Profile } from '../../src/modules/profiles/schemas.js';
import { createAccount, createEditor, type TestAccount } from '../support/accounts.js';
import { createTestApp } from '../support/app.js';
import { createAdvocate, createListedAdvocate } from '../support/profiles.js';
import { createClient } from './support.js';

const PDF = Buffer.from('%PDF-1.7\n1 0 obj\n<< /Type /Catalog >>\nendobj\n%%EOF\n');
const SVG = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');

const app = await createTestApp();
const user = await createAccount(app);
const editor = await createEditor(app);

function createImage(width: number, height: number) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

const jpeg = await createImage(900, 600)
  .withExif({ IFD0: { Artist: 'Private' } })
  .jpeg()
  .toBuffer();

function uploadFile(account: TestAccount, url: string, bytes: Buffer) {
  const body = new FormData();
  body.set('file', new Blob([new Uint8Array(bytes)], { type: 'image/jpeg' }), 'upload.jpg');
  return createClient(app, account).post(url, body);
}

async function uploadPhoto(account: TestAccount): Promise<Profile> {
  return (await uploadFile(account, '/me/photo', jpeg)).json();
}

async function uploadCertificate(
  account: TestAccount,
  bytes: Buffer,
): Promise<Profile['certificate']> {
  return (await uploadFile(account, '/me/certificate', bytes)).json<Profile>().certificate;
}

function downloadFile(account: TestAccount, url: string | null | undefined) {
  if (!url) throw new Error('Expected a file URL');
  return createClient(app, account).get(url);
}

async function getStatusCodes(owner: TestAccount, url: string | null | undefined) {
  return {
    owner: (await downloadFile(owner, url)).statusCode,
    editor: (await downloadFile(editor, url)).statusCode,
    user: (await downloadFile(user, url)).statusCode,
  };
}

function listStoredFiles({ id }: TestAccount): Promise<string[]> {
  return readdir(join(app.config.storageDirectory, 'accounts', id));
}

describe('photo', () => {
  it.each([
    ['photoUrl', 512],
    ['thumbnailUrl', 160],
  ] as const)('serves %s as a %i pixel square without metadata', async (field, side) => {
    const profile = await uploadPhoto(await createListedAdvocate(app));

    const response = await downloadFile(user, profile[field]);

    const { width, height, exif } = await sharp(response.rawPayload).metadata();
    expect({ width, height, exif }).toEqual({ width: side, height: side, exif: undefined });
  });

  it.each(['draft', 'verified'] as const)(
    'of a hidden %s profile opens for the owner and editors only',
    async (status) => {
      const advocate = await createAdvocate(app, { status });

      const { photoUrl } = await uploadPhoto(advocate);

      expect(await getStatusCodes(advocate, photoUrl)).toEqual({
        owner: 200,
        editor: 200,
        user: 404,
      });
    },
  );

  it('removes the files that it replaces', async () => {
    const advocate = await createListedAdvocate(app);
    await uploadPhoto(advocate);

    await uploadPhoto(advocate);

    expect(await listStoredFiles(advocate)).toHaveLength(2);
  });

  it('keeps the earlier photo when the disk fills during an upload', async () => {
    const advocate = await createListedAdvocate(app);
    const { photoUrl } = await uploadPhoto(advocate);
    const saveFile = app.storage.save.bind(app.storage);
    vi.spyOn(app.storage, 'save')
      .mockImplementationOnce(saveFile)
      .mockRejectedValueOnce(
        Object.assign(new Error('No space left on device'), { code: 'ENOSPC' }),
      );

    await uploadPhoto(advocate);

    expect((await downloadFile(user, photoUrl)).statusCode).toBe(200);
    expect(await listStoredFiles(advocate)).toHaveLength(2);
  });

  it.each([
    ['a PDF', () => PDF],
    ['an SVG', () => SVG],
    ['a truncated JPEG', () => jpeg.subarray(0, jpeg.length / 2)],
    ['81 megapixels', () => createImage(9000, 9000).png({ compressionLevel: 1 }).toBuffer()],
  ])('refuses %s', async (_description, createBytes) => {
    const advocate = await createAdvocate(app);

    const response = await uploadFile(advocate, '/me/photo', await createBytes());

    expect(response.statusCode).toBe(400);
    expect(response.json()).toHaveProperty('fieldErrors.file');
  });
});

describe('enrolment certificate', () => {
  it('opens for the owner and editors only, even on a listed profile', async () => {
    const advocate = await createListedAdvocate(app);

    const certificate = await uploadCertificate(advocate, PDF);

    expect(await getStatusCodes(advocate, certificate?.fileUrl)).toEqual({
      owner: 200,
      editor: 200,
      user: 404,
    });
  });

  it('keeps a PDF byte for byte', async () => {
    const certificate = await uploadCertificate(await createAdvocate(app), PDF);

    expect((await downloadFile(editor, certificate?.fileUrl)).rawPayload).toEqual(PDF);
  });

  it('refuses a truncated PDF', async () => {
    const advocate = await createAdvocate(app);

    const response = await uploadFile(advocate, '/me/certificate', PDF.subarray(0, -10));

    expect(response.json().fieldErrors.file).toContain('incomplete');
  });

  it('removes the metadata of an image and does not crop it', async () => {
    const certificate = await uploadCertificate(await createAdvocate(app), jpeg);

    const response = await downloadFile(editor, certificate?.fileUrl);

    const { width, height, exif } = await sharp(response.rawPayload).metadata();
    expect({ width, height, exif }).toEqual({ width: 900, height: 600, exif: undefined });
  });
});

describe.each(['/me/photo', '/me/certificate'])('%s', (url) => {
  it('leaves no file after a delete', async () => {
    const advocate = await createAdvocate(app);
    await uploadFile(advocate, url, jpeg);

    const response = await createClient(app, advocate).delete(url);

    expect(response.json()).toMatchObject({ photoUrl: null, certificate: null });
    expect(await listStoredFiles(advocate)).toEqual([]);
  });

  it('increments the revision, so that an editor approves only the file they saw', async () => {
    const advocate = await createAdvocate(app, { status: 'pending' });

    const response = await uploadFile(advocate, url, jpeg);

    expect(response.json()).toMatchObject({ revision: advocate.profile.revision + 1 });
  });
});
