import { computeArcSoundMix, SILENT_VOLUMES } from './arcSoundMix.js';

/**
 * Plays the arc through the `audio` service, and calls it only when a value changes. Between arcs the
 * loops run at volume 0, because a paused native player takes an audible time to start.
 */
export function createArcSoundPlayer(audio) {
  const loops = Object.keys(SILENT_VOLUMES).map((name) => ({ name, ...audio.createLoop(name) }));
  let mix = { volumes: SILENT_VOLUMES, rate: 1 };
  let wasArcOn = false;

  function startLoops() {
    loops.forEach((loop) => loop.play());
  }

  /** Empties `loops`, because any call to a released native player throws. */
  function releaseLoops() {
    loops.splice(0).forEach((loop) => loop.release());
  }

  function playFrame({ isArcOn, puddle, torch }) {
    // Off the coupon there is no arc, even with the trigger held.
    const nextMix =
      isArcOn && puddle.isArcOn
        ? computeArcSoundMix(puddle, torch.stickoutMm)
        : { ...mix, volumes: SILENT_VOLUMES };
    for (const loop of loops) {
      if (nextMix.volumes[loop.name] !== mix.volumes[loop.name]) loop.setVolume(nextMix.volumes[loop.name]);
      if (nextMix.rate !== mix.rate) loop.setRate(nextMix.rate);
    }
    // A phone call pauses the players, so every strike starts them again.
    if (isArcOn && !wasArcOn) startLoops();
    mix = nextMix;
    wasArcOn = isArcOn;
  }

  return { startLoops, playFrame, releaseLoops };
}
