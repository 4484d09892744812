import type { PracticeAreaId } from '../reference-data/practice-areas.js';
import { createNameKey, deriveShortNames, listNameKeys } from './act-names.js';

export interface KnownAct {
  title: string;
  year: number;
  /** The first is the one that the app displays. */
  shortNames: string[];
  practiceArea?: PracticeAreaId;
  repeal?: { repealedOn: string; replacedBy: string };
}

type Entry = [
  title: string,
  year: number,
  shortNames: string,
  practiceArea?: PracticeAreaId,
  repeal?: KnownAct['repeal'],
];

function createCriminalCodeRepeal(replacedBy: string): KnownAct['repeal'] {
  return { repealedOn: '2024-07-01', replacedBy };
}

// prettier-ignore
const ENTRIES: Entry[] = [
  ['Bharatiya Nyaya Sanhita', 2023, 'BNS, Nyaya Sanhita, बीएनएस, भारतीय न्याय संहिता, भा.न्या.सं.', 'criminal'],
  ['Indian Penal Code', 1860, 'IPC, आईपीसी, भारतीय दंड संहिता, भारतीय दण्ड संहिता, भादवि, भा.दं.सं., Tazirat-e-Hind', 'criminal',
    createCriminalCodeRepeal('Bharatiya Nyaya Sanhita, 2023')],
  ['Bharatiya Nagarik Suraksha Sanhita', 2023, 'BNSS, Nagarik Suraksha Sanhita, बीएनएसएस, भारतीय नागरिक सुरक्षा संहिता, भा.ना.सु.सं.', 'criminal'],
  ['Code of Criminal Procedure', 1973, 'CrPC, सीआरपीसी, दंड प्रक्रिया संहिता, दण्ड प्रक्रिया संहिता, दं.प्र.सं.', 'criminal',
    createCriminalCodeRepeal('Bharatiya Nagarik Suraksha Sanhita, 2023')],
  ['Constitution of India', 1949, 'Constitution, COI, Samvidhan, संविधान, भारतीय संविधान, भारत का संविधान', 'constitutional'],
  ['Code of Civil Procedure', 1908, 'CPC, सीपीसी, सिविल प्रक्रिया संहिता, दीवानी प्रक्रिया संहिता, व्यवहार प्रक्रिया संहिता', 'civil'],
  ['Bharatiya Sakshya Adhiniyam', 2023, 'BSA, Sakshya Adhiniyam, बीएसए, भारतीय साक्ष्य अधिनियम'],
  ['Indian Evidence Act', 1872, 'Evidence Act, IEA, IE Act, साक्ष्य अधिनियम', undefined,
    createCriminalCodeRepeal('Bharatiya Sakshya Adhiniyam, 2023')],
  ['Negotiable Instruments Act', 1881, 'NI Act, NIA, एनआई एक्ट, परक्राम्य लिखत अधिनियम', 'cheque-dishonour'],
  ['Hindu Marriage Act', 1955, 'HMA, HM Act, हिंदू विवाह अधिनियम, हिन्दू विवाह अधिनियम', 'family'],
  ['Protection of Women from Domestic Violence Act', 2005, 'DV Act, PWDVA, PWDV Act, DVA, Domestic Violence Act, घरेलू हिंसा अधिनियम', 'domestic-violence'],
  ['Consumer Protection Act', 2019, 'CPA, CP Act, COPRA, Consumer Act, उपभोक्ता संरक्षण अधिनियम', 'consumer'],
  ['Right to Information Act', 2005, 'RTI Act, RTIA, आरटीआई, सूचना का अधिकार अधिनियम', 'right-to-information'],
  ['Information Technology Act', 2000, 'IT Act, आईटी एक्ट, सूचना प्रौद्योगिकी अधिनियम', 'cyber'],
  ['Motor Vehicles Act', 1988, 'MV Act, MVA, मोटर वाहन अधिनियम, मोटर यान अधिनियम', 'motor-accident'],
  ['Indian Contract Act', 1872, 'Contract Act, ICA, संविदा अधिनियम', 'contract-commercial'],
  ['Transfer of Property Act', 1882, 'TP Act, TPA, TOPA, संपत्ति अंतरण अधिनियम', 'property'],
  ['Limitation Act', 1963, 'Limitation Act, परिसीमा अधिनियम, मियाद अधिनियम', 'civil'],
  ['Specific Relief Act', 1963, 'SRA, SR Act', 'civil'],
  ['Protection of Children from Sexual Offences Act', 2012, 'POCSO Act, पॉक्सो', 'criminal'],
  ['Narcotic Drugs and Psychotropic Substances Act', 1985, 'NDPS Act, एनडीपीएस', 'criminal'],
  ['Scheduled Castes and the Scheduled Tribes (Prevention of Atrocities) Act', 1989, 'SC/ST Act, Atrocities Act, एससी एसटी एक्ट', 'criminal'],
  ['Dowry Prohibition Act', 1961, 'DP Act, Dowry Act, दहेज प्रतिषेध अधिनियम', 'domestic-violence'],
  ['Hindu Succession Act', 1956, 'HSA, हिंदू उत्तराधिकार अधिनियम', 'wills-succession'],
  ['Indian Succession Act', 1925, 'ISA', 'wills-succession'],
  ['Special Marriage Act', 1954, 'SMA, विशेष विवाह अधिनियम', 'family'],
  ['Hindu Adoptions and Maintenance Act', 1956, 'HAMA', 'family'],
  ['Hindu Minority and Guardianship Act', 1956, 'HMGA', 'family'],
  ['Guardians and Wards Act', 1890, 'GWA, GW Act', 'family'],
  ['Maintenance and Welfare of Parents and Senior Citizens Act', 2007, 'Senior Citizens Act', 'family'],
  ['Juvenile Justice (Care and Protection of Children) Act', 2015, 'JJ Act, Juvenile Justice Act', 'criminal'],
  ['Sexual Harassment of Women at Workplace (Prevention, Prohibition and Redressal) Act', 2013, 'POSH Act', 'labour-employment'],
  ['Prevention of Corruption Act', 1988, 'PC Act, PCA', 'criminal'],
  ['Prevention of Money-Laundering Act', 2002, 'PMLA', 'criminal'],
  ['Unlawful Activities (Prevention) Act', 1967, 'UAPA', 'criminal'],
  ['Arms Act', 1959, 'Arms Act, आर्म्स एक्ट, आयुध अधिनियम, शस्त्र अधिनियम', 'criminal'],
  ['Arbitration and Conciliation Act', 1996, 'Arbitration Act, A&C Act', 'arbitration-mediation'],
  ['Companies Act', 2013, 'Companies Act, कंपनी अधिनियम', 'company'],
  ['Insolvency and Bankruptcy Code', 2016, 'IBC', 'insolvency'],
  ['Real Estate (Regulation and Development) Act', 2016, 'RERA, रेरा', 'real-estate'],
  ['Securitisation and Reconstruction of Financial Assets and Enforcement of Security Interest Act', 2002, 'SARFAESI Act', 'banking-debt'],
  ['Central Goods and Services Tax Act', 2017, 'CGST Act, GST Act', 'tax'],
  ['Right of Children to Free and Compulsory Education Act', 2009, 'RTE Act', 'constitutional'],
  ['Legal Services Authorities Act', 1987, 'LSA Act, LSAA, NALSA Act, Legal Services Authority Act, विधिक सेवा प्राधिकरण अधिनियम'],
  ['Advocates Act', 1961, 'Advocates Act, अधिवक्ता अधिनियम'],
];

/** Defaults for the major acts, most cited first. The order ranks an ambiguous citation's candidates. */
export const KNOWN_ACTS: readonly KnownAct[] = ENTRIES.map(
  ([title, year, shortNames, practiceArea, repeal]) => ({
    title,
    year,
    shortNames: shortNames.split(', '),
    practiceArea,
    repeal,
  }),
);

const knownActsByNameKey = new Map(
  KNOWN_ACTS.flatMap((act) => listNameKeys(act).map((key) => [key, act] as const)),
);

export function isConstitution(name: string): boolean {
  return createNameKey(name) === 'constitution';
}

/** Finds a major act by title or short name. A null `year` matches any year. */
export function findKnownAct(name: string, year: number | null): KnownAct | undefined {
  const act = knownActsByNameKey.get(createNameKey(name));
  // The Constitution is dated 1949, when it was adopted, or 1950, when it came into force.
  return year === null || act?.year === year || isConstitution(name) ? act : undefined;
}

/** The short names that a new act starts with. A derived name never takes a major act's. */
export function suggestShortNames(title: string, year: number): string[] {
  return (
    findKnownAct(title, year)?.shortNames ??
    deriveShortNames(title).filter((name) => {
      const owner = findKnownAct(name, null);
      return !owner || owner === findKnownAct(title, null);
    })
  );
}
