import { decodeText } from '../decode-text.js';
import type { ActDraft } from '../draft.js';
import { readTable } from '../read-table.js';
import { readJson } from './json.js';
import { readRecords, SECTION_TABLE } from './records.js';

export async function readDraft(bytes: Uint8Array, fileName: string): Promise<ActDraft> {
  return fileName.endsWith('.json')
    ? readJson(decodeText(bytes))
    : readRecords(readTable(bytes, SECTION_TABLE));
}
