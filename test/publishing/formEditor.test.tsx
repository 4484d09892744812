import { screen } from '@testing-library/react-native';
import { addForm } from '../../dev/standIn/publishingFactories';
import { expectAccessibleControls } from '../support/accessibility';
import { createPickedFile } from '../support/deviceServices';
import { addFormPair, openEditor, TIMEOUT_PATTERN } from '../support/editorial';
import { services, standIn } from '../support/renderApp';
import { fillFields, pressControl } from '../support/interactions';
import { loseNextResponse } from '../support/loseNextResponse';

async function pickFile(name: string, sizeBytes?: number): Promise<void> {
  jest
    .mocked(services.pickers.pickDocument)
    .mockResolvedValue(createPickedFile(name, 'application/octet-stream', sizeBytes));
  await pressControl(/(Choose|replace).* file/i);
}

describe('forms', () => {
  test('an upload takes its title from the file name and its category from a suggestion', async () => {
    addForm(standIn.state, { category: 'Property' });
    await openEditor('EditorForms', 'New form');
    await pickFile('lease-deed.docx');
    await pressControl('Property');
    expectAccessibleControls();

    await pressControl('Publish');

    expect(
      await screen.findByRole('button', { name: /^Lease deed, Property · DOCX.*Published/ }),
    ).toBeOnTheScreen();
  });

  test('a retry after a timeout creates one form', async () => {
    await openEditor('EditorForms', 'New form');
    await pickFile('lease-deed.docx');
    await fillFields({ Category: 'Property' });
    loseNextResponse('POST /editor/forms');
    await pressControl('Publish');
    await screen.findByText(TIMEOUT_PATTERN);

    await pressControl('Publish');

    await screen.findByText(/Everyone can see it/);
    expect(standIn.state.forms).toHaveLength(1);
  });

  test('a second file replaces the title that the first one suggested', async () => {
    await openEditor('EditorForms', 'New form');
    await pickFile('certificate.pdf');

    await pickFile('lease-deed.docx');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Lease deed');
  });

  test('a new form needs a file', async () => {
    await openEditor('EditorForms', 'New form');
    await fillFields({ Title: 'Lease deed', Category: 'Property' });

    await pressControl('Publish');

    expect(await screen.findByText('Choose a file.')).toBeOnTheScreen();
  });

  test('an oversized file is refused before the upload', async () => {
    await openEditor('EditorForms', 'New form');

    await pickFile('scan.pdf', 21 * 1024 * 1024);

    expect(
      await screen.findByText('This file is too large. The limit is 20 MB.'),
    ).toBeOnTheScreen();
  });

  test('a file of another format is added under the same title', async () => {
    addForm(standIn.state);
    await openEditor('EditorForms', /^Vakalatnama/);
    await pickFile('revised.docx');

    await pressControl('Save');

    expect(
      await screen.findByRole('button', { name: /^Vakalatnama, Court · PDF, DOCX/ }),
    ).toBeOnTheScreen();
  });

  test('a PDF and a DOCX are renamed and unpublished as one form', async () => {
    const forms = addFormPair();
    await openEditor('EditorForms', /^Vakalatnama/);
    await fillFields({ Title: 'Memo of appearance' });
    expectAccessibleControls();

    await pressControl('Unpublish');

    await screen.findByText(/Only editors see it/);
    const expectedForm = { title: 'Memo of appearance', published: false };
    expect(forms).toMatchObject([expectedForm, expectedForm]);
  });

  test('a form is saved after its first file is deleted', async () => {
    addFormPair();
    await openEditor('EditorForms', /^Vakalatnama/);
    await fillFields({ Title: 'Memo of appearance' });
    await pressControl('Remove Vakalatnama, PDF');
    await pressControl('Delete');
    await screen.findByRole('button', { name: 'Add or replace file' });

    await pressControl('Save');

    await screen.findByText(/Everyone can see it/);
    expect(standIn.state.forms).toMatchObject([{ title: 'Memo of appearance', fileType: 'docx' }]);
  });

  test('a form is saved after another editor deletes its first file', async () => {
    const [, docx] = addFormPair();
    await openEditor('EditorForms', /^Vakalatnama/);
    await fillFields({ Title: 'Memo of appearance' });
    standIn.state.forms = [docx];
    await pressControl('Save');

    await pressControl('Replace with mine');

    await screen.findByText(/Everyone can see it/);
    expect(docx.title).toBe('Memo of appearance');
  });

  test('a file is not deleted after another editor deletes the other file', async () => {
    const [, docx] = addFormPair();
    await openEditor('EditorForms', /^Vakalatnama/);
    standIn.state.forms = [docx];
    await pressControl('Remove Vakalatnama, DOCX');

    await pressControl('Delete');

    await screen.findByText(/^Someone else deleted the other file/);
    expect(standIn.state.forms).toEqual([docx]);
  });

  test('a conflict shows the file that the other editor uploaded', async () => {
    const form = addForm(standIn.state);
    await openEditor('EditorForms', /^Vakalatnama/);
    await pickFile('revised.pdf');
    Object.assign(form, { fileId: 'replaced', sizeBytes: 9 * 1024, revision: 2 });

    await pressControl('Save');

    expect(await screen.findByText('File: PDF · 9 KB')).toBeOnTheScreen();
  });

  test('a save does not publish a file that another editor has just unpublished', async () => {
    const [, docx] = addFormPair();
    await openEditor('EditorForms', /^Vakalatnama/);
    await fillFields({ Title: 'Memo of appearance' });
    docx.published = false;

    await pressControl('Save');

    await screen.findByText(/Everyone can see it/);
    expect(docx).toMatchObject({ title: 'Memo of appearance', published: false });
  });

  test('a draft file of a published form is marked', async () => {
    addFormPair()[1].published = false;

    await openEditor('EditorForms', /^Vakalatnama/);

    expect(screen.getByText(/^Hidden from readers/)).toBeOnTheScreen();
  });

  test("a conflict shows the other editor's details", async () => {
    const form = addForm(standIn.state);
    await openEditor('EditorForms', /^Vakalatnama/);
    Object.assign(form, { description: 'For any court.', revision: 2 });

    await pressControl('Save');

    expect(await screen.findByText('Description: For any court.')).toBeOnTheScreen();
  });

  test('a form is deleted with both files after a confirmation', async () => {
    addFormPair();
    await openEditor('EditorForms', /^Vakalatnama/);
    await pressControl('Delete');

    await pressControl('Delete');

    expect(await screen.findByText('No forms yet')).toBeOnTheScreen();
  });
});

test("a new form with a stored form's title gets a warning", async () => {
  addForm(standIn.state);
  await openEditor('EditorForms', 'New form');

  await pickFile('vakalatnama.pdf');

  expect(await screen.findByText('“Vakalatnama” already exists in Court')).toBeOnTheScreen();
});
