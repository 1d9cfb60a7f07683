package httpapi

import (
	"errors"
	"fmt"
	"io"
	"mime/multipart"
	"net/http"

	"github.com/gin-gonic/gin"

	"gangway/internal/apperror"
)

type formFile struct {
	name string
	data []byte
}

// formFiles holds the files of a multipart form by field name.
type formFiles map[string][]formFile

// bindFormFiles reads the request's files, of which each of requiredFields must have at least one.
// If ok is false, the request is aborted.
func bindFormFiles(c *gin.Context, requiredFields ...string) (files formFiles, ok bool) {
	files, err := readFormFiles(c, requiredFields)
	if err != nil {
		abortRequest(c, err)
	}
	return files, err == nil
}

func readFormFiles(c *gin.Context, requiredFields []string) (formFiles, error) {
	form, err := c.MultipartForm()
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return nil, err
	}
	if err != nil {
		return nil, apperror.ErrInvalidRequest.WithMessage(fmt.Sprintf("the body is not a valid multipart form: %v", err))
	}
	for _, field := range requiredFields {
		if len(form.File[field]) == 0 {
			return nil, apperror.NewInvalidField(field, "a file is required")
		}
	}
	files := formFiles{}
	for field, headers := range form.File {
		for _, header := range headers {
			data, err := readFormFile(header)
			if err != nil {
				return nil, err
			}
			files[field] = append(files[field], formFile{name: header.Filename, data: data})
		}
	}
	return files, nil
}

func readFormFile(header *multipart.FileHeader) ([]byte, error) {
	file, err := header.Open()
	if err != nil {
		return nil, err
	}
	defer file.Close()
	return io.ReadAll(file)
}
