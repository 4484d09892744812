import type { BodyOf } from '../../../src/services/api/types';
import { detectLanguage } from '../../../src/utils/detectLanguage';
import type { EditorBlog } from '../../../src/validation/publishing';
import { filterPublished, findById, reviseItem } from '../editorial';
import { paginate } from '../paginate';
import { addBlog } from '../publishingFactories';
import type { StandInState } from '../state';
import { containsText } from '../text';
import type { Handlers } from '../types';

/** The in-memory API parses no Markdown and resolves no section link. */
function convertInput(
  state: StandInState,
  { formIds, sectionLinks, ...fields }: Partial<BodyOf<'PATCH /editor/blogs/{id}'>>,
): Partial<EditorBlog> {
  return {
    ...fields,
    ...(fields.bodyMarkdown && { excerpt: fields.bodyMarkdown }),
    ...(formIds && { forms: formIds.map((id) => findById(state.forms, id)) }),
    ...(sectionLinks && { sectionLinks: sectionLinks.map((link) => ({ section: null, ...link })) }),
  };
}

export const blogHandlers: Handlers = {
  'GET /blogs': ({ state, query }) => {
    const blogs = filterPublished(state.blogs);
    const tag = query.tag?.toLowerCase();
    const rankLanguage = (text: string): number =>
      detectLanguage(text) === query.language ? 0 : 1;
    const matches = blogs
      .filter((blog) => containsText([blog.title, blog.bodyMarkdown], query.q))
      .filter((blog) => !tag || blog.tags.some((other) => other.toLowerCase() === tag))
      .sort((first, second) => rankLanguage(first.title) - rankLanguage(second.title));
    const tags = [...new Set(blogs.flatMap((blog) => blog.tags))].sort(
      (first, second) => rankLanguage(first) - rankLanguage(second),
    );
    return { ...paginate(matches, query), tags };
  },

  'GET /blogs/{id}': ({ state, params }) => {
    const blog = findById(filterPublished(state.blogs), params.id);
    return { ...blog, forms: filterPublished(blog.forms) };
  },

  'GET /editor/blogs': ({ state, query }) =>
    paginate(
      state.blogs.filter((blog) => containsText([blog.title], query.q)),
      query,
    ),

  'POST /editor/blogs': ({ state, body }) =>
    addBlog(state, { published: false, tags: [], ...convertInput(state, body) }),

  'GET /editor/blogs/{id}': ({ state, params }) => findById(state.blogs, params.id),

  'PATCH /editor/blogs/{id}': ({ state, params, body }) =>
    reviseItem(findById(state.blogs, params.id), convertInput(state, body)),

  'DELETE /editor/blogs/{id}': ({ state, params }) => {
    state.blogs = state.blogs.filter((blog) => blog.id !== params.id);
  },
};
