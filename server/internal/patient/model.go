// Package patient stores and searches an agency's patients.
package patient

import (
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"yubisaki/server/internal/contract"
	"yubisaki/server/internal/database"
)

type patientRow struct {
	AgencyID            uuid.UUID `gorm:"primaryKey"`
	ID                  uuid.UUID `gorm:"primaryKey"`
	PatientNo           string
	Name                string
	Kana                string
	SortKey             string
	SearchKey           string
	BirthDate           time.Time
	Sex                 *contract.Sex
	Address             string
	Phone               string
	InsuranceType       contract.InsuranceType
	CareLevel           *contract.CareLevel
	Diagnosis           string
	InstructionStart    *time.Time
	InstructionEnd      *time.Time
	InstructionHistory  database.JSON[[]contract.DatePeriod]
	SpecialInstructions database.JSON[[]contract.DatePeriod]
	EmergencyContact    string
	Notes               string
	Allergies           string
	DoctorName          string
	DoctorPhone         string
	Status              contract.PatientStatus
	BillingFlags        database.JSON[[]contract.PatientFlag]
	AssignedStaffIDs    database.UUIDArray `gorm:"column:assigned_staff_ids"`
	Version             int
	UpdatedAt           time.Time `gorm:"autoUpdateTime:false"`

	NextVisitStart *time.Time `gorm:"->"`
}

func (patientRow) TableName() string { return "patients" }

func newPatientRow(agencyID, id uuid.UUID) patientRow {
	return patientRow{
		AgencyID:            agencyID,
		ID:                  id,
		Status:              contract.PatientStatusActive,
		InstructionHistory:  database.NewJSON([]contract.DatePeriod{}),
		SpecialInstructions: database.NewJSON([]contract.DatePeriod{}),
		BillingFlags:        database.NewJSON([]contract.PatientFlag{}),
		AssignedStaffIDs:    database.UUIDArray{},
	}
}

func (p patientRow) toContract() contract.Patient {
	return contract.Patient{
		ID:                  p.ID,
		AgencyID:            p.AgencyID,
		PatientNo:           p.PatientNo,
		Name:                p.Name,
		Kana:                p.Kana,
		BirthDate:           types.Date{Time: p.BirthDate},
		Sex:                 p.Sex,
		Address:             p.Address,
		Phone:               p.Phone,
		InsuranceType:       p.InsuranceType,
		CareLevel:           p.CareLevel,
		Diagnosis:           p.Diagnosis,
		InstructionStart:    toDate(p.InstructionStart),
		InstructionEnd:      toDate(p.InstructionEnd),
		InstructionHistory:  p.InstructionHistory.Data,
		SpecialInstructions: p.SpecialInstructions.Data,
		EmergencyContact:    p.EmergencyContact,
		Notes:               p.Notes,
		Allergies:           p.Allergies,
		DoctorName:          p.DoctorName,
		DoctorPhone:         p.DoctorPhone,
		Status:              p.Status,
		BillingFlags:        p.BillingFlags.Data,
		AssignedStaffIds:    p.AssignedStaffIDs,
		NextVisitStart:      p.NextVisitStart,
		Version:             p.Version,
		UpdatedAt:           p.UpdatedAt,
	}
}

func toDate(column *time.Time) *types.Date {
	if column == nil {
		return nil
	}
	return &types.Date{Time: *column}
}

func toDateColumn(date *types.Date) *time.Time {
	if date == nil {
		return nil
	}
	return &date.Time
}
