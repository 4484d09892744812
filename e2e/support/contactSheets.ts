import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { chromium } from '@playwright/test';
import escapeHtml from 'escape-html';
import { getLaunchOptions } from './browser';
import { STANDARD_PHONE } from './phones';

const SHEET_DIRECTORY_NAME = 'sheets';
const COLUMN_COUNT = 4;
const IMAGES_PER_SHEET = 8;

const SHEET_STYLE = `
  main { display: inline-grid; grid-template-columns: repeat(${COLUMN_COUNT}, auto); padding: 6px;
    background: #475569; color: #fff; font: 600 20px/32px sans-serif; }
  figure { margin: 6px; width: ${STANDARD_PHONE.viewport.width}px; }
  figcaption { overflow: hidden; white-space: nowrap; }
  img { display: block; border-radius: 24px; }`;

async function renderFigure(imagePath: string): Promise<string> {
  const base64 = await readFile(imagePath, 'base64');
  return `<figure>
    <figcaption>${escapeHtml(path.basename(imagePath, '.png'))}</figcaption>
    <img srcset="data:image/png;base64,${base64} 2x">
  </figure>`;
}

/** Maps each sheet's name to its images. Dark screenshots get sheets of their own. */
async function planSheets(outputDirectory: string): Promise<Map<string, string[]>> {
  const sheets = new Map<string, string[]>();
  for (const area of await readdir(outputDirectory, { withFileTypes: true })) {
    if (!area.isDirectory() || area.name === SHEET_DIRECTORY_NAME) continue;
    const fileNames = (await readdir(path.join(outputDirectory, area.name))).sort();
    for (const scheme of ['light', 'dark']) {
      const imagePaths = fileNames
        .filter(
          (name) => name.endsWith('.png') && name.endsWith('.dark.png') === (scheme === 'dark'),
        )
        .map((name) => path.join(outputDirectory, area.name, name));
      for (let sheetNumber = 1; imagePaths.length > 0; sheetNumber++) {
        sheets.set(`${area.name}-${scheme}-${sheetNumber}`, imagePaths.splice(0, IMAGES_PER_SHEET));
      }
    }
  }
  return sheets;
}

/** Writes labelled contact sheets of `outputDirectory/AREA/*.png` and returns their paths. */
export async function writeContactSheets(outputDirectory: string): Promise<string[]> {
  const sheetPaths: string[] = [];
  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage();
  for (const [sheetName, imagePaths] of await planSheets(outputDirectory)) {
    const figures = await Promise.all(imagePaths.map(renderFigure));
    await page.setContent(`<style>${SHEET_STYLE}</style><main>${figures.join('')}</main>`);
    const sheetPath = path.join(outputDirectory, SHEET_DIRECTORY_NAME, `${sheetName}.png`);
    await page.locator('main').screenshot({ path: sheetPath });
    sheetPaths.push(sheetPath);
  }
  await browser.close();
  return sheetPaths;
}
