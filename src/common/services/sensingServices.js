export function createSensingServices() {
  return {};
}
