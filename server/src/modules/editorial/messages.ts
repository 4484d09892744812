export const editorialMessages = {
  staleRevision: {
    en: 'Someone changed this after you opened it, so your changes were not saved.',
    hi: 'आपके खोलने के बाद किसी ने इसे बदल दिया है, इसलिए आपके बदलाव सेव नहीं हुए।',
  },
};
