import {
  DEATH,
  ELDER,
  FRAUD,
  GOVERNMENT,
  IMMOVABLE_PROPERTY,
  LAND,
  LOCAL_AUTHORITY,
  MONEY,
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
      atikraman, registry, rajistri, daan patra, agreement to sale, link document, hakka sod,
      khatha, katha, conveyance deed, property share, joint family property, plan sanction,
      building plan, plan approval, circle rate, guideline value, lis pendens, pre emption,
      preemption, illegal encroachment, कब्जा, बंटवारा, बटवारा, विभाजन, बैनामा, बयाना, अतिक्रमण,
      रजिस्ट्री, विक्रय पत्र, विक्रयपत्र, दान पत्र, दानपत्र, हक त्याग, अवैध निर्माण, बेनामी,
      सुखाधिकार`,
    strong: `
      property, plot, land, deed, ownership, title, boundary, power of attorney, gpa, poa, resale,
      ancestral, self acquired, setback, passage, pathway, trespass, demolition, token amount,
      khata transfer, a khata certificate, b khata, e khata, immovable, zameen, jamin, sampatti,
      jaydad, rasta, pushtaini, token, caretaker, power attorney, site, layout, access road, hissa,
      chardiwari, makan, buyer, mortgage deed, vacant land, tin shed, chajja, deewar, parnala,
      kharidar, naksha, nali, khidki, staircase, roof rights, terrace rights, malikana, swamitva,
      mukhtarnama, bechan, जमीन, प्लॉट, भूखंड, संपत्ति, सम्पत्ति, संपति, जायदाद, प्रॉपर्टी, रास्ता,
      पुश्तैनी, पैतृक, मुख्तारनामा, स्वामित्व, मालिकाना, चारदीवारी, हिस्सा, मकान, छज्जा, दीवार,
      परनाला, खरीदार, क्रेता, विक्रेता, कागजात, स्टाम्प, स्टांप, नक्शा, नाली, खिड़की, सीढ़ी,
      पावर ऑफ अटॉर्नी, गिफ्ट डीड, सेल डीड, बेचान`,
    weak: `
      ${IMMOVABLE_PROPERTY}, ${NEIGHBOUR}, possession, registration, seller, sell, sale, gift, wall,
      construction, terrace, broker, road, gate, fence, bbmp, gali, छत, गली`,
    situations: [
      [
        IMMOVABLE_PROPERTY,
        `
          sell, sold, sale, buy, bought, purchase, buyer, seller, transfer, gift, register,
          registration, bech, bechna, bechi, kharid, kharida, kharidi, kharidar, naam, name,
          nam karna, बेच, बेचना, बेची, खरीद, खरीदी, खरीदना, विक्रय, नाम`,
      ],
      [
        IMMOVABLE_PROPERTY,
        `
          ${FRAUD}, occupied, grab, captured, dispute, forged, documents, papers, stay order,
          injunction, hadap, vivad, kagaz, taking over, forcibly, taken over, locked, possession,
          jabardasti, हड़प, हड़पना, विवाद, कागज, कागजात, स्टे, जबरदस्ती`,
      ],
      [IMMOVABLE_PROPERTY, SHARE],
      [
        NEIGHBOUR,
        `
          ${LAND}, wall, construction, built, building, window, gate, road, drain, fence, tree,
          blocked, deewar, rasta, nali, khidki, chajja, दीवार, रास्ता, नाली, खिड़की, छज्जा, निर्माण`,
      ],
      [RELATIVE, `sold, sell, bech, bechna, बेच, बेचना`, SHARE],
      [RELATIVE, `vacate, evict, khali, not leaving, खाली`],
      [`gift, daan, दान`, `${RELATIVE}, cancel, revoke, take back, radd, रद्द, निरस्त`],
      [
        `buyer, seller, purchaser, kharidar, खरीदार`,
        `agreement, advance, token, balance, registration, backing out, एग्रीमेंट`,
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
      varasat, uttaradhikar, uttaradhikari, leave everything, who gets, produced will, will copy,
      will valid, will property, varisu, warisan, vashiyat, vanshavali, unclaimed deposit,
      transmission of shares, predeceased, give everything, class 1 heir, वसीयत, वसीयतनामा, वारिस,
      वारिसान, विरासत, वरासत, उत्तराधिकार, उत्तराधिकारी, उत्तराधिकारियों, प्रोबेट, सहदायिक,
      इच्छापत्र, वारिसाना, फौती, विल, मृत्यु प्रमाण, वंशावली, कुर्सीनामा`,
    strong: `
      nominee, nomination, ancestral, self acquired, huf, family settlement, family tree,
      beneficiary, pushtaini, paitrik, death certificate, passed away, deceased, demise, ancestors,
      forefathers, wealth, private trust, family trust, second wife, first wife, dusri patni,
      dementia, undue influence, deathbed, estate, heirs, पुश्तैनी, पैतृक, नॉमिनी, स्वअर्जित,
      दूसरी पत्नी`,
    weak: `${DEATH}, will, share, widow, grandfather, siblings, hissa, हिस्सा, विधवा`,
    situations: [
      [DEATH, IMMOVABLE_PROPERTY],
      [
        DEATH,
        `
          ${SHARE}, ${MONEY}, will, bank account, fixed deposit, fd, locker, savings, nominee, gold,
          bank, business, mutual funds, transfer, naam, नाम, बैंक, खाता`,
      ],
      [RELATIVE, SHARE, `${IMMOVABLE_PROPERTY}, ancestral`],
      [ELDER, `will, left everything, left nothing, bedakhal, बेदखल`],
      [
        ELDER,
        SHARE,
        `
          daughter, son, grandson, granddaughter, sister, beti, beta, pota, pote, behan, बेटी, बेटा,
          पुत्री, पुत्र, पोता, बहन, बहिन`,
      ],
      [
        `will`,
        `${IMMOVABLE_PROPERTY}, witness, signed, valid, registration, cancel, change`,
        RELATIVE,
      ],
      [
        `daughter, sister, widow, beti, behan, बेटी, बहन, पुत्री, विधवा`,
        `share, hissa, haq, हिस्सा, हक`,
      ],
      [
        `
          grandfather, grandmother, grandparents, dada, dadaji, nana, nanaji, nani, dadi, दादा,
          दादाजी, नाना, नानाजी, दादी, नानी`,
        SHARE,
      ],
      [
        `${DEATH}`,
        `
          second wife, first wife, adopted, stepmother, unmarried, no children, issueless,
          childless, dusri patni, दूसरी पत्नी, निःसंतान, निसंतान, अविवाहित`,
      ],
      [RELATIVE, `hissa, hakdar, entitled, share, हिस्सा, हकदार`],
      [
        `god liya, god liye, adopted, illegitimate, sautela, stepson, गोद, दत्तक, नाजायज, सौतेला`,
        SHARE,
        IMMOVABLE_PROPERTY,
      ],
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
      chakbandi, paimaish, seemankan, bhulekh, adhigrahan, sarkari zameen, land reforms, land grant,
      granted land, nala conversion, na order, na plot, kumki, khesra, dag number, bhumidhar,
      bhumidhari, sirdar, lagaan, lagan rasid, abadi land, lal dora, nazul, gram samaj,
      agriculturist, gomala, bagar hukum, kiadb, mplrc, property card, sc jameen, sc land, st land,
      harijan jameen, adivasi jameen, jamin survey, kanoongo, circle officer, parimarjan,
      pathargadi, hadbandi, chakrod, khatedar, rajasva, gair majrua, sivay chak, kul kayda,
      दाखिल खारिज, नामांतरण, नामान्तरण, इंतकाल, खसरा, खतौनी, खतियान, जमाबंदी, गिरदावरी, पट्टा,
      तहसीलदार, पटवारी, लेखपाल, चकबंदी, पैमाइश, सीमांकन, भूलेख, अधिग्रहण, अवाप्ति, राजस्व, खातेदार,
      खातेदारी, सरकारी जमीन, चकरोड, गोचर, भूमिधर, लगान, आबादी भूमि, नजूल, ग्राम समाज, भू अभिलेख,
      म्यूटेशन, रकबा, गाटा, बंदोबस्त, तरमीम, आदिवासी जमीन, चकबन्दी, नामांतरकरण, नामान्तरकरण,
      खाता संख्या, खाता विभाजन, राजस्व रिकॉर्ड, भूमि सर्वे, जमीन सर्वे, कानूनगो, परिमार्जन,
      पत्थरगढ़ी, हदबंदी, गैरमजरूआ, सिवायचक`,
    strong: `
      agricultural land, agriculture land, farm land, farmland, survey number, surveyor, tehsil,
      patwari, sdm, nhai, bigha, guntha, cultivation, khet, medh, batai, acre, kheti, rakba,
      farming, irrigation, napi, खेत, कृषि भूमि, तहसील, मेड़, बीघा, बटाई, एसडीएम, काश्तकार, एकड़,
      खेती, नापी, नाप, नहर`,
    weak: `
      ${LAND}, survey, village, farmer, crop, revenue, gaon, kisan, record, muavza, fasal, गांव,
      किसान, फसल, रिकॉर्ड, मुआवजा`,
    situations: [
      [
        LAND,
        `
          acquired, acquisition, highway, road widening, canal, pipeline, tower, compensation,
          muavza, muawja, मुआवजा, हाईवे, नहर, सड़क`,
      ],
      [LAND, `records, entry, measurement, map, passbook, naksha, napi, नक्शा, रिकॉर्ड, नाप, दर्ज`],
      [LAND, `${GOVERNMENT}, ${LOCAL_AUTHORITY}`],
      [LAND, `sc st, tribal, adivasi, convert, granted, allotted, आदिवासी, आवंटित, अनुसूचित`],
      [
        `khet, field, farm, agricultural land, agriculture land, farm land, खेत, कृषि भूमि`,
        `
          rasta, path, farmer, kisan, water, pani, boundary, jot, fasal, रास्ता, किसान, पानी, जोत,
          फसल`,
      ],
      [
        `agricultural land, agriculture land, farm land, कृषि भूमि`,
        `buy, purchase, nri, oci, construction, house, rules, limit`,
      ],
      [`patwari, पटवारी`, `${LAND}, naam, record, report, entry, नाम, रिपोर्ट`],
    ],
  },
} satisfies TermsByTopic;
