import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { PREPARATION_PHASES, selectWeld } from '../../common/store/weldSlice.js';
import { colors, spacing } from '../../common/theme/theme.js';
import { CameraPreview } from '../../components/CameraPreview.js';
import { useLayoutSize } from '../../hooks/useLayoutSize.js';
import { isCameraOff } from '../../hooks/useTracker.js';
import { HOOD_UP_PHASES, HoodView } from './hood/HoodView.js';
import { LeaveGuard } from './LeaveGuard.js';
import { PreparationView } from './preparation/PreparationView.js';
import { CAMERA_PREVIEW_SIZE } from './preparation/SurfaceCard.js';
import { useWeldSession } from './session/useWeldSession.js';
import { HEADER_HEIGHT } from './WeldHeader.js';

/** Unmounting the preview would restart the camera, so one preview moves and hides as the phase changes. */
function FloatingCameraPreview({ tracking, hoodTopPx }) {
  const { phase, setup } = useSelector(selectWeld);
  const safeArea = useSafeAreaInsets();
  const isPreparing = PREPARATION_PHASES.includes(phase);
  const isVisible = !isCameraOff(tracking.cameraStatus) && (isPreparing || HOOD_UP_PHASES.includes(phase));
  const position = isPreparing
    ? { top: safeArea.top + HEADER_HEIGHT + spacing.sm, left: spacing.lg + spacing.sm }
    : { top: hoodTopPx + spacing.sm, [setup.hand === 'left' ? 'right' : 'left']: spacing.lg };
  return (
    <View
      aria-hidden={!isVisible}
      collapsable={false}
      style={[styles.camera, position, !isVisible && styles.hidden]}
    >
      <CameraPreview tracking={tracking} style={CAMERA_PREVIEW_SIZE} />
    </View>
  );
}

/** `nextPassIndex` is the route parameter that Inspection's "Next pass" and "Redo pass" set. */
export function ActiveWeld({ setup, storedWeld, nextPassIndex }) {
  const navigation = useNavigation();
  const isActive = useIsFocused();
  const { session, tracking } = useWeldSession({ setup, storedWeld, isActive });
  const { couponId, phase } = useSelector(selectWeld);
  const [topSize, handleTopLayout] = useLayoutSize();
  const hoodTopPx = topSize?.heightPx ?? 0;

  useEffect(() => {
    if (nextPassIndex === undefined) return;
    session.beginPass(nextPassIndex);
    navigation.setParams({ nextPassIndex: undefined });
  }, [navigation, nextPassIndex, session]);

  if (couponId !== session.draft.id) return null;
  return (
    <View style={styles.screen}>
      {PREPARATION_PHASES.includes(phase) ? (
        <PreparationView session={session} tracking={tracking} />
      ) : (
        <HoodView
          session={session}
          cameraStatus={tracking.cameraStatus}
          isActive={isActive}
          topHeightPx={hoodTopPx}
          onTopLayout={handleTopLayout}
        />
      )}
      <FloatingCameraPreview tracking={tracking} hoodTopPx={hoodTopPx} />
      <LeaveGuard session={session} isActive={isActive} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  camera: { position: 'absolute', pointerEvents: 'none' },
  hidden: { opacity: 0 },
});
