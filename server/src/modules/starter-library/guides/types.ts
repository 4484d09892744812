import type { SectionLink } from '../../blogs/schemas.js';
import type { PracticeAreaId } from '../../reference-data/practice-areas.js';
import type { FormDefinition } from '../forms/types.js';
import type { GuideTag } from './tags.js';

/** docs/starter-library.md lists the sources of each guide. Check any change against them. */
export interface GuideDefinition {
  title: string;
  practiceArea: PracticeAreaId;
  tags: GuideTag[];
  forms: FormDefinition[];
  sectionLinks: SectionLink[];
  bodyMarkdown: string;
}

/** A guide's Hindi text. It shares the original's area, tags, forms and sections. */
export interface GuideTranslation extends Pick<GuideDefinition, 'title' | 'bodyMarkdown'> {
  original: GuideDefinition;
}
