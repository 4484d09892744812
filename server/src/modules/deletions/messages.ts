import type { Notification } from '../mail/queue.js';

export const messages = {
  notFound: { en: "We couldn't find this deletion request.", hi: 'डेटा हटाने का यह अनुरोध नहीं मिला।' },
  sharedRequest: {
    en: 'You have been in contact with this person, so another editor must handle this request.',
    hi: 'आपका इनसे संपर्क रहा है, इसलिए यह अनुरोध कोई दूसरे एडिटर ही पूरा कर सकते हैं।',
  },
};

export const erasureMail: Notification = {
  subject: { en: 'Your Pairvi data has been erased', hi: 'आपका पैरवी डेटा मिटा दिया गया है' },
  body: {
    en: 'As you asked, we have erased your account and its data. This is our last email to you.',
    hi: 'आपके अनुरोध पर हमने आपका खाता और उसका डेटा मिटा दिया है। यह आपको हमारा आखिरी ईमेल है।',
  },
};
