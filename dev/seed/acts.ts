import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { TestApi } from '../testApi';
import type { BodyOf } from '../../src/services/api/types';
import { createUpload } from './uploads';

interface SampleAct {
  fileName: string;
  details: BodyOf<'PATCH /editor/acts/{id}'>;
  /** The number of a section that gets a "not yet in force" notice. */
  sectionNotInForce?: string;
}

const SOURCE = 'Sample text for development. It is not law.';

const SAMPLE_ACTS: SampleAct[] = [
  {
    fileName: 'sample-cheque-payments-act-2020.txt',
    details: {
      shortDescription: 'A sample, not real law. What a payee can do when a cheque bounces.',
      practiceArea: 'cheque-dishonour',
    },
  },
  {
    fileName: 'sample-wage-claims-act-2022.txt',
    details: {
      shortDescription: 'A sample, not real law. When wages are due and how to claim them.',
      practiceArea: 'labour-employment',
    },
  },
  {
    fileName: 'sample-tenancy-act-2024.txt',
    details: {
      shortDescription: 'A sample, not real law. Rent, deposits, repairs and eviction.',
      practiceArea: 'rent-tenancy',
      shortNames: ['STA'],
      asOfDate: '2024-04-01',
    },
    sectionNotInForce: '11',
  },
  {
    fileName: 'sample-rent-act-1975.txt',
    details: {
      shortDescription:
        'A sample, not real law. The rent control that the Sample Tenancy Act replaced.',
      practiceArea: 'rent-tenancy',
      status: 'repealed',
      repealedOn: '2024-04-01',
      replacedBy: 'Sample Tenancy Act, 2024',
    },
  },
];

async function readDataFile(relativePath: string): Promise<FormData> {
  const bytes = await readFile(path.join(__dirname, 'data', relativePath));
  return createUpload(bytes, path.basename(relativePath));
}

async function seedAct(
  api: TestApi,
  { fileName, details, sectionNotInForce }: SampleAct,
): Promise<void> {
  const editor = await api.getEditor();
  const { actId, revision } = await api.call('POST /editor/acts/import', {
    as: editor,
    body: await readDataFile(`acts/${fileName}`),
  });
  const options = { as: editor, params: { id: actId } };
  await api.call('POST /editor/acts/{id}/edition/publish', { ...options, body: { revision } });
  const { sections } = await api.call('PATCH /editor/acts/{id}', {
    ...options,
    body: { ...details, source: SOURCE },
  });

  const section = sections.find(({ number }) => number === sectionNotInForce);
  if (!section) return;
  await api.call('PATCH /editor/acts/{id}/sections/{sectionId}', {
    as: editor,
    params: { id: actId, sectionId: section.id },
    body: {
      notice: {
        kind: 'not_in_force',
        text: 'Section 1(3) leaves this section out of the commencement.',
      },
    },
  });
}

export async function seedActs(api: TestApi): Promise<void> {
  for (const act of SAMPLE_ACTS) await seedAct(api, act);
  await api.call('POST /editor/mappings', {
    as: await api.getEditor(),
    body: await readDataFile('mappings.csv'),
  });
}
