const LEADING_LABELS = /^(?:\[?\(\w+\) ?)+/;

/** Returns "(1)" and "(a)" for "19(1)(a)". */
export function splitLabels(text: string): string[] {
  return text.toLowerCase().match(/\(\w+\)/g) ?? [];
}

/** Returns the labels that open each paragraph of `text`. "(6) (a) In cases" has two. */
export function listParagraphLabels(text: string): string[][] {
  return text.split('\n').map((line) => splitLabels(LEADING_LABELS.exec(line)?.[0] ?? ''));
}

/**
 * Returns the index of the paragraph that `provision` ("19(1)(a)") names, or that of its
 * sub-section if the clause is missing. Of a list of provisions, the first counts.
 */
export function findCitedParagraph(text: string, provision: string): number | null {
  const citedLabels = splitLabels(provision.split(',')[0] ?? '');
  if (citedLabels.length === 0) return null;

  const paragraphLabels = listParagraphLabels(text);
  let paragraphIndex: number | null = null;
  let matchedCount = 0;
  for (const [index, labels] of paragraphLabels.entries()) {
    const opensSubsection = /\d/.test(labels[0] ?? '');
    if (matchedCount > 0 && opensSubsection) break;
    for (const label of labels) {
      if (label !== citedLabels[matchedCount]) continue;
      matchedCount += 1;
      paragraphIndex = index;
    }
  }
  return paragraphIndex;
}
