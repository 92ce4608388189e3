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
    audio.configureSession().catch((error) => console.warn('Cannot configure the audio session', error));
    const player = createArcSoundPlayer(audio);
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
