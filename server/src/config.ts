import { resolve } from 'node:path';
import { Ajv } from 'ajv';
import { Type, type Static } from 'typebox';
import { getDatabaseUrl } from './db/client.js';

const Settings = Type.Object({
  DATABASE_URL: Type.Optional(Type.String()),
  HOST: Type.String({ default: '127.0.0.1' }),
  PORT: Type.Integer({ minimum: 0, maximum: 65_535, default: 3000 }),
  PUBLIC_URL: Type.String({
    pattern: '^(https://.+|http://(localhost|127\\.0\\.0\\.1|\\[::1\\])(:\\d+)?(/.*)?)$',
  }),
  STORAGE_DIRECTORY: Type.String({ minLength: 1 }),
  SMTP_URL: Type.String({ pattern: '^smtps?://.+' }),
  MAIL_FROM: Type.String({ pattern: '@' }),
  GRIEVANCE_CONTACT: Type.Optional(Type.String({ minLength: 1 })),
  TRUSTED_PROXIES: Type.String({ default: '' }),
  LOG_LEVEL: Type.Enum(['silent', 'fatal', 'error', 'warn', 'info', 'debug'], { default: 'info' }),
  DATABASE_POOL_SIZE: Type.Integer({ minimum: 4, default: 10 }),
  RATE_LIMIT_PER_MINUTE: Type.Integer({ minimum: 1, default: 900 }),
  AUTH_RATE_LIMIT_PER_MINUTE: Type.Integer({ minimum: 1, default: 300 }),
  MAX_QUEUED_QUERIES: Type.Integer({ minimum: 1, default: 1000 }),
  DAILY_REQUEST_LIMIT: Type.Integer({ minimum: 1, default: 20 }),
});
type Settings = Static<typeof Settings>;

export interface Config {
  databaseUrl: string;
  host: string;
  port: number;
  publicUrl: string;
  storageDirectory: string;
  smtpUrl: string;
  mailFrom: string;
  grievanceContact: string;
  trustedProxies: string;
  logLevel: Settings['LOG_LEVEL'];
  databasePoolSize: number;
  rateLimitPerMinute: number;
  authRateLimitPerMinute: number;
  maxQueuedQueries: number;
  dailyRequestLimit: number;
}

/** Environment files leave `NAME=` for an unset value, and a CR if they were saved on Windows. */
function normalizeEnvironment(environment: NodeJS.ProcessEnv): unknown {
  const entries = Object.entries(environment).map(([name, value]) => [name, value?.trim()]);
  return Object.fromEntries(entries.filter(([, value]) => value));
}

function parseSettings(environment: NodeJS.ProcessEnv): Settings {
  const ajv = new Ajv({ allErrors: true, coerceTypes: true, useDefaults: true });
  const settings = normalizeEnvironment(environment);
  if (ajv.validate<Settings>(Settings, settings)) return settings;
  const problems = ajv.errorsText(ajv.errors, { dataVar: 'environment', separator: '\n' });
  throw new Error(`Invalid settings (see docs/operations.md):\n${problems}`);
}

export function loadConfig(environment: NodeJS.ProcessEnv = process.env): Config {
  const settings = parseSettings(environment);
  return {
    databaseUrl: settings.DATABASE_URL ?? getDatabaseUrl(),
    host: settings.HOST,
    port: settings.PORT,
    publicUrl: settings.PUBLIC_URL,
    // npm runs scripts in server/. The CLI resolves a relative path against INIT_CWD too.
    storageDirectory: resolve(environment.INIT_CWD ?? '.', settings.STORAGE_DIRECTORY),
    smtpUrl: settings.SMTP_URL,
    mailFrom: settings.MAIL_FROM,
    grievanceContact: settings.GRIEVANCE_CONTACT ?? settings.MAIL_FROM,
    trustedProxies: settings.TRUSTED_PROXIES,
    logLevel: settings.LOG_LEVEL,
    databasePoolSize: settings.DATABASE_POOL_SIZE,
    rateLimitPerMinute: settings.RATE_LIMIT_PER_MINUTE,
    authRateLimitPerMinute: settings.AUTH_RATE_LIMIT_PER_MINUTE,
    maxQueuedQueries: settings.MAX_QUEUED_QUERIES,
    dailyRequestLimit: settings.DAILY_REQUEST_LIMIT,
  };
}
