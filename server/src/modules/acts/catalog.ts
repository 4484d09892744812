import MiniSearch from 'minisearch';
import type { MappingTableRow } from '../../db/schema/mappings.js';
import { isDistinctiveWord, splitNameWords } from '../../shared/name-keys.js';
import { createNameKey, listNameKeys } from '../citations/act-names.js';
import { findKnownAct, KNOWN_ACTS, type KnownAct } from '../citations/known-acts.js';
import { isEnglishWord } from '../problem-search/words.js';
import { tokenizeText, toTerm } from '../search/terms.js';
import { formatFullTitle, splitTitle } from './act-title.js';
import type { ActSummary } from './schemas.js';

export interface CatalogAct {
  /** Position in the catalog: major acts first, then the others by title. */
  index: number;
  title: string;
  /** The search terms of `title`. */
  titleTerms: string[];
  year: number;
  /** The first short name, or the title if there is none. */
  shortName: string;
  shortNames: string[];
  /** Set for a major act. */
  knownAct?: KnownAct;
  /** Null for an act that is known only by name, from a mapping table or the list of major acts. */
  summary: ActSummary | null;
}

export interface CatalogTable {
  id: string;
  oldAct: CatalogAct;
  newAct: CatalogAct;
}

type TableNames = Pick<MappingTableRow, 'id' | 'oldActTitle' | 'newActTitle'>;

const MIN_FUZZY_WORD_LENGTH = 5;
const MAX_EDITS_PER_LETTER = 0.2;

/** The names of published acts, and of the acts that citations can name although they are absent. */
export class ActCatalog {
  readonly acts: CatalogAct[] = [];
  readonly tables: CatalogTable[];
  readonly sectionCount: number;
  private readonly actsById = new Map<string, CatalogAct>();
  private readonly actsByNameKey = new Map<string, CatalogAct[]>();
  private readonly titleIndex = new MiniSearch<{ id: number; title: string; names: string }>({
    fields: ['title', 'names'],
    tokenize: splitNameWords,
    searchOptions: {
      combineWith: 'AND',
      prefix: true,
      fuzzy: (word) =>
        word.length >= MIN_FUZZY_WORD_LENGTH && !isEnglishWord(word) && MAX_EDITS_PER_LETTER,
    },
  });

  constructor(publishedActs: ActSummary[], tables: TableNames[]) {
    this.sectionCount = publishedActs.reduce((sum, act) => sum + act.sectionCount, 0);
    const summariesByKnownAct = new Map(
      publishedActs.map((summary) => [findKnownAct(summary.title, summary.year), summary]),
    );
    for (const knownAct of KNOWN_ACTS) {
      const summary = summariesByKnownAct.get(knownAct) ?? null;
      this.addAct(summary ?? knownAct, summary, knownAct);
    }
    const otherActs = publishedActs.filter(({ id }) => !this.actsById.has(id));
    for (const summary of otherActs.sort((a, b) => a.fullTitle.localeCompare(b.fullTitle))) {
      this.addAct(summary, summary);
    }
    this.tables = tables.map(({ id, oldActTitle, newActTitle }) => ({
      id,
      oldAct: this.findOrAddAct(oldActTitle),
      newAct: this.findOrAddAct(newActTitle),
    }));
  }

  findById(actId: string): CatalogAct | undefined {
    return this.actsById.get(actId);
  }

  /** Returns the acts with exactly this title or short name. A null `year` matches any year. */
  findByNameKey(nameKey: string, year: number | null): CatalogAct[] {
    const acts = this.actsByNameKey.get(nameKey) ?? [];
    return acts.filter(
      (act) => year === null || act.year === year || act.summary?.unitName === 'article',
    );
  }

  /** Returns the one act that `name` identifies, with or without a trailing year. */
  findByName(name: string): CatalogAct | undefined {
    const acts = this.findByNameKey(createNameKey(name), splitTitle(name).year);
    return acts.length === 1 ? acts[0] : undefined;
  }

  /** Returns the acts that match every word of `query`, allowing prefixes and typos, best first. */
  searchNames(query: string, fields: ('title' | 'names')[] = ['title', 'names']): CatalogAct[] {
    const exactMatches = this.findByNameKey(createNameKey(query), splitTitle(query).year);
    const words = [...new Set(splitNameWords(query))];
    const distinctiveWords = words.filter(isDistinctiveWord);
    // Most searches are not titles. This stops at the first unmatched word, which MiniSearch does not.
    const mayBeName = distinctiveWords.every((word) => this.titleIndex.search(word).length > 0);
    if (!mayBeName) return exactMatches;

    const matches = this.titleIndex
      .search((distinctiveWords.length > 0 ? distinctiveWords : words).join(' '), {
        fields,
        boostDocument: (index: number) => (this.acts[index]?.knownAct ? 2 : 1),
      })
      .flatMap(({ id }) => this.acts[id as number] ?? []);
    return [...new Set([...exactMatches, ...matches])];
  }

  private findOrAddAct(title: string): CatalogAct {
    const { name, year } = splitTitle(title);
    const [act] = this.findByNameKey(createNameKey(name), year);
    return act ?? this.addAct({ title: name, year: year ?? 0, shortNames: [] }, null);
  }

  private addAct(
    names: { title: string; year: number; shortNames: string[] },
    summary: ActSummary | null,
    knownAct?: KnownAct,
  ): CatalogAct {
    const { year, shortNames } = names;
    const title = formatFullTitle(names);
    const shortName = shortNames[0] ?? title;
    const titleTerms = tokenizeText(title).map(toTerm);
    const act = {
      index: this.acts.length,
      title,
      titleTerms,
      year,
      shortName,
      shortNames,
      knownAct,
      summary,
    };
    this.acts.push(act);
    if (summary) this.actsById.set(summary.id, act);
    for (const nameKey of listNameKeys(act)) {
      this.actsByNameKey.set(nameKey, [...this.findByNameKey(nameKey, null), act]);
    }
    this.titleIndex.add({ id: act.index, title: `${title} ${year}`, names: shortNames.join(' ') });
    return act;
  }
}
