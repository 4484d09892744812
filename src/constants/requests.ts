export const MAX_SUBJECT_LENGTH = 200;
export const MIN_REQUEST_MESSAGE_LENGTH = 20;
export const MAX_REQUEST_MESSAGE_LENGTH = 1000;
export const MAX_DECLINE_NOTE_LENGTH = 500;
export const MAX_CONVERSATION_MESSAGE_LENGTH = 2000;
export const MAX_REPORT_DETAILS_LENGTH = 1000;

export const MESSAGE_POLL_INTERVAL_MS = 4000;
export const REQUEST_POLL_INTERVAL_MS = 20_000;

export const CONTACT_METHODS = ['in_app', 'phone', 'email'] as const;

export const CONTACT_METHOD_ICONS = {
  in_app: 'chatbubbles-outline',
  phone: 'call-outline',
  email: 'mail-outline',
} as const;

export const REPORT_REASONS = ['harassment', 'fraud', 'impersonation', 'spam', 'other'] as const;

export const REPORT_STATUS_TONES = {
  open: 'warning',
  upheld: 'error',
  dismissed: 'neutral',
} as const;
