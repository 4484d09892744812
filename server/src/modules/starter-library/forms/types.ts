import type { PracticeAreaId } from '../../reference-data/practice-areas.js';

/** In any text, `[]` is a blank to fill in and `[hint]` is a blank followed by its hint. */
export type Block =
  | { kind: 'title' | 'centered' | 'paragraph'; text: string }
  | { kind: 'heading'; text: string; startsPage?: boolean }
  | { kind: 'clauses' | 'checklist'; items: string[] }
  | { kind: 'fields' | 'signatures'; labels: string[] }
  | { kind: 'lines'; lineCount: number }
  | { kind: 'table'; columns: string[]; rowCount: number };

export interface FormDefinition {
  title: string;
  category: string;
  description: string;
  practiceAreas: PracticeAreaId[];
  blocks: Block[];
}
