package catalog

import (
	"archive/zip"
	"bytes"
	"encoding/json"
	"io"
	"path"
	"slices"

	"gangway/api"
)

// Pack is an open ZIP of lesson.json and the lesson's media. The caller closes File.
type Pack struct {
	File      io.ReadCloser
	ByteCount int64
	// Digest is the SHA-256 of the ZIP in hexadecimal.
	Digest string
}

// OpenPack returns the pack of lesson. It builds the pack at the first call for a cached lesson, and
// again whenever the media directory does not have it whole.
func (s *Service) OpenPack(lesson *Lesson) (Pack, error) {
	if built := lesson.pack.Load(); built != nil {
		if file, isCached := s.Media.OpenPack(built.Digest, built.ByteCount); isCached {
			return Pack{File: file, ByteCount: built.ByteCount, Digest: built.Digest}, nil
		}
	}
	lessonJSON, err := lesson.Body.Decompress()
	if err != nil {
		return Pack{}, err
	}
	data, err := s.buildPack(lessonJSON)
	if err != nil {
		return Pack{}, err
	}
	built := &Pack{ByteCount: int64(len(data)), Digest: s.Media.CachePack(data)}
	lesson.pack.Store(built)
	return Pack{File: io.NopCloser(bytes.NewReader(data)), ByteCount: built.ByteCount, Digest: built.Digest}, nil
}

// buildPack always returns the same bytes for one lesson version.
func (s *Service) buildPack(lessonJSON []byte) ([]byte, error) {
	var lesson api.Lesson
	if err := json.Unmarshal(lessonJSON, &lesson); err != nil {
		return nil, err
	}
	var pack bytes.Buffer
	archive := zip.NewWriter(&pack)
	if err := addZipEntry(archive, "lesson.json", zip.Deflate, bytes.NewReader(lessonJSON)); err != nil {
		return nil, err
	}
	for _, name := range listMediaNames(lesson) {
		if err := s.addMediaEntry(archive, name); err != nil {
			return nil, err
		}
	}
	if err := archive.Close(); err != nil {
		return nil, err
	}
	return pack.Bytes(), nil
}

func listMediaNames(lesson api.Lesson) []string {
	var names []string
	for _, item := range lesson.Items {
		for _, url := range []*string{item.AudioURL, item.ImageURL} {
			if url != nil {
				names = append(names, path.Base(*url))
			}
		}
	}
	slices.Sort(names)
	return slices.Compact(names)
}

func (s *Service) addMediaEntry(archive *zip.Writer, name string) error {
	file, err := s.Media.Open(name)
	if err != nil {
		return err
	}
	defer file.Close()
	// Media is already compressed, and a phone unpacks a stored entry much faster.
	return addZipEntry(archive, "media/"+name, zip.Store, file)
}

func addZipEntry(archive *zip.Writer, name string, method uint16, content io.Reader) error {
	entry, err := archive.CreateHeader(&zip.FileHeader{Name: name, Method: method})
	if err != nil {
		return err
	}
	_, err = io.Copy(entry, content)
	return err
}
