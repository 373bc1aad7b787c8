import { sql } from 'kysely';

export const safety = sql`
  create table blocks (
    blocker_id uuid not null references users on delete cascade,
    blocked_id uuid not null references users on delete cascade,
    created_at timestamptz not null,
    primary key (blocker_id, blocked_id),
    check (blocker_id <> blocked_id)
  );
  create index on blocks (blocked_id);

  create table reports (
    id uuid primary key default gen_random_uuid(),
    message_id uuid not null references messages,
    reporter_id uuid references users on delete set null,
    reason text not null check (reason in ('spam', 'abuse', 'other')),
    created_at timestamptz not null,
    unique (message_id, reporter_id)
  );
  create index on reports (reporter_id);
`;
