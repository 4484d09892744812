import { DASH } from './typography.js';

/** Includes former names, since amendments keep the name under which they were passed. */
const STATE_NAMES = [
  'Andaman and Nicobar(?: Islands)?',
  'Andhra Pradesh',
  'Arunachal Pradesh',
  'Assam',
  'Bihar',
  'Bombay',
  'Chandigarh',
  'Chh?att?isgarh',
  'Dadra and Nagar Haveli',
  'Daman and Diu',
  'Delhi',
  'Goa',
  'Gujarat',
  'Haryana',
  'Himachal Pradesh',
  'Jammu (?:and|&) Kashmir',
  'Jharkhand',
  'Karnataka',
  'Kerala',
  'Ladakh',
  'Lakshadweep',
  'Madhya Pradesh',
  'Madras',
  'Maharashtra',
  'Manipur',
  'Meghalaya',
  'Mizoram',
  'Mysore',
  'Nagaland',
  'Odisha',
  'Orissa',
  'Pondicherry',
  'Puducherry',
  'Punjab',
  'Rajasthan',
  'Sikkim',
  'Tamil ?Nadu',
  'Telangana',
  'Tripura',
  'Uttar Pradesh',
  'Uttarakhand',
  'Uttaranchal',
  'West Bengal',
].join('|');
const STATES = `(?:${STATE_NAMES})(?:(?:,| and) (?:${STATE_NAMES}))*`;

export const STATE_NAME = new RegExp(STATES, 'i');

/** "Kerala.—" or "Union territory of Ladakh", alone or followed by the amendment's text. */
export const STATE_LABEL = new RegExp(
  String.raw`^\[?(?:(?:Union territor\w+|State|UTs?) of )?(${STATES}) ?(?:\((?:UT|Union).{0,15}\))?(?:[.: ]*$|[.: ]*(?:${DASH}|[-:]) ?)`,
  'i',
);

export const STATE_AMENDMENT_HEADING =
  /^\[?(?:STATE ?AMEN[A-Z]+|State [Aa]mendments?(?=\W*$))[\s.:—–\]-]*/;

/** The line that closes a state amendment: "[Vide Kerala Act 27 of 1962, s. 2]". */
export const STATE_ATTRIBUTION = /^[[(] ?Vide|^Vide |^\[(?:Ins|Subs)\. by .*(?:Order|Act)/;

/** Captures the kind, the number and any title on the same line. */
export const DIVISION_HEADING = new RegExp(
  String.raw`^[[* ]*(CHAPTER|PART|Chapter|Part|अध्याय|भाग) ?[-–—.]? ?\[?((?:[IVXL]+|\d+)(?:[- ]?[A-H]{1,2}(?![ ,]+\w))?)(?![\p{L}\d])\]?` +
    String.raw`(?:[.: ]*$|[.: ]*(?:${DASH}|[-:]) ?|\.? (?=\[|\P{Ll}+$))(.*)`,
  'u',
);

const ORDINAL = '[a-z]+(?:st|nd|rd|th)';

/** Captures the title, and any text that follows it on the same line. */
export const SCHEDULE_HEADING = new RegExp(
  String.raw`^[[* ]*((?:the ?)?(?:${ORDINAL} ?)?(?:schedules?|appendix|annexure)(?: ?[-–—]? ?(?:[IVX]+[- ]?[A-C]?|\d+|[A-H])\b)?|(?:\S{1,20} )?अनुसूची)\]?` +
    String.raw`(?:[.*\] ]*$|[.:\] ]*(?:${DASH}|-)? ?((?:[[(] ?see|\[|Rep\b|Omitted).*))`,
  'i',
);

/** Captures the number of an Order, the unit into which a schedule of court rules is divided. */
export const ORDER_HEADING = /^[[* ]*ORDER ([IVXL]+(?:[- ]?[A-C])?)\W*$/;

export const STATEMENT_HEADING = /^STATEMENTS? OF OBJECTS? AND REASONS?\W*$/i;

export const ARRANGEMENT_HEADING =
  /^(?:AR+[A-Z]{4,9} ?OF ?(?:SEC|CLAU|ART|RULE)\w+|(?:TABLE OF )?CONTENTS|धाराओं का क्रम)\W*$/i;

export const ENACTING_FORMULA =
  /\b(?:be ?it (?:hereby |therefore )?enacted|is (?:hereby )?enacted|hereby enacted|enacted as follows|adopt, enact)|अधिनियमित हो/i;

export const LONG_TITLE =
  /^\[?(?:An? ?(?:Act|Ordinance|Regulation) (?:further )?(?:to|for|relating)\b|.*के लिए अधिनियम)/i;

/** Captures the number and the year of "ACT NO. 25 OF 1955". */
export const ACT_NUMBER =
  /^[[(]?(?:(?:[A-Z]\w+\]? ){0,3}(?:ACT|Act(?=,? [Nn]o)),? ?(?:[Nn][Oo]\.?)?|N[Oo]\.?) ?(\d+|[IVXLC]+) ?(?:OF|[Oo]f) ?(\d{4})\W*$/;

export const AS_OF_DATE =
  /^(?:[[(] ?as (?:on|(?:modified|amended) up ?to)|last updated?)\b.{0,30}\d{4}\W*$/i;

/** Wrapped prose can also leave "the First Schedule." alone on a line, but not in a heading's case. */
export function isScheduleHeading(text: string): boolean {
  return (
    SCHEDULE_HEADING.test(text) &&
    !/^\W*[a-z]/.test(text) &&
    !/^[\w ]*[a-z][\w ]*\]?\.\]?$/.test(text)
  );
}
