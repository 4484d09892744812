import { object, string } from 'yup';

import {
  createRequiredText,
  currentPasswordField,
  emailField,
  nameField,
  newPasswordField,
} from './fields';

export const ROLES = ['user', 'advocate'] as const;

export const signInSchema = object({ email: emailField, password: currentPasswordField });

export const registerSchema = object({
  name: nameField,
  email: emailField,
  password: newPasswordField,
  role: string().oneOf(ROLES).required(),
});

export const forgotPasswordSchema = object({ email: emailField });

export const resetPasswordSchema = object({
  code: createRequiredText(20),
  password: newPasswordField,
});

export const editNameSchema = object({ name: nameField });

export const checkPasswordSchema = object({ currentPassword: currentPasswordField });

export const changePasswordSchema = object({
  currentPassword: currentPasswordField,
  newPassword: newPasswordField,
});

export const changeEmailSchema = object({
  email: emailField,
  currentPassword: currentPasswordField,
});
