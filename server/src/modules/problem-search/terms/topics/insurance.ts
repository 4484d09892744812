import { DEATH } from '../concepts/actions.js';
import { VEHICLE } from '../concepts/things.js';
import { NEGATION } from '../concepts/wrongs.js';
import type { WeightedTerms } from '../types.js';

export const INSURANCE_TERMS: WeightedTerms = {
  decisive: `
    accidental cover, acko, ayushman, bajaj allianz, bima bharosa, bima lokpal, care health,
    cashless, claim denied, claim intimation, claim pass, claim reject, claim rejected,
    claim settlement, critical illness, death claim, discharge voucher, endowment plan,
    fasal bima, free look, go digit, group cover, hdfc ergo, health insurance, icici lombard, idv,
    insurance claim, insurance company, insurance ombudsman, insured, insurer, irda, irdai,
    max life, medi assist, mediclaim, money back policy, new india assurance, niva bupa,
    no claim bonus, oriental insurance, own damage, pmfby, pmjjby, policy holder, policy ka paisa,
    policybazaar, policyholder, postal life, pre existing, preexisting, repudiated,
    room rent capping, room rent limit, sbi life, star health, sub limit, sum assured,
    surrender value, tata aig, term insurance, term plan, top up plan, total loss, tpa, ulip,
    zero dep, आयुष्मान, कैशलेस, टर्म प्लान, फसल बीमा, बीमा कंपनी, बीमा लोकपाल, बीमाधारक, बीमित,
    मेडिक्लेम`,
  strong: `
    bima, claim form, insurance, lic, life insurance, premium, survey report, इंश्योरेंस, एलआईसी,
    क्लेम, पॉलिसी, प्रीमियम, बीमा`,
  moderate: `
    annuity, co pay, coverage, deductible, depreciation, endowment, exclusion, lapsed, maturity,
    network hospital, not covered, policy, reimburse, reimbursement, surveyor, underwriter,
    waiting period, इंश्योरेन्स, इन्शुरन्स, मैच्योरिटी, सर्वेयर`,
  weak: `claim, cover, nominee, ombudsman`,
  situations: [
    [
      `
        bima, health insurance, insurance, insurance claim, insurance company, insurer, lic,
        life insurance, mediclaim, policy, premium, term plan, एलआईसी, पॉलिसी, प्रीमियम, बीमा`,
      `${NEGATION}, claim, lapsed, mis sold, missold, settle, surrender, क्लेम, खारिज, दावा`,
    ],
    [
      `claim, क्लेम`,
      `
        ${VEHICLE}, diabetes, disclosed, disease, fire, flood, hospital, surgery, surveyor,
        अस्पताल`,
      `${NEGATION}, खारिज`,
    ],
    [
      `bima, cover, insurance, बीमा`,
      `${DEATH}, ${VEHICLE}, crop, fire, hospital, lapsed, steal, फसल`,
    ],
    [
      `policy, पॉलिसी`,
      `agent, bank, bond, cover, maturity, nominee, premium, sell, surrender, एजेंट`,
    ],
    [`surveyor, सर्वेयर`, `assessed, burnt, damage, fire, flood, loss, valued, नुकसान`],
    [
      `admitted, bill, hospital, surgery, treatment`,
      `company says, not covered, not disclosed, reimburse, reimbursement`,
    ],
    [
      `claim, क्लेम`,
      `aag, accident, chori, fire, steal, theft, आग, चोरी`,
      `${VEHICLE}, godown, shop, दुकान`,
    ],
  ],
};
