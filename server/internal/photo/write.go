package photo

import (
	"crypto/sha256"
	"errors"
	"fmt"

	"github.com/google/uuid"

	"yubisaki/server/internal/apperror"
	"yubisaki/server/internal/contract"
	"yubisaki/server/internal/database"
	"yubisaki/server/internal/imaging"
	"yubisaki/server/internal/operation"
	"yubisaki/server/internal/optional"
	"yubisaki/server/internal/storage"
)

const maxPhotosPerRecord = 100

// Attach adds image to a record; input.Image is unused. Its author may attach after the record is
// locked, because a photo can wait in a phone's outbox for longer than the review does.
func Attach(tx *operation.Transaction, files *storage.Directory, recordID uuid.UUID, input contract.PhotoUpload, image imaging.Converted) (contract.Photo, error) {
	parent, err := lockEditableRecord(tx, recordID)
	if err != nil {
		return contract.Photo{}, err
	}
	created := photo{
		AgencyID:    tx.Caller.AgencyID,
		ID:          optional.GetOrNewID(input.ID),
		RecordID:    recordID,
		ContentHash: fmt.Sprintf("%x", sha256.Sum256(image.Full)),
		Caption:     optional.GetOr(input.Caption, ""),
		Width:       image.Width,
		Height:      image.Height,
		TakenAt:     optional.GetOr(input.TakenAt, tx.Now),
		CreatedAt:   tx.Now,
	}
	if err := insertPhoto(tx, created); err != nil {
		return contract.Photo{}, err
	}

	// The files precede the commit, so a crash can leave an unused file but no row without one.
	err = errors.Join(
		files.WriteFile(created.getFileName(contract.GetPhotoImageParamsSizeFull), image.Full),
		files.WriteFile(created.getFileName(contract.GetPhotoImageParamsSizeThumbnail), image.Thumbnail),
	)
	if err != nil {
		return contract.Photo{}, fmt.Errorf("write photo id=%s: %w", created.ID, err)
	}
	parent.reportChange(tx, contract.AuditActionCreate, created.ID)
	return created.toContract(), nil
}

func insertPhoto(tx *operation.Transaction, created photo) error {
	var photoCount int64
	if err := selectPhotos(tx.Scope).Where("record_id = ?", created.RecordID).Count(&photoCount).Error; err != nil {
		return fmt.Errorf("count photos record_id=%s: %w", created.RecordID, err)
	}
	if photoCount >= maxPhotosPerRecord {
		return apperror.InvalidField("image", contract.FieldErrorCodeTooMany)
	}
	err := tx.DB.Create(&created).Error
	if database.IsUniqueViolation(err, "photos_pkey") {
		return apperror.InvalidField("id", contract.FieldErrorCodeDuplicate)
	}
	if err != nil {
		return fmt.Errorf("create photo id=%s: %w", created.ID, err)
	}
	return nil
}

// UpdateCaption replaces a photo's caption.
func UpdateCaption(tx *operation.Transaction, id uuid.UUID, caption string) (contract.Photo, error) {
	stored, err := changePhoto(tx, id, contract.AuditActionUpdate, map[string]any{"caption": caption})
	stored.Caption = caption
	return stored.toContract(), err
}

// Remove hides a photo. Its row and files are kept.
func Remove(tx *operation.Transaction, id uuid.UUID) error {
	_, err := changePhoto(tx, id, contract.AuditActionDelete, map[string]any{"removed_at": tx.Now})
	return err
}

// changePhoto updates columns with the record's edit rights, and returns the photo as it was.
func changePhoto(tx *operation.Transaction, id uuid.UUID, action contract.AuditAction, columns map[string]any) (photo, error) {
	stored, err := findPhoto(tx.Scope, id)
	if err != nil {
		return photo{}, err
	}
	parent, err := lockEditableRecord(tx, stored.RecordID)
	if err != nil {
		return photo{}, err
	}
	if parent.Status == contract.RecordStatusLocked && !tx.Caller.IsAdmin() {
		return photo{}, apperror.Forbidden("photos of locked record id=%s require role=admin", parent.ID)
	}

	result := selectPhotos(tx.Scope).Where("id = ?", id).Updates(columns)
	if result.Error != nil {
		return photo{}, fmt.Errorf("%s photo id=%s: %w", action, id, result.Error)
	}
	if result.RowsAffected == 0 {
		return photo{}, apperror.NotFound("photo", id)
	}
	parent.reportChange(tx, action, id)
	return stored, nil
}
