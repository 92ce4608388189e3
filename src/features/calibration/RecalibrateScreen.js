import { Screen } from '../../components/Screen.js';

export function RecalibrateScreen() {
  return <Screen title="Recalibrate" />;
}
