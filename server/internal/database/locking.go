package database

import "gorm.io/gorm/clause"

// LockForUpdate locks the selected rows until the transaction ends. Unlike FOR UPDATE, it does not
// block the insertion of rows that refer to them.
var LockForUpdate = clause.Locking{Strength: "NO KEY UPDATE"}
