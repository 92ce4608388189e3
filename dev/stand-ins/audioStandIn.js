/** `loops` holds the state of each loop that has been created and not released. */
export function createAudioStandIn() {
  const loops = new Map();

  function createLoop(loopName) {
    const state = { isPlaying: false, volume: 0, rate: 1 };
    loops.set(loopName, state);
    return {
      play: () => (state.isPlaying = true),
      setVolume: (volume) => (state.volume = volume),
      setRate: (rate) => (state.rate = rate),
      release: () => loops.delete(loopName),
    };
  }

  function getAudibleLoopNames() {
    return [...loops].filter(([, loop]) => loop.isPlaying && loop.volume > 0).map(([loopName]) => loopName);
  }

  return { configureSession: async () => {}, createLoop, loops, getAudibleLoopNames };
}
