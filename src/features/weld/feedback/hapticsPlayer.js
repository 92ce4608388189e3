/** A continuous vibration would disturb both the hand and the gyroscope. */
const DEFECT_CUE_INTERVAL_S = 2;

/** Pulses the `haptics` service when the arc starts and stops, and while a defect forms. */
export function createHapticsPlayer(haptics) {
  let wasArcOn = false;
  let nextDefectCueS = -Infinity;

  function playFrame({ isArcOn, puddle, torch }) {
    if (isArcOn !== wasArcOn) {
      haptics.playCue(isArcOn ? 'arcStart' : 'arcStop');
    } else if (isArcOn && puddle.isFormingDefect && torch.timeS >= nextDefectCueS) {
      haptics.playCue('defect');
      nextDefectCueS = torch.timeS + DEFECT_CUE_INTERVAL_S;
    }
    wasArcOn = isArcOn;
  }

  return { playFrame };
}
