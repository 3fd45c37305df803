package staff

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"yubisaki/server/internal/apperror"
	"yubisaki/server/internal/audit"
	"yubisaki/server/internal/contract"
	"yubisaki/server/internal/database"
	"yubisaki/server/internal/operation"
	"yubisaki/server/internal/optional"
	"yubisaki/server/internal/text"
)

const initialFeeRevision = "2022"

type agency struct {
	ID           uuid.UUID
	Name         string
	FeeRevision  string
	BillingFlags database.JSON[[]contract.AgencyFlag]
	CreatedAt    time.Time
}

func (a agency) toContract() contract.Agency {
	return contract.Agency{ID: a.ID, Name: a.Name, FeeRevision: a.FeeRevision, BillingFlags: a.BillingFlags.Data}
}

// Registration names a new agency and the account that becomes its first admin.
type Registration struct {
	AgencyName  string
	AccountID   uuid.UUID
	Email       string
	DisplayName string
}

// RegisterAgency creates an agency and its first admin in the transaction db.
func RegisterAgency(db *gorm.DB, registration Registration, now time.Time) error {
	created := agency{
		ID:           uuid.New(),
		Name:         registration.AgencyName,
		FeeRevision:  initialFeeRevision,
		BillingFlags: database.NewJSON([]contract.AgencyFlag{}),
		CreatedAt:    now,
	}
	if err := db.Create(&created).Error; err != nil {
		return fmt.Errorf("create agency account_id=%s: %w", registration.AccountID, err)
	}
	return insertMember(db, member{
		AgencyID:    created.ID,
		ID:          uuid.New(),
		AccountID:   &registration.AccountID,
		Email:       registration.Email,
		DisplayName: registration.DisplayName,
		Role:        contract.RoleAdmin,
		Profession:  contract.ProfessionNurse,
		Active:      true,
		CreatedAt:   now,
	})
}

// UpdateAgency changes the fields that input holds in the caller's agency.
func UpdateAgency(tx *operation.Transaction, input contract.AgencyInput) (contract.Agency, error) {
	if err := tx.Caller.RequireAdmin(); err != nil {
		return contract.Agency{}, err
	}
	updated, err := findAgency(tx.DB.Clauses(database.LockForUpdate), tx.Caller.AgencyID)
	if err != nil {
		return contract.Agency{}, err
	}
	updated.Name = text.Trim(optional.GetOr(input.Name, updated.Name))
	updated.BillingFlags.Data = optional.GetOr(input.BillingFlags, updated.BillingFlags.Data)
	if updated.Name == "" {
		return contract.Agency{}, apperror.InvalidField("name", contract.FieldErrorCodeRequired)
	}

	if err := tx.DB.Model(&updated).Select("name", "billing_flags").Updates(updated).Error; err != nil {
		return contract.Agency{}, fmt.Errorf("update agency id=%s: %w", tx.Caller.AgencyID, err)
	}
	tx.Audit(audit.Entry{Action: contract.AuditActionUpdate, ResourceType: contract.AuditResourceAgency, ResourceID: &updated.ID})
	tx.Publish(contract.Event{Type: contract.EventTypeAgency, ID: &updated.ID})
	return updated.toContract(), nil
}

// GetProfile returns the caller and their agency.
func GetProfile(scope *operation.Scope) (contract.Profile, error) {
	stored, err := findMember(scope.DB, scope.Caller.AgencyID, scope.Caller.StaffID)
	if err != nil {
		return contract.Profile{}, err
	}
	storedAgency, err := findAgency(scope.DB, stored.AgencyID)
	if err != nil {
		return contract.Profile{}, err
	}
	return contract.Profile{
		ID:          stored.ID,
		AgencyID:    stored.AgencyID,
		AuthSubject: stored.getAuthSubject(),
		Email:       stored.Email,
		DisplayName: stored.DisplayName,
		Role:        stored.Role,
		Profession:  stored.Profession,
		Active:      stored.Active,
		Agency:      storedAgency.toContract(),
	}, nil
}

func findAgency(db *gorm.DB, id uuid.UUID) (agency, error) {
	return database.TakeByID[agency](db, "agency", id)
}
