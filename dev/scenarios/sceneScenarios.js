export const SCENE_SCENARIOS = {};
