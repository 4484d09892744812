import { Type, type Static } from 'typebox';
import { Page, PageQuery } from '../../lib/pagination.js';
import { DateTime, Nullable, StringEnum, Uuid } from '../../lib/schemas.js';
import { PRACTICE_AREA_IDS } from '../reference-data/practice-areas.js';
import { BarCouncil, PracticeArea, SpokenLanguage, State } from '../reference-data/schemas.js';

const FILTER_NAMES = ['q', 'areas', 'city', 'state', 'lang', 'minYears'] as const;
const AREA_PATTERN = ` ?(${PRACTICE_AREA_IDS.join('|')})`;

export const AdvocateQuery = Type.Object({
  ...PageQuery,
  q: Type.Optional(Type.String({ maxLength: 1000, description: 'A name, a court or a problem' })),
  literal: Type.Optional(Type.Boolean({ description: 'Never read q as a problem' })),
  areas: Type.Optional(
    Type.String({
      maxLength: 600,
      pattern: `^${AREA_PATTERN}(,${AREA_PATTERN})*$`,
      description: 'Comma-separated practice area ids, of which a profile needs one',
    }),
  ),
  city: Type.Optional(Type.String({ maxLength: 80 })),
  state: Type.Optional(State),
  lang: Type.Optional(SpokenLanguage),
  minYears: Type.Optional(Type.Integer({ minimum: 0, maximum: 100 })),
});
export type AdvocateQuery = Static<typeof AdvocateQuery>;
export type Filters = Pick<AdvocateQuery, (typeof FILTER_NAMES)[number]>;

const AdvocateCard = Type.Object({
  accountId: Uuid,
  displayName: Type.String(),
  status: StringEnum(['verified']),
  photoUrl: Nullable(Type.String()),
  thumbnailUrl: Nullable(Type.String()),
  practiceAreas: Type.Array(PracticeArea),
  languages: Type.Array(SpokenLanguage),
  city: Type.String(),
  state: State,
  yearsOfPractice: Type.Integer(),
});
export type AdvocateCard = Static<typeof AdvocateCard>;

const Relaxation = Type.Object(
  { filter: StringEnum(FILTER_NAMES), state: Type.Optional(State) },
  { description: 'Removing `filter`, and filtering by `state` if it is given, finds advocates.' },
);
export type Relaxation = Static<typeof Relaxation>;

const UnmatchedCity = Type.Object(
  { name: Type.String(), state: Type.Optional(State) },
  {
    description:
      'A city that q names and that has no match. Items in its `state` come first. An unknown town has no `state`.',
  },
);
export type UnmatchedCity = Static<typeof UnmatchedCity>;

export const AdvocatePage = Type.Object({
  ...Page(AdvocateCard).properties,
  suggestedAreas: Type.Optional(
    Type.Array(PracticeArea, {
      description: 'On the first page, if q reads as a problem. The items follow the first area.',
    }),
  ),
  suggestsViolence: Type.Optional(Type.Boolean()),
  suggestsSelfHarm: Type.Optional(
    Type.Boolean({ description: 'q states an intention of self-harm. There are no items.' }),
  ),
  suggestsLegalAid: Type.Optional(Type.Boolean({ description: 'q asks for a free advocate.' })),
  unmatchedCity: Type.Optional(UnmatchedCity),
  relaxation: Type.Optional(Relaxation),
});
export type AdvocatePage = Static<typeof AdvocatePage>;

export const AdvocateDetail = Type.Object({
  ...AdvocateCard.properties,
  bio: Type.String(),
  courts: Type.Array(Type.String()),
  barCouncil: BarCouncil,
  enrolmentNo: Type.String(),
  enrolmentYear: Type.Integer(),
  verifiedAt: DateTime,
  phone: Type.Optional(Type.String({ description: 'Absent unless the advocate shows it' })),
  officeEmail: Type.Optional(Type.String({ description: 'Absent unless the advocate shows it' })),
});
export type AdvocateDetail = Static<typeof AdvocateDetail>;
