export const editorialMessages = {
  idempotencyKeyReused: {
    en: 'Your earlier version was already saved. Find it in the list to change it, or save again to add a second one.',
    hi: 'बदलाव से पहले वाला रूप सेव हो चुका है। उसे बदलने के लिए सूची में खोलें, या दूसरा जोड़ने के लिए फिर से सेव करें।',
  },
  staleRevision: {
    en: 'Someone changed this after you opened it, so your changes were not saved.',
    hi: 'आपके खोलने के बाद किसी ने इसे बदल दिया है, इसलिए आपके बदलाव सेव नहीं हुए।',
  },
};
