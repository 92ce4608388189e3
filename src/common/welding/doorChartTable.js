// Suggested settings for 0.030 in ER70S-6 wire and 75/25 gas. docs/weld-model.md gives their origin.
// A V-groove in sheet has no row, because that joint cannot be prepared.

// prettier-ignore
export const DOOR_CHART_COLUMNS = [
  'thicknessIn', 'volts', 'wireSpeedIpm', 'gasCfh', 'travelSpeedIpm',
  'requiredLegIn', 'rootOpeningIn', 'isWeave', 'isRecommended', 'beadsPerLayer',
];

// prettier-ignore
export const DOOR_CHART_TABLE = {
  bead_on_plate: {
    flat: [
      [0.0239, 15,   100, 20, 21.7, null,   0,      false, true,  [1]],
      [0.0598, 17,   160, 20, 18,   null,   0,      false, true,  [1]],
      [0.125,  19,   290, 25, 14.8, null,   0,      false, true,  [1]],
      [0.1875, 21,   400, 25, 15.5, null,   0,      false, true,  [1]],
      [0.25,   24,   500, 25, 13.7, null,   0,      false, true,  [1]],
      [0.375,  26,   600, 30, 13.7, null,   0,      false, true,  [1]],
      [0.5,    27.5, 660, 30, 13.6, null,   0,      false, true,  [1]],
    ],
    vertical_up: [
      [0.0239, 15,   100, 20, 21.7, null,   0,      false, false, [1]],
      [0.0598, 16.5, 145, 20, 16,   null,   0,      false, false, [1]],
      [0.125,  18,   230, 25, 10.9, null,   0,      false, true,  [1]],
      [0.1875, 18.5, 250, 25, 9,    null,   0,      false, true,  [1]],
      [0.25,   19,   305, 25, 8,    null,   0,      false, true,  [1]],
      [0.375,  19.5, 320, 30, 8,    null,   0,      false, true,  [1]],
      [0.5,    20,   340, 30, 8,    null,   0,      false, true,  [1]],
    ],
  },
  lap: {
    flat: [
      [0.0239, 15,   100, 20, 19.7, 0.0239, 0,      false, true,  [1]],
      [0.0598, 17,   160, 20, 18,   0.0598, 0,      false, true,  [1]],
      [0.125,  19,   290, 25, 16.8, 0.125,  0,      false, true,  [1]],
      [0.1875, 21,   400, 25, 12.2, 0.1875, 0,      false, true,  [1]],
      [0.25,   24,   500, 25, 15.3, 0.1875, 0,      false, true,  [1]],
      [0.375,  26,   600, 30, 10.3, 0.25,   0,      false, true,  [1]],
      [0.5,    27.5, 660, 30, 11.3, 0.25,   0,      false, true,  [1]],
    ],
    vertical_up: [
      [0.0239, 15,   100, 20, 19.7, 0.0239, 0,      false, false, [1]],
      [0.0598, 16.5, 145, 20, 16,   0.0598, 0,      false, false, [1]],
      [0.125,  18,   230, 25, 11.9, 0.125,  0,      false, true,  [1]],
      [0.1875, 18.5, 250, 25, 6.9,  0.1875, 0,      true,  true,  [1]],
      [0.25,   19,   305, 25, 8.5,  0.1875, 0,      false, true,  [1]],
      [0.375,  19.5, 320, 30, 5,    0.25,   0,      true,  true,  [1]],
      [0.5,    20,   340, 30, 5.3,  0.25,   0,      true,  true,  [1]],
    ],
  },
  t_joint: {
    flat: [
      [0.0239, 15,   100, 20, 19.7, 0.0625, 0,      false, true,  [1]],
      [0.0598, 17,   160, 20, 18,   0.0938, 0,      false, true,  [1]],
      [0.125,  19,   290, 25, 16.8, 0.125,  0,      false, true,  [1]],
      [0.1875, 21,   400, 25, 12.2, 0.1875, 0,      false, true,  [1]],
      [0.25,   24,   500, 25, 8.6,  0.25,   0,      false, true,  [1]],
      [0.375,  26,   600, 30, 17.7, 0.3125, 0,      false, true,  [1, 2]],
      [0.5,    27.5, 660, 30, 15.1, 0.375,  0,      false, true,  [1, 2]],
    ],
    vertical_up: [
      [0.0239, 15,   100, 20, 19.7, 0.0625, 0,      false, false, [1]],
      [0.0598, 16.5, 145, 20, 16,   0.0938, 0,      false, false, [1]],
      [0.125,  18,   230, 25, 11.9, 0.125,  0,      false, true,  [1]],
      [0.1875, 18.5, 250, 25, 6.9,  0.1875, 0,      true,  true,  [1]],
      [0.25,   19,   305, 25, 4.8,  0.25,   0,      true,  true,  [1]],
      [0.375,  19.5, 320, 30, 6.4,  0.3125, 0,      true,  true,  [1, 1]],
      [0.5,    20,   340, 30, 7.1,  0.375,  0,      true,  true,  [1, 2]],
    ],
  },
  v_groove: {
    flat: [
      [0.125,  19,   290, 25, 10.6, null,   0.125,  false, false, [1, 1]],
      [0.1875, 21,   400, 25, 11.6, null,   0.1875, false, true,  [1, 2]],
      [0.25,   24,   500, 25, 8.9,  null,   0.25,   false, true,  [1, 2]],
      [0.375,  26,   600, 30, 11.2, null,   0.25,   false, true,  [1, 2, 2]],
      [0.5,    27.5, 660, 30, 11.8, null,   0.25,   false, true,  [1, 1, 2, 3]],
    ],
    vertical_up: [
      [0.125,  18,   230, 25, 8.4,  null,   0.125,  false, false, [1, 1]],
      [0.1875, 18.5, 250, 25, 4.9,  null,   0.1875, true,  true,  [1, 1]],
      [0.25,   19,   305, 25, 5.5,  null,   0.25,   true,  true,  [1, 1, 1]],
      [0.375,  19.5, 320, 30, 4.8,  null,   0.25,   true,  true,  [1, 1, 1, 1]],
      [0.5,    20,   340, 30, 4.4,  null,   0.25,   true,  true,  [1, 1, 1, 2]],
    ],
  },
};
