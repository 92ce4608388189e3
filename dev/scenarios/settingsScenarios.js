import { createScreenScenario } from './screenScenario.js';

function createSettingsScenario({ billing = {}, ...steps }) {
  return createScreenScenario('Settings', { ...steps, switches: { billing } });
}

function createBuyScenario(buyOutcome, scrollText) {
  return createSettingsScenario({ billing: { buyOutcome }, control: 'Remove ads', scrollText });
}

export const SETTINGS_SCENARIOS = {
  settings: createSettingsScenario({}),
  'settings-purchase-none': createSettingsScenario({ scrollText: 'Remove ads' }),
  'settings-purchase-pending': createBuyScenario('pending', 'Your purchase is pending'),
  'settings-purchase-owned': createBuyScenario('owned', 'Ads are removed'),
  'settings-purchase-failed': createBuyScenario('failed', "That didn't go through"),
  'settings-purchase-unavailable': createSettingsScenario({
    billing: { isAvailable: false },
    scrollText: 'The store is unavailable',
  }),
  'settings-nothing-to-restore': createSettingsScenario({
    control: 'Restore purchase',
    scrollText: 'Nothing to restore',
  }),
  'settings-delete-confirmation': createSettingsScenario({ control: 'Delete all data' }),
  'settings-disclaimer': createSettingsScenario({ control: 'Practice-aid notice' }),
  'settings-privacy': createSettingsScenario({ control: 'Privacy' }),
  'settings-help': createSettingsScenario({ control: 'Help and glossary' }),
};
