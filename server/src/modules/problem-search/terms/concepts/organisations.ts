/** Organisations and professionals that several term lists share. */

export const LAWYER = `advocate, counsel, lawyer, vakil, अधिवक्ता, वकील`;

export const EMPLOYER = `
  boss, ceo, company, compny, consultancy, daftar, employer, employers, hr, kampani, management,
  manager, mnc, office, old company, org, organisation, organization, previous company,
  previous employer, seniors, seth, startup, supervisor, team lead, workplace, ऑफिस, कंपनी,
  कम्पनी, दफ्तर, नियोक्ता, नियोजक, प्रबंधन, बॉस, मैनेजर, संस्थान, सीनियर, सेठ`;

export const GOVERNMENT = `
  central government, department, dept, gov, government, govt, ministry, psu, public sector,
  railway, sarkaar, sarkar, sarkari, sarkari daftar, state government, vibhag, आयोग, मंत्रालय,
  राजकीय, राज्य, रेलवे, विभाग, शासकीय, शासन, सरकार, सरकारी`;

export const LOCAL_AUTHORITY = `
  bbmp, bdo, block office, bmc, cantonment, collector, corporation, corporator, councillor, dm,
  ghmc, gram pradhan, kmc, mcd, mla, mukhiya, municipal, municipality, nagar nigam, nagar palika,
  nagarpalika, nigam, panchayat, parshad, pmc, pradhan, prashasan, sarpanch, sdm, एसडीएम, कलेक्टर,
  जिलाधिकारी, डीएम, नगर निगम, नगर पालिका, नगरपालिका, निगम, पंचायत, पार्षद, प्रधान, प्रशासन,
  मुखिया, सरपंच`;

export const PUBLIC_AUTHORITY = `
  ${GOVERNMENT}, ${LOCAL_AUTHORITY}, adhikari, authorities, authority, officials, अधिकारी,
  प्राधिकरण`;

export const POLICE = `
  asi, chowki, cid, constable, cop, crime branch, daroga, dsp, eow, grp, inspector, io, kotwali,
  police, police station, policeman, policewale, pulis, rpf, sho, sipahi, sp office, thana, thane,
  thanedar, इंस्पेक्टर, कोतवाली, चौकी, थाना, थानेदार, दरोगा, पुलिस, पुलिसवाले, सिपाही`;

export const BANK = `
  au bank, axis, bajaj, bajaj finance, bajaj finserv, bandhan bank, bank, bank of baroda, canara,
  cholamandalam, citibank, dhfl, finance co, finance company, finance firm, finance wale,
  financer, financier, hdfc, home credit, icici, idfc, iifl, indusind, kotak, lender, lic housing,
  manappuram, muthoot, nbfc, piramal, pnb, rbl, sbi, shriram, tata capital, union bank, yes bank,
  yono, फाइनेंस, फाइनेंस कंपनी, बजाज, बैंक`;

export const BUILDER = `
  bildar, bptp, brigade group, builder, casagrand, colonizer, developer, dlf, emaar, infra,
  infratech, jaypee, m3m, omaxe, parsvnath, promoter, puravankara, realtor, realty, supertech,
  unitech, कॉलोनाइजर, डेवलपर, प्रमोटर, बिल्डर`;

export const SOCIETY = `
  aoa, apartment association, association, chairman, chs, co operative society, committee,
  cooperative society, housing society, managing committee, office bearers, owners association,
  rwa, secretary, society, sosaiti, treasurer, आरडब्ल्यूए, एसोसिएशन, सचिव, समिति, सोसाइटी,
  सोसायटी`;

export const EDUCATION_PROVIDER = `
  academy, byjus, cbse, classes, coaching, college, edtech, hostel, icse, ignou, iit, institute,
  nit, playschool, principal, school, tuition, university, vidyalaya, कॉलेज, कोचिंग, महाविद्यालय,
  यूनिवर्सिटी, विद्यालय, विश्वविद्यालय, संस्थान, स्कूल`;

export const CARE_PROVIDER = `
  aiims, anaesthetist, aspatal, chemist, clinic, compounder, daktar, dentist, dermatologist, doc,
  doctor, dr, gynaecologist, gynec, hospital, hospital wale, lab, medical store, nurse,
  nursing home, pathology, pharmacy, physician, physiotherapist, radiologist, surgeon, अस्पताल,
  कंपाउंडर, क्लिनिक, चिकित्सक, डाक्टर, डॉक्टर, नर्स, नर्सिंग होम, मेडिकल स्टोर, लैब, सर्जन,
  हॉस्पिटल`;

export const BUSINESS_PARTY = `
  aadhti, agency, architect, arhtiya, client, consultant, contractor, customer, distributor,
  exporter, franchisor, freelancer, importer, influencer, interior designer, main contractor,
  manufacturer, party, retailer, shipping line, stockist, sub contractor, subcontractor, supplier,
  thekedar, trader, transporter, vendor, vyapari, wholesaler, आढ़तिया, आढ़ती, क्लाइंट, ठेकेदार,
  पार्टी, व्यापारी, सप्लायर`;

export const TRADESPERSON = `
  astrologer, banquet, boutique, broker, cameraman, carpenter, caterer, cctv guy, consultant,
  contractor, courier, darzi, decorator, dry cleaner, electrician, event planner, garage, gym,
  hall, halwai, hotel, installer, interior, jeweller, laundry, makeup artist, marriage bureau,
  mason, mechanic, mistri, mover, painter, parlour, pest control, photographer, plumber, resort,
  restaurant, salon, sunar, tailor, technician, tent wale, thekedar, tour, travel agency,
  travel agent, tutor, venue, video wale, videographer, wedding planner, workshop, कूरियर, जिम,
  टूर, टेंट वाले, ठेकेदार, दर्जी, पार्लर, फोटोग्राफर, मिस्त्री, सुनार, हलवाई, होटल`;
