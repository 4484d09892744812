import type { ReferenceEntry } from './reference-entry.js';

/** Languages in which an advocate can work, by ISO 639 code. */
export const SPOKEN_LANGUAGES = [
  { id: 'en', label: { en: 'English', hi: 'अंग्रेज़ी' } },
  { id: 'hi', label: { en: 'Hindi', hi: 'हिन्दी' } },
  { id: 'as', label: { en: 'Assamese', hi: 'असमिया' } },
  { id: 'bn', label: { en: 'Bengali', hi: 'बांग्ला' } },
  { id: 'bho', label: { en: 'Bhojpuri', hi: 'भोजपुरी' } },
  { id: 'brx', label: { en: 'Bodo', hi: 'बोडो' } },
  { id: 'hne', label: { en: 'Chhattisgarhi', hi: 'छत्तीसगढ़ी' } },
  { id: 'doi', label: { en: 'Dogri', hi: 'डोगरी' } },
  { id: 'gu', label: { en: 'Gujarati', hi: 'गुजराती' } },
  { id: 'kn', label: { en: 'Kannada', hi: 'कन्नड़' } },
  { id: 'ks', label: { en: 'Kashmiri', hi: 'कश्मीरी' } },
  { id: 'kha', label: { en: 'Khasi', hi: 'खासी' } },
  { id: 'kok', label: { en: 'Konkani', hi: 'कोंकणी' } },
  { id: 'mai', label: { en: 'Maithili', hi: 'मैथिली' } },
  { id: 'ml', label: { en: 'Malayalam', hi: 'मलयालम' } },
  { id: 'mni', label: { en: 'Manipuri', hi: 'मणिपुरी' } },
  { id: 'mr', label: { en: 'Marathi', hi: 'मराठी' } },
  { id: 'lus', label: { en: 'Mizo', hi: 'मिज़ो' } },
  { id: 'ne', label: { en: 'Nepali', hi: 'नेपाली' } },
  { id: 'or', label: { en: 'Odia', hi: 'ओड़िया' } },
  { id: 'pa', label: { en: 'Punjabi', hi: 'पंजाबी' } },
  { id: 'raj', label: { en: 'Rajasthani', hi: 'राजस्थानी' } },
  { id: 'sa', label: { en: 'Sanskrit', hi: 'संस्कृत' } },
  { id: 'sat', label: { en: 'Santali', hi: 'संथाली' } },
  { id: 'sd', label: { en: 'Sindhi', hi: 'सिंधी' } },
  { id: 'ta', label: { en: 'Tamil', hi: 'तमिल' } },
  { id: 'te', label: { en: 'Telugu', hi: 'तेलुगु' } },
  { id: 'tcy', label: { en: 'Tulu', hi: 'तुलु' } },
  { id: 'ur', label: { en: 'Urdu', hi: 'उर्दू' } },
] as const satisfies readonly ReferenceEntry[];

export type SpokenLanguageId = (typeof SPOKEN_LANGUAGES)[number]['id'];

export const SPOKEN_LANGUAGE_IDS: SpokenLanguageId[] = SPOKEN_LANGUAGES.map(({ id }) => id);
