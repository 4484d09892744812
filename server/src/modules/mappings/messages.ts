import type { LocalizedText } from '../../lib/language.js';

export const mappingMessages = {
  tableNotFound: { en: 'This table no longer exists.', hi: 'यह तालिका अब मौजूद नहीं है।' },
  noRows: {
    en: 'This table has no rows with a section number.',
    hi: 'इस तालिका की किसी पंक्ति में धारा का नंबर नहीं है।',
  },
  actNotInLibrary: (title: string): LocalizedText => ({
    en: `"${title}" is not in the library. Check its spelling.`,
    hi: `"${title}" लाइब्रेरी में नहीं है। उसकी वर्तनी जाँच लें।`,
  }),
  sectionsNotInAct: (title: string, sections: LocalizedText): LocalizedText => ({
    en: `The library's ${title} has no ${sections.en}.`,
    hi: `लाइब्रेरी के ${title} में यह हिस्सा नहीं है: ${sections.hi}।`,
  }),
  tooManyRows: (maxRowCount: number): LocalizedText => ({
    en: `A file can map at most ${maxRowCount} pairs of sections.`,
    hi: `एक फ़ाइल में धाराओं की ज़्यादा से ज़्यादा ${maxRowCount} जोड़ियाँ हो सकती हैं।`,
  }),
  tooManyTables: (maxTableCount: number): LocalizedText => ({
    en: `A file can map at most ${maxTableCount} pairs of acts. Check that the titles and years are the same in each row.`,
    hi: `एक फ़ाइल में कानूनों की ज़्यादा से ज़्यादा ${maxTableCount} जोड़ियाँ हो सकती हैं। देखें कि हर पंक्ति में नाम और साल एक जैसे हों।`,
  }),
  unknownAct: (lineNumber: number, value: string): LocalizedText => ({
    en: `Line ${lineNumber}: "${value}" does not identify an act. Give its title and year, such as "Indian Penal Code, 1860".`,
    hi: `पंक्ति ${lineNumber}: "${value}" से कानून की पहचान नहीं होती। उसका नाम और साल लिखें, जैसे "Indian Penal Code, 1860"।`,
  }),
  actsOutOfOrder: (lineNumber: number): LocalizedText => ({
    en: `Line ${lineNumber}: the new act must be a different act, and not older than the old one.`,
    hi: `पंक्ति ${lineNumber}: नया कानून पुराने से अलग होना चाहिए, और उससे पहले का नहीं।`,
  }),
  invalidSection: (lineNumber: number, value: string): LocalizedText => ({
    en: `Line ${lineNumber}: "${value}" is not a section number. Write it as 420, 498A or 318(4), list a range one by one, or leave the cell empty.`,
    hi: `पंक्ति ${lineNumber}: "${value}" धारा का नंबर नहीं है। इसे 420, 498A या 318(4) की तरह लिखें, कई धाराएँ एक-एक करके लिखें, या खाली छोड़ें।`,
  }),
  subsectionMismatch: (lineNumber: number, value: string): LocalizedText => ({
    en: `Line ${lineNumber}: the sub-section "${value}" does not belong to the section in that row.`,
    hi: `पंक्ति ${lineNumber}: उपधारा "${value}" उस पंक्ति की धारा की नहीं है।`,
  }),
};
