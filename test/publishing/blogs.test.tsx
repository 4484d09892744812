import { act, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'react-native';
import { addAct } from '../../dev/standIn/actFactories';
import { addAccount, addAdvocate } from '../../dev/standIn/factories';
import { addBlog, addForm } from '../../dev/standIn/publishingFactories';
import { queryClient } from '../../src/services/api/queryClient';
import { setLanguage } from '../../src/stores/preferenceStore';
import { findSavedBlog } from '../../src/stores/savedBlogStore';
import type { EditorBlog } from '../../src/validation/publishing';
import { expectAccessibleControls } from '../support/accessibility';
import { failRoute, renderApp, services, setSwitches, standIn } from '../support/renderApp';
import { fillFields, pressControl } from '../support/interactions';

const FIRST_PARAGRAPH = 'Ask for the deposit in writing.';

async function openReader(overrides?: Parameters<typeof addBlog>[1]): Promise<EditorBlog> {
  const blog = addBlog(standIn.state, overrides);
  await renderApp({
    signedInAs: addAccount(standIn.state),
    screen: 'BlogReader',
    params: { blogId: blog.id },
  });
  await screen.findByText(blog.title);
  return blog;
}

describe('list', () => {
  test('a tag narrows the list', async () => {
    addBlog(standIn.state, { title: 'Deposit', tags: ['Rent'] });
    addBlog(standIn.state, { title: 'Bail', tags: ['Police'] });
    await renderApp({ signedInAs: addAccount(standIn.state), screen: 'Blogs' });

    await pressControl('Police', 'radio');

    await waitFor(() => expect(screen.queryByText('Deposit')).not.toBeOnTheScreen());
    expect(screen.getByText('Bail')).toBeOnTheScreen();
    expectAccessibleControls();
  });

  test('Retry loads the list after a server error', async () => {
    const { title } = addBlog(standIn.state);
    const restoreRoute = failRoute('GET /blogs');
    await renderApp({ signedInAs: addAccount(standIn.state), screen: 'Blogs' });
    await screen.findByText('This did not load');
    restoreRoute();

    await pressControl('Retry');

    expect(await screen.findByText(title)).toBeOnTheScreen();
  });
});

describe('language', () => {
  const TITLES = /^(Bail|ज़मानत)$/;

  function listTexts(pattern: RegExp): string[] {
    return screen.getAllByText(pattern).map((element) => element.props.children);
  }

  async function openBilingualList(): Promise<void> {
    addBlog(standIn.state, { title: 'Bail', tags: ['Police'] });
    addBlog(standIn.state, { title: 'ज़मानत', tags: ['पुलिस'] });
    await renderApp({ signedInAs: addAccount(standIn.state), screen: 'Blogs' });
    await screen.findByText('Bail');
  }

  test("the list follows the app's language", async () => {
    await openBilingualList();
    expect(listTexts(TITLES)).toEqual(['Bail', 'ज़मानत']);

    await act(async () => setLanguage('hi'));

    await waitFor(() => expect(listTexts(TITLES)).toEqual(['ज़मानत', 'Bail']));
  });

  test('the language button leads with the other language and clears the tag', async () => {
    await openBilingualList();
    await pressControl('Police', 'radio');

    await pressControl('हिन्दी');

    await waitFor(() => expect(listTexts(TITLES)).toEqual(['ज़मानत', 'Bail']));
    expect(screen.getAllByRole('radio')[1]).toHaveAccessibleName('पुलिस');
    expectAccessibleControls();
  });

  test('a search in Devanagari leads with Hindi', async () => {
    await openBilingualList();
    for (const blog of standIn.state.blogs) blog.bodyMarkdown = 'मुचलका';

    await fillFields({ 'A topic or your problem': 'मुचलका' });

    await waitFor(() => expect(listTexts(TITLES)).toEqual(['ज़मानत', 'Bail']));
  });

  test('a library in the other language only is listed under its heading', async () => {
    addBlog(standIn.state, { title: 'ज़मानत' });

    await renderApp({ signedInAs: addAccount(standIn.state), screen: 'Blogs' });

    expect(await screen.findByText('ज़मानत')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Articles in Hindi' })).toBeOnTheScreen();
  });
});

describe('reader', () => {
  test('only web, mail, phone and Pairvi links can be opened', async () => {
    const urls = {
      web: 'https://example.com',
      mail: 'mailto:a@example.com',
      phone: 'tel:112',
      own: 'pairvi://blogs/abc',
      sms: 'sms:112',
      payment: 'upi://pay',
      relative: '/blogs/abc',
    };

    await openReader({
      bodyMarkdown: Object.entries(urls)
        .map(([text, url]) => `[${text}](${url})`)
        .join(' '),
    });

    expect(screen.getAllByRole('link').flatMap((link) => link.props.children)).toEqual([
      'web',
      'mail',
      'phone',
      'own',
    ]);
  });

  test('a link opens in the app that handles it', async () => {
    await openReader({ bodyMarkdown: 'Call [112](tel:112).' });

    await pressControl('112', 'link');

    expect(services.sharing.openUrl).toHaveBeenCalledWith('tel:112');
  });

  test('an image is replaced by its description', async () => {
    await openReader({ bodyMarkdown: '![A sample cheque](https://example.com/cheque.png)' });

    expect(screen.getByText('A sample cheque')).toBeOnTheScreen();
    expect(screen.UNSAFE_queryAllByType(Image)).toHaveLength(0);
  });

  test.each([
    { name: 'clause (c)', bodyMarkdown: 'See section 138(c).', expected: 'See section 138(c).' },
    { name: 'HTML', bodyMarkdown: '<b>Sign</b> here', expected: '<b>Sign</b> here' },
    { name: 'a line break in bold', bodyMarkdown: '**Sign  \nhere**', expected: 'Sign here' },
  ])('$name is shown as typed', async ({ bodyMarkdown, expected }) => {
    await openReader({ bodyMarkdown });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test("bold text in a heading inherits the heading's maximum font scale", async () => {
    await openReader({ bodyMarkdown: '## Reply **within** a month' });

    expect(screen.getByText('within').props.maxFontSizeMultiplier).toBeUndefined();
  });

  test('an unreviewed article says so and offers its forms', async () => {
    await openReader({ awaitingReview: true, forms: [addForm(standIn.state)] });

    expect(screen.getByText('Not yet reviewed by an advocate')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Download Vakalatnama, PDF' })).toBeOnTheScreen();
    expectAccessibleControls();
  });

  test("Find advocates lists those in the article's area", async () => {
    addAdvocate(standIn.state, { displayName: 'Tara Menon', practiceAreas: ['rent-tenancy'] });
    addAdvocate(standIn.state, { displayName: 'Kabir Sethi', practiceAreas: ['tax'] });
    await openReader({ practiceArea: 'rent-tenancy' });

    await pressControl('Find advocates');

    await waitFor(() => expect(screen.queryByText('Kabir Sethi')).not.toBeOnTheScreen());
    expect(await screen.findByText('Tara Menon')).toBeOnTheScreen();
  });

  function openReaderWithSection(): Promise<EditorBlog> {
    const section = { id: 'section-id', heading: 'Repairs', unitName: 'section' } as const;
    const {
      id: actId,
      name,
      year,
    } = addAct(standIn.state, {
      sections: [{ ...section, text: 'The landlord repairs the roof.' }],
    }).act;
    return openReader({
      bodyMarkdown: 'See **section 1** first.',
      sectionMentions: [{ start: 6, end: 15, actId, sectionId: section.id }],
      sectionLinks: [
        { actTitle: name, actYear: year, sectionNumber: '1', section: { ...section, actId } },
      ],
    });
  }

  test('a mention in a saved copy opens its section offline', async () => {
    const { id: blogId } = await openReaderWithSection();
    await pressControl('Save for offline');
    await pressControl('section 1', 'link');
    await screen.findByText('Saved');
    await setSwitches({ offline: true });
    screen.unmount();
    queryClient.clear();
    await renderApp({ screen: 'BlogReader', params: { blogId } });

    await pressControl('section 1', 'link');

    expect(await screen.findByText('The landlord repairs the roof.')).toBeOnTheScreen();
  });

  test("a saved copy's mentions are not stored in the index", async () => {
    const { id: blogId } = await openReaderWithSection();

    await pressControl('Save for offline');

    await screen.findByText('Saved on this phone');
    expect(findSavedBlog(blogId)?.summary).not.toHaveProperty('sectionMentions');
  });

  test('a linked section opens in the statute reader', async () => {
    await openReaderWithSection();

    await pressControl(/^Section 1 · Repairs/);

    expect(await screen.findByText('The landlord repairs the roof.')).toBeOnTheScreen();
  });

  test('sections that are not in the library share one row per act', async () => {
    const link = { actTitle: 'Sample Act', actYear: 2020, section: null };

    await openReader({
      sectionLinks: ['4', '9'].map((sectionNumber) => ({ ...link, sectionNumber })),
    });

    expect(screen.getByText('Sections 4, 9 · Not in the library yet')).toBeOnTheScreen();
  });

  test('Share sends a link to the article', async () => {
    const { id } = await openReader();

    await pressControl('Share');

    expect(services.sharing.shareText).toHaveBeenCalledWith(
      expect.stringContaining(`pairvi://blogs/${id}`),
    );
  });

  test.each(['Save for offline', 'Bookmark'])(
    'after "%s" the article opens offline',
    async (buttonName) => {
      await openReader();
      await pressControl(buttonName);
      await screen.findByText('Saved on this phone');
      await setSwitches({ offline: true });
      screen.unmount();
      queryClient.clear();

      await renderApp({ screen: 'Blogs' });
      await pressControl(/Getting your deposit back/);

      expect(await screen.findByText(FIRST_PARAGRAPH)).toBeOnTheScreen();
    },
  );

  test('the saved copy of an unpublished article carries a warning', async () => {
    const blog = await openReader();
    await pressControl('Save for offline');
    blog.published = false;
    screen.unmount();
    queryClient.clear();

    await renderApp({ screen: 'BlogReader', params: { blogId: blog.id } });

    expect(await screen.findByText('This article is no longer published')).toBeOnTheScreen();
    expect(screen.getByText(FIRST_PARAGRAPH)).toBeOnTheScreen();
  });
});

describe('bookmarks', () => {
  test('a bookmark made offline is sent on reconnection, after the reader has closed', async () => {
    const { id } = await openReader();
    await setSwitches({ offline: true });
    await pressControl('Bookmark');
    await pressControl('Back');

    await setSwitches({ offline: false });

    await waitFor(() => expect(standIn.state.bookmarks).toMatchObject([{ targetId: id }]));
  });

  async function addRefusedBookmark() {
    await openReader();
    await setSwitches({ refusal: true });
    await pressControl('Bookmark');
    await screen.findByText(/on this phone only. This can't be done right now./);
    await setSwitches({ refusal: false });
  }

  test("the snackbar's Retry sends a refused bookmark", async () => {
    await addRefusedBookmark();

    await pressControl('Retry');

    await waitFor(() => expect(standIn.state.bookmarks).toHaveLength(1));
  });

  test('after a restart, a refused bookmark is sent only on request', async () => {
    await addRefusedBookmark();
    screen.unmount();
    await renderApp({ screen: 'Bookmarks' });
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
    expect(standIn.state.bookmarks).toHaveLength(0);

    await pressControl(/^Some changes have not reached your account/);

    await waitFor(() => expect(standIn.state.bookmarks).toHaveLength(1));
  });

  test('Undo restores a removed bookmark', async () => {
    const { title } = await openReader();
    await pressControl('Bookmark');
    screen.unmount();
    await renderApp({ screen: 'Bookmarks' });
    await pressControl(`Remove ${title}`);
    await screen.findByText('No bookmarks yet');

    await pressControl('Undo');

    expect(await screen.findByText(title)).toBeOnTheScreen();
    expectAccessibleControls();
  });
});

test('a search narrows the list of articles', async () => {
  addBlog(standIn.state, { title: 'Applying for bail' });
  addBlog(standIn.state, { title: 'Making a will' });
  await renderApp({ signedInAs: addAccount(standIn.state), screen: 'Blogs' });
  await screen.findByText('Making a will');

  await fillFields({ 'A topic or your problem': 'bail' });

  await waitFor(() => expect(screen.queryByText('Making a will')).toBeNull());
  expect(screen.getByText('Applying for bail')).toBeOnTheScreen();
});

test('offline, a linked section of an unsaved act says that it needs a connection', async () => {
  const section = { id: '1', actId: '2', heading: 'Refund', unitName: 'section' } as const;
  const { id: blogId } = addBlog(standIn.state, {
    sectionLinks: [{ actTitle: 'Sample Act', actYear: 2024, sectionNumber: '1', section }],
  });
  await renderApp({
    signedInAs: addAccount(standIn.state),
    screen: 'BlogReader',
    params: { blogId },
  });
  await screen.findByText('Read the law');

  await setSwitches({ offline: true });

  expect(screen.getByRole('button', { name: /Needs a connection/ })).toBeDisabled();
});
