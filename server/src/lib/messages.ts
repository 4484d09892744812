import type { LocalizedText } from './language.js';

export const commonMessages = {
  sessionEnded: {
    en: 'Your session has ended. Please sign in again.',
    hi: 'आपका सेशन खत्म हो गया है। कृपया फिर से साइन इन करें।',
  },
  advocatesOnly: { en: 'Only advocates can do this.', hi: 'यह सिर्फ़ वकील कर सकते हैं।' },
  editorsOnly: { en: 'Only editors can do this.', hi: 'यह सिर्फ़ एडिटर कर सकते हैं।' },
  notFound: { en: "We couldn't find that.", hi: 'यह हमें नहीं मिला।' },
  noLongerExists: {
    en: 'This was just removed. Refresh and try again.',
    hi: 'इसे अभी-अभी हटाया गया है। रीफ़्रेश करके फिर कोशिश करें।',
  },
  unreadableRequest: {
    en: "We couldn't read what was sent. Please try again.",
    hi: 'भेजी गई जानकारी पढ़ी नहीं जा सकी। कृपया फिर कोशिश करें।',
  },
  bodyTooLarge: { en: 'This is too large to send.', hi: 'यह भेजने के लिए बहुत बड़ा है।' },
  tooManyRequests: {
    en: 'Too many requests. Please wait a minute and try again.',
    hi: 'बहुत ज़्यादा अनुरोध हो गए। एक मिनट रुककर फिर कोशिश करें।',
  },
  unavailable: {
    en: 'Pairvi is busy right now. Please try again in a moment.',
    hi: 'पैरवी अभी व्यस्त है। थोड़ी देर में फिर कोशिश करें।',
  },
  storageFull: {
    en: "We can't store files right now. Please try again later.",
    hi: 'अभी फ़ाइल सेव नहीं हो पा रही है। कृपया बाद में कोशिश करें।',
  },
  internalError: {
    en: 'Something went wrong on our side. Please try again.',
    hi: 'हमारी तरफ़ से कुछ गड़बड़ हुई। कृपया फिर कोशिश करें।',
  },
  invalidCursor: {
    en: 'This list is out of date. Please refresh it.',
    hi: 'यह सूची पुरानी हो गई है। कृपया इसे रीफ़्रेश करें।',
  },
  fileRequired: { en: 'Choose a file to upload.', hi: 'अपलोड करने के लिए फ़ाइल चुनें।' },
  fileEmpty: { en: 'This file is empty.', hi: 'यह फ़ाइल खाली है।' },
  fileIncomplete: {
    en: 'This file is incomplete and would not open. Save or download it again.',
    hi: 'यह फ़ाइल अधूरी है और खुलेगी नहीं। इसे दोबारा सेव या डाउनलोड करें।',
  },
  fileTooLarge: (megabytes: number): LocalizedText => ({
    en: `This file is too large. The limit is ${megabytes} MB.`,
    hi: `यह फ़ाइल बहुत बड़ी है। सीमा ${megabytes} MB है।`,
  }),
};

export const validationMessages = {
  required: { en: 'This is required.', hi: 'यह भरना ज़रूरी है।' },
  invalid: { en: 'This value is not valid.', hi: 'यह जानकारी सही नहीं है।' },
  notAnOption: { en: 'Choose one of the options.', hi: 'दिए गए विकल्पों में से चुनें।' },
  invalidCharacter: {
    en: "This contains a character that can't be saved.",
    hi: 'इसमें ऐसा अक्षर है जो सेव नहीं हो सकता।',
  },
  invalidRequest: {
    en: "The app sent something that isn't valid. Refresh or update it, and try again.",
    hi: 'ऐप ने जो जानकारी भेजी वह सही नहीं है। इसे रीफ़्रेश या अपडेट करके फिर कोशिश करें।',
  },
};

/** Keyed by JSON Schema keyword. */
export const limitMessages: Record<string, (limit: number) => LocalizedText> = {
  minLength: (limit) =>
    limit === 1
      ? validationMessages.required
      : { en: `Use at least ${limit} characters.`, hi: `कम से कम ${limit} अक्षर लिखें।` },
  maxLength: (limit) => ({
    en: `Use at most ${limit} characters.`,
    hi: `ज़्यादा से ज़्यादा ${limit} अक्षर लिखें।`,
  }),
  minItems: (limit) => ({ en: `Add at least ${limit}.`, hi: `कम से कम ${limit} जोड़ें।` }),
  maxItems: (limit) => ({ en: `Add at most ${limit}.`, hi: `ज़्यादा से ज़्यादा ${limit} जोड़ें।` }),
  minimum: (limit) => ({ en: `Enter ${limit} or more.`, hi: `${limit} या उससे ज़्यादा लिखें।` }),
  maximum: (limit) => ({ en: `Enter ${limit} or less.`, hi: `${limit} या उससे कम लिखें।` }),
};
