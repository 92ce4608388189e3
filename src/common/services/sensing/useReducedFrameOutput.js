import { useMemo } from 'react';
import { Platform } from 'react-native';
import { CommonResolutions, useFrameOutput } from 'react-native-vision-camera';
import { createSynchronizable, scheduleOnRN } from 'react-native-worklets';
import { createFrameClock } from './frameClock.js';
import { reduceFrame } from './frameReduction.js';

/** Returns the camera thread's callback. It drops frames while the JavaScript thread still holds one. */
function createFrameWorklet({ onFrame, onError, getSensorTimeS }) {
  const frameClock = createFrameClock(Platform.OS);
  const isFramePending = createSynchronizable(false);

  function deliverFrame({ pixels, focalLengthPx, timestamp }) {
    try {
      const timeS = frameClock.convertTimestamp(timestamp, getSensorTimeS());
      if (timeS !== null) onFrame({ pixels, timeS, focalLengthPx });
    } finally {
      isFramePending.setBlocking(false);
    }
  }

  function deliverError(message) {
    isFramePending.setBlocking(false);
    onError(new Error(message));
  }

  return (frame) => {
    'worklet';
    try {
      if (isFramePending.getBlocking()) return;
      isFramePending.setBlocking(true);
      scheduleOnRN(deliverFrame, reduceFrame(frame));
    } catch (error) {
      scheduleOnRN(deliverError, String(error));
    } finally {
      frame.dispose();
    }
  };
}

/** Dropping frames is intended, and the library's default handler logs a warning for each. */
function ignoreDroppedFrame() {}

/** Returns a vision-camera output that sends CameraFrames to `onFrame` while `isActive`. */
export function useReducedFrameOutput({ isActive, onFrame, onError, getSensorTimeS }) {
  const frameWorklet = useMemo(
    () => (isActive ? createFrameWorklet({ onFrame, onError, getSensorTimeS }) : undefined),
    [isActive, onFrame, onError, getSensorTimeS],
  );
  return useFrameOutput({
    targetResolution: CommonResolutions.VGA_4_3,
    pixelFormat: 'yuv',
    enableCameraMatrixDelivery: true,
    onFrame: frameWorklet,
    onFrameDropped: ignoreDroppedFrame,
  });
}
