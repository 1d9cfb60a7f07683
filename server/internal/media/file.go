package media

import (
	"crypto/sha256"
	"fmt"
	"path"
	"regexp"
	"strings"

	"github.com/gabriel-vasile/mimetype"

	"gangway/internal/apperror"
)

// MaxFileBytes is the size limit of one file.
const MaxFileBytes = 10 << 20

// URLPrefix precedes a file's name in its URL.
const URLPrefix = "/media/"

// ErrUnsupportedType means that a file's bytes are not of an accepted format.
var ErrUnsupportedType = apperror.New(apperror.KindUnsupportedType, "unsupported_media_type", "the file's type is not accepted")

// contentTypesByExtension holds the formats that both iOS and Android play or show. SVG is left
// out because it can carry scripts.
var contentTypesByExtension = map[string]string{
	".mp3":  "audio/mpeg",
	".m4a":  "audio/mp4",
	".wav":  "audio/wav",
	".webp": "image/webp",
	".png":  "image/png",
	".jpg":  "image/jpeg",
}

var namePattern = regexp.MustCompile(`^[0-9a-f]{64}\.[a-z0-9]{3,4}$`)

// File is an audio file or a raster image.
type File struct {
	// Name is "<SHA-256 of Data>.<extension>".
	Name string
	Data []byte
}

// NewFile names data by its hash and by the type that its bytes show.
func NewFile(data []byte) (File, error) {
	if len(data) > MaxFileBytes {
		return File{}, apperror.ErrTooLarge.WithMessage(fmt.Sprintf("the file has %d bytes; the limit is %d", len(data), MaxFileBytes))
	}
	detected := mimetype.Detect(data)
	if _, isAccepted := contentTypesByExtension[detected.Extension()]; !isAccepted {
		return File{}, ErrUnsupportedType.WithMessage(fmt.Sprintf("the file's content is %s; expected MP3, M4A, WAV, WebP, PNG or JPEG", detected))
	}
	return File{Name: fmt.Sprintf("%x%s", sha256.Sum256(data), detected.Extension()), Data: data}, nil
}

// Kind returns "audio" or "image".
func (file File) Kind() string {
	kind, _, _ := strings.Cut(GetContentType(file.Name), "/")
	return kind
}

// GetContentType returns the media type of the file with the name.
func GetContentType(name string) string {
	return contentTypesByExtension[path.Ext(name)]
}
