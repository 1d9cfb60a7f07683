import audio from "./audio.json";
import certificates from "./certificates.json";
import common from "./common.json";
import courses from "./courses.json";
import downloads from "./downloads.json";
import errors from "./errors.json";
import exam from "./exam.json";
import home from "./home.json";
import interview from "./interview.json";
import lesson from "./lesson.json";
import onboarding from "./onboarding.json";
import paywall from "./paywall.json";
import phrases from "./phrases.json";
import practice from "./practice.json";
import report from "./report.json";
import review from "./review.json";
import settings from "./settings.json";
import studyPlan from "./studyPlan.json";
import support from "./support.json";
import welcome from "./welcome.json";

export default {
	...audio,
	...certificates,
	...common,
	...courses,
	...downloads,
	...errors,
	...exam,
	...home,
	...interview,
	...lesson,
	...onboarding,
	...paywall,
	...phrases,
	...practice,
	...report,
	...review,
	...settings,
	...studyPlan,
	...support,
	...welcome,
};
