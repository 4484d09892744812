import { t } from 'i18next';
import { mixed, object, string, type InferType } from 'yup';

import type { ActDetails, EditorActSummary } from '../hooks/useEditorActs';
import { parseTypedDate } from '../utils/parseTypedDate';
import { createNumericText, createOptionalText, createRequiredText } from './fields';

const MAX_TITLE_LENGTH = 300;
const MAX_TEXT_LENGTH = 2_000_000;
export const MAX_SUMMARY_LENGTH = 2000;
export const ACT_STATUSES = ['in_force', 'repealed'] as const;

const optionalYearField = createNumericText(4).matches(/^(\d{4})?$/, () =>
  t('editorActs.invalidYear'),
);

const optionalDateField = createOptionalText(30).test({
  name: 'date',
  message: () => t('editorActs.invalidDate'),
  test: (text) => text === '' || parseTypedDate(text) !== null,
});

function isFutureDate(isoDate: string | null): boolean {
  // With a time and no offset, the date is read in the phone's time zone.
  return isoDate !== null && new Date(`${isoDate}T00:00:00`) > new Date();
}

export const actImportSchema = object({
  text: createOptionalText(MAX_TEXT_LENGTH),
  title: createOptionalText(MAX_TITLE_LENGTH),
  year: optionalYearField,
});

export const scheduleSchema = object({
  title: createRequiredText(1000),
  text: createOptionalText(MAX_TEXT_LENGTH),
});

export type ScheduleValues = InferType<typeof scheduleSchema>;

export const actDetailsSchema = object({
  title: createRequiredText(MAX_TITLE_LENGTH),
  year: optionalYearField.required(() => t('common.required')),
  shortDescription: createOptionalText(MAX_SUMMARY_LENGTH),
  shortNames: createOptionalText(2000),
  source: createOptionalText(500),
  asOfDate: optionalDateField.test({
    name: 'past',
    message: () => t('editorActs.futureDate'),
    test: (text) => !isFutureDate(parseTypedDate(text)),
  }),
  practiceArea: mixed<string>().defined(),
  status: string().oneOf(ACT_STATUSES).required(),
  repealedOn: optionalDateField,
  replacedBy: createOptionalText(MAX_TITLE_LENGTH),
});

export type ActDetailValues = InferType<typeof actDetailsSchema>;

export function formatTypedDate(isoDate: string | null | undefined): string {
  return isoDate?.split('-').reverse().join('/') ?? '';
}

export function convertActToValues(act: EditorActSummary | undefined): ActDetailValues {
  return {
    title: act?.title ?? '',
    year: String(act?.year ?? ''),
    shortDescription: act?.shortDescription ?? '',
    shortNames: act?.shortNames.join(', ') ?? '',
    source: act?.source ?? '',
    asOfDate: formatTypedDate(act?.asOfDate),
    practiceArea: act?.practiceArea ?? '',
    status: act?.status ?? 'in_force',
    repealedOn: formatTypedDate(act?.repealedOn),
    replacedBy: act?.replacedBy ?? '',
  };
}

export function convertValuesToDetails(values: ActDetailValues): ActDetails {
  const isRepealed = values.status === 'repealed';
  return {
    ...values,
    year: Number(values.year),
    shortNames: values.shortNames
      .split(/[,;]/)
      .map((name) => name.trim())
      .filter(Boolean),
    source: values.source || null,
    asOfDate: parseTypedDate(values.asOfDate),
    // The field offers only the server's own ids.
    practiceArea: (values.practiceArea || null) as ActDetails['practiceArea'],
    repealedOn: isRepealed ? parseTypedDate(values.repealedOn) : null,
    replacedBy: (isRepealed && values.replacedBy) || null,
  };
}

export function convertActToDetails(act: EditorActSummary | undefined): ActDetails {
  return convertValuesToDetails(convertActToValues(act));
}
