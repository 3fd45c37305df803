-- +goose Up

CREATE TABLE patients (
    agency_id uuid NOT NULL REFERENCES agencies,
    id uuid NOT NULL,
    patient_no text NOT NULL,
    name text NOT NULL,
    kana text NOT NULL,
    sort_key text COLLATE "C" NOT NULL,
    search_key text COLLATE "C" NOT NULL,
    birth_date date NOT NULL,
    sex text,
    address text NOT NULL,
    phone text NOT NULL,
    insurance_type text NOT NULL,
    care_level text,
    diagnosis text NOT NULL,
    instruction_start date,
    instruction_end date,
    instruction_history jsonb NOT NULL,
    special_instructions jsonb NOT NULL,
    emergency_contact text NOT NULL,
    notes text NOT NULL,
    allergies text NOT NULL,
    doctor_name text NOT NULL,
    doctor_phone text NOT NULL,
    status text NOT NULL,
    billing_flags jsonb NOT NULL,
    assigned_staff_ids uuid[] NOT NULL,
    version integer NOT NULL,
    updated_at timestamptz NOT NULL,
    PRIMARY KEY (agency_id, id),
    CONSTRAINT patients_number_key UNIQUE (agency_id, patient_no)
);
CREATE INDEX patients_kana_idx ON patients (agency_id, sort_key, id) INCLUDE (search_key);

CREATE TABLE visits (
    agency_id uuid NOT NULL,
    id uuid NOT NULL,
    patient_id uuid NOT NULL,
    staff_id uuid NOT NULL,
    start timestamptz NOT NULL,
    duration_min integer NOT NULL,
    visit_type text NOT NULL,
    cancelled boolean NOT NULL,
    series_id uuid,
    version integer NOT NULL,
    updated_at timestamptz NOT NULL,
    PRIMARY KEY (agency_id, id),
    FOREIGN KEY (agency_id, patient_id) REFERENCES patients,
    FOREIGN KEY (agency_id, staff_id) REFERENCES staff
);
CREATE INDEX visits_start_idx ON visits (agency_id, start, id);
CREATE INDEX visits_patient_idx ON visits (agency_id, patient_id, start, id) INCLUDE (cancelled);
CREATE INDEX visits_staff_idx ON visits (agency_id, staff_id, start, id);
CREATE INDEX visits_series_idx ON visits (agency_id, series_id) WHERE series_id IS NOT NULL;

CREATE TABLE records (
    agency_id uuid NOT NULL,
    id uuid NOT NULL,
    visit_id uuid NOT NULL,
    patient_id uuid NOT NULL,
    author_id uuid NOT NULL,
    editor_id uuid NOT NULL,
    status text NOT NULL CHECK (status IN ('draft', 'submitted', 'locked')),
    started_at timestamptz NOT NULL,
    ended_at timestamptz,
    vitals jsonb NOT NULL,
    body text NOT NULL,
    handover_note text NOT NULL,
    template_ids uuid[] NOT NULL,
    billing_entries jsonb NOT NULL,
    billing_facts jsonb NOT NULL,
    submitted_at timestamptz,
    void_reason text,
    voided_by uuid,
    voided_at timestamptz,
    version integer NOT NULL,
    updated_at timestamptz NOT NULL,
    PRIMARY KEY (agency_id, id),
    FOREIGN KEY (agency_id, visit_id) REFERENCES visits,
    FOREIGN KEY (agency_id, patient_id) REFERENCES patients,
    FOREIGN KEY (agency_id, author_id) REFERENCES staff,
    FOREIGN KEY (agency_id, editor_id) REFERENCES staff,
    FOREIGN KEY (agency_id, voided_by) REFERENCES staff,
    CHECK (num_nulls(void_reason, voided_by, voided_at) IN (0, 3))
);
CREATE UNIQUE INDEX records_visit_author_idx ON records (agency_id, visit_id, author_id)
    INCLUDE (status) WHERE voided_at IS NULL;
CREATE INDEX records_patient_idx ON records (agency_id, patient_id, started_at, id);
CREATE INDEX records_start_idx ON records (agency_id, started_at, id);
CREATE INDEX records_unconfirmed_idx ON records (agency_id, started_at)
    WHERE status = 'submitted' AND voided_at IS NULL;

-- A visit's status is derived on read, so saving a record never changes the visit's row or version.
CREATE VIEW visit_details AS
SELECT visits.*,
       (SELECT name FROM patients
        WHERE patients.agency_id = visits.agency_id AND patients.id = visits.patient_id) AS patient_name,
       CASE WHEN visits.cancelled THEN 'cancelled' ELSE (
           SELECT CASE WHEN count(*) = 0 THEN 'planned'
                       WHEN bool_and(records.status = 'draft') THEN 'inProgress'
                       ELSE 'recorded' END
           FROM records
           WHERE records.agency_id = visits.agency_id AND records.visit_id = visits.id
             AND records.voided_at IS NULL
       ) END AS status
FROM visits;

-- The records that count toward billing, without their clinical content. OFFSET 0 keeps the join
-- a lookup by key: for a month of records, PostgreSQL would otherwise hash every visit.
CREATE VIEW billed_records AS
SELECT records.agency_id, records.id, records.visit_id, records.patient_id, records.author_id,
       records.status, records.started_at, records.ended_at, records.billing_facts,
       records.billing_entries, records.version, visits.visit_type,
       visits.duration_min AS planned_minutes,
       CASE WHEN visits.cancelled THEN 'cancelled' ELSE 'recorded' END AS visit_status
FROM records
CROSS JOIN LATERAL (
    SELECT visit_type, duration_min, cancelled FROM visits
    WHERE visits.agency_id = records.agency_id AND visits.id = records.visit_id OFFSET 0
) AS visits
WHERE records.status <> 'draft' AND records.voided_at IS NULL;

CREATE TABLE record_revisions (
    agency_id uuid NOT NULL,
    record_id uuid NOT NULL,
    version integer NOT NULL,
    editor_id uuid NOT NULL,
    saved_at timestamptz NOT NULL,
    started_at timestamptz NOT NULL,
    ended_at timestamptz,
    vitals jsonb NOT NULL,
    body text NOT NULL,
    handover_note text NOT NULL,
    template_ids uuid[] NOT NULL,
    billing_entries jsonb NOT NULL,
    billing_facts jsonb NOT NULL,
    PRIMARY KEY (agency_id, record_id, version),
    FOREIGN KEY (agency_id, record_id) REFERENCES records
);

-- +goose StatementBegin
CREATE FUNCTION append_record_revision() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO record_revisions (
        agency_id, record_id, version, editor_id, saved_at, started_at, ended_at,
        vitals, body, handover_note, template_ids, billing_entries, billing_facts
    ) VALUES (
        NEW.agency_id, NEW.id, NEW.version, NEW.editor_id, NEW.updated_at, NEW.started_at, NEW.ended_at,
        NEW.vitals, NEW.body, NEW.handover_note, NEW.template_ids, NEW.billing_entries, NEW.billing_facts
    );
    RETURN NULL;
END
$$;
-- +goose StatementEnd

-- A content change that keeps the version violates the revisions' primary key, so no statement
-- can alter a submitted record without leaving a revision.
CREATE TRIGGER records_append_revision
    AFTER INSERT OR UPDATE OF started_at, ended_at, vitals, body, handover_note, template_ids,
        billing_entries, billing_facts ON records
    FOR EACH ROW WHEN (NEW.status <> 'draft') EXECUTE FUNCTION append_record_revision();

CREATE TRIGGER record_revisions_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON record_revisions
    FOR EACH STATEMENT EXECUTE FUNCTION reject_modification();
CREATE TRIGGER records_no_delete BEFORE DELETE OR TRUNCATE ON records
    FOR EACH STATEMENT EXECUTE FUNCTION reject_modification();
CREATE TRIGGER visits_no_delete BEFORE DELETE OR TRUNCATE ON visits
    FOR EACH STATEMENT EXECUTE FUNCTION reject_modification();
CREATE TRIGGER patients_no_delete BEFORE DELETE OR TRUNCATE ON patients
    FOR EACH STATEMENT EXECUTE FUNCTION reject_modification();
