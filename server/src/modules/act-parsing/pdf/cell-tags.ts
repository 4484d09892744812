import type { PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.min.mjs';
import type { CellTag, TextRun } from './geometry.js';

type StructureNode = Awaited<ReturnType<PDFPageProxy['getStructTree']>>;

export interface MarkedRun extends TextRun {
  /** The id by which the page's structure tree refers to the run. */
  contentId: string;
}

/** A multiple of the font size. */
const MIN_COLUMN_GAP = 2;

/** Lists the outermost descendants that have one of `roles`. */
function listNodes(node: StructureNode, ...roles: string[]): StructureNode[] {
  return node.children
    .filter((child) => 'role' in child)
    .flatMap((child) => (roles.includes(child.role) ? [child] : listNodes(child, ...roles)));
}

function listContentIds(node: StructureNode['children'][number]): string[] {
  return 'role' in node ? node.children.flatMap(listContentIds) : [node.id];
}

function indexCells(root: StructureNode): Map<string, CellTag> {
  const cellTags = new Map<string, CellTag>();
  for (const [tableIndex, table] of listNodes(root, 'Table').entries()) {
    for (const [rowIndex, row] of listNodes(table, 'TR').entries()) {
      for (const [columnIndex, cell] of listNodes(row, 'TH', 'TD').entries()) {
        for (const paragraph of cell.children) {
          const cellTag = { tableIndex, rowIndex, columnIndex };
          for (const contentId of listContentIds(paragraph)) cellTags.set(contentId, cellTag);
        }
      }
    }
  }
  return cellTags;
}

function hasColumnGap(runs: TextRun[]): boolean {
  return runs.some((run, index) => {
    const previous = runs[index - 1];
    return (
      previous &&
      run.baseline < previous.baseline + run.fontSize / 2 &&
      run.left - previous.right > MIN_COLUMN_GAP * run.fontSize
    );
  });
}

/** Tags each run with its table cell. The structure tree is slow to load, so prose pages skip it. */
export async function addCellTags(runs: MarkedRun[], page: PDFPageProxy): Promise<TextRun[]> {
  // PDF.js returns null for an untagged PDF.
  const root = hasColumnGap(runs) ? await page.getStructTree() : null;
  if (!root) return runs;
  const cellTags = indexCells(root);
  return runs.map((run) => ({ ...run, cellTag: cellTags.get(run.contentId) }));
}
