export const formMessages = {
  notFound: { en: 'This form is no longer available.', hi: 'यह फ़ॉर्म अब उपलब्ध नहीं है।' },
  duplicateTitle: {
    en: 'Another form in this category has this title.',
    hi: 'इस कैटेगरी में इस शीर्षक का दूसरा फ़ॉर्म पहले से है।',
  },
  unsupportedFile: {
    en: 'This is not a PDF or a Word (.docx) file.',
    hi: 'यह PDF या Word (.docx) फ़ाइल नहीं है।',
  },
  legacyWordFile: {
    en: 'This is an old (.doc) or password-protected Office file. Save it as .docx or PDF without a password.',
    hi: 'यह पुरानी (.doc) या पासवर्ड वाली Office फ़ाइल है। इसे बिना पासवर्ड के .docx या PDF में सेव करें।',
  },
};
