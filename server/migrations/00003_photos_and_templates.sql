-- +goose Up

CREATE TABLE photos (
    agency_id uuid NOT NULL,
    id uuid NOT NULL,
    record_id uuid NOT NULL,
    -- The SHA-256 of the stored JPEG, in hexadecimal, which names its files.
    content_hash text NOT NULL,
    caption text NOT NULL,
    width integer NOT NULL,
    height integer NOT NULL,
    taken_at timestamptz NOT NULL,
    created_at timestamptz NOT NULL,
    removed_at timestamptz,
    PRIMARY KEY (agency_id, id),
    FOREIGN KEY (agency_id, record_id) REFERENCES records
);
CREATE INDEX photos_record_idx ON photos (agency_id, record_id);
CREATE TRIGGER photos_no_delete BEFORE DELETE OR TRUNCATE ON photos
    FOR EACH STATEMENT EXECUTE FUNCTION reject_modification();

-- A record holds the text that it took from a template, so no foreign key refers to this table.
CREATE TABLE templates (
    agency_id uuid NOT NULL REFERENCES agencies,
    id uuid NOT NULL,
    name text NOT NULL,
    category text NOT NULL,
    items jsonb NOT NULL,
    version integer NOT NULL,
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL,
    PRIMARY KEY (agency_id, id)
);
