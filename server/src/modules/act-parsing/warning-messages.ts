import type { LocalizedText } from '../../lib/language.js';

/** In Hindi a section is feminine and an article is masculine, so the verbs differ too. */
export const UNIT_WORDS = {
  section: { name: 'section', label: 'Section', hi: 'धारा', hiFound: 'मिली', hiCame: 'आई' },
  article: { name: 'article', label: 'Article', hi: 'अनुच्छेद', hiFound: 'मिला', hiCame: 'आया' },
};
type UnitWords = typeof UNIT_WORDS.section;

export const sectionWarningMessages = {
  missing_section: (number: string, unit: UnitWords): LocalizedText => ({
    en: `${unit.label} ${number} was not found, although the contents or the numbering call for it.`,
    hi: `${unit.hi} ${number} नहीं ${unit.hiFound}, जबकि विषय-सूची या क्रम के हिसाब से इसे होना चाहिए।`,
  }),
  unlisted_section: (number: string, unit: UnitWords): LocalizedText => ({
    en: `${unit.label} ${number} is in the text but not in the Arrangement of ${unit.label}s.`,
    hi: `${unit.hi} ${number} पाठ में है, पर विषय-सूची में नहीं है।`,
  }),
  duplicate_section: (number: string, unit: UnitWords): LocalizedText => ({
    en: `${unit.label} ${number} appears more than once.`,
    hi: `${unit.hi} ${number} एक से ज़्यादा बार ${unit.hiCame} है।`,
  }),
  out_of_order: (number: string, unit: UnitWords): LocalizedText => ({
    en: `${unit.label} ${number} comes after one with a higher number.`,
    hi: `${unit.hi} ${number} अपने से बड़े नंबर के बाद ${unit.hiCame} है।`,
  }),
  empty_section: (number: string, unit: UnitWords): LocalizedText => ({
    en: `${unit.label} ${number} has no text.`,
    hi: `${unit.hi} ${number} में कोई पाठ नहीं है।`,
  }),
  repeated_text: (number: string, unit: UnitWords): LocalizedText => ({
    en: `${unit.label} ${number} has the same text as the ${unit.name} after it. The source may be misprinted.`,
    hi: `${unit.hi} ${number} का पाठ अगले नंबर के पाठ जैसा ही है। स्रोत में छपाई की गलती हो सकती है।`,
  }),
  missing_heading: (number: string, unit: UnitWords): LocalizedText => ({
    en: `${unit.label} ${number} has no heading.`,
    hi: `${unit.hi} ${number} का शीर्षक नहीं है।`,
  }),
  unusual_number: (number: string, unit: UnitWords): LocalizedText => ({
    en: `"${number}" is not a usual ${unit.name} number.`,
    hi: `"${number}" ${unit.hi} का नंबर नहीं लगता।`,
  }),
};

/** The `missing_section` message for a `range` such as "12–40". */
export function formatMissingRange(range: string, unit: UnitWords): LocalizedText {
  return {
    en: `${unit.label}s ${range} were not found, although the contents or the numbering call for them.`,
    hi: `${unit.hi} ${range} पाठ में नहीं हैं, जबकि विषय-सूची या क्रम के हिसाब से इन्हें होना चाहिए।`,
  };
}

/** Each message takes the warning's subject, such as a page list or a column name. */
export const actWarningMessages = {
  missing_labels: (numbers: string): LocalizedText => ({
    en: `The file has lost labels such as (1) and (a), for example in sections ${numbers}. Use a copy that has them, such as the PDF from India Code.`,
    hi: `फ़ाइल में (1) और (a) जैसे क्रमांक गायब हैं, जैसे धारा ${numbers} में। ऐसी कॉपी दें जिसमें ये हों, जैसे India Code की PDF।`,
  }),
  duplicate_schedule: (title: string): LocalizedText => ({
    en: `The file has "${title}" more than once. Readers will see every copy, so check which is in force.`,
    hi: `फ़ाइल में "${title}" एक से ज़्यादा बार है। पाठकों को हर कॉपी दिखेगी, इसलिए देख लें कि कौन-सी लागू है।`,
  }),
  skipped_record: (excerpt: string): LocalizedText => ({
    en: `An entry with no section number was left out: "${excerpt}"`,
    hi: `बिना धारा नंबर की एक प्रविष्टि छोड़ दी गई: "${excerpt}"`,
  }),
  unused_column: (name: string): LocalizedText => ({
    en: `The text under "${name}" was not imported.`,
    hi: `"${name}" का पाठ नहीं जोड़ा गया।`,
  }),
  unreadable_page: (pageNumbers: string): LocalizedText => ({
    en: `These pages have no readable text. Check that they are blank: ${pageNumbers}.`,
    hi: `इन पेजों पर पढ़ने लायक पाठ नहीं है। देख लें कि ये खाली हैं: ${pageNumbers}।`,
  }),
  ocr_text: (): LocalizedText => ({
    en: 'The PDF is a scan with machine-recognised text. Check its words and numbers against the pages.',
    hi: 'यह PDF स्कैन है और इसका पाठ मशीन ने पहचाना है। शब्द और अंक पेजों से मिला लें।',
  }),
  missing_title: (): LocalizedText => ({
    en: 'The title of the act was not found.',
    hi: 'अधिनियम का नाम नहीं मिला।',
  }),
  missing_year: (): LocalizedText => ({
    en: 'The year of the act was not found.',
    hi: 'अधिनियम का साल नहीं मिला।',
  }),
};
