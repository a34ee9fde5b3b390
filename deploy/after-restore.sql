-- Run this on a restored database, after its migrations and before the API starts.
-- A backup grants every kind of access that users have withdrawn since it was taken.
BEGIN;

-- Sessions, codes and passwords may have been revoked, used or replaced.
DELETE FROM user_sessions;
DELETE FROM email_codes;
DELETE FROM invites;
UPDATE users SET password_hash = NULL;

-- A couple may have unpaired. It stays closed until both partners choose to continue.
UPDATE couples SET status = 'suspended' WHERE status = 'active';
UPDATE users SET restore_status = 'unconfirmed';
-- A closed couple gets no pushes.
DELETE FROM pushes;

-- A dissolved couple may have paired again, so its retention period restarts.
UPDATE couples SET dissolved_at = greatest(dissolved_at, now()) WHERE status = 'dissolved';

-- The dump contains the backup's own hold, which would postpone the deletion of photos.
DELETE FROM deletion_holds;

-- A reflection may have been unshared. The rest unshares each one, as the API would.
UPDATE couples SET version = version + 1, creator_checkpoint_id = gen_random_uuid();
UPDATE couples SET invitee_checkpoint_id = creator_checkpoint_id;
INSERT INTO checkpoints (couple_id, id) SELECT id, creator_checkpoint_id FROM couples;

-- Only the reflection's author, who is `owner_id`, keeps it and its comments and reactions.
CREATE TEMPORARY TABLE unshared ON COMMIT DROP AS
SELECT couple_id, 'reflections' AS table_name, id, author_id AS owner_id FROM reflections WHERE shared
UNION ALL
SELECT couple_id, 'comments', id, target_author_id FROM comments
WHERE target_collection = 'reflections' AND NOT is_target_private
UNION ALL
SELECT couple_id, 'reactions', id, target_author_id FROM reactions
WHERE target_collection = 'reflections' AND NOT is_target_private;

INSERT INTO tombstones (couple_id, collection, id, viewer_id, version)
SELECT couples.id, unshared.table_name, unshared.id, partner.id, couples.version
FROM unshared
JOIN couples ON couples.id = unshared.couple_id
JOIN users AS partner
  ON partner.id IN (couples.creator_id, couples.invitee_id) AND partner.id <> unshared.owner_id
ON CONFLICT ON CONSTRAINT pk_tombstones DO UPDATE SET version = excluded.version;

-- The partner's unseen items of those records leave through the partner's own private changes.
WITH item AS (
  DELETE FROM unseen_items AS item USING unshared
  WHERE (item.couple_id, item.collection, item.record_id)
      = (unshared.couple_id, unshared.table_name, unshared.id)
    AND item.author_id <> unshared.owner_id
  RETURNING item.*
)
INSERT INTO unshared SELECT couple_id, 'unseen_items', id, author_id FROM item;

INSERT INTO private_changes (couple_id, viewer_id, table_name, record_id, is_record_shared, version)
SELECT couple_id, owner_id, table_name, id, false,
  row_number() OVER (PARTITION BY couple_id, owner_id) + (
    SELECT coalesce(max(change.version), 0)
    FROM private_changes AS change
    WHERE change.couple_id = unshared.couple_id AND change.viewer_id = unshared.owner_id
  )
FROM unshared
ON CONFLICT ON CONSTRAINT pk_private_changes DO UPDATE
SET version = excluded.version, is_record_shared = false;

UPDATE users
SET unshared_reflection_count = unshared_reflection_count + (
  SELECT count(*) FROM reflections WHERE shared AND author_id = users.id
);
UPDATE reflections SET shared = false, shared_at = NULL, version = 0 WHERE shared;
UPDATE comments SET is_target_private = true, version = 0 WHERE target_collection = 'reflections';
UPDATE reactions SET is_target_private = true, version = 0 WHERE target_collection = 'reflections';

COMMIT;
