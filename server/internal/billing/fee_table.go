// Package billing holds the fee table, the checks that one record's entries can show, and the
// month's review. The rules that span records are the app's, so they never refuse a record.
package billing

import (
	_ "embed"
	"encoding/json"
	"fmt"

	"yubisaki/server/internal/collection"
	"yubisaki/server/internal/contract"
	"yubisaki/server/internal/identity"
	"yubisaki/server/internal/optional"
)

//go:embed fee_table_2022.json
var feeTable2022JSON []byte

// feeTable is one revision's codes.
type feeTable struct {
	inDisplayOrder []contract.BillingCode
	byCode         map[string]contract.BillingCode
}

var feeTablesByRevision = map[string]feeTable{"2022": mustParseFeeTable(feeTable2022JSON)}

func mustParseFeeTable(data []byte) feeTable {
	var codes []contract.BillingCode
	if err := json.Unmarshal(data, &codes); err != nil {
		panic(fmt.Errorf("parse fee table: %w", err))
	}
	return feeTable{codes, collection.IndexBy(codes, func(code contract.BillingCode) string { return code.Code })}
}

// ListCodes returns the codes of the caller's agency, and none when revision names another revision.
func ListCodes(caller identity.Caller, revision *string) contract.BillingCodeList {
	list := contract.BillingCodeList{Items: []contract.BillingCode{}}
	if optional.GetOr(revision, caller.FeeRevision) == caller.FeeRevision {
		list.Items = append(list.Items, feeTablesByRevision[caller.FeeRevision].inDisplayOrder...)
	}
	return list
}

// FindCode returns a code of a revision, and whether the revision has it.
func FindCode(revision, code string) (contract.BillingCode, bool) {
	found, exists := feeTablesByRevision[revision].byCode[code]
	return found, exists
}
