// From a post to its pushes. The post's own commit leaves a note; each second, the notes of a
// room become one job; the job announces them.
import { SECOND } from '@hereabouts/common';
import { sql } from 'kysely';
import { coalesce } from '../../core/coalesce';
import type { Core } from '../../core/core';
import type { Http } from '../../core/http/http';
import type { Live } from '../live/live';
import { announce } from './announcing';
import { rememberLastArea } from './last-area';
import type { News } from './recipients';
import type { PushSender } from './sender';
import { dropLapsedTurns } from './throttle';

const JOB = 'announce-posts';

export function startNotifications(http: Http, core: Core, live: Live, sender?: PushSender): void {
  live.onJoin((userId, geohash) => rememberLastArea(core.db, userId, geohash));

  core.jobs.define<News>(JOB, async (news) => {
    if (sender) await announce(core, { sender, lookingAt: live.lookingAt }, news);
  });
  core.jobs.repeat('sweep-push-throttle', '* * * * *', () => dropLapsedTurns(core));

  const stop = core.clock.every(
    SECOND,
    coalesce(core.log, () => queueNews(core)),
  );
  http.addHook('preClose', (done) => {
    stop();
    done();
  });
}

/** One statement, so a note is never gone before its job exists. */
async function queueNews({ db, clock }: Core): Promise<void> {
  await sql`
    with notes as (delete from unannounced_posts returning *)
    select graphile_worker.add_job(
      ${JOB}, json_build_object('id', gen_random_uuid(), 'geohash', geohash, 'seq', seq)
    )
    from (select geohash, min(seq) as seq from notes group by geohash) room
    cross join lateral (
      select from reachable_followers
      where geohash = room.geohash and quiet_until <= ${clock.now()}
      limit 1
    ) anyone
  `.execute(db);
}
