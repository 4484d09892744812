export const messages = {
  badCredentials: { en: 'Email or password is incorrect.', hi: 'ईमेल या पासवर्ड गलत है।' },
  emailTaken: {
    en: 'An account with this email already exists. Try signing in.',
    hi: 'इस ईमेल से खाता पहले से बना है। साइन इन करके देखें।',
  },
};
