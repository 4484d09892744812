import { DEATH, DEMAND, OWNERSHIP_TRANSFER, SALE } from '../concepts/actions.js';
import { CHILD, ELDER, GRANDPARENT, IN_LAWS, RELATIVE, SPOUSE } from '../concepts/people.js';
import {
  IMMOVABLE_PROPERTY,
  INSURANCE_POLICY,
  JEWELLERY,
  MONEY,
  SHARE,
} from '../concepts/things.js';
import type { WeightedTerms } from '../types.js';

export const WILLS_SUCCESSION_TERMS: WeightedTerms = {
  decisive: `
    2005 amendment, 2nd will, according to will, administration bond, administrator of estate,
    attesting witness, beneficiary of will, bequeath, bequest, cancel will, caveat in probate,
    challenge will, change will, class 1 heir, class 2 heir, class i heir, class ii heir, codicil,
    contest will, coparcenary, coparcener, deceased account, deceased holder, disinherit,
    draft will, estate planning, execute will, executor, executrix, fake will,
    family member certificate, faraid, forged will, genuine will, give everything,
    handwritten will, heir certificate, heirship, hindu succession, holograph, indian succession,
    intestate, joint will, last will, last wishes, leave everything, leaving will, left will,
    legal hair, legal heir, legal hier, legatee, letter of administration, life estate,
    life interest, living will, make will, muslim inheritance, mutual will, new will, next of kin,
    no will, notarised will, notarized will, notary will, notional partition, oral will,
    original will, per will, predeceased, prepare will, probate, probet, produced will,
    register will, registered will, residuary, sealed will, second will, sharia share, succession,
    succession certificate, sucession, surviving member, survivorship, testament, testamentary,
    testator, testatrix, through will, transmission of shares, two wills, unclaimed deposit,
    unregistered will, uttaradhikar, uttaradhikari, uttradhikar, uttradhikari, valid will,
    vanshavali, varasat, varisan, varisu, varsai, vashiyat, vasihat, vasihyat, vasiyat, vasiyath,
    vasiyatnama, virasat, waris, waris praman, will copy, will deed, will drafting, will paper,
    will registration, will valid, will witness, will writing, without will, write will, इच्छापत्र,
    उत्तरजीवी, उत्तराधिकार, उत्तराधिकारियों, उत्तराधिकारी, कुर्सीनामा, जायदाद में हक,
    पारिवारिक सदस्यता, पारिवारिक सूची, प्रोबेट, फौती, वंशावली, वरासत, वसीयत, वसीयतनामा, वसीयती,
    वसीहत, वारिस, वारिसनामा, वारिसान, विरासत, सहदायिक`,
  strong: `
    after i die, ancestral, aulad nahi, by will, dadalai, deceased, heir, in will, inherit,
    inheritance, issueless, jeete ji likh, likh gaya, likh kar gaya, nisantan, no heirs, nominee,
    of will, paitrak, petrik, santan nahi, when i die, who gets, will property, औलाद नहीं,
    जीते जी लिख, दादालाई, निःसंतान, नॉमिनी, पैतृक, पैत्रक, पैत्रिक, लिख कर गया, लिख गया, विल,
    संतान नहीं`,
  moderate: `
    after death, after me, ancestors, beaulad, bedakhal, before death, before dying, beneficiary,
    birthright, childless, death certificate, deathbed, dementia, demise, devolve, died, disowned,
    dusri patni, either or survivor, estate, family settlement, family tree, family trust,
    first wife, forefathers, grand daughter, grand son, grandchildren, granddaughter, grandson,
    half brother, half sister, haq, heirs, iklauta, late father, late grandfather, late husband,
    late mother, lawaris, left behind, legal representative, lifetime, marne baad, marne se pehle,
    married daughter, married sister, maternal grandfather, mritak, nomination, paitrik, partition,
    passed away, paternal grandfather, pota, poti, private trust, pushtaini, sauteli, second wife,
    self acquired, siblings, step brother, step mother, step sister, stepbrother, stepmother,
    successor, surviving, survivor, unclaimed, undue influence, wealth, इकलौता, इकलौती,
    दूसरी पत्नी, नाती, निसंतान, पुश्तैनी, पोता, पोती, बेऔलाद, बेदखल, मरने बाद, मरने से पहले, मृतक,
    मृत्यु प्रमाण, लावारिस, विवाहित पुत्री, संपत्ति, सौतेली, स्वअर्जित, हक`,
  weak: `
    ${DEATH}, ${GRANDPARENT}, alive, assets, aunt, barabar, behan, beti, bhai, bhatija, brother,
    bua, daughter, descendants, distribute, distribution, divide, entitled, equal, equally,
    everything, father, fd, funeral, generation, hissa, jeevit, kitna mil, locker, mama, mother,
    nephew, niece, peedhi, rights, saara, sab kuch, share, sister, uncle, unmarried, widow, will,
    wishes, zinda, अविवाहित, कितना मिल, जिंदा, जीवित, पिता, पीढ़ी, बराबर, बहन, बुआ, बेटी, भतीजा,
    भाई, मामा, वंश, विधवा, सब कुछ, सारा, हिस्सा`,
  situations: [
    [DEATH, IMMOVABLE_PROPERTY],
    [
      DEATH,
      `
        ${JEWELLERY}, ${MONEY}, ${OWNERSHIP_TRANSFER}, ${SHARE}, account, bank, bank account,
        business, car, demat, deposits, fd, fixed deposit, khata, lic, locker, mutual funds,
        nominee, pension arrears, pf, post office, ppf, will, खाता, बैंक`,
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
      `${CHILD}, behan, bhai, brother, granddaughter, grandson, pota, sister, पोता, पोती, बहन, भाई`,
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
    [
      SHARE,
      `daughters, girls, ladki, ladkiyo, women, महिलाओं, लड़कियों, लड़की`,
      `${IMMOVABLE_PROPERTY}, ${RELATIVE}, ancestral`,
    ],
    [
      `${IMMOVABLE_PROPERTY}, ${MONEY}, everything, fd`,
      `
        after death, after lifetime, after me, go only to, go to, goes to, kise ja, kise mil,
        kiska ho, kiske naam, kiski ho, kisko ja, kisko mil, pass on, who will get, किसका हो,
        किसकी हो, किसके नाम, किसको जा, किसको मिल, किसे जा, किसे मिल`,
    ],
    [
      `after, baad, बाद`,
      `${IMMOVABLE_PROPERTY}, everything, saara, sab kuch, सब कुछ, सारा`,
      `${RELATIVE}, ${SPOUSE}`,
      `de, get, go, mil, दे, मिल`,
    ],
    [
      `behan, beta, beti, daughter, sister, son, widow, बहन, बेटा, बेटी, विधवा`,
      `
        how much get, kitna hissa, kitna mil, kya mil, what share, कितना मिल, कितना हिस्सा,
        क्या मिल`,
    ],
    [`dusri patni, first wife, pehli patni, second wife, दूसरी पत्नी, पहली पत्नी`, SHARE],
    [
      `dusri patni, first wife, pehli patni, second wife, दूसरी पत्नी, पहली पत्नी`,
      CHILD,
      `${IMMOVABLE_PROPERTY}, ${SHARE}`,
    ],
    [ELDER, `${JEWELLERY}, fd, locker`, `behan, bhai, brother, siblings, sister, बहन, भाई`],
    [ELDER, IMMOVABLE_PROPERTY, `deprived, excluded, left out, lose, vanchit, वंचित`],
    [
      DEATH,
      `${RELATIVE}, ${SPOUSE}`,
      DEMAND,
      `${IMMOVABLE_PROPERTY}, ${INSURANCE_POLICY}, ${MONEY}`,
    ],
    [
      `aunt, bua, chacha, mama, mausi, tau, uncle, चाचा, ताऊ, बुआ, मामा, मौसी`,
      `
        aulad nahi, childless, issueless, nisantan, no children, no kids, santan nahi, unmarried,
        अविवाहित, औलाद नहीं, निःसंतान, संतान नहीं`,
    ],
    [
      ELDER,
      `
        do biwi, do patni, do shadi, married twice, two wives, दो पत्नियां, दो पत्नी, दो बीवी,
        दो शादी`,
      `${IMMOVABLE_PROPERTY}, ${SHARE}`,
    ],
    [`vidhwa, widow, विधवा`, `${IMMOVABLE_PROPERTY}, ${SHARE}`],
  ],
};
