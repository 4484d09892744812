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
  reportedAgain: {
    en: 'This request has been reported again. Decide on the new report first.',
    hi: 'इस अनुरोध की फिर से शिकायत हुई है। पहले नई शिकायत पर फ़ैसला करें।',
  },
};
