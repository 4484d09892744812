import type { TestApi } from '../testApi';
import type { BodyOf } from '../../src/services/api/types';
import type { Session } from '../launch';
import { registerAccount } from './accounts';
import { LISTED_ADVOCATES, type AdvocateRow } from './data/advocates';
import { CITIES } from './data/cities';
import { createCertificateUpload, createPortraitUpload } from './images';
import { TEST_LOGINS } from './logins';

type ProfileFields = BodyOf<'PUT /me/profile'>;

const TEST_ADVOCATE: AdvocateRow = [
  TEST_LOGINS.advocate.name,
  'Pune',
  2012,
  ['rent-tenancy', 'property', 'consumer', 'cheque-dishonour'],
  'I act for tenants, owners and home buyers in disputes over deposits, eviction and title. I also take consumer and cheque cases.',
  'long',
];

const MEETING_NOTES = [
  'I meet clients at my chamber after court hours. Please bring every paper that you have, in order of date.',
  'A first meeting can be by phone or video. If you have a hearing date or a notice, please say so in your request.',
  'I am in court on weekday mornings and read requests in the evening.',
];

/** `variant` makes the enrolment number unique and varies the optional fields. */
function buildProfile(row: AdvocateRow, variant: number): ProfileFields {
  const [displayName, city, enrolmentYear, practiceAreas, bio] = row;
  const { enrolmentPrefix, ...cityFields } = CITIES[city];
  const serialNumber = 1204 + variant * 37;
  return {
    ...cityFields,
    displayName,
    city,
    practiceAreas,
    bio: `${bio}\n\n${MEETING_NOTES[variant % MEETING_NOTES.length]}`,
    enrolmentNo: `${enrolmentPrefix}${serialNumber}/${enrolmentYear}`,
    enrolmentYear,
    // India reserves no fictional numbers, so every profile has the usual example number.
    phone: '+919876543210',
    officeEmail: `chamber${serialNumber}@example.com`,
    showPhone: variant % 3 === 0,
    showEmail: variant % 2 === 0,
  };
}

async function submitProfile(
  api: TestApi,
  row: AdvocateRow,
  variant: number,
  overrides: ProfileFields = {},
): Promise<Session> {
  const [name, , , , , hairLength] = row;
  const advocate = await registerAccount(api, name, 'advocate');
  await api.call('PUT /me/profile', {
    as: advocate,
    body: { ...buildProfile(row, variant), ...overrides },
  });
  if (hairLength) {
    await api.call('POST /me/photo', {
      as: advocate,
      body: await createPortraitUpload(hairLength, variant),
    });
  }
  await api.call('POST /me/profile/submit', { as: advocate });
  return advocate;
}

/** Creates the verified, visible advocates and returns their sessions. */
export function seedListedAdvocates(api: TestApi): Promise<Session[]> {
  return Promise.all(
    [TEST_ADVOCATE, ...LISTED_ADVOCATES].map(async (row, variant) => {
      const advocate = await submitProfile(api, row, variant);
      await api.approveAdvocate(advocate);
      await api.call('PUT /me/profile/visibility', { as: advocate, body: { visible: true } });
      return advocate;
    }),
  );
}

async function seedProfileWithCertificate(api: TestApi, variant: number): Promise<void> {
  const { name } = TEST_LOGINS.pendingAdvocate;
  const bio = 'I handle maintenance, custody and protection order cases.';
  const advocate = await submitProfile(
    api,
    [name, 'Lucknow', 2018, ['family', 'domestic-violence'], bio, 'long'],
    variant,
  );
  const { enrolmentNo } = await api.call('GET /me/profile', { as: advocate });
  await api.call('POST /me/certificate', {
    as: advocate,
    body: await createCertificateUpload(name, enrolmentNo),
  });
}

async function seedProfileWithDuplicateNumber(api: TestApi, variant: number): Promise<void> {
  const row: AdvocateRow = ['Sameer Naik', 'Mumbai', 2012, ['property'], 'I take property cases.'];
  await submitProfile(api, row, variant, {
    enrolmentNo: buildProfile(TEST_ADVOCATE, 0).enrolmentNo,
  });
}

async function seedProfileWithYearMismatch(api: TestApi, variant: number): Promise<void> {
  const row: AdvocateRow = [
    'Deepak Yadav',
    'Delhi',
    2019,
    ['criminal'],
    'I appear in bail matters.',
  ];
  await submitProfile(api, row, variant, { enrolmentYear: 2009 });
}

async function seedProfileChangedSinceApproval(api: TestApi, variant: number): Promise<void> {
  const row: AdvocateRow = [
    'Priya Raman',
    'Chennai',
    2015,
    ['tax'],
    'I argue tax appeals.',
    'long',
  ];
  const advocate = await submitProfile(api, row, variant);
  await api.approveAdvocate(advocate);
  await api.call('PUT /me/profile', {
    as: advocate,
    body: {
      ...buildProfile(row, variant),
      displayName: 'Priya Raman Iyer',
      practiceAreas: ['tax', 'company'],
    },
  });
}

async function seedRejectedProfile(api: TestApi, variant: number): Promise<void> {
  const { name } = TEST_LOGINS.rejectedAdvocate;
  const advocate = await submitProfile(
    api,
    [name, 'Pune', 2021, ['motor-accident'], 'I bring accident claims.'],
    variant,
  );
  const { revision } = await api.call('GET /me/profile', { as: advocate });
  await api.call('POST /editor/profiles/{accountId}/reject', {
    as: await api.getEditor(),
    params: { accountId: advocate.account.id },
    body: {
      revision,
      reason:
        "We could not find this number on the bar council's roll. Please check it, or attach your certificate.",
    },
  });
}

/** Creates a draft, a rejected profile, and one pending profile for each case that a review shows. */
export async function seedUnlistedAdvocates(api: TestApi): Promise<void> {
  await registerAccount(api, TEST_LOGINS.newAdvocate.name, 'advocate');
  const seeders = [
    seedProfileWithCertificate,
    seedProfileWithDuplicateNumber,
    seedProfileWithYearMismatch,
    seedProfileChangedSinceApproval,
    seedRejectedProfile,
  ];
  for (const [index, seedProfile] of seeders.entries()) {
    await seedProfile(api, LISTED_ADVOCATES.length + 1 + index);
  }
}
