import { t } from 'i18next';
import { boolean, mixed, object, string, type InferType } from 'yup';

import {
  MAX_BODY_LENGTH,
  MAX_CATEGORY_LENGTH,
  MAX_DESCRIPTION_LENGTH,
  MAX_FORM_MEGABYTES,
  MAX_TAG_COUNT,
  MAX_TAG_LENGTH,
  MAX_TITLE_LENGTH,
} from '../constants/publishing';
import type { ResponseOf } from '../services/api/types';
import type { PickedFile } from '../services/device/types';
import { createOptionalText, createRequiredText, nameField } from './fields';

export type EditorBlog = ResponseOf<'GET /editor/blogs/{id}'>;
export type EditorForm = ResponseOf<'GET /editor/forms/{id}'>;

const MAX_FORM_BYTES = MAX_FORM_MEGABYTES * 1024 * 1024;

/** Splits `rent, deposit` as well as `#rent #deposit`. */
export function parseTags(text: string): string[] {
  return [...new Set(text.split(/[,;#]/).map((tag) => tag.trim()))].filter(Boolean);
}

export const blogSchema = object({
  title: createRequiredText(MAX_TITLE_LENGTH),
  authorName: nameField,
  tags: string()
    .defined()
    .test({
      name: 'tagCount',
      message: () => t('blogs.editor.tooManyTags', { max: MAX_TAG_COUNT }),
      test: (text) => parseTags(text).length <= MAX_TAG_COUNT,
    })
    .test({
      name: 'tagLength',
      message: () => t('blogs.editor.tagTooLong', { max: MAX_TAG_LENGTH }),
      test: (text) => parseTags(text).every((tag) => tag.length <= MAX_TAG_LENGTH),
    }),
  bodyMarkdown: createRequiredText(MAX_BODY_LENGTH),
  practiceArea: mixed<NonNullable<EditorBlog['practiceArea']>>().defined().nullable(),
  sectionLinks: mixed<EditorBlog['sectionLinks']>().defined(),
  forms: mixed<EditorForm[]>().defined(),
  // A form value, so that a restored draft keeps the revision that it was typed on.
  baseRevision: mixed<number>().defined(),
  awaitingReview: boolean().defined(),
});
export type BlogValues = InferType<typeof blogSchema>;

export const legalFormSchema = object({
  hasStoredFile: boolean().defined(),
  file: mixed<PickedFile>()
    .defined()
    .nullable()
    .when('hasStoredFile', {
      is: false,
      then: (file) => file.required(() => t('forms.editor.fileRequired')),
    })
    .test({
      name: 'fileSize',
      message: () => t('forms.editor.fileTooLarge', { max: MAX_FORM_MEGABYTES }),
      test: (file) => (file?.sizeBytes ?? 0) <= MAX_FORM_BYTES,
    }),
  title: createRequiredText(MAX_TITLE_LENGTH),
  category: createRequiredText(MAX_CATEGORY_LENGTH),
  description: createOptionalText(MAX_DESCRIPTION_LENGTH),
  practiceAreas: mixed<EditorForm['practiceAreas']>().defined(),
  awaitingReview: boolean().defined(),
});
export type LegalFormValues = InferType<typeof legalFormSchema>;
