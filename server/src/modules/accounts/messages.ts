export const messages = {
  nameRequired: { en: 'Enter your name.', hi: 'अपना नाम लिखें।' },
};
