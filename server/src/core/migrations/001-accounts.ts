import { sql } from 'kysely';

export const accounts = sql`
  create table installation (
    only_row boolean primary key default true check (only_row),
    secret_fingerprint text not null,
    epoch uuid not null default gen_random_uuid()
  );

  create table users (
    id uuid primary key default gen_random_uuid(),
    -- A keyed hash of the e-mail address; null once deletion has begun.
    auth_subject text unique,
    username text,
    bio text not null default '',
    photo_url text,
    language text not null default 'en',
    theme text not null default 'system' check (theme in ('system', 'light', 'dark')),
    notify_favorites boolean not null default true,
    notify_current_area boolean not null default false,
    post_lifetime_days smallint,
    moderator boolean not null default false,
    created_at timestamptz not null,
    -- Marks a deletion under way. The row goes last.
    deleted_at timestamptz,
    delete_messages boolean not null default false
  );
  create unique index users_username on users (lower(username collate "C"));
  create index on users (id) where deleted_at is not null;
  create index on users (id) where post_lifetime_days is not null;

  create table sessions (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    token_hash text not null unique,
    last_used_at timestamptz not null
  );
  create index on sessions (user_id);
  create index on sessions (last_used_at);

  create table email_codes (
    ticket_hash text primary key,
    code_hash text not null,
    auth_subject text not null,
    tries smallint not null default 0,
    expires_at timestamptz not null
  );

  create table code_counters (
    -- A keyed hash of a time window and an address or a network.
    key text primary key,
    codes integer not null,
    expires_at timestamptz not null
  );

  create table grants (
    code_hash text primary key,
    auth_subject text not null,
    language text not null,
    redirect_uri text not null,
    code_challenge text not null,
    expires_at timestamptz not null
  );

  -- No reference to users: a suspension outlives the account.
  create table suspensions (
    id uuid primary key default gen_random_uuid(),
    auth_subject text not null unique,
    created_at timestamptz not null
  );
`;
