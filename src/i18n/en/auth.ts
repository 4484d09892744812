export const auth = {
  tagline: 'Verified advocates, acts and forms, all\u00A0in\u00A0one place.',
  otherLanguage: 'हिन्दी',
  signIn: 'Sign in',
  name: 'Full name',
  email: 'Email',
  password: 'Password',
  passwordHint: 'At least {{min}} characters',
  forgotPassword: 'Forgot password',
  createAccount: 'Create account',
  helpTitle: 'Need help right now?',
  helpSubtitle: 'Helplines and free legal aid',
  sessionEnded: {
    expired: 'Your session has ended. Please sign in again.',
    deletionRequested:
      'We have your request. You are signed out, and an editor will erase your data.',
  },
  registerSubtitle: 'It is free and takes a minute',
  roleQuestion: 'I am joining as',
  roles: { user: 'User', advocate: 'Advocate' },
  roleHints: {
    user: 'Find an advocate, and read acts, forms and articles.',
    advocate: 'Make a profile and receive requests. An editor checks your enrolment first.',
  },
  privacyNotice:
    'We keep your name, email, sign-in records and what you send, only to run Pairvi. An advocate sees your email after accepting your request. You can export or delete your data in Account. By creating an account you agree to this.',
  grievanceContact: 'Questions or complaints: {{contact}}',
  readPrivacyNotice: 'Read the privacy notice',
  forgotIntroduction:
    'Enter the email of your account. We will send you a code to set a new password.',
  sendCode: 'Send code',
  haveCode: 'I already have a code',
  resetPassword: 'Reset password',
  codeSent: 'If {{email}} has an account, a code is on its way. It works once, for 30 minutes.',
  code: 'Code from the email',
  newPassword: 'New password',
  savePassword: 'Save and sign in',
  resendCode: 'Send a new code',
  codeResent: 'New code sent',
  passwordChanged: 'Password changed',
  emailSuggestion: 'Did you mean {{email}}?',
  noCodeHint:
    'No email? Look in your spam folder, and check that the address above is the one you registered with.',
};
