-- +goose Up

DROP FUNCTION delete_review_cards CASCADE;
ALTER TABLE review_cards
    ADD FOREIGN KEY (user_id) REFERENCES users ON DELETE CASCADE,
    ADD COLUMN last_practice_date date,
    -- The event that last rated the card and the schedule before it, for undoing that rating.
    ADD COLUMN last_rating        jsonb;

-- The revisions (after_revision, last_revision] of each batch. A cursor outside all of a user's
-- ranges was issued after the backup from which the database was restored.
CREATE TABLE revision_ranges (
    user_id        uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    after_revision bigint NOT NULL,
    last_revision  bigint NOT NULL,
    PRIMARY KEY (user_id, last_revision)
);

-- Each *_write column holds a conflict.Stamp: the time, revision and origin of the last write.
ALTER TABLE users RENAME COLUMN settings_changed_at TO settings_writes;
ALTER TABLE users
    -- The study_dates.studied_at of streak_last_date.
    ADD COLUMN streak_last_time jsonb,
    -- The API's DailyReview.
    ADD COLUMN daily_review     jsonb;
UPDATE users SET revision = revision + 1, settings_writes = (
    SELECT coalesce(jsonb_object_agg(key, jsonb_build_object('occurredAt', value, 'revision', revision + 1)), '{}')
    FROM jsonb_each(settings_writes)
);
INSERT INTO revision_ranges SELECT id, 0, revision FROM users;

ALTER TABLE lesson_progress RENAME COLUMN updated_at TO run_write;
ALTER TABLE lesson_progress RENAME COLUMN scored_at TO score_write;
ALTER TABLE lesson_progress
    ALTER COLUMN correct_item_ids TYPE jsonb USING to_jsonb(correct_item_ids),
    ALTER COLUMN retry_item_ids TYPE jsonb USING to_jsonb(retry_item_ids),
    ALTER COLUMN run_write TYPE jsonb USING jsonb_build_object('occurredAt', run_write, 'revision', revision),
    ALTER COLUMN score_write TYPE jsonb USING jsonb_strip_nulls(jsonb_build_object('occurredAt', score_write, 'revision', revision)),
    ALTER COLUMN score_write SET NOT NULL,
    ADD COLUMN mistake_item_ids jsonb NOT NULL DEFAULT '[]';

ALTER TABLE phrases RENAME COLUMN updated_at TO last_write;
ALTER TABLE phrases ALTER COLUMN last_write TYPE jsonb USING jsonb_build_object('occurredAt', last_write, 'revision', revision);

ALTER TABLE favorites RENAME COLUMN updated_at TO last_write;
ALTER TABLE favorites ALTER COLUMN last_write TYPE jsonb USING jsonb_build_object('occurredAt', last_write, 'revision', revision);

-- An RFC 3339 string with the device's UTC offset, which shows a crossing of the date line.
ALTER TABLE study_dates ADD COLUMN studied_at jsonb;

-- Stays true when an editor moves the lesson out of the free tier. Progress of a learner who never
-- had a plan proves that the lesson was once free.
ALTER TABLE lessons ADD COLUMN was_free_tier boolean NOT NULL DEFAULT false;
UPDATE lessons SET was_free_tier = true
WHERE free_tier OR id IN (SELECT lesson_id FROM lesson_progress JOIN users ON users.id = user_id WHERE plan_schedule IS NULL);

-- +goose Down
ALTER TABLE lessons DROP COLUMN was_free_tier;
ALTER TABLE study_dates DROP COLUMN studied_at;

ALTER TABLE favorites ALTER COLUMN last_write TYPE timestamptz USING (last_write ->> 'occurredAt')::timestamptz;
ALTER TABLE favorites RENAME COLUMN last_write TO updated_at;

ALTER TABLE phrases ALTER COLUMN last_write TYPE timestamptz USING (last_write ->> 'occurredAt')::timestamptz;
ALTER TABLE phrases RENAME COLUMN last_write TO updated_at;

ALTER TABLE lesson_progress
    DROP COLUMN mistake_item_ids,
    ALTER COLUMN correct_item_ids TYPE text[] USING translate(correct_item_ids::text, '[]', '{}')::text[],
    ALTER COLUMN retry_item_ids TYPE text[] USING translate(retry_item_ids::text, '[]', '{}')::text[],
    ALTER COLUMN run_write TYPE timestamptz USING (run_write ->> 'occurredAt')::timestamptz,
    ALTER COLUMN score_write DROP NOT NULL,
    ALTER COLUMN score_write TYPE timestamptz USING (score_write ->> 'occurredAt')::timestamptz;
ALTER TABLE lesson_progress RENAME COLUMN run_write TO updated_at;
ALTER TABLE lesson_progress RENAME COLUMN score_write TO scored_at;

UPDATE users SET settings_writes = (SELECT coalesce(jsonb_object_agg(key, value -> 'occurredAt'), '{}') FROM jsonb_each(settings_writes));
ALTER TABLE users DROP COLUMN streak_last_time, DROP COLUMN daily_review;
ALTER TABLE users RENAME COLUMN settings_writes TO settings_changed_at;
DROP TABLE revision_ranges;

ALTER TABLE review_cards DROP CONSTRAINT review_cards_user_id_fkey, DROP COLUMN last_practice_date, DROP COLUMN last_rating;
-- +goose StatementBegin
CREATE FUNCTION delete_review_cards() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    DELETE FROM review_cards WHERE user_id = OLD.id;
    RETURN NULL;
END
$$;
-- +goose StatementEnd
CREATE TRIGGER delete_review_cards AFTER DELETE ON users FOR EACH ROW EXECUTE FUNCTION delete_review_cards();
