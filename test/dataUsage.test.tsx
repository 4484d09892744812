import { act, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { addAct } from '../dev/standIn/actFactories';
import { addAccount, addAdvocate, addEditor } from '../dev/standIn/factories';
import { addAcceptedRequest } from '../dev/standIn/requestFactories';
import { SEARCH_DEBOUNCE_MS } from '../src/constants/limits';
import { openAct, refreshSavedActs } from '../src/services/acts/actDownloads';
import { saveAct } from '../src/stores/savedActStore';
import { startSession } from '../src/stores/sessionStore';
import { fillFields } from './support/interactions';
import { renderApp, services, standIn } from './support/renderApp';

const ADVOCATE_NAME = 'Meera Kulkarni';
const PHOTO_URLS = { photoUrl: '/photo', thumbnailUrl: '/thumbnail' };

describe('a list loads the thumbnail and not the photo', () => {
  function addAdvocateWithPhoto(status: 'pending' | 'verified') {
    const advocate = addAdvocate(standIn.state, { displayName: ADVOCATE_NAME, status });
    Object.assign(advocate.profile, PHOTO_URLS);
    return advocate;
  }

  async function findImageUrls() {
    await screen.findByText(ADVOCATE_NAME);
    return screen.UNSAFE_getAllByType(Image).map((image) => image.props.source.uri);
  }

  test('Advocates', async () => {
    addAdvocateWithPhoto('verified');

    await renderApp({ signedInAs: addAccount(standIn.state) });

    expect(await findImageUrls()).toEqual([PHOTO_URLS.thumbnailUrl]);
  });

  test('My requests', async () => {
    const advocate = addAdvocateWithPhoto('verified');
    const { user } = addAcceptedRequest(standIn.state, { advocate });

    await renderApp({ signedInAs: user, screen: 'MyRequests' });

    // Home stays mounted below the screen and lists the same advocate.
    expect(await findImageUrls()).toEqual([PHOTO_URLS.thumbnailUrl, PHOTO_URLS.thumbnailUrl]);
  });

  test('Verification queue', async () => {
    addAdvocateWithPhoto('pending');

    await renderApp({ signedInAs: addEditor(standIn.state), screen: 'VerificationQueue' });

    expect(await findImageUrls()).toEqual([PHOTO_URLS.thumbnailUrl]);
  });
});

function recordRequestUrls() {
  const urls: (string | undefined)[] = [];
  services.httpAdapter = (config) => {
    urls.push(config.url);
    return standIn.httpAdapter(config);
  };
  return urls;
}

test('a new form searches for no duplicate before it has a file', async () => {
  const urls = recordRequestUrls();
  await renderApp({ signedInAs: addEditor(standIn.state), screen: 'EditorForm' });

  await fillFields({ Title: 'Vakalatnama' });

  await act(() => jest.advanceTimersByTimeAsync(SEARCH_DEBOUNCE_MS));
  expect(urls).toContain('/editor/form-categories');
  expect(urls).not.toContain('/editor/forms');
});

describe('unchanged saved acts', () => {
  beforeEach(() => startSession(addAccount(standIn.state)));

  test('are checked with one request for all', async () => {
    for (let index = 0; index < 3; index += 1) await saveAct(addAct(standIn.state));
    const urls = recordRequestUrls();

    await refreshSavedActs();

    expect(urls).toEqual(['/acts']);
  });

  test('open without a request', async () => {
    const storedAct = addAct(standIn.state);
    await saveAct(storedAct);
    const urls = recordRequestUrls();

    await openAct(storedAct.act.id);

    expect(urls).toEqual([]);
  });
});
