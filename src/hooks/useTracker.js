import { useCallback, useEffect, useMemo, useState } from 'react';
import { useStore } from 'react-redux';
import { createTrackerFeed } from '../common/tracking/torch/trackerFeed.js';
import { createTracker } from '../common/tracking/tracker.js';
import { useServices } from './useServices.js';

function useIsForeground() {
  const { appState } = useServices();
  const [isForeground, setIsForeground] = useState(true);
  useEffect(() => appState.subscribe(setIsForeground), [appState]);
  return isForeground;
}

/** Reads the permission again on each return to the foreground, since system settings can change it. */
function useCameraPermission() {
  const { appState, camera, linking } = useServices();
  const [permissionStatus, setPermissionStatus] = useState(null);

  const refreshPermission = useCallback(
    () => camera.getPermissionStatus().then(setPermissionStatus),
    [camera],
  );
  useEffect(() => {
    refreshPermission();
    return appState.subscribe((isForeground) => isForeground && refreshPermission());
  }, [appState, refreshPermission]);

  const requestCamera = useCallback(async () => {
    if (permissionStatus === 'denied') await linking.openAppSettings();
    else setPermissionStatus(await camera.requestPermission());
  }, [camera, linking, permissionStatus]);

  return { permissionStatus, refreshPermission, requestCamera };
}

/** Returns `streamStatus` and the CameraView's callbacks. The next frame ends an error. */
function useCameraStream(feed, isCameraActive, refreshPermission) {
  const [streamStatus, setStreamStatus] = useState('starting');

  useEffect(() => {
    if (!isCameraActive) return undefined;
    feed.resetFrameTimeout();
    return feed.subscribe(() => feed.hasFrameTimedOut() && setStreamStatus('error'));
  }, [feed, isCameraActive]);

  const onFrame = useCallback(
    (frame) => {
      feed.addFrame(frame);
      setStreamStatus('on');
    },
    [feed],
  );
  const onError = useCallback(() => {
    setStreamStatus('error');
    refreshPermission();
  }, [refreshPermission]);

  return { streamStatus, onFrame, onError };
}

/** True when tracking runs on the gyroscope alone. */
export function isCameraOff(cameraStatus) {
  return cameraStatus === 'denied' || cameraStatus === 'error';
}

function getCameraStatus(permissionStatus, streamStatus) {
  if (permissionStatus === null) return 'starting';
  return permissionStatus === 'granted' ? streamStatus : 'denied';
}

/**
 * Runs a tracker on the phone's sensors while `isActive` and the app is in the foreground. Frames reach
 * it only while a `<CameraPreview tracking={tracking} />` is mounted.
 *
 * @param {object} options
 * @param {'bench' | 'wall'} options.surface
 * @param {boolean} [options.isFocusLocked] Set it once the phone is at its working distance.
 * @returns `tracker`; `cameraStatus` ('starting', 'on', 'denied' or 'error'; the last two mean gyro only);
 *   `requestCamera()`, which prompts for the permission or opens the system settings; and `feed`, whose
 *   `subscribe(listener)` gives the tracker's state 30 times per second of sample time.
 */
export function useTracker({ surface, isActive, isFocusLocked = false }) {
  const { motionSensors } = useServices();
  const store = useStore();
  // Settings are read once, so that storing a new camera height does not replace the running tracker.
  const tracker = useMemo(() => {
    const { gyroBias, cameraHeightMm } = store.getState().settings;
    return createTracker({ surface, gyroBias: [...gyroBias], assumedHeightMm: cameraHeightMm });
  }, [store, surface]);
  const feed = useMemo(() => createTrackerFeed(tracker), [tracker]);

  const isForeground = useIsForeground();
  const isRunning = isActive && isForeground;
  const { permissionStatus, refreshPermission, requestCamera } = useCameraPermission();
  const isCameraActive = isRunning && permissionStatus === 'granted';
  const { streamStatus, onFrame, onError } = useCameraStream(feed, isCameraActive, refreshPermission);
  const cameraStatus = getCameraStatus(permissionStatus, streamStatus);

  useEffect(
    () => (isRunning ? motionSensors.subscribe(feed.addImuSample) : undefined),
    [feed, isRunning, motionSensors],
  );

  return useMemo(
    () => ({
      tracker,
      feed,
      cameraStatus,
      requestCamera,
      cameraViewProps: { isActive: isCameraActive, isFocusLocked, onFrame, onError },
    }),
    [tracker, feed, cameraStatus, requestCamera, isCameraActive, isFocusLocked, onFrame, onError],
  );
}
