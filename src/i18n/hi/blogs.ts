import type { blogs as english } from '../en/blogs';

export const blogs: typeof english = {};
