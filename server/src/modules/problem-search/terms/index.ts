import { ARBITRATION_MEDIATION_TERMS } from './topics/arbitration-mediation.js';
import { BANKING_DEBT_TERMS } from './topics/banking-debt.js';
import { CHEQUE_DISHONOUR_TERMS } from './topics/cheque-dishonour.js';
import { CIVIL_TERMS } from './topics/civil.js';
import { COMPANY_TERMS } from './topics/company.js';
import { CONSTITUTIONAL_TERMS } from './topics/constitutional.js';
import { CONSUMER_TERMS } from './topics/consumer.js';
import { CONTRACT_COMMERCIAL_TERMS } from './topics/contract-commercial.js';
import { CRIMINAL_TERMS } from './topics/criminal.js';
import { CYBER_TERMS } from './topics/cyber.js';
import { DOMESTIC_VIOLENCE_TERMS } from './topics/domestic-violence.js';
import { ENVIRONMENT_TERMS } from './topics/environment.js';
import { FAMILY_TERMS } from './topics/family.js';
import { GOVERNMENT_SERVICE_TERMS } from './topics/government-service.js';
import { IMMIGRATION_TERMS } from './topics/immigration.js';
import { INSOLVENCY_TERMS } from './topics/insolvency.js';
import { INSURANCE_TERMS } from './topics/insurance.js';
import { INTELLECTUAL_PROPERTY_TERMS } from './topics/intellectual-property.js';
import { LABOUR_EMPLOYMENT_TERMS } from './topics/labour-employment.js';
import { LAND_REVENUE_TERMS } from './topics/land-revenue.js';
import { MEDICAL_NEGLIGENCE_TERMS } from './topics/medical-negligence.js';
import { MOTOR_ACCIDENT_TERMS } from './topics/motor-accident.js';
import { PROPERTY_TERMS } from './topics/property.js';
import { REAL_ESTATE_TERMS } from './topics/real-estate.js';
import { RENT_TENANCY_TERMS } from './topics/rent-tenancy.js';
import { RIGHT_TO_INFORMATION_TERMS } from './topics/right-to-information.js';
import { TAX_TERMS } from './topics/tax.js';
import { VIOLENCE_TERMS } from './topics/violence.js';
import { WILLS_SUCCESSION_TERMS } from './topics/wills-succession.js';
import type { Topic, WeightedTerms } from './types.js';

/** Of two areas with equal scores, the earlier one is suggested first. */
export const TERMS_BY_TOPIC: Record<Topic, WeightedTerms> = {
  'cheque-dishonour': CHEQUE_DISHONOUR_TERMS,
  'right-to-information': RIGHT_TO_INFORMATION_TERMS,
  insolvency: INSOLVENCY_TERMS,
  'intellectual-property': INTELLECTUAL_PROPERTY_TERMS,
  immigration: IMMIGRATION_TERMS,
  insurance: INSURANCE_TERMS,
  tax: TAX_TERMS,
  company: COMPANY_TERMS,
  'domestic-violence': DOMESTIC_VIOLENCE_TERMS,
  'real-estate': REAL_ESTATE_TERMS,
  cyber: CYBER_TERMS,
  'rent-tenancy': RENT_TENANCY_TERMS,
  'motor-accident': MOTOR_ACCIDENT_TERMS,
  'government-service': GOVERNMENT_SERVICE_TERMS,
  'wills-succession': WILLS_SUCCESSION_TERMS,
  criminal: CRIMINAL_TERMS,
  family: FAMILY_TERMS,
  environment: ENVIRONMENT_TERMS,
  constitutional: CONSTITUTIONAL_TERMS,
  'labour-employment': LABOUR_EMPLOYMENT_TERMS,
  'land-revenue': LAND_REVENUE_TERMS,
  property: PROPERTY_TERMS,
  'medical-negligence': MEDICAL_NEGLIGENCE_TERMS,
  'contract-commercial': CONTRACT_COMMERCIAL_TERMS,
  consumer: CONSUMER_TERMS,
  'banking-debt': BANKING_DEBT_TERMS,
  civil: CIVIL_TERMS,
  'arbitration-mediation': ARBITRATION_MEDIATION_TERMS,
  violence: VIOLENCE_TERMS,
};
