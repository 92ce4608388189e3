import { Screen } from '../../components/Screen.js';

export function SettingsScreen() {
  return <Screen title="Settings" />;
}
