package publish

import (
	"context"
	"fmt"
	"slices"

	"gangway/api"
	"gangway/internal/catalog"
	"gangway/internal/seed"
)

// addDetachedRecordings reports each item of a published course whose recording stops applying. A
// recording belongs to a text, so an item with a new text falls back to its rendered clip.
func (publishPlan *Plan) addDetachedRecordings(ctx context.Context, course *seed.Course) error {
	recorded, err := publishPlan.target.ListItemAudio(ctx, api.ListItemAudioParams{CourseID: new(course.ID()), Status: new(api.AudioStatusRecorded)})
	if err != nil {
		return err
	}
	for _, item := range catalog.ListSourceItems(course, publishPlan.source.mediaNames) {
		index := slices.IndexFunc(recorded, func(audio api.ItemAudio) bool { return audio.ItemID == item.ID })
		if text := catalog.GetAudioText(item); index >= 0 && recorded[index].Text != text && item.IsRecording == nil {
			detail := fmt.Sprintf("the text changes from %q to %q", recorded[index].Text, text)
			publishPlan.Changes = append(publishPlan.Changes, Change{Action: ActionDetach, Kind: "recording", ID: item.ID, Detail: detail})
		}
	}
	return nil
}
