import { Type, type Static } from 'typebox';
import { accountRole } from '../../db/schema/accounts.js';
import { LANGUAGES } from '../../lib/language.js';
import { DateTime, StringEnum, Uuid } from '../../lib/schemas.js';

export const AccountName = Type.String({ minLength: 1, maxLength: 100 });
export const AccountRole = StringEnum(accountRole.enumValues);

export const Account = Type.Object({
  id: Uuid,
  email: Type.String(),
  name: Type.String(),
  role: AccountRole,
  isEditor: Type.Boolean(),
  deletionRequested: Type.Boolean(),
  suspended: Type.Boolean(),
  language: StringEnum(LANGUAGES),
  mailNotifications: Type.Boolean(),
  createdAt: DateTime,
});
export type Account = Static<typeof Account>;

export const UpdateAccountBody = Type.Object({
  name: Type.Optional(AccountName),
  language: Type.Optional(StringEnum(LANGUAGES)),
  mailNotifications: Type.Optional(Type.Boolean()),
});
export type UpdateAccountBody = Static<typeof UpdateAccountBody>;

export const PrivacyNotice = Type.Object({
  version: Type.String(),
  grievanceContact: Type.String(),
});
