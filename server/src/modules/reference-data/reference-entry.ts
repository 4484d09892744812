import type { LocalizedText } from '../../lib/language.js';

export interface ReferenceEntry {
  id: string;
  label: LocalizedText;
}
