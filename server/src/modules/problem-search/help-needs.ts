import { convertDevanagariDigits } from '../../lib/text.js';
import {
  EMPHASIS_WORDS,
  HELPLINE_CONTEXT,
  HELPLINE_TERMS,
  LEGAL_AID_PHRASES,
  URGENT_PHRASES,
} from './terms/help-requests.js';
import {
  END_IT_ANTECEDENTS,
  FINAL_SELF_HARM_STATEMENTS,
  SELF_HARM_EXCLUSIONS,
  SELF_HARM_FALSE_POSITIVES,
  SELF_HARM_STATEMENTS,
  WHOLE_SELF_HARM_STATEMENTS,
} from './terms/self-harm.js';
import type { TermList, TermSequence } from './terms/types.js';
import { getWordKey, isEnglishWord, splitAllWords, splitTermList } from './words.js';

interface HelpNeeds {
  isSelfHarm: boolean;
  isUrgent: boolean;
  isLegalAidRequest: boolean;
}

const emphasisWords = new Set(splitTermList(EMPHASIS_WORDS));

/**
 * Returns the words of `text` as `<word><word>`. Unlike the term index, it keeps pronouns, tenses
 * and auxiliaries, which distinguish "I will commit suicide" from "he committed suicide".
 */
function encodeWords(text: string): string {
  return splitAllWords(text)
    .filter((word) => !emphasisWords.has(word))
    .map((word) => `<${isEnglishWord(word) ? word : getWordKey(word)}>`)
    .join('');
}

function buildListPattern(termList: TermList): string {
  return `(?:${splitTermList(termList).map(encodeWords).join('|')})`;
}

function buildPattern(sequences: readonly TermSequence[]): string {
  return `(?:${sequences.map((sequence) => sequence.map(buildListPattern).join('')).join('|')})`;
}

const SELF_HARM = new RegExp(
  [
    `(?<!${buildListPattern(SELF_HARM_EXCLUSIONS)})${buildPattern(SELF_HARM_STATEMENTS)}`,
    `${buildPattern(FINAL_SELF_HARM_STATEMENTS)}$`,
    `^${buildPattern(WHOLE_SELF_HARM_STATEMENTS)}$`,
  ].join('|'),
);
const SELF_HARM_FALSE_POSITIVE = new RegExp(
  [
    buildPattern(SELF_HARM_FALSE_POSITIVES),
    `${buildListPattern('it')}$(?<=${buildListPattern(END_IT_ANTECEDENTS)}.*)`,
  ].join('|'),
  'g',
);
const URGENT_PHRASE = new RegExp(buildPattern(URGENT_PHRASES));
const HELPLINE_TERM = new RegExp(buildListPattern(HELPLINE_TERMS));
const ONLY_HELPLINE_WORDS = new RegExp(
  `^${buildListPattern(`${HELPLINE_TERMS}, ${HELPLINE_CONTEXT}`)}{1,8}$`,
);
const LEGAL_AID = new RegExp(buildPattern(LEGAL_AID_PHRASES));

export function detectHelpNeeds(text: string): HelpNeeds {
  const words = encodeWords(convertDevanagariDigits(text));
  const isHelplineRequest = HELPLINE_TERM.test(words) && ONLY_HELPLINE_WORDS.test(words);
  return {
    isSelfHarm: SELF_HARM.test(words.replace(SELF_HARM_FALSE_POSITIVE, '<>')),
    // A presumed false positive keeps its search results, and is still offered the helplines.
    isUrgent: SELF_HARM.test(words) || URGENT_PHRASE.test(words) || isHelplineRequest,
    isLegalAidRequest: LEGAL_AID.test(words),
  };
}
