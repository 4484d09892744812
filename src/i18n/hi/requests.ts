import type { requests as english } from '../en/requests';

export const requests: typeof english = {};
