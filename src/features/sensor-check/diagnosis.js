/** The lowest value of each report field at which tracking works well. */
export const SENSOR_CHECKS = {
  sampleRateHz: { label: 'Sample rate', unit: 'Hz', minValue: 50 },
  frameRateHz: { label: 'Frame rate', unit: 'fps', minValue: 20 },
  featureCount: { label: 'Tracked points', unit: '', minValue: 16 },
};

const DIAGNOSES = {
  starting: {
    tone: 'info',
    title: 'Starting the sensors',
    message: 'Hold the phone level over a bench or table.',
  },
  denied: {
    tone: 'info',
    icon: 'camera-off-outline',
    title: 'The camera is off',
    message: 'Angles are measured. Speed, stickout and aim will be estimated.',
  },
  error: {
    tone: 'error',
    title: "The camera isn't working",
    message: 'Close any other app that uses it. Until then you can weld on the gyro.',
  },
  sampleRateHz: {
    tone: 'warning',
    title: 'The motion sensors are slow',
    message: 'Turn off battery saver and close other apps.',
  },
  frameRateHz: {
    tone: 'warning',
    title: 'The camera is slow',
    message: 'Add light and turn off battery saver.',
  },
  featureCount: {
    tone: 'warning',
    title: 'Too little detail in view',
    message: 'Aim at wood grain or a printed page, in good light.',
  },
  passing: { tone: 'success', title: 'Ready to weld', message: 'The gyro and the camera are both tracking.' },
};

/** Returns the Notice props for the first thing that the user should fix. */
export function getDiagnosis(report, cameraStatus) {
  if (cameraStatus !== 'on') return DIAGNOSES[cameraStatus];
  if (!report) return DIAGNOSES.starting;
  const failingField = Object.keys(SENSOR_CHECKS).find(
    (field) => report[field] < SENSOR_CHECKS[field].minValue,
  );
  return DIAGNOSES[failingField ?? 'passing'];
}
