-- +goose Up

-- All are NULL until the learner chooses a goal.
ALTER TABLE users
    ADD COLUMN goal                 text,
    ADD COLUMN daily_minutes        integer,
    ADD COLUMN planned_lesson_count integer;

-- +goose Down
ALTER TABLE users
    DROP COLUMN goal,
    DROP COLUMN daily_minutes,
    DROP COLUMN planned_lesson_count;
