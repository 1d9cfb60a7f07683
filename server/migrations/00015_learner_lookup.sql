-- +goose Up

-- Support looks learners up by name. Most names are empty, which would make a full index look useless
-- to the query planner.
CREATE INDEX users_display_name_idx ON users (lower(display_name)) WHERE display_name <> '';
CREATE INDEX users_certificate_name_idx ON users (lower(certificate_name)) WHERE certificate_name <> '';

-- +goose Down
DROP INDEX users_display_name_idx, users_certificate_name_idx;
