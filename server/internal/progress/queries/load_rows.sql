-- Locks user $1 and returns their rows as JSON objects by key, with null for a key without a row.
-- $2 event ids, $3 lesson ids, $4 card item ids. If $5 is not NULL, the query returns no row unless
-- the user's row still has that version, also after waiting for the lock.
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
    )
)
FROM users WHERE id = $1 AND ($5::text IS NULL OR xmin::text = $5)
FOR UPDATE
