import type { bookmarks as english } from '../en/bookmarks';

export const bookmarks: typeof english = {
  title: 'बुकमार्क',
  add: 'बुकमार्क करें',
  remove: 'बुकमार्क हटाएँ',
  added: 'बुकमार्क जुड़ गया',
  removed: 'बुकमार्क हटा दिया',
  removedWithCopy: 'बुकमार्क और सेव की हुई कॉपी हटा दी',
  emptyTitle: 'अभी कोई बुकमार्क नहीं है',
  emptyHint: 'किसी धारा या लेख पर बुकमार्क दबाएँ, वह यहाँ मिलेगा।',
  browseActs: 'कानून देखें',
  notSent: 'बुकमार्क का बदलाव अभी सिर्फ़ इस फ़ोन में है। {{cause}}',
  failed: 'कुछ बदलाव आपके खाते में नहीं पहुँचे। दोबारा भेजने के लिए दबाएँ।',
  pending: 'आपके नए बदलाव इस फ़ोन में सेव हैं। इंटरनेट आते ही वे आपके खाते में पहुँच जाएँगे।',
};
