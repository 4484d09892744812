import type { WeightedTerms } from '../types.js';

export const ARBITRATION_MEDIATION_TERMS: WeightedTerms = {
  decisive: `
    aapsi samjhauta, adr, arbitation, arbitral, arbitrater, arbitration, arbitrator, bich bachav,
    bina adalat, bina case, bina court, bina kachehri, bina mukadma, conciliation, conciliator,
    court bahar, court kachehri nahi, diac, dispute resolution, emergency arbitrator, madhyasth,
    madhyastha, madhyasthata, mcia, mediation centre, neutral person, neutral third party, odr,
    panch faisla, panchon, permanent lok adalat, pre litigation, presolv360, private judge,
    seat of arbitration, section 11 petition, section 34 petition, section 37 appeal, siac,
    statement of claim, sulah kendra, sulahnama, without filing case, without going to court,
    अदालत बाहर, आपसी समझौता, आर्बिट्रल, आर्बिट्रेटर, आर्बिट्रेशन, कोर्ट कचहरी नहीं, कोर्ट बाहर,
    पंच फैसला, पंचाट, पंचायती फैसला, पंचों, बिना अदालत, बिना कचहरी, बिना केस, बिना कोर्ट,
    बिना मुकदमा, बीच बचाव, मध्यस्थ, मध्यस्थता, मीडिएशन, मेडिएशन, सुलह केंद्र, सुलहनामा`,
  strong: `
    amicable, amicably, consent terms, court nahi ja, lok adalat, lok adalath, lokadalat,
    mediation, mediator, mutual settlement, not want court, not want litigation,
    not want to go to court, out of court, outside court, settlement agreement, settlement talks,
    sulah, without court, कोर्ट नहीं जा, लोक अदालत, लोकअदालत, सुलह`,
  moderate: `
    avoid court, avoid litigation, award, compromise, dono paksh, mediate, middle ground,
    negotiation, neutral, nipta, niptara, rajinama, retired judge, samjhauta, samjhota, suljha,
    umpire, without litigation, अवार्ड, दोनों पक्ष, निपटा, निपटारा, राजीनामा, समझौता, सुलझा`,
  weak: `
    aapsi, baatchit, both parties, negotiate, panch, peacefully, razi, resolve, samadhan, settle,
    settlement, आपसी, पंच, बातचीत, राजी, समाधान`,
  situations: [
    [
      `arbitral, arbitration, arbitrator`,
      `
        agreement, appoint, award, challenge, clause, contract, council, fees, hearing, invoke,
        notice, proceedings, referred, seat, send, set aside, started`,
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
    [
      `appoint, appointed, niyukt, नियुक्त`,
      `neutral, retired judge, umpire`,
      `decide, dispute, faisla, vivad, फैसला, विवाद`,
    ],
    [
      `biradari, elders, panch, panchayat, पंच, पंचायत, बिरादरी`,
      `decided, faisla, samjhauta, settled, फैसला, समझौता`,
    ],
  ],
};
