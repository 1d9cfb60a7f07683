// Package vectortest reads the test vectors that the app's tests also read.
package vectortest

import (
	"encoding/json"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"
)

// Load returns the vectors of testdata/vectors/<name>.json, for a package directly under internal/.
func Load[Vector any](t *testing.T, name string) []Vector {
	t.Helper()
	data, err := os.ReadFile(filepath.Join("..", "..", "testdata", "vectors", name+".json"))
	require.NoError(t, err)
	var vectors []Vector
	require.NoError(t, json.Unmarshal(data, &vectors))
	require.NotEmpty(t, vectors)
	return vectors
}
