/** True when the weld runs on the gyroscope alone. `cameraStatus` comes from useTracker. */
export function isCameraOff(cameraStatus) {
  return cameraStatus === 'denied' || cameraStatus === 'error';
}
