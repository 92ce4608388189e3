export function createSharingStandIns() {
  return {};
}
