import type { BarCouncilId } from './bar-councils.js';
import type { ReferenceEntry } from './reference-entry.js';

/** States and union territories, each with the bar council that enrols its advocates. */
export const STATES = [
  {
    id: 'andaman-nicobar',
    label: { en: 'Andaman and Nicobar Islands', hi: 'अंडमान और निकोबार' },
    barCouncil: 'west-bengal',
  },
  {
    id: 'andhra-pradesh',
    label: { en: 'Andhra Pradesh', hi: 'आंध्र प्रदेश' },
    barCouncil: 'andhra-pradesh',
  },
  {
    id: 'arunachal-pradesh',
    label: { en: 'Arunachal Pradesh', hi: 'अरुणाचल प्रदेश' },
    barCouncil: 'assam',
  },
  { id: 'assam', label: { en: 'Assam', hi: 'असम' }, barCouncil: 'assam' },
  { id: 'bihar', label: { en: 'Bihar', hi: 'बिहार' }, barCouncil: 'bihar' },
  { id: 'chandigarh', label: { en: 'Chandigarh', hi: 'चंडीगढ़' }, barCouncil: 'punjab-haryana' },
  { id: 'chhattisgarh', label: { en: 'Chhattisgarh', hi: 'छत्तीसगढ़' }, barCouncil: 'chhattisgarh' },
  {
    id: 'dadra-nagar-haveli-daman-diu',
    label: {
      en: 'Dadra and Nagar Haveli and Daman and Diu',
      hi: 'दादरा और नगर हवेली और दमन और दीव',
    },
    barCouncil: 'maharashtra-goa',
  },
  { id: 'delhi', label: { en: 'Delhi', hi: 'दिल्ली' }, barCouncil: 'delhi' },
  { id: 'goa', label: { en: 'Goa', hi: 'गोवा' }, barCouncil: 'maharashtra-goa' },
  { id: 'gujarat', label: { en: 'Gujarat', hi: 'गुजरात' }, barCouncil: 'gujarat' },
  { id: 'haryana', label: { en: 'Haryana', hi: 'हरियाणा' }, barCouncil: 'punjab-haryana' },
  {
    id: 'himachal-pradesh',
    label: { en: 'Himachal Pradesh', hi: 'हिमाचल प्रदेश' },
    barCouncil: 'himachal-pradesh',
  },
  {
    id: 'jammu-kashmir',
    label: { en: 'Jammu and Kashmir', hi: 'जम्मू-कश्मीर' },
    barCouncil: 'jammu-kashmir',
  },
  { id: 'jharkhand', label: { en: 'Jharkhand', hi: 'झारखंड' }, barCouncil: 'jharkhand' },
  { id: 'karnataka', label: { en: 'Karnataka', hi: 'कर्नाटक' }, barCouncil: 'karnataka' },
  { id: 'kerala', label: { en: 'Kerala', hi: 'केरल' }, barCouncil: 'kerala' },
  { id: 'ladakh', label: { en: 'Ladakh', hi: 'लद्दाख' }, barCouncil: 'jammu-kashmir' },
  { id: 'lakshadweep', label: { en: 'Lakshadweep', hi: 'लक्षद्वीप' }, barCouncil: 'kerala' },
  {
    id: 'madhya-pradesh',
    label: { en: 'Madhya Pradesh', hi: 'मध्य प्रदेश' },
    barCouncil: 'madhya-pradesh',
  },
  {
    id: 'maharashtra',
    label: { en: 'Maharashtra', hi: 'महाराष्ट्र' },
    barCouncil: 'maharashtra-goa',
  },
  { id: 'manipur', label: { en: 'Manipur', hi: 'मणिपुर' }, barCouncil: 'manipur' },
  { id: 'meghalaya', label: { en: 'Meghalaya', hi: 'मेघालय' }, barCouncil: 'meghalaya' },
  { id: 'mizoram', label: { en: 'Mizoram', hi: 'मिज़ोरम' }, barCouncil: 'assam' },
  { id: 'nagaland', label: { en: 'Nagaland', hi: 'नागालैंड' }, barCouncil: 'assam' },
  { id: 'odisha', label: { en: 'Odisha', hi: 'ओडिशा' }, barCouncil: 'odisha' },
  {
    id: 'puducherry',
    label: { en: 'Puducherry', hi: 'पुडुचेरी' },
    barCouncil: 'tamil-nadu-puducherry',
  },
  { id: 'punjab', label: { en: 'Punjab', hi: 'पंजाब' }, barCouncil: 'punjab-haryana' },
  { id: 'rajasthan', label: { en: 'Rajasthan', hi: 'राजस्थान' }, barCouncil: 'rajasthan' },
  { id: 'sikkim', label: { en: 'Sikkim', hi: 'सिक्किम' }, barCouncil: 'assam' },
  {
    id: 'tamil-nadu',
    label: { en: 'Tamil Nadu', hi: 'तमिलनाडु' },
    barCouncil: 'tamil-nadu-puducherry',
  },
  { id: 'telangana', label: { en: 'Telangana', hi: 'तेलंगाना' }, barCouncil: 'telangana' },
  { id: 'tripura', label: { en: 'Tripura', hi: 'त्रिपुरा' }, barCouncil: 'tripura' },
  {
    id: 'uttar-pradesh',
    label: { en: 'Uttar Pradesh', hi: 'उत्तर प्रदेश' },
    barCouncil: 'uttar-pradesh',
  },
  { id: 'uttarakhand', label: { en: 'Uttarakhand', hi: 'उत्तराखंड' }, barCouncil: 'uttarakhand' },
  { id: 'west-bengal', label: { en: 'West Bengal', hi: 'पश्चिम बंगाल' }, barCouncil: 'west-bengal' },
] as const satisfies readonly (ReferenceEntry & { barCouncil: BarCouncilId })[];

export type StateId = (typeof STATES)[number]['id'];

export const STATE_IDS: StateId[] = STATES.map(({ id }) => id);
