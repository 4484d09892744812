import type { ReferenceEntry } from './reference-entry.js';

export const PRACTICE_AREAS = [
  { id: 'family', label: { en: 'Family', hi: 'पारिवारिक मामले' } },
  { id: 'domestic-violence', label: { en: 'Domestic violence', hi: 'घरेलू हिंसा' } },
  { id: 'criminal', label: { en: 'Criminal', hi: 'आपराधिक मामले' } },
  { id: 'cheque-dishonour', label: { en: 'Cheque bounce', hi: 'चेक बाउंस' } },
  { id: 'cyber', label: { en: 'Cyber crime', hi: 'साइबर अपराध' } },
  { id: 'property', label: { en: 'Property', hi: 'संपत्ति' } },
  { id: 'rent-tenancy', label: { en: 'Rent and tenancy', hi: 'किरायेदारी' } },
  { id: 'real-estate', label: { en: 'Builders and societies', hi: 'बिल्डर और सोसाइटी' } },
  { id: 'land-revenue', label: { en: 'Land and revenue', hi: 'ज़मीन और राजस्व' } },
  { id: 'wills-succession', label: { en: 'Wills and inheritance', hi: 'वसीयत और विरासत' } },
  { id: 'consumer', label: { en: 'Consumer', hi: 'उपभोक्ता' } },
  { id: 'medical-negligence', label: { en: 'Medical negligence', hi: 'इलाज में लापरवाही' } },
  { id: 'motor-accident', label: { en: 'Motor accident', hi: 'सड़क दुर्घटना' } },
  { id: 'insurance', label: { en: 'Insurance', hi: 'बीमा' } },
  { id: 'banking-debt', label: { en: 'Banking and loans', hi: 'बैंक और कर्ज़' } },
  { id: 'labour-employment', label: { en: 'Labour and jobs', hi: 'नौकरी और मज़दूरी' } },
  { id: 'government-service', label: { en: 'Government service', hi: 'सरकारी नौकरी' } },
  { id: 'civil', label: { en: 'Civil', hi: 'दीवानी मामले' } },
  { id: 'contract-commercial', label: { en: 'Business contracts', hi: 'कारोबार और अनुबंध' } },
  { id: 'company', label: { en: 'Company', hi: 'कंपनी' } },
  { id: 'insolvency', label: { en: 'Insolvency', hi: 'दिवालियापन' } },
  { id: 'tax', label: { en: 'Tax', hi: 'टैक्स' } },
  {
    id: 'intellectual-property',
    label: { en: 'Intellectual property', hi: 'ट्रेडमार्क और कॉपीराइट' },
  },
  { id: 'arbitration-mediation', label: { en: 'Arbitration, mediation', hi: 'मध्यस्थता और सुलह' } },
  { id: 'constitutional', label: { en: 'Constitutional', hi: 'संवैधानिक मामले' } },
  { id: 'right-to-information', label: { en: 'RTI', hi: 'सूचना का अधिकार' } },
  { id: 'immigration', label: { en: 'Immigration', hi: 'वीज़ा और नागरिकता' } },
  { id: 'environment', label: { en: 'Environment', hi: 'पर्यावरण' } },
] as const satisfies readonly ReferenceEntry[];

export type PracticeAreaId = (typeof PRACTICE_AREAS)[number]['id'];

export const PRACTICE_AREA_IDS: PracticeAreaId[] = PRACTICE_AREAS.map(({ id }) => id);
