import type { FastifyInstance } from 'fastify';
import { createForm as storeForm } from '../../src/modules/forms/editor-service.js';
import type { EditorForm, FormInput } from '../../src/modules/forms/schemas.js';

/** Returns bytes with a PDF's header and trailer, and with bytes that are not valid UTF-8. */
export function createPdfBytes(comment = 'blank form'): Buffer {
  return Buffer.from(`%PDF-1.4\n%\xE2\xE3\xCF\xD3\n% ${comment}\n%%EOF\n`, 'latin1');
}

export async function createDocxBytes(): Promise<Buffer> {
  const { Document, Packer, Paragraph } = await import('docx');
  return Packer.toBuffer(new Document({ sections: [{ children: [new Paragraph('Affidavit')] }] }));
}

/** Creates a published PDF form, unless `overrides` says otherwise. */
export function createForm(
  app: FastifyInstance,
  overrides: Partial<FormInput> = {},
): Promise<EditorForm> {
  return storeForm(
    app,
    null,
    { title: 'Vakalatnama', category: 'Court', ...overrides },
    createPdfBytes(),
  );
}
