import { screen } from '@testing-library/react-native';
import type { Session } from '../../dev/launch';
import { addAccount, addAdvocate } from '../../dev/standIn/factories';
import { decideRequest, markRequestRead } from '../../dev/standIn/handlers/requests';
import { addRequest, SAMPLE_REQUEST, type AddedRequest } from '../../dev/standIn/requestFactories';
import { countDrafts } from '../../src/stores/draftStore';
import { fillFields, pressControl } from '../support/interactions';
import { renderApp, standIn } from '../support/renderApp';

const PHONE_FIELDS = { preferredMethod: 'phone', phone: '98765 43210' } as const;

async function renderNewRequest(signedInAs: Session): Promise<void> {
  const accountId = addAdvocate(standIn.state).account.id;
  await renderApp({ signedInAs, screen: 'AdvocateDetail', params: { accountId } });
  await pressControl('Send request');
}

async function renderDetail({ user, requestId }: AddedRequest): Promise<void> {
  await renderApp({ signedInAs: user, screen: 'RequestDetail', params: { requestId } });
}

describe('a new request', () => {
  test('takes the text, method and number of the latest one in one tap', async () => {
    await renderNewRequest(addRequest(standIn.state, PHONE_FIELDS).user);

    await pressControl(/^Use your last request/);
    await pressControl('Send request');

    await screen.findByText('Request sent');
    const expected = {
      ...SAMPLE_REQUEST,
      preferredMethod: 'phone',
      internal: { phone: '+919876543210' },
    };
    expect(standIn.state.requests).toMatchObject([expected, expected]);
  });

  test('asks before the latest one replaces a typed message', async () => {
    await renderNewRequest(addRequest(standIn.state).user);
    await fillFields({ Message: 'Another matter' });

    await pressControl(/^Use your last request/);
    await pressControl('Keep editing');

    expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Another matter');
  });

  test('links to an unanswered one with the same advocate instead of copying it', async () => {
    const { user, advocate } = addRequest(standIn.state);

    await renderApp({
      signedInAs: user,
      screen: 'ContactRequest',
      params: { advocateId: advocate.account.id },
    });

    expect(
      await screen.findByRole('button', { name: /^You already wrote to this advocate/ }),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Use your last request')).not.toBeOnTheScreen();
  });

  test('starts with the number of an earlier request', async () => {
    await renderNewRequest(addRequest(standIn.state, PHONE_FIELDS).user);
    await screen.findByText('Use your last request');

    await pressControl('Phone', 'radio');

    expect(screen.getByLabelText('Your phone number')).toHaveDisplayValue('+91 98765 43210');
  });

  test("starts with the number of an advocate's own profile", async () => {
    const user = addAdvocate(standIn.state, { phone: '+919812345678' });
    await renderNewRequest(addRequest(standIn.state, { user }).user);
    await screen.findByText('Use your last request');

    await pressControl('Phone', 'radio');

    expect(screen.getByLabelText('Your phone number')).toHaveDisplayValue('+91 98123 45678');
  });

  test('keeps its text for later', async () => {
    await renderNewRequest(addAccount(standIn.state));
    await fillFields({ Message: SAMPLE_REQUEST.message });
    await pressControl('Back');
    await pressControl('Finish later');
    await screen.findByText('Enrolment number');

    await pressControl('Send request');

    expect(await screen.findByDisplayValue(SAMPLE_REQUEST.message)).toBeOnTheScreen();
  });

  test('leaves no draft once it is sent', async () => {
    await renderNewRequest(addAccount(standIn.state));
    await fillFields({ Subject: SAMPLE_REQUEST.subject, Message: SAMPLE_REQUEST.message });

    await pressControl('Send request');

    await screen.findByText('Request sent');
    expect(await countDrafts()).toBe(0);
  });

  test('returns to My requests if it started there', async () => {
    await renderApp({ signedInAs: addRequest(standIn.state).user, screen: 'MyRequests' });
    await pressControl(/, Sent,/);
    await pressControl('Meera Kulkarni, Pune');
    await screen.findByRole('button', { name: 'View request' });
    await pressControl('Send request');
    await fillFields({ Subject: 'Another matter', Message: SAMPLE_REQUEST.message });
    await pressControl('Send request');

    await pressControl('Done');

    expect(await screen.findByRole('heading', { name: 'My requests' })).toBeOnTheScreen();
  });
});

describe('a sent request', () => {
  test('shows its sender the number that they gave', async () => {
    await renderDetail(addRequest(standIn.state, PHONE_FIELDS));

    expect(await screen.findByText('Reply requested: Phone, +91 98765 43210')).toBeOnTheScreen();
  });

  test('is replaced by its correction', async () => {
    await renderDetail(addRequest(standIn.state));
    await pressControl('Edit and resend');
    await fillFields({ Subject: 'Corrected' });

    await pressControl('Send request');

    expect(await screen.findByRole('heading', { name: 'Corrected' })).toBeOnTheScreen();
    expect(standIn.state.requests).toMatchObject([
      { status: 'sent', message: SAMPLE_REQUEST.message },
      { status: 'withdrawn' },
    ]);
  });

  test('that was read can still be corrected', async () => {
    const request = addRequest(standIn.state, PHONE_FIELDS);
    markRequestRead(standIn.state, request.advocate.account, request.requestId);
    await renderDetail(request);
    await pressControl('Edit and resend');
    await fillFields({ 'Your phone number': '98765 43211' });

    await pressControl('Send request');

    expect(await screen.findByText('Reply requested: Phone, +91 98765 43211')).toBeOnTheScreen();
  });

  test('is not replaced when nothing changed', async () => {
    await renderDetail(addRequest(standIn.state, PHONE_FIELDS));
    await pressControl('Edit and resend');

    await pressControl('Send request');

    await screen.findByText(/You haven't changed anything/);
    expect(standIn.state.requests).toMatchObject([{ status: 'sent' }]);
  });

  test('that is answered during the edit lets the correction go as a new request', async () => {
    const request = addRequest(standIn.state);
    await renderDetail(request);
    await pressControl('Edit and resend');
    await fillFields({ Subject: 'Corrected' });
    decideRequest(standIn.state, request.advocate.account, request.requestId, 'declined');
    await pressControl('Send request');

    await pressControl('Send as a new request');

    await screen.findByRole('heading', { name: 'Corrected' });
    expect(standIn.state.requests).toMatchObject([{ status: 'sent' }, { status: 'declined' }]);
  });

  test('can be sent again after withdrawal', async () => {
    await renderDetail(addRequest(standIn.state));
    await pressControl('Withdraw request');
    await pressControl('Withdraw');

    await pressControl('Send again');
    await pressControl('Send request');

    expect(
      await screen.findByText('The advocate has not opened your request yet.'),
    ).toBeOnTheScreen();
  });
});
