import { DEMAND, OWNERSHIP_TRANSFER } from '../concepts/actions.js';
import { GOVERNMENT, LOCAL_AUTHORITY } from '../concepts/organisations.js';
import { NEIGHBOUR } from '../concepts/people.js';
import { COMPENSATION, FARMLAND, LAND } from '../concepts/things.js';
import { MISTAKE, NEGATION } from '../concepts/wrongs.js';
import type { WeightedTerms } from '../types.js';

export const LAND_REVENUE_TERMS: WeightedTerms = {
  decisive: `
    11e, 143 conversion, 1b record, 22a, 7 12, 712 extract, 79b, 8a extract, abadi land,
    acquisition award, adangal, adhigrahan, adivasi jameen, agricultural to residential,
    agriculturist certificate, akarband, anadheenam, anchal adhikari, anyror, assigned land,
    assigned patta, b kharab, bagar hukum, bandobast, banglarbhumi, banjar, bargadar, bataidar,
    bhoodan, bhoomi portal, bhu abhilekh, bhu bharati, bhu naksha, bhulekh, bhumi sudhar,
    bhumidhar, bhumidhari, bl lro, bllro, board of revenue, chak road, chakbandhi, chakbandi,
    chakmarg, chakrod, change of land use, charagah, chitta, circle officer, class 2 land, clu,
    cnt act, consolidation of holdings, d patta, dag number, dakhal kharij, dakhil kharij,
    dakhilkharij, dc conversion, dclr, demarcation, dhara 67, dhara 91, dharani, dharani portal,
    diversion of land, dkt, dlr survey, dry land, e pattadar, fard, farmer certificate, ferfar,
    fmb, forest land, forest rights, fouti, fra claim, fragmentation, gair khatedari, gair majrua,
    gairan, gat number, gata sankhya, gauchar, girdawari, gochar, gomala, gram sabha land,
    gram samaj, gramakantam, gramsabha land, grant land, granted land, grazing land, gut number,
    hadbandi, harijan jameen, hissa survey, inam land, intakal, intkal, jamabandhi, jamabandi,
    jamin rasid, jamin survey, kanungo, kashtkar, katoni, kharab land, kharij dakhil, khasara,
    khasra, khata alag, khata batwara, khatauni, khatauni number, khatedar, khatedari, khatian,
    khatiyan, khatoni, khautani, khesra, khewat, khud kasht, kiadb, kul hakka, kul kayda,
    kul rights, kumki, lagaan, lagan rasid, lal dora, lambardar, land acquired, land acquisition,
    land ceiling, land conversion, land grant, land losers, land measurement, land passbook,
    land pooling, land records, land reforms, land revenue, land survey, land tribunal, larr,
    lekhpal, lpc certificate, lr plot, mauja, medbandi, mee bhoomi, meebhoomi, mojani, mouza,
    mplrc, mro, murabba, mutation, muteshan, na conversion, na order, na permission,
    naib tehsildar, naksha durusti, nala conversion, namantaran, napai, natham, navi sharat, nazul,
    new tenure, nishandehi, numberdar, paddy land, pahani, paimaish, panchayat land, parimarjan,
    pathargadi, patta transfer, pattadar, pattedar, pm kisan, podi, pokkuvaravu, poramboke,
    poramboku, porcha, prohibited list, property card, ptcl, raiyat, rajasva, record of rights,
    rehabilitation package, resurvey, revenue court, revenue department, revenue entry,
    revenue inspector, revenue map, revenue officer, revenue records, ror, ryot, rythu bandhu,
    sada bainama, saguvali, sahkhatedar, sarkari zameen, satbara, sc jameen, sc land,
    section 4 notification, seemankan, shajra, shamlat, sharecropper, sirdar, sivay chak,
    siwaichak, solatium, spt act, st land, survey sketch, takseem, talathi, tarmim, tatima,
    tehsil record, thandaper, tippan, tribal land, ulc, van adhikar, vao, village common,
    village officer, vro, wakf land, webland, wet land, अंचल अधिकारी, अंचलाधिकारी, अंश निर्धारण,
    अधिग्रहण, अवाप्ति, आदिवासी जमीन, आबादी भूमि, आराजी, ऋण पुस्तिका, कानूनगो, किसान सम्मान, कुर्रा,
    खतियान, खतौनी, खसरा, खसरा नंबर, खाता अलग, खाता बंटवारा, खाता विभाजन, खाता संख्या, खातेदार,
    खातेदारी, खारिज दाखिल, खेवट, खेसरा, गाटा, गिरदावरी, गैर खातेदारी, गैरमजरूआ, गोचर,
    ग्राम सभा जमीन, ग्राम समाज, चक रोड, चकबंदी, चकमार्ग, चकरोड, चरागाह, चारागाह, जमाबंदी,
    जमीन रसीद, जमीन सर्वे, डायवर्सन, तकसीम, तरमीम, दाखिल खारिज, धारा 67, धारा 91, नक्शा दुरुस्ती,
    नजूल, नपाई, नामांतरकरण, नामांतरण, नायब तहसीलदार, निशानदेही, पटवारी, पत्थरगढ़ी, परिमार्जन,
    पर्चा खतौनी, पैमाइश, फर्द, बंजर, बंदोबस्त, बटांकन, बटाईदार, भू अभिलेख, भू अर्जन, भू नक्शा,
    भूअर्जन, भूमि रूपांतरण, भूमि सर्वे, भूमिधर, भूमिहीन, भूलेख, मुरब्बा, मेड़बंदी, मौजा, म्यूटेशन,
    रकबा, राजस्व, राजस्व रिकॉर्ड, रैयत, लगान, लेखपाल, वन अधिकार, शामलात, सरकारी जमीन, सर्किल रेट,
    सहखातेदार, सिकमी, सिवायचक, सीमांकन, हदबंदी`,
  strong: `
    agricultural land, agriculture land, agriculturist, government land, khet, na plot,
    non agricultural, patta, patwari, rtc, survey number, tahasildar, tahsildar, tehsildar, इंतकाल,
    खेत, तहसीलदार, पट्टा`,
  moderate: `
    abadi, acers, acquisition, acre, agri land, agricultural, agriculture, amin, batai, bigha,
    biswa, bund, buvai, canal, cents, chak, coffee estate, collector order, conversion, converted,
    cultivation, cultivator, deputy commissioner, farm house, farm land, farmer, farmhouse,
    farming, farmland, field, gram sabha, gunta, guntha, harvest, hectare, irrigation, jot,
    jot raha, jotna, jutai, kanal, khalihan, kheti, kuan, kuye, land use, mamlatdar, mandal,
    mandal office, med, medh, nahar, napi, nhai, orchard, paddy, plantation, plough, prant officer,
    rakba, rdo, revenue, sdm, sinchai, sowing, sub division, subdivision, sugarcane, survey no,
    surveyor, taluk, tehsil, tenant farmer, tiller, tubewell, village accountant, village map,
    अधिया, अमीन, आबादी, आरआई, एकड़, एसडीएम, काश्तकार, किसान, कुआं, कुएं, कृषि भूमि, खलिहान, खेती,
    खेतों, गुंठा, ग्राम सभा, ग्रामसभा, चक, जुताई, जोत, ट्यूबवेल, डिसमिल, तहसील, नहर, नाप, नापी,
    बटाई, बिस्वा, बीघा, बुवाई, मेड़, रिकॉर्ड, सिंचाई`,
  weak: `
    ${LAND}, abhilekh, acquired, allotted, batwara, borewell, boundary, chadha, collector, crop,
    darj, entry, fasal, forest, ganna, gaon, gehu, gramin, grant, highway, kabza, kisan, map,
    measure, measuring, mitti, muavza, naksha, panchayat, rasid, rasta, record, rural, sketch,
    soil, survey, village, अभिलेख, कब्जा, कलेक्टर, गन्ना, गांव, गेहूं, ग्रामीण, चढ़ा, दर्ज, धान,
    नक्शा, फसल, बोरवेल, भू, मिट्टी, मुआवजा, रसीद`,
  situations: [
    [
      `${LAND}, gaon, house, village, गांव, मकान`,
      `
        ${COMPENSATION}, acquired, acquisition, airport, bypass, canal, dam, expressway, gas line,
        high tension, highway, metro, pipeline, power line, railway line, ring road, road built,
        road through, road widening, sadak bana, sadak me, tower, transmission line, टावर, नहर,
        बांध, बाईपास, रेलवे लाइन, सड़क बना, सड़क में, हाईटेंशन, हाईवे`,
    ],
    [
      LAND,
      `
        ${MISTAKE}, chadha, darj, entry, kam, less, map, marked, measure, measurement, naam chadha,
        naksha, nap, napi, napna, online, passbook, portal, rasid, records, shown, survey, tehsil,
        कम, चढ़, तहसील, दर्ज, नक्शा, नाप, रसीद, रिकॉर्ड, सर्वे`,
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
        ${NEIGHBOUR}, access, boundary, fasal, jot, med, pani, path, rasta, road, water, way, well,
        जोत, पानी, फसल, मेड़, रास्ता`,
    ],
    [
      FARMLAND,
      `batai, build, buy, construction, lease, limit, nri, oci, purchase, rules, theka, ठेका, बटाई`,
    ],
    [
      `
        kanungo, lekhpal, patwari, tahsildar, tehsil, tehsildar, कानूनगो, तहसील, तहसीलदार, पटवारी,
        लेखपाल`,
      `
        ${DEMAND}, ${LAND}, ${NEGATION}, entry, file, naam, name, notice, record, report, नाम,
        नोटिस, फाइल, रिपोर्ट`,
    ],
    [
      `
        7 12, adangal, fard, jamabandi, khasra, khatauni, khatiyan, land records, pahani, patta,
        revenue records, rtc, खतियान, खतौनी, खसरा, जमाबंदी, फर्द, भू अभिलेख, राजस्व रिकॉर्ड`,
      `${MISTAKE}, ${OWNERSHIP_TRANSFER}, hata, kaat, missing, removed, काट, हटा`,
    ],
  ],
};
