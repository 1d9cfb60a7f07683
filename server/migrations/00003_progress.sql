-- +goose Up

-- The accepted events. Ids are kept forever, since a device can resend one after months offline.
CREATE TABLE sync_events (
    user_id  uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    event_id text NOT NULL,
    PRIMARY KEY (user_id, event_id)
);

-- In the tables below, each write to a row takes its own next value of users.revision. A range of
-- N revisions therefore holds at most N rows, which is what a sync pages by.
--
-- revision has no index, which every write would have to update. Only a device that is behind
-- reads by revision, and it scans the rows of one user.

CREATE TABLE lesson_progress (
    user_id          uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    lesson_id        text NOT NULL,
    step_index       integer NOT NULL,
    correct_item_ids text[] NOT NULL,
    retry_item_ids   text[] NOT NULL,
    updated_at       timestamptz NOT NULL,
    score            integer NOT NULL,
    scored_at        timestamptz,
    completed_at     timestamptz,
    revision         bigint NOT NULL,
    PRIMARY KEY (user_id, lesson_id)
);

CREATE TABLE review_cards (
    -- A foreign key would be checked for each of a lesson's cards. Writers hold the user's row lock,
    -- so the user exists, and the trigger below does the cascade.
    user_id          uuid NOT NULL,
    -- The id of an item or of a phrase.
    item_id          text NOT NULL,
    study_lang       text NOT NULL,
    interval_days    integer NOT NULL,
    ease_tenths      integer NOT NULL,
    due_date         date NOT NULL,
    lapses           integer NOT NULL,
    review_count     integer NOT NULL,
    last_review_date date,
    added_at         timestamptz NOT NULL,
    -- A device whose cursor is below this revision lacks the item's current text.
    text_revision    bigint NOT NULL,
    revision         bigint NOT NULL,
    PRIMARY KEY (user_id, item_id)
);

-- +goose StatementBegin
CREATE FUNCTION delete_review_cards() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    DELETE FROM review_cards WHERE user_id = OLD.id;
    RETURN NULL;
END
$$;
-- +goose StatementEnd
CREATE TRIGGER delete_review_cards AFTER DELETE ON users FOR EACH ROW EXECUTE FUNCTION delete_review_cards();

CREATE TABLE study_dates (
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    study_date date NOT NULL,
    revision   bigint NOT NULL,
    PRIMARY KEY (user_id, study_date)
);

CREATE TABLE phrases (
    user_id     uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id          text NOT NULL,
    -- These three are NULL in a deleted phrase.
    study_lang  text,
    text_target text,
    explanation text,
    is_deleted  boolean NOT NULL,
    updated_at  timestamptz NOT NULL,
    revision    bigint NOT NULL,
    PRIMARY KEY (user_id, id)
);

CREATE TABLE favorites (
    user_id     uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- The id of an item or of a phrase.
    item_id     text NOT NULL,
    is_favorite boolean NOT NULL,
    updated_at  timestamptz NOT NULL,
    revision    bigint NOT NULL,
    PRIMARY KEY (user_id, item_id)
);

-- +goose Down
DROP FUNCTION delete_review_cards CASCADE;
DROP TABLE favorites, phrases, study_dates, review_cards, lesson_progress, sync_events;
