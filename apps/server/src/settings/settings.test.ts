import { expect, test } from 'vitest';
import { readSettings } from './settings';

test('with nothing set, or set empty, it listens on loopback, keeps data locally and trusts no proxy', () => {
  expect(readSettings({ PORT: '', DATABASE_URL: '', S3_BUCKET: '' })).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    databaseUrl: undefined,
    s3: undefined,
    trustedProxies: [],
    rateLimitFactor: 1,
  });
});

test.each([
  [{ PORT: 'http' }, 'PORT must be a whole number from 0 to 65535'],
  [{ PORT: '70000' }, 'PORT must be a whole number from 0 to 65535'],
  [{ SMTP_URL: 'smtp://mail.example.nl' }, 'MAIL_FROM is needed with SMTP_URL'],
  [{ SMTP_URL: 'mail.example.nl', MAIL_FROM: 'a@example.nl' }, 'SMTP_URL must look like'],
  [{ DATABASE_URL: 'mysql://user:secret@host/db' }, 'DATABASE_URL must look like'],
  [{ DATABASE_URL: 'postgres://user:secret#1@host/db' }, 'the password percent-encoded'],
  [{ S3_BUCKET: 'books' }, 'S3_ENDPOINT is needed with S3_BUCKET'],
  [{ TRUST_PROXY: 'true' }, 'TRUST_PROXY must list addresses'],
])('%o is refused by name', (env, message) => {
  expect(() => readSettings(env)).toThrow(message);
  expect(() => readSettings(env)).not.toThrow('secret');
});
