import { NEIGHBOUR } from '../concepts/people.js';
import { NUISANCE } from '../concepts/wrongs.js';
import type { WeightedTerms } from '../types.js';

export const ENVIRONMENT_TERMS: WeightedTerms = {
  decisive: `
    air quality, animal abuse, animal cruelty, aqi, awara kutte, bio medical waste, biodiversity,
    blasting, brick kiln, buffer zone, burning garbage, burning plastic, catchment, chemical waste,
    coastal zone, consent to establish, consent to operate, cpcb, crusher, crz, cutting trees,
    decibel, deforestation, dpcc, dump yard, dumping ground, eco sensitive, effluent, eia,
    emissions, environment clearance, environment law, environmental, etp, flood plain, floodplain,
    forest clearance, forest conservation, green belt, green tribunal, ground water, groundwater,
    hare ped, hazardous waste, hot mix, illegal borewell, illegal felling, illegal mining,
    illegal quarry, incinerator, int bhatta, khanan, kspcb, landfill, loud speaker, mangrove, moef,
    mpcb, ngt, noise limit, parali, paryavaran, pcb, ped katai, pollute, pollution,
    pollution board, polution, pradusan, pradushan, rajakaluve, reserved forest, ret khanan,
    rmc plant, sanctuary, sand mafia, sand mining, sewage discharge, silence zone,
    single use plastic, smog, solid waste, spcb, stone crusher, storm water drain, stubble,
    tiger reserve, tnpcb, tree authority, tree cutting, tree felling, tree officer, untreated,
    water body, wetland, wildlife, अभयारण्य, अवैध कटाई, आवारा कुत्ते, ईंट भट्ठा, एनजीटी, क्रशर,
    खनन, जलस्रोत, डंपिंग, ध्वनि प्रदूषण, पराली, पर्यावरण, पशु क्रूरता, पेड़ कटाई, प्रदूषण,
    बालू माफिया, ब्लास्टिंग, भूजल, रेत माफिया, लाउडस्पीकर, वन संरक्षण, वन्यजीव, वायु प्रदूषण,
    हरे पेड़`,
  strong: `
    badbu, dhuan, dumping, fumes, ganda pani, garbage, khadan, loudspeaker, mobile tower, noise,
    quarry, sewage, shor, stray dogs, street dog, खदान, गंदा पानी, धुआं, बदबू, मोबाइल टावर, शोर`,
  moderate: `
    aara machine, aatishbaji, asthma, atta chakki, awara, bajri, banyan, barking, bhonpu,
    biomedical, borewell, carcass, cattle, cement plant, chakki, chemical, chimney, climate,
    coal dust, construction debris, contaminated, debris, dg set, dhool, dhuen, dhuye,
    diesel generator, distillery, dj, drain water, drainage, dumpyard, dung, dust, dustbin, dyeing,
    e waste, ecology, elephant, environment, exhaust, firecrackers, fireworks, fish dying, flies,
    fly ash, forest, forest department, foundry, ganda nala, gandagi, gobar, greenery, gutter,
    hariyali, hazardous, hill cutting, honking, industrial waste, jheel, johad, jungle, kachra,
    karkhana, kiln, kuda, lake, leopard, loud, machhar, machhli, machhliya, makkhi, mining,
    mitti khudai, monkeys, mosquitoes, murgi farm, nadi, nilgai, noisy, nullah, odour,
    open defecation, open drain, pahad, pakshi, patakhe, peacock, ped, peepal, pigs, plastic,
    poaching, pokhar, pond, poultry, power plant, powerloom, raakh, radiation, recycle, rice mill,
    river, rubbish, sapling, septic, sewer, slaughterhouse, smell, smoke, soot, stagnant, stench,
    stink, stray, strays, sugar mill, talab, tannery, toxic, trash, van vibhag, vibration, welding,
    wild animals, zehrila, आटा चक्की, आतिशबाजी, आरा मशीन, आवाज, आवारा, कचरा, कारखाना, कूड़ा,
    केमिकल, गंदगी, गंदा नाला, गटर, गोबर, चक्की, चिमनी, जंगल, जहरीला, जोहड़, झील, डीजे, तालाब,
    दुर्गंध, धुएं, धूल, ध्वनि, नदी, नाला, नीलगाय, पक्षी, पटाखे, पहाड़, पीपल, पेड़, पोखर, बंदर,
    बजरी, बालू, भट्ठा, मक्खी, मच्छर, मछलियां, मछली, मिट्टी खुदाई, मुर्गी फार्म, राख, वन विभाग,
    सीवर, हरियाली, हॉर्न`,
  weak: `
    ${NUISANCE}, air, all day, all night, animal, balu, beach, bimar, birds, coal, coast, cows,
    dairy, din bhar, dogs, drain, factory, fish, hawa, health, horn, industry, janwar, koyla,
    kutte, mill, nala, nature, pani, pashu, plant, raat bhar, residential area, sleep, soil,
    speaker, tree, udyog, water, उद्योग, कुत्ते, कोयला, जानवर, दिन भर, पशु, पानी, फैक्टरी,
    फैक्ट्री, बीमार, रात भर, हवा`,
  situations: [
    [
      `
        ${NEIGHBOUR}, banquet, bar, bhatta, cafe, chakki, club, construction, crusher, dairy, dj,
        eatery, factory, farm, generator, godown, gym, hall, hotel, industry, karkhana, kiln,
        machine, mandir, marriage hall, masjid, mill, mosque, plant, poultry, pub, restaurant,
        shed, shop, tannery, temple, unit, workshop, कारखाना, गोदाम, चक्की, डीजे, डेयरी, प्लांट,
        फार्म, फैक्टरी, फैक्ट्री, भट्ठा, मंदिर, मशीन, मस्जिद, मिल, होटल`,
      NUISANCE,
    ],
    [`ped, tree, पेड़`, `axed, chopped, cut, cutting, kaat, uprooted, कट, काट`],
    [
      `azan, band baja, dj, horn, music, speaker, डीजे, स्पीकर`,
      `
        bajta, late, loud, mandir, masjid, midnight, mosque, night, plays, raat, subah, temple,
        बजता, मंदिर, मस्जिद, रात`,
    ],
    [
      `canal, forest, hill, lake, nadi, park, pond, river, stream, talab, तालाब, नदी, नहर, पहाड़`,
      `
        blasting, cutting, debris, destroy, dirty, dumping, encroach, filling, kaat, kabza,
        levelled, ret, sand, कब्जा, काट, पाट, बजरी, बालू, रेत`,
    ],
    [
      `air, borewell, hawa, pani, water, well, पानी, हवा`,
      `black, contaminated, dirty, foam, poisonous, red, toxic, zehrila, जहरीला, दूषित`,
    ],
    [
      `
        carcass, debris, garbage, kachra, kuda, malba, needles, plastic, syringes, tyres, waste,
        कचरा, कूड़ा, मलबा`,
      `burn, daal, dump, fek, jala, throw, जला, डाल, फेंक`,
    ],
    [
      `factory, industry, karkhana, mill, plant, कारखाना, फैक्टरी, फैक्ट्री, मिल`,
      `canal, khet, lake, nadi, pond, river, talab, खेत, तालाब, नदी, नहर`,
      `discharge, pani, waste, water, पानी`,
    ],
    [
      `
        all day, all night, der raat, din bhar, late night, midnight, raat bhar, whole night,
        दिन भर, देर रात, रात भर`,
      `${NUISANCE}, band baja, dj, firecrackers, music, patakhe, डीजे, पटाखे`,
    ],
    [
      `drain, gutter, naala, nali, sewer, नाला, नाली, सीवर`,
      `bimari, choked, jam, on road, overflowing, sadak par, stagnant, जाम, बीमारी, सड़क पर`,
    ],
  ],
};
