import type { LocalizedText } from '../../lib/language.js';

export const reportMessages = {
  alreadyReported: {
    en: "You've already reported this. An editor will look at it.",
    hi: 'आप इसकी शिकायत कर चुके हैं। एडिटर इसे देखेंगे।',
  },
  notFound: {
    en: 'This report is no longer available.',
    hi: 'यह शिकायत अब उपलब्ध नहीं है।',
  },
  alreadyResolved: {
    en: 'This report has already been resolved.',
    hi: 'इस शिकायत पर फ़ैसला हो चुका है।',
  },
  undoUnavailable: (minutes: number): LocalizedText => ({
    en: `Only the editor who decided can undo it, and only within ${minutes} minutes.`,
    hi: `फ़ैसला वही एडिटर वापस ले सकते हैं जिन्होंने उसे लिया था, और वह भी ${minutes} मिनट के अंदर।`,
  }),
  reportedAgain: {
    en: 'This request has been reported again. Decide on the new report instead.',
    hi: 'इस अनुरोध की फिर से शिकायत हुई है। नई शिकायत पर फ़ैसला करें।',
  },
};
