export const FIRST_LAUNCH_SCENARIOS = {};
