export const blogMessages = {
  notFound: { en: 'This article is no longer available.', hi: 'यह लेख अब उपलब्ध नहीं है।' },
  erasedAuthor: { en: 'Former editor', hi: 'पूर्व एडिटर' },
  linkedFormMissing: {
    en: 'One of the linked forms has been deleted. Remove it and save again.',
    hi: 'जोड़े गए फ़ॉर्म में से एक हटाया जा चुका है। उसे निकालकर फिर से सेव करें।',
  },
  invalidPublicationDate: {
    en: 'Choose a date between 1970 and today.',
    hi: '1970 से आज तक की कोई तारीख चुनें।',
  },
};
