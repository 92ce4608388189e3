import { screen, waitFor } from '@testing-library/react-native';
import { createScriptedWeld } from '../../../dev/scripted-welder/scriptedWeld.js';
import { getRouteNames, pressControl } from '../../../dev/testing/renderApp.js';
import { renderCouponScreen } from '../../../dev/testing/renderWithCoupons.js';
import { SHORT_DISCLAIMER } from '../../common/disclaimer.js';
import { createInspectionReport } from '../../common/grading/inspectionReport.js';
import { attachUnits } from '../../common/units/attachUnits.js';

const cleanWeld = createScriptedWeld({ thicknessIn: 0.125 });
const fastWeld = createScriptedWeld({ thicknessIn: 0.125, technique: { speedRatio: 2 } });
const craterWeld = createScriptedWeld({ thicknessIn: 0.125, technique: { fillsCrater: false } });
const draftWeld = createScriptedWeld({ thicknessIn: 0.375, completedPassCount: 1 });
const undercutRow = createInspectionReport(fastWeld).rows.find(({ type }) => type === 'undercut');

function renderNewWeld(weld, options) {
  return renderCouponScreen('Inspection', weld, { params: { isNewWeld: true }, ...options });
}

function getAdState({ adGate }) {
  return adGate.switches.getValues();
}

describe('the report', () => {
  test('a clean weld passes, and lists its clear checks', async () => {
    await renderNewWeld(cleanWeld);
    for (const text of ['Passed', /^All \d+ checks are clear$/, 'Cold lap']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('the disclaimer shows once', async () => {
    await renderNewWeld(cleanWeld);
    expect(screen.getAllByText(SHORT_DISCLAIMER)).toHaveLength(1);
  });

  test('a defect gives its size, limit, cause and correction', async () => {
    await renderNewWeld(fastWeld);
    const { measuredText, limitText, causeText, correctionText } = undercutRow;
    const card = screen.getByRole('button', { name: /^Undercut/ });
    for (const text of ['Estimated', 'Out of limit', measuredText, limitText, causeText, correctionText]) {
      expect(card).toHaveTextContent(attachUnits(text), { exact: false });
    }
  });

  test('tapping a defect opens the cut at its worst point', async () => {
    const { navigation } = await renderNewWeld(fastWeld);
    await pressControl(/^Undercut/);
    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'CutView',
      params: { distanceIn: undercutRow.worstAtIn },
    });
  });

  test('another judge changes the result on screen', async () => {
    await renderNewWeld(craterWeld);
    expect(screen.getByText('Failed')).toBeOnTheScreen();
    await pressControl(/^Shop rules/, 'radio');
    expect(screen.getByText('Passed')).toBeOnTheScreen();
  });

  test('another judge does not change the stored grade', async () => {
    const { services } = await renderNewWeld(craterWeld);
    await pressControl(/^Shop rules/, 'radio');
    expect((await services.repository.getWeld(craterWeld.coupon.id)).coupon).toMatchObject({
      judge: 'aws',
      passed: false,
    });
  });

  test("a received weld with an estimated speed gives no advice about this phone's camera", async () => {
    const coupon = { ...cleanWeld.coupon, received: true, isSpeedEstimated: true };
    await renderCouponScreen('Inspection', { ...cleanWeld, coupon });
    expect(screen.getByText('Speed estimated')).toBeOnTheScreen();
    expect(screen.queryByText(/allow the camera/)).toBeNull();
  });

  test('a weld without a measured speed is marked', async () => {
    await renderNewWeld(createScriptedWeld({ thicknessIn: 0.125, technique: { trackingSource: 'gyro' } }));
    expect(screen.getByText('Speed estimated')).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  test('Save goes to Home and shows the ad', async () => {
    const { navigation, services } = await renderNewWeld(cleanWeld);
    expect(getAdState(services).isShowing).toBe(false);
    await pressControl('Save');
    expect(getRouteNames(navigation)).toEqual(['Home']);
    expect(getAdState(services).isShowing).toBe(true);
  });

  test('Run it again opens the same setup without an ad', async () => {
    const { navigation, services } = await renderNewWeld(cleanWeld);
    await pressControl('Run it again');
    const { joint, thicknessIn, machine } = cleanWeld.coupon;
    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'Weld',
      params: { setup: { joint, thicknessIn, machine } },
    });
    expect(getAdState(services).isShowing).toBe(false);
  });

  test('a coupon that is opened again requests no ad', async () => {
    const { services } = await renderCouponScreen('Inspection', cleanWeld);
    expect(getAdState(services).loadCount).toBe(0);
  });
});

describe('between passes', () => {
  test('it shows what is left to fill', async () => {
    await renderCouponScreen('Inspection', draftWeld);
    expect(screen.getByText(/^\d+% left to fill$/)).toBeOnTheScreen();
    expect(screen.getByText('2 passes to go')).toBeOnTheScreen();
  });

  test('no ad is requested', async () => {
    const { services } = await renderNewWeld(draftWeld);
    expect(getAdState(services).loadCount).toBe(0);
  });

  test('Redo pass reopens the last pass of a draft that was opened from Home', async () => {
    await renderCouponScreen('Inspection', draftWeld);
    await pressControl('Redo pass');
    expect(await screen.findByText('T-joint · Pass 1 of 3')).toBeOnTheScreen();
  });

  test('Next pass resumes a draft that was opened from Home', async () => {
    const { navigation } = await renderCouponScreen('Inspection', draftWeld);
    await pressControl('Next pass');
    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'Weld',
      params: { couponId: draftWeld.coupon.id },
    });
  });
});

describe('after a failed save', () => {
  test('Save stays on the screen while storing still fails', async () => {
    await renderNewWeld(cleanWeld, { isWriteFailing: true });
    await pressControl('Save');
    expect(await screen.findByText('Still not saved')).toBeOnTheScreen();
  });

  test('Save again stores the weld and clears the message', async () => {
    const { services } = await renderNewWeld(cleanWeld, { isWriteFailing: true });
    services.fileStore.switches.setValues({ isWriteFailing: false });
    await pressControl('Save again');
    await waitFor(() => expect(screen.queryAllByText(/not saved/i)).toHaveLength(0));
    expect(services.repository.getUnsavedWelds()).toHaveLength(0);
  });

  test('Save leaves without a question once storing works', async () => {
    const { navigation, services } = await renderNewWeld(cleanWeld, { isWriteFailing: true });
    services.fileStore.switches.setValues({ isWriteFailing: false });
    await pressControl('Save');
    await waitFor(() => expect(getRouteNames(navigation)).toEqual(['Home']));
  });

  test('Back asks before it leaves', async () => {
    const { navigation } = await renderNewWeld(cleanWeld, { isWriteFailing: true });
    await pressControl('Back');
    expect(getRouteNames(navigation)).toEqual(['Home', 'Inspection']);
    await pressControl('Leave anyway');
    expect(getRouteNames(navigation)).toEqual(['Home']);
  });
});
