import { useEffect, useState } from 'react';
import { useServices } from './useServices.js';

/** Returns whether the phone has a gyroscope and an accelerometer. It is true until the check says no. */
export function useHasMotionSensors() {
  const { motionSensors } = useServices();
  const [isAvailable, setIsAvailable] = useState(true);
  useEffect(() => {
    motionSensors.isAvailable().then(setIsAvailable);
  }, [motionSensors]);
  return isAvailable;
}
