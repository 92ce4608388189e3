import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectWeldSetup } from '../../common/store/setupSlice.js';
import { Button } from '../../components/Button.js';
import { NoGyroscopeMessage } from '../../components/NoGyroscopeMessage.js';
import { Notice } from '../../components/Notice.js';
import { Screen } from '../../components/Screen.js';
import { Tag } from '../../components/Tag.js';
import { useHasMotionSensors } from '../../hooks/useHasMotionSensors.js';
import { useSettings } from '../../hooks/useSettings.js';
import { useTracker } from '../../hooks/useTracker.js';
import { getDiagnosis } from './diagnosis.js';
import { ReadingsCard } from './ReadingsCard.js';
import { createSensorMonitor } from './sensorMonitor.js';
import { SensorsCard } from './SensorsCard.js';
import { TouchOffCard } from './TouchOffCard.js';

const TITLE = 'Sensor check';

function useSensorReport() {
  const setup = useSelector(selectWeldSetup);
  const { gripOffsetDeg } = useSettings();
  const [monitor] = useState(() => createSensorMonitor({ setup, gripOffsetDeg }));
  const [report, setReport] = useState(null);
  const isScaleMeasured = report?.isScaleMeasured ?? false;
  const tracking = useTracker({ surface: 'bench', isActive: useIsFocused(), isFocusLocked: isScaleMeasured });
  const { tracker, feed } = tracking;

  useEffect(
    () =>
      feed.subscribe((state) => {
        const newReport = monitor.addTrackerState(state, feed.counts);
        if (newReport) setReport(newReport);
      }),
    [feed, monitor],
  );
  useEffect(() => {
    if (isScaleMeasured) tracker.finishTouchOff();
  }, [isScaleMeasured, tracker]);

  return { tracking, report, setStart: () => monitor.setStart(tracker.state) };
}

function SourceTag({ report }) {
  if (report.isResting) return <Tag icon="pause" label="At rest" tone="info" />;
  if (report.torch.trackingSource === 'gyro') return <Tag icon="rotate-orbit" label="Gyro" tone="info" />;
  return <Tag icon="camera-outline" label="Camera" tone="info" />;
}

function LiveSensorCheck() {
  const { tracking, report, setStart } = useSensorReport();
  const { cameraStatus, requestCamera } = tracking;
  const footer =
    cameraStatus === 'denied' ? (
      <Button variant="primary" label="Allow the camera" onPress={requestCamera} />
    ) : (
      <Button icon="crosshairs" label="Set start" isDisabled={!report} onPress={setStart} />
    );
  return (
    <Screen title={TITLE} titleAccessory={report && <SourceTag report={report} />} footer={footer}>
      <Notice {...getDiagnosis(report, cameraStatus)} />
      <SensorsCard tracking={tracking} report={report} />
      <ReadingsCard report={report} />
      {report && cameraStatus === 'on' && <TouchOffCard report={report} />}
    </Screen>
  );
}

export function SensorCheckScreen() {
  if (useHasMotionSensors()) return <LiveSensorCheck />;
  return (
    <Screen title={TITLE}>
      <NoGyroscopeMessage />
    </Screen>
  );
}
