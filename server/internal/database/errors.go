package database

import (
	"context"
	"database/sql"
	"database/sql/driver"
	"errors"
	"io"
	"net"
	"slices"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"
)

const (
	codeUniqueViolation = "23505"
	codeUnknownDatabase = "3D000"
	codeUndefinedTable  = "42P01"
)

// SQLSTATE classes: connection exception, insufficient resources, operator intervention.
var unavailableClasses = []string{"08", "53", "57"}

var connectionErrors = []error{
	context.DeadlineExceeded, driver.ErrBadConn, sql.ErrConnDone, sql.ErrTxDone,
	pgconn.ErrConnClosed, io.ErrUnexpectedEOF,
}

// IsUnavailable reports whether err means that PostgreSQL is down, overloaded or too slow, so that
// a retry can succeed.
func IsUnavailable(err error) bool {
	if _, ok := errors.AsType[*pgconn.ConnectError](err); ok {
		return true
	}
	if _, ok := errors.AsType[*net.OpError](err); ok {
		return true
	}
	if pgErr, ok := errors.AsType[*pgconn.PgError](err); ok {
		return slices.ContainsFunc(unavailableClasses, func(class string) bool { return strings.HasPrefix(pgErr.Code, class) })
	}
	return slices.ContainsFunc(connectionErrors, func(target error) bool { return errors.Is(err, target) })
}

// IsUniqueViolation reports whether err means that a write would duplicate a unique key.
func IsUniqueViolation(err error) bool {
	return hasSQLState(err, codeUniqueViolation)
}

func hasSQLState(err error, code string) bool {
	pgErr, ok := errors.AsType[*pgconn.PgError](err)
	return ok && pgErr.Code == code
}
