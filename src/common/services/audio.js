import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

const LOOP_SOURCES = {
  crackle: require('../../../assets/audio/crackle.wav'),
  pops: require('../../../assets/audio/pops.wav'),
  stubbing: require('../../../assets/audio/stubbing.wav'),
  hiss: require('../../../assets/audio/hiss.wav'),
};

// The app has its own sound switch, and the arc must not stop the user's music.
const AUDIO_MODE = { playsInSilentMode: true, interruptionMode: 'mixWithOthers' };

function createLoop(loopName) {
  const player = createAudioPlayer(LOOP_SOURCES[loopName]);
  player.loop = true;
  player.volume = 0;
  // Pitch correction would keep the pulse rate constant when the playback rate changes.
  player.shouldCorrectPitch = false;
  return {
    play() {
      // iOS throws if it cannot activate the audio session, as during a call. The weld continues in silence.
      try {
        player.play();
      } catch (error) {
        console.warn(`Cannot play the ${loopName} loop`, error);
      }
    },
    setVolume: (volume) => (player.volume = volume),
    setRate: (rate) => player.setPlaybackRate(rate),
    release() {
      // On iOS and Android, `remove` only unregisters the player; `release` stops and frees it.
      player.remove();
      player.release();
    },
  };
}

export function createAudio() {
  return { configureSession: () => setAudioModeAsync(AUDIO_MODE), createLoop };
}
