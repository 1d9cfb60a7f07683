-- +goose Up

ALTER TABLE sign_in_codes
    DROP COLUMN attempt_count,
    DROP COLUMN is_sent,
    -- The address without the parts that its provider ignores.
    ADD COLUMN mailbox text NOT NULL DEFAULT '',
    -- A keyed hash of the network that asked for the code.
    ADD COLUMN client_hash bytea NOT NULL DEFAULT '';
UPDATE sign_in_codes SET mailbox = email;
CREATE INDEX sign_in_codes_mailbox_idx ON sign_in_codes (mailbox);

CREATE TABLE failed_sign_ins (
    id             bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
    email          text NOT NULL,
    client_hash    bytea NOT NULL,
    -- The number of valid codes that the attempt was compared with, and the newest of them.
    code_count     integer NOT NULL,
    newest_code_id bigint NOT NULL,
    created_at     timestamptz NOT NULL
);
CREATE INDEX failed_sign_ins_email_idx ON failed_sign_ins (email);

-- +goose Down
DROP TABLE failed_sign_ins;
ALTER TABLE sign_in_codes
    DROP COLUMN mailbox,
    DROP COLUMN client_hash,
    ADD COLUMN attempt_count integer NOT NULL DEFAULT 0,
    ADD COLUMN is_sent boolean NOT NULL DEFAULT false;
