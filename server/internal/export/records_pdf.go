package export

import (
	"fmt"

	"github.com/google/uuid"

	"yubisaki/server/internal/apperror"
	"yubisaki/server/internal/calendar"
	"yubisaki/server/internal/collection"
	"yubisaki/server/internal/contract"
	"yubisaki/server/internal/operation"
	"yubisaki/server/internal/patient"
	"yubisaki/server/internal/record"
	"yubisaki/server/internal/staff"
	"yubisaki/server/internal/visit"
)

const maxPeriodDays = 366

// ImageReader returns a photo as a JPEG of a size that suits printing.
type ImageReader func(photoID uuid.UUID) ([]byte, error)

// BuildRecordsPDF returns a patient's submitted records of a period as 訪問看護記録書Ⅱ, one sheet a visit.
func BuildRecordsPDF(scope *operation.Scope, params contract.ExportRecordsParams, readImage ImageReader) ([]byte, error) {
	period := calendar.Range{Start: calendar.GetDayStart(params.From), End: calendar.GetDayEnd(params.To)}
	if !period.End.After(period.Start) {
		return nil, apperror.InvalidField("to", contract.FieldErrorCodeEndBeforeStart)
	}
	if period.End.After(period.Start.AddDate(0, 0, maxPeriodDays)) {
		return nil, apperror.InvalidField("to", contract.FieldErrorCodePeriodTooLong)
	}
	document, err := loadRecordDocument(scope, params.Patient, period)
	if err != nil {
		return nil, err
	}
	document.readImage = readImage
	pdf, err := document.render()
	if err != nil {
		return nil, fmt.Errorf("render records patient_id=%s: %w", params.Patient, err)
	}
	return pdf, nil
}

func loadRecordDocument(scope *operation.Scope, patientID uuid.UUID, period calendar.Range) (recordDocument, error) {
	document := recordDocument{period: period}
	patients, err := patient.FindByIDs(scope, []uuid.UUID{patientID})
	if err != nil {
		return document, err
	}
	var exists bool
	if document.patient, exists = patients[patientID]; !exists {
		return document, apperror.NotFound("patient", patientID)
	}
	profile, err := staff.GetProfile(scope)
	if err != nil {
		return document, err
	}
	document.agencyName = profile.Agency.Name
	if document.staffNames, err = findStaffNames(scope); err != nil {
		return document, err
	}
	if document.records, err = record.ListForExport(scope, patientID, period); err != nil {
		return document, err
	}
	visitIDs := collection.Map(document.records, func(item contract.VisitRecord) uuid.UUID { return item.VisitID })
	document.visits, err = visit.FindByIDs(scope, visitIDs)
	return document, err
}
