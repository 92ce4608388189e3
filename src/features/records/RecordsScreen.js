import { Screen } from '../../components/Screen.js';

export function RecordsScreen() {
  return <Screen title="Records" />;
}
