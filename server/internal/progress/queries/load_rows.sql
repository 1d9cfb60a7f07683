-- Returns the rows of user $1 as JSON objects by key, with null for a key without a row.
-- $2 event ids, $3 lesson ids, $4 card item ids, $5 phrase ids, $6 favorite item ids.
--
-- One subquery per key is always a primary-key lookup. With "= ANY" the planner may scan the
-- user's whole history instead.
SELECT json_build_object(
    'is_event_applied', (
        SELECT json_object_agg(key, (SELECT true FROM sync_events WHERE user_id = $1 AND event_id = key))
        FROM unnest($2::text[]) AS key
    ),
    'lesson_progress', (
        SELECT json_object_agg(key, (SELECT lesson_progress FROM lesson_progress WHERE user_id = $1 AND lesson_id = key))
        FROM unnest($3::text[]) AS key
    ),
    'review_cards', (
        SELECT json_object_agg(key, (SELECT review_cards FROM review_cards WHERE user_id = $1 AND item_id = key))
        FROM unnest($4::text[]) AS key
    ),
    'phrases', (
        SELECT json_object_agg(key, (SELECT phrases FROM phrases WHERE user_id = $1 AND id = key))
        FROM unnest($5::text[]) AS key
    ),
    'favorites', (
        SELECT json_object_agg(key, (SELECT favorites FROM favorites WHERE user_id = $1 AND item_id = key))
        FROM unnest($6::text[]) AS key
    ),
    'is_item_known', (
        SELECT json_object_agg(key, (SELECT true FROM items WHERE id = key))
        FROM unnest($6::text[]) AS key
    )
)
