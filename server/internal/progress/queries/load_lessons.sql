-- Returns the outlines of the lessons $1 as a JSON object, by id. Retired lessons and exercises
-- count, since a device can have played them offline.
SELECT coalesce(json_object_agg(lessons.id, json_build_object(
    'study_lang', courses.study_lang,
    'free_tier', lessons.free_tier,
    'step_count', lessons.step_count,
    'exercise_ids', ARRAY(SELECT id FROM items WHERE lesson_id = lessons.id AND type = 'exercise'),
    'card_items', (
        SELECT json_agg(item) FROM (
            SELECT id, text_target, explanation_tr, explanation_en, image_url, audio_url, is_recording
            FROM items WHERE lesson_id = lessons.id AND type IN ('word', 'sentence') AND NOT is_retired
            ORDER BY sort_order
        ) AS item
    )
)), '{}')
FROM lessons JOIN courses ON courses.id = lessons.course_id
WHERE lessons.id = ANY($1)
