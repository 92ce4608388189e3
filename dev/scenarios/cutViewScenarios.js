export const CUT_VIEW_SCENARIOS = {};
