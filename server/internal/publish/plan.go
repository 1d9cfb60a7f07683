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
)

// Change is one difference between the source and the target.
type Change struct {
	Action string
	// Kind is "course", "lesson" or "bank".
	Kind string
	ID   string
	// Detail describes the change of a lesson's position, if any.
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
	plan := &Plan{source: source, target: target, options: options}
	// Media goes first, so that no published lesson ever refers to a missing file.
	if err := plan.addMedia(ctx); err != nil {
		return nil, err
	}
	plan.addCourses(manifest.Courses)
	plan.addBanks(manifest.Banks)
	return plan, nil
}

// CountSteps returns how often Apply calls onStepDone.
func (plan *Plan) CountSteps() int {
	return len(plan.steps)
}

// Apply runs the plan. Each step is atomic, so after a failure a new plan continues from there.
func (plan *Plan) Apply(ctx context.Context, onStepDone func()) error {
	for _, step := range plan.steps {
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

func (plan *Plan) addStep(description string, run func(context.Context) error) {
	plan.steps = append(plan.steps, step{description: description, run: run})
}

// addMedia asks about the media of unchanged lessons too, which restores a lost media directory.
func (plan *Plan) addMedia(ctx context.Context) error {
	assetPathsByName := map[string]string{}
	for assetPath, name := range plan.source.mediaNames {
		assetPathsByName[name] = assetPath
	}
	missingNames, err := plan.target.ListMissingMedia(ctx, slices.Collect(maps.Keys(assetPathsByName)))
	if err != nil {
		return err
	}
	var batch []string
	var batchBytes int64
	for _, name := range missingNames {
		info, err := fs.Stat(plan.source.directory, assetPathsByName[name])
		if err != nil {
			return err
		}
		if len(batch) == maxUploadFileCount || batchBytes+info.Size() > maxUploadBytes {
			plan.addUpload(batch, batchBytes)
			batch, batchBytes = nil, 0
		}
		batch, batchBytes = append(batch, assetPathsByName[name]), batchBytes+info.Size()
	}
	plan.addUpload(batch, batchBytes)
	return nil
}

func (plan *Plan) addUpload(assetPaths []string, byteCount int64) {
	if len(assetPaths) == 0 {
		return
	}
	plan.MediaFileCount += len(assetPaths)
	plan.MediaBytes += byteCount
	plan.addStep("upload media", func(ctx context.Context) (err error) {
		files := make([]media.File, len(assetPaths))
		for index, assetPath := range assetPaths {
			if files[index], err = plan.source.readMedia(assetPath); err != nil {
				return err
			}
		}
		return plan.target.UploadMedia(ctx, files)
	})
}

func (plan *Plan) addCourses(published map[string]api.CourseManifest) {
	for _, course := range plan.source.content.Courses {
		current, next := published[course.ID()], catalog.ComputeCourseManifest(course, plan.source.mediaNames)
		delete(published, course.ID())
		if !plan.addChange("course", course.ID(), current.SourceHash, next.SourceHash) {
			continue
		}
		for index, lesson := range course.Lessons {
			if publishedIndex := slices.Index(current.LessonOrder, lesson.ID); publishedIndex >= 0 && publishedIndex != index {
				plan.addMove(course, publishedIndex, index, current.Lessons[lesson.ID])
			} else {
				plan.addChange("lesson", lesson.ID, current.Lessons[lesson.ID], next.Lessons[lesson.ID])
			}
			delete(current.Lessons, lesson.ID)
		}
		for _, lessonID := range slices.Sorted(maps.Keys(current.Lessons)) {
			plan.Changes = append(plan.Changes, Change{Action: ActionRetire, Kind: "lesson", ID: lessonID})
		}
		plan.addStep("import course "+course.ID(), func(ctx context.Context) error {
			return plan.target.ImportCourse(ctx, course, plan.source.mediaNames)
		})
	}
	plan.addPruning("course", slices.Sorted(maps.Keys(published)), plan.target.RetireCourse)
}

// addMove records a lesson's new index. A lesson that was also edited counts as an update.
func (plan *Plan) addMove(course *seed.Course, publishedIndex, index int, publishedHash string) {
	lesson := course.Lessons[index]
	change := Change{Action: ActionMove, Kind: "lesson", ID: lesson.ID, Detail: fmt.Sprintf("position %d to %d", publishedIndex+1, index+1)}
	if catalog.ComputeLessonHash(course, publishedIndex, lesson, plan.source.mediaNames) != publishedHash {
		change.Action = ActionUpdate
	}
	switch wasFree, isFree := course.IsFreeLesson(lesson, publishedIndex), course.IsFreeLesson(lesson, index); {
	case isFree && !wasFree:
		change.Detail += ", now free"
	case wasFree && !isFree:
		change.Detail += ", no longer free"
	}
	plan.Changes = append(plan.Changes, change)
}

func (plan *Plan) addBanks(publishedHashes map[string]string) {
	for _, bank := range plan.source.content.Banks {
		if plan.addChange("bank", bank.ID(), publishedHashes[bank.ID()], catalog.ComputeBankHash(bank, plan.source.mediaNames)) {
			plan.addStep("import bank "+bank.ID(), func(ctx context.Context) error {
				return plan.target.ImportBank(ctx, bank, plan.source.mediaNames)
			})
		}
		delete(publishedHashes, bank.ID())
	}
	plan.addPruning("bank", slices.Sorted(maps.Keys(publishedHashes)), plan.target.DeleteBank)
}

// addChange reports whether the hashes differ. An empty publishedHash means that the target lacks id.
func (plan *Plan) addChange(kind, id, publishedHash, sourceHash string) bool {
	if publishedHash == sourceHash {
		return false
	}
	action := ActionUpdate
	if publishedHash == "" {
		action = ActionAdd
	}
	plan.Changes = append(plan.Changes, Change{Action: action, Kind: kind, ID: id})
	return true
}

func (plan *Plan) addPruning(kind string, ids []string, retire func(ctx context.Context, id string) error) {
	if !plan.options.Prune {
		plan.UnprunedIDs = append(plan.UnprunedIDs, ids...)
		return
	}
	for _, id := range ids {
		plan.Changes = append(plan.Changes, Change{Action: ActionRetire, Kind: kind, ID: id})
		plan.addStep("retire "+kind+" "+id, func(ctx context.Context) error { return retire(ctx, id) })
	}
}
