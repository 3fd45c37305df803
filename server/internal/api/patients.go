package api

import (
	"github.com/gofiber/fiber/v3"

	"yubisaki/server/internal/contract"
	"yubisaki/server/internal/operation"
	"yubisaki/server/internal/patient"
)

func (h *handler) ListPatients(c fiber.Ctx, params contract.ListPatientsParams) error {
	return h.respondToRead(c, func(scope *operation.Scope) (any, error) {
		return patient.List(scope, params)
	})
}

func (h *handler) GetPatient(c fiber.Ctx, id contract.ID) error {
	return h.respondToRead(c, func(scope *operation.Scope) (any, error) {
		return patient.Get(scope, id)
	})
}

func (h *handler) CreatePatient(c fiber.Ctx, _ contract.CreatePatientParams) error {
	input, err := decodeBody[contract.PatientInput](c)
	if err != nil {
		return err
	}
	return h.respondToWrite(c, fiber.StatusCreated, func(tx *operation.Transaction) (any, error) {
		return patient.Create(tx, input)
	})
}

func (h *handler) UpdatePatient(c fiber.Ctx, id contract.ID, _ contract.UpdatePatientParams) error {
	input, err := decodeBody[contract.PatientInput](c)
	if err != nil {
		return err
	}
	return h.respondToWrite(c, fiber.StatusOK, func(tx *operation.Transaction) (any, error) {
		return patient.Update(tx, id, input)
	})
}
