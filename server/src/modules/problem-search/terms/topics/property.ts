import { RESIDING, SALE, VACATING } from '../concepts/actions.js';
import { LOCAL_AUTHORITY } from '../concepts/organisations.js';
import { IN_LAWS, NEIGHBOUR, RELATIVE } from '../concepts/people.js';
import { IMMOVABLE_PROPERTY, LAND, PREMISES, SHARE } from '../concepts/things.js';
import { EXPULSION, FRAUD, OCCUPATION } from '../concepts/wrongs.js';
import type { WeightedTerms } from '../types.js';

export const PROPERTY_TERMS: WeightedTerms = {
  decisive: `
    absolute sale deed, adverse possession, agreement to sell, akrama sakrama, ancient lights,
    approach road, atikraman, bainama, bantwara, batwara, bayana, benama, benami, bhu mafia,
    cancellation deed, chain documents, chain of documents, circle rate, clear title,
    confirmation deed, correction deed, daan patra, declaration of title, dispossessed,
    dispossession, double registration, easement, encroach, encroachment, encumbrance,
    exchange deed, family partition, final decree, freehold, gift deed, gift settlement,
    gpa property, gpa sale, guideline value, gunthewari, hakka sod, haktyag, haq tyag, hiba,
    hibanama, illegal construction, illegal encroachment, illegal occupation, illegal possession,
    isar pavti, joint family property, joint property, kabja, kabza, kachi colony, kharedi khat,
    kobala, land dispute, land grabbing, land locked, land mafia, landlocked, lease cum sale,
    leasehold, legal scrutiny, link document, lis pendens, lrs, marketable title, mesne profits,
    metes and bounds, mother deed, notarised sale, oral partition, ouster, parent document,
    partition, partition deed, partition suit, party wall, permissive possession, plan approval,
    plan sanction, pre emption, preemption, preliminary decree, prior deed, private road,
    property dispute, property registration, property share, property transfer,
    property verification, ratification deed, rectification deed, release deed, relinquishment,
    revenue site, right of way, right to light, sale deed, sathekhat, settlement deed,
    sub registrar, suit for possession, supplementary deed, surrender deed, title deed,
    title dispute, title report, title search, title suit, transfer of property,
    unapproved layout, unauthorised colony, unauthorised construction, unauthorized construction,
    अतिक्रमण, अवैध निर्माण, कब्जा, कब्जाधारी, कब्जेदार, दान पत्र, दानपत्र, बंटवारा, बटवारा, बयाना,
    बेनामी, बैनामा, भू माफिया, भूमाफिया, रजिस्टर्ड बैनामा, रिलीज डीड, विक्रय पत्र, विक्रयपत्र,
    विभाजन, सह स्वामी, सुखाधिकार, हक त्याग, हकत्याग, हकशुफा, हिबा`,
  strong: `
    agreement for sale, agreement of sale, agreement to sale, boundary wall, building plan,
    co owner, common passage, common wall, conveyance deed, deed, gpa, joint owner, katha, khatha,
    pathway, poa, power of attorney, property documents, property papers, rajistri, registry,
    roof rights, sale agreement, stamp duty, terrace rights, undivided share, waqf, रजिस्ट्री`,
  moderate: `
    a khata certificate, aangan, absolute owner, access road, acre, act on behalf,
    agricultural land, ancestral, authority to act, b khata, bantega, baramda, basement, batega,
    bda site, bechan, boundaries, boundary, caretaker, chabutra, chajja, chardiwari, chauhaddi,
    co sharer, compound wall, conveyance, corner plot, corner site, cosharer, dakhal, deewar,
    demarcate, demolition, dimensions, e khata, ec, encumbrances, family house, fence, frontage,
    gaj, gidc, gift, hissa, hissedar, hissedari, immovable, independent house, index 2, jamin,
    jaydad, joint name, jointly owned, kharidar, khata transfer, khidki, land, land owner,
    landowner, layout, leased plot, makan, malikana, malkiyat, manzil, market value, midc,
    mortgage deed, mukhtarnama, naam karna, naam karwana, naksha, nali, neev, occupied, old house,
    open plot, original deed, original owner, original papers, own share, ownership, padosi,
    parental home, parental house, parnala, passage, plot, power attorney, previous owner,
    property, property dealer, pushtaini, rasta, real owner, registrar, registration office,
    resale, residential plot, riico, roshandan, saanjha, sajha, sale consideration, sampatti,
    sanjha, schedule property, self acquired, seller, setback, setbacks, site, sole owner, spa,
    sq yards, sro, staircase, swamitva, tin shed, title, title holder, title papers, token,
    token amount, trespass, unregistered, upsida, vacant land, wall, zameen, आंगन, कागजात, क्रेता,
    खरीदार, खिड़की, गज, गिफ्ट डीड, चबूतरा, चारदीवारी, चौहद्दी, छज्जा, जमीन, जायदाद, दखल, दीवार,
    नक्शा, नाम करना, नाम करवाना, नाली, नींव, पड़ोसी, परनाला, पावर ऑफ अटॉर्नी, पुश्तैनी, पैतृक,
    प्रॉपर्टी, प्रॉपर्टी डीलर, प्लॉट, बंटना, बंटेगा, बेचान, भूखंड, मंजिल, मकान, मालिकाना,
    मिल्कियत, मुख्तारनामा, रास्ता, रोशनदान, विक्रेता, संपति, संपत्ति, सम्पत्ति, साझा, सीढ़ी,
    सेल डीड, स्टांप, स्टाम्प, स्वामित्व, हिस्सा, हिस्सेदार`,
  weak: `
    ${IMMOVABLE_PROPERTY}, ${NEIGHBOUR}, approved, bbmp, bda, bech, bhaiyon, broker, built, buy,
    buyer, chacha, construction, darwaza, divide, extent, floor, gali, gate, ghmc, house,
    inherited, kagaz, kharid, nri, oc, own, owned, papers, path, possession, price, purchase,
    register, registration, road, roof, sale, sauda, sell, share, siblings, terrace, verify,
    village, window, कागज, खरीद, गली, चाचा, छत, दरवाजा, बेच, सौदा`,
  situations: [
    [
      IMMOVABLE_PROPERTY,
      `${SALE}, daan, donate, gift, naam, name, register, registration, transfer, दान, नाम`,
    ],
    [
      IMMOVABLE_PROPERTY,
      `
        ${FRAUD}, ${OCCUPATION}, dispute, documents, injunction, kagaz, litigation, papers,
        stay order, title, vivad, कागज, कागजात, विवाद, स्टे`,
    ],
    [IMMOVABLE_PROPERTY, SHARE],
    [
      NEIGHBOUR,
      `
        ${LAND}, balcony, blocked, build, building, built, chajja, chhat, construction, darwaza,
        deewar, digging, door, drain, extended, fence, gate, khidki, nali, passage, rasta, road,
        tree, wall, window, खिड़की, छज्जा, छत, दरवाजा, दीवार, नाली, निर्माण, रास्ता`,
    ],
    [
      `access, entrance, gali, lane, passage, path, pathway, rasta, road, way, गली, रास्ता`,
      `band, blocked, closed, gate, not allowing, not letting, obstructing, rok, wall, बंद, रोक`,
    ],
    [RELATIVE, SALE, `${SHARE}, bina, without consent, without telling, बिना`],
    [
      RELATIVE,
      `${EXPULSION}, ${OCCUPATION}, ${VACATING}`,
      `${IMMOVABLE_PROPERTY}, parental home, parental house`,
    ],
    [`daan, gift, गिफ्ट, दान`, `${RELATIVE}, cancel, radd, revoke, take back, निरस्त, रद्द`],
    [
      `buyer, kharidar, purchaser, seller, खरीदार, विक्रेता`,
      `advance, agreement, backing out, balance, registration, token, एग्रीमेंट`,
    ],
    [
      `${IN_LAWS}, ${RELATIVE}`,
      `
        angutha, likh, naam kar, naam karwa, sign, signature, thumb impression, अंगूठा, नाम कर,
        नाम करवा, लिख`,
      `${IMMOVABLE_PROPERTY}, everything, noc, sab, सब`,
    ],
    [
      `${PREMISES}, construction, wall`,
      LOCAL_AUTHORITY,
      `
        approval, demolish, demolition, deviation, naksha, notice, permission, sealed, नक्शा,
        नोटिस`,
    ],
    [`${IN_LAWS}, ${RELATIVE}`, RESIDING, `${EXPULSION}, ${OCCUPATION}, ${VACATING}`],
    [`registration, registry`, `buyer, owner, seller`, `absent, come, present, sign`],
  ],
};
