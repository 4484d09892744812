import { Type, type Static } from 'typebox';
import { Account, AccountName, AccountRole } from '../accounts/schemas.js';

const Email = Type.String({ minLength: 1, maxLength: 254 });
const Password = Type.String({ format: 'password', minLength: 1, maxLength: 128 });
const NewPassword = Type.String({ format: 'password', minLength: 8, maxLength: 128 });

export const RegisterBody = Type.Object({
  name: AccountName,
  email: Email,
  password: NewPassword,
  role: AccountRole,
});
export type RegisterBody = Static<typeof RegisterBody>;

export const LoginBody = Type.Object({ email: Email, password: Password });
export type LoginBody = Static<typeof LoginBody>;

export const ForgotPasswordBody = Type.Object({ email: Email });

export const ResetPasswordBody = Type.Object({
  email: Email,
  code: Type.String({ minLength: 1, maxLength: 64 }),
  password: NewPassword,
});
export type ResetPasswordBody = Static<typeof ResetPasswordBody>;

export const CheckPasswordBody = Type.Object({ currentPassword: Password });

export const ChangePasswordBody = Type.Object({
  currentPassword: Password,
  newPassword: NewPassword,
});
export type ChangePasswordBody = Static<typeof ChangePasswordBody>;

export const Session = Type.Object({ token: Type.String(), account: Account });
export type Session = Static<typeof Session>;
