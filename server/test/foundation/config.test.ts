import { afterEach, expect, test, vi } from 'vitest';
import { loadConfig } from '../../src/config.js';
import { getDatabaseUrl } from '../../src/db/client.js';

const REQUIRED_SETTINGS = {
  PUBLIC_URL: 'https://api.pairvi.test',
  STORAGE_DIRECTORY: 'storage',
  SMTP_URL: 'smtps://mail.pairvi.test',
  MAIL_FROM: 'help@pairvi.test',
};

afterEach(() => vi.unstubAllEnvs());

test('by default the server listens on loopback and trusts no proxy', () => {
  expect(loadConfig(REQUIRED_SETTINGS)).toMatchObject({ host: '127.0.0.1', trustedProxies: '' });
});

test('an empty setting takes its default', () => {
  const config = loadConfig({ ...REQUIRED_SETTINGS, HOST: '', PORT: '', GRIEVANCE_CONTACT: '' });

  expect(config).toEqual(loadConfig(REQUIRED_SETTINGS));
});

test('a carriage return after a value is ignored', () => {
  const config = loadConfig({ ...REQUIRED_SETTINGS, STORAGE_DIRECTORY: '/srv/pairvi\r' });

  expect(config.storageDirectory).toBe('/srv/pairvi');
});

test('a relative STORAGE_DIRECTORY resolves against the directory in which npm was called', () => {
  const config = loadConfig({ ...REQUIRED_SETTINGS, INIT_CWD: '/srv/pairvi' });

  expect(config.storageDirectory).toBe('/srv/pairvi/storage');
});

test.each([
  ['PUBLIC_URL', 'http://api.pairvi.test'],
  ['PUBLIC_URL', 'http://localhost.pairvi.test'],
  ['PORT', 'eighty'],
  ['SMTP_URL', 'mail.pairvi.test'],
  ['MAIL_FROM', undefined],
])('%s=%s is refused by name', (name, value) => {
  expect(() => loadConfig({ ...REQUIRED_SETTINGS, [name]: value })).toThrow(name);
});

test.each([
  ['', 'postgresql:///other'],
  [
    'postgres://app:secret@db:5433/pairvi?sslmode=require',
    'postgres://app:secret@db:5433/other?sslmode=require',
  ],
  ['postgres://app@/pairvi?host=/run/postgresql', 'postgres://app@/other?host=/run/postgresql'],
  ['postgres://db', 'postgres://db/other'],
])('with DATABASE_URL=%s another database is at %s', (databaseUrl, expected) => {
  vi.stubEnv('DATABASE_URL', databaseUrl);

  expect(getDatabaseUrl('other')).toBe(expected);
});
