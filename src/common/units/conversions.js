export const MM_PER_INCH = 25.4;
export const LITRES_PER_MINUTE_PER_CFH = 0.471947;
export const MM_PER_M = 1000;
export const MS_PER_S = 1000;
export const SECONDS_PER_MINUTE = 60;
export const STANDARD_GRAVITY_M_PER_S2 = 9.80665;

export function convertIpmToMmPerS(speedIpm) {
  return (speedIpm * MM_PER_INCH) / SECONDS_PER_MINUTE;
}

export function convertMmPerSToIpm(speedMmPerS) {
  return (speedMmPerS * SECONDS_PER_MINUTE) / MM_PER_INCH;
}
