export function createBrowserStorage() {
  return {};
}
