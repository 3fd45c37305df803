package database

import (
	"context"
	"database/sql/driver"
	"errors"
	"io"
	"net"
	"slices"

	"github.com/jackc/pgx/v5/pgconn"
)

const uniqueViolationCode = "23505"

// transientErrorClasses are the SQLSTATE classes for a lost connection, a deadlock, exhausted
// resources and a shutdown.
var transientErrorClasses = []string{"08", "40", "53", "57"}

// IsUniqueViolation reports whether err violates the named unique constraint or primary key.
func IsUniqueViolation(err error, constraintName string) bool {
	postgresError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && postgresError.Code == uniqueViolationCode && postgresError.ConstraintName == constraintName
}

// IsTransient reports whether the request that caused err may succeed when repeated.
func IsTransient(err error) bool {
	if postgresError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return slices.Contains(transientErrorClasses, postgresError.Code[:2])
	}
	_, isNetworkError := errors.AsType[*net.OpError](err)
	return isNetworkError ||
		errors.Is(err, context.DeadlineExceeded) ||
		errors.Is(err, driver.ErrBadConn) ||
		errors.Is(err, io.ErrUnexpectedEOF)
}
