export const bookmarks = {
  title: 'Bookmarks',
  add: 'Bookmark',
  remove: 'Remove bookmark',
  added: 'Bookmark added',
  removed: 'Bookmark removed',
  removedWithCopy: 'Bookmark and saved copy removed',
  emptyTitle: 'No bookmarks yet',
  emptyHint: 'Tap the bookmark on a section or an article to find it here.',
  browseActs: 'Browse acts',
  notSent: 'The bookmark change is on this phone only. {{cause}}',
  failed: 'Some changes have not reached your account. Tap to send them again.',
  pending:
    'Your latest changes are on this phone. They reach your account when you are back online.',
};
