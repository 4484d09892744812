import type { Notification } from '../mail/queue.js';

export const verificationMessages = {
  ownProfile: {
    en: 'Another editor must decide on your own profile.',
    hi: 'आपकी अपनी प्रोफ़ाइल पर फ़ैसला कोई दूसरा एडिटर ही कर सकता है।',
  },
  notPending: {
    en: 'This profile is not waiting for a decision.',
    hi: 'यह प्रोफ़ाइल फ़ैसले के इंतज़ार में नहीं है।',
  },
  notVerified: { en: 'This profile is no longer verified.', hi: 'यह प्रोफ़ाइल अब सत्यापित नहीं है।' },
  staleRevision: {
    en: 'The advocate changed this profile while you were reviewing it. Check it again.',
    hi: 'आपकी जाँच के दौरान वकील ने यह प्रोफ़ाइल बदल दी है। इसे फिर से जाँचें।',
  },
  staleStatus: {
    en: 'The status of this profile has changed. Check it again.',
    hi: 'इस प्रोफ़ाइल की स्थिति बदल गई है। इसे फिर से जाँचें।',
  },
  incomplete: {
    en: 'The advocate has since removed required details. They must submit the profile again.',
    hi: 'वकील ने इस बीच ज़रूरी जानकारी हटा दी है। प्रोफ़ाइल उन्हें ही फिर से भेजनी होगी।',
  },
  enrolmentNumberTaken: {
    en: 'A verified profile already has this enrolment number. Revoke that verification first, or reject this profile.',
    hi: 'यह एनरोलमेंट नंबर पहले से एक सत्यापित प्रोफ़ाइल पर है। पहले उसका सत्यापन रद्द करें, या इस प्रोफ़ाइल को नामंज़ूर करें।',
  },
  reasonRequired: {
    en: 'Give a reason. The advocate will see it.',
    hi: 'कारण लिखें। यह वकील को दिखेगा।',
  },
};

export const decisionNotifications = {
  approve: {
    subject: { en: 'Your Pairvi profile is verified', hi: 'आपकी पैरवी प्रोफ़ाइल सत्यापित हो गई है' },
    body: {
      en: 'An editor has verified your profile. To appear in search, open Pairvi and make your profile visible.',
      hi: 'एडिटर ने आपकी प्रोफ़ाइल सत्यापित कर दी है। खोज में दिखने के लिए पैरवी खोलें और प्रोफ़ाइल दिखाना चालू करें।',
    },
  },
  reject: {
    subject: { en: 'Your Pairvi profile was not verified', hi: 'आपकी पैरवी प्रोफ़ाइल सत्यापित नहीं हुई' },
    body: {
      en: 'An editor could not verify your profile. Open Pairvi to read the reason, correct your profile and submit it again.',
      hi: 'एडिटर आपकी प्रोफ़ाइल सत्यापित नहीं कर सके। पैरवी खोलकर कारण पढ़ें, प्रोफ़ाइल सुधारें और फिर से भेजें।',
    },
  },
  revoke: {
    subject: {
      en: 'Your Pairvi verification was withdrawn',
      hi: 'पैरवी पर आपका सत्यापन रद्द किया गया है',
    },
    body: {
      en: 'An editor has withdrawn your verification, and your profile is now hidden. Open Pairvi to read the reason and submit your profile again.',
      hi: 'एडिटर ने आपका सत्यापन रद्द कर दिया है और आपकी प्रोफ़ाइल अब छिपी हुई है। पैरवी खोलकर कारण पढ़ें और प्रोफ़ाइल फिर से भेजें।',
    },
  },
  reopen: {
    subject: {
      en: 'Your Pairvi profile will be checked again',
      hi: 'आपकी पैरवी प्रोफ़ाइल की फिर से जाँच होगी',
    },
    body: {
      en: 'An editor has returned your profile for another check. It stays hidden until then, and we will email you the result.',
      hi: 'एडिटर ने आपकी प्रोफ़ाइल फिर से जाँच में भेजी है। तब तक यह छिपी रहेगी, और नतीजा हम ईमेल से बताएँगे।',
    },
  },
} satisfies Record<string, Notification>;
