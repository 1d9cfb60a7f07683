package assessment_test

import (
	_ "embed"
	"net/http"
	"testing"

	"cloud.google.com/go/civil"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gangway/api"
	"gangway/internal/app/apptest"
)

const (
	passedAttemptID    = "00000000-0000-0000-0000-000000000001"
	screeningAttemptID = "00000000-0000-0000-0000-000000000003"
	openAttemptID      = "00000000-0000-0000-0000-000000000004"
)

//go:embed testdata/version_1_rows.sql
var version1Rows string

// upgradeDatabase starts a server on a database that version 1.0.0 wrote.
func upgradeDatabase(t *testing.T) apptest.ExamCandidate {
	server := apptest.NewUpgraded(t, version1Rows)
	return apptest.ExamCandidate{Client: server.SignIn(apptest.CandidateEmail), Server: server}
}

func TestUpgrade_KeepsACertificateWithItsUTCDate(t *testing.T) {
	t.Parallel()

	list := upgradeDatabase(t).ListCertificates()

	require.Len(t, list.Certificates, 1)
	actual := list.Certificates[0]
	assert.Equal(t, []any{"KIOM2QX9TR", "Çağrı İşıköz", api.StudyLangDe, api.LevelB1}, []any{actual.Code, actual.NameOnCertificate, actual.StudyLang, *actual.Level})
	assert.Equal(t, civil.Date{Year: 2026, Month: 12, Day: 8}, actual.IssueDate)
	assert.Empty(t, list.Unissued)
}

func TestUpgrade_KeepsARevokedCertificate(t *testing.T) {
	t.Parallel()

	actual := upgradeDatabase(t).Get("/verify/REVOKED234").RequireStatus(http.StatusOK)

	assert.Contains(t, string(actual.Body), "Certificate revoked")
}

func TestUpgrade_ScoresAPassThatALaterAttemptHid(t *testing.T) {
	t.Parallel()

	actual := upgradeDatabase(t).StartExam(apptest.JSON{"studyLang": "de", "level": "B1"})

	assert.Equal(t, passedAttemptID, actual.ID)
	assert.Equal(t, 75, *actual.ScorePct)
	assert.Equal(t, []api.SkillScore{
		{Skill: api.SkillListening, CorrectCount: 1, QuestionCount: 2},
		{Skill: api.SkillGrammar, CorrectCount: 2, QuestionCount: 2},
	}, *actual.SkillScores)
}

func TestUpgrade_ListsEachBanksCurrentAttempt(t *testing.T) {
	t.Parallel()

	actual := listAttemptIDs(upgradeDatabase(t))

	assert.Equal(t, []string{openAttemptID, screeningAttemptID, passedAttemptID}, actual)
}

func TestUpgrade_ResumesAnOpenAttemptWithItsAnswers(t *testing.T) {
	t.Parallel()

	actual := updateExam(upgradeDatabase(t), api.ExamAttempt{ID: openAttemptID}, newFirstAnswerUpdate(3, 0))

	assert.Equal(t, []int{3, 1, -1, -1}, *actual.Answers)
}
