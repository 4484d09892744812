import type { FastifyInstance } from 'fastify';
import sharp from 'sharp';
import type { TestAccount } from './accounts.js';

export function createMultipartBody(
  bytes: Uint8Array,
  fields: Record<string, string> = {},
  fileName = 'upload',
): FormData {
  const body = new FormData();
  for (const [name, value] of Object.entries(fields)) body.append(name, value);
  body.append('file', new Blob([new Uint8Array(bytes)]), fileName);
  return body;
}

export function postFile(
  app: FastifyInstance,
  { headers }: TestAccount,
  url: string,
  bytes: Uint8Array,
) {
  return app.inject({ method: 'POST', url, headers, payload: createMultipartBody(bytes) });
}

export function createPngBytes(): Promise<Buffer> {
  return sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
}
