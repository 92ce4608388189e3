import { memo, useEffect, useRef, useState } from 'react';
import { Camera, useCameraDevice, VisionCamera } from 'react-native-vision-camera';
import { useReducedFrameOutput } from './useReducedFrameOutput.js';

const PERMISSION_STATUSES = {
  authorized: 'granted',
  'not-determined': 'undetermined',
  denied: 'denied',
  restricted: 'denied',
};

/** In order of priority. Stabilization would cancel the motion that the tracker measures. */
const CONSTRAINTS = [{ videoStabilizationMode: 'off' }, { previewStabilizationMode: 'off' }, { fps: 30 }];

const FOCUS_LOCK_OPTIONS = { modes: ['AF'], adaptiveness: 'locked', autoResetAfter: null };

/** Refocusing changes the picture's scale, which would read as a change of stickout. */
async function setFocusLock(controller, isLocked) {
  if (!controller?.device.supportsFocusMetering) return;
  if (isLocked) {
    await controller.focusTo(VisionCamera.createNormalizedMeteringPoint(0.5, 0.5), FOCUS_LOCK_OPTIONS);
  } else {
    await controller.resetFocus();
  }
}

/** Returns the Camera props that apply `isFocusLocked` whenever the picture is running. */
function useFocusLock(isFocusLocked) {
  const ref = useRef(null);
  const [isPreviewRunning, setIsPreviewRunning] = useState(false);
  useEffect(() => {
    if (!isPreviewRunning) return;
    // Tracking still works with automatic focus, so a failure is not a camera error.
    setFocusLock(ref.current?.controller, isFocusLocked).catch((error) =>
      console.warn(`Setting the focus lock to ${isFocusLocked} failed: ${error.message}`),
    );
  }, [isFocusLocked, isPreviewRunning]);
  return {
    ref,
    onPreviewStarted: () => setIsPreviewRunning(true),
    onPreviewStopped: () => setIsPreviewRunning(false),
  };
}

/** @param {{ getSensorTimeS: () => number | null }} options Gives the newest IMU sample's time. */
export function createCamera({ getSensorTimeS }) {
  /** `onFrame` and `onError` must keep their identity: a change restarts the frame worklet. */
  function CameraView({ isActive, isFocusLocked, onFrame, onError, style }) {
    // The default rear camera is the main wide lens on both platforms.
    const device = useCameraDevice('back');
    const frameOutput = useReducedFrameOutput({ isActive, onFrame, onError, getSensorTimeS });
    const focusProps = useFocusLock(isFocusLocked);
    if (!device) return null;
    return (
      <Camera
        {...focusProps}
        device={device}
        isActive={isActive}
        outputs={[frameOutput]}
        // The frames' 4:3 format takes priority over the preview's, which would be the screen's.
        constraints={[...CONSTRAINTS, { resolutionBias: frameOutput }]}
        orientationSource="interface"
        // Android's default SurfaceView cannot be clipped or drawn over the 3D scene.
        implementationMode="compatible"
        resizeMode="cover"
        onError={onError}
        style={style}
      />
    );
  }

  return {
    getPermissionStatus: async () => PERMISSION_STATUSES[VisionCamera.cameraPermissionStatus],
    requestPermission: async () => ((await VisionCamera.requestCameraPermission()) ? 'granted' : 'denied'),
    // Each render sends the native preview new props, and the Weld screen renders on every strike.
    CameraView: memo(CameraView),
  };
}
