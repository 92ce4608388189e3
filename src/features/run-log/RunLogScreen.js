import { Screen } from '../../components/Screen.js';

export function RunLogScreen() {
  return <Screen title="Run log" />;
}
