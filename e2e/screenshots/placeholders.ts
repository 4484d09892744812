import { captureQueryStates } from '../support/queryStates';
import { scenario } from '../support/scenario';

/** No request for this id reaches the server. */
const ID = '00000000-0000-4000-8000-000000000001';
const SECTION = { actId: ID, sectionId: ID };

/** The screens whose loading, error and offline states no other area captures. */
const SCREENS = [
  ['ActContents', 'GET /acts/{id}/sections', { actId: ID }],
  ['SectionReader', 'GET /acts/{id}/sections', SECTION],
  ['ScheduleReader', 'GET /acts/{id}/sections', { actId: ID, scheduleIndex: 0 }],
  ['CompareSections', 'GET /acts/{id}/sections', { old: SECTION, new: SECTION }],
  ['BlogReader', 'GET /blogs/{id}', { blogId: ID }],
  ['RequestDetail', 'GET /requests/{id}', { requestId: ID }],
  ['ProfileEditor', 'GET /me/profile', undefined],
  ['BlockedPeople', 'GET /blocks', undefined],
  ['ProfileReview', 'GET /editor/profiles/{accountId}', { accountId: ID }],
  ['ReportQueue', 'GET /editor/reports', undefined],
  ['ReportDetail', 'GET /editor/reports/{id}', { reportId: ID }],
  ['EditorBlog', 'GET /editor/blogs/{id}', { blogId: ID }],
  ['EditorForm', 'GET /editor/form-groups/{id}', { formId: ID }],
  ['EditorAct', 'GET /editor/acts/{id}', { actId: ID }],
  ['ActDetails', 'GET /editor/acts/{id}', { actId: ID }],
  ['EditionPreview', 'GET /editor/acts/{id}/edition', { actId: ID }],
  [
    'EditorSection',
    'GET /editor/acts/{id}/sections/{sectionId}',
    { ...SECTION, isEdition: false, unitName: 'section' },
  ],
  ['EditorMappings', 'GET /editor/mappings', undefined],
] as const;

for (const [screen, route, params] of SCREENS) {
  scenario(`${screen} placeholders`, async ({ app, page, logins, capture }) => {
    const signedInAs = route.includes('/editor/') ? logins.editor : logins.advocate;
    await captureQueryStates({ app, page, capture }, screen, route, { signedInAs, screen, params });
  });
}
