import type { LocalizedText } from '../../lib/language.js';

/** A camera sold as 64 megapixels has slightly more. */
export const MAX_IMAGE_MEGAPIXELS = 65;

export const profileMessages = {
  notFound: { en: 'This profile is not available.', hi: 'यह प्रोफ़ाइल उपलब्ध नहीं है।' },
  incomplete: {
    en: 'Your draft is saved. Complete the marked fields to submit it.',
    hi: 'आपका ड्राफ़्ट सेव है। इसे भेजने के लिए बताई गई जानकारी पूरी करें।',
  },
  mustStayComplete: {
    en: 'A submitted profile needs the marked fields. Fill them in to save your changes.',
    hi: 'भेजी गई प्रोफ़ाइल में बताई गई जानकारी ज़रूरी है। बदलाव सेव करने के लिए इसे भरें।',
  },
  notVerified: {
    en: 'You can make your profile visible once it is verified.',
    hi: 'प्रोफ़ाइल सत्यापित होने के बाद ही आप इसे सबको दिखा सकते हैं।',
  },
  invalidEnrolmentYear: (minYear: number, maxYear: number): LocalizedText => ({
    en: `Enter a year between ${minYear} and ${maxYear}.`,
    hi: `${minYear} से ${maxYear} के बीच का साल लिखें।`,
  }),
  invalidPhoto: {
    en: `We couldn't read this photo. Choose a JPEG, PNG or WebP image of up to ${MAX_IMAGE_MEGAPIXELS} megapixels.`,
    hi: `यह फ़ोटो खुल नहीं सकी। ${MAX_IMAGE_MEGAPIXELS} मेगापिक्सल तक की JPEG, PNG या WebP फ़ोटो चुनें।`,
  },
  invalidCertificate: {
    en: `We couldn't read this file. Choose a PDF, or a JPEG, PNG or WebP image of up to ${MAX_IMAGE_MEGAPIXELS} megapixels.`,
    hi: `यह फ़ाइल खुल नहीं सकी। PDF या ${MAX_IMAGE_MEGAPIXELS} मेगापिक्सल तक की JPEG, PNG या WebP फ़ोटो चुनें।`,
  },
};

/** Keyed by the fields that a profile needs before it is submitted. */
export const missingFieldMessages = {
  displayName: { en: 'Enter your name.', hi: 'अपना नाम लिखें।' },
  practiceAreas: {
    en: 'Choose at least one area of practice.',
    hi: 'वकालत का कम से कम एक क्षेत्र चुनें।',
  },
  city: { en: 'Enter your city.', hi: 'अपना शहर लिखें।' },
  state: { en: 'Choose your state.', hi: 'अपना राज्य चुनें।' },
  enrolmentNo: {
    en: 'Enter your enrolment number, such as D/1234/2010.',
    hi: 'अपना एनरोलमेंट नंबर लिखें, जैसे D/1234/2010।',
  },
  enrolmentYear: { en: 'Enter your enrolment year.', hi: 'अपने एनरोलमेंट का साल लिखें।' },
};
