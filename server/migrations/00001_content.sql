-- +goose Up

-- Every content change increments this one row in its transaction. The row lock serializes
-- writers, and instances key their in-memory caches on the value.
CREATE TABLE content_revision (
    is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
    revision     bigint NOT NULL
);
INSERT INTO content_revision (revision) VALUES (0);

-- Courses, lessons and items are retired, never deleted, since learners' history refers to them.
CREATE TABLE courses (
    id             text PRIMARY KEY,
    study_lang     text NOT NULL,
    kind           text NOT NULL,
    track          text,
    position       text,
    level          text,
    title          text NOT NULL,
    title_tr       text NOT NULL,
    title_en       text NOT NULL,
    description_tr text NOT NULL,
    description_en text NOT NULL,
    image_url      text,
    sort_order     integer NOT NULL,
    source_hash    text NOT NULL,
    is_retired     boolean NOT NULL DEFAULT false
);

CREATE TABLE lessons (
    id          text PRIMARY KEY,
    course_id   text NOT NULL REFERENCES courses,
    sort_order  integer NOT NULL,
    free_tier   boolean NOT NULL,
    step_count  integer NOT NULL,
    pack_bytes  integer NOT NULL,
    -- The API's Lesson without its items.
    header      jsonb NOT NULL,
    -- The API's Lesson as gzip-compressed JSON, ready to send.
    gzip_body   bytea NOT NULL,
    source_hash text NOT NULL,
    is_retired  boolean NOT NULL DEFAULT false
);
CREATE INDEX lessons_course_id_idx ON lessons (course_id);

CREATE TABLE items (
    id             text PRIMARY KEY,
    lesson_id      text NOT NULL REFERENCES lessons,
    sort_order     integer NOT NULL,
    type           text NOT NULL,
    text_target    text NOT NULL,
    explanation_tr text NOT NULL,
    explanation_en text NOT NULL,
    -- The URLs that learners get: an editor's upload if there is one, else the seed's file.
    image_url      text,
    audio_url      text,
    is_recording   boolean NOT NULL DEFAULT false,
    -- The API's Item as the seed file defines it.
    source         jsonb NOT NULL,
    -- An editor's uploads. The recording holds its URL and the text that it speaks.
    recording      jsonb,
    picture_url    text,
    -- The content revision that last changed the row.
    revision       bigint NOT NULL,
    is_retired     boolean NOT NULL DEFAULT false
);
CREATE INDEX items_lesson_id_idx ON items (lesson_id);
CREATE INDEX items_revision_idx ON items (revision);

-- A bank can be replaced or deleted, since an attempt keeps its own copy of its questions.
CREATE TABLE banks (
    id          text PRIMARY KEY,
    questions   jsonb NOT NULL,
    source_hash text NOT NULL
);

-- +goose Down
DROP TABLE banks, items, lessons, courses, content_revision;
