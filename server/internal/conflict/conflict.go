// Package conflict decides which of two writes to the same value wins. It does no I/O.
package conflict

import "time"

// Stamp is stored beside a value and identifies its last write. Every write supersedes the zero Stamp.
type Stamp struct {
	OccurredAt time.Time `json:"occurredAt,omitzero"`
	// Revision is the user's revision at which the server applied the write.
	Revision int64 `json:"revision,omitzero"`
	// QueueID and Sequence are the write's position in its device's event queue.
	QueueID  string `json:"queueId,omitzero"`
	Sequence int64  `json:"sequence,omitzero"`
}

// Write is an incoming write. Its QueueID is never empty.
type Write struct {
	Stamp
	// Cursor is the newest revision that the device had received when it made the write.
	Cursor int64
}

// Supersedes reports whether w wins over stored. A write wins over every write that its device had
// seen, whatever the clocks say. Time decides only between writes that did not see each other.
func (w Write) Supersedes(stored Stamp) bool {
	switch {
	case stored.Revision <= w.Cursor:
		return true
	case stored.QueueID == w.QueueID:
		return stored.Sequence < w.Sequence
	default:
		return !stored.OccurredAt.After(w.OccurredAt)
	}
}

// IsConcurrent reports whether stored is another device's write that w's device had not seen.
func (w Write) IsConcurrent(stored Stamp) bool {
	return stored.Revision > w.Cursor && stored.QueueID != w.QueueID
}
