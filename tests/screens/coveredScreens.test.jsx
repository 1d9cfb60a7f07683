import { listExercises } from "../../src/domain/lessonItems";
import { expectLabel, launchApp, openCourse, pressButton } from "../support/appDriver";
import { createLearner } from "../support/fakeDevice";
import { playExercises } from "../support/lessonDriver";
import { renderedScreenNames } from "../support/screenProfiler";
import { setUpServer } from "../support/testServer";

jest.mock("../../components/screens/HomeScreen", () => mockProfiledScreen("HomeScreen"));
jest.mock("../../components/screens/CoursesScreen", () => mockProfiledScreen("CoursesScreen"));
jest.mock("../../components/screens/CourseScreen", () => mockProfiledScreen("CourseScreen"));
jest.mock("../../components/screens/LessonScreen", () => mockProfiledScreen("LessonScreen"));

function mockProfiledScreen(name) {
	return jest.requireActual("../support/screenProfiler").profileScreen(name);
}

const server = setUpServer();

/** Opens a lesson over Home, Courses and its course, and answers its first exercise. */
async function startExercises() {
	const { account, device } = await createLearner(server);
	const [firstExercise, ...laterExercises] = listExercises(
		await account.getLesson("en-restaurant-lesson-1"),
	);
	launchApp(device);
	await openCourse(/restaurant/i);
	await pressButton("Go to lesson 1");
	await pressButton("Lesson options");
	await pressButton(/^Go to the exercises/);
	await playExercises([firstExercise]);
	return laterExercises;
}

it("renders no covered screen for an answer", async () => {
	const [exercise] = await startExercises();
	renderedScreenNames.clear();
	await playExercises([exercise]);
	expect([...renderedScreenNames]).toEqual(["LessonScreen"]);
});

it("shows the progress on a screen once it is uncovered", async () => {
	await playExercises(await startExercises());
	await pressButton("Close");
	await pressButton("Done");
	await expectLabel(/^Lesson 1, done/);
});
