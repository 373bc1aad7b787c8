import { expect, test } from 'vitest';
import { readSettings } from '../../src/core/settings';

const complete = {
  DATABASE_URL: 'postgres://db.example.org/hereabouts',
  PUBLIC_URL: 'https://chat.example.org/',
  SECRET: 's'.repeat(32),
  SMTP_URL: 'smtps://mail.example.org',
  MAIL_FROM: 'Hereabouts <hello@example.org>',
  CONTACT_EMAIL: 'hello@example.org',
  MEDIA_DIR: 'media',
};

test('the required settings are enough, and an empty one counts as unset', () => {
  expect(readSettings({ ...complete, PORT: '', REDIS_URL: '' })).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 4000,
    PUBLIC_URL: 'https://chat.example.org',
  });
});

test.each(Object.keys(complete))('a missing %s is named, with all the others', (name) => {
  expect(() => readSettings({ ...complete, [name]: undefined })).toThrow(name);
  expect(() => readSettings({})).toThrow(name);
});

test('a bad setting is named without its value', () => {
  expect(() => readSettings({ ...complete, SECRET: 'hunter2' })).toThrow(
    /^SECRET: must have 32 characters or more$/,
  );
});
