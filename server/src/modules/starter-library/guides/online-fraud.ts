import { policeComplaint } from '../forms/complaints.js';
import { linkSections } from './acts.js';
import type { GuideDefinition } from './types.js';

export const onlineFraudGuide: GuideDefinition = {
  title: 'Money lost to online fraud: act in the first hour',
  practiceArea: 'cyber',
  tags: ['Money', 'Police'],
  forms: [policeComplaint],
  sectionLinks: [
    ...linkSections('informationTechnology', ['66C', '66D']),
    ...linkSections('bns', ['318', '319']),
    ...linkSections('bnss', ['173']),
  ],
  bodyMarkdown: `
Call [1930](tel:1930), the national cyber fraud helpline, and then your bank. The sooner you report, the better the chance that the money can be stopped before it is withdrawn.

## First steps

1. Call [1930](tel:1930) with the amount, time and transaction number.
2. Call your bank on the number printed on your card or passbook. Have the card, UPI and net banking blocked, and note the complaint number. Follow up in writing.
3. Complete your complaint at [cybercrime.gov.in](https://cybercrime.gov.in), and save the acknowledgement.
4. Take screenshots, then remove any app that the caller made you install. Change your passwords and PINs from another device.
5. Ask the police to register an FIR. You can do so at any police station (section 173 of the Bharatiya Nagarik Suraksha Sanhita).

Do not pay anyone who offers to recover the money for a fee.

## Time limits

- Report to **both** your bank and 1930 **today**. The Reserve Bank of India's protections depend on how fast you report.
- For transactions from 1 January 2027, those protections generally need a report within **5 calendar days** of the transaction. For earlier ones, the period for full protection was **3 working days** from the bank's alert.
- For transactions from 1 January 2027, the bank must decide within **45 days** of receiving your complaint, or **60 days** if the transaction was cross-border. For earlier ones, it had up to 90 days. Its own policy may set a shorter time.
- If the bank rejects your complaint, or does not reply in time, you can go to the RBI Ombudsman. You have **90 days** from the end of the bank's time or from its last reply, whichever is later. The bank's time can be as short as 30 days, so to be safe, count from the 30th day.

## Will the bank repay you?

You should bear no loss if the bank was at fault, or if the fault lay elsewhere in the system and you reported in time. If you shared an OTP or PIN, or sent the money yourself, you may bear the loss up to the time you reported it. Ask the bank whether the compensation scheme for small frauds covers you.

## The offences

Using another person's password or identity, and cheating online by pretending to be someone else, are offences under section 66C and section 66D of the Information Technology Act. Cheating is also an offence under section 318 and section 319 of the Bharatiya Nyaya Sanhita.

## Documents to bring

- The bank statement, with the transaction numbers
- Screenshots of messages, links and profiles, and the caller's number
- The acknowledgements from the helpline, the website and the bank

## Where state law differs

The helpline and the banking rules are national. Your state's police investigate, and the steps to get frozen money released differ by state.
`,
};
