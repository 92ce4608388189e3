import { Screen } from '../../components/Screen.js';

export function CutViewScreen() {
  return <Screen title="Cut" />;
}
