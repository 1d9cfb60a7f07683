package report_test

import (
	"net/http"
	"os"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gangway/api"
	"gangway/internal/app/apptest"
)

const (
	wordID      = "en-bar-lesson-1.w1"
	wordOrderID = "en-bar-lesson-1.e3"
)

func TestMain(m *testing.M) {
	os.Exit(apptest.RunWithTemplates(m))
}

type reportFixture struct {
	*apptest.Server
	learner *apptest.Client
}

func newReportFixture(t *testing.T) reportFixture {
	t.Parallel()
	server := apptest.NewWithContent(t)
	return reportFixture{Server: server, learner: server.SignIn("deniz@example.com")}
}

func (f reportFixture) newReport(itemID, note string) apptest.JSON {
	return apptest.NewEvent("problem_reported", f.Clock.Now(), apptest.JSON{"itemId": itemID, "reason": "translation", "note": note})
}

func (f reportFixture) sendReports(count int) []api.RejectedEvent {
	events := make([]apptest.JSON, count)
	for index := range events {
		events[index] = f.newReport(wordID, "")
	}
	return f.Sync(f.learner, events...).RejectedEvents
}

func (f reportFixture) listItems() []api.ReportedItem {
	return apptest.Decode[api.ReportedItemList](f.NewAdminClient().Get("/admin/reports")).Items
}

func TestReport_IsListedWithItsItemAndTheLearnersLanguage(t *testing.T) {
	f := newReportFixture(t)
	f.learner.Patch("/me", apptest.JSON{"explainLang": "tr"})

	f.Sync(f.learner, f.newReport(wordID, " Şarap\ndeğil "))

	expected := api.ContentReport{ItemID: wordID, Reason: "translation", Note: "Şarap değil", ExplainLang: "tr", ReportedAt: f.Clock.Now().UTC()}
	assert.Equal(t, []api.ReportedItem{{ItemID: wordID, Text: "wine", LearnerCount: 1, Reports: []api.ContentReport{expected}}}, f.listItems())
}

func TestReport_IsStoredOnceWhenItIsSentTwice(t *testing.T) {
	f := newReportFixture(t)
	event := f.newReport(wordID, "")

	f.Sync(f.learner, event)
	f.Sync(f.learner, event)

	assert.Len(t, f.listItems()[0].Reports, 1)
}

func TestReport_RejectsBadInputAndKeepsTheRestOfTheBatch(t *testing.T) {
	for name, test := range map[string]struct{ field, value, expectedCode string }{
		"unknown item":    {"itemId", "en-bar-lesson-1.w99", "not_found"},
		"unknown reason":  {"reason", "boring", "invalid_event"},
		"long note":       {"note", strings.Repeat("ş", 501), "invalid_event"},
		"terminal escape": {"note", "\x1b[2J", "invalid_event"},
	} {
		t.Run(name, func(t *testing.T) {
			f := newReportFixture(t)
			badEvent := f.newReport(wordID, "")
			badEvent[test.field] = test.value

			rejections := f.Sync(f.learner, badEvent, f.newReport(wordID, strings.Repeat("ş", 500))).RejectedEvents

			require.Len(t, rejections, 1)
			assert.Equal(t, test.expectedCode, rejections[0].Code)
			assert.Len(t, f.listItems()[0].Reports, 1)
		})
	}
}

func TestReport_IsRejectedBeyond200OpenOnes(t *testing.T) {
	f := newReportFixture(t)
	require.Empty(t, f.sendReports(199))

	rejections := f.sendReports(2)

	require.Len(t, rejections, 1)
	assert.Equal(t, "report_limit_reached", rejections[0].Code)
}

func TestReport_IsDeletedWithItsAccount(t *testing.T) {
	f := newReportFixture(t)
	f.sendReports(1)

	f.learner.Delete("/me").RequireStatus(http.StatusNoContent)

	assert.Empty(t, f.listItems())
}

func TestListReports_RanksItemsByLearnersNotByReports(t *testing.T) {
	f := newReportFixture(t)
	f.Sync(f.learner, f.newReport(wordOrderID, "1"), f.newReport(wordOrderID, "2"), f.newReport(wordOrderID, "3"), f.newReport(wordID, ""))
	f.Sync(f.SignIn("ayse@example.com"), f.newReport(wordID, ""))

	items := f.listItems()

	assert.Equal(t, []string{"wine", "the soup of the day"}, []string{items[0].Text, items[1].Text})
}

func TestListReports_RefusesALearner(t *testing.T) {
	newReportFixture(t).learner.Get("/admin/reports").RequireStatus(http.StatusUnauthorized)
}

func TestCloseReports_LeavesOtherItemsOpen(t *testing.T) {
	f := newReportFixture(t)
	f.Sync(f.learner, f.newReport(wordID, ""), f.newReport(wordOrderID, ""))

	f.NewAdminClient().Delete("/admin/reports/" + wordID).RequireStatus(http.StatusOK)

	items := f.listItems()
	require.Len(t, items, 1)
	assert.Equal(t, wordOrderID, items[0].ItemID)
}

func TestCloseReports_FreesTheLearnersLimit(t *testing.T) {
	f := newReportFixture(t)
	f.sendReports(200)

	f.NewAdminClient().Delete("/admin/reports/" + wordID).RequireStatus(http.StatusOK)

	assert.Empty(t, f.sendReports(1))
}
