import type { conversation as english } from '../en/conversation';

export const conversation: typeof english = {
  title: 'बातचीत',
  details: 'अनुरोध की जानकारी, ब्लॉक या शिकायत',
  today: 'आज',
  you: 'आप',
  accepted: '{{date}} को अनुरोध स्वीकार हुआ',
  noMessages: 'अभी कोई संदेश नहीं है। पहला संदेश नीचे लिखें।',
  placeholder: 'संदेश लिखें',
  send: 'संदेश भेजें',
  sending: 'भेज रहे हैं…',
  notSent: 'नहीं गया।',
  retryAll: 'सभी फिर भेजें',
  unsentCount_one: '{{count}} संदेश नहीं गया',
  unsentCount_other: '{{count}} संदेश नहीं गए',
  sendUnsent: 'भेजें',
  sentCount_one: '{{count}} संदेश भेजा गया',
  sentCount_other: '{{count}} संदेश भेजे गए',
  outdated: 'नए संदेश लोड नहीं हो पाए। फिर कोशिश कर रहे हैं…',
  linkActions: {
    phone: '{{target}} को कॉल करें',
    email: '{{target}} को ईमेल करें',
    web: '{{target}} खोलें',
  },
  deleteTitle: 'यह संदेश मिटा दें?',
  deleteMessage: 'यह भेजा नहीं गया है, और जो लिखा है वह मिट जाएगा।',
};
