export const RECORDS_SCENARIOS = {};
