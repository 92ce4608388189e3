export const SENSOR_CHECK_SCENARIOS = {};
