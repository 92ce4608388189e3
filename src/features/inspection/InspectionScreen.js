import { Screen } from '../../components/Screen.js';

export function InspectionScreen() {
  return <Screen title="Inspection" />;
}
