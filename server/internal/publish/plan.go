package publish

import (
	"context"
	"fmt"
	"io/fs"
	"maps"
	"slices"

	"gangway/api"
	"gangway/internal/catalog"
	"gangway/internal/media"
	"gangway/internal/seed"
)

// An upload is small enough to finish within the server's timeout on a slow connection.
const (
	maxUploadBytes     = 2 << 20
	maxUploadFileCount = 250
)

// Actions of a Change.
const (
	ActionAdd    = "add"
	ActionUpdate = "update"
	ActionMove   = "move"
	ActionRetire = "retire"
	ActionDetach = "detach"
)

// Change is one difference between the source and the target.
type Change struct {
	Action string
	// Kind is "course", "lesson", "bank" or "recording".
	Kind string
	ID   string
	// Detail describes the change of a lesson's position or of a recording's text.
	Detail string
}

// Options adjust a Plan.
type Options struct {
	// Prune retires the courses and banks that only the target has. It is optional because a wrong or
	// partial directory would otherwise empty a production server.
	Prune bool
}

// Plan is the work that makes a target match a source.
type Plan struct {
	Changes        []Change
	MediaFileCount int
	MediaBytes     int64
	// UnprunedIDs lists the courses and banks that Options.Prune would retire.
	UnprunedIDs []string
	// UnusedRecordingPaths lists the recordings of the source that match no published text.
	UnusedRecordingPaths []string

	source  *Source
	target  Target
	options Options
	steps   []step
}

type step struct {
	description string
	run         func(context.Context) error
}

// NewPlan compares source with target and changes nothing.
func NewPlan(ctx context.Context, source *Source, target Target, options Options) (*Plan, error) {
	manifest, err := target.GetManifest(ctx)
	if err != nil {
		return nil, err
	}
	publishPlan := &Plan{source: source, target: target, options: options}
	// Media goes first, so that no published lesson ever refers to a missing file.
	if err := publishPlan.addMedia(ctx); err != nil {
		return nil, err
	}
	if err := publishPlan.addCourses(ctx, manifest.Courses); err != nil {
		return nil, err
	}
	publishPlan.addBanks(manifest.Banks)
	publishPlan.UnusedRecordingPaths = seed.ListUnusedRecordings(source.content, source.directory)
	return publishPlan, nil
}

// CountSteps returns how often Apply calls onStepDone.
func (publishPlan *Plan) CountSteps() int {
	return len(publishPlan.steps)
}

// Apply runs the plan. Each step is atomic, so after a failure a new plan continues from there.
func (publishPlan *Plan) Apply(ctx context.Context, onStepDone func()) error {
	for _, step := range publishPlan.steps {
		if err := ctx.Err(); err != nil {
			return err
		}
		if err := step.run(ctx); err != nil {
			return fmt.Errorf("%s: %w", step.description, err)
		}
		onStepDone()
	}
	return nil
}

func (publishPlan *Plan) addStep(description string, run func(context.Context) error) {
	publishPlan.steps = append(publishPlan.steps, step{description: description, run: run})
}

// addMedia asks about the media of unchanged lessons too, which restores a lost media directory.
func (publishPlan *Plan) addMedia(ctx context.Context) error {
	assetPathsByName := map[string]string{}
	for assetPath, name := range publishPlan.source.mediaNames {
		assetPathsByName[name] = assetPath
	}
	missingNames, err := publishPlan.target.ListMissingMedia(ctx, slices.Collect(maps.Keys(assetPathsByName)))
	if err != nil {
		return err
	}
	var batch []string
	var batchBytes int64
	for _, name := range missingNames {
		info, err := fs.Stat(publishPlan.source.directory, assetPathsByName[name])
		if err != nil {
			return err
		}
		if len(batch) == maxUploadFileCount || batchBytes+info.Size() > maxUploadBytes {
			publishPlan.addUpload(batch, batchBytes)
			batch, batchBytes = nil, 0
		}
		batch, batchBytes = append(batch, assetPathsByName[name]), batchBytes+info.Size()
	}
	publishPlan.addUpload(batch, batchBytes)
	return nil
}

func (publishPlan *Plan) addUpload(assetPaths []string, byteCount int64) {
	if len(assetPaths) == 0 {
		return
	}
	publishPlan.MediaFileCount += len(assetPaths)
	publishPlan.MediaBytes += byteCount
	publishPlan.addStep("upload media", func(ctx context.Context) (err error) {
		files := make([]media.File, len(assetPaths))
		for index, assetPath := range assetPaths {
			if files[index], err = publishPlan.source.readMedia(assetPath); err != nil {
				return err
			}
		}
		return publishPlan.target.UploadMedia(ctx, files)
	})
}

func (publishPlan *Plan) addCourses(ctx context.Context, published map[string]api.CourseManifest) error {
	for _, course := range publishPlan.source.content.Courses {
		current, next := published[course.ID()], catalog.ComputeCourseManifest(course, publishPlan.source.mediaNames)
		delete(published, course.ID())
		if !publishPlan.addChange("course", course.ID(), current.SourceHash, next.SourceHash) {
			continue
		}
		for index, lesson := range course.Lessons {
			if publishedIndex := slices.Index(current.LessonOrder, lesson.ID); publishedIndex >= 0 && publishedIndex != index {
				publishPlan.addMove(course, publishedIndex, index, current.Lessons[lesson.ID])
			} else {
				publishPlan.addChange("lesson", lesson.ID, current.Lessons[lesson.ID], next.Lessons[lesson.ID])
			}
			delete(current.Lessons, lesson.ID)
		}
		for _, lessonID := range slices.Sorted(maps.Keys(current.Lessons)) {
			publishPlan.Changes = append(publishPlan.Changes, Change{Action: ActionRetire, Kind: "lesson", ID: lessonID})
		}
		if current.SourceHash != "" {
			if err := publishPlan.addDetachedRecordings(ctx, course); err != nil {
				return err
			}
		}
		publishPlan.addStep("import course "+course.ID(), func(ctx context.Context) error {
			return publishPlan.target.ImportCourse(ctx, course, publishPlan.source.mediaNames)
		})
	}
	publishPlan.addPruning("course", slices.Sorted(maps.Keys(published)), publishPlan.target.RetireCourse)
	return nil
}

// addMove records a lesson's new index. A lesson that was also edited counts as an update.
func (publishPlan *Plan) addMove(course *seed.Course, publishedIndex, index int, publishedHash string) {
	lesson := course.Lessons[index]
	change := Change{Action: ActionMove, Kind: "lesson", ID: lesson.ID, Detail: fmt.Sprintf("position %d to %d", publishedIndex+1, index+1)}
	if catalog.ComputeLessonHash(course, publishedIndex, lesson, publishPlan.source.mediaNames) != publishedHash {
		change.Action = ActionUpdate
	}
	switch wasFree, isFree := course.IsFreeLesson(lesson, publishedIndex), course.IsFreeLesson(lesson, index); {
	case isFree && !wasFree:
		change.Detail += ", now free"
	case wasFree && !isFree:
		change.Detail += ", no longer free"
	}
	publishPlan.Changes = append(publishPlan.Changes, change)
}

func (publishPlan *Plan) addBanks(publishedHashes map[string]string) {
	for _, bank := range publishPlan.source.content.Banks {
		if publishPlan.addChange("bank", bank.ID(), publishedHashes[bank.ID()], catalog.ComputeBankHash(bank, publishPlan.source.mediaNames)) {
			publishPlan.addStep("import bank "+bank.ID(), func(ctx context.Context) error {
				return publishPlan.target.ImportBank(ctx, bank, publishPlan.source.mediaNames)
			})
		}
		delete(publishedHashes, bank.ID())
	}
	publishPlan.addPruning("bank", slices.Sorted(maps.Keys(publishedHashes)), publishPlan.target.DeleteBank)
}

// addChange reports whether the hashes differ. An empty publishedHash means that the target lacks id.
func (publishPlan *Plan) addChange(kind, id, publishedHash, sourceHash string) bool {
	if publishedHash == sourceHash {
		return false
	}
	action := ActionUpdate
	if publishedHash == "" {
		action = ActionAdd
	}
	publishPlan.Changes = append(publishPlan.Changes, Change{Action: action, Kind: kind, ID: id})
	return true
}

func (publishPlan *Plan) addPruning(kind string, ids []string, retire func(ctx context.Context, id string) error) {
	if !publishPlan.options.Prune {
		publishPlan.UnprunedIDs = append(publishPlan.UnprunedIDs, ids...)
		return
	}
	for _, id := range ids {
		publishPlan.Changes = append(publishPlan.Changes, Change{Action: ActionRetire, Kind: kind, ID: id})
		publishPlan.addStep("retire "+kind+" "+id, func(ctx context.Context) error { return retire(ctx, id) })
	}
}
