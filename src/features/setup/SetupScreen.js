import { Screen } from '../../components/Screen.js';

export function SetupScreen() {
  return <Screen title="Set up your weld" />;
}
