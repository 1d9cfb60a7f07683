package catalog_test

import (
	"fmt"
	"math/rand/v2"
	"testing"

	"github.com/stretchr/testify/assert"

	"gangway/internal/catalog"
	"gangway/internal/seed"
	"gangway/internal/seed/seedtest"
)

func TestCheckLessonSizes_ReportsOnlyALessonOver5kB(t *testing.T) {
	files := seedtest.NewSubsetFS("en/bar")
	seedtest.ReplaceText(files, lessonFile, "Ask with a smile.", fmt.Sprint("Numbers ", rand.Perm(3000)))
	content, _ := seed.Load(files)

	errs := catalog.CheckLessonSizes(content)

	assert.Len(t, errs, 1)
	assert.ErrorContains(t, errs, lessonFile+":1: the lesson compresses to")
}
