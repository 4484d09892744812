export const conversation = {
  title: 'Conversation',
  details: 'Request details, block or report',
  today: 'Today',
  you: 'You',
  accepted: 'Request accepted on {{date}}',
  noMessages: 'No messages yet. Write the first one below.',
  placeholder: 'Write a message',
  send: 'Send message',
  sending: 'Sending…',
  notSent: 'Not sent.',
  deleteTitle: 'Delete this message?',
  deleteMessage: 'It has not been sent, and its text will be lost.',
};
