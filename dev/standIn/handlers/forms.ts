import { groupFormFiles } from '../../../src/utils/groupFormFiles';
import type { EditorForm } from '../../../src/validation/publishing';
import { createId } from '../createId';
import { filterPublished, findById, reviseItem } from '../editorial';
import { requireFound } from '../errors';
import { paginate } from '../paginate';
import { addForm } from '../publishingFactories';
import { SAMPLE_PDF } from '../sampleFiles';
import type { StandInState } from '../state';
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

function findGroup(state: StandInState, formId: string): EditorForm[] {
  return requireFound(
    groupFormFiles(state.forms).find((forms) => forms.some(({ id }) => id === formId)),
  );
}

function reviseGroup(
  state: StandInState,
  formId: string,
  { revision, ...changes }: Partial<EditorForm>,
): EditorForm[] {
  const forms = findGroup(state, formId);
  reviseItem(findById(forms, formId), { ...changes, revision });
  for (const form of forms.filter(({ id }) => id !== formId)) reviseItem(form, changes);
  return forms;
}

function linkAddedForm(state: StandInState, group: EditorForm[], addedForm: EditorForm): void {
  for (const { forms } of state.blogs) {
    if (forms.some((form) => group.includes(form))) forms.push(addedForm);
  }
}

function deleteForms(state: StandInState, forms: EditorForm[]): void {
  for (const owner of [state, ...state.blogs]) {
    owner.forms = owner.forms.filter((form) => !forms.includes(form));
  }
}

export const formHandlers: Handlers = {
  'GET /forms': ({ state, query }) => {
    const forms = filterPublished(state.forms).filter(
      ({ id }) => !query.ids || query.ids.split(',').includes(id),
    );
    return paginate(searchForms(forms, query.q), query);
  },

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

  'DELETE /editor/forms/{id}': ({ state, params }) =>
    deleteForms(state, [findById(state.forms, params.id)]),

  'GET /editor/form-groups/{id}': ({ state, params }) => ({ forms: findGroup(state, params.id) }),

  'PATCH /editor/form-groups/{id}': ({ state, params, body }) => ({
    forms: reviseGroup(state, params.id, body),
  }),

  'PUT /editor/form-groups/{id}/file': ({ state, params, body }) => {
    const { fileId, fileType, ...fields } = readUpload(body);
    const sentFields = Object.entries(fields).filter(
      ([name]) => readFormField(body, name) !== undefined,
    );
    const forms = reviseGroup(state, params.id, Object.fromEntries(sentFields));
    const replacedForm = forms.find((form) => form.fileType === fileType);
    if (replacedForm) Object.assign(replacedForm, { fileId });
    else {
      const { id, fileUrl, ...details } = findById(forms, params.id);
      linkAddedForm(state, forms, addForm(state, { ...details, fileId, fileType }));
    }
    return { forms: findGroup(state, params.id) };
  },

  'DELETE /editor/form-groups/{id}': ({ state, params }) =>
    deleteForms(state, findGroup(state, params.id)),
};
