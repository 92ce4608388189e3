/** Welding current at a normal stickout. */
export function estimateAmps(wireSpeedIpm) {
  return 0.3 * wireSpeedIpm + 50;
}

export function computeHeatInputKjPerIn({ volts, amps, speedIpm }) {
  return (volts * amps * 60) / (1000 * speedIpm);
}
