package api

import (
	"crypto/sha256"
	"encoding/json"
	"fmt"
	"io"

	"github.com/gofiber/fiber/v3"

	"yubisaki/server/internal/apperror"
	"yubisaki/server/internal/contract"
	"yubisaki/server/internal/operation"
	"yubisaki/server/internal/optional"
	"yubisaki/server/internal/photo"
	"yubisaki/server/internal/validation"
)

// UploadPhoto converts the image before the transaction starts, so that an upload that waits for
// memory holds no database connection.
func (h *handler) UploadPhoto(c fiber.Ctx, recordID contract.ID, _ contract.UploadPhotoParams) error {
	input, err := decodePhotoForm(c)
	if err != nil {
		return err
	}
	part, err := c.FormFile("image")
	if err != nil {
		return apperror.InvalidField("image", contract.FieldErrorCodeRequired)
	}
	file, err := part.Open()
	if err != nil {
		return fmt.Errorf("open uploaded image: %w", err)
	}
	defer file.Close() //nolint:errcheck // The file is only read.

	image, err := h.Images.Convert(c.Context(), io.NewSectionReader(file, 0, part.Size))
	if err != nil {
		return err
	}
	content, err := hashUpload(input, io.NewSectionReader(file, 0, part.Size))
	if err != nil {
		return err
	}
	body, err := operation.Write(c.Context(), h.Runner, getCaller(c), getIdempotencyKey(c, content), func(tx *operation.Transaction) (any, error) {
		return photo.Attach(tx, h.Files, recordID, input, image)
	})
	if err != nil {
		return err
	}
	return sendEncodedJSON(c, fiber.StatusCreated, body)
}

func (h *handler) GetPhotoImage(c fiber.Ctx, id contract.ID, params contract.GetPhotoImageParams) error {
	image, err := operation.Read(c.Context(), h.Runner, getCaller(c), func(scope *operation.Scope) ([]byte, error) {
		return photo.Download(scope, h.Files, id, optional.GetOr(params.Size, contract.GetPhotoImageParamsSizeFull))
	})
	if err != nil {
		return err
	}
	return c.Type("jpeg").Send(image)
}

func (h *handler) UpdatePhoto(c fiber.Ctx, id contract.ID, _ contract.UpdatePhotoParams) error {
	input, err := decodeBody[contract.PhotoUpdate](c)
	if err != nil {
		return err
	}
	return h.respondToWrite(c, fiber.StatusOK, func(tx *operation.Transaction) (any, error) {
		return photo.UpdateCaption(tx, id, input.Caption)
	})
}

func (h *handler) RemovePhoto(c fiber.Ctx, id contract.ID, _ contract.RemovePhotoParams) error {
	return h.respondToWrite(c, fiber.StatusNoContent, func(tx *operation.Transaction) (any, error) {
		return nil, photo.Remove(tx, id)
	})
}

// decodePhotoForm returns the form's text parts.
func decodePhotoForm(c fiber.Ctx) (contract.PhotoUpload, error) {
	var input contract.PhotoUpload
	form, err := c.MultipartForm()
	if err != nil {
		return input, apperror.New(contract.ErrorCodeUnsupportedMediaType, "body must be %s", fiber.MIMEMultipartForm)
	}
	err = validation.DecodeForm(getBodySchema(c, fiber.MIMEMultipartForm), form.Value, &input)
	return input, err
}

// hashUpload covers the parts and not the raw body, whose boundary differs between attempts.
func hashUpload(input contract.PhotoUpload, image io.Reader) ([]byte, error) {
	hash := sha256.New()
	if err := json.NewEncoder(hash).Encode(input); err != nil {
		return nil, fmt.Errorf("hash upload fields: %w", err)
	}
	if _, err := io.Copy(hash, image); err != nil {
		return nil, fmt.Errorf("hash uploaded image: %w", err)
	}
	return hash.Sum(nil), nil
}
