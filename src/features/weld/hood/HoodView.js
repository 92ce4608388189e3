import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { selectWeld } from '../../../common/store/weldSlice.js';
import { colors, radii, spacing } from '../../../common/theme/theme.js';
import { TouchGuard } from '../../../components/TouchGuard.js';
import { useBottomPadding } from '../../../hooks/useBottomPadding.js';
import { useLayoutSize } from '../../../hooks/useLayoutSize.js';
import { useSettings } from '../../../hooks/useSettings.js';
import { isCameraOff } from '../../../hooks/useTracker.js';
import { CueBanner } from '../coaching/CueBanner.js';
import { GaugePanel } from '../gauges/GaugePanel.js';
import { CAMERA_PREVIEW_SIZE } from '../preparation/SurfaceCard.js';
import { WeldScene } from '../scene/WeldScene.js';
import { WeldHeader } from '../WeldHeader.js';
import { InterruptedPanel } from './InterruptedPanel.js';
import { JointProgress } from './JointProgress.js';
import { PassCompletePanel } from './PassCompletePanel.js';
import { PassTools } from './PassTools.js';
import { StatusHint } from './StatusHint.js';
import { Trigger } from './Trigger.js';

export const HOOD_UP_PHASES = ['ready', 'too_short'];

const DECISION_PANELS = { interrupted: InterruptedPanel, pass_complete: PassCompletePanel };

function TriggerPanel({ session }) {
  return (
    <>
      <JointProgress session={session} />
      <Trigger session={session} />
    </>
  );
}

/** The hint at the top of the scene, beside the camera preview; the cue or the tools at its bottom. */
function SceneOverlay({ session, cameraStatus, isTipVisible }) {
  const { phase, setup } = useSelector(selectWeld);
  const { coachingOn } = useSettings();
  const isHoodUp = HOOD_UP_PHASES.includes(phase);
  return (
    <>
      <View style={setup.hand === 'left' ? styles.reversedRow : styles.row}>
        {isHoodUp && !isCameraOff(cameraStatus) && <View style={styles.cameraSpace} />}
        <StatusHint
          session={session}
          cameraStatus={cameraStatus}
          isTipVisible={isTipVisible}
          style={styles.hint}
        />
      </View>
      {isHoodUp && <PassTools session={session} />}
      {phase === 'arc_on' && coachingOn && <CueBanner session={session} />}
    </>
  );
}

/** The 3D scene with the gauges above it and the trigger below. `topHeightPx` is the gauges' lower edge. */
export function HoodView({ session, cameraStatus, isActive, topHeightPx, onTopLayout }) {
  const { phase, setup } = useSelector(selectWeld);
  const { coachingOn } = useSettings();
  const safeArea = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  const [bottomSize, handleBottomLayout] = useLayoutSize();
  const [isTipVisible, setIsTipVisible] = useState(true);
  // The session dispatches a pass plan whenever it replaces its attempt.
  const { passRun, machine, frame } = useSelector(() => session.getAttempt());
  const hasTrigger = !DECISION_PANELS[phase];
  const BottomPanel = DECISION_PANELS[phase] ?? TriggerPanel;

  return (
    <>
      <WeldScene
        setup={setup}
        machine={machine}
        passRun={passRun}
        frame={frame}
        isCoachingOn={coachingOn}
        isActive={isActive}
        isReviewing={!hasTrigger}
        insets={{ top: topHeightPx, bottom: bottomSize?.heightPx ?? 0 }}
        onTipVisibilityChange={setIsTipVisible}
        style={StyleSheet.absoluteFill}
      />
      <View onLayout={onTopLayout} style={[styles.topPanel, { paddingTop: safeArea.top }]}>
        <WeldHeader session={session} cameraStatus={cameraStatus} />
        {coachingOn && hasTrigger && <GaugePanel session={session} />}
      </View>
      <View style={styles.overlay}>
        {hasTrigger && (
          <SceneOverlay session={session} cameraStatus={cameraStatus} isTipVisible={isTipVisible} />
        )}
      </View>
      <View onLayout={handleBottomLayout} style={[styles.bottomPanel, { paddingBottom }]}>
        <BottomPanel session={session} />
        <TouchGuard key={hasTrigger} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  topPanel: {
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  overlay: {
    flex: 1,
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  row: { flexDirection: 'row' },
  reversedRow: { flexDirection: 'row-reverse' },
  cameraSpace: { width: CAMERA_PREVIEW_SIZE.width + spacing.sm },
  hint: { flexShrink: 1 },
  bottomPanel: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
});
