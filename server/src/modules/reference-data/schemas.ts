import { Type, type Static } from 'typebox';
import { StringEnum } from '../../lib/schemas.js';
import { BAR_COUNCIL_IDS } from './bar-councils.js';
import { SPOKEN_LANGUAGE_IDS } from './languages.js';
import { PRACTICE_AREA_IDS } from './practice-areas.js';
import { STATE_IDS } from './states.js';

export const PracticeArea = StringEnum(PRACTICE_AREA_IDS);
export const SpokenLanguage = StringEnum(SPOKEN_LANGUAGE_IDS);
export const State = StringEnum(STATE_IDS);
export const BarCouncil = StringEnum(BAR_COUNCIL_IDS);

const label = Type.String();

export const ReferenceData = Type.Object({
  practiceAreas: Type.Array(Type.Object({ id: PracticeArea, label })),
  languages: Type.Array(Type.Object({ id: SpokenLanguage, label })),
  states: Type.Array(Type.Object({ id: State, label, barCouncil: BarCouncil })),
  barCouncils: Type.Array(Type.Object({ id: BarCouncil, label })),
});
export type ReferenceData = Static<typeof ReferenceData>;
