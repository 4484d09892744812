import * as complaints from './complaints.js';
import * as court from './court.js';
import * as homeAndFamily from './home-and-family.js';
import * as notices from './notices.js';
import * as rightToInformation from './right-to-information.js';
import type { FormDefinition } from './types.js';

export const STARTER_FORMS: FormDefinition[] = Object.values({
  ...complaints,
  ...court,
  ...homeAndFamily,
  ...notices,
  ...rightToInformation,
});
