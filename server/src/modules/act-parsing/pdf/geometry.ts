/** Locates a paragraph among the tables that a tagged PDF declares on one page. */
export interface CellTag {
  tableIndex: number;
  rowIndex: number;
  columnIndex: number;
}

/** A piece of upright text. Coordinates are points, with `baseline` measured from the page's top. */
export interface TextRun {
  text: string;
  left: number;
  right: number;
  baseline: number;
  fontSize: number;
  /** The runs of one paragraph share one object. */
  cellTag?: CellTag;
}

export interface Column {
  left: number;
  right: number;
}

/** Returns the value with the greatest total weight, or 0 if there is none. */
export function findMode(weightedValues: (readonly [value: number, weight: number])[]): number {
  const totals = new Map<number, number>();
  for (const [value, weight] of weightedValues)
    totals.set(value, (totals.get(value) ?? 0) + weight);
  return [...totals].sort((first, second) => second[1] - first[1])[0]?.[0] ?? 0;
}

/** Returns the value below which `fraction` of `values` lie, or 0 if there is none. */
export function findQuantile(values: number[], fraction: number): number {
  return (
    values.toSorted((first, second) => first - second)[
      Math.round((values.length - 1) * fraction)
    ] ?? 0
  );
}

export function findMainFontSize(runs: TextRun[]): number {
  return findMode(runs.map((run) => [run.fontSize, run.text.length]));
}
