-- +goose Up

-- An attempt holds its own copy of its questions and their key, so editing a bank changes no test
-- that has started. answers has one option index for each question, -1 for none.

CREATE TABLE placement_attempts (
    id            uuid PRIMARY KEY,
    user_id       uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    study_lang    text NOT NULL,
    questions     jsonb NOT NULL,
    answers       jsonb,
    correct_count integer NOT NULL,
    -- NULL until the attempt is submitted.
    level         text,
    taken_at      timestamptz
);
CREATE INDEX placement_attempts_user_id_idx ON placement_attempts (user_id);
CREATE UNIQUE INDEX placement_attempts_open_idx ON placement_attempts (user_id, study_lang) WHERE taken_at IS NULL;

CREATE TABLE exam_attempts (
    id              uuid PRIMARY KEY,
    sequence_number bigint GENERATED ALWAYS AS IDENTITY,
    user_id         uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    kind            text NOT NULL,
    study_lang      text NOT NULL,
    -- Empty for a screening test.
    level           text NOT NULL,
    questions       jsonb NOT NULL,
    answers         jsonb NOT NULL,
    started_at      timestamptz NOT NULL,
    deadline_at     timestamptz NOT NULL,
    submitted_at    timestamptz,
    passed          boolean NOT NULL
);
CREATE INDEX exam_attempts_user_id_idx ON exam_attempts (user_id, study_lang, level, sequence_number);
CREATE UNIQUE INDEX exam_attempts_open_idx ON exam_attempts (user_id, study_lang, level) WHERE submitted_at IS NULL;

CREATE TABLE certificates (
    id                  uuid PRIMARY KEY,
    code                text NOT NULL UNIQUE,
    -- Deleting the account revokes the certificate and clears user_id and the name.
    user_id             uuid REFERENCES users,
    name_on_certificate text NOT NULL,
    study_lang          text NOT NULL,
    level               text NOT NULL,
    issued_at           timestamptz NOT NULL,
    revoked             boolean NOT NULL,
    -- When the e-mail to the holder is next tried. NULL once it is sent or abandoned.
    mail_due_at         timestamptz,
    UNIQUE (user_id, study_lang, level)
);
CREATE INDEX certificates_mail_due_at_idx ON certificates (mail_due_at) WHERE mail_due_at IS NOT NULL;

-- +goose Down
DROP TABLE certificates, exam_attempts, placement_attempts;
