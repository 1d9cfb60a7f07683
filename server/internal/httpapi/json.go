package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/go-json-experiment/json"
	"github.com/go-json-experiment/json/jsontext"

	"gangway/internal/apperror"
)

// bindJSON decodes the validated body. If ok is false, the request is aborted.
//
// It uses JSON v2, because encoding/json ignores the case of keys: "PlanMonths" would set the field
// that the schema checks as "planMonths". Invalid UTF-8 is left to the validation of its field.
func bindJSON[T any](c *gin.Context) (body T, ok bool) {
	if err := json.UnmarshalRead(c.Request.Body, &body, jsontext.AllowInvalidUTF8(true)); err != nil {
		abortRequest(c, apperror.FromValidation(err))
		return body, false
	}
	return body, true
}

// respondJSON sends body with status 200, unless err is set.
func respondJSON(c *gin.Context, body any, err error) {
	if err != nil {
		abortRequest(c, err)
		return
	}
	c.JSON(http.StatusOK, body)
}

// respondNoContent sends status 204, unless err is set.
func respondNoContent(c *gin.Context, err error) {
	if err != nil {
		abortRequest(c, err)
		return
	}
	c.Status(http.StatusNoContent)
}
