import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getBeadMiddleIn, listWeldedDistancesIn } from '../../common/grading/cut/cutPositions.js';
import { findDefectsAt, listJudgedDefects } from '../../common/grading/cut/judgedDefects.js';
import { DEFECT_TYPES } from '../../common/grading/defectTypes.js';
import { computeTimeInBand } from '../../common/grading/timeInBand.js';
import { formatDistance, formatPercent } from '../../common/units/format.js';
import { getTargetBands, RUN_VARIABLES } from '../../common/welding/run/bands.js';
import { BeadPositionCard } from '../../components/bead-slider/BeadPositionCard.js';
import { BeadSlider } from '../../components/bead-slider/BeadSlider.js';
import { Button } from '../../components/Button.js';
import { CouponGate } from '../../components/coupon/CouponGate.js';
import { ListCard } from '../../components/ListCard.js';
import { Row } from '../../components/Row.js';
import { Screen } from '../../components/Screen.js';
import { StateMessage } from '../../components/StateMessage.js';
import { Tag } from '../../components/Tag.js';
import { useUnits } from '../../hooks/useUnits.js';
import { CutThumbnail } from './CutThumbnail.js';
import { DefectLanes } from './DefectLanes.js';
import { PassSelector } from './PassSelector.js';
import { RunGraph } from './RunGraph.js';
import { RunLegend } from './RunLegend.js';
import { VALUE_AXIS_WIDTH } from './RunPlot.js';
import { findSampleAt } from './runTrace.js';

/** Size defects belong to the finished weld, so every pass shows them. */
function createPassLog(weld, passIndex, judge) {
  const pass = weld.passes[passIndex];
  return {
    setup: weld.coupon,
    samples: pass.samples,
    bands: getTargetBands(pass.targets),
    timeInBand: computeTimeInBand([pass]),
    defects: listJudgedDefects(weld, judge).filter(
      (defect) => defect.passIndex === passIndex || DEFECT_TYPES[defect.type].isSizeCheck,
    ),
  };
}

function PassGraphs({ passLog, cursorSample, ...cursor }) {
  const { samples, defects } = passLog;
  if (samples.length === 0) {
    return (
      <StateMessage
        icon="chart-line"
        tone="textMuted"
        title="Nothing logged for this pass"
        message="The arc was only on for short taps. Keep your thumb down for the whole bead."
      />
    );
  }
  return (
    <>
      <RunLegend samples={samples} />
      <ListCard>
        {Object.keys(RUN_VARIABLES).map((variable) => (
          <RunGraph
            key={variable}
            variable={variable}
            passLog={passLog}
            cursorSample={cursorSample}
            {...cursor}
          />
        ))}
        {defects.length > 0 && <DefectLanes defects={defects} {...cursor} />}
      </ListCard>
    </>
  );
}

function RunLog({ weld, params }) {
  const navigation = useNavigation();
  const units = useUnits();
  const [passIndex, setPassIndex] = useState(params.passIndex ?? weld.passes.length - 1);
  const [distanceIn, setDistanceIn] = useState(
    () => params.distanceIn ?? getBeadMiddleIn(listWeldedDistancesIn(weld.geometry)),
  );
  const judge = params.judge ?? weld.coupon.judge;
  const passLog = useMemo(() => createPassLog(weld, passIndex, judge), [weld, passIndex, judge]);
  const { samples, timeInBand, defects } = passLog;
  const cursorSample = findSampleAt(samples, distanceIn);
  const heading = `${formatDistance(distanceIn, units).text} · ${cursorSample?.trackingSource ?? 'no arc'}`;

  const footer = (
    <>
      <BeadPositionCard heading={heading} defects={findDefectsAt(defects, distanceIn)}>
        <View style={styles.slider}>
          <BeadSlider
            label="Position along the bead"
            distanceIn={distanceIn}
            defects={defects}
            onChange={setDistanceIn}
          />
        </View>
      </BeadPositionCard>
      <Row>
        <CutThumbnail geometry={weld.geometry} distanceIn={distanceIn} />
        <Button
          variant="primary"
          label="Cut here"
          onPress={() => navigation.replace('CutView', { ...params, distanceIn, passIndex })}
          style={styles.cutButton}
        />
      </Row>
    </>
  );
  const overallTag = samples.length > 0 && (
    <Tag label={`${formatPercent(timeInBand.overall)} in band overall`} tone="text" />
  );
  return (
    <Screen title="Run log" titleAccessory={overallTag} footer={footer}>
      {weld.passes.length > 1 && (
        <PassSelector passes={weld.passes} passIndex={passIndex} onChange={setPassIndex} />
      )}
      <PassGraphs
        passLog={passLog}
        cursorSample={cursorSample}
        distanceIn={distanceIn}
        onChange={setDistanceIn}
      />
    </Screen>
  );
}

/** Route params: `couponId`, and optionally `distanceIn`, `judge` and `passIndex`. */
export function RunLogScreen({ route: { params } }) {
  return (
    <CouponGate couponId={params.couponId} title="Run log">
      {(weld) => <RunLog weld={weld} params={params} />}
    </CouponGate>
  );
}

const styles = StyleSheet.create({
  slider: { marginLeft: VALUE_AXIS_WIDTH },
  cutButton: { flex: 1 },
});
