import type { acts as english } from '../en/acts';

export const acts: typeof english = {};
