import { readdirSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../dev/scripts/processes';
import { expect, test } from './support/fixtures';

const SCREEN_NAMES = readdirSync(path.join(ROOT_DIRECTORY, 'src/screens'), { recursive: true })
  .map((filePath) => path.basename(String(filePath), '.tsx'))
  .filter((name) => name.endsWith('Screen'));

/** One function from each large library that Home does not use. */
const LIBRARY_FUNCTION_NAMES = [
  'useForm',
  'createValidation',
  'isValidPhoneNumber',
  'MarkdownIt',
  'diffWordsWithSpace',
];

test("launch evaluates the first screen's code only", async ({ api, app, page }) => {
  const session = await api.createAccount();
  await page.coverage.startJSCoverage();

  await app.open({ signedInAs: session });
  await expect(page.getByRole('tab', { name: 'Advocates' })).toBeVisible();

  // Coverage lists a module's functions, called or not, only if the module has been evaluated.
  const scripts = await page.coverage.stopJSCoverage();
  const evaluatedNames = new Set(
    scripts.flatMap((script) => script.functions.map(({ functionName }) => functionName)),
  );
  const checkedNames = [...SCREEN_NAMES, ...LIBRARY_FUNCTION_NAMES];
  const bundle = scripts.map((script) => script.source).join('');
  expect(checkedNames.filter((name) => !bundle.includes(`function ${name}(`))).toEqual([]);
  expect(checkedNames.filter((name) => evaluatedNames.has(name))).toEqual(['AdvocateSearchScreen']);
});
