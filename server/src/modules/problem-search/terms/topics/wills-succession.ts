import { DEATH, SALE } from '../concepts/actions.js';
import { CHILD, ELDER, GRANDPARENT, IN_LAWS, RELATIVE } from '../concepts/people.js';
import { IMMOVABLE_PROPERTY, JEWELLERY, MONEY, SHARE } from '../concepts/things.js';
import type { WeightedTerms } from '../types.js';

export const WILLS_SUCCESSION_TERMS: WeightedTerms = {
  decisive: `
    2005 amendment, administration bond, administrator of estate, attesting witness, bequeath,
    bequest, cancel will, caveat in probate, challenge will, change will, class 1 heir,
    class 2 heir, class i heir, class ii heir, codicil, contest will, coparcenary, coparcener,
    deceased account, deceased holder, disinherit, draft will, estate planning, execute will,
    executor, fake will, family member certificate, faraid, forged will, genuine will,
    give everything, handwritten will, heir certificate, heirship, hindu succession, holograph,
    indian succession, intestate, joint will, last will, leave everything, leaving will,
    left will, legal heir, legatee, letter of administration, life estate, life interest,
    living will, made will, make will, muslim inheritance, mutual will, new will, no will,
    notarised will, notarized will, notary will, notional partition, oral will, original will,
    per will, predeceased, prepare will, probate, produced will, register will, registered will,
    residuary, sealed will, second will, sharia share, succession, succession certificate,
    surviving member, survivorship, testament, testamentary, testator, through will,
    transmission of shares, two wills, unclaimed deposit, unregistered will, uttaradhikar,
    uttaradhikari, valid will, vanshavali, varasat, varisan, varisu, varsai, vashiyat, vasihat,
    vasiyat, vasiyatnama, virasat, waris, waris praman, warisan, wasiyat, will copy, will deed,
    will drafting, will registration, will valid, will witness, without will, write will,
    written will, wrote will, इच्छापत्र, उत्तरजीवी, उत्तराधिकार, उत्तराधिकारियों, उत्तराधिकारी,
    कुर्सीनामा, जायदाद में हक, प्रोबेट, फौती, मृत्यु प्रमाण, वंशावली, वरासत, वसीयत, वसीयतनामा,
    वसीयती, वारिस, वारिसनामा, वारिसान, वारिसाना, विरासत, सहदायिक`,
  strong: `
    ancestral, by will, death certificate, deceased, heir, in will, inherit, inheritance, nominee,
    of will, who gets, will property, नॉमिनी, पैतृक, विल`,
  moderate: `
    after death, after me, ancestors, bedakhal, beneficiary, birthright, childless, deathbed,
    dementia, demise, devolve, died, disowned, dusri patni, either or survivor, estate,
    family settlement, family tree, family trust, first wife, forefathers, grand daughter,
    grand son, granddaughter, grandson, half brother, half sister, haq, heirs, issueless,
    late father, late grandfather, late husband, late mother, left behind, legal representative,
    lifetime, likh gaya, marne baad, married daughter, married sister, maternal grandfather,
    mritak, nisantan, nomination, paitrik, partition, passed away, paternal grandfather, pota,
    poti, private trust, pushtaini, sauteli, second wife, self acquired, siblings, step brother,
    step mother, step sister, stepbrother, stepmother, successor, surviving, survivor, unclaimed,
    undue influence, wealth, दूसरी पत्नी, नाती, निःसंतान, पुश्तैनी, पोता, पोती, बेदखल, मरने बाद,
    मृतक, लिख गया, संपत्ति, सौतेली, स्वअर्जित, हक`,
  weak: `
    ${DEATH}, ${GRANDPARENT}, alive, assets, aunt, behan, brother, death, distribution, divide,
    fd, fds, grandfather, hissa, locker, sab kuch, share, sister, widow, will, बहन, विधवा, हिस्सा`,
  situations: [
    [DEATH, IMMOVABLE_PROPERTY],
    [
      DEATH,
      `
        ${JEWELLERY}, ${MONEY}, ${SHARE}, account, bank, bank account, business, demat, deposits,
        fd, fixed deposit, khata, locker, mutual funds, naam, nominee, pf, transfer, will, खाता,
        नाम, बैंक`,
    ],
    [
      `${IN_LAWS}, ${RELATIVE}, dusri patni, first wife, second wife, दूसरी पत्नी, पहली पत्नी`,
      `${SHARE}, mil, मिल`,
      `${IMMOVABLE_PROPERTY}, ancestral`,
    ],
    [`${ELDER}, aunt, uncle`, `bedakhal, left everything, left nothing, will, बेदखल`],
    [
      ELDER,
      SHARE,
      `
        ${CHILD}, behan, bhai, brother, granddaughter, grandson, pota, sister, पोता, पोती, बहन,
        भाई`,
    ],
    [
      `will`,
      `cancel, challenge, change, found, notary, produced, register, signed, valid, witness`,
    ],
    [RELATIVE, `entitled, hakdar, haq, hissa, share, हक, हकदार, हिस्सा`],
    [
      DEATH,
      `
        adopted, childless, dusri patni, first wife, issueless, no children, second wife,
        stepmother, unmarried, अविवाहित, दूसरी पत्नी, निःसंतान, निसंतान`,
    ],
    [
      DEATH,
      `${IN_LAWS}, ${RELATIVE}`,
      `akele, all, alone, entire, everything, saara, sab, whole, अकेले, सब, सारा`,
    ],
    [
      `${ELDER}, ${IN_LAWS}`,
      `baant, de, distribute, divide, give, leave, likh, write, दे, बांट, लिख`,
      `
        barabar, equally, everything, kuch nahi, nothing, only son, only to, sab kuch, कुछ नहीं,
        बराबर, सब कुछ`,
    ],
    [
      `adopted, god liya, illegitimate, sautela, stepson, गोद, दत्तक, नाजायज, सौतेला`,
      `${IMMOVABLE_PROPERTY}, ${SHARE}`,
    ],
    [
      DEATH,
      `${IN_LAWS}, ${RELATIVE}`,
      `benefits, bima, gratuity, insurance, lic, pf, पीएफ, बीमा`,
      `${SHARE}, akele, all, alone, everything, saara, अकेले, सारा`,
    ],
    [DEATH, `${CHILD}, ${RELATIVE}`, `${SALE}, bantega, batega, distribution, divide, बंटेगा`],
    [RELATIVE, `will`, IMMOVABLE_PROPERTY],
    [DEATH, RELATIVE, `entitled, get, gets, go to, goes to, mil, मिल`],
    [
      `
        after dad, after father, after mom, after mother, maa baad, papa baad, pati baad,
        pita baad, पति बाद, पापा बाद, पिता बाद, माँ बाद`,
      `${IMMOVABLE_PROPERTY}, ${JEWELLERY}, ${MONEY}`,
    ],
  ],
};
