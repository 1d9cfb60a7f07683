package spreadsheet_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gangway/internal/spreadsheet"
)

func writeRow(t *testing.T, cells ...string) string {
	t.Helper()
	var output strings.Builder
	require.NoError(t, spreadsheet.WriteCSV(&output, ',', [][]string{cells}))
	return output.String()
}

func TestWriteCSV_KeepsOrdinaryTextAfterAByteOrderMark(t *testing.T) {
	actual := writeRow(t, "Çağrı", `Say "yes", please.`, "Cabin 214 is ready.")

	assert.Equal(t, "\uFEFFÇağrı,\"Say \"\"yes\"\", please.\",Cabin 214 is ready.\r\n", actual)
}

func TestWriteCSV_EscapesACellThatASpreadsheetWouldConvert(t *testing.T) {
	for _, cell := range []string{"=1+1", " =A1", "+90 555", "-ing", "@SUM(A1)", "007", "12:30", "3/4", "7 pm", "May 5", "TRUE"} {
		assert.Equal(t, "\uFEFF'"+cell+"\r\n", writeRow(t, cell))
	}
}

func TestWriteCSV_EscapesAFormulaAfterTheOtherSeparator(t *testing.T) {
	assert.Equal(t, "\uFEFFAli;'=1+1\r\n", writeRow(t, "Ali;=1+1"))
}
