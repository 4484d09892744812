import { screen, waitFor } from '@testing-library/react-native';
import { addAccount } from '../../dev/standIn/factories';
import { addBlog } from '../../dev/standIn/publishingFactories';
import { queryClient } from '../../src/services/api/queryClient';
import { ACCOUNT_DIRECTORY } from '../../src/stores/persistence';
import { readSavedBlog } from '../../src/stores/savedBlogStore';
import type { EditorBlog } from '../../src/validation/publishing';
import { pressControl } from '../support/interactions';
import { renderApp, services, setSwitches, standIn } from '../support/renderApp';

const REMOVE_COPY_LABEL = 'Saved on this phone, Remove';

let blog: EditorBlog;

beforeEach(async () => {
  blog = addBlog(standIn.state);
  await renderApp({
    signedInAs: addAccount(standIn.state),
    screen: 'BlogReader',
    params: { blogId: blog.id },
  });
});

async function bookmarkBlog(): Promise<void> {
  await pressControl('Bookmark');
  await screen.findByText('Saved on this phone');
}

async function restartApp(options: Parameters<typeof renderApp>[0]): Promise<void> {
  screen.unmount();
  queryClient.clear();
  await renderApp(options);
}

async function countBlogFiles(): Promise<number> {
  return (await services.files.listDirectory(`${ACCOUNT_DIRECTORY}/blogs`)).length;
}

test('removing a bookmark removes the copy that it saved', async () => {
  await bookmarkBlog();

  await pressControl('Remove bookmark');

  expect(await screen.findByText('Bookmark and saved copy removed')).toBeOnTheScreen();
  expect(await countBlogFiles()).toBe(0);
});

test('a copy that was saved before the bookmark stays', async () => {
  await pressControl('Save for offline');
  await bookmarkBlog();

  await pressControl('Remove bookmark');

  expect(await screen.findByText('Bookmark removed')).toBeOnTheScreen();
  expect(await countBlogFiles()).toBe(1);
});

test('a removal on another phone removes the copy at the next launch', async () => {
  await bookmarkBlog();
  standIn.state.bookmarks = [];

  await restartApp({ screen: 'Advocates' });

  await waitFor(async () => expect(await countBlogFiles()).toBe(0));
});

test('Undo restores the bookmark and its copy offline', async () => {
  await bookmarkBlog();
  await restartApp({ screen: 'Bookmarks' });
  await setSwitches({ offline: true });
  await pressControl(`Remove ${blog.title}`);

  await pressControl('Undo');

  expect(await screen.findByText(blog.title)).toBeOnTheScreen();
  expect(await readSavedBlog(blog.id)).toMatchObject({ bodyMarkdown: blog.bodyMarkdown });
});

test('a copy that a newer text has replaced is still removed with its bookmark', async () => {
  await bookmarkBlog();
  blog.bodyMarkdown = 'Corrected.';
  await restartApp({ screen: 'BlogReader', params: { blogId: blog.id } });
  await screen.findByText('Corrected.');

  await pressControl('Remove bookmark');

  await waitFor(async () => expect(await countBlogFiles()).toBe(0));
});

test('a copy that was removed and restored is still removed with its bookmark', async () => {
  await bookmarkBlog();
  await pressControl(REMOVE_COPY_LABEL);
  await pressControl('Undo');
  await screen.findByText('Saved on this phone');

  await pressControl('Remove bookmark');

  await waitFor(async () => expect(await countBlogFiles()).toBe(0));
});
