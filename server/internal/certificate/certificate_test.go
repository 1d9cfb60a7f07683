package certificate_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gangway/api"
	"gangway/internal/app/apptest"
	"gangway/internal/assessment"
)

var halfPastOneInIstanbul = time.Date(2027, time.January, 8, 22, 30, 0, 0, time.UTC)

func newA1Request(field string, value any) apptest.JSON {
	return apptest.JSON{"studyLang": "en", "level": "A1", field: value}
}

func TestSubmitExam_IssuesACertificateFor23Correct(t *testing.T) {
	t.Parallel()

	actual := apptest.NewExamCandidate(t, "Çağrı İşıköz").TakeExam(apptest.A1Exam, 23).Certificate

	assert.Regexp(t, `^[A-Z2-9]{10}$`, actual.Code)
	assert.Equal(t, "Çağrı İşıköz", actual.NameOnCertificate)
	assert.Equal(t, apptest.PublicURL+"/verify/"+actual.Code, actual.VerificationURL)
}

func TestIssueCertificate_RequiresAPassedExam(t *testing.T) {
	t.Parallel()
	candidate := apptest.NewExamCandidate(t, "Deniz Kaya")
	candidate.TakeExam(apptest.A1Exam, 20)

	candidate.Post("/certificates", apptest.A1Exam).RequireError(http.StatusForbidden, "exam_not_passed")
}

func TestIssueCertificate_WaitsForTheCertificateName(t *testing.T) {
	t.Parallel()
	candidate := apptest.NewExamCandidate(t, "")
	require.Nil(t, candidate.TakeExam(apptest.A1Exam, 23).Certificate)
	assert.Equal(t, []api.ExamSubject{{StudyLang: api.StudyLangEn, Level: new(api.LevelA1)}}, candidate.ListCertificates().Unissued)
	candidate.Post("/certificates", apptest.A1Exam).RequireError(http.StatusConflict, "certificate_name_required")

	candidate.Patch("/me", apptest.JSON{"certificateName": "Deniz Kaya"})
	statuses := apptest.CountParallelStatuses(10, func() *apptest.Response { return candidate.Post("/certificates", apptest.A1Exam) })

	assert.Equal(t, map[int]int{http.StatusOK: 10}, statuses)
	assert.Len(t, candidate.ListCertificates().Certificates, 1)
}

func TestIssueCertificate_IsNotCausedBySettingAName(t *testing.T) {
	t.Parallel()
	candidate := apptest.NewExamCandidate(t, "")
	candidate.TakeExam(apptest.A1Exam, 23)
	fields := apptest.JSON{"settings": apptest.JSON{"certificateName": "Ayse Ylmaz"}}

	candidate.Server.Sync(candidate.Client, apptest.NewEvent("settings_changed", candidate.Server.Clock.Now(), fields))
	candidate.Patch("/me", apptest.JSON{"certificateName": "Ayse Yilmaz"})

	assert.Empty(t, candidate.ListCertificates().Certificates)
}

func TestIssueCertificate_PrintsTheNameOfTheRequest(t *testing.T) {
	t.Parallel()
	candidate := apptest.NewExamCandidate(t, "")
	candidate.TakeExam(apptest.A1Exam, 23)
	candidate.Patch("/me", apptest.JSON{"certificateName": "Ayse Ylmaz"})

	actual := apptest.Decode[api.Certificate](candidate.Post("/certificates", newA1Request("certificateName", " Ayşe  Yılmaz")))

	assert.Equal(t, "Ayşe Yılmaz", actual.NameOnCertificate)
}

func TestIssueCertificate_RefusesANameWithoutTwoLetters(t *testing.T) {
	t.Parallel()
	candidate := apptest.NewExamCandidate(t, "")
	candidate.TakeExam(apptest.A1Exam, 23)

	candidate.Post("/certificates", newA1Request("certificateName", "..")).RequireInvalidField("certificateName")
}

func TestSubmitExam_KeepsThePassWhenTheStoredNameHasNoLetters(t *testing.T) {
	t.Parallel()
	candidate := apptest.NewExamCandidate(t, "")
	require.NoError(t, candidate.Server.DB.Table("users").Where("id = ?", candidate.UserID).Update("certificate_name", "..").Error)

	candidate.TakeExam(apptest.A1Exam, 23)

	assert.Len(t, candidate.ListCertificates().Unissued, 1)
}

func TestIssueCertificate_KeepsTheFirstCertificateAfterARename(t *testing.T) {
	t.Parallel()
	candidate := apptest.NewExamCandidate(t, "Deniz Kaya")
	expected := candidate.TakeExam(apptest.A1Exam, 23).Certificate

	actual := apptest.Decode[api.Certificate](candidate.Post("/certificates", newA1Request("certificateName", "Deniz Yılmaz")))

	assert.Equal(t, *expected, actual)
}

func TestSubmitExam_DatesTheCertificateInTheLearnersTimeZone(t *testing.T) {
	t.Parallel()
	candidate := apptest.NewExamCandidate(t, "Deniz Kaya")
	candidate.Server.Clock.Set(halfPastOneInIstanbul)

	actual := candidate.TakeExam(newA1Request("utcOffsetMinutes", 180), 23).Certificate

	assert.Equal(t, "2027-01-09", actual.IssueDate.String())
}

func TestIssueCertificate_DatesTheCertificateInTheLearnersTimeZone(t *testing.T) {
	t.Parallel()
	candidate := apptest.NewExamCandidate(t, "")
	candidate.TakeExam(apptest.A1Exam, 23)
	candidate.Patch("/me", apptest.JSON{"certificateName": "Deniz Kaya"})
	candidate.Server.Clock.Set(halfPastOneInIstanbul)

	actual := apptest.Decode[api.Certificate](candidate.Post("/certificates", newA1Request("utcOffsetMinutes", 180)))

	assert.Equal(t, "2027-01-09", actual.IssueDate.String())
}

func TestListCertificates_OmitsPositionsUnlessTheAppAsksForThem(t *testing.T) {
	t.Parallel()
	candidate := apptest.NewExamCandidate(t, "")
	const emptyList = `{"certificates": [], "unissued": []}`

	candidate.TakeExam(apptest.RestaurantExam, 23)
	assert.Len(t, candidate.ListCertificates().Unissued, 1)
	assert.JSONEq(t, emptyList, string(candidate.Get("/certificates").Body))

	candidate.Patch("/me", apptest.JSON{"certificateName": "Deniz Kaya"})
	candidate.Post("/certificates", apptest.RestaurantExam)
	assert.Len(t, candidate.ListCertificates().Certificates, 1)
	assert.JSONEq(t, emptyList, string(candidate.Get("/certificates").Body))
}

func TestListCertificates_IncludesAnAbandonedPassWithoutTheBackgroundJob(t *testing.T) {
	t.Parallel()
	candidate := apptest.NewExamCandidate(t, "Deniz Kaya")
	candidate.StartExamWithAnswers(21)

	candidate.Server.Clock.Advance(assessment.ExamDuration)

	assert.Len(t, candidate.ListCertificates().Certificates, 1)
}

func TestListCertificates_OmitsAnotherLearnersCertificates(t *testing.T) {
	t.Parallel()
	candidate := apptest.NewExamCandidate(t, "Deniz Kaya")
	candidate.TakeExam(apptest.A1Exam, 23)

	response := candidate.Server.SignIn("other@example.com").Get("/certificates")

	assert.JSONEq(t, `{"certificates": [], "unissued": []}`, string(response.Body))
}
