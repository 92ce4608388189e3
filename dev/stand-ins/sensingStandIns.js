import { useEffect } from 'react';
import { createSwitches } from '../switches.js';

/** `switches.isRunning` is an output: true while the app is subscribed. */
export function createMotionSensorsStandIn() {
  const switches = createSwitches({ isAvailable: true, isRunning: false });
  const listeners = new Set();
  return {
    isAvailable: async () => switches.getValues().isAvailable,
    subscribe(onSample) {
      listeners.add(onSample);
      switches.setValues({ isRunning: true });
      return () => {
        listeners.delete(onSample);
        switches.setValues({ isRunning: listeners.size > 0 });
      };
    },
    emitSample: (sample) => listeners.forEach((onSample) => onSample(sample)),
    switches,
  };
}

/** `switches.isRunning` is an output: true while an active CameraView is mounted. */
export function createCameraStandIn() {
  const switches = createSwitches({
    permissionStatus: 'granted',
    requestResult: 'granted',
    isRunning: false,
  });
  const activeViews = new Set();

  function CameraView({ isActive, onFrame, onError }) {
    useEffect(() => {
      if (!isActive) return undefined;
      const view = { onFrame, onError };
      activeViews.add(view);
      switches.setValues({ isRunning: true });
      return () => {
        activeViews.delete(view);
        switches.setValues({ isRunning: activeViews.size > 0 });
      };
    }, [isActive, onFrame, onError]);
    return null;
  }

  return {
    getPermissionStatus: async () => switches.getValues().permissionStatus,
    /** Like both platforms, prompts only while the status is undetermined. */
    async requestPermission() {
      const { permissionStatus, requestResult } = switches.getValues();
      if (permissionStatus === 'undetermined') switches.setValues({ permissionStatus: requestResult });
      return switches.getValues().permissionStatus;
    },
    CameraView,
    emitFrame: (frame) => activeViews.forEach(({ onFrame }) => onFrame(frame)),
    emitError: (error) => activeViews.forEach(({ onError }) => onError(error)),
    switches,
  };
}

export function createSensingStandIns() {
  return { motionSensors: createMotionSensorsStandIn(), camera: createCameraStandIn() };
}
