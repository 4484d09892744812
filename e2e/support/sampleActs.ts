import type { Page } from '@playwright/test';

/** Returns an invented act as CSV, with one row per `[number, heading, text]`. */
export function buildActFile(name: string, rows: string[][]) {
  const lines = [['Section', 'Heading', 'Text'], ...rows].map((row) => row.join(','));
  return { name, mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n')) };
}

export async function chooseFile(
  page: Page,
  buttonName: string,
  file: ReturnType<typeof buildActFile>,
) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  await (await fileChooser).setFiles(file);
}
