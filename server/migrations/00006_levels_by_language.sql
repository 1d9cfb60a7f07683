-- +goose Up

-- Both objects are keyed by study language. A language without a level is at A1.
ALTER TABLE users
    ADD COLUMN levels             jsonb NOT NULL DEFAULT '{}',
    ADD COLUMN placement_retry_at jsonb NOT NULL DEFAULT '{}';
UPDATE users SET
    levels = jsonb_build_object('en', level_en, 'de', level_de),
    placement_retry_at = jsonb_strip_nulls(jsonb_build_object('en', placement_retry_at_en, 'de', placement_retry_at_de));
ALTER TABLE users DROP COLUMN level_en, DROP COLUMN level_de, DROP COLUMN placement_retry_at_en, DROP COLUMN placement_retry_at_de;

-- +goose Down
ALTER TABLE users
    ADD COLUMN level_en              text NOT NULL DEFAULT 'A1',
    ADD COLUMN level_de              text NOT NULL DEFAULT 'A1',
    ADD COLUMN placement_retry_at_en timestamptz,
    ADD COLUMN placement_retry_at_de timestamptz;
UPDATE users SET
    level_en = coalesce(levels ->> 'en', 'A1'),
    level_de = coalesce(levels ->> 'de', 'A1'),
    placement_retry_at_en = (placement_retry_at ->> 'en')::timestamptz,
    placement_retry_at_de = (placement_retry_at ->> 'de')::timestamptz;
ALTER TABLE users DROP COLUMN levels, DROP COLUMN placement_retry_at;
