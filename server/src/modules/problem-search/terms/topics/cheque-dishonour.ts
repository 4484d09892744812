import { BANK, POLICE } from '../concepts/organisations.js';
import { CHEQUE, LOAN, MONEY } from '../concepts/things.js';
import { NEGATION } from '../concepts/wrongs.js';
import type { WeightedTerms } from '../types.js';

export const CHEQUE_DISHONOUR_TERMS: WeightedTerms = {
  decisive: `
    138, 143a, bearer cheque, blank check, blank cheque, bounced check, bounced cheque,
    check bauns, check bounce, check case, check returned, chek bauns, chek bounce, cheque bauns,
    cheque bounce, cheque case, cheque dishonour, cheque returned, dishonor, dishonour,
    dishonoured, drawer signature, ecs bounce, exceeds arrangement, funds insufficient,
    instrument returned, insufficient funds, legally enforceable debt, nach bounce,
    negotiable instruments, ni act, payment stopped, pdc, post dated, postdated, refer to drawer,
    return memo, section 139, section 141, section 25 pss, security cheque, self cheque,
    stale cheque, stop payment, undated cheque, अनादरण, अनादरित, चेक अनादर, चेक डिसऑनर, चेक बाउंस,
    परक्राम्य, बाउंस`,
  strong: `blank leaf, cheque, cheque book, cheque leaf, chequebook, signed blank, चेक, चैक`,
  moderate: `bounce, drawer, payee`,
  weak: `signature, stale`,
  situations: [
    [
      CHEQUE,
      `
        account closed, balance, bauns, bounce, cash nahi, clear nahi, closed, come back, deposit,
        deposited, encash, fail, failed, khata, lag, laut, misuse, not cleared, not honoured,
        pass nahi, presented, rejected, returned, sign, signature, stopped, udhar, undated,
        unpaid, wapas, उधार, खाता, पास नहीं, फेल, बाउंस, लग, लौट, वापस`,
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
  ],
};
