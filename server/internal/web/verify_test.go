package web_test

import (
	"fmt"
	"html"
	"net/http"
	"net/url"
	"regexp"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gangway/internal/app/apptest"
)

func getPage(client *apptest.Client, path string, expectedStatus int) string {
	return string(client.Get(path).RequireStatus(expectedStatus).Body)
}

func buildCodeListPath(codeCount int) string {
	codes := make([]string, codeCount)
	for index := range codes {
		codes[index] = fmt.Sprintf("ABCDEFGH%c%c", 'A'+index/26, 'A'+index%26)
	}
	return "/verify?code=" + url.QueryEscape(strings.Join(codes, "\r\n"))
}

func TestVerify_ShowsNameLevelLanguageAndIssueDate(t *testing.T) {
	t.Parallel()
	candidate := apptest.NewExamCandidate(t, "Çağrı İşıköz")
	candidate.Server.Clock.Set(time.Date(2027, time.March, 1, 1, 0, 0, 0, time.FixedZone("Istanbul", 3*60*60)))
	code := candidate.TakeExam(apptest.JSON{"studyLang": "en", "level": "A1", "utcOffsetMinutes": 180}, 23).Certificate.Code

	actual := getPage(candidate.Server.NewClient(), "/verify/"+strings.ToLower(code[:5]+"-"+code[5:]), http.StatusOK)

	for _, expected := range []string{"Valid certificate", "Çağrı İşıköz", "English · A1", "<dd>1 March 2027", "not an official CEFR certificate", "without supervision"} {
		assert.Contains(t, actual, expected)
	}
}

func TestVerify_ShowsWhatAPositionExamCoveredAndDidNot(t *testing.T) {
	t.Parallel()
	candidate := apptest.NewExamCandidate(t, "Deniz Kaya")
	code := candidate.TakeExam(apptest.RestaurantExam, 23).Certificate.Code

	covered, notCovered, _ := strings.Cut(getPage(candidate.Server.NewClient(), "/verify/"+code, http.StatusOK), "It did not cover")

	for _, expected := range []string{"Restaurant English", "claims no CEFR level", "Listening <small>12 questions"} {
		assert.Contains(t, covered, expected)
	}
	for _, expected := range []string{"Speaking", "Writing", "without supervision", "not an official CEFR exam"} {
		assert.Contains(t, notCovered, expected)
	}
	assert.NotContains(t, covered, "follows CEFR levels")
}

func TestVerify_DownloadsACheckedListAsCSV(t *testing.T) {
	t.Parallel()
	candidate := apptest.NewExamCandidate(t, `=Çağrı "Ç", İşıköz`)
	candidate.Server.Clock.Set(time.Date(2027, time.March, 1, 12, 0, 0, 0, time.UTC))
	levelCode := candidate.TakeExam(apptest.A1Exam, 23).Certificate.Code
	positionCode := candidate.TakeExam(apptest.RestaurantExam, 23).Certificate.Code
	visitor := candidate.Server.NewClient()
	page := getPage(visitor, "/verify?code="+levelCode+","+positionCode+",ABCDEFGHJK", http.StatusOK)
	downloadURL := regexp.MustCompile(`href="([^"]+)">Download as CSV`).FindStringSubmatch(page)[1]

	actual := visitor.Get("/" + html.UnescapeString(downloadURL))

	assert.Equal(t, `attachment; filename="gangway-certificates-2027-03-01.csv"`, actual.Header.Get("Content-Disposition"))
	assert.Equal(t, []string{
		"\uFEFFCode,Status,Name,Language,Level,Position,Issue date,Checked on",
		levelCode + `,Valid,"'=Çağrı ""Ç"", İşıköz",English,A1,,1 March 2027,1 March 2027`,
		positionCode + `,Valid,"'=Çağrı ""Ç"", İşıköz",English,,Restaurant,1 March 2027,1 March 2027`,
		"ABCDEFGHJK,Not found,,,,,,1 March 2027",
		"",
	}, strings.Split(string(actual.Body), "\r\n"))
}

func TestVerify_SeparatesATurkishCSVWithSemicolons(t *testing.T) {
	t.Parallel()

	actual := getPage(apptest.New(t).NewClient(), buildCodeListPath(2)+"&lang=tr&format=csv", http.StatusOK)

	assert.Contains(t, actual, "ABCDEFGHAA;Bulunamadı;")
}

func TestVerify_EscapesTheNameAndTheInput(t *testing.T) {
	t.Parallel()
	candidate := apptest.NewExamCandidate(t, "A & B <C>")
	code := candidate.TakeExam(apptest.A1Exam, 23).Certificate.Code

	actual := getPage(candidate.Server.NewClient(), "/verify?code="+url.QueryEscape(code+"\n</textarea><em>"), http.StatusOK)

	assert.Contains(t, actual, "A &amp; B &lt;C&gt;")
	assert.NotContains(t, strings.ToLower(actual), "<em")
}

func TestVerify_ShowsRevokedAndErasesTheNameAfterAccountDeletion(t *testing.T) {
	t.Parallel()
	candidate := apptest.NewExamCandidate(t, "Deniz Kaya")
	code := candidate.TakeExam(apptest.A1Exam, 23).Certificate.Code

	candidate.Delete("/me").RequireStatus(http.StatusNoContent)

	assert.Contains(t, getPage(candidate.Server.NewClient(), "/verify/"+code, http.StatusOK), "Certificate revoked")
	stored, err := candidate.Server.App.Certificates.IndexByCode(t.Context(), []string{code})
	require.NoError(t, err)
	assert.Empty(t, stored[code].NameOnCertificate)
}

func TestVerify_ShowsNotFoundForAnyUnknownInput(t *testing.T) {
	t.Parallel()
	visitor := apptest.New(t).NewClient()

	for _, code := range []string{"ABCDEFGHJK", "A%00B", "A%FF", strings.Repeat("A", 5000)} {
		actual := getPage(visitor, "/verify?code="+code, http.StatusNotFound)
		assert.Contains(t, actual, "Certificate not found")
	}
}

func TestVerify_FollowsAcceptLanguageUnlessALanguageIsChosen(t *testing.T) {
	t.Parallel()
	visitor := apptest.New(t).NewClient()
	turkishVisitor := visitor.WithHeader("Accept-Language", "tr-TR,tr;q=0.9,en;q=0.8")

	assert.Contains(t, getPage(turkishVisitor, "/verify", http.StatusOK), "Sertifika doğrulama")
	assert.Contains(t, getPage(turkishVisitor, "/verify?lang=en", http.StatusOK), "Verify a certificate")
	assert.Contains(t, getPage(visitor.WithHeader("Accept-Language", "de"), "/verify", http.StatusOK), "Verify a certificate")
}

func TestVerify_Shows50ValidCertificatesInAtMost18kB(t *testing.T) {
	t.Parallel()
	server := apptest.New(t)
	require.NoError(t, server.DB.Exec(`
		INSERT INTO certificates (id, code, name_on_certificate, bank_id, issued_at, issue_date, revoked)
		SELECT gen_random_uuid(), 'ABCDEFGH' || chr(65 + n / 26) || chr(65 + n % 26), 'Çağrı İşıköz', 'en-b1-exam', now(), '2027-08-28', false
		FROM generate_series(0, 49) AS n`).Error)

	actual := getPage(server.NewClient(), buildCodeListPath(50)+"&lang=tr", http.StatusOK)

	assert.Equal(t, 50, strings.Count(actual, "Çağrı İşıköz"))
	assert.LessOrEqual(t, len(actual), 18_000)
}

func TestVerify_Refuses51CodesAndKeepsThemInTheForm(t *testing.T) {
	t.Parallel()

	actual := getPage(apptest.New(t).NewClient(), buildCodeListPath(51), http.StatusBadRequest)

	assert.Contains(t, actual, "up to 50 codes at a time")
	assert.Contains(t, actual, "ABCDEFGHBY</textarea>")
}

func TestVerify_LimitsAnAddressTo2000CodesAnHour(t *testing.T) {
	t.Parallel()
	server := apptest.New(t)
	visitor := apptest.NewClient(t, server.URL)
	for range 40 {
		getPage(visitor, buildCodeListPath(50), http.StatusOK)
	}

	getPage(visitor, buildCodeListPath(50), http.StatusTooManyRequests)
	server.Clock.Advance(2 * time.Minute)
	getPage(visitor, buildCodeListPath(50), http.StatusOK)
}

func TestVerify_ForbidsIndexingScriptsAndThirdPartyRequests(t *testing.T) {
	t.Parallel()

	header := apptest.New(t).NewClient().Get("/verify").Header

	assert.Contains(t, header.Get("X-Robots-Tag"), "noindex")
	assert.Contains(t, header.Get("Content-Security-Policy"), "default-src 'none'")
}
