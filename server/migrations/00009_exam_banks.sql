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

-- +goose Down

-- The previous schema cannot hold a position exam. Its level stays NULL, so the migration fails and
-- changes nothing.

ALTER TABLE certificates ADD COLUMN study_lang text, ADD COLUMN level text;
UPDATE certificates SET
    study_lang = split_part(bank_id, '-', 1),
    level = upper(substring(bank_id FROM '-([abc][12])-exam$'));
ALTER TABLE certificates
    ALTER COLUMN study_lang SET NOT NULL,
    ALTER COLUMN level SET NOT NULL,
    DROP COLUMN bank_id,
    DROP COLUMN issue_date,
    ADD UNIQUE (user_id, study_lang, level);

ALTER TABLE exam_attempts ADD COLUMN kind text, ADD COLUMN study_lang text, ADD COLUMN level text;
UPDATE exam_attempts SET
    kind = 'level',
    study_lang = split_part(bank_id, '-', 1),
    level = upper(substring(bank_id FROM '-([abc][12])-exam$'));
UPDATE exam_attempts SET kind = 'screening', level = '' WHERE bank_id LIKE '%-screening';
ALTER TABLE exam_attempts
    ALTER COLUMN kind SET NOT NULL,
    ALTER COLUMN study_lang SET NOT NULL,
    ALTER COLUMN level SET NOT NULL,
    DROP COLUMN bank_id,
    DROP COLUMN answer_times_ms,
    DROP COLUMN late_answer_count,
    DROP COLUMN skill_scores,
    DROP COLUMN utc_offset_minutes;
CREATE INDEX exam_attempts_user_id_idx ON exam_attempts (user_id, study_lang, level, sequence_number);
CREATE UNIQUE INDEX exam_attempts_open_idx ON exam_attempts (user_id, study_lang, level) WHERE submitted_at IS NULL;
