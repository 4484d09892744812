import type { LocalizedText } from '../../lib/language.js';

export const conversationErrorMessages = {
  textRequired: {
    en: 'Write a message.',
    hi: 'संदेश लिखें।',
  },
  notAccepted: {
    en: 'Messages can be sent only after the request is accepted.',
    hi: 'अनुरोध स्वीकार होने के बाद ही संदेश भेजे जा सकते हैं।',
  },
  idReused: {
    en: "This message couldn't be sent. Please write it again.",
    hi: 'यह संदेश नहीं भेजा जा सका। कृपया इसे फिर से लिखें।',
  },
} satisfies Record<string, LocalizedText>;
