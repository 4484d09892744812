import type { LocalizedText } from '../../lib/language.js';

export const actMessages = {
  actNotFound: {
    en: 'This act is not in the library.',
    hi: 'यह कानून लाइब्रेरी में नहीं है।',
  },
  sectionNotFound: {
    en: 'This section is not in the library.',
    hi: 'यह धारा लाइब्रेरी में नहीं है।',
  },
  scheduleNotFound: {
    en: 'This schedule is not in the library.',
    hi: 'यह अनुसूची लाइब्रेरी में नहीं है।',
  },
  scheduleTitleRequired: { en: "Enter the schedule's title.", hi: 'अनुसूची का नाम लिखें।' },
  duplicateSchedule: {
    en: 'This act already has a schedule with this title.',
    hi: 'इस कानून में इस नाम की अनुसूची पहले से है।',
  },
  scheduleChanged: {
    en: 'This schedule changed while you were editing it. Copy your correction, then open the schedule again.',
    hi: 'आपके सुधार करते समय यह अनुसूची बदल गई। अपना सुधार कॉपी करें, फिर अनुसूची दोबारा खोलें।',
  },
  titleRequired: { en: "Enter the act's title.", hi: 'कानून का नाम लिखें।' },
  yearDisagrees: (titleYear: number): LocalizedText => ({
    en: `The title says ${titleYear}. Change the year or the title so that they agree.`,
    hi: `नाम में ${titleYear} लिखा है। साल या नाम बदलें ताकि दोनों मेल खाएँ।`,
  }),
  duplicateAct: {
    en: 'An act with this title and year already exists. Edit it, or import a new edition.',
    hi: 'इस नाम और साल का कानून पहले से है। उसे बदलें, या उसका नया संस्करण इम्पोर्ट करें।',
  },
  numberRequired: {
    en: 'Enter a number, such as 12 or 13B.',
    hi: 'नंबर लिखें, जैसे 12 या 13B।',
  },
  duplicateSection: (number: string): LocalizedText => ({
    en: `Number ${number} is already used in this act.`,
    hi: `इस कानून में नंबर ${number} पहले से है।`,
  }),
  noticeTextRequired: {
    en: 'Write what readers should know.',
    hi: 'लिखें कि पढ़ने वालों को क्या पता होना चाहिए।',
  },
  lastSection: {
    en: 'A published act needs at least one section. Unpublish it first.',
    hi: 'पब्लिश कानून में कम से कम एक धारा होनी चाहिए। पहले उसे अनपब्लिश करें।',
  },
  nothingToPublish: {
    en: 'This act has no sections yet. Add one, or review and publish its imported text.',
    hi: 'इस कानून में अभी कोई धारा नहीं है। धारा जोड़ें, या इम्पोर्ट किया हुआ पाठ जाँचकर पब्लिश करें।',
  },
};
