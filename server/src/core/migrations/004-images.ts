// An upload waits until it expires, or is claimed once. When the message or profile that claimed it
// lets go, by whatever route, a trigger releases it in the same transaction.
import { sql } from 'kysely';

export const images = sql`
  create table images (
    url text collate "C" primary key,
    width integer not null,
    height integer not null,
    thumbhash text not null,
    -- Both are erased by a claim, so only the message or profile can tell whose image it is.
    uploader_id uuid references users on delete set null,
    expires_at timestamptz,
    -- No reference: it is set just before the message is inserted.
    message_id uuid
  );
  create index on images (uploader_id) where uploader_id is not null;
  create index on images (expires_at) where expires_at is not null;

  create function claim_image(wanted text, claimant uuid, message uuid, at timestamptz)
  returns setof images language sql as $$
    update images set uploader_id = null, expires_at = null, message_id = message
    where url = wanted and uploader_id = claimant and expires_at > at
    returning *
  $$;

  create function release_image(released text) returns void language sql strict as $$
    update images set uploader_id = null, expires_at = 'epoch' where url = released;
    -- Behind all other jobs, so that a store that is down holds none of them up.
    select graphile_worker.add_job('remove-image', to_json(released), priority => 2);
  $$;

  create function release_message_image() returns trigger language plpgsql as $$
  begin
    perform release_image(old.image_url);
    return null;
  end $$;
  create trigger release_image after update of image_url on messages
  for each row when (old.image_url is distinct from new.image_url)
  execute function release_message_image();

  create function release_profile_photo() returns trigger language plpgsql as $$
  begin
    perform release_image(old.photo_url);
    return null;
  end $$;
  create trigger release_photo after update of photo_url on users
  for each row when (old.photo_url is distinct from new.photo_url)
  execute function release_profile_photo();

  create function release_waiting_uploads() returns trigger language plpgsql as $$
  begin
    -- A locked one is being claimed by a post, which in turn waits for this user's row.
    perform release_image(url) from (
      select url from images where uploader_id = old.id for update skip locked
    ) as waiting;
    return null;
  end $$;
  create trigger release_uploads after update of deleted_at on users
  for each row execute function release_waiting_uploads();
`;
