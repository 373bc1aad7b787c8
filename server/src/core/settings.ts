// The operator's settings, checked once at start.
import { attempt } from 'es-toolkit';
import { z } from 'zod';

const port = z.coerce.number().int().min(0).max(65_535);
const url = (protocol: RegExp, example: string) =>
  z.url({ protocol, error: `must be an address like ${example}` });
const webUrl = url(/^https?$/, 'https://example.org');

// A stray % cannot be decoded, which would only show at the first call.
const webUrlWithLogin = webUrl.refine(
  (address) => attempt(() => decodeURIComponent(address))[0] === null,
  'must have its user name and password percent-encoded',
);

// Fastify would read a count of hops, such as 1, as an address and quietly trust nobody.
const proxy = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
]);
const proxies = z
  .string()
  .refine(
    (list) => list.split(',').every((entry) => proxy.safeParse(entry.trim()).success),
    'must be addresses or ranges, like 127.0.0.1,10.0.0.0/8',
  )
  .refine((list) => !/\/0\b/.test(list), 'cannot trust every address');

const weatherUrl = webUrl
  .refine(
    (address) => address.includes('{lat}') && address.includes('{lon}'),
    'must hold {lat} and {lon}',
  )
  // fetch refuses these.
  .refine((address) => !/^\w+:\/\/[^/?]*@/.test(address), 'cannot hold a user name or password');
const weatherFields = z
  .string()
  .transform((list) => list.split(',').map((path) => path.trim()))
  .refine(
    (paths) => paths.length === 3 && paths.every((path) => path.split('.').every(Boolean)),
    'must be three dotted paths, for °C, humidity in % and wind in m/s, like now.temp,now.humidity,wind.speed',
  );

/** What every entry point gives the server. */
const serverSettings = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must be an address like postgres://user:password@host/database'),
  PUBLIC_URL: webUrl.transform((address) => address.replace(/\/+$/, '')),
  SECRET: z.string().min(32, 'must have 32 characters or more'),
  CONTACT_EMAIL: z.email('must be an e-mail address'),
  HOST: z.string().default('127.0.0.1'),
  PORT: port.default(4000),
  TRUST_PROXY: proxies.optional(),
  REDIS_URL: url(/^rediss?$/, 'redis://host:6379').optional(),
  BLOCKED_WORDS_FILE: z.string().optional(),
  METRICS_PORT: port.optional(),
});
export type Settings = z.infer<typeof serverSettings>;

/** The release entry also builds its adapters from settings. */
const releaseSettings = serverSettings
  .extend({
    SMTP_URL: url(/^smtps?$/, 'smtps://user:password@host'),
    MAIL_FROM: z.string().includes('@', 'must hold an e-mail address'),
    MEDIA_DIR: z.string().optional(),
    S3_URL: webUrlWithLogin.optional(),
    WEATHER_URL: weatherUrl.optional(),
    WEATHER_FIELDS: weatherFields.prefault('tempC,humidity,windMs'),
    PUSH_RELAY_URL: webUrlWithLogin.optional(),
    APP_ID: z.string().default('org.hereabouts.app'),
  })
  .refine(({ MEDIA_DIR, S3_URL }) => (MEDIA_DIR === undefined) !== (S3_URL === undefined), {
    error: 'Set either MEDIA_DIR or S3_URL',
    when: () => true,
  });
export type ReleaseSettings = z.infer<typeof releaseSettings>;

/** A reason not to start, worded for the operator. */
export class StartupError extends Error {}

/** Names every missing or bad setting at once, and never repeats a value. */
export function readSettings(environment: Record<string, string | undefined>): ReleaseSettings {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = releaseSettings.safeParse(given);
  if (result.success) return result.data;

  const problems = result.error.issues.map(({ path: [name], message }) => {
    if (typeof name !== 'string') return message;
    return name in given ? `${name}: ${message}` : `${name} is not set`;
  });
  throw new StartupError(problems.join('\n'));
}
