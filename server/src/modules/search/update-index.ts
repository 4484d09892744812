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
import { isContentTerm, tokenizeText, toTerm } from './terms.js';

type IndexedSection = Pick<SectionRow, 'id' | 'actId' | 'heading' | 'text'>;

/** Keeps a section within a tsvector's limits of 1 MB and 16,383 positions. */
const MAX_INDEXED_CHARACTERS = 80_000;
/** Other requests run between batches. */
const SECTIONS_PER_BATCH = 25;
const DEFINED_PHRASE = /[“"]\w[^“”"\n]{1,60}[”"](?=[^\n]{0,80}\b(?:means|includes|denotes)\b)/g;

function listWords({ heading, text }: IndexedSection): string[] {
  return tokenizeText(`${heading} ${text}`.slice(0, MAX_INDEXED_CHARACTERS));
}

/** Returns the terms of each phrase that `text` defines: “goods” means… */
function listDefinedPhrases(text: string): string[][] {
  const phrases = text.slice(0, MAX_INDEXED_CHARACTERS).match(DEFINED_PHRASE) ?? [];
  return phrases.map((phrase) => tokenizeText(phrase).map(toTerm));
}

function createIndexRow(
  section: IndexedSection,
  words: string[],
): typeof sectionSearch.$inferInsert {
  const terms = words.map(toTerm);
  const headingTerms = terms.slice(0, tokenizeText(section.heading).length);
  const keys = new Set([
    createActKey(section.actId),
    createWholeHeadingKey(headingTerms),
    ...listDefinedPhrases(section.text).map(createWholeHeadingKey),
    ...headingTerms.filter(isContentTerm).map(createHeadingKey),
    ...terms.filter(isContentTerm),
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

async function updateWordCounts(tx: Transaction, countDeltas: Map<string, number>): Promise<void> {
  const changes = [...countDeltas].filter(([, delta]) => delta !== 0);
  for (const batch of splitIntoBatches(changes)) {
    const rows = batch.map(([word, sectionCount]) => ({
      word,
      sectionCount,
      term: toTerm(word),
    }));
    await tx
      .insert(statuteWords)
      .values(rows)
      .onConflictDoUpdate({
        target: statuteWords.word,
        set: { sectionCount: sql`${statuteWords.sectionCount} + excluded.section_count` },
      });
    const reducedWords = rows.filter((row) => row.sectionCount < 0).map(({ word }) => word);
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
  const countDeltas = new Map<string, number>();
  const countWords = (words: string[], delta: number): void => {
    for (const word of new Set(words)) countDeltas.set(word, (countDeltas.get(word) ?? 0) + delta);
  };

  const removed = listDifference(previous, current);
  for (const section of removed) countWords(listWords(section), -1);
  const removedIds = removed.map(({ id }) => id);
  await tx.delete(sectionSearch).where(inArray(sectionSearch.sectionId, removedIds));

  for (const batch of splitIntoBatches(listDifference(current, previous), SECTIONS_PER_BATCH)) {
    const rows = batch.map((section) => {
      const words = listWords(section);
      countWords(words, 1);
      return createIndexRow(section, words);
    });
    await tx.insert(sectionSearch).values(rows);
  }
  await updateWordCounts(tx, countDeltas);
}
