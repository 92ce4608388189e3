import { Screen } from '../../components/Screen.js';

export function WeldScreen() {
  return <Screen title="Weld" />;
}
