export const WELD_SCENARIOS = {};
