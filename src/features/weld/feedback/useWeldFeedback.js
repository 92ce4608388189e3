import { useEffect } from 'react';
import { useServices } from '../../../hooks/useServices.js';
import { useSettings } from '../../../hooks/useSettings.js';
import { createArcSoundPlayer } from './arcSoundPlayer.js';
import { createHapticsPlayer } from './hapticsPlayer.js';

/** Plays the session's sound and haptics while `isActive`, as the settings allow. */
export function useWeldFeedback(session, isActive) {
  const { audio, haptics } = useServices();
  const { soundOn, hapticsOn } = useSettings();

  useEffect(() => {
    if (!isActive || !soundOn) return undefined;
    const player = createArcSoundPlayer(audio);
    // On iOS the first `play` activates the audio session on this thread, which would stall the first strike.
    audio
      .configureSession()
      .then(player.startLoops)
      .catch((error) => console.warn('Cannot start the audio session', error));
    const unsubscribe = session.subscribe(player.playFrame);
    return () => {
      unsubscribe();
      player.releaseLoops();
    };
  }, [audio, isActive, session, soundOn]);

  useEffect(
    () => (isActive && hapticsOn ? session.subscribe(createHapticsPlayer(haptics).playFrame) : undefined),
    [haptics, hapticsOn, isActive, session],
  );
}
