import type { LocalizedText } from '../../lib/language.js';
import type { Notification } from '../mail/queue.js';

export const suspensionMessages = {
  suspended: (contact: string): LocalizedText => ({
    en: `An editor has suspended your account for misuse, so you can't send requests or replies, or be listed. To appeal, contact ${contact}`,
    hi: `गलत इस्तेमाल के कारण एडिटर ने आपका खाता निलंबित किया है, इसलिए आप न अनुरोध या जवाब भेज सकते हैं, न खोज में दिख सकते हैं। अपील के लिए संपर्क करें: ${contact}`,
  }),
  ownSuspension: {
    en: 'Another editor must lift your suspension.',
    hi: 'आपका निलंबन कोई दूसरे एडिटर ही हटा सकते हैं।',
  },
};

// Mentions no report: a person with one conversation could tell who made it.
export function createSuspensionMail(contact: string): Notification {
  const refusal = suspensionMessages.suspended(contact);
  return {
    subject: { en: 'Your Pairvi account is suspended', hi: 'आपका पैरवी खाता निलंबित है' },
    body: {
      en: `${refusal.en}\n\nYou can still read the library, export your data and ask for its deletion.`,
      hi: `${refusal.hi}\n\nआप अब भी लाइब्रेरी पढ़ सकते हैं, अपने डेटा की कॉपी ले सकते हैं और उसे मिटाने का अनुरोध कर सकते हैं।`,
    },
  };
}

export const reinstatementMail: Notification = {
  subject: { en: 'Your Pairvi suspension is lifted', hi: 'आपके पैरवी खाते का निलंबन हट गया है' },
  body: {
    en:
      'You can send requests and messages again.\n\n' +
      'If you have an advocate profile, it stays hidden until you make it visible in Account.',
    hi:
      'आप फिर से अनुरोध और संदेश भेज सकते हैं।\n\n' +
      'अगर आपकी वकील की प्रोफ़ाइल है, तो वह तब तक छिपी रहेगी जब तक आप उसे "खाता" में जाकर चालू नहीं करते।',
  },
};
