package main

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"gangway/internal/app/apptest"
	"gangway/internal/seed/seedtest"
)

const reportedItemID = "en-bar-lesson-1.w1"

func newReportedSession(t *testing.T) *editorSession {
	session := newPublishedSession(t)
	fields := apptest.JSON{"itemId": reportedItemID, "reason": "translation", "note": `"Şarap" değil`}
	session.server.Sync(session.server.SignIn("deniz@example.com"), apptest.NewEvent("problem_reported", session.server.Clock.Now(), fields))
	return session
}

func TestListReports_PrintsTheItemItsSeedLineAndItsReports(t *testing.T) {
	output := newReportedSession(t).requireOutput("list-reports")

	assert.Contains(t, output, reportedItemID+`  "wine"  learners: 1`)
	assert.Contains(t, output, barLessonFile+":17\n"+`  2027-01-08  en  translation  "\"Şarap\" değil"`)
}

func TestListReports_SaysWhenTheSeedFilesLackTheItem(t *testing.T) {
	session := newReportedSession(t)
	seedtest.ReplaceText(session.files, barLessonFile, "id: w1", "id: w9")

	assert.Contains(t, session.requireOutput("list-reports"), "not in the seed files")
}

func TestCloseReports_PrintsThemAndRemovesThemFromTheList(t *testing.T) {
	session := newReportedSession(t)

	assert.Contains(t, session.requireOutput("close-reports", reportedItemID), "değil\"\nClosed reports: 1\n")
	assert.Equal(t, "Reported items: 0\n", session.requireOutput("list-reports"))
}

func TestCloseReports_NamesAnItemWithoutReports(t *testing.T) {
	_, err := newPublishedSession(t).runCommand("close-reports", reportedItemID)

	assert.ErrorContains(t, err, `item "en-bar-lesson-1.w1" has no open reports`)
}
