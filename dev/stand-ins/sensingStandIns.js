export function createSensingStandIns() {
  return {};
}
