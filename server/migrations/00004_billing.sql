-- +goose Up

-- What a learner chose and the price at that time. The provider's webhook names the id.
CREATE TABLE checkouts (
    id                uuid PRIMARY KEY,
    user_id           uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    tier              text NOT NULL,
    plan_months       integer NOT NULL,
    price_minor_units integer NOT NULL,
    currency          text NOT NULL,
    created_at        timestamptz NOT NULL
);
CREATE INDEX checkouts_user_id_idx ON checkouts (user_id);

-- One row for each provider payment or admin grant. Its period is in users.plan_schedule.
CREATE TABLE payments (
    id                text PRIMARY KEY,
    user_id           uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    tier              text NOT NULL,
    plan_months       integer NOT NULL,
    status            text NOT NULL,
    -- The provider's time of the event that set status.
    status_changed_at timestamptz NOT NULL,
    -- When the first "paid" event arrived.
    paid_at           timestamptz
);
CREATE INDEX payments_user_id_idx ON payments (user_id);

-- The end of the running period, at which a job tells the user's devices to refetch the plan.
ALTER TABLE users ADD COLUMN period_ends_at timestamptz;
CREATE INDEX users_period_ends_at_idx ON users (period_ends_at) WHERE period_ends_at IS NOT NULL;

-- +goose Down
ALTER TABLE users DROP COLUMN period_ends_at;
DROP TABLE payments, checkouts;
