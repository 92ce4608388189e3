export const INSPECTION_SCENARIOS = {};
