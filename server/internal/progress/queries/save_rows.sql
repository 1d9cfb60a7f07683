-- Saves a batch of user $1. $2 accepted event ids, $3 item ids of deleted cards, $4 to $8 JSON
-- arrays of changed rows, $9 to $13 columns of the user.
WITH inserted_events AS (
    INSERT INTO sync_events (user_id, event_id) SELECT $1, unnest($2::text[])
), deleted_cards AS (
    DELETE FROM review_cards WHERE cardinality($3::text[]) > 0 AND user_id = $1 AND item_id = ANY($3)
), saved_lessons AS (
    INSERT INTO lesson_progress (
        user_id, lesson_id, step_index, correct_item_ids, retry_item_ids, updated_at, score, scored_at, completed_at, revision
    )
    SELECT $1, lesson_id, step_index, correct_item_ids, retry_item_ids, updated_at, score, scored_at, completed_at, revision
    FROM json_populate_recordset(NULL::lesson_progress, $4)
    ON CONFLICT (user_id, lesson_id) DO UPDATE SET
        step_index = excluded.step_index, correct_item_ids = excluded.correct_item_ids,
        retry_item_ids = excluded.retry_item_ids, updated_at = excluded.updated_at, score = excluded.score,
        scored_at = excluded.scored_at, completed_at = excluded.completed_at, revision = excluded.revision
), saved_cards AS (
    INSERT INTO review_cards (
        user_id, item_id, study_lang, interval_days, ease_tenths, due_date, lapses, review_count,
        last_review_date, added_at, text_revision, revision
    )
    SELECT $1, item_id, study_lang, interval_days, ease_tenths, due_date, lapses, review_count,
        last_review_date, added_at, text_revision, revision
    FROM json_populate_recordset(NULL::review_cards, $5)
    ON CONFLICT (user_id, item_id) DO UPDATE SET
        study_lang = excluded.study_lang, interval_days = excluded.interval_days, ease_tenths = excluded.ease_tenths,
        due_date = excluded.due_date, lapses = excluded.lapses, review_count = excluded.review_count,
        last_review_date = excluded.last_review_date, text_revision = excluded.text_revision, revision = excluded.revision
), saved_dates AS (
    INSERT INTO study_dates (user_id, study_date, revision)
    SELECT $1, study_date, revision FROM json_populate_recordset(NULL::study_dates, $6)
    ON CONFLICT DO NOTHING
), saved_phrases AS (
    INSERT INTO phrases (user_id, id, study_lang, text_target, explanation, is_deleted, updated_at, revision)
    SELECT $1, id, study_lang, text_target, explanation, is_deleted, updated_at, revision
    FROM json_populate_recordset(NULL::phrases, $7)
    ON CONFLICT (user_id, id) DO UPDATE SET
        study_lang = excluded.study_lang, text_target = excluded.text_target, explanation = excluded.explanation,
        is_deleted = excluded.is_deleted, updated_at = excluded.updated_at, revision = excluded.revision
), saved_favorites AS (
    INSERT INTO favorites (user_id, item_id, is_favorite, updated_at, revision)
    SELECT $1, item_id, is_favorite, updated_at, revision FROM json_populate_recordset(NULL::favorites, $8)
    ON CONFLICT (user_id, item_id) DO UPDATE SET
        is_favorite = excluded.is_favorite, updated_at = excluded.updated_at, revision = excluded.revision
)
UPDATE users SET points = $9, streak_last_date = $10, streak_length = $11, revision = $12, content_revision = $13
WHERE id = $1
