package api

import (
	"github.com/gofiber/fiber/v3"

	"yubisaki/server/internal/contract"
	"yubisaki/server/internal/operation"
	"yubisaki/server/internal/record"
)

func (h *handler) ListPatientRecords(c fiber.Ctx, id contract.ID, params contract.ListPatientRecordsParams) error {
	return h.respondToRead(c, func(scope *operation.Scope) (any, error) {
		return record.ListForPatient(scope, id, params)
	})
}

func (h *handler) ListPatientVitals(c fiber.Ctx, id contract.ID, params contract.ListPatientVitalsParams) error {
	return h.respondToRead(c, func(scope *operation.Scope) (any, error) {
		return record.ListVitals(scope, id, params.Days)
	})
}

func (h *handler) ListVisitRecords(c fiber.Ctx, id contract.ID) error {
	return h.respondToRead(c, func(scope *operation.Scope) (any, error) {
		return record.ListForVisit(scope, id)
	})
}

func (h *handler) GetRecord(c fiber.Ctx, id contract.ID) error {
	return h.respondToRead(c, func(scope *operation.Scope) (any, error) {
		return record.Get(scope, id)
	})
}

func (h *handler) ListRecordRevisions(c fiber.Ctx, id contract.ID) error {
	return h.respondToRead(c, func(scope *operation.Scope) (any, error) {
		return record.ListRevisions(scope, id)
	})
}

func (h *handler) CreateRecord(c fiber.Ctx, _ contract.CreateRecordParams) error {
	input, err := decodeBody[contract.RecordInput](c)
	if err != nil {
		return err
	}
	return h.respondToWrite(c, fiber.StatusCreated, func(tx *operation.Transaction) (any, error) {
		return record.Create(tx, input)
	})
}

func (h *handler) UpdateRecord(c fiber.Ctx, id contract.ID, _ contract.UpdateRecordParams) error {
	input, err := decodeBody[contract.RecordInput](c)
	if err != nil {
		return err
	}
	return h.respondToWrite(c, fiber.StatusOK, func(tx *operation.Transaction) (any, error) {
		return record.Update(tx, id, input)
	})
}

func (h *handler) VoidRecord(c fiber.Ctx, id contract.ID, _ contract.VoidRecordParams) error {
	input, err := decodeBody[contract.VoidInput](c)
	if err != nil {
		return err
	}
	return h.respondToWrite(c, fiber.StatusOK, func(tx *operation.Transaction) (any, error) {
		return record.Void(tx, id, input)
	})
}
