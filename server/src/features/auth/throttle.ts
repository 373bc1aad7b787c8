// How many codes may be mailed. Counted in PostgreSQL, so that a restart or an outage resets nothing.
import { DAY, HOUR, MINUTE } from '@hereabouts/common';
import ipaddr from 'ipaddr.js';
import type { Core } from '../../core/core';
import { keyedHash } from '../../core/secrets';

interface Allowance {
  codes: number;
  windowMs: number;
}

const PER_ADDRESS: Allowance[] = [
  { codes: 5, windowMs: 15 * MINUTE },
  { codes: 20, windowMs: DAY },
];
// A whole campus may sit behind one IP address.
const PER_NETWORK: Allowance = { codes: 300, windowMs: HOUR };

/** Counts one more code, and says whether it may be sent. */
export async function admitCode(core: Core, authSubject: string, ip: string): Promise<boolean> {
  if (!(await count(core, networkOf(ip), PER_NETWORK))) return false;
  for (const allowance of PER_ADDRESS) {
    if (!(await count(core, authSubject, allowance))) return false;
  }
  return true;
}

/** Whoever entered the right code owns the address, and starts afresh. */
export async function forgiveAddress(core: Core, authSubject: string): Promise<void> {
  const keys = PER_ADDRESS.map((allowance) => counterOf(core, authSubject, allowance).key);
  await core.db.deleteFrom('codeCounters').where('key', 'in', keys).execute();
}

async function count(core: Core, whose: string, allowance: Allowance): Promise<boolean> {
  const { codes } = await core.db
    .insertInto('codeCounters')
    .values({ ...counterOf(core, whose, allowance), codes: 1 })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet((eb) => ({ codes: eb('codeCounters.codes', '+', 1) })),
    )
    .returning('codes')
    .executeTakeFirstOrThrow();
  return codes <= allowance.codes;
}

// Windows end at the same moment for everyone, so no timestamp pairs an address with a network.
function counterOf({ settings, clock }: Core, whose: string, { windowMs }: Allowance) {
  const endsAt = (Math.floor(clock.now().getTime() / windowMs) + 1) * windowMs;
  return {
    key: keyedHash(settings.SECRET, `codes in the ${windowMs} ms before ${endsAt}`, whose),
    expiresAt: new Date(endsAt),
  };
}

// One IPv6 subscriber holds a whole /64. A proxy may pass on something that is no address.
function networkOf(ip: string): string {
  return ipaddr.isValid(ip) ? ipaddr.process(ip).toByteArray().slice(0, 8).join('.') : ip;
}
