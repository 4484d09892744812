import { t } from 'i18next';
import { formatIncompletePhoneNumber } from 'libphonenumber-js/min';
import { object, string, type InferType } from 'yup';

import {
  CONTACT_METHODS,
  MAX_DECLINE_NOTE_LENGTH,
  MAX_REPORT_DETAILS_LENGTH,
  MAX_REQUEST_MESSAGE_LENGTH,
  MAX_SUBJECT_LENGTH,
  MIN_REQUEST_MESSAGE_LENGTH,
  REPORT_REASONS,
} from '../constants/requests';
import type { ContactRequest } from '../hooks/useRequests';
import { createOptionalText, createRequiredText, optionalPhoneField } from './fields';

export const contactRequestSchema = object({
  subject: createRequiredText(MAX_SUBJECT_LENGTH),
  message: createOptionalText(MAX_REQUEST_MESSAGE_LENGTH).min(MIN_REQUEST_MESSAGE_LENGTH, () =>
    t('requests.form.messageTooShort', { min: MIN_REQUEST_MESSAGE_LENGTH }),
  ),
  preferredMethod: string().oneOf(CONTACT_METHODS).required(),
  phone: string()
    .defined()
    .when('preferredMethod', {
      is: 'phone',
      then: () => optionalPhoneField.required(() => t('common.invalidPhone')),
    }),
});
export type ContactRequestValues = InferType<typeof contactRequestSchema>;

export function toRequestValues(request: ContactRequest): ContactRequestValues {
  const { subject, message, preferredMethod, requester } = request;
  return {
    subject,
    message,
    preferredMethod,
    phone: formatIncompletePhoneNumber(requester.phone ?? ''),
  };
}

export const declineSchema = object({ note: createOptionalText(MAX_DECLINE_NOTE_LENGTH) });

export const reportSchema = object({
  reason: string()
    .oneOf(REPORT_REASONS)
    .required(() => t('requests.report.reasonRequired')),
  details: createOptionalText(MAX_REPORT_DETAILS_LENGTH),
});
