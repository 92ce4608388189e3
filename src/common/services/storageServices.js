export function createStorageServices() {
  return {};
}
