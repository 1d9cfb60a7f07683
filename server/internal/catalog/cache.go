package catalog

import "sync"

// revisionCache holds the responses that were read at one content revision, or later. Each request
// brings the database's current revision, so no instance serves stale content after a change. The
// whole curriculum takes about 7 MB, so nothing is evicted.
type revisionCache struct {
	revision    int64
	lessons     sync.Map
	courseLists sync.Map
}

func (s *Service) getCache(revision int64) *revisionCache {
	cache := s.cache.Load()
	// A restored backup lowers the revision, so any difference counts.
	if cache == nil || cache.revision != revision {
		cache = &revisionCache{revision: revision}
		s.cache.Store(cache)
	}
	return cache
}

func getOrLoad[Value any](entries *sync.Map, key string, load func() (*Value, error)) (*Value, error) {
	if cached, isCached := entries.Load(key); isCached {
		return cached.(*Value), nil
	}
	value, err := load()
	if err == nil {
		entries.Store(key, value)
	}
	return value, err
}
