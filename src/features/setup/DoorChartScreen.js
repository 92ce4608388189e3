import { Screen } from '../../components/Screen.js';

export function DoorChartScreen() {
  return <Screen title="Door chart" />;
}
