-- +goose Up

-- A payment outlives its account. The price is NULL for a grant, and where it is not known.
ALTER TABLE payments
    ALTER COLUMN user_id DROP NOT NULL,
    DROP CONSTRAINT payments_user_id_fkey,
    ADD FOREIGN KEY (user_id) REFERENCES users ON DELETE SET NULL,
    ADD COLUMN price_minor_units integer,
    ADD COLUMN currency text;

-- An earlier payment does not name its checkout, so its price is known only if all candidates agree.
UPDATE payments SET (price_minor_units, currency) = (
    SELECT min(price_minor_units), min(currency) FROM checkouts
    WHERE (user_id, tier, plan_months) = (payments.user_id, payments.tier, payments.plan_months)
    HAVING count(DISTINCT (price_minor_units, currency)) = 1
)
WHERE id NOT LIKE 'grant:%';

-- A grant that becomes a payment when its address signs in.
CREATE TABLE pending_grants (
    id          text PRIMARY KEY,
    email       text NOT NULL,
    batch_id    text NOT NULL,
    tier        text NOT NULL,
    plan_months integer NOT NULL,
    expires_at  timestamptz NOT NULL,
    UNIQUE (email, batch_id)
);

-- True if the operator revoked the certificate, and not the deletion of its holder's account.
ALTER TABLE certificates ADD COLUMN is_withdrawn boolean NOT NULL DEFAULT false;

-- A code either signs in or deletes the account.
ALTER TABLE sign_in_codes ADD COLUMN purpose text NOT NULL DEFAULT 'sign-in-code';

-- +goose Down
DELETE FROM sign_in_codes WHERE purpose <> 'sign-in-code';
ALTER TABLE sign_in_codes DROP COLUMN purpose;
ALTER TABLE certificates DROP COLUMN is_withdrawn;
DROP TABLE pending_grants;

-- The previous schema cannot hold the payment of a deleted account, so with one the migration fails
-- and changes nothing.
ALTER TABLE payments
    ALTER COLUMN user_id SET NOT NULL,
    DROP CONSTRAINT payments_user_id_fkey,
    ADD FOREIGN KEY (user_id) REFERENCES users ON DELETE CASCADE,
    DROP COLUMN price_minor_units,
    DROP COLUMN currency;
