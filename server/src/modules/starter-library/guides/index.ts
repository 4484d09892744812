import { bailGuide } from './bail.js';
import { bouncedChequeGuide } from './bounced-cheque.js';
import { builderDelayGuide } from './builder-delay.js';
import { consumerComplaintGuide } from './consumer-complaint.js';
import { divorceAndMaintenanceGuide } from './divorce-and-maintenance.js';
import { domesticViolenceGuide } from './domestic-violence.js';
import { firAndArrestGuide } from './fir-and-arrest.js';
import { inheritanceGuide } from './inheritance.js';
import { onlineFraudGuide } from './online-fraud.js';
import { rightToInformationGuide } from './right-to-information.js';
import { securityDepositGuide } from './security-deposit.js';
import { unpaidSalaryGuide } from './unpaid-salary.js';
import type { GuideDefinition } from './types.js';

export const STARTER_GUIDES: GuideDefinition[] = [
  bouncedChequeGuide,
  securityDepositGuide,
  divorceAndMaintenanceGuide,
  domesticViolenceGuide,
  firAndArrestGuide,
  bailGuide,
  consumerComplaintGuide,
  unpaidSalaryGuide,
  builderDelayGuide,
  onlineFraudGuide,
  rightToInformationGuide,
  inheritanceGuide,
];
