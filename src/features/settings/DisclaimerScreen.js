import { Screen } from '../../components/Screen.js';

export function DisclaimerScreen() {
  return <Screen title="Disclaimer" />;
}
