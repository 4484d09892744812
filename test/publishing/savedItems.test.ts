import { addAccount } from '../../dev/standIn/factories';
import { addBlog, addForm } from '../../dev/standIn/publishingFactories';
import {
  downloadForm,
  useFormDownloadStore,
  verifyDownload,
} from '../../src/stores/formDownloadStore';
import { ACCOUNT_DIRECTORY } from '../../src/stores/persistence';
import {
  readSavedBlog,
  refreshSavedBlog,
  saveBlog,
  useSavedBlogStore,
} from '../../src/stores/savedBlogStore';
import { endSession, startSession } from '../../src/stores/sessionStore';
import { createFileName } from '../../src/utils/fileNames';
import { failRoute, services, standIn } from '../support/renderApp';

beforeEach(() => startSession(addAccount(standIn.state)));
afterEach(() => jest.restoreAllMocks());

describe('saved articles', () => {
  test('a newer text replaces the saved copy and its file', async () => {
    const blog = addBlog(standIn.state);
    await saveBlog(blog);

    await refreshSavedBlog({ ...blog, bodyMarkdown: 'Corrected.' });

    expect(await readSavedBlog(blog.id)).toMatchObject({ bodyMarkdown: 'Corrected.' });
    expect(await services.files.listDirectory(`${ACCOUNT_DIRECTORY}/blogs`)).toHaveLength(1);
  });

  test('a truncated file counts as not saved', async () => {
    const blog = addBlog(standIn.state);
    await saveBlog(blog);
    await services.files.writeText(useSavedBlogStore.getState().savedBlogs[0].localPath, '{"id":');

    expect(await readSavedBlog(blog.id)).toBeNull();
    expect(useSavedBlogStore.getState().savedBlogs).toEqual([]);
  });

  test('reading an article does not save it', async () => {
    const blog = addBlog(standIn.state);

    await refreshSavedBlog(blog);

    expect(await readSavedBlog(blog.id)).toBeNull();
  });

  test('a full disk leaves the earlier copy readable', async () => {
    const blog = addBlog(standIn.state);
    await saveBlog(blog);
    jest.spyOn(services.files, 'writeText').mockRejectedValue(new Error('ENOSPC'));

    await expect(saveBlog({ ...blog, bodyMarkdown: 'Corrected.' })).rejects.toThrow('ENOSPC');

    expect(await readSavedBlog(blog.id)).toEqual(blog);
  });
});

describe('downloaded forms', () => {
  test('a newer file replaces the earlier one', async () => {
    const form = addForm(standIn.state);
    await downloadForm(form);

    await downloadForm({ ...form, fileId: 'newer' });

    expect(await services.files.listDirectory(`${ACCOUNT_DIRECTORY}/forms`)).toEqual(['newer']);
  });

  test('a failed update keeps the earlier file', async () => {
    const form = addForm(standIn.state);
    await downloadForm(form);
    failRoute('GET /forms/{id}/file');

    const result = await downloadForm({ ...form, fileId: 'newer' });

    expect([result, (await verifyDownload(form.id))?.form.fileId]).toEqual(['failed', form.fileId]);
  });

  test('a download that completes after sign-out leaves nothing on the phone', async () => {
    jest.spyOn(services.files, 'downloadFile').mockImplementation(async (_url, path) => {
      await endSession('signedOut');
      await services.files.writeText(path, 'content');
    });

    await downloadForm(addForm(standIn.state));

    expect(useFormDownloadStore.getState().downloads).toEqual([]);
    expect(await services.files.listDirectory(`${ACCOUNT_DIRECTORY}/forms`)).toEqual([]);
  });

  test.each([
    ['Notice u/s 138 (cheque)', 'Notice-u-s-138-cheque.pdf'],
    ['शपथ पत्र', 'शपथ-पत्र.pdf'],
    ['../..', 'form.pdf'],
    ['क'.repeat(150), `${'क'.repeat(60)}.pdf`],
  ])('the title "%s" gives a valid file name', (title, expected) => {
    expect(createFileName(title, 'pdf')).toBe(expected);
  });
});
