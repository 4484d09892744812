import { BUSINESS_TERMS } from './business.js';
import { CIVIL_TERMS } from './civil.js';
import { CONSUMER_TERMS } from './consumer.js';
import { CRIME_TERMS } from './crime.js';
import { EMPLOYMENT_TERMS } from './employment.js';
import { FAMILY_TERMS } from './family.js';
import { FINANCE_TERMS } from './finance.js';
import { HOUSING_TERMS } from './housing.js';
import { PROPERTY_TERMS } from './property.js';
import { PUBLIC_LAW_TERMS } from './public-law.js';
import type { Topic, WeightedTerms } from './types.js';
import { VIOLENCE_TERMS } from './violence.js';

/** Of two areas with equal scores, the earlier one is suggested first. */
export const TERMS_BY_TOPIC: Record<Topic, WeightedTerms> = {
  ...FAMILY_TERMS,
  ...HOUSING_TERMS,
  ...FINANCE_TERMS,
  ...EMPLOYMENT_TERMS,
  ...CRIME_TERMS,
  ...PROPERTY_TERMS,
  ...CONSUMER_TERMS,
  ...BUSINESS_TERMS,
  ...CIVIL_TERMS,
  ...PUBLIC_LAW_TERMS,
  ...VIOLENCE_TERMS,
};
