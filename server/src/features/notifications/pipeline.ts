// From a post to its pushes. The post's own commit leaves a note; each second, the notes of a
// room become one job; the job announces them.
import { SECOND } from '@hereabouts/common';
import { sql } from 'kysely';
import type { Core } from '../../core/core';
import type { Live } from '../live/live';
import { announce } from './announcing';
import { rememberLastArea } from './last-area';
import type { News } from './recipients';
import type { PushSender } from './sender';
import { dropLapsedTurns } from './throttle';

const JOB = 'announce-posts';
// After deletions and sweeps, which a stalled relay's backlog must not hold up.
const PRIORITY = 1;

const discardNotes = sql`delete from unannounced_posts`;

// One statement, so a note is never gone before its job exists.
const queueNotes = sql`
  with notes as (${discardNotes} returning *), jobs as (
    select
      ${JOB}::text as identifier,
      ${PRIORITY}::smallint as priority,
      json_build_object('id', gen_random_uuid(), 'geohash', geohash, 'seq', min(seq)) as payload
    from notes
    group by geohash
  )
  select graphile_worker.add_jobs(
    array_agg(json_populate_record(null::graphile_worker.job_spec, to_json(jobs)))
  )
  from jobs
  having count(*) > 0
`;

export function startNotifications(core: Core, live: Live, sender?: PushSender): void {
  const { db, jobs, poll } = core;
  live.onJoin((userId, geohash) => rememberLastArea(db, userId, geohash));
  jobs.repeat('sweep-push-throttle', '* * * * *', () => dropLapsedTurns(core));
  if (sender) {
    jobs.define(JOB, (news: News) => announce(core, { sender, lookingAt: live.lookingAt }, news));
  }

  poll(SECOND, async () => {
    await (sender ? queueNotes : discardNotes).execute(db);
  });
}
