package httpapi_test

import (
	"fmt"
	"net/http"
	"net/url"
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

func TestVerify_ShowsNameLevelLanguageAndUTCDate(t *testing.T) {
	t.Parallel()
	candidate := newExamCandidate(t, "Çağrı İşıköz")
	candidate.server.Clock.Set(time.Date(2027, time.March, 1, 1, 0, 0, 0, time.FixedZone("Istanbul", 3*60*60)))
	code := candidate.takeExam(23).Certificate.Code

	actual := getPage(candidate.server.NewClient(), "/verify/"+strings.ToLower(code[:5]+"-"+code[5:]), http.StatusOK)

	for _, expected := range []string{"Valid certificate", "Çağrı İşıköz", "English · A1", "<dd>28 February 2027", "not an official CEFR certificate", "without supervision"} {
		assert.Contains(t, actual, expected)
	}
}

func TestVerify_EscapesTheNameAndTheInput(t *testing.T) {
	t.Parallel()
	candidate := newExamCandidate(t, "A & B <C>")
	code := candidate.takeExam(23).Certificate.Code

	actual := getPage(candidate.server.NewClient(), "/verify?code="+url.QueryEscape(code+"\n</textarea><em>"), http.StatusOK)

	assert.Contains(t, actual, "A &amp; B &lt;C&gt;")
	assert.NotContains(t, strings.ToLower(actual), "<em")
}

func TestVerify_ShowsRevokedAndErasesTheNameAfterAccountDeletion(t *testing.T) {
	t.Parallel()
	candidate := newExamCandidate(t, "Deniz Kaya")
	code := candidate.takeExam(23).Certificate.Code

	candidate.Delete("/me").RequireStatus(http.StatusNoContent)

	assert.Contains(t, getPage(candidate.server.NewClient(), "/verify/"+code, http.StatusOK), "Certificate revoked")
	stored, err := candidate.server.App.Certificates.FindByCodes(t.Context(), []string{code})
	require.NoError(t, err)
	assert.Empty(t, stored[0].NameOnCertificate)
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

func TestVerify_Shows50ValidCertificatesInAtMost15kB(t *testing.T) {
	t.Parallel()
	server := apptest.New(t)
	require.NoError(t, server.DB.Exec(`
		INSERT INTO certificates (id, code, name_on_certificate, study_lang, level, issued_at, revoked)
		SELECT gen_random_uuid(), 'ABCDEFGH' || chr(65 + n / 26) || chr(65 + n % 26), 'Çağrı İşıköz', 'en', 'B1', '2027-08-28', false
		FROM generate_series(0, 49) AS n`).Error)

	actual := getPage(server.NewClient(), buildCodeListPath(50)+"&lang=tr", http.StatusOK)

	assert.Equal(t, 50, strings.Count(actual, "Çağrı İşıköz"))
	assert.LessOrEqual(t, len(actual), 15_000)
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
