import { GOVERNMENT, LOCAL_AUTHORITY } from '../concepts/organisations.js';
import { NEIGHBOUR } from '../concepts/people.js';
import { FARMLAND, LAND } from '../concepts/things.js';
import type { WeightedTerms } from '../types.js';

export const LAND_REVENUE_TERMS: WeightedTerms = {
  decisive: `
    11e, 22a, 7 12, 79b, 8a extract, abadi land, adangal, adhigrahan, adivasi jameen, akarband,
    anadheenam, anyror, assigned land, assigned patta, b kharab, bagar hukum, bandobast,
    banglarbhumi, banjar, bargadar, bataidar, bhoodan, bhoomi portal, bhu naksha, bhulekh,
    bhumidhar, bhumidhari, bl lro, bllro, board of revenue, chakbandi, chakrod,
    change of land use, charagah, chitta, circle officer, class 2 land, clu, cnt act,
    consolidation of holdings, d patta, dag number, dakhil kharij, dc conversion, dclr,
    demarcation, dharani, dharani portal, dkt, dry land, fard, ferfar, fmb, forest land,
    forest rights, fra claim, fragmentation, gair majrua, gairan, gat number, gauchar, girdawari,
    gochar, gomala, gram sabha land, gram samaj, gramakantam, grant land, granted land,
    grazing land, gut number, hadbandi, harijan jameen, hissa survey, inam land, intakal, intkal,
    jamabandi, jamin survey, kanoongo, kanungo, kashtkar, kharab land, khasra, khatauni,
    khatauni number, khatedar, khatedari, khatian, khatiyan, khatoni, khesra, khewat, kiadb,
    kul kayda, kumki, lagaan, lagan rasid, lal dora, lambardar, land acquisition, land ceiling,
    land conversion, land grant, land losers, land pooling, land records, land reforms,
    land revenue, land survey, land tribunal, larr, lekhpal, lr plot, mauja, mee bhoomi,
    meebhoomi, mojani, mouza, mplrc, mro, murabba, mutation, na order, naib tehsildar,
    nala conversion, namantaran, napai, natham, navi sharat, nazul, new tenure, nishandehi,
    numberdar, paddy land, pahani, paimaish, panchayat land, parimarjan, pathargadi, pattadar,
    phodi, pm kisan, podi, pokkuvaravu, poramboke, porcha, property card, ptcl, raiyat, rajasva,
    record of rights, rehabilitation package, resurvey, revenue court, revenue department,
    revenue inspector, revenue records, ryot, rythu bandhu, sada bainama, saguvali,
    sarkari zameen, satbara, sc jameen, sc land, section 4 notification, seemankan, shajra,
    shamlat, sharecropper, sirdar, sivay chak, siwaichak, solatium, spt act, st land, takseem,
    talathi, tarmim, tatima, thandaper, tippan, tribal land, ulc, van adhikar, vao,
    village common, village officer, vro, webland, wet land, अंचल अधिकारी, अंचलाधिकारी, अधिग्रहण,
    अवाप्ति, आदिवासी जमीन, आबादी भूमि, ऋण पुस्तिका, कानूनगो, किसान सम्मान, खतियान, खतौनी, खसरा,
    खसरा नंबर, खाता विभाजन, खाता संख्या, खातेदार, खातेदारी, खेवट, गाटा, गिरदावरी, गैरमजरूआ, गोचर,
    ग्राम समाज, चकबंदी, चकबन्दी, चकरोड, चरागाह, चारागाह, जमाबंदी, जमीन सर्वे, डायवर्सन, तकसीम,
    तरमीम, दाखिल खारिज, नजूल, नपाई, नामांतरकरण, नामांतरण, नामान्तरकरण, नामान्तरण, नायब तहसीलदार,
    निशानदेही, पटवारी, पत्थरगढ़ी, परिमार्जन, पर्चा खतौनी, पैमाइश, फर्द, बंजर, बंदोबस्त, बटांकन,
    बटाईदार, भू अभिलेख, भू अर्जन, भू नक्शा, भूअर्जन, भूमि सर्वे, भूमिधर, भूलेख, मुरब्बा, मौजा,
    म्यूटेशन, रकबा, राजस्व, राजस्व रिकॉर्ड, रैयत, लगान, लेखपाल, वन अधिकार, शामलात, सरकारी जमीन,
    सर्किल रेट, सिकमी, सिवायचक, सीमांकन, हदबंदी`,
  strong: `
    agricultural land, agriculture land, agriculturist, government land, govt land, khet, na plot,
    non agricultural, patta, patwari, rtc, survey number, tahasildar, tahsildar, tehsildar,
    इंतकाल, खेत, तहसीलदार, पट्टा`,
  moderate: `
    acquisition, acre, agri land, agricultural, agriculture, amin, batai, bigha, biswa, bund,
    canal, cents, chak, coffee estate, conversion, converted, cultivation, cultivator, farm house,
    farm land, farmer, farmhouse, farming, farmland, field, gunta, guntha, harvest, hectare,
    irrigation, jot, jot raha, jotna, kanal, kheti, kuan, kuye, land use, mandal, med, medh,
    nahar, napi, nhai, orchard, paddy, plantation, plough, rakba, rdo, revenue, sdm, sinchai,
    sowing, sugarcane, surveyor, taluk, tehsil, tiller, tubewell, अमीन, एकड़, एसडीएम, काश्तकार,
    किसान, कुआं, कुएं, कृषि भूमि, खेती, खेतों, गुंठा, चक, जुताई, जोत, ट्यूबवेल, डिसमिल, तहसील,
    नहर, नाप, नापी, बटाई, बिस्वा, बीघा, बुवाई, मेड़, रिकॉर्ड, सिंचाई`,
  weak: `
    ${LAND}, batwara, crop, fasal, gaon, highway, kisan, muavza, panchayat, rasta, record, survey,
    village, गांव, फसल, मुआवजा`,
  situations: [
    [
      `${LAND}, house, मकान`,
      `
        acquired, acquisition, airport, canal, compensation, dam, expressway, highway, metro,
        muavza, muawja, pipeline, road widening, tower, transmission line, टावर, नहर, बांध,
        मुआवजा, हाईवे`,
    ],
    [
      LAND,
      `
        chadha, darj, entry, map, marked, measurement, naksha, napi, online, passbook, portal,
        rasid, records, shown, survey, चढ़, दर्ज, नक्शा, नाप, रसीद, रिकॉर्ड, सर्वे`,
    ],
    [LAND, `${GOVERNMENT}, ${LOCAL_AUTHORITY}, forest, forest department, van vibhag, वन विभाग`],
    [
      LAND,
      `
        adivasi, allotted, ceiling, conversion, convert, grant, granted, sc st, tribal, अनुसूचित,
        आदिवासी, आवंटित`,
    ],
    [
      FARMLAND,
      `
        ${NEIGHBOUR}, access, boundary, fasal, jot, med, pani, path, rasta, road, water, way,
        well, जोत, पानी, फसल, मेड़, रास्ता`,
    ],
    [
      FARMLAND,
      `
        batai, build, buy, construction, lease, limit, nri, oci, purchase, rules, theka, ठेका,
        बटाई`,
    ],
    [
      `lekhpal, patwari, tahsildar, tehsildar, तहसीलदार, पटवारी, लेखपाल`,
      `${LAND}, entry, naam, name, record, report, नाम, रिपोर्ट`,
    ],
  ],
};
