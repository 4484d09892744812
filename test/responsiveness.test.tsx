import { act, screen } from '@testing-library/react-native';
import type { InternalAxiosRequestConfig } from 'axios';
import type { LaunchOptions } from '../dev/launch';
import { addAct } from '../dev/standIn/actFactories';
import { addAccount, addAdvocate } from '../dev/standIn/factories';
import { addBlog, addForm } from '../dev/standIn/publishingFactories';
import { addAcceptedRequest, addMessage, SAMPLE_REQUEST } from '../dev/standIn/requestFactories';
import { AdvocateCard } from '../src/components/directory/AdvocateCard';
import { MessageBubble } from '../src/components/requests/MessageBubble';
import { SEARCH_DEBOUNCE_MS } from '../src/constants/limits';
import { fillFields } from './support/interactions';
import { renderApp, services, standIn } from './support/renderApp';

jest.mock('../src/components/directory/AdvocateCard', () => ({
  AdvocateCard: jest.fn(
    jest.requireActual('../src/components/directory/AdvocateCard').AdvocateCard,
  ),
}));
jest.mock('../src/components/requests/MessageBubble', () => ({
  MessageBubble: jest.fn(
    jest.requireActual('../src/components/requests/MessageBubble').MessageBubble,
  ),
}));

const ADVOCATE_NAME = 'Meera Kulkarni';
const ADVOCATE_BIO = 'I appear in rent disputes.';
const MESSAGE_TEXT = 'Please bring the agreement.';
const ADVOCATE_SEARCH_LABEL = 'Name, court or problem';

interface PendingRequest {
  config: InternalAxiosRequestConfig;
  sendResponse: () => void;
}

/** Leaves each request unanswered until the test calls its `sendResponse`. */
function deferResponses() {
  const requests: PendingRequest[] = [];
  services.httpAdapter = async (config) => {
    await new Promise<void>((sendResponse) => requests.push({ config, sendResponse }));
    return standIn.httpAdapter(config);
  };
  return requests;
}

async function advancePastDebounce() {
  await act(() => jest.advanceTimersByTimeAsync(SEARCH_DEBOUNCE_MS));
}

test('a keystroke does not re-render the advocate list', async () => {
  addAdvocate(standIn.state, { displayName: ADVOCATE_NAME });
  await renderApp({ signedInAs: addAccount(standIn.state) });
  await screen.findByText(ADVOCATE_NAME);
  await advancePastDebounce();
  expect(AdvocateCard).toHaveBeenCalled();
  jest.mocked(AdvocateCard).mockClear();

  await fillFields({ [ADVOCATE_SEARCH_LABEL]: 'm' });

  expect(screen.getByDisplayValue('m')).toBeOnTheScreen();
  expect(AdvocateCard).not.toHaveBeenCalled();
});

test('a keystroke does not re-render the conversation', async () => {
  const advocate = addAdvocate(standIn.state);
  const { requestId, user } = addAcceptedRequest(standIn.state, { advocate });
  addMessage(standIn.state, advocate, requestId, MESSAGE_TEXT);
  await renderApp({ signedInAs: user, screen: 'Conversation', params: { requestId } });
  await screen.findByText(MESSAGE_TEXT);
  await advancePastDebounce();
  expect(MessageBubble).toHaveBeenCalled();
  jest.mocked(MessageBubble).mockClear();

  await fillFields({ 'Write a message': 'm' });

  expect(screen.getByDisplayValue('m')).toBeOnTheScreen();
  expect(MessageBubble).not.toHaveBeenCalled();
});

test.each([
  { tabName: 'Advocates', fieldLabel: ADVOCATE_SEARCH_LABEL },
  { tabName: 'Forms', fieldLabel: 'Search forms' },
  { tabName: 'Acts', fieldLabel: 'Act, year, words or “138 NI Act”' },
] as const)('typing in $tabName aborts the earlier search', async ({ tabName, fieldLabel }) => {
  await renderApp({ signedInAs: addAccount(standIn.state), screen: tabName });
  await advancePastDebounce();
  const requests = deferResponses();

  for (const searchText of ['rent', 'rent deposit']) {
    await fillFields({ [fieldLabel]: searchText });
    await advancePastDebounce();
  }

  expect(requests.map(({ config }) => [config.params.q, config.signal?.aborted])).toEqual([
    ['rent', true],
    ['rent deposit', false],
  ]);
});

function addContent() {
  const { state } = standIn;
  const advocate = addAdvocate(state, { displayName: ADVOCATE_NAME, bio: ADVOCATE_BIO });
  const { requestId, user } = addAcceptedRequest(state, { advocate });
  const {
    act: { id: actId },
    items: sections,
  } = addAct(state);
  addMessage(state, advocate, requestId, MESSAGE_TEXT);
  addForm(state);
  const params = {
    accountId: advocate.account.id,
    requestId,
    blogId: addBlog(state).id,
    actId,
    sectionId: sections[0].id,
  };
  return { advocate, user, params };
}

test.each([
  { screenName: 'Advocates', expectedText: ADVOCATE_NAME },
  { screenName: 'AdvocateDetail', expectedText: ADVOCATE_BIO, hasParams: true },
  { screenName: 'MyRequests', expectedText: SAMPLE_REQUEST.subject },
  { screenName: 'Inbox', expectedText: SAMPLE_REQUEST.subject, isAdvocate: true },
  { screenName: 'RequestDetail', expectedText: SAMPLE_REQUEST.message, hasParams: true },
  { screenName: 'Conversation', expectedText: MESSAGE_TEXT, hasParams: true },
  { screenName: 'ProfileEditor', expectedText: 'Add photo', isAdvocate: true },
  { screenName: 'Blogs', expectedText: 'Getting your deposit back' },
  { screenName: 'BlogReader', expectedText: 'Ask for the deposit in writing.', hasParams: true },
  { screenName: 'Forms', expectedText: 'Vakalatnama' },
  { screenName: 'Acts', expectedText: 'Sample Tenancy Act' },
  { screenName: 'ActContents', expectedText: 'Short title', hasParams: true },
  { screenName: 'SectionReader', expectedText: /^This invented sample/, hasParams: true },
])('$screenName shows its content after one round trip', async (testCase) => {
  const { advocate, user, params } = addContent();
  const requests = deferResponses();
  await renderApp({
    signedInAs: testCase.isAdvocate ? advocate : user,
    screen: testCase.screenName,
    params: testCase.hasParams && params,
  } as LaunchOptions);
  await advancePastDebounce();

  // A request that depends on one of these responses is never answered.
  for (const { sendResponse } of requests) sendResponse();

  expect(await screen.findByText(testCase.expectedText)).toBeOnTheScreen();
});
