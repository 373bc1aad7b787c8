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
    reviewed boolean not null default false,
    created_at timestamptz not null,
    unique (message_id, reporter_id)
  );
  create index on reports (reporter_id);
  create index on reports (message_id) where not reviewed;

  create table decisions (
    id uuid primary key default gen_random_uuid(),
    action text not null check (action in ('restore', 'remove', 'suspend', 'lift')),
    moderator_id uuid references users on delete set null,
    member_id uuid references users on delete set null,
    message_id uuid references messages,
    created_at timestamptz not null
  );
  create index on decisions (moderator_id);
  create index on decisions (member_id);
  create index on decisions (message_id);

  -- With the message gone, these would only say where its author and its reporters have been.
  create function unlink_deleted_message() returns trigger language plpgsql as $$
  begin
    delete from reports where message_id = new.id;
    update decisions set message_id = null where message_id = new.id;
    return null;
  end $$;
  create trigger unlink_deleted_message after update of status on messages
    for each row when (new.status = 'deleted') execute function unlink_deleted_message();

  -- What deleted accounts left in a room.
  create index on messages (geohash, seq) where author_id is null and status <> 'deleted';
`;
