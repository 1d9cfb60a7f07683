package seed

import (
	"fmt"
	"io/fs"
	"strings"
)

// Image names a picture as "<set>:<name>". The empty Image is no picture.
type Image string

// Path returns the path of the rendered picture within the content directory, or "" for no picture.
func (image Image) Path() string {
	if image == "" {
		return ""
	}
	return "pictures/" + strings.Replace(string(image), ":", "/", 1) + ".webp"
}

// Asset is a seed file's reference to either a Clip or an Image.
type Asset struct {
	Location
	// Path is the path of the media file within the content directory.
	Path  string
	Clip  Clip
	Image Image
}

type assetList []Asset

func (list *assetList) addClip(location Location, clip Clip) {
	if clip.Path() != "" {
		*list = append(*list, Asset{Location: location, Path: clip.Path(), Clip: clip})
	}
}

func (list *assetList) addImage(location Location, image Image) {
	if image != "" {
		*list = append(*list, Asset{Location: location, Path: image.Path(), Image: image})
	}
}

// ListAssets returns the lesson's media references.
func (lesson *Lesson) ListAssets() []Asset {
	var assets assetList
	for _, word := range lesson.Words {
		assets.addClip(word.Location, word.Clip)
		assets.addImage(word.Location, word.Image)
	}
	for _, sentence := range lesson.Sentences {
		assets.addClip(sentence.Location, sentence.Clip)
	}
	for _, exercise := range lesson.Exercises {
		assets.addClip(exercise.Location, exercise.Clip)
	}
	for _, situation := range lesson.Situations {
		assets.addImage(situation.Location, situation.Image)
	}
	for _, phrase := range lesson.listPhrases() {
		assets.addClip(phrase.Location, phrase.Clip)
	}
	if question := lesson.InterviewQuestion; question != nil {
		assets.addClip(question.Location, question.Clip)
		assets.addClip(question.ModelAnswer.Location, question.ModelAnswer.Clip)
		assets.addClip(question.FollowUp.Location, question.FollowUp.Clip)
	}
	return assets
}

// ListAssets returns the media references of the course and of its published lessons.
func (course *Course) ListAssets() []Asset {
	var assets assetList
	if len(course.LessonEntries) > 0 {
		assets.addImage(course.Location, course.Image)
	}
	for _, lesson := range course.Lessons {
		if !lesson.IsDraft {
			assets = append(assets, lesson.ListAssets()...)
		}
	}
	return assets
}

// ListAssets returns the bank's media references.
func (bank *Bank) ListAssets() []Asset {
	var assets assetList
	for _, question := range bank.Questions {
		assets.addClip(question.Location, question.Clip)
	}
	return assets
}

// ListAssets returns the media references of everything published. Several may share a Path.
func (content *Content) ListAssets() []Asset {
	var assets []Asset
	for _, course := range content.Courses {
		assets = append(assets, course.ListAssets()...)
	}
	for _, bank := range content.Banks {
		if !bank.IsDraft {
			assets = append(assets, bank.ListAssets()...)
		}
	}
	return assets
}

// CheckAssets reports each published media reference whose file is not in directory.
func CheckAssets(content *Content, directory fs.FS) ErrorList {
	var errs ErrorList
	for _, asset := range content.ListAssets() {
		if info, err := fs.Stat(directory, asset.Path); err == nil && info.Size() > 0 {
			continue
		}
		remedy := `run "content render-audio"`
		if asset.Image != "" {
			remedy = fmt.Sprintf(`check that %s exists and run "node scripts/renderPictures.mjs"`, asset.Image)
		}
		errs.addf(asset.Location, "", "missing media file %s; %s", asset.Path, remedy)
	}
	return errs
}
