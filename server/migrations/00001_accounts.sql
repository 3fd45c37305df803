-- +goose Up

-- +goose StatementBegin
CREATE FUNCTION reject_modification() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE EXCEPTION 'table % is append-only', TG_TABLE_NAME;
END
$$;
-- +goose StatementEnd

CREATE TABLE accounts (
    id uuid PRIMARY KEY,
    email text NOT NULL UNIQUE,
    password_hash text NOT NULL,
    created_at timestamptz NOT NULL
);

-- A challenge stores no code: the code is derived from its id and the server's secret.
CREATE TABLE challenges (
    id uuid PRIMARY KEY,
    purpose text NOT NULL CHECK (purpose IN ('signUp', 'signIn', 'passwordReset')),
    email text NOT NULL,
    password_hash text NOT NULL,
    display_name text NOT NULL,
    agency_name text,
    attempt_count integer NOT NULL,
    expires_at timestamptz NOT NULL
);

CREATE TABLE throttles (
    action text NOT NULL,
    email text NOT NULL,
    attempt_count integer NOT NULL,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (action, email)
);

CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    account_id uuid NOT NULL REFERENCES accounts,
    device_name text NOT NULL,
    created_at timestamptz NOT NULL,
    last_used_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_account_idx ON sessions (account_id);

CREATE TABLE agencies (
    id uuid PRIMARY KEY,
    name text NOT NULL,
    fee_revision text NOT NULL,
    billing_flags jsonb NOT NULL,
    created_at timestamptz NOT NULL
);

-- Clients choose ids, so an id is unique only within its agency: a collision reveals nothing
-- about another agency, and a foreign key cannot cross agencies.
CREATE TABLE staff (
    agency_id uuid NOT NULL REFERENCES agencies,
    id uuid NOT NULL,
    account_id uuid UNIQUE REFERENCES accounts,
    email text NOT NULL,
    display_name text NOT NULL,
    role text NOT NULL CHECK (role IN ('nurse', 'admin')),
    profession text NOT NULL CHECK (profession IN ('nurse', 'assistantNurse', 'therapist')),
    active boolean NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (agency_id, id),
    CONSTRAINT staff_email_key UNIQUE (email, agency_id)
);

CREATE TABLE invitations (
    id uuid PRIMARY KEY,
    agency_id uuid NOT NULL,
    staff_id uuid NOT NULL,
    attempt_count integer NOT NULL,
    mailed boolean NOT NULL,
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL,
    UNIQUE (agency_id, staff_id),
    FOREIGN KEY (agency_id, staff_id) REFERENCES staff
);

-- The next two tables take a row per request and declare no foreign key, whose check would lock
-- the caller's staff row each time.
CREATE TABLE idempotency_keys (
    agency_id uuid NOT NULL,
    staff_id uuid NOT NULL,
    key text COLLATE "C" NOT NULL,
    request_hash bytea NOT NULL,
    response_body bytea NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (agency_id, staff_id, key)
);

CREATE TABLE audit_events (
    id bigint GENERATED ALWAYS AS IDENTITY,
    agency_id uuid NOT NULL,
    staff_id uuid NOT NULL,
    occurred_at timestamptz NOT NULL,
    action text NOT NULL,
    resource_type text NOT NULL,
    resource_id uuid,
    patient_ids uuid[] NOT NULL,
    patient_id uuid GENERATED ALWAYS AS (CASE WHEN cardinality(patient_ids) = 1 THEN patient_ids[1] END) STORED,
    PRIMARY KEY (agency_id, occurred_at, id)
);
CREATE INDEX audit_events_staff_idx ON audit_events (agency_id, staff_id, occurred_at, id);
CREATE INDEX audit_events_changes_idx ON audit_events (agency_id, occurred_at, id)
    WHERE action NOT IN ('list', 'read', 'signIn', 'signOut');
-- GIN has no order, so an event about one patient goes in a B-tree, where a page ends the scan.
CREATE INDEX audit_events_patient_idx ON audit_events (agency_id, patient_id, occurred_at, id)
    WHERE patient_id IS NOT NULL;
-- A short pending list bounds the pause of the insert that merges it into the index.
CREATE INDEX audit_events_patients_idx ON audit_events USING gin (patient_ids)
    WITH (gin_pending_list_limit = 512) WHERE patient_id IS NULL;
CREATE TRIGGER audit_events_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_events
    FOR EACH STATEMENT EXECUTE FUNCTION reject_modification();
