import { BANK, BUILDER, BUSINESS_PARTY, EMPLOYER, POLICE } from '../concepts/organisations.js';
import { FRIEND, TENANT } from '../concepts/people.js';
import { CHEQUE, LOAN, MONEY } from '../concepts/things.js';
import { NEGATION } from '../concepts/wrongs.js';
import type { WeightedTerms } from '../types.js';

export const CHEQUE_DISHONOUR_TERMS: WeightedTerms = {
  decisive: `
    138, 143a, 148 ni, bearer cheque, blank check, blank cheque, bounced check, bounced cheque,
    chack bounce, check baunce, check bauns, check bounce, check bounse, check case,
    check dishonour, check returned, check wale case, cheque baunce, cheque bauns, cheque bounce,
    cheque bounse, cheque case, cheque dishonour, cheque misuse, cheque return, cheque returned,
    cheque wale case, dishonor, dishonour, dishonoured, drawer signature, ecs bounce,
    exceeds arrangement, funds insufficient, instrument returned, insufficient funds,
    interim compensation, khali check, khali cheque, kora cheque, legally enforceable debt,
    n i act, nach bounce, negotiable instruments, ni act, payment stopped, pdc, post dated,
    postdated, refer to drawer, return memo, section 139, section 141, section 25 pss,
    security cheque, self cheque, signature differs, stale cheque, stop payment, undated cheque,
    अनादरण, अनादरित, एन आई एक्ट, एनआई एक्ट, कोरा चेक, खाली चेक, चेक अनादर, चेक डिसऑनर, चेक बाउंस,
    चैक बाउंस, परक्राम्य, बाउंस, ब्लैंक चेक`,
  strong: `blank leaf, cheque, cheque book, cheque leaf, chequebook, चेक, चैक`,
  moderate: `
    baunce, bauns, bounce, bounse, drawer, insufficient balance, payee, signature mismatch,
    signed blank`,
  weak: `check, signature, stale`,
  situations: [
    [
      CHEQUE,
      `
        account closed, balance, baunce, bauns, bhar, bounce, bounced, bounse, cash nahi,
        clear nahi, closed, come back, deposit, deposited, encash, expired, fail, failed, filled,
        invalid, khata, lag, laut, misuse, not cleared, not clearing, not honoured, pass nahi,
        presented, rejected, returned, sign, signature, stopped, udhar, undated, unpaid, validity,
        wapas, उधार, खाता, पास नहीं, फेल, बाउंस, भर, लग, लौट, वापस`,
    ],
    [
      `cheque, chequebook, चेक, चैक`,
      `case, de, give, issued, lost, notice, security, steal, summons, used, केस, दे, नोटिस`,
    ],
    [
      `138, bounced cheque, check bounce, cheque bounce, ni act, चेक बाउंस`,
      `
        ${BANK}, ${LOAN}, ${POLICE}, accused, bail, builder, case, company, convicted, landlord,
        notice, summons, tenant, warrant`,
    ],
    [`check`, `${MONEY}, case, loan, notice, party, security, udhar`, `de, give, le`],
    [CHEQUE, `borrowed, debt, lent, loan, udhar, उधार, कर्ज`, `bounce, fail, returned, फेल, बाउंस`],
    [CHEQUE, `balance, funds, khata, खाता`, `${NEGATION}, laut, लौट`],
    [
      CHEQUE,
      `bounce, come back, dishonoured, returned, बाउंस`,
      `${BUILDER}, ${BUSINESS_PARTY}, ${EMPLOYER}, ${FRIEND}, ${MONEY}, ${TENANT}`,
    ],
  ],
};
