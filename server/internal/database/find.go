package database

import (
	"fmt"
	"reflect"

	"gorm.io/gorm"
)

// FindAll returns the rows that query selects, in a slice with an initial capacity. It maps columns
// to Row's fields once, whereas GORM's Find allocates and converts every value by reflection.
// A nullable column needs a pointer or a sql.Scanner, which must not reuse its previous memory.
func FindAll[Row any](query *gorm.DB, capacity int) ([]Row, error) {
	cursor, err := query.Rows()
	if err != nil {
		return nil, err
	}
	defer cursor.Close() //nolint:errcheck // Err reports a failure to close after the last row.

	columns, err := cursor.Columns()
	if err != nil {
		return nil, err
	}
	var row Row
	destinations, err := getFieldPointers(query, &row, columns)
	if err != nil {
		return nil, err
	}
	rows := make([]Row, 0, capacity)
	for cursor.Next() {
		if err := cursor.Scan(destinations...); err != nil {
			return nil, err
		}
		rows = append(rows, row)
	}
	return rows, cursor.Err()
}

// getFieldPointers returns, for each of columns, a pointer to its field in the struct at row.
// A column without a field is discarded.
func getFieldPointers(db *gorm.DB, row any, columns []string) ([]any, error) {
	statement := gorm.Statement{DB: db}
	if err := statement.Parse(row); err != nil {
		return nil, fmt.Errorf("parse model type=%T: %w", row, err)
	}
	pointers := make([]any, len(columns))
	for index, column := range columns {
		if field := statement.Schema.LookUpField(column); field != nil {
			pointers[index] = field.ReflectValueOf(db.Statement.Context, reflect.ValueOf(row)).Addr().Interface()
		} else {
			pointers[index] = new(any)
		}
	}
	return pointers, nil
}
