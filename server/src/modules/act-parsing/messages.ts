import type { LocalizedText } from '../../lib/language.js';
import { MAX_ACT_BYTES, MAX_ACT_PAGES, MAX_ACT_SECTIONS, MAX_NESTING_DEPTH } from './limits.js';

const MAX_MEGABYTES = MAX_ACT_BYTES / 2 ** 20;

export const errorMessages = {
  emptyFile: { en: 'The file is empty.', hi: 'फ़ाइल खाली है।' },
  fileTooLarge: {
    en: `The file is larger than ${MAX_MEGABYTES} MB.`,
    hi: `फ़ाइल ${MAX_MEGABYTES} MB से बड़ी है।`,
  },
  tooManyPages: {
    en: `The PDF has more than ${MAX_ACT_PAGES} pages.`,
    hi: `PDF में ${MAX_ACT_PAGES} से ज़्यादा पेज हैं।`,
  },
  tooManySections: {
    en: `The file has more than ${MAX_ACT_SECTIONS} sections. Import one act at a time.`,
    hi: `फ़ाइल में ${MAX_ACT_SECTIONS} से ज़्यादा धाराएँ हैं। एक बार में एक ही अधिनियम जोड़ें।`,
  },
  unsupportedFormat: (extension: string): LocalizedText => ({
    en: `A .${extension} file cannot be read. Use PDF, Akoma Ntoso XML, CSV, JSON or plain text.`,
    hi: `.${extension} फ़ाइल पढ़ी नहीं जा सकती। PDF, Akoma Ntoso XML, CSV, JSON या सादा पाठ दें।`,
  }),
  invalidEncoding: {
    en: 'The file is not UTF-8 text. Save it again as UTF-8 (in a spreadsheet, "CSV UTF-8").',
    hi: 'फ़ाइल UTF-8 पाठ नहीं है। इसे UTF-8 में दोबारा सेव करें (स्प्रेडशीट में "CSV UTF-8")।',
  },
  encryptedPdf: {
    en: 'The PDF is encrypted with a password. Use a copy that opens without one.',
    hi: 'PDF पर पासवर्ड लगा है। बिना पासवर्ड वाली कॉपी दें।',
  },
  truncatedPdf: {
    en: 'The PDF is truncated: its end is missing. Download it again.',
    hi: 'PDF अधूरी है: इसका आख़िरी हिस्सा नहीं है। इसे दोबारा डाउनलोड करें।',
  },
  damagedPdf: {
    en: 'The PDF is damaged and cannot be opened. Download it again.',
    hi: 'PDF ख़राब है और खुल नहीं रही। इसे दोबारा डाउनलोड करें।',
  },
  scannedPdf: {
    en: 'The PDF is a scan: its pages are pictures with no text. Use a PDF whose text can be selected, or paste the text.',
    hi: 'यह PDF स्कैन है: पेज सिर्फ़ तस्वीरें हैं। ऐसी PDF दें जिसका पाठ चुना जा सके, या पाठ पेस्ट करें।',
  },
  corruptTextLayer: {
    en: 'The text layer of the PDF is corrupt: it does not read as English or Hindi, even if the pages look right. Use another copy.',
    hi: 'PDF के अंदर का पाठ ख़राब है: पेज ठीक दिखें तब भी वह सही हिंदी या अंग्रेज़ी नहीं है। दूसरी कॉपी दें।',
  },
  invalidSyntax: (format: string, detail: string): LocalizedText => ({
    en: `The file is not valid ${format}: ${detail}`,
    hi: `फ़ाइल सही ${format} नहीं है: ${detail}`,
  }),
  nestedTooDeeply: {
    en: `The file is nested more than ${MAX_NESTING_DEPTH} levels deep.`,
    hi: `फ़ाइल में ${MAX_NESTING_DEPTH} से ज़्यादा स्तर हैं।`,
  },
  extraCells: (lineNumber: number): LocalizedText => ({
    en: `Line ${lineNumber} has more cells than the header. Put quotes around text that contains the separator.`,
    hi: `लाइन ${lineNumber} में हेडर से ज़्यादा सेल हैं। जिस पाठ में सेपरेटर हो उसे उद्धरण चिह्नों में रखें।`,
  }),
  duplicateColumn: (name: string): LocalizedText => ({
    en: `Two columns are named "${name}". Rename or remove one.`,
    hi: `दो कॉलम का नाम "${name}" है। एक का नाम बदलें या उसे हटाएँ।`,
  }),
  missingColumns: (names: string[]): LocalizedText => ({
    en: `The file needs columns or keys with these names: ${names.join(', ')}.`,
    hi: `फ़ाइल में इन नामों के कॉलम होने चाहिए: ${names.join(', ')}।`,
  }),
  severalActs: (names: string[]): LocalizedText => ({
    en: `The file holds more than one act (${names.join('; ')}). Import one act at a time.`,
    hi: `फ़ाइल में एक से ज़्यादा अधिनियम हैं (${names.join('; ')})। एक बार में एक ही जोड़ें।`,
  }),
  notAkomaNtoso: {
    en: 'The file is HTML or XML, but not an Akoma Ntoso act.',
    hi: 'फ़ाइल HTML या XML है, पर Akoma Ntoso अधिनियम नहीं है।',
  },
  notAnAct: {
    en: 'This does not look like an act: no numbered sections with headings were found.',
    hi: 'यह अधिनियम नहीं लगता: इसमें नंबर और शीर्षक वाली धाराएँ नहीं मिलीं।',
  },
  parseTimeout: {
    en: 'Reading the file took too long and was stopped.',
    hi: 'फ़ाइल पढ़ने में बहुत समय लगा, इसलिए रोक दिया गया।',
  },
  parseOutOfMemory: {
    en: 'Reading the file needed too much memory and was stopped.',
    hi: 'फ़ाइल पढ़ने में बहुत मेमोरी लगी, इसलिए रोक दिया गया।',
  },
  parserBusy: {
    en: 'Other acts are being read right now. Try again in a minute.',
    hi: 'अभी दूसरे अधिनियम पढ़े जा रहे हैं। एक मिनट बाद कोशिश करें।',
  },
};
