import { DEMO_COUPONS, saveDemoCoupons } from './demoCoupons.js';

function createScenario(demoCoupons) {
  return {
    async run(preview) {
      await preview.openScreen('Records');
      await saveDemoCoupons(preview.services.repository, demoCoupons);
      await preview.findText('Backed V-groove');
    },
  };
}

export const RECORDS_SCENARIOS = {
  'records-empty': createScenario([]),
  'records-partial': createScenario(Object.values(DEMO_COUPONS).slice(0, 4)),
  'records-full': createScenario(Object.values(DEMO_COUPONS)),
};
