import { blogs } from '../../db/schema/blogs.js';
import { ApiError } from '../../lib/api-error.js';
import { blogMessages } from './messages.js';

export const blogSummaryColumns = {
  id: blogs.id,
  title: blogs.title,
  authorName: blogs.authorName,
  excerpt: blogs.excerpt,
  tags: blogs.tags,
  practiceArea: blogs.practiceArea,
  readingMinutes: blogs.readingMinutes,
  awaitingReview: blogs.awaitingReview,
  published: blogs.published,
  publishedAt: blogs.publishedAt,
  updatedAt: blogs.updatedAt,
};

export const blogColumns = {
  ...blogSummaryColumns,
  bodyMarkdown: blogs.bodyMarkdown,
  revision: blogs.revision,
};

export function requireBlog<Blog>(blog: Blog | undefined): Blog {
  if (!blog) throw new ApiError(404, 'not_found', blogMessages.notFound);
  return blog;
}
