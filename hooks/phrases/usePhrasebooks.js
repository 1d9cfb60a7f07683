import { useMemo } from "react";
import { listCollectionLessons } from "../../src/domain/collections";
import { useAppStore } from "../app/useAppContext";
import { useUser } from "../app/useUser";
import { useAccess } from "../courses/useAccess";
import { useCourses } from "../courses/useCourses";

/** Returns the phrasebooks that the learner may open: that of their position, then the common one. */
export function usePhrasebooks() {
	const { canPlay } = useAccess();
	const { courses } = useCourses();
	const lessonIndex = useAppStore("lessons", (state) => state.index);
	const ownPhrasebooks = listCollectionLessons(courses ?? [], "phrasebook", useUser());
	const phrasebooks = ownPhrasebooks
		.filter(({ lesson, course }) => canPlay(lesson, course))
		.map(({ lesson }) => lesson);

	const positionId = phrasebooks.find(({ position }) => position)?.id;
	const commonId = phrasebooks.find(({ position }) => !position)?.id;
	const phrasebookIds = useMemo(
		() => [positionId, commonId].filter(Boolean),
		[positionId, commonId],
	);

	return {
		phrasebooks,
		phrasebookIds,
		positionId,
		isPositionLocked: phrasebooks.length < ownPhrasebooks.length,
		isTextMissing: !courses || phrasebookIds.some((id) => !lessonIndex[id]),
	};
}
