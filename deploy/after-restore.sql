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

-- A reflection may have been unshared. The rest unshares each one, as the API would.
UPDATE couples SET version = version + 1, creator_checkpoint_id = gen_random_uuid();
UPDATE couples SET invitee_checkpoint_id = creator_checkpoint_id;
INSERT INTO checkpoints (couple_id, id) SELECT id, creator_checkpoint_id FROM couples;

INSERT INTO tombstones (couple_id, collection, id, viewer_id, version)
SELECT couples.id, 'reflections', reflections.id, partner.id, couples.version
FROM reflections
JOIN couples ON couples.id = reflections.couple_id
JOIN users AS partner
  ON partner.id IN (couples.creator_id, couples.invitee_id) AND partner.id <> reflections.author_id
WHERE reflections.shared
ON CONFLICT ON CONSTRAINT pk_tombstones DO UPDATE SET version = excluded.version;

INSERT INTO private_changes (couple_id, viewer_id, table_name, record_id, is_record_shared, version)
SELECT couple_id, author_id, 'reflections', id, false,
  row_number() OVER (PARTITION BY couple_id, author_id) + (
    SELECT coalesce(max(change.version), 0)
    FROM private_changes AS change
    WHERE change.couple_id = reflections.couple_id AND change.viewer_id = reflections.author_id
  )
FROM reflections
WHERE shared
ON CONFLICT ON CONSTRAINT pk_private_changes DO UPDATE
SET version = excluded.version, is_record_shared = false;

UPDATE users
SET unshared_reflection_count = unshared_reflection_count + (
  SELECT count(*) FROM reflections WHERE shared AND author_id = users.id
);
UPDATE reflections SET shared = false, version = 0 WHERE shared;

COMMIT;
