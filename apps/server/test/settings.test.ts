import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { parseSettings } from '../src/platform/settings/read-settings';
import { settingsSchema } from '../src/platform/settings/schema';

const EXAMPLE_TEXT = readFileSync(new URL('../../../.env.example', import.meta.url), 'utf8');

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://sample@127.0.0.1/sample',
  AUTH_SECRET: 's'.repeat(32),
  PHOTO_KEY: 'ab'.repeat(32),
  PHOTO_STORE: 'directory',
  PHOTO_DIRECTORY: 'photos',
  LENDER_NAME: 'Sample Lender',
  LENDER_ABA_ACCOUNT_NO: '000 111 222',
  LENDER_ABA_ACCOUNT_NAME: 'SAMPLE LENDER',
  KANNEL_URL: 'http://127.0.0.1:13013/cgi-bin/sendsms',
  KANNEL_USERNAME: 'sample',
  KANNEL_PASSWORD: 'sample',
  KANNEL_SENDER: 'Sample',
};

function parseOverrides(overrides: Record<string, string>) {
  return parseSettings(settingsSchema, { ...REQUIRED_SETTINGS, ...overrides });
}

test('the required settings are enough', () => {
  expect(parseOverrides({})).toMatchObject({
    HOST: '127.0.0.1',
    LENDER_ABA_ACCOUNT_NO: '000111222',
    ALLOWED_ORIGINS: [],
    TRUSTED_PROXIES: [],
  });
});

test.for(Object.keys(REQUIRED_SETTINGS))('a blank %s is named', (name) => {
  expect(() => parseOverrides({ [name]: ' ' })).toThrow(`${name}: is not set`);
});

test.for([
  ['AUTH_SECRET', 'short-secret'],
  ['PHOTO_KEY', 'abcdef'],
  ['PHOTO_PREVIOUS_KEYS', `${'cd'.repeat(32)},abcdef`],
  ['PHOTO_STORE', 'memory'],
  ['LENDER_ABA_ACCOUNT_NO', '12345'],
  ['LENDER_KHQR', '000201-truncated'],
  ['KANNEL_URL', 'gateway:13013'],
  ['ALLOWED_ORIGINS', '*'],
  ['TRUSTED_PROXIES', 'true'],
  ['PORT', 'eighty'],
] as const)('an invalid %s is named without its value', ([name, value]) => {
  expect(() => parseOverrides({ [name]: value })).toThrow(`${name}: `);
  expect(() => parseOverrides({ [name]: value })).not.toThrow(value);
});

test('the S3 store requires its own settings', () => {
  expect(() => parseOverrides({ PHOTO_STORE: 's3' })).toThrow(
    /S3_ENDPOINT.*S3_BUCKET.*S3_ACCESS_KEY_ID.*S3_SECRET_ACCESS_KEY/s,
  );
});

test('origins are reduced to the form that a browser sends', () => {
  const { ALLOWED_ORIGINS } = parseOverrides({
    ALLOWED_ORIGINS: 'https://App.example.com/, http://localhost:8081',
  });
  expect(ALLOWED_ORIGINS).toEqual(['https://app.example.com', 'http://localhost:8081']);
});

test('.env.example lists every setting of the schema and no other', () => {
  const schemaNames = JSON.stringify(z.toJSONSchema(settingsSchema, { io: 'input' })).match(
    /(?<=")[A-Z][A-Z0-9_]+(?=":)/g,
  );
  expect(new Set(EXAMPLE_TEXT.match(/(?<=^(# )?)[A-Z][A-Z0-9_]+(?==)/gm))).toEqual(
    new Set(schemaNames),
  );
});

test('.env.example leaves exactly the required settings uncommented', () => {
  expect(Object.keys(parseEnv(EXAMPLE_TEXT)).sort()).toEqual(Object.keys(REQUIRED_SETTINGS).sort());
});
