import type { bookmarks as english } from '../en/bookmarks';

export const bookmarks: typeof english = {};
