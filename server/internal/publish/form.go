package publish

import (
	"bytes"
	"mime/multipart"
)

// FormPart is one file of a multipart form.
type FormPart struct {
	Field    string
	FileName string
	Data     []byte
}

// EncodeForm returns parts as a multipart/form-data body.
func EncodeForm(parts []FormPart) (contentType string, body []byte) {
	// A bytes.Buffer accepts every write, so none of these calls can fail.
	var buffer bytes.Buffer
	form := multipart.NewWriter(&buffer)
	for _, part := range parts {
		writer, _ := form.CreateFormFile(part.Field, part.FileName)
		_, _ = writer.Write(part.Data)
	}
	_ = form.Close()
	return form.FormDataContentType(), buffer.Bytes()
}
