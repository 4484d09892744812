import { NEIGHBOUR } from '../concepts/people.js';
import { NUISANCE } from '../concepts/wrongs.js';
import type { WeightedTerms } from '../types.js';

export const ENVIRONMENT_TERMS: WeightedTerms = {
  decisive: `
    air quality, animal cruelty, aqi, awara kutte, biodiversity, blasting, brick kiln,
    buffer zone, burning garbage, burning plastic, catchment, consent to operate, cpcb, crusher,
    crz, cutting trees, decibel, deforestation, dpcc, dump yard, dumping ground, eco sensitive,
    eent bhatta, effluent, eia, emissions, environment clearance, environment law, environmental,
    etp, flood plain, floodplain, forest clearance, green belt, green tribunal, groundwater,
    hot mix, illegal borewell, illegal mining, incinerator, int bhatta, khanan, kspcb, landfill,
    loud speaker, mangrove, moef, mpcb, ngt, parali, paryavaran, pcb, poaching, pollute,
    pollution, pollution board, pradushan, rajakaluve, reserved forest, ret khanan, rmc plant,
    sanctuary, sand mining, silence zone, single use plastic, smog, spcb, stone crusher,
    storm water drain, stubble, tiger reserve, tnpcb, tree authority, tree cutting, tree felling,
    tree officer, untreated, water body, wetland, wildlife, अभयारण्य, अवैध कटाई, आवारा कुत्ते,
    ईंट भट्ठा, एनजीटी, क्रशर, खनन, जलस्रोत, डंपिंग, ध्वनि प्रदूषण, पराली, पर्यावरण, प्रदूषण, भूजल,
    लाउडस्पीकर, वन्यजीव, वायु प्रदूषण`,
  strong: `
    badbu, dhuan, dumping, fumes, ganda pani, garbage, loudspeaker, mobile tower, noise, quarry,
    sewage, shor, stray dogs, street dog, गंदा पानी, धुआं, बदबू, मोबाइल टावर, शोर`,
  moderate: `
    asthma, awara, banyan, barking, bhonpu, biomedical, borewell, cattle, cement plant, chemical,
    chimney, construction debris, contaminated, debris, dg set, dhool, dhuen, dhuye,
    diesel generator, distillery, dj, drainage, dust, dyeing, e waste, environment, firecrackers,
    flies, fly ash, forest, forest department, foundry, gandagi, gutter, hazardous, hill cutting,
    honking, industrial waste, jungle, kachra, karkhana, kiln, kuda, lake, loud, mining, monkeys,
    mosquitoes, nadi, noisy, nullah, odour, open defecation, open drain, pahad, patakhe, ped,
    peepal, pigs, plastic, pond, poultry, power plant, raakh, radiation, rice mill, river,
    sapling, septic, sewer, slaughterhouse, smell, smoke, soot, stench, stink, stray, strays,
    sugar mill, talab, tannery, toxic, van vibhag, vibration, आवाज, आवारा, कचरा, कारखाना, कूड़ा,
    केमिकल, गंदगी, गटर, चिमनी, जंगल, डीजे, तालाब, दुर्गंध, धुएं, धूल, ध्वनि, नदी, नाला, पटाखे,
    पहाड़, पीपल, पेड़, बंदर, भट्ठा, राख, वन विभाग, सीवर`,
  weak: `${NUISANCE}, animal, awaz, drain, factory, mill, nuisance, tree, फैक्ट्री`,
  situations: [
    [
      `
        ${NEIGHBOUR}, banquet, bar, bhatta, chakki, construction, dairy, dj, factory, generator,
        hall, industry, karkhana, kiln, machine, mill, mosque, plant, poultry, pub, restaurant,
        shed, temple, unit, workshop, कारखाना, चक्की, डीजे, प्लांट, फार्म, फैक्ट्री, भट्ठा, मशीन`,
      NUISANCE,
    ],
    [`ped, tree, पेड़`, `chopped, cut, felled, kaat, कट, कटाई, काट`],
    [
      `azan, band baja, dj, horn, music, speaker, डीजे, स्पीकर`,
      `
        bajta, late, loud, mandir, masjid, midnight, mosque, night, plays, raat, subah, temple,
        बजता, मंदिर, मस्जिद, रात`,
    ],
    [
      `canal, forest, hill, lake, nadi, park, pond, river, stream, talab, तालाब, नदी, नहर, पहाड़`,
      `
        debris, destroy, dirty, dumping, encroach, filling, kabza, ret, sand, कब्जा, पाट, बजरी,
        बालू, रेत`,
    ],
    [
      `air, borewell, hawa, pani, water, well, पानी, हवा`,
      `black, contaminated, dirty, foam, poisonous, red, toxic, zehrila, जहरीला, दूषित`,
    ],
    [
      `garbage, kachra, kuda, plastic, tyres, waste, कचरा, कूड़ा`,
      `burn, daal, dump, fek, jala, throw, जला, डाल, फेंक`,
    ],
  ],
};
