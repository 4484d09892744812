// The in-memory API imports this file, and Metro resolves only the `.ts` name.
import { parseEnrolmentPrefix } from '../../shared/enrolment-number.ts';
import type { BarCouncilId } from '../reference-data/bar-councils.js';
import type { ProfileFields } from './schemas.js';

type Enrolment = Pick<ProfileFields, 'barCouncil' | 'enrolmentNo'>;

/** Keys are results of `parseEnrolmentPrefix`. The list is model-written and incomplete. */
const COUNCILS_BY_PREFIX: Record<string, BarCouncilId> = {
  AP: 'andhra-pradesh',
  BR: 'bihar',
  CG: 'chhattisgarh',
  D: 'delhi',
  G: 'gujarat',
  GUJ: 'gujarat',
  HIM: 'himachal-pradesh',
  HP: 'himachal-pradesh',
  JK: 'jammu-kashmir',
  JH: 'jharkhand',
  KAR: 'karnataka',
  K: 'kerala',
  MP: 'madhya-pradesh',
  एमपी: 'madhya-pradesh',
  मप्र: 'madhya-pradesh',
  MAH: 'maharashtra-goa',
  MH: 'maharashtra-goa',
  O: 'odisha',
  P: 'punjab-haryana',
  PH: 'punjab-haryana',
  R: 'rajasthan',
  RAJ: 'rajasthan',
  MS: 'tamil-nadu-puducherry',
  TN: 'tamil-nadu-puducherry',
  TG: 'telangana',
  TS: 'telangana',
  UP: 'uttar-pradesh',
  यूपी: 'uttar-pradesh',
  उप्र: 'uttar-pradesh',
  UA: 'uttarakhand',
  UK: 'uttarakhand',
  F: 'west-bengal',
  WB: 'west-bengal',
};

/** Returns the council that the prefix of `enrolmentNo` names, unless that is `barCouncil`. */
export function findConflictingBarCouncil({
  barCouncil,
  enrolmentNo,
}: Enrolment): BarCouncilId | null {
  const prefixCouncil = COUNCILS_BY_PREFIX[parseEnrolmentPrefix(enrolmentNo)] ?? null;
  return prefixCouncil === barCouncil ? null : prefixCouncil;
}

/** Lists `barCouncil` and the prefix's council. An unknown prefix identifies its council itself. */
function listIssuers({ barCouncil, enrolmentNo }: Enrolment): string[] {
  const prefix = parseEnrolmentPrefix(enrolmentNo);
  return [barCouncil ?? '', COUNCILS_BY_PREFIX[prefix] ?? prefix].filter(Boolean);
}

/** True if one council may have issued both numbers, by their `barCouncil` or by their prefixes. */
export function hasCommonIssuer(first: Enrolment, second: Enrolment): boolean {
  return listIssuers(first).some((issuer) => listIssuers(second).includes(issuer));
}
