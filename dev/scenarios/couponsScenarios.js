import { fireEvent } from '@testing-library/dom';
import { DEMO_COUPONS, saveDamagedCoupon, saveDemoCoupons } from './demoCoupons.js';
import { createScreenScenario } from './screenScenario.js';

const { passingTJoint, receivedGroove, porousTJoint, verticalPlate, fastLap } = DEMO_COUPONS;
const BURNED_SHEET = {
  joint: 'bead_on_plate',
  thicknessIn: 0.0598,
  ageHours: 30,
  technique: { excursion: { startIn: 2, endIn: 3, speedRatio: 0.3 } },
};
const FEW_COUPONS = [passingTJoint, porousTJoint, BURNED_SHEET, fastLap];

async function openCoupons(preview, demoCoupons) {
  await preview.openScreen('Coupons');
  await saveDemoCoupons(preview.services.repository, demoCoupons);
}

async function swipeLeft(element) {
  const { right, top } = element.getBoundingClientRect();
  const getPointer = (offsetPx) => ({
    pointerId: 1,
    pointerType: 'mouse',
    buttons: 1,
    clientX: right - 20 - offsetPx,
    clientY: top + 20,
  });
  fireEvent.pointerDown(element, getPointer(0));
  for (let offsetPx = 10; offsetPx <= 100; offsetPx += 10) {
    await new Promise(requestAnimationFrame);
    fireEvent.pointerMove(element, getPointer(offsetPx));
  }
  fireEvent.pointerUp(element, getPointer(100));
}

export const COUPONS_SCENARIOS = {
  'coupons-loading': createScreenScenario('Coupons', { switches: { database: { behavior: 'hang' } } }),
  'coupons-empty': { run: (preview) => openCoupons(preview, []) },
  'coupons-list': { run: (preview) => openCoupons(preview) },
  'coupons-received': {
    run: (preview) => openCoupons(preview, [receivedGroove, { ...verticalPlate, isReceived: true }]),
  },
  'coupons-swipe': {
    async run(preview) {
      await openCoupons(preview, FEW_COUPONS);
      await swipeLeft(await preview.findLabel(/^T-joint, flat/));
    },
  },
  'coupons-edit': {
    async run(preview) {
      await openCoupons(preview, FEW_COUPONS);
      await preview.pressControl('Edit');
    },
  },
  'coupons-delete-confirmation': {
    async run(preview) {
      await COUPONS_SCENARIOS['coupons-edit'].run(preview);
      await preview.pressControl(/^Delete T-joint/);
    },
  },
  'coupons-unreadable': {
    async run(preview) {
      await saveDamagedCoupon(preview.services, passingTJoint);
      await preview.openScreen('Coupons');
      await preview.findText('Damaged file');
    },
  },
};
