package api

import (
	"fmt"

	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"

	"yubisaki/server/internal/contract"
	"yubisaki/server/internal/export"
	"yubisaki/server/internal/operation"
	"yubisaki/server/internal/photo"
)

func (h *handler) ExportBilling(c fiber.Ctx, params contract.ExportBillingParams) error {
	fileName := fmt.Sprintf("billing-%s.csv", params.Month)
	return h.respondWithAttachment(c, fileName, func(scope *operation.Scope) ([]byte, error) {
		return export.BuildBillingCSV(scope, params.Month)
	})
}

func (h *handler) ExportRecords(c fiber.Ctx, params contract.ExportRecordsParams) error {
	fileName := fmt.Sprintf("records-%s-%s.pdf", params.From, params.To)
	return h.respondWithAttachment(c, fileName, func(scope *operation.Scope) ([]byte, error) {
		return export.BuildRecordsPDF(scope, params, func(photoID uuid.UUID) ([]byte, error) {
			return photo.ReadImage(scope, h.Files, photoID, contract.GetPhotoImageParamsSizeThumbnail)
		})
	})
}

// respondWithAttachment sends build's result as a download. fileName's extension sets the Content-Type.
func (h *handler) respondWithAttachment(c fiber.Ctx, fileName string, build operation.ReadFunc[[]byte]) error {
	content, err := operation.Read(c.Context(), h.Runner, getCaller(c), build)
	if err != nil {
		return err
	}
	c.Attachment(fileName)
	return c.Send(content)
}
