import { t } from 'i18next';
import { array, boolean, mixed, object, string, type InferType } from 'yup';

import type { EditorSection, SectionBody } from '../hooks/useEditorSections';
import { pickChangedValues } from '../utils/pickChangedValues';
import { createOptionalText, createRequiredText } from './fields';

export const NOTICE_KINDS = ['struck_down', 'not_in_force', 'other'] as const;

const longTextField = createOptionalText(200_000);

const fieldsSchema = object({
  number: createRequiredText(20),
  heading: createOptionalText(1000),
  text: longTextField,
  noticeKind: string()
    .oneOf(['none', ...NOTICE_KINDS] as const)
    .required(),
  noticeText: createOptionalText(1000).when('noticeKind', {
    is: 'none',
    otherwise: (field) => field.required(() => t('common.required')),
  }),
  chapterLabel: createOptionalText(100).when('chapterTitle', {
    is: '',
    otherwise: (field) => field.required(() => t('common.required')),
  }),
  chapterTitle: createOptionalText(500),
  isRepealed: boolean().defined(),
  amendmentNotes: longTextField,
  stateAmendments: array(object({ state: createOptionalText(500), text: longTextField })).defined(),
});

type SectionFieldValues = InferType<typeof fieldsSchema>;

/** `base` is a value of the form, so that a restored draft keeps the text that it started from. */
export const sectionSchema = fieldsSchema.shape({ base: mixed<SectionBody>().defined() });
export type SectionValues = InferType<typeof sectionSchema>;

export function convertSectionToValues(section: Partial<EditorSection>): SectionFieldValues {
  return {
    number: section.number ?? '',
    heading: section.heading ?? '',
    text: section.text ?? '',
    noticeKind: section.notice?.kind ?? 'none',
    noticeText: section.notice?.text ?? '',
    chapterLabel: section.chapter?.label ?? '',
    chapterTitle: section.chapter?.title ?? '',
    isRepealed: section.isRepealed ?? false,
    amendmentNotes: section.amendmentNotes?.join('\n') ?? '',
    stateAmendments: section.stateAmendments ?? [],
  };
}

/** Returns `base` and the fields that differ from it, so that a draft reverts no other field. */
export function pickEditedValues(values: Partial<SectionValues>): Partial<SectionValues> {
  return pickChangedValues(values, convertSectionToValues({ ...values.base }));
}

export function convertValuesToSection(values: SectionFieldValues): SectionBody {
  const { noticeKind, noticeText, chapterLabel, chapterTitle, ...fields } = values;
  return {
    ...fields,
    amendmentNotes: fields.amendmentNotes.split('\n').filter(Boolean),
    notice: noticeKind === 'none' ? null : { kind: noticeKind, text: noticeText },
    chapter: chapterLabel ? { label: chapterLabel, title: chapterTitle } : null,
  };
}

export function convertSectionToBody(section: Partial<EditorSection>): SectionBody {
  return convertValuesToSection(convertSectionToValues(section));
}
