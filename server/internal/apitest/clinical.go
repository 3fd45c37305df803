package apitest

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"yubisaki/server/internal/calendar"
	"yubisaki/server/internal/contract"
)

// Codes of the 2022 fee table.
const (
	BasicFeeCode      = "510000110" // 5,550 yen
	ManagementFeeCode = "550000410" // 7,440 yen
	TherapyCode       = "131501"    // 293 points, at most 4 units
)

// NewDate returns a calendar date.
func NewDate(year int, month time.Month, day int) types.Date {
	return types.Date{Time: time.Date(year, month, day, 0, 0, 0, 0, time.UTC)}
}

// NewInstant returns a Tokyo time in the year of StartTime, in UTC as the server returns it.
func NewInstant(month time.Month, day, hour, minute int) time.Time {
	return time.Date(StartTime.Year(), month, day, hour, minute, 0, 0, calendar.Tokyo).UTC()
}

// NewPatientInput returns a valid input with only the required fields, after edits.
func NewPatientInput(edits ...func(*contract.PatientInput)) contract.PatientInput {
	return applyEdits(contract.PatientInput{
		Name:          "山田 太郎",
		Kana:          "やまだ たろう",
		BirthDate:     NewDate(1942, time.April, 2),
		InsuranceType: contract.InsuranceTypeMedical,
	}, edits)
}

// NewVisitInput returns a valid input for this client's own visit at StartTime, after edits.
func (c *Client) NewVisitInput(patientID uuid.UUID, edits ...func(*contract.VisitInput)) contract.VisitInput {
	return applyEdits(contract.VisitInput{
		PatientID:   patientID,
		StaffID:     c.Profile.ID,
		Start:       StartTime,
		DurationMin: 60,
		VisitType:   contract.VisitTypeRegular,
	}, edits)
}

// NewVisitUpdate returns an update that restates visit, after edits.
func NewVisitUpdate(visit contract.Visit, edits ...func(*contract.VisitUpdate)) contract.VisitUpdate {
	return applyEdits(contract.VisitUpdate{
		Version:     visit.Version,
		StaffID:     visit.StaffID,
		Start:       visit.Start,
		DurationMin: visit.DurationMin,
		VisitType:   visit.VisitType,
	}, edits)
}

// NewRecordInput returns a valid submission that bills the basic fee, after edits.
func NewRecordInput(visitID uuid.UUID, edits ...func(*contract.RecordInput)) contract.RecordInput {
	return applyEdits(contract.RecordInput{
		VisitID:        visitID,
		Status:         contract.RecordInputStatusSubmitted,
		Body:           new("状態に変化なし。"),
		BillingEntries: &[]contract.BillingEntryInput{{Code: BasicFeeCode, Quantity: 1}},
	}, edits)
}

// AsDraft is the edit that saves a record as a draft.
func AsDraft(input *contract.RecordInput) {
	input.Status = contract.RecordInputStatusDraft
}

// WithEntries returns the edit that replaces a record's billing entries.
func WithEntries(entries ...contract.BillingEntryInput) func(*contract.RecordInput) {
	return func(input *contract.RecordInput) {
		input.BillingEntries = new(append([]contract.BillingEntryInput{}, entries...))
	}
}

// CreatePatient has this admin create a patient.
func (c *Client) CreatePatient(t testing.TB, edits ...func(*contract.PatientInput)) contract.Patient {
	t.Helper()
	return Decode[contract.Patient](t, c.Post(t, "/patients", NewPatientInput(edits...)), http.StatusCreated)
}

// CreateVisit creates a visit, and returns the first one of a series.
func (c *Client) CreateVisit(t testing.TB, patientID uuid.UUID, edits ...func(*contract.VisitInput)) contract.Visit {
	t.Helper()
	return Decode[contract.VisitList](t, c.Post(t, "/visits", c.NewVisitInput(patientID, edits...)), http.StatusCreated).Items[0]
}

// CancelVisit sends the update that cancels visit.
func (c *Client) CancelVisit(t testing.TB, visit contract.Visit) Response {
	t.Helper()
	update := NewVisitUpdate(visit)
	update.Status = new(contract.VisitStatusCancelled)
	return c.Put(t, "/visits/"+visit.ID.String(), update)
}

// SubmitRecord creates this client's record of a visit.
func (c *Client) SubmitRecord(t testing.TB, visitID uuid.UUID, edits ...func(*contract.RecordInput)) contract.VisitRecord {
	t.Helper()
	return Decode[contract.VisitRecord](t, c.Post(t, "/records", NewRecordInput(visitID, edits...)), http.StatusCreated)
}

// RecordVisitAt creates a visit that starts at start, and this client's record of it.
func (c *Client) RecordVisitAt(t testing.TB, patientID uuid.UUID, start time.Time, edits ...func(*contract.RecordInput)) contract.VisitRecord {
	t.Helper()
	visit := c.CreateVisit(t, patientID, func(input *contract.VisitInput) { input.Start = start })
	return c.SubmitRecord(t, visit.ID, edits...)
}

// UpdateRecord sends NewRecordInput, after edits, as the successor of record's version.
func (c *Client) UpdateRecord(t testing.TB, record contract.VisitRecord, edits ...func(*contract.RecordInput)) Response {
	t.Helper()
	input := NewRecordInput(record.VisitID, edits...)
	input.Version = &record.Version
	return c.Put(t, "/records/"+record.ID.String(), input)
}

// GetRecord returns the stored record.
func (c *Client) GetRecord(t testing.TB, id uuid.UUID) contract.VisitRecord {
	t.Helper()
	return Decode[contract.VisitRecord](t, c.Get(t, "/records/"+id.String()), http.StatusOK)
}

// ConfirmRecord has this admin confirm the billing of record's version.
func (c *Client) ConfirmRecord(t testing.TB, record contract.VisitRecord) contract.ConfirmationResult {
	t.Helper()
	input := contract.ConfirmationInput{Records: []contract.RecordVersion{{ID: record.ID, Version: record.Version}}}
	return Decode[contract.ConfirmationResult](t, c.Post(t, "/billing/confirmations", input), http.StatusOK)
}

// VoidRecord has this admin void a record.
func (c *Client) VoidRecord(t testing.TB, id uuid.UUID) contract.VisitRecord {
	t.Helper()
	response := c.Post(t, "/records/"+id.String()+"/void", contract.VoidInput{Reason: "利用者の取り違え"})
	return Decode[contract.VisitRecord](t, response, http.StatusOK)
}

// DecodeCurrentResource requires a 409 response and returns the resource that it carries.
func DecodeCurrentResource[Resource any](t testing.TB, response Response) Resource {
	t.Helper()
	RequireError(t, response, http.StatusConflict, contract.ErrorCodeStaleVersion)
	return Decode[struct{ CurrentResource Resource }](t, response, http.StatusConflict).CurrentResource
}

func applyEdits[Input any](input Input, edits []func(*Input)) Input {
	for _, edit := range edits {
		edit(&input)
	}
	return input
}
