import { Screen } from '../../components/Screen.js';

export function ShareScreen() {
  return <Screen title="Share" />;
}
