import { Screen } from '../../components/Screen.js';

export function FirstLaunchScreen() {
  return <Screen title="Welcome" />;
}
