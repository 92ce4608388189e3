import { openReadySession } from '../../../../dev/testing/weldSessionDriver.js';
import { createHapticsPlayer } from './hapticsPlayer.js';

function collectHapticCues(machine, arcDurationS) {
  const { session, services, advanceTime } = openReadySession({ machine });
  session.subscribe(createHapticsPlayer(services.haptics).playFrame);
  session.pressTrigger();
  advanceTime(arcDurationS, { speedRatio: 1 });
  session.releaseTrigger();
  return services.haptics.playedCues;
}

test('a sound bead pulses only when the arc starts and stops', () => {
  expect(collectHapticCues({}, 3)).toEqual(['arcStart', 'arcStop']);
});

test('a lasting defect pulses every 2 s', () => {
  expect(collectHapticCues({ gasCfh: 10 }, 3)).toEqual(['arcStart', 'defect', 'defect', 'arcStop']);
});
