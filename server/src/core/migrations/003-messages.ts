import { sql } from 'kysely';

export const messages = sql`
  create domain area_code as text collate "C" check (value ~ '^[0-9b-hjkmnp-z]{3,6}$');

  create table rooms (
    geohash area_code primary key,
    revision bigint not null
  );

  create table messages (
    id uuid primary key default gen_random_uuid(),
    geohash area_code not null,
    "precision" smallint not null generated always as (length(geohash)) stored,
    seq bigint not null,
    revision bigint not null,
    author_id uuid references users,
    client_id text,
    text text,
    image_url text,
    image_width integer,
    image_height integer,
    image_thumbhash text,
    image_alt text,
    reply_to_id uuid references messages,
    like_count integer not null default 0,
    dislike_count integer not null default 0,
    status text not null default 'visible' check (status in ('visible', 'deleted', 'hidden')),
    created_at timestamptz not null,
    unique (geohash, seq),
    unique (author_id, client_id)
  );
  create index on messages (geohash, revision);
  create index on messages (reply_to_id) where reply_to_id is not null;

  create table votes (
    message_id uuid not null references messages,
    user_id uuid not null references users,
    value smallint not null check (value in (1, -1)),
    created_at timestamptz not null,
    primary key (message_id, user_id)
  );
  create index on votes (user_id);
`;
