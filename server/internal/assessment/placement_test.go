package assessment_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"gangway/api"
	"gangway/internal/app/apptest"
)

var englishTestBody = apptest.JSON{"studyLang": "en"}

func startPlacement(t *testing.T) (*apptest.Server, *apptest.Client, api.Placement) {
	server := apptest.NewWithSubset(t, "en/placement", "de/placement")
	client := server.SignIn(apptest.CandidateEmail)
	return server, client, apptest.Decode[api.Placement](client.Post("/placements", englishTestBody))
}

func submitPlacement(client *apptest.Client, placement api.Placement, correctCount int) *apptest.Response {
	return client.Post("/placements/"+placement.ID+"/submit", apptest.JSON{"answers": apptest.BuildAnswers(placement.Questions, correctCount)})
}

func TestStartPlacement_DrawsTwentyQuestionsEasiestFirst(t *testing.T) {
	t.Parallel()

	_, _, placement := startPlacement(t)

	var actual []string
	for _, question := range placement.Questions {
		actual = append(actual, question.Prompt[:2])
	}
	assert.Equal(t, strings.Fields("A1 A1 A1 A1 A1 A2 A2 A2 A2 B1 B1 B1 B2 B2 B2 C1 C1 C1 C2 C2"), actual)
}

func TestStartPlacement_ResumesAnUnfinishedTest(t *testing.T) {
	t.Parallel()
	_, client, expected := startPlacement(t)

	assert.Equal(t, expected, apptest.Decode[api.Placement](client.Post("/placements", englishTestBody)))
}

func TestStartPlacement_ReopensSevenDaysAfterSubmission(t *testing.T) {
	t.Parallel()
	server, client, placement := startPlacement(t)
	server.Clock.Advance(48 * time.Hour)
	submitPlacement(client, placement, 13)
	retryAt := server.Clock.Now().Add(7 * 24 * time.Hour)

	server.Clock.Set(retryAt.Add(-time.Second))
	actual := client.Post("/placements", englishTestBody).RequireError(http.StatusConflict, "retry_not_available")
	assert.WithinDuration(t, retryAt, *actual.RetryAt, 0)

	server.Clock.Set(retryAt)
	assert.NotEqual(t, placement.ID, apptest.Decode[api.Placement](client.Post("/placements", englishTestBody)).ID)
}

func TestStartPlacement_DoesNotWaitForAnotherLanguage(t *testing.T) {
	t.Parallel()
	_, client, placement := startPlacement(t)
	submitPlacement(client, placement, 13).RequireStatus(http.StatusOK)

	client.Post("/placements", apptest.JSON{"studyLang": "de"}).RequireStatus(http.StatusOK)
}

func TestStartPlacement_Returns404WithoutABank(t *testing.T) {
	t.Parallel()

	apptest.New(t).SignIn(apptest.CandidateEmail).Post("/placements", englishTestBody).RequireError(http.StatusNotFound, "test_unavailable")
}

func TestSubmitPlacement_SetsB2For13Correct(t *testing.T) {
	t.Parallel()
	_, client, placement := startPlacement(t)

	actual := apptest.Decode[api.PlacementResult](submitPlacement(client, placement, 13))

	assert.Equal(t, 13, actual.Correct)
	assert.Equal(t, api.LevelB2, actual.Level)
	user := apptest.Decode[api.User](client.Get("/me"))
	assert.Equal(t, api.LevelB2, user.CurrentLevel)
	assert.Equal(t, api.LevelA1, user.Levels.De)
}

func TestSubmitPlacement_ReturnsTheFirstResultAgain(t *testing.T) {
	t.Parallel()
	_, client, placement := startPlacement(t)
	client.Post("/placements/"+placement.ID+"/submit", apptest.JSON{"answers": slices.Repeat([]int{-1}, 20)})

	actual := apptest.Decode[api.PlacementResult](submitPlacement(client, placement, 20))

	assert.Zero(t, actual.Correct)
	assert.Equal(t, api.LevelA1, actual.Level)
}

func TestSubmitPlacement_RefusesAWrongNumberOfAnswers(t *testing.T) {
	t.Parallel()
	_, client, placement := startPlacement(t)

	client.Post("/placements/"+placement.ID+"/submit", apptest.JSON{"answers": make([]int, 19)}).RequireInvalidField("answers")
}

func TestSubmitPlacement_HidesAnotherLearnersTest(t *testing.T) {
	t.Parallel()
	server, _, placement := startPlacement(t)

	submitPlacement(server.SignIn("other@example.com"), placement, 20).RequireError(http.StatusNotFound, "not_found")
}

func TestSubmitPlacement_DoesNotMoveBackToAPassedLevel(t *testing.T) {
	t.Parallel()
	candidate := apptest.NewExamCandidate(t, "")
	candidate.TakeExam(apptest.A1Exam, 21)
	placement := apptest.Decode[api.Placement](candidate.Post("/placements", englishTestBody))

	actual := apptest.Decode[api.PlacementResult](submitPlacement(candidate.Client, placement, 0))

	assert.Equal(t, api.LevelA1, actual.ScoredLevel)
	assert.Equal(t, api.LevelA2, actual.Level)
	assert.Equal(t, api.LevelA2, candidate.GetLevel())
}
