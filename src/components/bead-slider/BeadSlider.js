import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../common/theme/theme.js';
import { formatDistance } from '../../common/units/format.js';
import { COUPON_LENGTH_IN } from '../../common/welding/beadGeometry.js';
import { useUnits } from '../../hooks/useUnits.js';
import { SliderArea } from '../SliderArea.js';
import { BeadAxis, BeadTrack, getBeadPercent, TRACK_HEIGHT } from './BeadTrack.js';

export const BEAD_RANGE_IN = { min: 0, max: COUPON_LENGTH_IN, step: 0.05 };

const THUMB_SIZE = 28;

/**
 * Picks a position along the bead. `label` is the accessible name; the caller shows any heading.
 * `children` is a picture of the bead, above the track, that can be tapped and dragged too.
 *
 * @param {{ defects: { startIn: number, endIn: number, verdict?: string }[] }} props
 */
export function BeadSlider({ label, distanceIn, onChange, defects, children }) {
  const units = useUnits();
  return (
    <SliderArea
      label={label}
      range={BEAD_RANGE_IN}
      value={distanceIn}
      valueText={formatDistance(distanceIn, units).text}
      onChange={onChange}
    >
      {children}
      <View style={styles.track}>
        <BeadTrack defects={defects} />
        <View style={[styles.thumb, { left: getBeadPercent(distanceIn) }]} />
      </View>
      <BeadAxis />
    </SliderArea>
  );
}

const styles = StyleSheet.create({
  track: { marginTop: spacing.md, marginBottom: spacing.sm },
  thumb: {
    position: 'absolute',
    top: (TRACK_HEIGHT - THUMB_SIZE) / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: THUMB_SIZE / 2,
    borderWidth: 3,
    borderColor: colors.background,
    backgroundColor: colors.accent,
  },
});
