// Package collection holds the slice functions that the standard library lacks.
package collection

import "slices"

// Map returns convert's result for each item. The result is never nil, so it encodes as a JSON array.
func Map[Item, Result any](items []Item, convert func(Item) Result) []Result {
	results := make([]Result, len(items))
	for index, item := range items {
		results[index] = convert(item)
	}
	return results
}

// Subtract returns the items that excluded does not hold.
func Subtract[Item comparable](items, excluded []Item) []Item {
	return slices.DeleteFunc(slices.Clone(items), func(item Item) bool { return slices.Contains(excluded, item) })
}

// IsSameSet reports whether a and b hold the same items, in any order.
func IsSameSet[Item comparable](a, b []Item) bool {
	return len(Subtract(a, b)) == 0 && len(Subtract(b, a)) == 0
}

// IndexBy returns items by their keys.
func IndexBy[Item any, Key comparable](items []Item, getKey func(Item) Key) map[Key]Item {
	index := make(map[Key]Item, len(items))
	for _, item := range items {
		index[getKey(item)] = item
	}
	return index
}
