import { useEffect, useRef } from 'react';
import { useServices } from '../../hooks/useServices.js';
import { useSettings } from '../../hooks/useSettings.js';

/** An ad that fails to load or show is skipped without a message. */
function skipFailedAd() {
  return false;
}

/**
 * Preloads an interstitial once `isAllowed` is true, unless ads are removed.
 * Returns a function that shows the ad if it has loaded. It never waits for the ad, so an ad that hangs
 * cannot hold the user on this screen.
 */
export function useInterstitial(isAllowed) {
  const { adGate } = useServices();
  const { adsRemoved } = useSettings();
  const isLoadedRef = useRef(false);
  const isEnabled = isAllowed && !adsRemoved;

  useEffect(() => {
    if (!isEnabled) return;
    adGate
      .loadInterstitial()
      .catch(skipFailedAd)
      .then((isLoaded) => {
        isLoadedRef.current = isLoaded;
      });
  }, [adGate, isEnabled]);

  return function showInterstitial() {
    if (!isEnabled || !isLoadedRef.current) return;
    isLoadedRef.current = false;
    adGate.show().catch(skipFailedAd);
  };
}
