-- Returns rows of user $1 as load_rows.sql does. $2 phrase ids, $3 favorite item ids.
SELECT json_build_object(
    'phrases', (
        SELECT json_object_agg(key, (SELECT phrases FROM phrases WHERE user_id = $1 AND id = key))
        FROM unnest($2::text[]) AS key
    ),
    'favorites', (
        SELECT json_object_agg(key, (SELECT favorites FROM favorites WHERE user_id = $1 AND item_id = key))
        FROM unnest($3::text[]) AS key
    ),
    'is_item_known', (
        SELECT json_object_agg(key, (SELECT true FROM items WHERE id = key))
        FROM unnest($3::text[]) AS key
    )
)
