// Package template manages the shared templates from which nurses build a record's text.
package template

import (
	"fmt"
	"time"

	"github.com/google/uuid"

	"yubisaki/server/internal/apperror"
	"yubisaki/server/internal/audit"
	"yubisaki/server/internal/collection"
	"yubisaki/server/internal/contract"
	"yubisaki/server/internal/database"
	"yubisaki/server/internal/operation"
	"yubisaki/server/internal/optional"
)

type template struct {
	AgencyID  uuid.UUID
	ID        uuid.UUID
	Name      string
	Category  string
	Items     database.JSON[[]contract.TemplateItem]
	Version   int
	CreatedAt time.Time
	UpdatedAt time.Time `gorm:"autoUpdateTime:false"`
}

func (t template) toContract() contract.Template {
	return contract.Template{
		ID:        t.ID,
		AgencyID:  t.AgencyID,
		Name:      t.Name,
		Category:  t.Category,
		Items:     t.Items.Data,
		Version:   t.Version,
		UpdatedAt: t.UpdatedAt,
	}
}

// List returns the agency's templates in order of creation.
func List(scope *operation.Scope) (contract.TemplateList, error) {
	var templates []template
	if err := scope.DB.Where("agency_id = ?", scope.Caller.AgencyID).Order("created_at, id").Find(&templates).Error; err != nil {
		return contract.TemplateList{}, fmt.Errorf("list templates agency_id=%s: %w", scope.Caller.AgencyID, err)
	}
	return contract.TemplateList{Items: collection.Map(templates, template.toContract)}, nil
}

// Create adds a template.
func Create(tx *operation.Transaction, input contract.TemplateInput) (contract.Template, error) {
	if err := tx.Caller.RequireAdmin(); err != nil {
		return contract.Template{}, err
	}
	created := template{AgencyID: tx.Caller.AgencyID, ID: optional.GetOrNewID(input.ID), Version: 1, CreatedAt: tx.Now, UpdatedAt: tx.Now}
	if err := created.applyInput(input); err != nil {
		return contract.Template{}, err
	}

	err := tx.DB.Create(&created).Error
	if database.IsUniqueViolation(err, "templates_pkey") {
		return contract.Template{}, apperror.InvalidField("id", contract.FieldErrorCodeDuplicate)
	}
	if err != nil {
		return contract.Template{}, fmt.Errorf("create template id=%s: %w", created.ID, err)
	}
	reportChange(tx, contract.AuditActionCreate, created.ID)
	return created.toContract(), nil
}

// Update replaces a template's content, unless input.Version is stale.
func Update(tx *operation.Transaction, id uuid.UUID, input contract.TemplateInput) (contract.Template, error) {
	stored, err := lockForAdmin(tx, id)
	if err != nil {
		return contract.Template{}, err
	}
	if err := operation.CheckVersion(input.Version, stored.Version, stored.toContract()); err != nil {
		return contract.Template{}, err
	}
	if err := stored.applyInput(input); err != nil {
		return contract.Template{}, err
	}

	stored.Version++
	stored.UpdatedAt = tx.Now
	err = tx.DB.Where("agency_id = ?", stored.AgencyID).Select("name", "category", "items", "version", "updated_at").Updates(&stored).Error
	if err != nil {
		return contract.Template{}, fmt.Errorf("update template id=%s: %w", id, err)
	}
	reportChange(tx, contract.AuditActionUpdate, id)
	return stored.toContract(), nil
}

// Delete removes a template. The records that used it keep their text.
func Delete(tx *operation.Transaction, id uuid.UUID) error {
	stored, err := lockForAdmin(tx, id)
	if err != nil {
		return err
	}
	if err := tx.DB.Where("agency_id = ?", stored.AgencyID).Delete(&stored).Error; err != nil {
		return fmt.Errorf("delete template id=%s: %w", id, err)
	}
	reportChange(tx, contract.AuditActionDelete, id)
	return nil
}

func lockForAdmin(tx *operation.Transaction, id uuid.UUID) (template, error) {
	if err := tx.Caller.RequireAdmin(); err != nil {
		return template{}, err
	}
	return database.TakeByID[template](tx.DB.Clauses(database.LockForUpdate).Where("agency_id = ?", tx.Caller.AgencyID), "template", id)
}

func reportChange(tx *operation.Transaction, action contract.AuditAction, id uuid.UUID) {
	tx.Audit(audit.Entry{Action: action, ResourceType: contract.AuditResourceTemplate, ResourceID: &id})
	tx.Publish(contract.Event{Type: contract.EventTypeTemplate, ID: &id})
}
