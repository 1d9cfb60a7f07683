package seed

import (
	"bytes"
	"fmt"
	"reflect"
	"slices"
	"strconv"
	"strings"
	"sync"
	"unicode"
	"unicode/utf8"

	"go.yaml.in/yaml/v4"
	"golang.org/x/text/unicode/norm"
)

const maxFileBytes = 1 << 20

// structuralKeys have values that cannot contain "#", so a comment after one is unambiguous.
var structuralKeys = []string{"id", "format", "image", "kind", "level", "position", "skill", "speaker", "topic", "track", "voice"}

// decoder fills seed structs from YAML nodes. The library's own struct decoding does not fit: it
// reads the German word "null" as no value, and it keeps no line numbers for later rules.
type decoder struct {
	file string
	errs ErrorList
}

// decodeFile fills the struct or map that target points to. Scalars are read as written, then
// trimmed and normalized to NFC. If isParsed is true, target holds every value that could be read.
func decodeFile(file string, data []byte, target any) (isParsed bool, errs ErrorList) {
	d := decoder{file: file}
	root := d.parseDocument(data)
	isParsed = root != nil && d.decodeNode("the file", root, reflect.ValueOf(target).Elem())
	return isParsed, d.errs
}

func (d *decoder) addErrorf(line int, format string, arguments ...any) {
	d.errs = append(d.errs, Error{File: d.file, Line: max(line, 1), Message: fmt.Sprintf(format, arguments...)})
}

func (d *decoder) parseDocument(data []byte) *yaml.Node {
	if len(data) > maxFileBytes {
		d.addErrorf(1, "the file has %d bytes; the limit is %d", len(data), maxFileBytes)
		return nil
	}
	if line := findNonUTF8Line(data); line > 0 {
		d.addErrorf(line, "the file is not UTF-8 (it may be UTF-16 or a Windows code page); save it as UTF-8")
		return nil
	}
	documents, err := parseDocuments(data)
	if len(documents) > 1 {
		d.addErrorf(documents[1].Line, "the file must hold one YAML document")
		return nil
	}
	if err != nil {
		line, cause := describeSyntaxError(data, err)
		d.addErrorf(line, "invalid YAML: %s", cause)
		return nil
	}
	if len(documents) == 0 {
		return &yaml.Node{Kind: yaml.MappingNode}
	}
	root := documents[0].Content[0]
	if root.Kind != yaml.MappingNode {
		d.addErrorf(root.Line, `the file must consist of "key: value" lines`)
		return nil
	}
	return root
}

// findNonUTF8Line returns the first line with an invalid sequence or a NUL byte (UTF-16), or 0.
func findNonUTF8Line(data []byte) int {
	lineNumber := 0
	for line := range bytes.Lines(data) {
		lineNumber++
		if !utf8.Valid(line) || bytes.IndexByte(line, 0) >= 0 {
			return lineNumber
		}
	}
	return 0
}

// decodeNode, like the methods that it calls, returns false if it has refused node or an item of it.
func (d *decoder) decodeNode(key string, node *yaml.Node, target reflect.Value) bool {
	if node.Kind == yaml.AliasNode || node.Anchor != "" || node.Style&yaml.TaggedStyle != 0 {
		d.addErrorf(node.Line, "%s starts with a YAML anchor, alias or tag; quote a text that starts with &, * or !", key)
		return false
	}
	if node.Kind == yaml.ScalarNode && node.Value == "" {
		return true
	}
	if target.Type() == reflect.TypeFor[LessonEntry]() {
		name, isDecoded := d.decodeText(key, node)
		target.Set(reflect.ValueOf(LessonEntry{Location: Location{File: d.file, Line: node.Line}, Name: name}))
		return isDecoded
	}
	switch target.Kind() {
	case reflect.Pointer:
		value := reflect.New(target.Type().Elem())
		if !d.decodeNode(key, node, value.Elem()) {
			return false
		}
		target.Set(value)
		return true
	case reflect.Struct, reflect.Map:
		return d.decodeMapping(key, node, target)
	case reflect.Slice:
		return d.decodeSequence(key, node, target)
	case reflect.Int:
		number, err := strconv.ParseInt(node.Value, 10, 16)
		if err != nil {
			d.addErrorf(node.Line, "%s is %q; expected an integer up to 32767", key, node.Value)
		}
		target.SetInt(number)
		return err == nil
	default:
		text, isDecoded := d.decodeText(key, node)
		target.SetString(text)
		return isDecoded
	}
}

// checkLineComment refuses a comment after an unquoted scalar, since it may be meant as text.
func (d *decoder) checkLineComment(key string, node *yaml.Node) {
	if isUnquotedScalar(node) && node.LineComment != "" {
		d.addErrorf(node.Line, "%s is followed by %q, which YAML reads as a comment; quote the text, or move the comment to its own line", key, node.LineComment)
	}
}

// checkValueComment is checkLineComment for a mapping's value. The parser attaches the comment of
// "key: #12" to the key.
func (d *decoder) checkValueComment(keyNode, valueNode *yaml.Node) {
	d.checkLineComment(keyNode.Value, valueNode)
	if isUnquotedScalar(valueNode) {
		d.checkLineComment(keyNode.Value, keyNode)
	}
}

func isUnquotedScalar(node *yaml.Node) bool {
	return node.Kind == yaml.ScalarNode && node.Style == 0
}

func (d *decoder) decodeText(key string, node *yaml.Node) (string, bool) {
	if node.Kind != yaml.ScalarNode {
		d.addErrorf(node.Line, `%s must be a text; quote a text that contains ": " or starts with [, { or "- "`, key)
		return "", false
	}
	text := norm.NFC.String(strings.TrimSpace(node.Value))
	if node.Style&(yaml.FoldedStyle|yaml.LiteralStyle) != 0 {
		text = collapseSpaces(text)
	}
	if strings.ContainsFunc(text, func(r rune) bool { return r != '\n' && unicode.IsControl(r) || r == utf8.RuneError }) {
		d.addErrorf(node.Line, "%s contains a control or replacement character: %+q", key, text)
	}
	return text, true
}

// collapseSpaces removes the trailing spaces that YAML preserves inside a block scalar.
func collapseSpaces(text string) string {
	lines := strings.Split(text, "\n")
	for index, line := range lines {
		lines[index] = strings.Join(strings.Fields(line), " ")
	}
	return strings.Join(lines, "\n")
}

func (d *decoder) decodeSequence(key string, node *yaml.Node, target reflect.Value) bool {
	if node.Kind != yaml.SequenceNode {
		d.addErrorf(node.Line, "%s must be a list", key)
		return false
	}
	// Lesson names cannot contain a comma, so only their list is unambiguous in brackets.
	if node.Style&yaml.FlowStyle != 0 && key != "lessons" && len(node.Content) > 1 && slices.ContainsFunc(node.Content, isUnquotedScalar) {
		d.addErrorf(node.Line, `%s is a list in brackets, where a comma splits a text such as 3,50 €; write one "- item" a line`, key)
		return false
	}
	items := reflect.MakeSlice(target.Type(), len(node.Content), len(node.Content))
	itemKey, itemCount := "an item of "+key, 0
	for _, item := range node.Content {
		if target.Type().Elem().Kind() == reflect.String {
			d.checkLineComment(itemKey, item)
		}
		if item.Kind == yaml.ScalarNode && strings.TrimSpace(item.Value) == "" {
			d.addErrorf(item.Line, "%s is empty", itemKey)
		} else if d.decodeNode(itemKey, item, items.Index(itemCount)) {
			itemCount++
		}
	}
	target.Set(items.Slice(0, itemCount))
	return itemCount == len(node.Content)
}

func (d *decoder) decodeMapping(parentKey string, node *yaml.Node, target reflect.Value) bool {
	if node.Kind != yaml.MappingNode {
		d.addErrorf(node.Line, `%s must consist of "key: value" lines`, parentKey)
		return false
	}
	location := Location{File: d.file, Line: node.Line, keyLines: make([]keyLine, 0, len(node.Content)/2)}
	for pair := range slices.Chunk(node.Content, 2) {
		keyNode, valueNode, line := pair[0], pair[1], pair[0].Line
		key, isText := d.decodeText("a key", keyNode)
		if !isText {
			continue
		}
		if slices.ContainsFunc(location.keyLines, func(entry keyLine) bool { return entry.key == key }) {
			d.addErrorf(line, "duplicate key %q (first on line %d)", key, location.findLine(key))
			continue
		}
		location.keyLines = append(location.keyLines, keyLine{key: key, line: line})
		if target.Kind() == reflect.Map {
			d.checkValueComment(keyNode, valueNode)
			if text, isDecoded := d.decodeText(key, valueNode); isDecoded {
				target.SetMapIndex(reflect.ValueOf(key), reflect.ValueOf(locatedText{Location: Location{File: d.file, Line: line}, text: text}))
			}
			continue
		}
		index, isKnown := getFieldIndexes(target.Type())[key]
		if !isKnown {
			d.addErrorf(line, "unknown key %q in %s", key, parentKey)
			continue
		}
		if target.Field(index).Kind() == reflect.String && !slices.Contains(structuralKeys, key) {
			d.checkValueComment(keyNode, valueNode)
		}
		if !d.decodeNode(key, valueNode, target.Field(index)) {
			location.refusedKeys = append(location.refusedKeys, key)
		}
	}
	if target.Kind() == reflect.Struct {
		target.FieldByName("Location").Set(reflect.ValueOf(location))
	}
	return true
}

// locatedText is the value type of a mapping whose keys are free text.
type locatedText struct {
	Location
	text string
}

var fieldIndexesByType sync.Map

// getFieldIndexes maps the yaml tags of structType to field indexes.
func getFieldIndexes(structType reflect.Type) map[string]int {
	if cached, isCached := fieldIndexesByType.Load(structType); isCached {
		return cached.(map[string]int)
	}
	indexes := map[string]int{}
	for index := range structType.NumField() {
		if key := structType.Field(index).Tag.Get("yaml"); key != "" {
			indexes[key] = index
		}
	}
	fieldIndexesByType.Store(structType, indexes)
	return indexes
}
