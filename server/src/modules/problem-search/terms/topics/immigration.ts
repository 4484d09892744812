import { MONEY } from '../concepts/things.js';
import { NEGATION } from '../concepts/wrongs.js';
import type { WeightedTerms } from '../types.js';

export const IMMIGRATION_TERMS: WeightedTerms = {
  decisive: `
    214b, 221g, asylum, become indian, born abroad, born in us, caa, d voter, dependent visa,
    deport, deportation, deported, detention centre, donkey route, dual citizenship, e visa, ecnr,
    ecr, emergency certificate, emigrate, emigration, entry ban, entry visa, exit permit,
    express entry, foreigner registration, foreigners act, foreigners tribunal, frro,
    illegal immigrant, ilr, immigration, iqama, ircc, kafeel, kafil, lmia, ltv,
    misrepresentation ban, nagrikta, nationality, naturalisation, nrc, outpass, overstay,
    overstayed, paspot, passport expired, passport office, passport officer, passport renewal,
    pcc, permanent residency, pio card, police clearance, pr application, protector of emigrants,
    refugee, renounce citizenship, renunciation, residence permit, rohingya, rpo, schengen, sevis,
    spouse visa, stateless, student visa, study permit, surrender certificate, tourist visa,
    unhcr, uscis, vfs, visa expired, visa extension, work permit, work visa, x visa, इमिग्रेशन,
    कफील, घुसपैठिया, डिपोर्ट, नागरिकता, वर्क परमिट, शरणार्थी`,
  strong: `
    apostille, citizenship, consulate, embassy, green card, h1b, oci, passport, visa, दूतावास,
    पासपोर्ट, वीजा`,
  moderate: `
    afghan, airport, bangladeshi, foreign citizen, foreign national, foreigner, gulf, kuwait, loc,
    look out circular, migrate, nepali, pakistani, qatar, saudi, settle abroad, sponsor, tibetan,
    travel ban, videsh, एयरपोर्ट, दुबई, विदेश, सऊदी`,
  weak: `
    abroad, american, australia, british, canada, canadian, citizen, dubai, foreign, germany,
    london, malaysia, malaysian, nri, oman, overseas, singapore, uae, uk, usa, अमेरिका, कनाडा`,
  situations: [
    [
      `citizenship, oci, passport, visa, पासपोर्ट, वीजा`,
      `
        ${NEGATION}, adverse, application, apply, cancelled, correction, date of birth, expired,
        extend, hold, how to get, impounded, lost, name, rakh, reissue, renew, renewal, surrender,
        verification, रख, रद्द, वेरिफिकेशन`,
    ],
    [
      `
        afghan, american, bangladeshi, british, canadian, foreign citizen, foreign national,
        foreigner, malaysian, nepali, nigerian, pakistani, russian, sri lankan, tibetan`,
      `live, register, settle, stay, work`,
    ],
    [
      `abroad, airport, border, dubai, gulf, kuwait, qatar, saudi, uae, videsh, दुबई, विदेश, सऊदी`,
      `ban, blacklisted, fasa, offloaded, send back, stranded, stuck, फंसा`,
    ],
    [
      `${MONEY}, agent, cash, consultancy, consultant, एजेंट`,
      `abroad, canada, dubai, europe, gulf, videsh, कनाडा, दुबई, विदेश`,
      `bhej, send, sending, भेज`,
    ],
  ],
};
