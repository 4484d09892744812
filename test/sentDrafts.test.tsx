import { screen, waitFor } from '@testing-library/react-native';
import { addAccount, addAdvocate, addEditor } from '../dev/standIn/factories';
import { SAMPLE_REQUEST } from '../dev/standIn/requestFactories';
import { countDrafts } from '../src/stores/draftStore';
import { fillFields, pressControl } from './support/interactions';
import { loseNextResponse } from './support/loseNextResponse';
import { renderApp, setSwitches, standIn } from './support/renderApp';

const REQUEST_FORM = {
  route: 'POST /requests',
  renderScreen: () =>
    renderApp({
      signedInAs: addAccount(standIn.state),
      screen: 'AdvocateDetail',
      params: { accountId: addAdvocate(standIn.state).account.id },
    }),
  openLabel: 'Send request',
  fields: { Subject: SAMPLE_REQUEST.subject, Message: SAMPLE_REQUEST.message },
  submitLabel: 'Send request',
  successText: 'Request sent',
  listItems: () => standIn.state.requests,
} as const;

const ARTICLE_FORM = {
  route: 'POST /editor/blogs',
  renderScreen: () => renderApp({ signedInAs: addEditor(standIn.state), screen: 'EditorBlogs' }),
  openLabel: /New article|Continue your unfinished article/,
  fields: { Title: 'Bail', Text: 'Apply early.' },
  submitLabel: 'Publish',
  successText: 'Published. Everyone can see it.',
  listItems: () => standIn.state.blogs,
} as const;

async function leaveForLater() {
  await pressControl('Back');
  await pressControl('Finish later');
}

describe.each([REQUEST_FORM, ARTICLE_FORM])('the draft for $route', (form) => {
  async function typeDraft() {
    await form.renderScreen();
    await pressControl(form.openLabel);
    await fillFields(form.fields);
  }

  test('creates one item if it is restored and sent again after a lost response', async () => {
    await typeDraft();
    loseNextResponse(form.route);
    await pressControl(form.submitLabel);
    await screen.findByText(/That took too long/);
    await leaveForLater();
    await pressControl(form.openLabel);
    await screen.findByText('Your unsaved changes are back.');

    await pressControl(form.submitLabel);

    await screen.findByText(form.successText);
    expect(form.listItems()).toHaveLength(1);
  });

  test('is deleted if the response arrives after its screen has closed', async () => {
    await typeDraft();
    await setSwitches({ delay: true });
    await pressControl(form.submitLabel);

    await leaveForLater();

    await waitFor(() => expect(form.listItems()).toHaveLength(1), { timeout: 5000 });
    expect(await countDrafts()).toBe(0);
  });
});
