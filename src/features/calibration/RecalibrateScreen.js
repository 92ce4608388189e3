import { SensorCalibration } from './SensorCalibration.js';

export function RecalibrateScreen({ navigation }) {
  const closeScreen = () => navigation.goBack();
  return <SensorCalibration firstStepIndex={0} onBack={closeScreen} onComplete={closeScreen} />;
}
