-- +goose Up

-- Each *_write column holds the conflict.Stamp of the columns above it.
CREATE TABLE interview_answers (
    user_id         uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    lesson_id       text NOT NULL,
    -- Empty in a draft.
    text            text NOT NULL,
    blank_values    jsonb NOT NULL,
    text_write      jsonb NOT NULL,
    rehearsal_level integer NOT NULL,
    rehearsal_write jsonb NOT NULL,
    passed_checks   jsonb NOT NULL,
    check_write     jsonb NOT NULL,
    revision        bigint NOT NULL,
    PRIMARY KEY (user_id, lesson_id)
);

-- +goose Down
DROP TABLE interview_answers;
