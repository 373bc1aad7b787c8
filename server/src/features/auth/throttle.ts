// How many codes may be mailed. Counted in PostgreSQL, so that a restart or an outage resets nothing.
import { DAY, HOUR, MINUTE } from '@hereabouts/common';
import ipaddr from 'ipaddr.js';
import type { Core } from '../../core/core';
import { keyedHash } from '../../core/secrets';

interface Asker {
  authSubject: string;
  ip: string;
}

interface Allowance {
  whose: string;
  codes: number;
  windowMs: number;
}

// In IPv6 a home's network is a /64, and its subscriber may hold every one in a /48.
const NETWORK_BITS = 64;
const SUBSCRIBER_BITS = 48;

/** Counts one more code, and says whether it may be sent. */
export async function admitCode(core: Core, asker: Asker): Promise<boolean> {
  for (const allowance of [networkAllowance(asker), ...addressAllowances(core, asker)]) {
    if (!(await count(core, allowance))) return false;
  }
  return true;
}

/** A code that could not be mailed cannot be guessed at either, so it costs the address nothing. */
export async function giveCodeBack(core: Core, asker: Asker): Promise<void> {
  await core.db
    .updateTable('codeCounters')
    .set((eb) => ({ codes: eb('codes', '-', 1) }))
    .where('key', 'in', addressKeys(core, asker))
    .execute();
}

/** Whoever entered the right code owns the address, and starts afresh. Other networks do not. */
export async function forgiveAddress(core: Core, asker: Asker): Promise<void> {
  await core.db.deleteFrom('codeCounters').where('key', 'in', addressKeys(core, asker)).execute();
}

// A whole campus may sit behind one IP address.
function networkAllowance({ ip }: Asker): Allowance {
  return { whose: prefixOf(ip, NETWORK_BITS), codes: 300, windowMs: HOUR };
}

// A network has a share of each total, which is counted first so that its refusals use up no more.
// Two shares, as over IPv4 and IPv6, still leave some for the address's owner.
function addressAllowances({ settings }: Core, { authSubject, ip }: Asker): Allowance[] {
  const pair = `${authSubject} ${prefixOf(ip, SUBSCRIBER_BITS)}`;
  // One of 4,096 groups: enough to tell a stranger from the owner, too few to name a network.
  const share = `${authSubject} ${keyedHash(settings.SECRET, 'network group', pair).slice(0, 2)}`;
  return [
    { whose: share, codes: 5, windowMs: 15 * MINUTE },
    { whose: authSubject, codes: 12, windowMs: 15 * MINUTE },
    { whose: share, codes: 8, windowMs: DAY },
    { whose: authSubject, codes: 20, windowMs: DAY },
  ];
}

function addressKeys(core: Core, asker: Asker): string[] {
  return addressAllowances(core, asker).map((allowance) => counterOf(core, allowance).key);
}

async function count(core: Core, allowance: Allowance): Promise<boolean> {
  const { codes } = await core.db
    .insertInto('codeCounters')
    .values({ ...counterOf(core, allowance), codes: 1 })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet((eb) => ({ codes: eb('codeCounters.codes', '+', 1) })),
    )
    .returning('codes')
    .executeTakeFirstOrThrow();
  return codes <= allowance.codes;
}

// Windows end at the same moment for everyone, so no timestamp pairs an address with a network.
function counterOf({ settings, clock }: Core, { whose, windowMs }: Allowance) {
  const endsAt = (Math.floor(clock.now().getTime() / windowMs) + 1) * windowMs;
  return {
    key: keyedHash(settings.SECRET, `codes in the ${windowMs} ms before ${endsAt}`, whose),
    expiresAt: new Date(endsAt),
  };
}

// An IPv4 address stays whole. A proxy may pass on something that is no address.
function prefixOf(ip: string, bits: number): string {
  if (!ipaddr.isValid(ip)) return ip;
  const bytes = ipaddr.process(ip).toByteArray();
  return bytes.slice(0, bits / 8).join('.');
}
