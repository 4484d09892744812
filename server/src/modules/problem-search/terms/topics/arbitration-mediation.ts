import type { WeightedTerms } from '../types.js';

export const ARBITRATION_MEDIATION_TERMS: WeightedTerms = {
  decisive: `
    adr, arbitral, arbitration, arbitrator, bich bachav, bina court, conciliation, conciliator,
    diac, dispute resolution, emergency arbitrator, madhyasthata, mcia, mediation centre,
    neutral person, neutral third party, odr, panch faisla, panchon, permanent lok adalat,
    pre litigation, seat of arbitration, siac, statement of claim, sulahnama,
    without going to court, आर्बिट्रेटर, आर्बिट्रेशन, पंच फैसला, पंचाट, पंचायती फैसला, पंचों,
    बिना कोर्ट, बीच बचाव, मध्यस्थ, मध्यस्थता, मीडिएशन, सुलहनामा`,
  strong: `
    amicable, amicably, consent terms, lok adalat, mediation, mediator, out of court,
    outside court, settlement agreement, sulah, without court, लोक अदालत, सुलह`,
  moderate: `
    avoid court, avoid litigation, award, compromise, mediate, negotiation, niptara, rajinama,
    samjhauta, samjhota, suljha, umpire, without litigation, अवार्ड, निपटारा, राजीनामा, समझौता,
    सुलझा`,
  weak: `negotiate, settle, settlement`,
  situations: [
    [
      `arbitral, arbitration, arbitrator`,
      `agreement, appoint, award, challenge, clause, contract, invoke, notice, seat, set aside`,
    ],
    [
      `award, अवार्ड`,
      `
        challenge, enforce, ex parte, execute, not paying, one sided, passed, retired judge,
        set aside`,
    ],
    [
      `nipta, resolve, samjhauta, settle, sort out, suljha, निपटा, समझौता, सुलझा`,
      `
        aapas, aapsi, amicably, baatchit, baithkar, bina court, mutually, neutral, out of court,
        outside court, peacefully, talking, talks, without court, आपस, आपसी, बातचीत, बिना कोर्ट,
        बैठकर`,
    ],
  ],
};
