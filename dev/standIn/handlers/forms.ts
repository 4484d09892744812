import type { EditorForm } from '../../../src/validation/publishing';
import { createId } from '../createId';
import { filterPublished, findById, reviseItem } from '../editorial';
import { paginate } from '../paginate';
import { addForm } from '../publishingFactories';
import { SAMPLE_PDF } from '../sampleFiles';
import { containsText } from '../text';
import type { Handlers } from '../types';
import { readFileName, readFormField } from '../uploads';

function searchForms(forms: EditorForm[], searchText: string | undefined): EditorForm[] {
  return forms
    .filter((form) => containsText([form.title, form.category, form.description], searchText))
    .sort(
      (first, second) =>
        first.category.localeCompare(second.category) || first.title.localeCompare(second.title),
    );
}

function readUpload(body: FormData): Partial<EditorForm> {
  const readText = (name: string): string => readFormField(body, name) ?? '';
  return {
    title: readText('title'),
    category: readText('category'),
    description: readText('description'),
    practiceAreas: readText('practiceAreas')
      .split(',')
      .filter(Boolean) as EditorForm['practiceAreas'],
    awaitingReview: readText('awaitingReview') === 'true',
    published: readText('published') !== 'false',
    revision: Number(readText('revision') || 1),
    fileId: createId(),
    fileType: readFileName(body)?.endsWith('.docx') ? 'docx' : 'pdf',
  };
}

export const formHandlers: Handlers = {
  'GET /forms': ({ state, query }) =>
    paginate(searchForms(filterPublished(state.forms), query.q), query),

  'GET /forms/{id}/file': ({ state, account, params }) => {
    findById(account.isEditor ? state.forms : filterPublished(state.forms), params.id);
    return SAMPLE_PDF;
  },

  'GET /editor/forms': ({ state, query }) => paginate(searchForms(state.forms, query.q), query),

  'GET /editor/form-categories': ({ state }) => ({
    items: [...new Set(state.forms.map((form) => form.category))],
    nextCursor: null,
  }),

  'POST /editor/forms': ({ state, body }) => addForm(state, readUpload(body)),

  'GET /editor/forms/{id}': ({ state, params }) => findById(state.forms, params.id),

  'PATCH /editor/forms/{id}': ({ state, params, body }) =>
    reviseItem(findById(state.forms, params.id), body),

  'PUT /editor/forms/{id}/file': ({ state, params, body }) =>
    reviseItem(findById(state.forms, params.id), readUpload(body)),

  'DELETE /editor/forms/{id}': ({ state, params }) => {
    for (const owner of [state, ...state.blogs]) {
      owner.forms = owner.forms.filter((form) => form.id !== params.id);
    }
  },
};
