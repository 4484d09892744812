export const bookmarks = {
  title: 'Bookmarks',
  add: 'Bookmark',
  remove: 'Remove bookmark',
  added: 'Bookmark added',
  removed: 'Bookmark removed',
  undo: 'Undo',
  emptyTitle: 'No bookmarks yet',
  emptyHint: 'Tap the bookmark on a section or an article to find it here.',
  browseActs: 'Browse acts',
  pending:
    'Your latest changes are on this phone. They reach your account when you are back online.',
};
