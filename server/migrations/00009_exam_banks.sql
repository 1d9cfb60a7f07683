-- +goose Up

-- bank_id has no foreign key, since attempts and certificates outlive a deleted bank.

ALTER TABLE exam_attempts
    ADD COLUMN bank_id text,
    -- For each question, the milliseconds after started_at at which its answer was chosen.
    ADD COLUMN answer_times_ms jsonb,
    ADD COLUMN late_answer_count integer NOT NULL DEFAULT 0,
    -- NULL until the attempt is submitted. It lets a list of results skip the questions.
    ADD COLUMN skill_scores jsonb,
    -- Of the device that started the attempt. It dates the certificate.
    ADD COLUMN utc_offset_minutes integer NOT NULL DEFAULT 0;

UPDATE exam_attempts SET
    bank_id = study_lang || CASE kind WHEN 'screening' THEN '-screening' ELSE '-' || lower(level) || '-exam' END,
    answer_times_ms = to_jsonb(array_fill(0, ARRAY[jsonb_array_length(answers)]));

UPDATE exam_attempts SET skill_scores = (
    SELECT coalesce(jsonb_agg(score ORDER BY first_number), '[]')
    FROM (
        SELECT min(number) AS first_number, jsonb_build_object(
            'skill', drawn #> '{question,skill}',
            'questionCount', count(*),
            'correctCount', count(*) FILTER (WHERE drawn -> 'correctOptionIndex' = answers -> (number::integer - 1))
        ) AS score
        FROM jsonb_array_elements(questions) WITH ORDINALITY AS drawn_questions (drawn, number)
        GROUP BY drawn #> '{question,skill}'
    ) AS scores
)
WHERE submitted_at IS NOT NULL;

ALTER TABLE exam_attempts
    ALTER COLUMN bank_id SET NOT NULL,
    ALTER COLUMN answer_times_ms SET NOT NULL,
    DROP COLUMN kind,
    DROP COLUMN study_lang,
    DROP COLUMN level;
CREATE INDEX exam_attempts_user_id_idx ON exam_attempts (user_id, bank_id, sequence_number);
CREATE UNIQUE INDEX exam_attempts_open_idx ON exam_attempts (user_id, bank_id) WHERE submitted_at IS NULL;

ALTER TABLE certificates
    ADD COLUMN bank_id text,
    -- The holder's local date at issued_at where it is known, else the UTC date.
    ADD COLUMN issue_date date;

UPDATE certificates SET
    bank_id = study_lang || '-' || lower(level) || '-exam',
    issue_date = (issued_at AT TIME ZONE 'UTC')::date;

ALTER TABLE certificates
    ALTER COLUMN bank_id SET NOT NULL,
    ALTER COLUMN issue_date SET NOT NULL,
    DROP COLUMN study_lang,
    DROP COLUMN level,
    ADD UNIQUE (user_id, bank_id);

-- There is no Down migration, since the previous schema cannot hold a position certificate.
