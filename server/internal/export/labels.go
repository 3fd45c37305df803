// Package export produces the files that leave the system: the month's billing as CSV, and a
// patient's records as a PDF. Both are for Japanese offices, so their text is always Japanese.
package export

import (
	"time"

	"github.com/google/uuid"

	"yubisaki/server/internal/calendar"
	"yubisaki/server/internal/contract"
	"yubisaki/server/internal/operation"
	"yubisaki/server/internal/staff"
)

var professionLabels = map[contract.Profession]string{
	contract.ProfessionNurse:          "看護師・保健師",
	contract.ProfessionAssistantNurse: "准看護師",
	contract.ProfessionTherapist:      "療法士",
}

var visitTypeLabels = map[contract.VisitType]string{
	contract.VisitTypeRegular:   "定期訪問",
	contract.VisitTypeEmergency: "緊急訪問",
	contract.VisitTypeRehab:     "リハビリ",
}

const cancelledLabel = "キャンセル"

func formatInTokyo(instant time.Time, layout string) string {
	return instant.In(calendar.Tokyo).Format(layout)
}

func findStaffNames(scope *operation.Scope) (map[uuid.UUID]string, error) {
	list, err := staff.List(scope)
	names := make(map[uuid.UUID]string, len(list.Items))
	for _, member := range list.Items {
		names[member.ID] = member.DisplayName
	}
	return names, err
}
