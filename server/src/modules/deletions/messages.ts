export const messages = {
  notFound: { en: "We couldn't find this deletion request.", hi: 'डेटा हटाने का यह अनुरोध नहीं मिला।' },
};
