import type { BodyOf } from '../../../src/services/api/types';

type ProfileFields = Required<BodyOf<'PUT /me/profile'>>;

interface City extends Pick<ProfileFields, 'state' | 'languages' | 'courts'> {
  /** What precedes the serial number in an enrolment number of the city's bar council. */
  enrolmentPrefix: string;
}

export const CITIES = {
  Ahmedabad: {
    state: 'gujarat',
    languages: ['gu', 'hi', 'en'],
    courts: ['Gujarat High Court', 'City Civil Court, Ahmedabad'],
    enrolmentPrefix: 'G/',
  },
  Bengaluru: {
    state: 'karnataka',
    languages: ['kn', 'en', 'hi'],
    courts: ['Karnataka High Court', 'City Civil Court, Bengaluru'],
    enrolmentPrefix: 'KAR/',
  },
  Bhopal: {
    state: 'madhya-pradesh',
    languages: ['hi', 'en'],
    courts: ['District Court, Bhopal'],
    enrolmentPrefix: 'MP/',
  },
  Chandigarh: {
    state: 'chandigarh',
    languages: ['pa', 'hi', 'en'],
    courts: ['Punjab and Haryana High Court', 'District Court, Chandigarh'],
    enrolmentPrefix: 'P/',
  },
  Chennai: {
    state: 'tamil-nadu',
    languages: ['ta', 'en'],
    courts: ['Madras High Court', 'City Civil Court, Chennai'],
    enrolmentPrefix: 'Ms.',
  },
  Delhi: {
    state: 'delhi',
    languages: ['hi', 'en'],
    courts: ['Delhi High Court', 'Saket District Court', 'Tis Hazari Courts'],
    enrolmentPrefix: 'D/',
  },
  Guwahati: {
    state: 'assam',
    languages: ['as', 'hi', 'en'],
    courts: ['Gauhati High Court'],
    enrolmentPrefix: 'AS/',
  },
  Hyderabad: {
    state: 'telangana',
    languages: ['te', 'ur', 'en'],
    courts: ['Telangana High Court', 'City Civil Court, Hyderabad'],
    enrolmentPrefix: 'TS/',
  },
  Jaipur: {
    state: 'rajasthan',
    languages: ['hi', 'raj', 'en'],
    courts: ['Rajasthan High Court', 'District Court, Jaipur'],
    enrolmentPrefix: 'R/',
  },
  Kochi: {
    state: 'kerala',
    languages: ['ml', 'en'],
    courts: ['Kerala High Court', 'District Court, Ernakulam'],
    enrolmentPrefix: 'K/',
  },
  Kolkata: {
    state: 'west-bengal',
    languages: ['bn', 'hi', 'en'],
    courts: ['Calcutta High Court', 'Alipore District Court'],
    enrolmentPrefix: 'WB/',
  },
  Lucknow: {
    state: 'uttar-pradesh',
    languages: ['hi', 'ur', 'en'],
    courts: ['Allahabad High Court, Lucknow Bench', 'District Court, Lucknow'],
    enrolmentPrefix: 'UP0',
  },
  Mumbai: {
    state: 'maharashtra',
    languages: ['mr', 'hi', 'en'],
    courts: ['Bombay High Court', 'City Civil Court, Mumbai'],
    enrolmentPrefix: 'MAH/',
  },
  Patna: {
    state: 'bihar',
    languages: ['hi', 'bho', 'en'],
    courts: ['Patna High Court', 'Civil Court, Patna'],
    enrolmentPrefix: 'BR/',
  },
  Pune: {
    state: 'maharashtra',
    languages: ['mr', 'hi', 'en'],
    courts: ['District Court, Pune', 'Bombay High Court'],
    enrolmentPrefix: 'MAH/',
  },
} satisfies Record<string, City>;
