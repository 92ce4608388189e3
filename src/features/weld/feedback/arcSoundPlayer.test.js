import { openReadySession } from '../../../../dev/testing/weldSessionDriver.js';
import { createArcSoundPlayer } from './arcSoundPlayer.js';

function strikeWithSound(createAudio = (services) => services.audio) {
  const driver = openReadySession();
  driver.session.subscribe(createArcSoundPlayer(createAudio(driver.services)).playFrame);
  driver.weldLength(0.1);
  return driver;
}

test('a door-chart arc plays the crackle loop alone', () => {
  expect(strikeWithSound().services.audio.getAudibleLoopNames()).toEqual(['crackle']);
});

test.each(['releaseTrigger', 'interruptPass'])(
  '%s silences the arc without another sample',
  (commandName) => {
    const { session, services } = strikeWithSound();
    session[commandName]();
    expect(services.audio.getAudibleLoopNames()).toEqual([]);
  },
);

test('there is no sound when the wire is off the coupon', () => {
  const { advanceTime, services } = strikeWithSound();
  advanceTime(1, { aimOffsetMm: 80 });
  expect(services.audio.getAudibleLoopNames()).toEqual([]);
});

test('a steady arc makes no calls to the players', () => {
  const playerMethod = jest.fn();
  const createLoop = () => ({ play: playerMethod, setVolume: playerMethod, setRate: playerMethod });
  const { weldLength } = strikeWithSound(() => ({ createLoop }));
  playerMethod.mockClear();
  weldLength(0.3);
  expect(playerMethod).not.toHaveBeenCalled();
});

test('released loops are not started', () => {
  const play = jest.fn();
  const player = createArcSoundPlayer({ createLoop: () => ({ play, release: () => {} }) });
  player.releaseLoops();
  player.startLoops();
  expect(play).not.toHaveBeenCalled();
});
