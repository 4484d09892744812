import type { Notification } from '../mail/queue.js';

export const messages = {
  sameEmail: { en: 'This is already your email.', hi: 'आपका ईमेल पहले से यही है।' },
  emailTaken: { en: 'Another account has this email.', hi: 'यह ईमेल किसी दूसरे खाते का है।' },
};

export const emailChangedMail: Notification = {
  subject: { en: 'Your Pairvi email was changed', hi: 'आपके पैरवी खाते का ईमेल बदल गया है' },
  body: {
    en:
      'Your Pairvi account no longer uses this address.\n\n' +
      'If you did not do this, write to the grievance contact in the privacy notice, which opens from "Create account".',
    hi:
      'आपका पैरवी खाता अब इस पते का इस्तेमाल नहीं करता।\n\n' +
      'अगर यह आपने नहीं किया, तो "खाता बनाएँ" से प्राइवेसी नोटिस खोलें और उसमें दिए शिकायत के पते पर लिखें।',
  },
};
