import { DEMAND, MARRIAGE, RESIDING, SEPARATION } from '../concepts/actions.js';
import {
  CHILD,
  ELDER,
  IN_LAWS,
  ROMANTIC_PARTNER,
  SPOUSE,
  SPOUSE_OR_IN_LAWS,
  WIFE,
} from '../concepts/people.js';
import { IMMOVABLE_PROPERTY, JEWELLERY, MONEY, PAY } from '../concepts/things.js';
import {
  BEATING,
  CONCEALMENT,
  FALSE_CASE,
  HARASSMENT,
  INFIDELITY,
  QUARREL,
  THREAT,
} from '../concepts/wrongs.js';
import type { WeightedTerms } from '../types.js';

export const FAMILY_TERMS: WeightedTerms = {
  decisive: `
    125 crpc, 13b, 144 bnss, 494, 82 bns, access to child, adoption deed, adultery, alimony,
    anand marriage, annul, annulment, arya samaj, bharan poshan, bidai, bigamy, break engagement,
    cant live together, cara, chhod chhutti, child access, child custody, child maintenance,
    child marriage, child support, christian marriage, chutta chheda, conjugal, consummate,
    consummated, contested divorce, cooling off, cooling period, court marriage, court marrige,
    crpc 125, custody battle, custody of child, custody of children, custody of daughter,
    custody of son, daivors, darul qaza, decree of divorce, desertion, dhara 13, dhara 9, divorce,
    divorce decree, divors, doosri sadi, dusra byah, dusra nikah, end marriage, ex parte divorce,
    extra marital, extramarital, family court, family law, family lawyer, faskh, first motion,
    forced marriage, foreign marriage act, ghar jamai, god le, godnama, guardians and wards,
    gujara, guzara bhatta, gwop, halala, hama, hindu marriage, hma, iddat, impotency, impotent,
    indian divorce act, inter religion, interfaith, interim maintenance, irretrievable,
    joint custody, judicial separation, kharcha pani, khula, khulanama, kutumb nyayalaya,
    legal separation, live in agreement, maintenance case, maintenance tribunal,
    marriage annulment, marriage certificate, marriage counselling, marriage fraud,
    marriage registration, mehar amount, mubarat, muslim personal law, mutual consent,
    mutual divorce, mutual separation, nikah halala, nikahnama, no fault, nri marriage,
    null and void marriage, nullity, panchayati talak, parental alienation, parental rights,
    parents maintenance, parsi marriage, paternity, paternity test, permanent alimony, prenup,
    prenuptial, rcr, register marriage, remarriage, remarried, remarry, restitution, rishta todna,
    saath nahi rehna, same sex marriage, sapinda, sautan, sec 125, sec 9, second motion,
    section 125, section 13, section 13b, section 24, section 26 hma, section 9, section 9 hma,
    senior citizen act, separate from husband, separate from wife, shadi todna, shared parenting,
    shariat court, sole custody, special marriage, spousal support, step parent adoption,
    surrogacy, talak, talaknama, talaq e ahsan, talaq e hasan, talaq notice, teen talak, tlak,
    triple talaq, varishth nagrik kanoon, visitation, vivah vichhed, void marriage,
    voidable marriage, wife maintenance, अंतरजातीय, अभिरक्षा, इद्दत, कस्टडी, कुटुंब न्यायालय,
    कोर्ट मैरिज, खुला तलाक, गुजारा भत्ता, गोद ले, गोदनामा, घर जमाई, घरजमाई, छोड़ छुट्टी, डाइवोर्स,
    डिवोर्स, तलाक, तलाकनामा, दांपत्य, दाम्पत्य, दूसरा निकाह, दूसरा विवाह, धारा 125, धारा 13,
    धारा 9, नपुंसक, नाता प्रथा, निकाहनामा, निर्वाह भत्ता, परिवार न्यायालय, पारिवारिक न्यायालय,
    पुनर्विवाह, फैमिली कोर्ट, बाल विवाह, भरण पोषण, भरण पोषण भत्ता, भरणपोषण, रिश्ता तोड़ना, लिव इन,
    वरिष्ठ नागरिक अधिनियम, वरिष्ठ नागरिक कानून, विदाई, विवाह पंजीकरण, विवाह विच्छेद, विवाह शून्य,
    वैवाहिक, शादी तोड़ना, संरक्षकता, साथ नहीं रहना, सौतन, हलाला`,
  strong: `
    125, 2nd marriage, adoption, alag hona, arrange marriage, arranged marriage, custody,
    divorcee, dusri shadi, engagement, ex husband, ex wife, family dispute, family matter,
    guardianship, inter caste, intercaste, legal guardian, live in relationship, living apart,
    living separately, love marriage, maike, mangni, marital, marriage, marry again, matrimonial,
    mayka, mayke, pehli patni, pihar, prem vivah, sagai, second marriage, shadi, अलग होना, गोद,
    दत्तक, दूसरी शादी, पहली पत्नी, पीहर, प्रेम विवाह, मंगनी, मायके, लव मैरिज, शादी, सगाई`,
  moderate: `
    ${MARRIAGE}, ${SPOUSE}, affair, alag rehna, alag rehte, asexual, balig, baraat, barat,
    bhagkar shadi, biodata, biological father, boys family, break up, breakup, bride, byah,
    co parenting, cohabit, compatibility, conjugal rights, contested, couple protection, disown,
    dna test, dower, dulha, dulhan, elope, eloping, engaged, estranged, family pressure, fiance,
    fiancee, first night, foster, gauna, girls family, girls parents, groom, guardian, honeymoon,
    horoscope, illegitimate, incompatible, infertile, infidelity, inter faith, jamai, kazi,
    kundli, ladke wale, ladki wale, live in partner, live together, lived together, lived with,
    living together, love affair, mahila mandal, maintenance amount, mangalsutra, marital life,
    married, married life, mehr, najayaz sambandh, newly married, newly wed, newlywed,
    old age home, old age parents, out of wedlock, parenting, parting, parvarish, pheras, qazi,
    real father, reconcile, reconciliation, rishta, roka ceremony, runaway couple, saptapadi,
    second petition, separated, separation, sexless, sexual orientation, sindoor, single parent,
    six month wait, spouse, stay together, step child, step daughter, step father, step son,
    stepchild, stepdaughter, suhagrat, surrogate, talakshuda, tyag diya, unfaithful, upbringing,
    vridhashram, we both, wedding night, wedlock, अफेयर, अलग रह, अवैध संबंध, काजी, गौना, जमाई,
    तलाकशुदा, दुल्हन, दूल्हा, परवरिश, परित्यक्ता, फेरे, बारात, बालिग, ब्याह, मंगेतर, मेहर, मैरिज,
    रिश्ता, लड़की वाले, लड़के वाले, विवाहित, वृद्धाश्रम, शादीशुदा, सिंदूर, सुहागरात`,
  weak: `
    ${CHILD}, ${ROMANTIC_PARTNER}, ${SPOUSE_OR_IN_LAWS}, adopt, behaviour, bhabhi, biological,
    boy, budhapa, counselling, couple, cruelty, deserted, dusri patni, family, family members,
    first wife, gay, ghar chhod, gharwale, girl, grandchild, jhagda, kharcha, lesbian, love,
    maintenance, marry, muslim, mutual, orphan, parents, parivar, petition, pregnancy, pregnant,
    proposal, pyar, relationship, ring, rishte, second wife, she, single mother, together, twins,
    unmarried, wedding, खर्चा, घर छोड़, घरवाले, झगड़ा, दूसरी पत्नी, परिवार, प्यार, बुढ़ापा, भाभी`,
  situations: [
    [SPOUSE, SEPARATION],
    [
      `${SPOUSE}, bahu, damad, daughter in law, jija, son in law, जीजा, दामाद, बहू`,
      `${CONCEALMENT}, ${INFIDELITY}`,
    ],
    [
      SPOUSE,
      `
        ${QUARREL}, addict, alcoholic, baat nahi, bipolar, blocked, drinks, gambling, gay,
        ignoring, issues, mental illness, mentally, missing, no physical, no sex, not happy,
        not listen, not picking, not respect, not talking, problem, schizophrenia, shak, unhappy,
        बात नहीं, शक`,
    ],
    [
      SPOUSE,
      `
        earn, earning, expenses, income, kamata, kamati, kharch, kharcha, maintenance, monthly,
        support, कमाता, कमाती, खर्चा, भत्ता, मेंटेनेंस`,
    ],
    [SPOUSE, CHILD],
    [
      SPOUSE,
      `
        ${FALSE_CASE}, case, court, filed, notice, petition, settlement, summons, केस, कोर्ट,
        नोटिस, मुकदमा`,
    ],
    [
      SPOUSE,
      `${IMMOVABLE_PROPERTY}, ${JEWELLERY}, ${MONEY}, ${PAY}, pension`,
      `${DEMAND}, le, nahi de, not giving, not paying, refusing, take, नहीं दे, ले`,
    ],
    [
      `${WIFE}, bahu, daughter in law, बहू`,
      `${BEATING}, ${HARASSMENT}, ${QUARREL}, ${THREAT}, aatmhatya, jail, suicide, आत्महत्या, जेल`,
    ],
    [
      `${CHILD}, grandchildren, granddaughter, grandson, pota, पोता`,
      `
        access, adopt, chheen, custody, fathers name, hand over, le gaya, meet, milne nahi, paas,
        see, surname, take away, video call, visit, weekends, छीन, पास, मिलने नहीं, ले गया`,
    ],
    [
      CHILD,
      `ex, father, mother, single mother`,
      `
        abroad, consent, expenses, fees, keep, kharcha, name, permission, school, sign, support,
        take, खर्चा`,
    ],
    [
      MARRIAGE,
      `
        age, break, called off, cancel, caste, christian, convert, cousin, dharm, force,
        forcefully, forcibly, foreigner, hindu, jaat, khilaf, legal, legally, marzi, minor,
        muslim, register, registration, religion, tod, valid, without consent, zabardasti, उम्र,
        खिलाफ, जबरदस्ती, जाति, तोड़, धर्म, मर्जी, वैध`,
    ],
    [MARRIAGE, SPOUSE_OR_IN_LAWS],
    [
      MARRIAGE,
      `
        ${CONCEALMENT}, ${INFIDELITY}, ${SEPARATION}, again, against, dobara, ghar wale, gharwale,
        not agreeing, not happy, not working, opposing, unhappy, घरवाले, दोबारा`,
    ],
    [
      `
        ${ELDER}, budhapa, budhe, buzurg, elderly, old age, senior citizen, बुजुर्ग, बुढ़ापा,
        बूढ़े, वृद्ध`,
      `
        abandoned, dekhbhal, kharcha, maintenance, neglect, not look after, not looking after,
        not taking care, old age home, seva nahi, खर्चा, देखभाल, वृद्धाश्रम, सेवा नहीं`,
    ],
    [
      `alag, court, ex, ex parte, order, separated, she, अलग, कोर्ट`,
      `every month, kharcha, maintenance, monthly amount, monthly money, per month, खर्चा`,
    ],
    [
      `both of us, couple, dono, hum, we, we both, दोनों, हम`,
      `
        alag, apart, nahi banti, not getting along, part ways, separate, separately, split, अलग,
        नहीं बनती`,
    ],
    [IN_LAWS, `${SEPARATION}, dakhal, interfere, interfering, दखल`],
    [
      `engaged, engagement, mangni, rishta, sagai, मंगनी, रिश्ता, सगाई`,
      `break, called off, cancel, expenses, gifts, ring, tod, toot, टूट, तोड़`,
    ],
    [CHILD, `back, bring back, get back, return, wapas, वापस`, `abroad, court, ex, he, order, she`],
    [
      `she, vo, wo, वह, वो`,
      `
        chali gayi, ghar chhod, left home, left house, left me, not coming back, walked out,
        घर छोड़, चली गई`,
    ],
    [`he, she, wo, वो`, INFIDELITY, `${CHILD}, ${SEPARATION}, caught, left`],
    [
      `she`,
      `claim, file case, filed, files, maintenance, put case`,
      `house, income, me, pf, property, salary, savings, us`,
    ],
    [
      `another man, another woman, dusri aurat, other woman, दूसरी औरत`,
      `${RESIDING}, case, live, living`,
    ],
    [CHILD, `kharcha, maintenance, खर्चा`],
  ],
};
