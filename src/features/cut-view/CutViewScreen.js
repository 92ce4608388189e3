import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import {
  getBeadMiddleIn,
  listWeldedDistancesIn,
  snapToBeadEnd,
} from '../../common/grading/cut/cutPositions.js';
import { findDefectsAt, listJudgedDefects } from '../../common/grading/cut/judgedDefects.js';
import { measureSection } from '../../common/grading/sectionMeasurements.js';
import { getWeldRequirements } from '../../common/grading/weldRequirements.js';
import { updateSettings } from '../../common/store/settingsSlice.js';
import { sizes } from '../../common/theme/theme.js';
import { MM_PER_INCH } from '../../common/units/conversions.js';
import { formatDistance, UNITS } from '../../common/units/format.js';
import { BeadPositionCard } from '../../components/bead-slider/BeadPositionCard.js';
import { BeadSlider } from '../../components/bead-slider/BeadSlider.js';
import { Button } from '../../components/Button.js';
import { CouponGate } from '../../components/coupon/CouponGate.js';
import { Screen } from '../../components/Screen.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { useIsShortScreen } from '../../hooks/useIsShortScreen.js';
import { useUnits } from '../../hooks/useUnits.js';
import { BeadCloseUp } from './BeadCloseUp.js';
import { SectionPicture } from './SectionPicture.js';
import { SectionReadouts } from './SectionReadouts.js';

const UNIT_OPTIONS = UNITS.map((units) => ({ value: units, label: units }));

function UnitSwitch() {
  const dispatch = useDispatch();
  return (
    <SegmentedControl
      label="Units"
      options={UNIT_OPTIONS}
      value={useUnits()}
      onChange={(units) => dispatch(updateSettings({ units }))}
      style={styles.unitSwitch}
    />
  );
}

function CutView({ weld, params }) {
  const { geometry, coupon } = weld;
  const navigation = useNavigation();
  const units = useUnits();
  // In the compact layout the section takes the room of the bead picture, and the button scrolls.
  const isCompact = useIsShortScreen();
  const judge = params.judge ?? coupon.judge;
  const defects = useMemo(() => listJudgedDefects(weld, judge), [weld, judge]);
  const requirements = useMemo(() => getWeldRequirements(coupon), [coupon]);
  const weldedDistancesIn = useMemo(() => listWeldedDistancesIn(geometry), [geometry]);
  const [distanceIn, setDistanceIn] = useState(params.distanceIn ?? getBeadMiddleIn(weldedDistancesIn));

  const distanceMm = distanceIn * MM_PER_INCH;
  const measurements = measureSection(geometry, distanceMm);
  const defectsAtCut = findDefectsAt(defects, distanceIn);

  const runLogButton = (
    <Button
      icon="chart-line"
      label="Run log at this spot"
      onPress={() => navigation.replace('RunLog', { ...params, distanceIn })}
    />
  );
  const footer = (
    <>
      <BeadPositionCard heading="Drag to cut" defects={defectsAtCut}>
        <BeadSlider
          label="Cut position"
          distanceIn={distanceIn}
          defects={defects}
          onChange={(nextDistanceIn) => setDistanceIn(snapToBeadEnd(nextDistanceIn, weldedDistancesIn))}
        >
          {!isCompact && <BeadCloseUp geometry={geometry} distanceIn={distanceIn} />}
        </BeadSlider>
      </BeadPositionCard>
      {!isCompact && runLogButton}
    </>
  );
  return (
    <Screen
      title={`Cut at ${formatDistance(distanceIn, units).text}`}
      titleAccessory={<UnitSwitch />}
      footer={footer}
    >
      <SectionPicture
        geometry={geometry}
        distanceMm={distanceMm}
        measurements={measurements}
        defects={defectsAtCut}
      />
      <SectionReadouts
        measurements={measurements}
        requirements={requirements}
        defects={defectsAtCut}
        isCompact={isCompact}
      />
      {isCompact && runLogButton}
    </Screen>
  );
}

/** Route params: `couponId`, and optionally `distanceIn`, `judge` and the run log's `passIndex`. */
export function CutViewScreen({ route: { params } }) {
  return (
    <CouponGate couponId={params.couponId} title="Cut">
      {(weld) => <CutView weld={weld} params={params} />}
    </CouponGate>
  );
}

const styles = StyleSheet.create({
  unitSwitch: { width: 2 * sizes.touchTarget + 2 },
});
