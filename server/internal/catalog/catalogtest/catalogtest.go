// Package catalogtest publishes the fixture content of package seedtest.
package catalogtest

import (
	"context"
	"sync"

	"gangway/internal/catalog"
	"gangway/internal/publish"
	"gangway/internal/seed/seedtest"
)

// A test binary parses the fixture once, however many databases it fills.
var getFixtureSource = sync.OnceValues(func() (*publish.Source, error) { return publish.LoadSource(seedtest.NewFS()) })

// ImportFixture makes the fixture the only published content.
func ImportFixture(ctx context.Context, service *catalog.Service) error {
	source, err := getFixtureSource()
	if err != nil {
		return err
	}
	return publish.ImportSource(ctx, service, source)
}
