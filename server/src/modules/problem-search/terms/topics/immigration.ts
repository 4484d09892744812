import { POLICE } from '../concepts/organisations.js';
import { CHILD, FOREIGN_NATIONAL, SPOUSE } from '../concepts/people.js';
import { DOCUMENT, FOREIGN_COUNTRY, LEGAL_CASE, MONEY } from '../concepts/things.js';
import { MISTAKE, NEGATION } from '../concepts/wrongs.js';
import type { WeightedTerms } from '../types.js';

export const IMMIGRATION_TERMS: WeightedTerms = {
  decisive: `
    214b, 221g, adverse police report, asylum, b1 b2, become indian, blue card, born abroad,
    born in us, bureau of immigration, caa, citizenship certificate, d voter, dependent visa,
    deport, deportation, deported, detention centre, donkey route, dual citizenship, e visa, ecnr,
    ecr, emergency certificate, emigrate, emigration, emigration clearance, entry ban, entry visa,
    exit permit, express entry, f1 visa, foreigner registration, foreigners act,
    foreigners tribunal, frro, h4, illegal immigrant, ilr, immigration, immigration consultant,
    indian citizenship, iqama, ircc, kabootarbazi, kafil, l1 visa, lmia, ltv,
    misrepresentation ban, nagrikata, nagrikta, nationality, naturalisation, nrc, oci card,
    outpass, overseas citizen, overstay, overstayed, paspot, passport application,
    passport expired, passport office, passport officer, passport renewal, passport seva,
    passport verification, pcc, permanent residency, pio card, police clearance, pr application,
    pr visa, protector of emigrants, psk, reentry, refugee, renounce citizenship, renunciation,
    residence permit, rohingya, rpo, schengen, sevis, spouse visa, stateless, student visa,
    study permit, surrender certificate, tatkal passport, tourist visa, travel document, unhcr,
    uscis, vfs, visa agent, visa expired, visa extension, visa fraud, visa interview, visa refusal,
    visa rejection, visit visa, work permit, work visa, x visa, इमिग्रेशन, एनआरसी, ओसीआई, कफील,
    कबूतरबाजी, घुसपैठिया, डिपोर्ट, नागरिकता, पासपोर्ट ऑफिस, वर्क परमिट, वीजा एजेंट, शरणार्थी, सीएए`,
  strong: `
    adverse report, apostille, citizenship, consulate, dependent status, embassy, green card, h1b,
    oci, pasport, passport, police verification report, tibet, visa, viza, दूतावास, पासपोर्ट, वीजा,
    वीसा`,
  moderate: `
    ${FOREIGN_NATIONAL}, airport, bahar bhej, emigrant, go abroad, gulf, high commission,
    immigrant, indian citizen, indian origin, kuwait, loc, long term stay, look out circular,
    migrant, migrate, naturalised, qatar, resettle, return to india, saudi, settle abroad, sponsor,
    tourist, travel abroad, travel ban, videsh, एम्बेसी, एयरपोर्ट, टूरिस्ट, दुबई, प्रवासी,
    बाहर भेज, विदेश, सऊदी`,
  weak: `${FOREIGN_COUNTRY}, border, citizen, country, desh, nri, origin, देश`,
  situations: [
    [
      `
        citizenship, oci, pasport, passport, passport application, passport renewal, pcc, visa,
        viza, पासपोर्ट, वीजा`,
      `
        ${LEGAL_CASE}, ${MISTAKE}, ${NEGATION}, adverse, application, apply, cancelled,
        date of birth, declare, disclose, expired, extend, hold, how to get, impounded, lost,
        mention, name, rakh, reissue, renew, renewal, surrender, tell, verification, रख, रद्द,
        वेरिफिकेशन`,
    ],
    [FOREIGN_NATIONAL, `become, citizen, indian, live, register, rehna, settle, stay, work, रहना`],
    [
      `${FOREIGN_COUNTRY}, airport, border`,
      `
        aa nahi de, ban, blacklisted, deported, detained, entry denied, fans, fasa, jail, jail me,
        offloaded, refused entry, send back, stranded, stuck, trapped, wapas la, आ नहीं दे, जेल,
        जेल में, फंस, वापस ला`,
    ],
    [
      `${MONEY}, agent, consultancy, consultant, एजेंट`,
      FOREIGN_COUNTRY,
      `bhej, job, naukri, send, sending, work, नौकरी, भेज`,
    ],
    [POLICE, `adverse, incomplete, not clear`, `address, renewal, report, verification`],
    [`tatkal, तत्काल`, `${POLICE}, adverse, verification, वेरिफिकेशन`],
    [
      `${FOREIGN_COUNTRY}, ${FOREIGN_NATIONAL}`,
      `${CHILD}, ${SPOUSE}`,
      `aadhaar, bharat, india, indian, आधार, भारत, भारतीय`,
      `${DOCUMENT}, born, citizen, rehna, stay, रहना`,
    ],
    [FOREIGN_COUNTRY, `can i go, can i travel, can i visit, ja sakta, ja sakti, जा सकता, जा सकती`],
  ],
};
