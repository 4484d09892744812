import AsyncStorage from '@react-native-async-storage/async-storage';
import { addAccount } from '../../dev/standIn/factories';
import { addBlog } from '../../dev/standIn/publishingFactories';
import { addBookmark, removeBookmark } from '../../src/hooks/useBookmarks';
import {
  setBookmarked,
  synchronizeBookmarks,
  useBookmarkStore,
  type Bookmark,
} from '../../src/stores/bookmarkStore';
import { useSavedBlogStore } from '../../src/stores/savedBlogStore';
import { endSession, startSession } from '../../src/stores/sessionStore';
import { failRoute, services, standIn } from '../support/renderApp';

function createBookmark(title = 'Deposit', published = true): Bookmark {
  const blog = addBlog(standIn.state, { title, published });
  return { kind: 'blog', targetId: blog.id, title, source: blog.authorName, section: null };
}

function getTitles(): { phone: string[]; server: string[] } {
  return {
    phone: useBookmarkStore.getState().bookmarks.map(({ title }) => title),
    server: standIn.state.bookmarks.map(({ title }) => title),
  };
}

/** Runs `action` after the server has handled the next request and before the app has its response. */
function runDuringNextRequest(action: () => Promise<void>): void {
  services.httpAdapter = async (config) => {
    services.httpAdapter = standIn.httpAdapter;
    const response = await standIn.httpAdapter(config);
    await action();
    return response;
  };
}

beforeEach(() => startSession(addAccount(standIn.state)));

test('a failed change stays on the phone, is not sent again and blocks no later change', async () => {
  const [removed, added] = [createBookmark('Removed'), createBookmark('Added')];
  await setBookmarked(removed, true);
  await synchronizeBookmarks();
  await setBookmarked(added, true);
  await setBookmarked(removed, false);
  const restoreRoute = failRoute('POST /bookmarks');
  await synchronizeBookmarks();
  restoreRoute();

  await synchronizeBookmarks();

  expect(getTitles()).toEqual({ phone: ['Added'], server: [] });
});

test('a bookmark of an unpublished article does not block later changes', async () => {
  await setBookmarked(createBookmark('Withdrawn', false), true);
  await setBookmarked(createBookmark('Current'), true);

  await synchronizeBookmarks();

  expect(getTitles()).toEqual({ phone: ['Current'], server: ['Current'] });
});

test('a removal made while the addition is being sent is kept', async () => {
  const bookmark = createBookmark();
  await setBookmarked(bookmark, true);
  runDuringNextRequest(() => setBookmarked(bookmark, false));

  await synchronizeBookmarks();
  await synchronizeBookmarks();

  expect(getTitles()).toEqual({ phone: [], server: [] });
});

test('a bookmark added while the list is loading is kept', async () => {
  runDuringNextRequest(() => setBookmarked(createBookmark(), true));

  await synchronizeBookmarks();

  expect(getTitles().phone).toEqual(['Deposit']);
});

test('a removal on another phone reaches this one', async () => {
  await setBookmarked(createBookmark(), true);
  await synchronizeBookmarks();
  standIn.state.bookmarks = [];

  await synchronizeBookmarks();

  expect(getTitles()).toEqual({ phone: [], server: [] });
});

test('every page of a long list is stored', async () => {
  for (let index = 0; index < 101; index += 1) await setBookmarked(createBookmark(), true);

  await synchronizeBookmarks();

  expect(getTitles().phone).toHaveLength(101);
});

test('a list that arrives after sign-out is not stored', async () => {
  await setBookmarked(createBookmark(), true);
  await synchronizeBookmarks();
  runDuringNextRequest(() => endSession('signedOut'));

  await synchronizeBookmarks();

  expect(getTitles()).toEqual({ phone: [], server: ['Deposit'] });
});

test('an article that version 1.1.0 saved stays without a bookmark', async () => {
  const savedBlogs = [
    { summary: addBlog(standIn.state), localPath: 'account/blogs/1.json', sizeBytes: 1 },
  ];
  await AsyncStorage.setItem(
    'pairvi/account/savedBlogs',
    JSON.stringify({ version: 1, state: { savedBlogs } }),
  );
  await useSavedBlogStore.persist.rehydrate();

  await synchronizeBookmarks();

  expect(useSavedBlogStore.getState().savedBlogs).toEqual(savedBlogs);
});

test('a bookmark that is removed while its article is being saved leaves no copy', async () => {
  const bookmark = createBookmark();
  jest.spyOn(services.files, 'getSize').mockImplementationOnce(async () => {
    await removeBookmark(bookmark);
    return 1;
  });

  await addBookmark(bookmark, standIn.state.blogs[0]);

  expect(useSavedBlogStore.getState().savedBlogs).toEqual([]);
});
