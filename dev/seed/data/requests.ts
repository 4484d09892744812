import type { BodyOf, ItemOf } from '../../../src/services/api/types';
import { TEST_LOGINS } from '../logins';

export interface SampleRequest {
  userName: string;
  advocateName: string;
  fields: Omit<BodyOf<'POST /requests'>, 'advocateId'>;
  status: ItemOf<'GET /requests/mine'>['status'];
  declineNote?: string;
  /** The last sender's trailing messages stay unread. */
  messages?: [sender: 'user' | 'advocate', text: string][];
  advocateReport?: BodyOf<'POST /requests/{id}/report'>;
}

const testUserName = TEST_LOGINS.user.name;
const testAdvocateName = TEST_LOGINS.advocate.name;

/** Oldest first. */
export const SAMPLE_REQUESTS: SampleRequest[] = [
  {
    userName: testUserName,
    advocateName: 'Gaurav Jain',
    fields: {
      subject: 'Refrigerator failed within warranty',
      message:
        'My new refrigerator stopped cooling in a month, and the service centre keeps closing my complaint.',
      preferredMethod: 'email',
      practiceArea: 'consumer',
    },
    status: 'withdrawn',
  },
  {
    userName: 'Vinod Taneja',
    advocateName: testAdvocateName,
    fields: {
      subject: 'Get more clients every month',
      message:
        'We can send you fifty clients a month for a small joining fee. Reply today to book your place.',
      preferredMethod: 'email',
    },
    status: 'declined',
    advocateReport: {
      reason: 'spam',
      details: 'This is an advertisement, not a request for help.',
    },
  },
  {
    userName: testUserName,
    advocateName: 'Rohan Deshpande',
    fields: {
      subject: 'Society is not repairing a terrace leak',
      message:
        "Water has leaked into my parents' top-floor flat for two monsoons, and the committee does not reply.",
      preferredMethod: 'email',
      practiceArea: 'real-estate',
    },
    status: 'declined',
    declineNote: 'I am in a long trial and cannot give this the time that it needs. I am sorry.',
  },
  {
    userName: 'Joseph Mathew',
    advocateName: testAdvocateName,
    fields: {
      subject: 'Rent increase in the middle of the term',
      message: 'My landlord wants 20% more rent although our agreement has five months left.',
      preferredMethod: 'in_app',
      practiceArea: 'rent-tenancy',
    },
    status: 'withdrawn',
  },
  {
    userName: 'Sunita Jadhav',
    advocateName: testAdvocateName,
    fields: {
      subject: 'Checking papers before buying a flat',
      message:
        'We plan to buy a resale flat in Kothrud and would like the title checked before we pay.',
      preferredMethod: 'phone',
      phone: '+919876543210',
      practiceArea: 'property',
    },
    status: 'accepted',
    messages: [
      ['advocate', 'Please ask the seller for the earlier sale deeds and the share certificate.'],
      ['user', 'I have both now. May I bring them on Saturday morning?'],
    ],
  },
  {
    userName: testUserName,
    advocateName: 'Anjali Gokhale',
    fields: {
      subject: 'A will for my mother',
      message: 'My mother wants to make a will for her flat and savings. She cannot travel far.',
      preferredMethod: 'phone',
      phone: '+919876543210',
      practiceArea: 'wills-succession',
    },
    status: 'read',
  },
  {
    userName: 'Ramesh Gupta',
    advocateName: testAdvocateName,
    fields: {
      subject: 'किरायेदार दुकान खाली नहीं कर रहा',
      message:
        'किरायानामा छह महीने पहले खत्म हो गया। किरायेदार न किराया दे रहा है, न दुकान खाली कर रहा है।',
      preferredMethod: 'in_app',
      practiceArea: 'rent-tenancy',
    },
    status: 'read',
  },
  {
    userName: testUserName,
    advocateName: 'Tejas Pawar',
    fields: {
      subject: 'Two months of salary unpaid',
      message:
        'I resigned and served my notice period, but my last two months of salary have not been paid.',
      preferredMethod: 'in_app',
      practiceArea: 'labour-employment',
    },
    status: 'sent',
  },
  {
    userName: 'Arif Khan',
    advocateName: testAdvocateName,
    fields: {
      subject: "A customer's cheque has bounced",
      message:
        'A cheque for ₹1,80,000 came back last week marked "funds insufficient". I have not sent a notice yet.',
      preferredMethod: 'phone',
      phone: '+919876543210',
      practiceArea: 'cheque-dishonour',
    },
    status: 'sent',
  },
  {
    userName: testUserName,
    advocateName: testAdvocateName,
    fields: {
      subject: 'Landlord has kept my deposit',
      message:
        'I moved out of a rented flat two months ago, and the owner has not returned my deposit of ₹60,000.',
      preferredMethod: 'in_app',
      practiceArea: 'rent-tenancy',
    },
    status: 'accepted',
    messages: [
      ['advocate', 'Hello Asha. Do you have the rent agreement and proof of the deposit?'],
      ['user', 'Yes. The agreement is registered, and I paid by bank transfer.'],
      ['user', 'He now says that the whole amount went on painting.'],
      [
        'advocate',
        'Please ask him in writing for the bills. If he sends none, the next step is a notice.',
      ],
      ['advocate', 'Could you come to my chamber on Thursday at 5 pm with the papers?'],
    ],
  },
];
