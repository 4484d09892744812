import {
  DEATH,
  ELDER,
  FRAUD,
  GOVERNMENT,
  IMMOVABLE_PROPERTY,
  LAND,
  LOCAL_AUTHORITY,
  NEIGHBOUR,
  RELATIVE,
} from './concepts.js';
import type { TermsByTopic } from './types.js';

const SHARE = `
  share, shares, rights, claim, portion, half, entitled, divide, division, distribute, hissa, hisse,
  haq, adhikar, हिस्सा, हक, अधिकार, हकदार, हिस्सेदारी`;

export const PROPERTY_TERMS = {
  property: {
    decisive: `
      property dispute, land dispute, sale deed, gift deed, title deed, mother deed, release deed,
      relinquishment, settlement deed, rectification deed, partition, sale agreement,
      agreement to sell, agreement for sale, agreement of sale, encroachment, encroach,
      adverse possession, illegal possession, illegal occupation, land grabbing, easement,
      right of way, boundary wall, compound wall, common wall, encumbrance, benami, co owner,
      joint property, joint owner, property registration, property transfer, transfer of property,
      property documents, property papers, title search, clear title, sub registrar, stamp duty,
      freehold, leasehold, undivided share, illegal construction, unauthorised construction,
      unauthorized construction, waqf, kabza, kabja, batwara, bantwara, bainama, benama, bayana,
      atikraman, registry, rajistri, daan patra, कब्जा, बंटवारा, बटवारा, विभाजन, बैनामा, बयाना,
      अतिक्रमण, रजिस्ट्री, विक्रय पत्र, विक्रयपत्र, दान पत्र, दानपत्र, हक त्याग, अवैध निर्माण, बेनामी, सुखाधिकार`,
    strong: `
      property, plot, land, deed, ownership, title, boundary, power of attorney, gpa, poa, resale,
      ancestral, self acquired, setback, passage, pathway, trespass, demolition, token amount,
      khata transfer, a khata certificate, b khata, e khata, immovable, zameen, jamin, sampatti,
      jaydad, rasta, pushtaini, जमीन, प्लॉट, भूखंड, संपत्ति, सम्पत्ति, संपति, जायदाद, प्रॉपर्टी, रास्ता,
      पुश्तैनी, पैतृक, मुख्तारनामा, स्वामित्व, मालिकाना`,
    weak: `${IMMOVABLE_PROPERTY}, ${NEIGHBOUR},
      possession, registration, seller, buyer, sell, sale, gift, wall, construction, terrace, broker,
      deewar, kagaz, दीवार, कागज, छत`,
    situations: [
      [
        IMMOVABLE_PROPERTY,
        `sell, sold, sale, buy, bought, purchase, buyer, seller, transfer, gift, register,
        registration, bech, bechna, bechi, kharid, kharida, kharidi, kharidar, naam, बेच, बेचना,
        बेची, खरीद, खरीदी, खरीदना, विक्रय, नाम`,
      ],
      [
        IMMOVABLE_PROPERTY,
        `${FRAUD}, occupied, grab, captured, dispute, forged, documents, papers, stay order,
        injunction, hadap, vivad, kagaz, हड़प, हड़पना, विवाद, कागज, कागजात, स्टे`,
      ],
      [IMMOVABLE_PROPERTY, SHARE],
      [
        NEIGHBOUR,
        `${LAND}, wall, construction, built, building, window, gate, road, drain, fence, tree,
        blocked, deewar, rasta, nali, khidki, chajja, दीवार, रास्ता, नाली, खिड़की, छज्जा, निर्माण`,
      ],
    ],
  },
  'wills-succession': {
    decisive: `
      succession, inheritance, inherit, heir, legal heir, heirship, probate, intestate, testator,
      testament, testamentary, executor, bequeath, bequest, codicil, letter of administration,
      coparcener, coparcenary, estate planning, registered will, unregistered will, make will,
      made will, write will, wrote will, written will, left will, without will, no will, last will,
      through will, by will, per will, in will, of will, fake will, forged will, challenge will,
      contest will, draft will, execute will, will deed, will registration, joint will, living will,
      surviving member, disinherit, vasiyat, wasiyat, vasihat, vasiyatnama, waris, varisan, virasat,
      varasat, uttaradhikar, uttaradhikari, वसीयत, वसीयतनामा, वारिस, वारिसान, विरासत, वरासत,
      उत्तराधिकार, उत्तराधिकारी, उत्तराधिकारियों, प्रोबेट, सहदायिक, इच्छापत्र`,
    strong: `
      nominee, nomination, ancestral, self acquired, huf, family settlement, family tree,
      beneficiary, pushtaini, paitrik, पुश्तैनी, पैतृक, नॉमिनी, स्वअर्जित`,
    weak: `${DEATH}, will, share, widow, grandfather, siblings, hissa, हिस्सा, विधवा`,
    situations: [
      [DEATH, IMMOVABLE_PROPERTY],
      [DEATH, `${SHARE}, will, bank account, fixed deposit, fd, locker, savings, nominee, gold`],
      [RELATIVE, SHARE, `${IMMOVABLE_PROPERTY}, ancestral`],
      [ELDER, `will, left everything, left nothing, bedakhal, बेदखल`],
    ],
  },
  'land-revenue': {
    decisive: `
      land revenue, land records, revenue records, revenue court, revenue department,
      land acquisition, land ceiling, land conversion, land survey, land use, dc conversion,
      mutation, khasra, khatauni, khatoni, khatian, khatiyan, jamabandi, girdawari, fard, intkal,
      intakal, patta, chitta, adangal, pahani, rtc, 7 12, satbara, ferfar, dharani portal,
      record of rights, pattadar, tehsildar, tahsildar, tahasildar, lekhpal, talathi, mro, vro,
      kanungo, assigned land, grant land, inam land, government land, govt land, forest land,
      tribal land, gram sabha land, grazing land, poramboke, gairan, ptcl, non agricultural,
      demarcation, consolidation of holdings, sharecropper, bargadar, dakhil kharij, namantaran,
      chakbandi, paimaish, seemankan, bhulekh, adhigrahan, sarkari zameen, दाखिल खारिज, नामांतरण,
      नामान्तरण, इंतकाल, खसरा, खतौनी, खतियान, जमाबंदी, गिरदावरी, पट्टा, तहसीलदार, पटवारी, लेखपाल, चकबंदी,
      पैमाइश, सीमांकन, भूलेख, अधिग्रहण, अवाप्ति, राजस्व, खातेदार, खातेदारी, सरकारी जमीन, चकरोड, गोचर`,
    strong: `
      agricultural land, agriculture land, farm land, farmland, survey number, surveyor, tehsil,
      patwari, sdm, nhai, bigha, guntha, cultivation, khet, medh, batai, खेत, कृषि भूमि, तहसील, मेड़,
      बीघा, बटाई, एसडीएम, काश्तकार`,
    weak: `${LAND}, survey, village, farmer, crop, revenue, gaon, kisan, गांव, किसान, फसल`,
    situations: [
      [
        LAND,
        `acquired, acquisition, highway, road widening, canal, pipeline, tower, compensation,
        muavza, muawja, मुआवजा, हाईवे, नहर, सड़क`,
      ],
      [LAND, `records, entry, measurement, map, passbook, naksha, napi, नक्शा, रिकॉर्ड, नाप, दर्ज`],
      [LAND, `${GOVERNMENT}, ${LOCAL_AUTHORITY}`],
    ],
  },
} satisfies TermsByTopic;
