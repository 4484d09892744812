import { messages } from '../../../server/src/modules/auth/messages';
import type { BodyOf } from '../../../src/services/api/types';
import type { Session } from '../../launch';
import { createId } from '../createId';
import { createFieldError, StandInError } from '../errors';
import type { StandInState } from '../state';
import type { Account, Handlers } from '../types';

/** The in-memory API sends no mail, so every reset code is this one. */
const STAND_IN_RESET_CODE = '12345678';

const MIN_PASSWORD_LENGTH = 8;

export const GRIEVANCE_CONTACT = 'grievance@example.com';

function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

function findAccount(state: StandInState, email: string): Account | undefined {
  return state.accounts.find((account) => account.email === normalizeEmail(email));
}

function parseUnusedEmail(state: StandInState, email: string): string {
  if (!email.includes('@')) throw createFieldError('email', 'Enter a valid email address.');
  const message = messages.emailTaken.en;
  if (findAccount(state, email))
    throw new StandInError(409, 'email_taken', message, { email: message });
  return normalizeEmail(email);
}

function assertCurrentPassword(state: StandInState, account: Account, password: string): void {
  if (state.passwordsByAccountId.get(account.id) === password) return;
  const message = messages.wrongPassword.en;
  throw new StandInError(403, 'wrong_password', message, { currentPassword: message });
}

function setPassword(
  state: StandInState,
  accountId: string,
  password: string,
  field = 'password',
): void {
  if (password.length < MIN_PASSWORD_LENGTH)
    throw createFieldError(field, `Use at least ${MIN_PASSWORD_LENGTH} characters.`);
  state.passwordsByAccountId.set(accountId, password);
}

function startSession(state: StandInState, account: Account): Session {
  const token = createId();
  state.sessions.push({ token, accountId: account.id });
  return { token, account: { ...account } };
}

export function endSessions(state: StandInState, accountId: string, keptToken?: string): void {
  state.sessions = state.sessions.filter(
    (session) => session.accountId !== accountId || session.token === keptToken,
  );
}

export function registerAccount(
  state: StandInState,
  { name, email, password, role }: BodyOf<'POST /auth/register'>,
  isEditor = false,
): Session {
  const account: Account = {
    id: createId(),
    email: parseUnusedEmail(state, email),
    name: name.trim(),
    role,
    isEditor,
    deletionRequested: false,
    suspended: false,
    language: 'en',
    mailNotifications: true,
    createdAt: new Date().toISOString(),
  };
  setPassword(state, account.id, password);
  state.accounts.push(account);
  return startSession(state, account);
}

export const authHandlers: Handlers = {
  'POST /auth/register': ({ state, body }) => registerAccount(state, body),

  'POST /auth/login': ({ state, body }) => {
    const account = findAccount(state, body.email);
    if (!account || state.passwordsByAccountId.get(account.id) !== body.password) {
      throw new StandInError(401, 'bad_credentials', messages.badCredentials.en);
    }
    if (account.deletionRequested) {
      throw new StandInError(401, 'bad_credentials', messages.deletionPending.en);
    }
    return startSession(state, account);
  },

  'POST /auth/logout': ({ state, token }) => {
    state.sessions = state.sessions.filter((session) => session.token !== token);
  },

  'POST /auth/password/forgot': ({ state, body }) => {
    const account = findAccount(state, body.email);
    if (account) state.resetCodesByAccountId.set(account.id, STAND_IN_RESET_CODE);
  },

  'POST /auth/password/reset': ({ state, body }) => {
    const account = findAccount(state, body.email);
    if (!account || state.resetCodesByAccountId.get(account.id) !== body.code) {
      throw new StandInError(400, 'invalid_code', messages.invalidCode.en, {
        code: messages.invalidCode.en,
      });
    }
    setPassword(state, account.id, body.password);
    state.resetCodesByAccountId.delete(account.id);
    endSessions(state, account.id);
  },

  'PUT /me/email': ({ state, account, token, body }) => {
    assertCurrentPassword(state, account, body.currentPassword);
    account.email = parseUnusedEmail(state, body.email);
    endSessions(state, account.id, token);
    return account;
  },

  'POST /me/password/check': ({ state, account, body }) =>
    assertCurrentPassword(state, account, body.currentPassword),

  'PUT /me/password': ({ state, account, token, body }) => {
    assertCurrentPassword(state, account, body.currentPassword);
    setPassword(state, account.id, body.newPassword, 'newPassword');
    endSessions(state, account.id, token);
  },

  'DELETE /me/sessions/others': ({ state, account, token }) =>
    endSessions(state, account.id, token),
  'GET /me': ({ account }) => account,
  'PATCH /me': ({ account, body }) => Object.assign(account, body),
  'GET /privacy': () => ({ version: '1', grievanceContact: GRIEVANCE_CONTACT }),
};
