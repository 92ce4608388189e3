import { DEMO_COUPONS, saveDemoCoupons } from './demoCoupons.js';
import { createScreenScenario } from './screenScenario.js';

function createScenario(demoCoupons) {
  return createScreenScenario('Records', {
    runActions: ({ services }) => saveDemoCoupons(services.repository, demoCoupons),
    expectedText: 'Backed V-groove',
  });
}

export const RECORDS_SCENARIOS = {
  'records-empty': createScenario([]),
  'records-partial': createScenario(Object.values(DEMO_COUPONS).slice(0, 4)),
  'records-full': createScenario(Object.values(DEMO_COUPONS)),
};
