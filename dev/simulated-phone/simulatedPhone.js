export function createSimulatedPhone() {
  return { services: {}, gyroBias: [0, 0, 0], connectApp() {} };
}
