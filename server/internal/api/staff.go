package api

import (
	"github.com/gofiber/fiber/v3"

	"yubisaki/server/internal/contract"
	"yubisaki/server/internal/operation"
	"yubisaki/server/internal/staff"
)

func (h *handler) GetProfile(c fiber.Ctx) error {
	return h.respondToRead(c, func(scope *operation.Scope) (any, error) {
		return staff.GetProfile(scope)
	})
}

func (h *handler) UpdateAgency(c fiber.Ctx, _ contract.UpdateAgencyParams) error {
	input, err := decodeBody[contract.AgencyInput](c)
	if err != nil {
		return err
	}
	return h.respondToWrite(c, fiber.StatusOK, func(tx *operation.Transaction) (any, error) {
		return staff.UpdateAgency(tx, input)
	})
}

func (h *handler) ListStaff(c fiber.Ctx) error {
	return h.respondToRead(c, func(scope *operation.Scope) (any, error) {
		return staff.List(scope)
	})
}

func (h *handler) InviteStaff(c fiber.Ctx, _ contract.InviteStaffParams) error {
	input, err := decodeBody[contract.StaffInvitationInput](c)
	if err != nil {
		return err
	}
	return h.respondToWrite(c, fiber.StatusCreated, func(tx *operation.Transaction) (any, error) {
		return h.Invitations.Invite(tx, input)
	})
}

func (h *handler) UpdateStaff(c fiber.Ctx, id contract.ID, _ contract.UpdateStaffParams) error {
	input, err := decodeBody[contract.StaffUpdate](c)
	if err != nil {
		return err
	}
	return h.respondToWrite(c, fiber.StatusOK, func(tx *operation.Transaction) (any, error) {
		return staff.Update(tx, h.Invitations, id, input)
	})
}

func (h *handler) ResendInvitation(c fiber.Ctx, id contract.ID, _ contract.ResendInvitationParams) error {
	return h.respondToWrite(c, fiber.StatusNoContent, func(tx *operation.Transaction) (any, error) {
		return nil, h.Invitations.Resend(tx, id)
	})
}

func (h *handler) AcceptInvitation(c fiber.Ctx) error {
	input, err := decodeBody[contract.InvitationInput](c)
	if err != nil {
		return err
	}
	profile, err := h.Invitations.Accept(c.Context(), getCaller(c), input.Code)
	if err != nil {
		return err
	}
	return sendEncodedJSON(c, fiber.StatusOK, profile)
}
