export const bookmarkMessages = {
  targetNotFound: {
    en: "This is no longer available, so it can't be bookmarked.",
    hi: 'यह अब उपलब्ध नहीं है, इसलिए इसे बुकमार्क नहीं किया जा सकता।',
  },
};
