// Package photo stores the photos of visit records.
package photo

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"yubisaki/server/internal/contract"
	"yubisaki/server/internal/database"
	"yubisaki/server/internal/operation"
	"yubisaki/server/internal/storage"
)

type photo struct {
	AgencyID    uuid.UUID
	ID          uuid.UUID
	RecordID    uuid.UUID
	ContentHash string
	Caption     string
	Width       int
	Height      int
	TakenAt     time.Time
	CreatedAt   time.Time
}

func (p photo) toContract() contract.Photo {
	return contract.Photo{
		ID:       p.ID,
		RecordID: p.RecordID,
		BlobURL:  "/photos/" + p.ID.String(),
		Caption:  p.Caption,
		TakenAt:  p.TakenAt,
		Width:    p.Width,
		Height:   p.Height,
	}
}

// getFileName derives the name from the content, so a replayed upload leaves no second file.
func (p photo) getFileName(size contract.GetPhotoImageParamsSize) string {
	return fmt.Sprintf("%s/%s/%s.%s.jpg", p.AgencyID, p.ContentHash[:2], p.ContentHash, size)
}

func selectPhotos(scope *operation.Scope) *gorm.DB {
	return scope.DB.Model(&photo{}).Where("agency_id = ? AND removed_at IS NULL", scope.Caller.AgencyID)
}

func findPhoto(scope *operation.Scope, id uuid.UUID) (photo, error) {
	return database.TakeByID[photo](selectPhotos(scope), "photo", id)
}

// ListByRecord returns, in one query, the photos of each record in the order they were taken.
// The caller has checked that the records are visible.
func ListByRecord(scope *operation.Scope, recordIDs []uuid.UUID) (map[uuid.UUID][]contract.Photo, error) {
	var photos []photo
	err := selectPhotos(scope).Where("record_id = ANY(?)", database.UUIDArray(recordIDs)).Order("taken_at, created_at, id").Find(&photos).Error
	if err != nil {
		return nil, fmt.Errorf("list photos record_count=%d: %w", len(recordIDs), err)
	}
	photosByRecord := make(map[uuid.UUID][]contract.Photo, len(recordIDs))
	for _, recordID := range recordIDs {
		photosByRecord[recordID] = []contract.Photo{}
	}
	for _, stored := range photos {
		photosByRecord[stored.RecordID] = append(photosByRecord[stored.RecordID], stored.toContract())
	}
	return photosByRecord, nil
}

// Download returns a photo's JPEG to a caller who may see its record, and audits the read.
func Download(scope *operation.Scope, files *storage.Directory, id uuid.UUID, size contract.GetPhotoImageParamsSize) ([]byte, error) {
	stored, err := findPhoto(scope, id)
	if err != nil {
		return nil, err
	}
	parent, err := findVisibleRecord(scope.DB, scope.Caller, stored.RecordID)
	if err != nil {
		return nil, err
	}
	scope.Audit(parent.newAuditEntry(contract.AuditActionRead, id))
	return stored.readFile(files, size)
}

// ReadImage returns a photo's JPEG for an export, which checks and audits access to the record.
func ReadImage(scope *operation.Scope, files *storage.Directory, id uuid.UUID, size contract.GetPhotoImageParamsSize) ([]byte, error) {
	stored, err := findPhoto(scope, id)
	if err != nil {
		return nil, err
	}
	return stored.readFile(files, size)
}

func (p photo) readFile(files *storage.Directory, size contract.GetPhotoImageParamsSize) ([]byte, error) {
	content, err := files.ReadFile(p.getFileName(size))
	if err != nil {
		return nil, fmt.Errorf("read photo id=%s: %w", p.ID, err)
	}
	return content, nil
}
