import { describe, expect, it } from 'vitest';
import { scoreTopics } from '../../src/modules/problem-search/scoring.js';
import { findTermMatches, isWeighted } from '../../src/modules/problem-search/term-matches.js';
import { AMBIGUOUS_TERMS } from '../../src/modules/problem-search/terms/exceptions.js';
import { TERMS_BY_TOPIC } from '../../src/modules/problem-search/terms/index.js';
import type { Topic } from '../../src/modules/problem-search/terms/types.js';
import { COMMON_HINDI_WORDS } from '../../src/modules/problem-search/terms/word-forms.js';
import { getWordKey, splitTermList, splitWords } from '../../src/modules/problem-search/words.js';

const ambiguousKeys = splitTermList(AMBIGUOUS_TERMS).map(getWordKey);

describe.each(Object.keys(TERMS_BY_TOPIC) as Topic[])('the terms of %s', (topic) => {
  const { situations, ...weightedLists } = TERMS_BY_TOPIC[topic];

  it('each contain a word that is not a stop word', () => {
    const terms = [...Object.values(weightedLists), ...situations.flat()].flatMap(splitTermList);

    expect(terms.filter((term) => splitWords(term).length === 0)).toEqual([]);
  });

  it('each match the topic alone if they are decisive and unambiguous', () => {
    const terms = splitTermList(weightedLists.decisive).filter(
      (term) => !ambiguousKeys.includes(getWordKey(term)),
    );

    expect(terms.filter((term) => !scoreTopics(term).get(topic))).toEqual([]);
  });
});

// A spelling variant can give a term the key of a frequent word: "NHAI" and "nahi".
it('gives no weight to a common Hindi word', () => {
  const words = splitTermList(`
    ${COMMON_HINDI_WORDS}, aaya, chahiye, diya, gaya, hua, kiya, liya, me, nahi, par, raha, se, wale,
    आया, किया, गया, दिया, नहीं, पर, में, रहा, लिया, वाले, से, हुआ`);
  const hasWeight = (word: string): boolean => findTermMatches(word).some(isWeighted);

  expect(words.filter(hasWeight)).toEqual([]);
});
