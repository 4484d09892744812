import type { GuideTranslation } from '../types.js';
import { bailTranslation } from './bail.js';
import { bouncedChequeTranslation } from './bounced-cheque.js';
import { builderDelayTranslation } from './builder-delay.js';
import { consumerComplaintTranslation } from './consumer-complaint.js';
import { divorceAndMaintenanceTranslation } from './divorce-and-maintenance.js';
import { domesticViolenceTranslation } from './domestic-violence.js';
import { firAndArrestTranslation } from './fir-and-arrest.js';
import { inheritanceTranslation } from './inheritance.js';
import { onlineFraudTranslation } from './online-fraud.js';
import { rightToInformationTranslation } from './right-to-information.js';
import { securityDepositTranslation } from './security-deposit.js';
import { unpaidSalaryTranslation } from './unpaid-salary.js';

export const GUIDE_TRANSLATIONS: GuideTranslation[] = [
  bouncedChequeTranslation,
  securityDepositTranslation,
  divorceAndMaintenanceTranslation,
  domesticViolenceTranslation,
  firAndArrestTranslation,
  bailTranslation,
  consumerComplaintTranslation,
  unpaidSalaryTranslation,
  builderDelayTranslation,
  onlineFraudTranslation,
  rightToInformationTranslation,
  inheritanceTranslation,
];
