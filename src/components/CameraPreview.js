import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors, radii } from '../common/theme/theme.js';
import { FRAME_HEIGHT, FRAME_WIDTH } from '../common/tracking/frameFormat.js';
import { useServices } from '../hooks/useServices.js';
import { isCameraOff } from '../hooks/useTracker.js';
import { Icon } from './Icon.js';

const REDRAW_INTERVAL_S = 0.1;
const MARK_RADIUS_PX = 3;

function createMarksPath({ featureCount, featurePointsPx }) {
  let path = '';
  for (let index = 0; index < featureCount; index++) {
    const x = Math.round(featurePointsPx[2 * index]);
    const y = Math.round(featurePointsPx[2 * index + 1]);
    path += `M${x - MARK_RADIUS_PX} ${y}H${x + MARK_RADIUS_PX}M${x} ${y - MARK_RADIUS_PX}V${y + MARK_RADIUS_PX}`;
  }
  return path;
}

function FeatureMarks({ feed }) {
  const [path, setPath] = useState('');
  useEffect(() => {
    let redrawTimeS = -Infinity;
    return feed.subscribe((state) => {
      if (state.timeS < redrawTimeS) return;
      redrawTimeS = state.timeS + REDRAW_INTERVAL_S;
      setPath(createMarksPath(state));
    });
  }, [feed]);

  return (
    <Svg
      viewBox={`0 0 ${FRAME_WIDTH} ${FRAME_HEIGHT}`}
      preserveAspectRatio="xMidYMid slice"
      width="100%"
      height="100%"
      style={StyleSheet.absoluteFill}
    >
      <Path
        d={path}
        fill="none"
        stroke={colors.background}
        strokeWidth={3.5}
        strokeLinecap="round"
        opacity={0.5}
      />
      <Path d={path} fill="none" stroke={colors.success} strokeWidth={1.5} strokeLinecap="round" />
    </Svg>
  );
}

/**
 * The live camera picture with the tracked points, at 3:4 unless `style` sets both sides. It owns the
 * camera, so it must stay mounted for `tracking`, the result of useTracker, to receive frames.
 */
export function CameraPreview({ tracking, style }) {
  const { camera } = useServices();
  const { cameraStatus, cameraViewProps, feed } = tracking;
  const isOff = isCameraOff(cameraStatus);
  // Mounting a CameraView opens a capture session, which needs the permission.
  const hasCameraView = cameraViewProps.isActive || cameraStatus === 'on';
  return (
    <View
      accessible
      role="img"
      aria-label={isOff ? 'Camera off' : 'Camera view'}
      style={[styles.frame, style]}
    >
      {hasCameraView && <camera.CameraView {...cameraViewProps} style={StyleSheet.absoluteFill} />}
      {isOff ? (
        <View style={[StyleSheet.absoluteFill, styles.cover]}>
          <Icon name="camera-off-outline" />
        </View>
      ) : (
        <FeatureMarks feed={feed} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: FRAME_WIDTH / FRAME_HEIGHT,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceRaised,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  cover: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.surfaceRaised },
});
