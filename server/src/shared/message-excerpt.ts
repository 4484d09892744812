/** The most code points that a request's `lastMessage.excerpt` has. */
export const EXCERPT_LENGTH = 120;
