export function createDevShareClient() {
  return {};
}
