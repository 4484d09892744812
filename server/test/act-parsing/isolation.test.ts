import { describe, expect, it } from 'vitest';
import { MAX_CONCURRENT_PARSES, MAX_QUEUED_PARSES } from '../../src/modules/act-parsing/limits.js';
import { parseActIsolated } from '../../src/modules/act-parsing/parse-act-isolated.js';
import { parseAct } from '../../src/modules/act-parsing/parse-act.js';
import { createPdf, FIRST_SECTION } from './fixtures.js';

const input = { bytes: Buffer.from(FIRST_SECTION), fileName: '' };

describe('parseActIsolated', () => {
  it('gives the same result as parseAct', async () => {
    expect(await parseActIsolated(input)).toEqual(await parseAct(input));
  });

  it('propagates an ActParseError with its code', async () => {
    await expect(
      parseActIsolated({ ...input, bytes: Buffer.from('Dear Sir') }),
    ).rejects.toMatchObject({ name: 'ActParseError', code: 'not_an_act' });
  });

  it('refuses corrupt page objects without a crash', async () => {
    const pdf = await createPdf([[FIRST_SECTION], [FIRST_SECTION], [FIRST_SECTION]]);
    const source = pdf
      .toString('latin1')
      .replaceAll('obj\n<<\n/Type /Page\n', 'xxx\n<<\n/Type /Page\n');

    await expect(
      parseActIsolated({ ...input, bytes: Buffer.from(source, 'latin1') }),
    ).rejects.toMatchObject({ code: 'damaged_pdf' });
  });

  it('stops at the timeout', async () => {
    await expect(parseActIsolated(input, { timeoutMs: 1 })).rejects.toMatchObject({
      code: 'parse_timeout',
    });
  });

  it('stops at the memory limit', async () => {
    const bytes = Buffer.from(FIRST_SECTION + '\n(a) a clause;'.repeat(500_000));

    await expect(
      parseActIsolated({ ...input, bytes }, { memoryLimitMb: 100 }),
    ).rejects.toMatchObject({ code: 'parse_out_of_memory' });
  });

  it('refuses a file when the queue is full', async () => {
    const length = MAX_CONCURRENT_PARSES + MAX_QUEUED_PARSES + 1;

    const results = await Promise.allSettled(
      Array.from({ length }, () => parseActIsolated(input, { timeoutMs: 1 })),
    );

    expect(results.at(-1)).toMatchObject({ reason: { code: 'parser_busy' } });
  });
});
