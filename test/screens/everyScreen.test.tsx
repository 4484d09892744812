import { screen, waitFor } from '@testing-library/react-native';
import type { LaunchOptions, ScreenParams, Session } from '../../dev/launch';
import { addAct, addFirstEdition, addMappingTable } from '../../dev/standIn/actFactories';
import { addAccount, addAdvocate, addEditor } from '../../dev/standIn/factories';
import { recordDecision } from '../../dev/standIn/handlers/audit';
import { createReport } from '../../dev/standIn/handlers/reports';
import { addBlog, addForm } from '../../dev/standIn/publishingFactories';
import {
  addAcceptedRequest,
  addMessage,
  addRequest,
  SAMPLE_REQUEST,
} from '../../dev/standIn/requestFactories';
import { TestApi } from '../../dev/testApi';
import { en } from '../../src/i18n/en';
import { navigationRef } from '../../src/navigation/actions';
import { expectAccessibleControls } from '../support/accessibility';
import { renderApp, standIn } from '../support/renderApp';

/** `Home` only holds the tabs. */
type ScreenName = Exclude<keyof ScreenParams, 'Home'>;
type SampleData = Awaited<ReturnType<typeof addSampleData>>;

interface ScreenCase<Name extends ScreenName> {
  signedInAs?: Session;
  params?: ScreenParams[Name];
  expectedText: string | RegExp;
}

async function addSampleData() {
  const { state, httpAdapter } = standIn;
  const api = new TestApi({ apiUrl: '', httpAdapter, grantEditor: jest.fn() });
  const editor = addEditor(state);
  const advocate = addAdvocate(state);
  recordDecision(state, editor.account, 'profile.approve', advocate.profile);
  const applicant = addAdvocate(state, { status: 'pending', displayName: 'Kabir Sethi' });

  const { user, requestId } = addAcceptedRequest(state, { advocate });
  addMessage(state, advocate, requestId, 'Bring the agreement.');
  const report = createReport(state, user.account, requestId, { reason: 'fraud' });
  const blockedRequest = addRequest(state, {
    user,
    advocate: addAdvocate(state, { displayName: 'Imran Shaikh' }),
  });
  await api.call('POST /requests/{id}/block', {
    as: user,
    params: { id: blockedRequest.requestId },
  });
  await api.call('POST /me/deletion', { as: await api.createAccount({ name: 'Rohan Iyer' }) });

  const blog = addBlog(state);
  await api.call('POST /bookmarks', { as: user, body: { kind: 'blog', targetId: blog.id } });
  const { act, items } = addAct(state, {
    schedules: [{ title: 'The Schedule', text: 'Form of notice', amendmentNotes: [] }],
  });
  const oldAct = addAct(state, { name: 'Sample Rent Act', sections: [{ heading: 'Refund' }] });
  const [pendingSection] = addFirstEdition(state, 'Sample Wages Act');
  addMappingTable(state);

  return {
    user,
    advocate,
    applicant,
    editor,
    requestId,
    report,
    blog,
    form: addForm(state),
    actId: act.id,
    section: { actId: act.id, sectionId: items[1].id },
    oldSection: { actId: oldAct.act.id, sectionId: oldAct.items[0].id },
    pendingSection: { actId: pendingSection.actId, sectionId: pendingSection.id },
  };
}

const SCREEN_CASES: { [Name in ScreenName]: (data: SampleData) => ScreenCase<Name> } = {
  SignIn: () => ({ expectedText: 'Sign in' }),
  Register: () => ({ expectedText: 'I am joining as' }),
  ForgotPassword: () => ({ params: { email: '' }, expectedText: 'Send code' }),
  ResetPassword: () => ({ params: { email: 'asha@example.com' }, expectedText: /asha@example/ }),
  HelpNow: () => ({ expectedText: en.help.title }),
  About: () => ({ expectedText: 'grievance@example.com' }),

  Advocates: ({ user }) => ({ signedInAs: user, expectedText: /Meera Kulkarni/ }),
  Blogs: ({ user, blog }) => ({ signedInAs: user, expectedText: blog.title }),
  Forms: ({ user, form }) => ({ signedInAs: user, expectedText: form.title }),
  Acts: ({ user }) => ({ signedInAs: user, expectedText: /Sample Tenancy Act/ }),
  Account: ({ advocate }) => ({ signedInAs: advocate, expectedText: 'Your practice' }),

  ChangePassword: ({ user }) => ({ signedInAs: user, expectedText: 'Change password' }),
  BlockedPeople: ({ user }) => ({ signedInAs: user, expectedText: /Imran Shaikh/ }),
  Bookmarks: ({ user, blog }) => ({ signedInAs: user, expectedText: blog.title }),
  Downloads: ({ user }) => ({ signedInAs: user, expectedText: en.forms.downloads.noForms }),

  AdvocateDetail: ({ user, advocate }) => ({
    signedInAs: user,
    params: { accountId: advocate.account.id },
    expectedText: advocate.profile.enrolmentNo,
  }),
  ProfileEditor: ({ advocate }) => ({ signedInAs: advocate, expectedText: 'Your profile' }),
  Visibility: ({ advocate }) => ({ signedInAs: advocate, expectedText: en.profile.visibleHint }),

  ContactRequest: ({ user, advocate }) => ({
    signedInAs: user,
    params: { advocateId: advocate.account.id },
    expectedText: /Meera Kulkarni/,
  }),
  MyRequests: ({ user }) => ({ signedInAs: user, expectedText: SAMPLE_REQUEST.subject }),
  Inbox: ({ advocate }) => ({ signedInAs: advocate, expectedText: SAMPLE_REQUEST.subject }),
  RequestDetail: ({ user, requestId }) => ({
    signedInAs: user,
    params: { requestId },
    expectedText: SAMPLE_REQUEST.message,
  }),
  Conversation: ({ user, requestId }) => ({
    signedInAs: user,
    params: { requestId },
    expectedText: 'Bring the agreement.',
  }),

  BlogReader: ({ user, blog }) => ({
    signedInAs: user,
    params: { blogId: blog.id },
    expectedText: 'Rent receipts',
  }),
  ActContents: ({ user, actId }) => ({
    signedInAs: user,
    params: { actId },
    expectedText: 'Return of deposit',
  }),
  SectionReader: ({ user, section }) => ({
    signedInAs: user,
    params: section,
    expectedText: /within thirty days/,
  }),
  ScheduleReader: ({ user, actId }) => ({
    signedInAs: user,
    params: { actId, scheduleIndex: 0 },
    expectedText: 'Form of notice',
  }),
  CompareSections: ({ user, oldSection, section }) => ({
    signedInAs: user,
    params: { old: oldSection, new: section },
    expectedText: /within thirty days/,
  }),
  FindInActs: ({ user, actId }) => ({
    signedInAs: user,
    params: { actId, searchText: 'landlord' },
    expectedText: /Return of deposit/,
  }),

  EditorHome: ({ editor }) => ({ signedInAs: editor, expectedText: 'Deletion requests' }),
  VerificationQueue: ({ editor }) => ({ signedInAs: editor, expectedText: /Kabir Sethi/ }),
  ProfileReview: ({ editor, applicant }) => ({
    signedInAs: editor,
    params: { accountId: applicant.account.id },
    expectedText: 'Approve',
  }),
  ReportQueue: ({ editor }) => ({ signedInAs: editor, expectedText: /Fraud or a scam/ }),
  ReportDetail: ({ editor, report }) => ({
    signedInAs: editor,
    params: { reportId: report.id },
    expectedText: 'Fraud or a scam',
  }),
  DeletionQueue: ({ editor }) => ({ signedInAs: editor, expectedText: 'Rohan Iyer' }),
  AuditLog: ({ editor }) => ({ signedInAs: editor, expectedText: 'Profile approved' }),

  EditorBlogs: ({ editor, blog }) => ({ signedInAs: editor, expectedText: blog.title }),
  EditorBlog: ({ editor, blog }) => ({
    signedInAs: editor,
    params: { blogId: blog.id },
    expectedText: 'Unpublish',
  }),
  EditorForms: ({ editor, form }) => ({ signedInAs: editor, expectedText: form.title }),
  EditorForm: ({ editor, form }) => ({
    signedInAs: editor,
    params: { formId: form.id },
    expectedText: 'Unpublish',
  }),

  EditorActs: ({ editor }) => ({ signedInAs: editor, expectedText: /Sample Tenancy Act/ }),
  EditorAct: ({ editor, actId }) => ({
    signedInAs: editor,
    params: { actId },
    expectedText: 'Return of deposit',
  }),
  ActDetails: ({ editor, actId }) => ({
    signedInAs: editor,
    params: { actId },
    expectedText: 'Save',
  }),
  ActImport: ({ editor }) => ({ signedInAs: editor, expectedText: en.editorActs.chooseFile }),
  EditionPreview: ({ editor, pendingSection: { actId } }) => ({
    signedInAs: editor,
    params: { actId },
    expectedText: 'Return of deposit',
  }),
  EditorSection: ({ editor, pendingSection }) => ({
    signedInAs: editor,
    params: { ...pendingSection, isEdition: true, unitName: 'section' },
    expectedText: 'Save',
  }),
  EditorSchedule: ({ editor, actId }) => ({
    signedInAs: editor,
    params: { actId, scheduleIndex: 0, isEdition: false },
    expectedText: 'Save',
  }),
  NewSchedule: ({ editor, actId }) => ({
    signedInAs: editor,
    params: { actId, isEdition: false, scheduleTitles: ['The Schedule'] },
    expectedText: 'After The Schedule',
  }),
  EditorMappings: ({ editor }) => ({ signedInAs: editor, expectedText: /SRA/ }),
};

test.each([
  ['without a session', () => undefined],
  ['with a session', () => addAccount(standIn.state)],
])('every screen that is registered %s has a case', async (_description, createSession) => {
  await renderApp({ signedInAs: createSession() });

  const { routeNames, routes } = navigationRef.getRootState();
  const screenNames = [...routeNames, ...(routes[0].state?.routeNames ?? [])];

  expect(screenNames.filter((name) => name !== 'Home' && !(name in SCREEN_CASES))).toEqual([]);
});

test.each(Object.entries(SCREEN_CASES))('%s has accessible controls', async (name, buildCase) => {
  const { expectedText, ...launchOptions } = buildCase(await addSampleData());

  // Object.entries loses the relation between a screen's name and its parameters.
  await renderApp({ ...launchOptions, screen: name } as LaunchOptions);

  await screen.findAllByText(expectedText);
  await waitFor(() => expect(screen.queryAllByLabelText('Loading')).toHaveLength(0));
  expectAccessibleControls();
});
