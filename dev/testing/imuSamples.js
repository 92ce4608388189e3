const SAMPLE_RATE_HZ = 100;
const FACE_UP_ACCELERATION = [0, 0, 9.81];

/** Returns ImuSamples of a phone that does not move. `jitter` is added to every axis with alternating sign. */
export function createConstantSamples({
  startS = 0,
  durationS,
  gyro = [0, 0, 0],
  acceleration = FACE_UP_ACCELERATION,
  jitter = 0,
}) {
  return Array.from({ length: Math.round(durationS * SAMPLE_RATE_HZ) }, (_, index) => {
    const addJitter = (value) => value + (index % 2 === 0 ? jitter : -jitter);
    return {
      timeS: startS + index / SAMPLE_RATE_HZ,
      gyro: gyro.map(addJitter),
      acceleration: acceleration.map(addJitter),
    };
  });
}
