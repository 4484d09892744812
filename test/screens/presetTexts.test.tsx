import { screen } from '@testing-library/react-native';
import { addAdvocate, addEditor } from '../../dev/standIn/factories';
import { createReport } from '../../dev/standIn/handlers/reports';
import { decideRequest } from '../../dev/standIn/handlers/requests';
import { refuseProfile } from '../../dev/standIn/handlers/verification';
import { addRequest } from '../../dev/standIn/requestFactories';
import type { Language } from '../../src/stores/preferenceStore';
import { renderApp, standIn } from '../support/renderApp';

// These are literals, because stored notes keep this wording if a preset is reworded.
const BUSY_NOTE = {
  en: 'I cannot take a new matter at present.',
  hi: 'अभी नया मामला लेना मेरे लिए संभव नहीं है।',
};
const AREA_NOTE = {
  en: 'I do not handle this kind of matter.',
  hi: 'ऐसे मामले मेरे काम के क्षेत्र में नहीं आते।',
};
const CERTIFICATE_REASON = {
  en: 'Please attach a clear copy of your enrolment certificate.',
  hi: 'अपने एनरोलमेंट सर्टिफ़िकेट की साफ़ कॉपी लगाएँ।',
};

describe('a decline note', () => {
  function addDeclinedRequest(note: string) {
    const request = addRequest(standIn.state);
    decideRequest(standIn.state, request.advocate.account, request.requestId, 'declined', note);
    return request;
  }

  function renderNote(note: string, language: Language) {
    const { user, requestId } = addDeclinedRequest(note);
    return renderApp({
      signedInAs: user,
      screen: 'RequestDetail',
      params: { requestId },
      language,
    });
  }

  test.each([
    ['an English preset', 'hi', BUSY_NOTE.en, BUSY_NOTE.hi],
    ['an English preset', 'en', BUSY_NOTE.en, BUSY_NOTE.en],
    ['a Hindi preset', 'en', BUSY_NOTE.hi, BUSY_NOTE.en],
    ['two presets', 'hi', `${BUSY_NOTE.en} ${AREA_NOTE.en}`, `${BUSY_NOTE.hi} ${AREA_NOTE.hi}`],
    ['a preset of 1.0.0', 'en', 'ऐसे मामले मेरे कार्यक्षेत्र में नहीं आते।', AREA_NOTE.en],
  ] as const)('of %s is shown in the language %s', async (_kind, language, note, expectedText) => {
    await renderNote(note, language);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test.each([
    ['typed text', 'I am away.'],
    ['an edited preset', 'I cannot take a new matter until March.'],
    ['a preset and typed text', `${BUSY_NOTE.en} Ask again in March.`],
  ])('of %s is shown unchanged', async (_kind, note) => {
    await renderNote(note, 'hi');

    expect(await screen.findByText(note)).toBeOnTheScreen();
  });

  test("is shown in the editor's language in a report's evidence", async () => {
    const { user, requestId } = addDeclinedRequest(BUSY_NOTE.hi);
    const report = createReport(standIn.state, user.account, requestId, { reason: 'spam' });

    await renderApp({
      signedInAs: addEditor(standIn.state),
      screen: 'ReportDetail',
      params: { reportId: report.id },
    });

    expect(await screen.findByText(BUSY_NOTE.en)).toBeOnTheScreen();
  });
});

describe('a preset rejection reason', () => {
  function addRejectedAdvocate(reason: string) {
    const advocate = addAdvocate(standIn.state, { status: 'pending' });
    refuseProfile(standIn.state, advocate.profile, 'reject', reason);
    return advocate;
  }

  test.each(['ProfileEditor', 'Visibility'] as const)(
    "is shown in the advocate's language on %s",
    async (screenName) => {
      const advocate = addRejectedAdvocate(CERTIFICATE_REASON.en);

      await renderApp({ signedInAs: advocate, screen: screenName, language: 'hi' });

      expect(await screen.findByText(CERTIFICATE_REASON.hi)).toBeOnTheScreen();
    },
  );

  test("is shown in the editor's language in the profile's history", async () => {
    const { account } = addRejectedAdvocate(CERTIFICATE_REASON.hi);

    await renderApp({
      signedInAs: addEditor(standIn.state),
      screen: 'ProfileReview',
      params: { accountId: account.id },
    });

    expect(await screen.findByText(CERTIFICATE_REASON.en)).toBeOnTheScreen();
  });
});
