import { createCamera } from './sensing/camera.js';
import { createMotionSensors } from './sensing/motionSensors.js';

export function createSensingServices() {
  const motionSensors = createMotionSensors();
  return { motionSensors, camera: createCamera({ getSensorTimeS: motionSensors.getLatestTimeS }) };
}
