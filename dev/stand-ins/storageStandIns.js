export function createStorageStandIns() {
  return {};
}
