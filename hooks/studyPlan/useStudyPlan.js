import { computeStudyPlan } from "../../src/domain/studyPlan";
import { useAccess } from "../courses/useAccess";
import { usePathContext } from "./usePathContext";

/** @returns {import("../../src/domain/studyPlan").StudyPlan} */
export function useStudyPlan() {
	const { canPlay } = useAccess();
	return computeStudyPlan({ ...usePathContext(), canPlay });
}
