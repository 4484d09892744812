import { t } from 'i18next';
import { isValidPhoneNumber } from 'libphonenumber-js/min';
import { string, type StringSchema } from 'yup';

import { MAX_NAME_LENGTH, MIN_PASSWORD_LENGTH } from '../constants/limits';
import { convertDevanagariDigits } from '../utils/convertDevanagariDigits';

// Messages are functions, so that they use the language at the time of validation.

export function createOptionalText(maxLength: number): StringSchema<string> {
  return string()
    .trim()
    .defined()
    .max(maxLength, () => t('common.tooLong', { max: maxLength }));
}

export function createRequiredText(maxLength: number): StringSchema<string> {
  return createOptionalText(maxLength).required(() => t('common.required'));
}

export function createNumericText(maxLength: number): StringSchema<string> {
  return createOptionalText(maxLength).transform(convertDevanagariDigits);
}

export const nameField = createRequiredText(MAX_NAME_LENGTH);

export const optionalEmailField = createOptionalText(254).email(() => t('common.invalidEmail'));

export const emailField = optionalEmailField.required(() => t('common.required'));

export const currentPasswordField = string().required(() => t('common.required'));

export const newPasswordField = string()
  .defined()
  .min(MIN_PASSWORD_LENGTH, () => t('common.passwordTooShort', { min: MIN_PASSWORD_LENGTH }));

export const optionalPhoneField = createNumericText(30).test({
  name: 'phone',
  message: () => t('common.invalidPhone'),
  test: (phone) => phone === '' || isValidPhoneNumber(phone, 'IN'),
});
