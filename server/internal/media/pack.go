package media

import (
	"crypto/sha256"
	"fmt"
	"os"
	"path/filepath"
)

// Lesson packs have their own subdirectory, which Open does not reach and an operator may delete.
const packDirectoryName = "packs"

// CachePack returns the SHA-256 of a lesson pack in hexadecimal, and writes the pack unless the store
// has it. It only logs a failed write, since the caller can serve data and build it again.
func (s *Store) CachePack(data []byte) (digest string) {
	digest = fmt.Sprintf("%x", sha256.Sum256(data))
	if err := writePack(s.getPackPath(digest), data); err != nil {
		s.logger.Warn("lesson pack is not cached", "error", err)
	}
	return digest
}

func writePack(path string, data []byte) error {
	if isIntact(path) {
		return nil
	}
	if err := os.MkdirAll(filepath.Dir(path), 0o755); err != nil {
		return err
	}
	return WriteFileAtomically(path, data)
}

// OpenPack takes a digest from CachePack. isCached is false unless the pack is readable and has
// byteCount bytes. The app verifies the digest, so hashing each response here would only slow it.
func (s *Store) OpenPack(digest string, byteCount int64) (file *os.File, isCached bool) {
	file, err := os.Open(s.getPackPath(digest))
	if err != nil {
		return nil, false
	}
	if info, err := file.Stat(); err != nil || info.Size() != byteCount {
		_ = file.Close()
		return nil, false
	}
	return file, true
}

func (s *Store) getPackPath(digest string) string {
	return filepath.Join(s.directory, packDirectoryName, digest+".zip")
}
