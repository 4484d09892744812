/** Maps each tag of an English guide to the tag of its Hindi translation. */
export const HINDI_TAGS = {
  Consumer: 'उपभोक्ता',
  Family: 'परिवार',
  Government: 'सरकार',
  Home: 'घर',
  Money: 'पैसा',
  Police: 'पुलिस',
  Safety: 'सुरक्षा',
  Work: 'नौकरी',
};

export type GuideTag = keyof typeof HINDI_TAGS;
