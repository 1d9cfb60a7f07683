-- Saves the changed phrases ($2) and favorites ($3) of user $1, both JSON arrays, and deletes the
-- cards with the item ids $4.
WITH deleted_cards AS (
    DELETE FROM review_cards WHERE cardinality($4::text[]) > 0 AND user_id = $1 AND item_id = ANY($4)
), saved_phrases AS (
    INSERT INTO phrases (user_id, id, study_lang, text_target, explanation, is_deleted, updated_at, revision)
    SELECT $1, id, study_lang, text_target, explanation, is_deleted, updated_at, revision
    FROM json_populate_recordset(NULL::phrases, $2)
    ON CONFLICT (user_id, id) DO UPDATE SET
        study_lang = excluded.study_lang, text_target = excluded.text_target, explanation = excluded.explanation,
        is_deleted = excluded.is_deleted, updated_at = excluded.updated_at, revision = excluded.revision
)
INSERT INTO favorites (user_id, item_id, is_favorite, updated_at, revision)
SELECT $1, item_id, is_favorite, updated_at, revision FROM json_populate_recordset(NULL::favorites, $3)
ON CONFLICT (user_id, item_id) DO UPDATE SET
    is_favorite = excluded.is_favorite, updated_at = excluded.updated_at, revision = excluded.revision
