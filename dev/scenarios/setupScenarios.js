export const SETUP_SCENARIOS = {};
