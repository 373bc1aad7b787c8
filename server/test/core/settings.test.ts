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

test('the weather settings are an address to fill in and three paths', () => {
  const WEATHER_URL = 'https://weather.example.org/{lat},{lon}?key=k';
  expect(readSettings({ ...complete, WEATHER_URL })).toMatchObject({
    WEATHER_URL,
    WEATHER_FIELDS: ['tempC', 'humidity', 'windMs'],
  });
  expect(readSettings({ ...complete, WEATHER_FIELDS: 'a.0.t, h , w' }).WEATHER_FIELDS).toEqual([
    'a.0.t',
    'h',
    'w',
  ]);
});

test.each([
  ['WEATHER_URL', 'https://weather.example.org/?lat={lat}'],
  ['WEATHER_URL', 'ftp://weather.example.org/{lat},{lon}'],
  ['WEATHER_URL', 'https://me:secret@weather.example.org/{lat},{lon}'],
  ['WEATHER_FIELDS', 'temp,humidity'],
  ['WEATHER_FIELDS', 'temp,,wind'],
  ['WEATHER_FIELDS', 'now..temp,humidity,wind'],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', '1'],
  ['TRUST_PROXY', '127.0.0.1,proxy.example.org'],
  ['TRUST_PROXY', '0.0.0.0/0'],
  ['S3_URL', 'https://key:100%@s3.example.org/photos'],
  ['PUSH_RELAY_URL', 'https://me:100%@relay.example.org/api/push'],
])('%s=%s is refused', (name, value) => {
  expect(() => readSettings({ ...complete, [name]: value })).toThrow(name);
});

test.each([
  ['TRUST_PROXY', '127.0.0.1, 10.0.0.0/8,::1,fd00::/8,loopback'],
  ['PUSH_RELAY_URL', 'https://me:100%25@relay.example.org/api/push'],
])('%s=%s is accepted', (name, value) => {
  expect(readSettings({ ...complete, [name]: value })).toMatchObject({ [name]: value });
});
