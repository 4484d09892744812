import type { TestApi } from '../../dev/testApi';

/** Publishes an act with two sections, of which the second cites the first. */
export async function publishAct(api: TestApi, title: string, shortNames: string[] = []) {
  const editor = await api.getEditor();
  const { id } = await api.call('POST /editor/acts', {
    as: editor,
    body: { title, year: 2020, shortNames },
  });
  const sections = [
    { number: '1', heading: 'Licence', text: 'A licence is valid for one year.' },
    { number: '2', heading: 'Renewal', text: 'A licence under section 1 may be renewed.' },
  ];
  for (const body of sections)
    await api.call('POST /editor/acts/{id}/sections', { as: editor, params: { id }, body });
  return api.call('POST /editor/acts/{id}/publish', { as: editor, params: { id } });
}

/** Returns an invented act as CSV, with one row per `[number, heading, text]`. */
export function buildActFile(name: string, rows: string[][]) {
  const lines = [['Section', 'Heading', 'Text'], ...rows].map((row) => row.join(','));
  return { name, mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n')) };
}

export const TRUNCATED_PDF = {
  name: 'act.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.from('%PDF-1.7\n'),
};

/** Returns a mapping table with one row. */
export function buildMappingFile(oldAct: string, newAct: string) {
  const text = `old_act,old_section,new_act,new_section\n${oldAct},4,${newAct},7`;
  return { name: 'mappings.csv', mimeType: 'text/csv', buffer: Buffer.from(text) };
}
