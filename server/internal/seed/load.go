package seed

import (
	"errors"
	"io/fs"
	"path"
	"regexp"
	"runtime"
	"slices"
	"strings"
	"sync"

	"golang.org/x/sync/errgroup"
)

const (
	publishedExtension = ".yaml"
	draftExtension     = ".draft.yaml"
)

var emptyLessonListPattern = regexp.MustCompile(`(?m)^lessons:\s*\[\s*\]`)

// Load reads the published content of directory: the lessons that a course.yaml lists, and the banks
// and collections that are not drafts. Files that cannot be parsed are reported and left out of the result.
func Load(directory fs.FS) (*Content, ErrorList) {
	return loadDirectory(directory, false)
}

// LoadWithDrafts is Load with unlisted lessons and *.draft.yaml files included.
func LoadWithDrafts(directory fs.FS) (*Content, ErrorList) {
	return loadDirectory(directory, true)
}

// LoadCourse reads one course and the lessons that it lists. The error is an ErrorList.
func LoadCourse(files Files, language, name string) (*Course, error) {
	l := newLoader(files, language)
	course := &Course{Language: language, Name: name}
	if l.decode(CoursePath(language, name), course) {
		l.report(checkCourseStructure(course))
		l.loadLessons(course, nil)
	}
	return course, l.errs.Err()
}

// LoadCollection reads the published files of one collection. The error is an ErrorList.
func LoadCollection(files Files, language string, collection CollectionType) (*Course, error) {
	l := newLoader(files, language)
	course := l.loadCollection(collection, []string{publishedExtension})
	return course, l.errs.Err()
}

// LoadBank reads one published bank. The error is an ErrorList.
func LoadBank(files Files, key BankKey) (*Bank, error) {
	l := newLoader(files, key.Language)
	bank := l.loadBank(key, key.Path())
	return bank, l.errs.Err()
}

func loadDirectory(directory fs.FS, includeDrafts bool) (*Content, ErrorList) {
	content := &Content{}
	if _, err := fs.ReadDir(directory, "."); err != nil {
		return content, ErrorList{newReadError(".", err)}
	}
	extensions := []string{publishedExtension}
	if includeDrafts {
		extensions = append(extensions, draftExtension)
	}
	files := newDirectoryFiles(directory)
	var errs ErrorList
	for _, language := range Languages {
		l := newLoader(files, language)
		content.Courses = append(content.Courses, l.loadCourses(directory, includeDrafts)...)
		content.Courses = append(content.Courses, l.loadCollections(extensions)...)
		for _, extension := range extensions {
			content.Banks = append(content.Banks, l.loadBanks(extension)...)
		}
		errs = append(errs, l.errs...)
	}
	return content, errs
}

// loader reads the files of one language. Its methods are safe for concurrent use.
type loader struct {
	files    Files
	language string
	clips    clipFactory

	mutex sync.Mutex
	errs  ErrorList
}

func newLoader(files Files, language string) *loader {
	l := &loader{files: files, language: language}
	forms := map[string]locatedText{}
	l.decodeOptionalFile(PronunciationPath(language), &forms)
	lexicon, errs := newLexicon(language, forms)
	l.clips = clipFactory{lexicon: lexicon, files: files}
	l.report(errs)
	return l
}

func (l *loader) report(errs ErrorList) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	l.errs = append(l.errs, errs...)
}

// decode reports whether file was parsed, so that the rules can be applied to target.
func (l *loader) decode(file string, target any) bool {
	return l.decodeReferencedFile(Location{File: file, Line: 1}, file, target)
}

// decodeOptionalFile is decode that does not report a missing file.
func (l *loader) decodeOptionalFile(file string, target any) bool {
	_, err := l.files.ReadFile(file)
	return !errors.Is(err, fs.ErrNotExist) && l.decode(file, target)
}

// decodeReferencedFile is decode that reports a missing file at reference.
func (l *loader) decodeReferencedFile(reference Location, file string, target any) bool {
	data, err := l.files.ReadFile(file)
	if errors.Is(err, fs.ErrNotExist) {
		l.report(ErrorList{{File: reference.File, Line: reference.Line, Message: file + " does not exist"}})
		return false
	}
	if err != nil {
		l.report(ErrorList{newReadError(file, err)})
		return false
	}
	isParsed, errs := decodeFile(file, data, target)
	l.report(errs)
	return isParsed
}

func newReadError(file string, err error) Error {
	if pathError, isPathError := errors.AsType[*fs.PathError](err); isPathError {
		err = pathError.Err
	}
	return Error{File: file, Line: 1, Message: "cannot read: " + err.Error()}
}

// listDirectory treats a missing directory as an empty one.
func (l *loader) listDirectory(directory fs.FS, name string) []fs.DirEntry {
	entries, err := fs.ReadDir(directory, name)
	if err != nil && !errors.Is(err, fs.ErrNotExist) {
		l.report(ErrorList{newReadError(name, err)})
	}
	return entries
}

func (l *loader) loadCourses(directory fs.FS, includeDrafts bool) []*Course {
	return loadInParallel(l.listDirectory(directory, l.language), func(entry fs.DirEntry) *Course {
		file := CoursePath(l.language, entry.Name())
		if !entry.IsDir() || entry.Name() == phrasebookDirectory || !includeDrafts && l.isUnpublishedCourse(file) {
			return nil
		}
		course := &Course{Location: Location{File: file}, Language: l.language, Name: entry.Name()}
		if l.decode(file, course) {
			l.report(checkCourseStructure(course))
		}
		var drafts []LessonEntry
		if includeDrafts {
			drafts = l.listDrafts(directory, course)
		}
		l.loadLessons(course, drafts)
		return course
	})
}

// isUnpublishedCourse reports whether file is absent or says "lessons: []", even if it is not valid
// YAML. Any other broken file counts as published, so that it is reported instead of dropped.
func (l *loader) isUnpublishedCourse(file string) bool {
	data, err := l.files.ReadFile(file)
	return errors.Is(err, fs.ErrNotExist) || emptyLessonListPattern.Match(data)
}

func (l *loader) listDrafts(directory fs.FS, course *Course) []LessonEntry {
	var drafts []LessonEntry
	for _, entry := range l.listDirectory(directory, path.Join(l.language, course.Name, "lessons")) {
		if name, isYAML := strings.CutSuffix(entry.Name(), ".yaml"); isYAML && !containsLesson(course.LessonEntries, name) {
			location := Location{File: LessonPath(l.language, course.Name, name), Line: 1}
			drafts = append(drafts, LessonEntry{Location: location, Name: name})
		}
	}
	return drafts
}

func (l *loader) loadLessons(course *Course, drafts []LessonEntry) {
	// checkCourseStructure has reported the invalid names, which must not become paths.
	listed := slices.DeleteFunc(slices.Clone(course.LessonEntries), func(entry LessonEntry) bool { return !isValidName(entry.Name) })
	course.Lessons = loadInParallel(slices.Concat(listed, drafts), func(entry LessonEntry) *Lesson {
		lesson := &Lesson{ID: course.ID() + "-" + entry.Name, IsDraft: containsLesson(drafts, entry.Name)}
		if !l.decodeReferencedFile(entry.Location, LessonPath(l.language, course.Name, entry.Name), lesson) {
			return nil
		}
		l.report(checkLessonStructure(l.language, lesson))
		lesson.assignClips(l.clips)
		return lesson
	})
}

func (l *loader) loadBanks(extension string) []*Bank {
	return loadInParallel(ListBankKeys(l.language), func(key BankKey) *Bank {
		return l.loadBank(key, strings.TrimSuffix(key.Path(), publishedExtension)+extension)
	})
}

func (l *loader) loadBank(key BankKey, file string) *Bank {
	bank := &Bank{BankKey: key, IsDraft: file != key.Path()}
	if !l.decodeOptionalFile(file, bank) {
		return nil
	}
	l.report(checkBankStructure(bank))
	bank.assignClips(l.clips)
	return bank
}

// loadInParallel returns the non-nil results of load in the order of inputs.
func loadInParallel[Input, Result any](inputs []Input, load func(Input) *Result) []*Result {
	results := make([]*Result, len(inputs))
	var group errgroup.Group
	group.SetLimit(runtime.GOMAXPROCS(0))
	for index, input := range inputs {
		group.Go(func() error {
			results[index] = load(input)
			return nil
		})
	}
	_ = group.Wait() // No task returns an error.
	return slices.DeleteFunc(results, func(result *Result) bool { return result == nil })
}
