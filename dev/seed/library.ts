import { subDays } from 'date-fns/subDays';
import type { TestApi } from '../testApi';
import { SAMPLE_ARTICLES } from './data/articles';

const DAYS_BETWEEN_ARTICLES = 4;

function getPublicationDate(articleIndex: number): string {
  return subDays(new Date(), articleIndex * DAYS_BETWEEN_ARTICLES).toISOString();
}

/** Publishes the drafts that `load-starter-library` has stored, and adds the sample articles. */
export async function publishLibrary(api: TestApi): Promise<void> {
  const editor = await api.getEditor();
  const listOptions = { as: editor, query: { limit: 100 } };

  const { items: forms } = await api.call('GET /editor/forms', listOptions);
  for (const { id, revision } of forms) {
    await api.call('PATCH /editor/forms/{id}', {
      as: editor,
      params: { id },
      body: { revision, published: true },
    });
  }

  const { items: guides } = await api.call('GET /editor/blogs', listOptions);
  for (const [index, { id }] of guides.reverse().entries()) {
    const options = { as: editor, params: { id } };
    const { revision } = await api.call('GET /editor/blogs/{id}', options);
    await api.call('PATCH /editor/blogs/{id}', {
      ...options,
      body: { revision, published: true, publishedAt: getPublicationDate(index) },
    });
  }

  for (const [index, article] of SAMPLE_ARTICLES.entries()) {
    const publishedAt = article.published ? getPublicationDate(guides.length + index) : null;
    await api.call('POST /editor/blogs', {
      as: editor,
      body: { ...article, awaitingReview: true, publishedAt },
    });
  }
}
