import { Screen } from '../../components/Screen.js';

export function HelpScreen() {
  return <Screen title="Help" />;
}
