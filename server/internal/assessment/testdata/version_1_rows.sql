-- Rows in the schema of version 1.0.0. Each attempt has the same four questions, whose key is 0, 1, 2, 3.
WITH learner AS (
    INSERT INTO users (auth_id, email, created_at, explain_lang)
    VALUES ('email:candidate@example.com', 'candidate@example.com', '2026-12-01Z', 'tr') RETURNING id
), drawn AS (
    SELECT jsonb_agg(jsonb_build_object(
        'id', 'q' || number,
        'group', skill,
        'question', jsonb_build_object('skill', skill, 'prompt', 'Prompt', 'options', '["a", "b", "c", "d"]'::jsonb),
        'correctOptionIndex', number - 1,
        'explanationTr', 'Açıklama',
        'explanationEn', 'Explanation'
    ) ORDER BY number) AS questions
    FROM unnest(ARRAY['listening', 'listening', 'grammar', 'grammar']) WITH ORDINALITY AS skills (skill, number)
), inserted_attempts AS (
    INSERT INTO exam_attempts (id, user_id, kind, study_lang, level, questions, answers, started_at, deadline_at, submitted_at, passed)
    SELECT attempt_id::uuid, learner.id, kind, study_lang, level, questions, answers::jsonb,
        '2026-12-08 22:00Z', deadline_at::timestamptz, submitted_at::timestamptz, passed
    FROM learner, drawn, (VALUES
        ('00000000-0000-0000-0000-000000000001', 'level', 'de', 'B1', '[0, 0, 2, 3]', '2026-12-08 22:40Z', '2026-12-08 22:30Z', true),
        ('00000000-0000-0000-0000-000000000002', 'level', 'de', 'B1', '[-1, -1, -1, -1]', '2026-12-08 23:40Z', '2026-12-08 23:40Z', false),
        ('00000000-0000-0000-0000-000000000003', 'screening', 'en', '', '[0, 1, 2, -1]', '2026-12-08 22:30Z', '2026-12-08 22:20Z', false),
        ('00000000-0000-0000-0000-000000000004', 'level', 'en', 'A1', '[0, 1, -1, -1]', '2100-01-01 00:00Z', NULL, false)
    ) AS attempts (attempt_id, kind, study_lang, level, answers, deadline_at, submitted_at, passed)
    ORDER BY attempt_id
)
INSERT INTO certificates (id, code, user_id, name_on_certificate, study_lang, level, issued_at, revoked) VALUES
    (gen_random_uuid(), 'KIOM2QX9TR', (SELECT id FROM learner), 'Çağrı İşıköz', 'de', 'B1', '2026-12-08 22:30Z', false),
    (gen_random_uuid(), 'REVOKED234', NULL, '', 'en', 'A1', '2026-12-01 10:00Z', true)
