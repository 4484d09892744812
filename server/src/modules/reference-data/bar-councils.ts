import type { ReferenceEntry } from './reference-entry.js';

/** State Bar Councils, labelled by the territory that each one covers. */
export const BAR_COUNCILS = [
  { id: 'andhra-pradesh', label: { en: 'Andhra Pradesh', hi: 'आंध्र प्रदेश' } },
  {
    id: 'assam',
    label: {
      en: 'Assam, Nagaland, Mizoram, Arunachal Pradesh and Sikkim',
      hi: 'असम, नागालैंड, मिज़ोरम, अरुणाचल प्रदेश और सिक्किम',
    },
  },
  { id: 'bihar', label: { en: 'Bihar', hi: 'बिहार' } },
  { id: 'chhattisgarh', label: { en: 'Chhattisgarh', hi: 'छत्तीसगढ़' } },
  { id: 'delhi', label: { en: 'Delhi', hi: 'दिल्ली' } },
  { id: 'gujarat', label: { en: 'Gujarat', hi: 'गुजरात' } },
  { id: 'himachal-pradesh', label: { en: 'Himachal Pradesh', hi: 'हिमाचल प्रदेश' } },
  { id: 'jammu-kashmir', label: { en: 'Jammu and Kashmir and Ladakh', hi: 'जम्मू-कश्मीर और लद्दाख' } },
  { id: 'jharkhand', label: { en: 'Jharkhand', hi: 'झारखंड' } },
  { id: 'karnataka', label: { en: 'Karnataka', hi: 'कर्नाटक' } },
  { id: 'kerala', label: { en: 'Kerala', hi: 'केरल' } },
  { id: 'madhya-pradesh', label: { en: 'Madhya Pradesh', hi: 'मध्य प्रदेश' } },
  { id: 'maharashtra-goa', label: { en: 'Maharashtra and Goa', hi: 'महाराष्ट्र और गोवा' } },
  { id: 'manipur', label: { en: 'Manipur', hi: 'मणिपुर' } },
  { id: 'meghalaya', label: { en: 'Meghalaya', hi: 'मेघालय' } },
  { id: 'odisha', label: { en: 'Odisha', hi: 'ओडिशा' } },
  { id: 'punjab-haryana', label: { en: 'Punjab and Haryana', hi: 'पंजाब और हरियाणा' } },
  { id: 'rajasthan', label: { en: 'Rajasthan', hi: 'राजस्थान' } },
  {
    id: 'tamil-nadu-puducherry',
    label: { en: 'Tamil Nadu and Puducherry', hi: 'तमिलनाडु और पुडुचेरी' },
  },
  { id: 'telangana', label: { en: 'Telangana', hi: 'तेलंगाना' } },
  { id: 'tripura', label: { en: 'Tripura', hi: 'त्रिपुरा' } },
  { id: 'uttar-pradesh', label: { en: 'Uttar Pradesh', hi: 'उत्तर प्रदेश' } },
  { id: 'uttarakhand', label: { en: 'Uttarakhand', hi: 'उत्तराखंड' } },
  { id: 'west-bengal', label: { en: 'West Bengal', hi: 'पश्चिम बंगाल' } },
] as const satisfies readonly ReferenceEntry[];

export type BarCouncilId = (typeof BAR_COUNCILS)[number]['id'];

export const BAR_COUNCIL_IDS: BarCouncilId[] = BAR_COUNCILS.map(({ id }) => id);
