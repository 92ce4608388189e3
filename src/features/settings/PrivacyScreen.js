import { Screen } from '../../components/Screen.js';

export function PrivacyScreen() {
  return <Screen title="Privacy" />;
}
