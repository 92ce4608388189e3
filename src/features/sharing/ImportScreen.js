import { Screen } from '../../components/Screen.js';

export function ImportScreen() {
  return <Screen title="Import" />;
}
