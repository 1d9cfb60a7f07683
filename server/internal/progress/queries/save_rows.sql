-- Saves a batch of user $1. $2 accepted event ids, $3 to $6 JSON arrays of changed rows, $7 to $11
-- columns of the user. The user's row always gets a new version, which load_rows.sql relies on.
WITH inserted_events AS (
    INSERT INTO sync_events (user_id, event_id) SELECT $1, unnest($2::text[])
), saved_lessons AS (
    INSERT INTO lesson_progress (
        user_id, lesson_id, step_index, correct_item_ids, retry_item_ids, updated_at, score, scored_at, completed_at, revision
    )
    SELECT $1, lesson_id, step_index, correct_item_ids, retry_item_ids, updated_at, score, scored_at, completed_at, revision
    FROM json_populate_recordset(NULL::lesson_progress, $3)
    ON CONFLICT (user_id, lesson_id) DO UPDATE SET
        step_index = excluded.step_index, correct_item_ids = excluded.correct_item_ids,
        retry_item_ids = excluded.retry_item_ids, updated_at = excluded.updated_at, score = excluded.score,
        scored_at = excluded.scored_at, completed_at = excluded.completed_at, revision = excluded.revision
), updated_cards AS (
    INSERT INTO review_cards (
        user_id, item_id, study_lang, interval_days, ease_tenths, due_date, lapses, review_count,
        last_review_date, added_at, text_revision, revision
    )
    SELECT $1, item_id, study_lang, interval_days, ease_tenths, due_date, lapses, review_count,
        last_review_date, added_at, text_revision, revision
    FROM json_populate_recordset(NULL::review_cards, $4)
    ON CONFLICT (user_id, item_id) DO UPDATE SET
        study_lang = excluded.study_lang, interval_days = excluded.interval_days, ease_tenths = excluded.ease_tenths,
        due_date = excluded.due_date, lapses = excluded.lapses, review_count = excluded.review_count,
        last_review_date = excluded.last_review_date, text_revision = excluded.text_revision, revision = excluded.revision
), inserted_cards AS (
    -- New cards skip ON CONFLICT, which costs an index lookup and a WAL record for each row.
    INSERT INTO review_cards (
        user_id, item_id, study_lang, interval_days, ease_tenths, due_date, lapses, review_count,
        last_review_date, added_at, text_revision, revision
    )
    SELECT $1, item_id, study_lang, interval_days, ease_tenths, due_date, lapses, review_count,
        last_review_date, added_at, text_revision, revision
    FROM json_populate_recordset(NULL::review_cards, $5)
), saved_dates AS (
    INSERT INTO study_dates (user_id, study_date, revision)
    SELECT $1, study_date, revision FROM json_populate_recordset(NULL::study_dates, $6)
    ON CONFLICT DO NOTHING
)
UPDATE users SET points = $7, streak_last_date = $8, streak_length = $9, revision = $10, content_revision = $11
WHERE id = $1
