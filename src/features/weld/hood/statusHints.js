import { formatDistance } from '../../../common/units/format.js';
import { MIN_BEAD_LENGTH_IN } from '../../../common/welding/run/passRun.js';

const createWarning = (icon, title, detail) => ({ tone: 'warning', icon, title, detail });
const createInfo = (icon, title, detail) => ({ tone: 'info', icon, title, detail });

function selectEstimateHint({ phase, cameraStatus, scaleStatus }) {
  if (cameraStatus === 'denied') return createInfo('tilde', 'Speed, stickout and aim estimated');
  if (scaleStatus === 'measured') return null;
  const canMeasureAgain = scaleStatus === 'lost' && phase === 'ready';
  return createInfo('tilde', 'Speed estimated', canMeasureAgain ? 'Dip and lift to measure it again' : null);
}

/** Returns the most urgent `{ tone, icon, title, detail?, isBlinking? }`, or null. */
export function selectStatusHint(status) {
  const { phase, cameraStatus, isDetailLow, isSetDown, isTipVisible, units } = status;
  if (phase === 'too_short') {
    const minLengthText = formatDistance(MIN_BEAD_LENGTH_IN, units).text;
    return createWarning('ruler', 'Bead too short to inspect', `Run at least ${minLengthText}. Try again.`);
  }
  if (isSetDown) return createInfo('pause', 'Phone set down', 'The tip waits until you pick it up');
  if (cameraStatus === 'error') {
    return createWarning('camera-off-outline', 'The camera stopped', 'Speed, stickout and aim are estimated');
  }
  if (cameraStatus === 'on' && isDetailLow) {
    const hint = createWarning('camera-outline', 'Low detail', 'Uncover the lens, or aim at more detail');
    return { ...hint, isBlinking: true };
  }
  if (!isTipVisible) {
    const detail = phase === 'ready' ? 'Move back, or tap Set start' : 'Move back to the joint';
    return createWarning('crosshairs-question', 'Tip out of view', detail);
  }
  return selectEstimateHint(status);
}
