import type { SectionLink } from '../../blogs/schemas.js';

const ACTS = {
  bns: ['Bharatiya Nyaya Sanhita', 2023],
  bnss: ['Bharatiya Nagarik Suraksha Sanhita', 2023],
  consumer: ['Consumer Protection Act', 2019],
  domesticViolence: ['Protection of Women from Domestic Violence Act', 2005],
  familyCourts: ['Family Courts Act', 1984],
  hinduMarriage: ['Hindu Marriage Act', 1955],
  hinduSuccession: ['Hindu Succession Act', 1956],
  indianSuccession: ['Indian Succession Act', 1925],
  informationTechnology: ['Information Technology Act', 2000],
  legalServices: ['Legal Services Authorities Act', 1987],
  limitation: ['Limitation Act', 1963],
  negotiableInstruments: ['Negotiable Instruments Act', 1881],
  realEstate: ['Real Estate (Regulation and Development) Act', 2016],
  rightToInformation: ['Right to Information Act', 2005],
  transferOfProperty: ['Transfer of Property Act', 1882],
  wages: ['Code on Wages', 2019],
} as const;

export function linkSections(act: keyof typeof ACTS, sectionNumbers: string[]): SectionLink[] {
  const [actTitle, actYear] = ACTS[act];
  return sectionNumbers.map((sectionNumber) => ({ actTitle, actYear, sectionNumber }));
}
