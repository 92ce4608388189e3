import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { createInspectionReport } from '../../common/grading/inspectionReport.js';
import { CouponGate } from '../../components/coupon/CouponGate.js';
import { Notice } from '../../components/Notice.js';
import { Screen } from '../../components/Screen.js';
import { ShortDisclaimer } from '../../components/ShortDisclaimer.js';
import { useUnits } from '../../hooks/useUnits.js';
import { BeadCard } from './BeadCard.js';
import { ClearChecks } from './ClearChecks.js';
import { DefectCard } from './DefectCard.js';
import { FillCard } from './FillCard.js';
import { FocusCard } from './FocusCard.js';
import { GradeSummary } from './GradeSummary.js';
import { InspectionActions } from './InspectionActions.js';
import { JudgeComparison } from './JudgeComparison.js';
import { SaveFailure } from './SaveFailure.js';
import { useSaveRetry } from './useSaveRetry.js';

function Inspection({ weld, saveState, isNewWeld }) {
  const { coupon, geometry } = weld;
  const navigation = useNavigation();
  const units = useUnits();
  const [judge, setJudge] = useState(coupon.judge);
  const report = useMemo(() => createInspectionReport(weld, { judge, units }), [weld, judge, units]);
  const saveRetry = useSaveRetry(saveState, isNewWeld);
  const { rows } = report;

  /** Opens at the row's worst point, or in the middle of the bead if `row` is undefined. */
  function openAtRow(routeName, row) {
    navigation.navigate(routeName, {
      couponId: coupon.id,
      judge,
      distanceIn: row?.worstAtIn,
      passIndex: row?.passIndex,
    });
  }

  const footer = (
    <>
      {!saveState.isSaved && <SaveFailure saveRetry={saveRetry} />}
      <InspectionActions coupon={coupon} isNewWeld={isNewWeld} ensureSaved={saveRetry.ensureSaved} />
    </>
  );
  return (
    <Screen title="Inspection" footer={footer}>
      <GradeSummary coupon={coupon} report={report} judge={judge} />
      <BeadCard
        geometry={geometry}
        rows={rows}
        onSelectRow={(row) => openAtRow('CutView', row)}
        onCut={() => openAtRow('CutView', rows[0])}
        onRunLog={() => openAtRow('RunLog', rows[0])}
      />
      {coupon.isDraft && <FillCard coupon={coupon} fillFraction={report.fillFraction} />}
      <FocusCard focus={report.focus} />
      {coupon.isSpeedEstimated && !coupon.received && (
        <Notice
          title="This grade rests on an estimated speed"
          message="To measure it, allow the camera, point it at a surface with some detail and do the touch-off."
        />
      )}
      {rows.map((row, index) => (
        <DefectCard
          key={row.type}
          row={row}
          number={index + 1}
          isMultipass={!coupon.isDraft && coupon.passCount > 1}
          onPress={() => openAtRow('CutView', row)}
        />
      ))}
      <ClearChecks labels={report.clearChecks} hasDefects={rows.length > 0} />
      <JudgeComparison weld={weld} judge={judge} onChange={setJudge} />
      <ShortDisclaimer />
    </Screen>
  );
}

/** Route params: `couponId`, and `isNewWeld` when the weld was finished just now. */
export function InspectionScreen({ route }) {
  const { couponId, isNewWeld = false } = route.params;
  return (
    <CouponGate couponId={couponId} title="Inspection">
      {(weld, saveState) => <Inspection weld={weld} saveState={saveState} isNewWeld={isNewWeld} />}
    </CouponGate>
  );
}
