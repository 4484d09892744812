import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { SAMPLE_PDF } from '../../dev/standIn/sampleFiles';
import type { BodyOf } from '../../src/services/api/types';
import type { TestApi } from '../../dev/testApi';
import { chooseFile } from './fileChooser';

export const PDF_BYTES = Buffer.from(SAMPLE_PDF);
export const DOCX_BYTES = readFileSync(path.join(__dirname, 'blank-form.docx'));

/** Creates a blog, by default published. */
export async function createBlog(api: TestApi, overrides: Partial<BodyOf<'POST /editor/blogs'>>) {
  return api.call('POST /editor/blogs', {
    as: await api.getEditor(),
    body: {
      title: 'Reading a summons',
      authorName: 'Pairvi editors',
      bodyMarkdown: 'A summons names the court and the date.',
      published: true,
      ...overrides,
    },
  });
}

/** Creates a PDF form, by default published. */
export async function createForm(api: TestApi, title: string, published = true) {
  const body = new FormData();
  body.append('title', title);
  body.append('category', 'Court');
  body.append('published', String(published));
  body.append('file', new Blob([PDF_BYTES]), 'form.pdf');
  return api.call('POST /editor/forms', { as: await api.getEditor(), body });
}

export async function chooseFormFile(page: Page, name: string, buffer: Buffer): Promise<void> {
  await chooseFile(page, 'Choose file', { name, buffer, mimeType: 'application/octet-stream' });
}
