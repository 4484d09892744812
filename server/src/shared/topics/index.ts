import { CIVIL_TOPICS } from './civil.ts';
import { OFFENCE_TOPICS } from './offences.ts';
import { PROCEDURE_TOPICS } from './procedure.ts';

export const TOPICS = [...OFFENCE_TOPICS, ...PROCEDURE_TOPICS, ...CIVIL_TOPICS];
