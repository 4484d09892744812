import {
  BEATING,
  CHILD,
  ELDER,
  EXPULSION,
  HARASSMENT,
  IN_LAWS,
  MONEY,
  RELATIVE,
  ROMANTIC_PARTNER,
  SPOUSE,
  SPOUSE_OR_IN_LAWS,
  THREAT,
  VEHICLE,
} from './concepts.js';
import type { TermsByTopic } from './types.js';

const MARRIAGE = `marriage, marry, wedding, shadi, sadi, vivah, nikah, शादी, विवाह, निकाह`;

export const FAMILY_TERMS = {
  family: {
    decisive: `
      divorce, divorcee, mutual consent, mutual divorce, contested divorce, alimony, annulment,
      annul, nullity, null and void marriage, void marriage, judicial separation, legal separation,
      restitution, conjugal, rcr, child custody, custody of child, custody of children,
      custody of son, custody of daughter, joint custody, sole custody, visitation, child support,
      guardianship, legal guardian, adoption, adoption deed, cara, surrogacy, paternity,
      matrimonial, family law, family lawyer, family dispute, family matter, family court,
      court marriage, marriage registration, register marriage, marriage certificate,
      special marriage, hindu marriage, hma, 13b, love marriage, intercaste, inter caste,
      interfaith, inter religion, arya samaj, second marriage, 2nd marriage, remarry, remarriage,
      bigamy, adultery, extramarital, extra marital, desertion, prenup, prenuptial, child marriage,
      forced marriage, interim maintenance, maintenance case, 125 crpc, crpc 125, section 125,
      144 bnss, khula, mubarat, iddat, halala, mehar amount, nikahnama, triple talaq, consummated,
      impotent, impotency, parents maintenance, senior citizen act, maintenance tribunal, talak,
      tlak, talaknama, divors, daivors, guzara bhatta, gujara, bharan poshan, kharcha pani,
      dusri shadi, doosri sadi, court marrige, god lena, god liya, godnama, prem vivah,
      chutta chheda, 125, section 9 hma, section 24, hama, gwop, parental alienation,
      muslim personal law, sautan, cant live together, separate from husband, separate from wife,
      end marriage, saath nahi rehna, teen talak, paternity test, step parent adoption,
      marriage fraud, nri marriage, same sex marriage, live in agreement, vivah vichhed,
      panchayati talak, bidai, khulanama, sapinda, child maintenance, break engagement, alag hona,
      rishta todna, shadi todna, pehli patni, dhara 9, dhara 13, तलाक, तलाकनामा, डाइवोर्स, डिवोर्स,
      विवाह विच्छेद, गुजारा भत्ता, भरण पोषण, भरणपोषण, निर्वाह भत्ता, दूसरी शादी, दूसरा विवाह,
      पुनर्विवाह, कोर्ट मैरिज, प्रेम विवाह, लव मैरिज, अंतरजातीय, गोद, गोदनामा, दत्तक, कस्टडी,
      अभिरक्षा, संरक्षकता, दाम्पत्य, दांपत्य, पारिवारिक न्यायालय, परिवार न्यायालय, खुला तलाक,
      बाल विवाह, विवाह पंजीकरण, वैवाहिक, नपुंसक, धारा 125, सौतन, विवाह शून्य, भरण पोषण भत्ता,
      साथ नहीं रहना, विदाई, नाता प्रथा, अलग होना, रिश्ता तोड़ना, शादी तोड़ना, पहली पत्नी, धारा 9,
      धारा 13, लिव इन`,
    strong: `
      ${MARRIAGE}, custody, separation, separated, living separately, living apart, affair,
      engagement, marital, live in relationship, live in partner, adopt, dna test, illegitimate,
      stepchild, elope, estranged, unfaithful, infidelity, disown, rishta, sagai, mangni, mayke,
      maike, mayka, pihar, alag rehte, alag rehna, najayaz sambandh, bride, groom, fiance, fiancee,
      maintenance amount, wife maintenance, old age parents, dulha, dulhan, ladki wale, ladke wale,
      balig, kharcha, second wife, first wife, dusri patni, breakup, break up, honeymoon,
      newly married, surrogate, foster, orphan, parenting, co parenting, सगाई, मंगनी, मायके, पीहर,
      अलग रह, अवैध संबंध, रिश्ता, विवाहित, शादीशुदा, दूल्हा, दुल्हन, बालिग, खर्चा, मंगेतर,
      दूसरी पत्नी, लड़की वाले, लड़के वाले, मैरिज, अफेयर`,
    weak: `
      ${SPOUSE_OR_IN_LAWS}, ${CHILD}, ${ROMANTIC_PARTNER}, maintenance, family, relationship,
      couple, pregnant, counselling, guardian, muslim, love, parivar, pyar, marry, wedding,
      pregnancy, biological, single mother, unmarried, family members, परिवार, प्यार`,
    situations: [
      [
        SPOUSE,
        `
          left, leave, leaving, deserted, abandoned, ran away, not coming, not returning, come back,
          not living, not staying, separately, separate, apart, affair, another woman, another man,
          other woman, cheating, lying, hid, get rid, not talking, fights, quarrel, not happy,
          mental illness, false, missing, chhod, chod, chali gayi, chali gai, bhag, alag, mayke,
          maike, nahi aa, nahi rehna, nahi rakhta, jhagda, ladai, chutkara, jhutha, went, gone,
          wont come, refuses to live, not ready, not interested, no physical, chatting,
          relationship, boyfriend, girlfriend, lover, dusri, dusre, chakkar, saath nahi,
          rakhna nahi, le ja, bulana, छोड़, छोड़कर, चली गई, चली गयी, भाग, अलग, मायके, नहीं आ,
          नहीं रहना, झगड़ा, छुटकारा, झूठा, चक्कर, दूसरी, दूसरे, साथ नहीं, रखना नहीं, बुलाना`,
      ],
      [SPOUSE, `maintenance, expenses, support, earning, kharcha, kharch, खर्चा, भत्ता, मेंटेनेंस`],
      [
        CHILD,
        `
          custody, meet, see, visit, took away, taken away, access, adopt, surname, milne,
          hand over, keep, school admission, took, not allowed, lekar, le gayi, le gaya, chheen,
          paas, मिलने, लेकर, ले गई, छीन`,
      ],
      [SPOUSE, CHILD],
      [
        MARRIAGE,
        `
          registration, valid, cancel, called off, broke, forcing, convert, religion, caste,
          zabardasti, tod, khilaf, register, जबरदस्ती, तोड़, खिलाफ, वैध, उम्र`,
      ],
      [
        `${ELDER}, senior citizen, old age, elderly, budhe, buzurg, बुजुर्ग, वृद्ध, बूढ़े`,
        `not taking care, not looking after, neglect, abandoned, maintenance, dekhbhal, देखभाल`,
      ],
      [MARRIAGE, SPOUSE_OR_IN_LAWS],
      [
        MARRIAGE,
        `
          end, want out, unhappy, hid, concealed, lied, not agreeing, opposing, ghar wale, maan,
          chupakar, chhupa, छुपाकर, छिपाकर, घरवाले`,
      ],
      [SPOUSE, `case, notice, petition, settlement, केस, मुकदमा, नोटिस`],
      [`he, she`, `${MARRIAGE}, wont come, not coming`, `left, went, gone, deserted`],
      [
        `wife, patni, biwi, पत्नी, बीवी, वाइफ`,
        `${THREAT}, ${HARASSMENT}, suicide, aatmhatya, आत्महत्या`,
      ],
      [
        SPOUSE,
        `${MONEY}, salary, pension, pf, income`,
        `not giving, refusing, claim, demanding, nahi deta, नहीं देता`,
      ],
    ],
  },
  'domestic-violence': {
    decisive: `
      domestic violence, domestic abuse, dv, dvc, dva, pwdva, dv act, dv case, dowry, dowry death,
      498a, 498, 304b, 85 bns, bns 85, protection order, protection officer, residence order,
      shared household, matrimonial home, stridhan, streedhan, istridhan, stree dhan, marital rape,
      women cell, womens cell, caw cell, mahila thana, mahila ayog, women commission, ncw,
      abusive husband, abusive marriage, abusive relationship, abusive father, abusive parents,
      wife beating, elder abuse, gharelu hinsa, dahej, female foeticide, sex determination,
      one stop centre, bhrun hatya, घरेलू हिंसा, दहेज, स्त्रीधन, स्त्री धन, महिला थाना, महिला आयोग,
      498ए, महिला उत्पीड़न, भ्रूण हत्या`,
    strong: `
      mental torture, mentally torturing, physical abuse, emotional abuse, verbal abuse, sasural,
      in laws, inlaws, sasuralwale, mahila helpline, marital abuse, toxic family, toxic parents,
      ससुराल, ससुरालवाले, महिला हेल्पलाइन`,
    weak: `
      ${IN_LAWS}, ${BEATING}, ${HARASSMENT}, husband, drunk, alcoholic, pati, sharab, daru, पति,
      शराब, दारू`,
    situations: [
      [SPOUSE_OR_IN_LAWS, BEATING],
      [SPOUSE_OR_IN_LAWS, `${BEATING}, ${HARASSMENT}, mental torture, mentally torturing`],
      [SPOUSE_OR_IN_LAWS, `${EXPULSION}, locked, starve, no food, khana nahi, खाना नहीं`],
      [`${IN_LAWS}, husband, pati, पति`, `${THREAT}, drunk, drinks, sharab, daru, शराब, दारू`],
      [
        `${IN_LAWS}, husband, pati, पति`,
        `jewellery, jewelry, gold, ornaments, abortion, gehne, jewar, गहने, जेवर, गर्भपात`,
      ],
      [`${RELATIVE}, live in partner`, BEATING, `home, daily, everyday, me, roz, ghar, रोज, घर`],
      [IN_LAWS, `demand, asking, maang, mang, मांग`, `${MONEY}, ${VEHICLE}, gold, सोना`],
      [
        `wife, patni, biwi, daughter in law, sister in law, bahu, bhabhi, पत्नी, बीवी, बहू, भाभी`,
        `false case, false complaint, fake case, jhutha case, jhuta case, झूठा केस, झूठा मुकदमा`,
      ],
      [ELDER, `${BEATING}, verbal abuse, abuse, abusive`],
      [
        `${EXPULSION}, kept, took`,
        `jewellery, jewelry, gold, ornaments, gehne, jewar, गहने, जेवर`,
        `${MARRIAGE}, ${SPOUSE_OR_IN_LAWS}`,
      ],
      [
        IN_LAWS,
        `
          galat nazar, gandi nazar, touch, molest, jala, burnt, poison, zeher, control, doesnt let,
          servant, kaid, गलत नजर, गंदी नजर, जला, जहर, कैद, नौकरानी`,
      ],
      [
        `husband, pati, पति`,
        `
          forces, forcing, suspects, doubt, shak, doesnt let, not allowing, takes salary, unnatural,
          jabardasti, nasha, scared, afraid, शक, जबरदस्ती, नशा`,
      ],
    ],
  },
} satisfies TermsByTopic;
