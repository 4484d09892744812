import { and, inArray, lte, sql } from 'drizzle-orm';
import type { Transaction } from '../../db/client.js';
import type { SectionRow } from '../../db/schema/acts.js';
import { sectionSearch, statuteWords } from '../../db/schema/section-search.js';
import { splitIntoBatches } from '../../lib/batches.js';
import {
  createActKey,
  createHeadingKey,
  createPairKeys,
  createWholeHeadingKey,
} from './index-keys.js';
import { listDeletions, splitIndexedWords, toTerm } from './terms.js';

type IndexedSection = Pick<SectionRow, 'id' | 'actId' | 'heading' | 'text'>;

/** Keeps a section within a tsvector's limits of 1 MB and 16,383 positions. */
const MAX_INDEXED_CHARACTERS = 80_000;

function listWords({ heading, text }: IndexedSection): string[] {
  return splitIndexedWords(`${heading} ${text}`.slice(0, MAX_INDEXED_CHARACTERS));
}

function createIndexRow(section: IndexedSection): typeof sectionSearch.$inferInsert {
  const terms = listWords(section).map(toTerm);
  const headingTerms = terms.slice(0, splitIndexedWords(section.heading).length);
  const keys = new Set([
    createActKey(section.actId),
    createWholeHeadingKey(headingTerms),
    ...headingTerms.map(createHeadingKey),
    ...terms,
    ...createPairKeys(terms),
  ]);
  return {
    sectionId: section.id,
    actId: section.actId,
    headingTermCount: headingTerms.length,
    termCount: terms.length,
    positions: terms.map((term, index) => `${term}:${index + 1}`).join(' '),
    keys: [...keys].join(' '),
  };
}

async function updateWordCounts(
  tx: Transaction,
  removed: IndexedSection[],
  added: IndexedSection[],
): Promise<void> {
  const deltas = new Map<string, number>();
  const countWords = (sections: IndexedSection[], delta: number): void => {
    for (const word of sections.flatMap((section) => [...new Set(listWords(section))])) {
      deltas.set(word, (deltas.get(word) ?? 0) + delta);
    }
  };
  countWords(removed, -1);
  countWords(added, 1);

  const rows = [...deltas]
    .filter(([, delta]) => delta !== 0)
    .map(([word, delta]) => ({
      word,
      term: toTerm(word),
      sectionCount: delta,
      deletions: listDeletions(word),
    }));
  for (const batch of splitIntoBatches(rows)) {
    await tx
      .insert(statuteWords)
      .values(batch)
      .onConflictDoUpdate({
        target: statuteWords.word,
        set: { sectionCount: sql`${statuteWords.sectionCount} + excluded.section_count` },
      });
    const reducedWords = batch.filter((row) => row.sectionCount < 0).map(({ word }) => word);
    await tx
      .delete(statuteWords)
      .where(and(inArray(statuteWords.word, reducedWords), lte(statuteWords.sectionCount, 0)));
  }
}

function listDifference(sections: IndexedSection[], others: IndexedSection[]): IndexedSection[] {
  const othersById = new Map(others.map((section) => [section.id, section]));
  return sections.filter(({ id, heading, text }) => {
    const other = othersById.get(id);
    return other?.heading !== heading || other.text !== text;
  });
}

/** Brings the index from an act's previous published sections to its current ones. */
export async function updateSearchIndex(
  tx: Transaction,
  previous: IndexedSection[],
  current: IndexedSection[],
): Promise<void> {
  const removed = listDifference(previous, current);
  const added = listDifference(current, previous);
  const removedIds = removed.map(({ id }) => id);
  await tx.delete(sectionSearch).where(inArray(sectionSearch.sectionId, removedIds));
  // Small batches let other requests run between them.
  for (const batch of splitIntoBatches(added, 25)) {
    await tx.insert(sectionSearch).values(batch.map(createIndexRow));
  }
  await updateWordCounts(tx, removed, added);
}
