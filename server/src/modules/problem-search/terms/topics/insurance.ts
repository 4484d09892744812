import { DEATH } from '../concepts/actions.js';
import { ILLNESS, VEHICLE } from '../concepts/things.js';
import { NEGATION, NOT_RETURNING } from '../concepts/wrongs.js';
import type { WeightedTerms } from '../types.js';

export const INSURANCE_TERMS: WeightedTerms = {
  decisive: `
    accidental cover, acko, ayushman, bajaj allianz, bike insurance, bima bharosa, bima claim,
    bima company, bima lokpal, car insurance, care health, cashless, claim denied,
    claim intimation, claim pass, claim reject, claim rejected, claim settlement, critical illness,
    crop insurance, death benefit, death claim, discharge voucher, endowment plan, fasal bima,
    free look, go digit, group cover, hdfc ergo, hdfc life, health insurance, health policy,
    icici lombard, icici prudential, idv, iffco tokio, insurance agent, insurance claim,
    insurance company, insurance ombudsman, insurance policy, insured, insurer, irda, irdai,
    jeevan anand, jeevan bima, kotak life, lic claim, lic policy, manipal cigna, max life,
    medi assist, medical insurance, mediclaim, money back policy, national insurance,
    new india assurance, niva bupa, no claim bonus, oriental insurance, own damage, pmfby, pmjjby,
    pnb metlife, policy holder, policy ka paisa, policy lapse, policy surrender, policybazaar,
    policyholder, postal life, pre existing, preexisting, reliance general, repudiated,
    room rent capping, room rent limit, sbi life, star health, sub limit, sum assured,
    surrender value, tata aig, term insurance, term plan, top up plan, total loss, tpa,
    travel insurance, ulip, united india, vehicle insurance, zero dep, आयुष्मान, इंश्योरेंस क्लेम,
    कैशलेस, क्लेम खारिज, क्लेम रिजेक्ट, जीवन बीमा, टर्म प्लान, फसल बीमा, बीमा कंपनी, बीमा क्लेम,
    बीमा राशि, बीमा लोकपाल, बीमाधारक, बीमित, मेडिक्लेम, स्वास्थ्य बीमा, हेल्थ इंश्योरेंस`,
  strong: `
    bima, claim form, inshorens, insurance, insurence, insurnce, lic, life insurance, mis selling,
    mis sold, missold, polisi, premium, survey report, इंश्योरेंस, एलआईसी, क्लेम, पॉलिसी, प्रीमियम,
    बीमा`,
  moderate: `
    annuity, claim amount, claim pending, co pay, cover note, coverage, deductible, depreciation,
    endowment, exclusion, grace period, hospitalisation, hospitalization, lapsed, maturity,
    network hospital, not covered, paripakv, policy, portability, proposal form, reimburse,
    reimbursement, rider benefit, surveyor, underwriter, waiting period, इंश्योरेन्स, इन्शुरन्स,
    परिपक्व, मैच्योरिटी, सर्वेयर`,
  weak: `
    agent, claim, cover, covered, disclosed, flood, kist, loss, nominee, nuksan, ombudsman, payout,
    plan, rejected, renewal, settle, एजेंट, खारिज, नुकसान`,
  situations: [
    [
      `
        bima, health insurance, insurance, insurance claim, insurance company, insurence, insurer,
        lic, life insurance, mediclaim, policy, polisi, premium, term plan, इंश्योरेंस, एलआईसी,
        पॉलिसी, प्रीमियम, बीमा`,
      `
        ${NEGATION}, ${NOT_RETURNING}, claim, deducted, half, kaat, lapsed, maturity, mis sold,
        missold, only, partial, refund, settle, surrender, क्लेम, दावा, मैच्योरिटी`,
    ],
    [
      `claim, क्लेम`,
      `
        ${DEATH}, ${ILLNESS}, ${VEHICLE}, disclosed, fire, flood, hospital, surgery, surveyor,
        theft, treatment, अस्पताल, इलाज`,
      NEGATION,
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
    [
      `claim, क्लेम`,
      `
        approve, approved, declined, denied, pass, reject, rejected, settle, settled, खारिज, पास,
        रिजेक्ट`,
    ],
    [
      `company, कंपनी`,
      `
        der se bata, der se suchna, informed late, late bata, late intimation, देर से बता,
        देर से सूचना`,
      `${VEHICLE}, accident, chori, theft, चोरी`,
    ],
    [
      `agent, एजेंट`,
      `kist, premium, किस्त, प्रीमियम`,
      `jama nahi, kha gaya, not deposited, खा गया, जमा नहीं`,
    ],
  ],
};
