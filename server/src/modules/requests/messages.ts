import type { LocalizedText } from '../../lib/language.js';

export const requestMessages = {
  notFound: {
    en: 'This request is no longer available.',
    hi: 'यह अनुरोध अब उपलब्ध नहीं है।',
  },
  subjectRequired: {
    en: 'Enter a subject.',
    hi: 'विषय लिखें।',
  },
  messageTooShort: (minLength: number): LocalizedText => ({
    en: `Write at least ${minLength} characters.`,
    hi: `कम से कम ${minLength} अक्षर लिखें।`,
  }),
  selfRequest: {
    en: "You can't send a request to yourself.",
    hi: 'आप खुद को अनुरोध नहीं भेज सकते।',
  },
  advocateUnavailable: {
    en: "This advocate isn't taking new requests.",
    hi: 'ये वकील अभी नए अनुरोध नहीं ले रहे हैं।',
  },
  requestLimit: (limit: number): LocalizedText => ({
    en: `You already have ${limit} requests that this advocate hasn't opened. Wait for a reply, or withdraw one.`,
    hi: `इन वकील ने आपके ${limit} अनुरोध अभी खोले नहीं हैं। जवाब का इंतज़ार करें या कोई अनुरोध वापस लें।`,
  }),
  dailyLimit: {
    en: "You've reached the limit of requests for one day. Try again tomorrow.",
    hi: 'एक दिन में अनुरोध भेजने की सीमा पूरी हो गई है। कल फिर कोशिश करें।',
  },
  idempotencyKeyReused: {
    en: 'Your earlier version of this request was already sent. You can find it in My requests.',
    hi: 'बदलाव से पहले वाला अनुरोध भेजा जा चुका है। वह "मेरे अनुरोध" में मिलेगा।',
  },
  alreadyDecided: {
    en: "You've already answered this request.",
    hi: 'आप इस अनुरोध का जवाब दे चुके हैं।',
  },
  alreadyWithdrawn: {
    en: 'The sender has withdrawn this request.',
    hi: 'भेजने वाले ने यह अनुरोध वापस ले लिया है।',
  },
  decidedBeforeWithdrawal: {
    en: "The advocate has answered this request, so it can't be withdrawn.",
    hi: 'वकील इस अनुरोध का जवाब दे चुके हैं, इसलिए इसे वापस नहीं लिया जा सकता।',
  },
  decidedBeforeReplacement: {
    en: 'The advocate has already answered your earlier request, so it stays as it was. You can send this as a new request.',
    hi: 'वकील आपके पिछले अनुरोध का जवाब दे चुके हैं, इसलिए वह वैसा ही रहेगा। आप इसे नए अनुरोध के रूप में भेज सकते हैं।',
  },
  unchangedReplacement: {
    en: "You haven't changed anything. The advocate already has this request.",
    hi: 'आपने कुछ नहीं बदला है। यह अनुरोध वकील के पास पहले से है।',
  },
  alreadyReplaced: {
    en: 'This request was already sent again or removed. Check My requests.',
    hi: 'यह अनुरोध पहले ही दोबारा भेजा या हटाया जा चुका है। "मेरे अनुरोध" देखें।',
  },
  counterpartBlocked: {
    en: "You've blocked this person. Unblock them first.",
    hi: 'आपने इन्हें ब्लॉक किया है। पहले इन्हें अनब्लॉक करें।',
  },
  counterpartUnavailable: {
    en: "This person can't be contacted any more.",
    hi: 'अब इनसे संपर्क नहीं किया जा सकता।',
  },
};

// Mail may be read on a shared phone, so it names no person and no case detail.
export const newRequestMail = {
  subject: { en: 'You have a new request on Pairvi', hi: 'पैरवी पर आपके लिए नया अनुरोध है' },
  body: {
    en: 'A new request is waiting in your Inbox. Open Pairvi to read it.',
    hi: 'आपके इनबॉक्स में नया अनुरोध आया है। पढ़ने के लिए पैरवी खोलें।',
  },
};

export const newReplyMail = {
  subject: { en: 'You have a new reply on Pairvi', hi: 'पैरवी पर आपके लिए नया जवाब है' },
  body: {
    en: 'A new reply is waiting for you. Open Pairvi to read it.',
    hi: 'आपके लिए नया जवाब आया है। पढ़ने के लिए पैरवी खोलें।',
  },
};
