import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../common/theme/theme.js';
import { COUPON_LENGTH_IN } from '../../common/welding/beadGeometry.js';
import { getBeadPercent } from '../../components/bead-slider/BeadTrack.js';
import { BEAD_Y_FRACTION, BeadScene, getBeadXFraction } from '../../components/coupon-scene/BeadScene.js';
import { useLayoutSize } from '../../hooks/useLayoutSize.js';

const HEIGHT = 44;
const SCENE_HEIGHT = 120;
const CUT_LINE_WIDTH = 2;

/** Enlarges the scene until the coupon's two edges meet those of a strip `widthPx` wide. */
const CroppedScene = memo(function CroppedScene({ geometry, widthPx }) {
  const width = widthPx / (getBeadXFraction(COUPON_LENGTH_IN) - getBeadXFraction(0));
  const left = -width * getBeadXFraction(0);
  const top = HEIGHT / 2 - BEAD_Y_FRACTION * SCENE_HEIGHT;
  return (
    <BeadScene geometry={geometry} style={{ position: 'absolute', left, top, width, height: SCENE_HEIGHT }} />
  );
});

/** The bead from above, on the slider's axis, with a line where it is cut. */
export function BeadCloseUp({ geometry, distanceIn }) {
  const [size, handleLayout] = useLayoutSize();
  return (
    <View style={styles.container}>
      <View onLayout={handleLayout} style={styles.strip}>
        {size && <CroppedScene geometry={geometry} widthPx={size.widthPx} />}
      </View>
      <View style={[styles.cutLine, { left: getBeadPercent(distanceIn) }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: spacing.sm },
  strip: {
    height: HEIGHT,
    borderRadius: radii.tag,
    backgroundColor: colors.surfaceRaised,
    overflow: 'hidden',
  },
  cutLine: {
    position: 'absolute',
    top: 0,
    bottom: -spacing.md,
    width: CUT_LINE_WIDTH,
    marginLeft: -CUT_LINE_WIDTH / 2,
    backgroundColor: colors.accent,
  },
});
