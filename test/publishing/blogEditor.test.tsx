import { act, fireEvent, screen } from '@testing-library/react-native';
import { addAct } from '../../dev/standIn/actFactories';
import { addEditor } from '../../dev/standIn/factories';
import { addBlog, addForm } from '../../dev/standIn/publishingFactories';
import { navigationRef } from '../../src/navigation/actions';
import { countDrafts } from '../../src/stores/draftStore';
import { expectAccessibleControls } from '../support/accessibility';
import { addFormPair, openEditor, TIMEOUT_PATTERN } from '../support/editorial';
import { renderApp, setSwitches, standIn } from '../support/renderApp';
import { fillFields, pressControl } from '../support/interactions';
import { loseNextResponse } from '../support/loseNextResponse';

describe('articles', () => {
  test('a new article is published with its tags, area and forms', async () => {
    const forms = addFormPair();
    await openEditor('EditorBlogs', 'New article');
    await fillFields({ Title: 'Bail', Text: 'Apply early.', Tags: 'Police, Court ,' });
    await pressControl('Area of practice');
    await pressControl('Criminal', 'radio');
    await pressControl('Link forms');
    await pressControl('Vakalatnama · Court', 'checkbox');
    await pressControl('Done');
    expectAccessibleControls();

    await pressControl('Publish');

    expect(await screen.findByRole('button', { name: /^Bail.*Published/ })).toBeOnTheScreen();
    expect(standIn.state.blogs).toMatchObject([
      {
        authorName: 'Devika Rao',
        tags: ['Police', 'Court'],
        practiceArea: 'criminal',
        forms,
      },
    ]);
  });

  test('a picked section is linked by act title, year and number', async () => {
    addAct(standIn.state);
    const blog = addBlog(standIn.state);
    await openEditor('EditorBlogs', /Getting your deposit back/);
    await pressControl('Link a section');
    fireEvent.changeText(await screen.findByLabelText('Like 138 NI Act'), 'deposit');
    await pressControl(/^Section 2/);

    await pressControl('Save');

    await screen.findByText(/Everyone can see it/);
    expect(blog.sectionLinks).toMatchObject([
      { actTitle: 'Sample Tenancy Act', actYear: 2024, sectionNumber: '2' },
    ]);
  });

  test('the preview renders the typed Markdown', async () => {
    await openEditor('EditorBlogs', 'New article');
    await fillFields({ Text: '## First steps' });

    await pressControl('Preview', 'radio');

    expect(screen.getByRole('heading', { name: 'First steps' })).toBeOnTheScreen();
  });

  test('publishing from the preview returns to a field that needs correcting', async () => {
    await openEditor('EditorBlogs', 'New article');
    await fillFields({ Text: 'Apply early.' });
    await pressControl('Preview', 'radio');

    await pressControl('Publish');

    expect(await screen.findByText('Fill this in.')).toBeOnTheScreen();
  });

  test('a refused save keeps what was typed', async () => {
    await openEditor('EditorBlogs', 'New article');
    await fillFields({ Title: 'Bail', Text: 'Apply early.' });
    await setSwitches({ refusal: true });

    await pressControl('Save draft');

    expect(await screen.findByText("This can't be done right now.")).toBeOnTheScreen();
    expect(screen.getByLabelText('Text')).toHaveDisplayValue('Apply early.');
  });

  test('a retry after a timeout creates one article', async () => {
    await openEditor('EditorBlogs', 'New article');
    await fillFields({ Title: 'Bail', Text: 'Apply early.' });
    loseNextResponse('POST /editor/blogs');
    await pressControl('Publish');
    await screen.findByText(TIMEOUT_PATTERN);

    await pressControl('Publish');

    await screen.findByText(/Everyone can see it/);
    expect(standIn.state.blogs).toHaveLength(1);
  });

  test('the list leads back to an unfinished article', async () => {
    await openEditor('EditorBlogs', 'New article');
    await fillFields({ Text: 'Apply early.' });
    await pressControl('Back');
    await pressControl('Finish later');

    await pressControl('Continue your unfinished article');

    expect(await screen.findByDisplayValue('Apply early.')).toBeOnTheScreen();
  });

  test('leaving with unsaved text asks first', async () => {
    await openEditor('EditorBlogs', 'New article');
    await fillFields({ Text: 'Apply early.' });

    await pressControl('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test.each([
    { answer: 'Keep editing', outcome: /were not saved/, expectedTitle: 'Their title' },
    { answer: 'Replace with mine', outcome: /Everyone can see it/, expectedTitle: 'My title' },
  ])(
    'after another editor has saved, "$answer" leaves "$expectedTitle"',
    async ({ answer, outcome, expectedTitle }) => {
      const blog = addBlog(standIn.state);
      await openEditor('EditorBlogs', /Getting your deposit back/);
      Object.assign(blog, { title: 'Their title', revision: 2 });
      await fillFields({ Title: 'My title' });
      await pressControl('Save');

      await pressControl(answer);

      await screen.findByText(outcome);
      expect(blog.title).toBe(expectedTitle);
    },
  );

  test('a conflict shows the parts that differ in both versions', async () => {
    const blog = addBlog(standIn.state);
    await openEditor('EditorBlogs', /Getting your deposit back/);
    Object.assign(blog, { bodyMarkdown: 'Apply early.\n\nWait a month.', revision: 2 });
    await fillFields({ Text: 'Apply early.\n\nWait a week.' });

    await pressControl('Save');

    expect(await screen.findByText('Wait a month.')).toBeOnTheScreen();
    expect(screen.getByText('Wait a week.')).toBeOnTheScreen();
  });

  test('a retry of an edit after a timeout is not a conflict', async () => {
    addBlog(standIn.state);
    await openEditor('EditorBlogs', /Getting your deposit back/);
    await fillFields({ Title: 'My title' });
    loseNextResponse('PATCH /editor/blogs/{id}');
    await pressControl('Save');
    await screen.findByText(TIMEOUT_PATTERN);

    await pressControl('Save');

    expect(await screen.findByText(/Everyone can see it/)).toBeOnTheScreen();
  });

  test("a restored draft does not replace another editor's later save unasked", async () => {
    const blog = addBlog(standIn.state);
    await openEditor('EditorBlogs', /Getting your deposit back/);
    await fillFields({ Title: 'My title' });
    await pressControl('Back');
    await pressControl('Finish later');
    Object.assign(blog, { revision: 2 });
    await pressControl(/Getting your deposit back/);
    await screen.findByDisplayValue('My title');

    await pressControl('Save');

    expect(await screen.findByText('Someone else changed this')).toBeOnTheScreen();
  });

  test('a saved article leaves no draft on the phone', async () => {
    await openEditor('EditorBlogs', 'New article');
    await fillFields({ Title: 'Bail', Text: 'Apply early.' });

    await pressControl('Publish');

    await screen.findByText(/Everyone can see it/);
    expect(await countDrafts()).toBe(0);
  });

  test('a new article starts as not yet reviewed', async () => {
    await openEditor('EditorBlogs', 'New article');

    expect(screen.getByRole('switch', { name: 'Not yet reviewed by an advocate' })).toBeChecked();
  });

  test('Unpublish turns an article into a draft', async () => {
    addBlog(standIn.state);
    await openEditor('EditorBlogs', /Getting your deposit back/);

    await pressControl('Unpublish');

    expect(
      await screen.findByRole('button', { name: /^Getting your deposit back.*Draft/ }),
    ).toBeOnTheScreen();
  });
});

test.each(['EditorBlog', 'EditorForm'] as const)(
  'a deletion in %s refreshes the open search results',
  async (screenName) => {
    const addItem = screenName === 'EditorBlog' ? addBlog : addForm;
    const { id } = addItem(standIn.state, { title: 'Bail bond' });
    await renderApp({ signedInAs: addEditor(standIn.state), screen: 'Acts' });
    fireEvent.changeText(screen.getByRole('searchbox'), 'bail');
    await screen.findByText('Bail bond');
    await act(async () => navigationRef.navigate(screenName, { blogId: id, formId: id }));
    await pressControl('Delete');

    await pressControl('Delete');

    expect(await screen.findByText('Nothing found')).toBeOnTheScreen();
  },
);
