-- Returns the rows of user $1 that changed in the revisions ($2, $3] as JSON arrays.
--
-- A card also belongs to the range of its text_revision. Otherwise a card that was added in one
-- page and reviewed in a later one would never arrive with its text.
SELECT json_build_object(
    'lesson_progress', (SELECT json_agg(lesson_progress) FROM lesson_progress WHERE user_id = $1 AND revision > $2 AND revision <= $3),
    'study_dates', (SELECT json_agg(study_dates) FROM study_dates WHERE user_id = $1 AND revision > $2 AND revision <= $3),
    'phrases', (SELECT json_agg(phrases) FROM phrases WHERE user_id = $1 AND revision > $2 AND revision <= $3),
    'favorites', (SELECT json_agg(favorites) FROM favorites WHERE user_id = $1 AND revision > $2 AND revision <= $3),
    'review_cards', (
        SELECT json_agg(cards) FROM (
            SELECT review_cards.*, CASE WHEN text_revision > $2 THEN (
                SELECT to_json(item) FROM (
                    SELECT text_target, explanation_tr, explanation_en, image_url, audio_url, is_recording
                    FROM items WHERE id = item_id
                ) AS item
            ) END AS item
            FROM review_cards
            WHERE user_id = $1 AND revision > $2 AND (revision <= $3 OR (text_revision > $2 AND text_revision <= $3))
        ) AS cards
    )
)
