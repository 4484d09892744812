import { Type, type Static } from 'typebox';
import { LoginBody } from '../auth/schemas.js';

const { email, password } = LoginBody.properties;

export const ChangeEmailBody = Type.Object({ email, currentPassword: password });
export type ChangeEmailBody = Static<typeof ChangeEmailBody>;
