package api

// pendingOperations lets handler compile until it implements every operation.
type pendingOperations interface {
	ServerInterface
}
