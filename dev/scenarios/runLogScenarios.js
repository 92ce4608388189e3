export const RUN_LOG_SCENARIOS = {};
