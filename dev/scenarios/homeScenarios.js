export const HOME_SCENARIOS = {};
