import { createActWarning, type DraftWarning } from '../draft.js';
import { ActParseError } from '../errors.js';
import { errorMessages } from '../messages.js';
import type { PdfText } from './extract-text.js';
import type { TextRun } from './geometry.js';

type PageState = 'readable' | 'blank' | 'corrupt' | 'legacyFont';

/** A scanned page can still carry a page number or a scanner's stamp as text. */
const MIN_PAGE_LENGTH = 40;
const MIN_SAMPLE_WORD_COUNT = 30;
const MAX_BROKEN_WORD_SHARE = 0.03;
const MIN_COMMON_WORD_SHARE = 0.02;

const COMMON_WORD = /^(?:the|of|to|or|and|in|for|by|act|के|की|का|को|और|या|में|से|है)$/i;

/** An unmapped glyph, or a Devanagari vowel sign with no consonant to carry it. */
const BROKEN_WORD =
  /[\uFFFD\p{Co}\p{Cc}]\S|\S[\uFFFD\p{Co}\p{Cc}]|^\p{M}|[\u093E-\u094D]{2}|\u094D$/u;

/** Fonts that draw Devanagari over Latin codes yield words such as "vf/kfu;e". */
const LEGACY_FONT_WORD = /[a-z][/;'[][a-z]|^[a-z]+[A-Z][a-z]/;

function classifyPage(runs: TextRun[]): PageState {
  const text = runs.map((run) => run.text).join(' ');
  if (text.length < MIN_PAGE_LENGTH) return 'blank';
  const words = text.split(/\s+/).filter((word) => /[^\d\p{P}]/u.test(word));
  if (words.length < MIN_SAMPLE_WORD_COUNT) return 'readable';
  const getShare = (pattern: RegExp): number =>
    words.filter((word) => pattern.test(word)).length / words.length;
  if (
    getShare(COMMON_WORD) < MIN_COMMON_WORD_SHARE &&
    getShare(LEGACY_FONT_WORD) > MAX_BROKEN_WORD_SHARE
  )
    return 'legacyFont';
  return getShare(BROKEN_WORD) > MAX_BROKEN_WORD_SHARE ? 'corrupt' : 'readable';
}

/**
 * Refuses a PDF that is mostly unreadable, and warns of single pages that are. A page in a legacy
 * font has no usable word, so it is returned empty.
 */
export function checkTextLayer({ pages, isOcrText }: PdfText): {
  pages: PdfText['pages'];
  warnings: DraftWarning[];
} {
  const states = pages.map(classifyPage);
  const isMostly = (...expectedStates: PageState[]): boolean =>
    states.filter((state) => expectedStates.includes(state)).length > states.length / 2;
  if (isMostly('blank')) throw new ActParseError('scanned_pdf', errorMessages.scannedPdf);
  if (isMostly('corrupt', 'legacyFont'))
    throw new ActParseError('corrupt_text_layer', errorMessages.corruptTextLayer);

  const unreadablePages = states.flatMap((state, index) =>
    state === 'readable' ? [] : [index + 1],
  );
  const warnings = [
    ...(isOcrText ? [createActWarning('ocr_text')] : []),
    ...(unreadablePages.length > 0
      ? [createActWarning('unreadable_page', unreadablePages.join(', '))]
      : []),
  ];
  return {
    pages: pages.map((runs, index) => (states[index] === 'legacyFont' ? [] : runs)),
    warnings,
  };
}

/** Some versions of Word export quotation marks ―so‖, and other marks as Symbol font codes. */
export function repairPunctuation(pages: PdfText['pages']): PdfText['pages'] {
  const countRuns = (character: string): number =>
    pages.flat().filter((run) => run.text.includes(character)).length;
  const replacements: Record<string, string> = {
    '‗': '‘',
    '„': '‘',
    '‟': '’',
    '‖': '”',
    '\uF0BE': '—',
    '\uF02D': '—',
    '\uF02A': '*',
    '\uF0B7': '•',
  };
  // Other documents use the same bar as the dash after a heading.
  if (countRuns('‖') > countRuns('―') / 2) replacements['―'] = '“';
  return pages.map((runs) =>
    runs.map((run) => ({
      ...run,
      text: run.text.replace(
        /[‗„‟‖―\p{Co}]/gu,
        (character) => replacements[character] ?? character,
      ),
    })),
  );
}
