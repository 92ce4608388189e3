export const SHARING_SCENARIOS = {};
