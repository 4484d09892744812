import { once } from 'node:events';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { runCommand, spawnNode } from '../dev/scripts/processes';
import { writeContactSheets } from './support/contactSheets';

async function takeScreenshots(): Promise<void> {
  const [directory, ...filterArguments] = process.argv.slice(2);
  if (!directory) throw new Error('Usage: npm run screenshots -- DIRECTORY [AREA] [-g TITLE]');
  const outputDirectory = path.resolve(process.env.INIT_CWD ?? '.', directory);
  await mkdir(outputDirectory, { recursive: true });

  const configPath = path.join(__dirname, 'screenshots.config.ts');
  const playwright = spawnNode(
    [require.resolve('@playwright/test/cli'), 'test', '--config', configPath, ...filterArguments],
    { stdio: 'inherit', env: { ...process.env, SCREENSHOT_DIRECTORY: outputDirectory } },
  );
  const [exitCode] = await once(playwright, 'exit');
  process.exitCode = exitCode ?? 1;

  console.log(['Contact sheets:', ...(await writeContactSheets(outputDirectory))].join('\n'));
}

runCommand(takeScreenshots);
