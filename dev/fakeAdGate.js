import { createSwitches } from './switches.js';

const NEVER_SETTLED = new Promise(() => {});

/** `behavior` is `resolve`, `fail`, `hang_on_load` or `hang_on_show`. FakeInterstitial draws the ad. */
export function createFakeAdGate() {
  const switches = createSwitches({ behavior: 'resolve', isShowing: false, loadCount: 0 });

  async function loadInterstitial() {
    const { behavior, loadCount } = switches.getValues();
    switches.setValues({ loadCount: loadCount + 1 });
    if (behavior === 'fail') throw new Error('The fake ad is set to fail');
    return behavior === 'hang_on_load' ? NEVER_SETTLED : true;
  }

  function show() {
    if (switches.getValues().behavior === 'hang_on_show') return NEVER_SETTLED;
    switches.setValues({ isShowing: true });
    return new Promise((resolve) => {
      const unsubscribe = switches.subscribe(({ isShowing }) => {
        if (isShowing) return;
        unsubscribe();
        resolve();
      });
    });
  }

  return { loadInterstitial, show, switches };
}
