import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addAccount } from '../../dev/standIn/factories';
import { addBlog, addForm } from '../../dev/standIn/publishingFactories';
import type { DownloadOptions } from '../../src/services/device/types';
import { ACCOUNT_DIRECTORY } from '../../src/stores/persistence';
import { saveBlog } from '../../src/stores/savedBlogStore';
import { formatFileSize } from '../../src/utils/formatFileSize';
import type { EditorForm } from '../../src/validation/publishing';
import { expectAccessibleControls } from '../support/accessibility';
import { failRoute, renderApp, services, setSwitches, standIn } from '../support/renderApp';
import { pressControl } from '../support/interactions';

jest.mock('../../src/utils/formatFileSize', () => ({
  formatFileSize: jest.fn(jest.requireActual('../../src/utils/formatFileSize').formatFileSize),
}));

const DOWNLOAD_LABEL = 'Download Vakalatnama, PDF';
const OPEN_LABEL = 'Open or share Vakalatnama, PDF';

let form: EditorForm;

beforeEach(async () => {
  form = addForm(standIn.state, { description: 'Appoints an advocate.' });
  addForm(standIn.state, { title: 'Rent agreement', category: 'Property', fileType: 'docx' });
  addForm(standIn.state, { title: 'Affidavit' });
  await renderApp({ signedInAs: addAccount(standIn.state), screen: 'Forms' });
  await screen.findByText('Vakalatnama');
});

async function completeDownload(): Promise<void> {
  await pressControl(DOWNLOAD_LABEL);
  await screen.findByRole('button', { name: OPEN_LABEL });
}

/** Starts a download that ends only when it is aborted. */
async function startStalledDownload(): Promise<DownloadOptions | undefined> {
  const downloadFile = jest
    .spyOn(services.files, 'downloadFile')
    .mockImplementation(
      (_url, _path, { signal }) =>
        new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
    );
  await pressControl(DOWNLOAD_LABEL);
  return downloadFile.mock.lastCall?.[2];
}

async function returnToForeground(): Promise<void> {
  await act(async () => {
    focusManager.setFocused(false);
    focusManager.setFocused(true);
  });
}

test('forms are grouped under their categories', () => {
  expect(screen.getAllByRole('heading').map((heading) => heading.props.children)).toEqual([
    'Forms',
    'Court',
    'Property',
  ]);
  expectAccessibleControls();
});

test("a form's description is shown without a search", () => {
  expect(screen.getByText('Appoints an advocate.')).toBeOnTheScreen();
});

test("a form's PDF and DOCX share one row", async () => {
  addForm(standIn.state, { fileType: 'docx' });

  await returnToForeground();

  await screen.findByRole('button', { name: 'Download Vakalatnama, DOCX' });
  expect(screen.getAllByText('Vakalatnama')).toHaveLength(1);
});

test('a search narrows the list', async () => {
  fireEvent.changeText(screen.getByLabelText('Search forms'), 'rent');

  await waitFor(() => expect(screen.queryByText('Vakalatnama')).not.toBeOnTheScreen());
  expect(screen.getByText('Rent agreement')).toBeOnTheScreen();
});

test('a search with no match continues on the Advocates tab', async () => {
  fireEvent.changeText(screen.getByLabelText('Search forms'), 'bail');

  await pressControl('Find a guide or an advocate');

  await screen.findByText('Find an advocate');
  expect(screen.getByRole('searchbox')).toHaveDisplayValue('bail');
});

test('one tap saves a form and offers to open or share it', async () => {
  await pressControl(DOWNLOAD_LABEL);
  await pressControl('Open or share');

  expect(services.sharing.shareFile).toHaveBeenCalledWith(
    expect.stringMatching(/\/Vakalatnama\.pdf$/),
    { title: 'Vakalatnama', mimeType: 'application/pdf' },
  );
});

test('progress moves the bar without rendering the other rows', async () => {
  const options = await startStalledDownload();
  // Each file button formats its size when it renders.
  jest.mocked(formatFileSize).mockClear();

  act(() => options?.onProgress(0.6));

  expect(screen.getByRole('progressbar', { value: { now: 60 } })).toBeOnTheScreen();
  expect(formatFileSize).toHaveBeenCalledTimes(1);
});

test('cancelling aborts the download and offers it again', async () => {
  const options = await startStalledDownload();

  await pressControl('Cancel: Vakalatnama, PDF');

  expect(options?.signal.aborted).toBe(true);
  expect(screen.getByRole('button', { name: DOWNLOAD_LABEL })).toBeOnTheScreen();
});

test('a failed download can be retried', async () => {
  const restoreRoute = failRoute('GET /forms/{id}/file');
  await pressControl(DOWNLOAD_LABEL);
  await screen.findByText('Download failed');
  restoreRoute();

  await pressControl('Retry: Vakalatnama, PDF');

  expect(await screen.findByRole('button', { name: OPEN_LABEL })).toBeOnTheScreen();
});

test('the tick clears when the file was deleted while the app was in the background', async () => {
  await completeDownload();
  await services.files.deletePath(ACCOUNT_DIRECTORY);

  await returnToForeground();

  expect(await screen.findByRole('button', { name: DOWNLOAD_LABEL })).toBeOnTheScreen();
});

test('a newer file on the server is offered as an update', async () => {
  await completeDownload();
  Object.assign(form, { fileId: 'newer', updatedAt: '2999-01-01T00:00:00.000Z' });
  await returnToForeground();

  await pressControl('Get new version: Vakalatnama, PDF');

  expect(await services.files.listDirectory(`${ACCOUNT_DIRECTORY}/forms`)).toEqual(['newer']);
});

test('offline, a downloaded form opens and search is disabled', async () => {
  await completeDownload();
  await setSwitches({ offline: true });

  await pressControl(OPEN_LABEL);

  expect(services.sharing.shareFile).toHaveBeenCalled();
  expect(screen.getByLabelText('Search forms')).toBeDisabled();
});

test('Downloads removes a form from the phone', async () => {
  await completeDownload();
  await pressControl('Downloads');
  expectAccessibleControls();

  await pressControl('Remove Vakalatnama, PDF');
  await pressControl('Remove');

  expect(await screen.findByText('No forms downloaded')).toBeOnTheScreen();
  expect(await services.files.listDirectory(`${ACCOUNT_DIRECTORY}/forms`)).toEqual([]);
});

describe('a downloaded form that an editor has unpublished', () => {
  const WARNING = 'This form is no longer published';

  beforeEach(async () => {
    await completeDownload();
    await pressControl('Download Affidavit, PDF');
    form.published = false;
  });

  test('is the only one marked in Downloads', async () => {
    await pressControl('Downloads');

    expect(await screen.findAllByText(WARNING)).toHaveLength(1);
  });

  test('stays marked offline', async () => {
    await returnToForeground();
    await waitFor(() => expect(screen.queryByText('Vakalatnama')).not.toBeOnTheScreen());

    await setSwitches({ offline: true });

    expect(await screen.findByText(WARNING)).toBeOnTheScreen();
  });

  test('is marked in an article that lists a version newer than the download', async () => {
    const updatedAt = new Date(Date.parse(form.updatedAt) + 1).toISOString();
    const blog = addBlog(standIn.state, { forms: [{ ...form, updatedAt, published: true }] });
    await act(() => saveBlog(blog));
    await returnToForeground();
    await waitFor(() => expect(screen.queryByText('Vakalatnama')).not.toBeOnTheScreen());
    await setSwitches({ offline: true });
    screen.unmount();

    await renderApp({ screen: 'BlogReader', params: { blogId: blog.id } });

    expect(await screen.findByText(WARNING)).toBeOnTheScreen();
  });

  test('loses its mark when it is published again', async () => {
    await pressControl('Downloads');
    await screen.findByText(WARNING);
    form.published = true;

    await returnToForeground();

    await waitFor(() => expect(screen.queryByText(WARNING)).not.toBeOnTheScreen());
  });
});
