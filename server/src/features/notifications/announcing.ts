// Tells a room's followers of its new posts. Every attempt judges afresh, so what was deleted,
// blocked, read or signed out since the last one sends nothing.
import type { Geohash } from '@hereabouts/common';
import { chunk } from 'es-toolkit';
import type { Core } from '../../core/core';
import { translator } from '../../core/i18n';
import { dropDeviceTokens } from './device-tokens';
import { sealArea } from './push-ids';
import { findDevices, findListeners, type Device, type News } from './recipients';
import type { Push, PushOutcome, PushSender } from './sender';
import { claimTurns, returnTurns, settleTurns } from './throttle';

const MEMBERS_A_BATCH = 100;

export interface Audience {
  sender: PushSender;
  lookingAt: (geohash: Geohash) => Promise<Set<string>>;
}

export async function announce(
  core: Core,
  { sender, lookingAt }: Audience,
  news: News,
): Promise<void> {
  await returnTurns(core, news);
  const looking = await lookingAt(news.geohash);
  const away = (await findListeners(core, news.geohash)).filter((userId) => !looking.has(userId));

  let missed = 0;
  for (const batch of chunk(away, MEMBERS_A_BATCH)) {
    const devices = await findDevices(core, news, batch);
    if (devices.length > 0) missed += await pushTo(core, sender, news, devices);
  }
  if (missed > 0) throw new Error('Some pushes did not get through');
}

export function writePush({ settings }: Core, news: Omit<News, 'seq'>, device: Device): Push {
  const { token, platform, userId, language } = device;
  const t = translator(language);
  const id = sealArea(settings.SECRET, userId, news.geohash, news.id);
  return { token, platform, title: t('push.title'), body: t('push.body'), data: { id } };
}

/** Returns how many members could not be reached on any device, and so need another try. */
async function pushTo(
  core: Core,
  sender: PushSender,
  news: News,
  devices: Device[],
): Promise<number> {
  const members = ownersOf(devices);
  const due = await claimTurns(core, news, members);
  const tried = devices.filter(({ userId }) => due.has(userId));
  const outcomes = await sender.send(tried.map((device) => writePush(core, news, device)));

  const endedAs = (outcome: PushOutcome) => tried.filter((_, index) => outcomes[index] === outcome);
  const reached = ownersOf(endedAs('sent'));
  const missed = ownersOf(endedAs('failed')).filter((userId) => !reached.includes(userId));
  await settleTurns(
    core,
    news,
    members.filter((userId) => !missed.includes(userId)),
  );
  await dropDeviceTokens(
    core.db,
    endedAs('dead').map(({ token }) => token),
  );
  return missed.length;
}

function ownersOf(devices: Device[]): string[] {
  return [...new Set(devices.map(({ userId }) => userId))];
}
