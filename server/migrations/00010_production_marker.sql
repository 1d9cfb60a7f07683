-- +goose Up

-- Has a row once "gangway serve" has run. The dev server then refuses the database.
CREATE TABLE production_markers (
    id integer PRIMARY KEY CHECK (id = 1)
);

-- +goose Down
DROP TABLE production_markers;
