/** Organisations and professionals that several term lists share. */

export const LAWYER = `advocate, counsel, lawyer, vakil, अधिवक्ता, वकील`;

export const EMPLOYER = `
  bhatta malik, boss, ceo, company, consultancy, current company, daftar, employer, employers,
  ex boss, ex company, ex employer, factory malik, factory owner, firm, hotel malik, hr,
  last company, management, manager, mill malik, mnc, new company, office, old company, old firm,
  org, organisation, organization, previous company, previous employer, previous organisation,
  sahab, seniors, seth, startup, supervisor, team lead, tl, workplace, एचआर, ऑफिस, कंपनी, दफ्तर,
  नियोक्ता, नियोजक, प्रबंधन, फैक्ट्री मालिक, बॉस, भट्ठा मालिक, मिल मालिक, मैनेजमेंट, मैनेजर,
  संस्थान, साहब, सीनियर, सुपरवाइजर, सेठ, होटल मालिक`;

export const GOVERNMENT = `
  central government, coal india, cpwd, department, government, government office, jal nigam,
  ministry, psb, psu, public sector, pwd, railway, rajkiya, sarkar, sarkari, sarkari daftar,
  srkari, state government, vibhag, zilla parishad, आयोग, गवर्नमेंट, जिला परिषद, डाक विभाग,
  पीडब्ल्यूडी, मंत्रालय, राजकीय, राज्य, रेलवे, विभाग, शासकीय, शासन, सरकार, सरकारी`;

export const LOCAL_AUTHORITY = `
  bbmp, bdo, block office, bmc, cantonment, civic body, collector, corporation, corporator,
  councillor, dm, ghmc, gram pradhan, gram sachiv, gram sevak, gvmc, kmc, local body, mcd, mcg,
  mcgm, mla, mukhiya, municipal, municipality, nagar nigam, nagar palika, nagar parishad,
  nagarpalika, nigam, nmmc, panchayat, parshad, pcmc, pmc, pradhan, prashasan, sarpanch, sdm,
  town planning, ward office, एसडीएम, कलेक्टर, ग्राम सचिव, जिलाधिकारी, डीएम, नगर निगम, नगर परिषद,
  नगर पालिका, नगरपालिका, निगम, पंचायत, पार्षद, प्रधान, प्रशासन, बीडीओ, मुखिया, सरपंच`;

export const PUBLIC_AUTHORITY = `
  ${GOVERNMENT}, ${LOCAL_AUTHORITY}, adhikari, authorities, authority, officials, अधिकारी,
  प्राधिकरण`;

export const POLICE = `
  acp office, asi, chauki, chowki, cid, commissioner of police, constable, cop, crime branch,
  daroga, dcp, dsp, eow, grp, havaldar, head constable, inspector, io, kotwali, police,
  police station, police wale, policeman, policewale, rpf, sho, sipahi, sp office, ssp,
  sub inspector, thana, thanedar, इंस्पेक्टर, एसएचओ, एसपी, कोतवाली, चौकी, थाना, थानेदार, दरोगा,
  पुलिस, पुलिसकर्मी, पुलिसवाले, सिपाही, हवलदार`;

export const BANK = `
  amex, au bank, axis, baink, bajaj, bajaj finance, bajaj finserv, bandhan bank, bank,
  bank of baroda, bank of india, benk, canara, cholamandalam, citibank, dhfl, equitas,
  federal bank, finance co, finance company, finance firm, finance wale, financer, financier,
  fullerton, gramin bank, hdb, hdfc, hero fincorp, home credit, hsbc, icici, idbi, idfc, iifl,
  indiabulls, indusind, iob, kotak, lender, lic housing, mahindra finance, manappuram, muthoot,
  nbfc, piramal, pnb, rbl, sbi, shriram, standard chartered, tata capital, tvs credit, uco,
  ujjivan, union bank, yes bank, yono, एचडीएफसी, एसबीआई, पीएनबी, फाइनेंस, फाइनेंस कंपनी, फाइनेंसर,
  फायनेंस, बजाज, बैंक, मुथूट`;

export const BUILDER = `
  bildar, bilder, bptp, brigade group, buider, builder, casagrand, coloniser, colonizer,
  construction company, developer, dlf, emaar, infra, infratech, jaypee, land developer, m3m,
  omaxe, parsvnath, promoter, puravankara, real estate company, realtor, realty, supertech,
  unitech, कालोनाइजर, डेवलपर, प्रमोटर, बिल्डर, बिल्डर्स`;

export const SOCIETY = `
  aoa, apartment association, association, building committee, building secretary, building wale,
  chairman, chs, co operative society, committee, coop, cooperative society, gated community,
  housing society, management committee, managing committee, mc, office bearers,
  owners association, president, residents association, rwa, secretary, sociaty, society,
  society wale, socity, sosaiti, treasurer, अध्यक्ष, आरडब्ल्यूए, एसोसिएशन, कमेटी, बिल्डिंग वाले,
  सचिव, समिति, सेक्रेटरी, सोसाइटी, सोसाइटी वाले, सोसाईटी, सोसायटी`;

export const EDUCATION_PROVIDER = `
  academy, board exam, byjus, cbse, classes, clg, coaching, colg, collage, college, daycare,
  edtech, hostel, icse, ignou, iit, institute, institution, nios, nit, playschool, pre school,
  principal, school, tuition, univ, university, vidyalaya, vtu, इंस्टीट्यूट, कालेज, कोचिंग, ट्यूशन,
  महाविद्यालय, यूनिवर्सिटी, विद्यालय, विश्वविद्यालय, संस्थान, स्कूल`;

export const CARE_PROVIDER = `
  aiims, anaesthetist, aspatal, asptal, cardiologist, chemist, clinic, compounder, dactor, daktar,
  dentist, dermatologist, diagnostic centre, doc, doctar, docter, doctor, dr, gynac, gynaecologist,
  gynec, haspatal, hospital, hospital wale, lab, medical college, medical staff, medical store,
  nurse, nursing home, oncologist, ortho, paediatrician, pathology, pharmacy, phc, physician,
  physiotherapist, radiologist, surgeon, vet, ward boy, अस्पताल, कंपाउंडर, क्लिनिक, चिकित्सक,
  चिकित्सालय, डाक्टर, डेंटिस्ट, नर्स, नर्सिंग होम, मेडिकल स्टोर, लैब, सर्जन, स्वास्थ्य केंद्र,
  हस्पताल, हॉस्पिटल`;

export const BUSINESS_PARTY = `
  aadhti, agency, architect, arhtiya, buyer company, client, consultant, contractor, customer,
  distributor, exporter, franchisee, franchisor, freelancer, importer, influencer,
  interior designer, main contractor, manufacturer, party, principal company, reseller, retailer,
  service provider, shipping line, stockist, sub contractor, subcontractor, supplier, thekedar,
  trader, transporter, vendor, vyapari, wholesale, wholesaler, आढ़तिया, आढ़ती, कस्टमर, क्लाइंट,
  ट्रांसपोर्टर, ठेकेदार, डिस्ट्रीब्यूटर, थोक व्यापारी, पार्टी, वेंडर, व्यापारी, सप्लायर`;

export const TRADESPERSON = `
  architect, astrologer, banquet, banquet hall, beautician, boutique, broker, cameraman, carpenter,
  caterer, catering, cctv guy, cctv wale, coaching, consultant, contractor, courier, darzi,
  decorator, dry cleaner, electrician, event company, event planner, garage, gym, hall, halwai,
  hotel, installer, interior, internet provider, jeweller, laundry, makeup artist, marriage bureau,
  mason, matrimony, mechanic, mistri, mover, packers, painter, parlor, parlour, pest control,
  photographer, plumber, repair shop, resort, restaurant, salon, service centre, showroom, sunar,
  tailor, technician, tent wale, thekedar, tour, travel agency, travel agent, travels, tutor,
  venue, video wale, videographer, wedding planner, workshop, कूरियर, कैटरर, जिम, टूर, टेंट वाले,
  ट्रैवल एजेंट, ठेकेदार, दर्जी, पार्लर, पैकर्स, प्लंबर, फोटोग्राफर, मिस्त्री, मैकेनिक, मैरिज हॉल,
  रेस्टोरेंट, सुनार, हलवाई, होटल`;
