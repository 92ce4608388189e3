// Every choice on the Setup screen. Object keys are the stored identifiers.

export const JOINTS = {
  bead_on_plate: { label: 'Bead on plate', shortLabel: 'Plate', isFillet: false, maxPassCount: 1 },
  lap: { label: 'Lap joint', shortLabel: 'Lap', isFillet: true, maxPassCount: 1 },
  t_joint: { label: 'T-joint', shortLabel: 'T-joint', isFillet: true, maxPassCount: 8 },
  v_groove: { label: 'Backed V-groove', shortLabel: 'V-groove', isFillet: false, maxPassCount: 8 },
};

export const POSITIONS = {
  flat: { label: 'Flat' },
  vertical_up: { label: 'Vertical up' },
};

/** 24 ga, 16 ga, then 1/8 to 1/2 in. */
export const THICKNESSES_IN = [0.0239, 0.0598, 0.125, 0.1875, 0.25, 0.375, 0.5];

export const JUDGES = {
  aws: { label: 'AWS D1.1 style', shortLabel: 'AWS', description: 'Limits modeled on AWS D1.1' },
  iso_c: {
    label: 'ISO 5817 C style',
    shortLabel: 'ISO C',
    description: 'Limits modeled on ISO 5817 level C',
  },
  shop: { label: 'Shop rules', shortLabel: 'Shop', description: 'Easier limits for everyday shop work' },
};

export const DIFFICULTIES = {
  easy: { label: 'Easy', description: 'Steadies your hand the most', initialSensitivity: 0.7 },
  normal: { label: 'Normal', description: 'Takes the edge off small shakes', initialSensitivity: 0.85 },
  hard: { label: 'Hard', description: 'The tip follows every move you make', initialSensitivity: 1 },
};

export const SENSITIVITY_RANGE = { min: 0.5, max: 2, step: 0.05 };

export const HANDS = {
  left: { label: 'Left' },
  right: { label: 'Right' },
};

export const NECK_BENDS_DEG = [30, 40];
export const NECK_LENGTHS_IN = [3, 4, 5];

export const MACHINE_RANGES = {
  volts: { min: 14, max: 30, step: 0.5 },
  wireSpeedIpm: { min: 100, max: 700, step: 5 },
  gasCfh: { min: 10, max: 50, step: 1 },
  shade: { min: 9, max: 13, step: 1 },
};
