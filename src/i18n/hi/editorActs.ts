import type { editorActs as english } from '../en/editorActs';

export const editorActs: typeof english = {};
