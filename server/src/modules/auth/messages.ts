import type { LocalizedText } from '../../lib/language.js';
import type { Notification } from '../mail/queue.js';

export const RESET_CODE_LIFETIME_MINUTES = 30;

export const messages = {
  badCredentials: { en: 'Email or password is incorrect.', hi: 'ईमेल या पासवर्ड गलत है।' },
  deletionPending: {
    en: 'You asked us to delete this account, so it is closed. Once an editor has erased it, you can register again with this email.',
    hi: 'आपने यह खाता मिटाने का अनुरोध किया था, इसलिए यह बंद है। एडिटर के इसे मिटा देने के बाद आप इसी ईमेल से नया खाता बना सकते हैं।',
  },
  emailTaken: {
    en: 'An account with this email already exists. Try signing in.',
    hi: 'इस ईमेल से खाता पहले से बना है। साइन इन करके देखें।',
  },
  commonPassword: {
    en: 'This password is too easy to guess. Choose another.',
    hi: 'यह पासवर्ड बहुत आम है। कोई और चुनें।',
  },
  wrongPassword: { en: 'Your current password is incorrect.', hi: 'आपका मौजूदा पासवर्ड गलत है।' },
  invalidCode: {
    en: 'This code is incorrect or has expired. Use the newest email, or ask for a new code.',
    hi: 'यह कोड गलत है या इसका समय खत्म हो गया है। सबसे नया ईमेल देखें या नया कोड मँगाएँ।',
  },
  tooManyAttempts: (minutes: number): LocalizedText => ({
    en: `Too many attempts. Try again in ${minutes === 1 ? 'a minute' : `${minutes} minutes`}.`,
    hi: `बहुत ज़्यादा कोशिशें हो गईं। ${minutes} मिनट बाद फिर कोशिश करें।`,
  }),
};

export function createResetMail(code: string): Notification {
  return {
    subject: { en: 'Your Pairvi password reset code', hi: 'पैरवी का पासवर्ड बदलने का कोड' },
    body: {
      en:
        `Your code is ${code}\n\n` +
        `Enter it in the Pairvi app within ${RESET_CODE_LIFETIME_MINUTES} minutes. It works once. Never share it with anyone.\n\n` +
        'If you did not ask for a code, ignore this email. Your password has not changed.',
      hi:
        `आपका कोड है ${code}\n\n` +
        `इसे ${RESET_CODE_LIFETIME_MINUTES} मिनट के अंदर पैरवी ऐप में डालें। यह एक ही बार चलेगा। इसे किसी को न बताएँ।\n\n` +
        'अगर आपने कोड नहीं मँगाया था, तो इस ईमेल को अनदेखा करें। आपका पासवर्ड नहीं बदला है।',
    },
  };
}

export const passwordChangedMail: Notification = {
  subject: { en: 'Your Pairvi password was changed', hi: 'आपका पैरवी पासवर्ड बदल गया है' },
  body: {
    en:
      'Your Pairvi password was changed, and your other devices were signed out.\n\n' +
      'If you did not do this, open the app and tap "Forgot password" now.',
    hi:
      'आपका पैरवी पासवर्ड बदल गया है और आपके बाकी डिवाइस साइन आउट कर दिए गए हैं।\n\n' +
      'अगर यह आपने नहीं किया, तो अभी ऐप खोलकर "पासवर्ड भूल गए" पर टैप करें।',
  },
};
