export interface TextRange {
  start: number;
  end: number;
}

export interface TextSpan<Range> {
  text: string;
  /** Undefined for the text between ranges. */
  range?: Range;
}

/** Splits `text` at `ranges`, which must be sorted and must not overlap. */
export function splitByRanges<Range extends TextRange>(
  text: string,
  ranges: readonly Range[],
): TextSpan<Range>[] {
  const spans = ranges.flatMap((range, index): TextSpan<Range>[] => [
    { text: text.slice(ranges[index - 1]?.end ?? 0, range.start) },
    { text: text.slice(range.start, range.end), range },
  ]);
  return [...spans, { text: text.slice(ranges.at(-1)?.end ?? 0) }];
}
