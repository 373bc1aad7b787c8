import { sql } from 'kysely';

export const favorites = sql`
  create table favorites (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    geohash area_code not null,
    "precision" smallint not null generated always as (length(geohash)) stored,
    label text not null default '',
    notify boolean not null default true,
    last_read_seq bigint not null,
    -- When that message was posted. When it was read is not kept.
    last_read_at timestamptz not null,
    created_at timestamptz not null,
    unique (user_id, geohash)
  );
`;
