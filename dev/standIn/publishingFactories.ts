import type { Blog } from '../../src/stores/savedBlogStore';
import type { EditorBlog, EditorForm } from '../../src/validation/publishing';
import { createId } from './createId';
import { SAMPLE_PDF } from './sampleFiles';
import type { StandInState } from './state';

/** Adds a blog, by default published. */
export function addBlog(
  state: StandInState,
  overrides: Partial<EditorBlog> & Pick<Blog, 'sectionMentions'> = {},
): EditorBlog {
  const now = new Date().toISOString();
  const blog: EditorBlog = {
    id: createId(),
    title: 'Getting your deposit back',
    authorName: 'Pairvi editors',
    excerpt: 'A sample article about rent deposits.',
    bodyMarkdown:
      'Ask for the deposit in writing.\n\n## What to keep\n\n- The agreement\n- Rent receipts',
    tags: ['Rent'],
    readingMinutes: 1,
    practiceArea: null,
    sectionLinks: [],
    forms: [],
    awaitingReview: false,
    published: true,
    publishedAt: now,
    updatedAt: now,
    revision: 1,
    ...overrides,
  };
  state.blogs.unshift(blog);
  return blog;
}

/** Adds a form, by default a published PDF. */
export function addForm(state: StandInState, overrides: Partial<EditorForm> = {}): EditorForm {
  const id = createId();
  const form: EditorForm = {
    id,
    title: 'Vakalatnama',
    category: 'Court',
    description: '',
    practiceAreas: [],
    fileUrl: `/forms/${id}/file`,
    fileId: createId(),
    fileType: 'pdf',
    sizeBytes: SAMPLE_PDF.length,
    awaitingReview: false,
    published: true,
    updatedAt: new Date().toISOString(),
    revision: 1,
    ...overrides,
  };
  state.forms.push(form);
  return form;
}
