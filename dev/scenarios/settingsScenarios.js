export const SETTINGS_SCENARIOS = {
  'settings-purchase-none': { run: (preview) => preview.openScreen('Settings') },
};
