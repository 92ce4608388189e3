import { Screen } from '../../components/Screen.js';

export function SensorCheckScreen() {
  return <Screen title="Sensor check" />;
}
