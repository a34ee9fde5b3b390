-- Phones hold cursors that are ahead of the restored data. A new epoch forces a full sync.
UPDATE couples SET sync_epoch = gen_random_uuid();
-- The backup can contain sessions that have been revoked since.
DELETE FROM user_sessions;
