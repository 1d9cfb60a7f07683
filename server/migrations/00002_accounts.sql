-- +goose Up

CREATE TABLE users (
    id                    uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    auth_id               text NOT NULL,
    email                 text NOT NULL UNIQUE,
    created_at            timestamptz NOT NULL,

    display_name          text NOT NULL DEFAULT '',
    certificate_name      text NOT NULL DEFAULT '',
    study_lang            text NOT NULL DEFAULT 'en',
    explain_lang          text NOT NULL,
    track                 text,
    position              text,
    reminder_time         text,
    target_date           date,
    plan_start_date       date,
    target_kind           text NOT NULL DEFAULT 'interview',
    -- The time of the last write to each of the settings above, by API field name.
    settings_changed_at   jsonb NOT NULL DEFAULT '{}',

    level_en              text NOT NULL DEFAULT 'A1',
    level_de              text NOT NULL DEFAULT 'A1',
    placement_retry_at_en timestamptz,
    placement_retry_at_de timestamptz,

    points                bigint NOT NULL DEFAULT 0,
    -- The newest run of consecutive study dates, kept here so that a sync reads no history.
    streak_last_date      date,
    streak_length         integer NOT NULL DEFAULT 0,
    -- The last revision given to one of the user's progress rows.
    revision              bigint NOT NULL DEFAULT 0,
    -- The content revision up to which the user's cards have been checked for edited items.
    content_revision      bigint NOT NULL DEFAULT 0,

    -- Derived from the user's payments. NULL until the first one is paid.
    plan_schedule         jsonb
) WITH (fillfactor = 85); -- Every sync updates the row; free space keeps those updates heap-only.

-- Tells a deleted account from one that a restored backup lacks, whose device must keep its data.
CREATE TABLE deleted_users (
    id uuid PRIMARY KEY
);

CREATE TABLE sessions (
    id         uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_user_id_idx ON sessions (user_id);
CREATE INDEX sessions_expires_at_idx ON sessions (expires_at);

CREATE TABLE sign_in_codes (
    id            bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
    email         text NOT NULL,
    code_hash     bytea NOT NULL,
    explain_lang  text NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    is_sent       boolean NOT NULL DEFAULT false,
    is_used       boolean NOT NULL DEFAULT false,
    created_at    timestamptz NOT NULL
);
CREATE INDEX sign_in_codes_email_idx ON sign_in_codes (email);

-- +goose Down
DROP TABLE sign_in_codes, sessions, deleted_users, users;
