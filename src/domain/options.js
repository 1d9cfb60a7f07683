export const STUDY_LANGS = ["en", "de"];
export const EXPLAIN_LANGS = ["tr", "en"];
export const TRACKS = ["ocean", "river", "hotel"];
export const POSITIONS = ["restaurant", "bar", "galley", "reception", "cabin"];
export const PAID_TIERS = ["premium", "gold"];
export const GOALS = ["interview", "joining", "general"];
