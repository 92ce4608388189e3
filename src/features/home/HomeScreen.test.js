import { screen } from '@testing-library/react-native';
import { createScriptedWeld } from '../../../dev/scripted-welder/scriptedWeld.js';
import { createStandInServices } from '../../../dev/stand-ins/standInServices.js';
import { pressControl, renderScreen } from '../../../dev/testing/renderApp.js';
import { createSampleWeld, SAMPLE_WELD_OPTIONS, saveSampleWelds } from '../../../dev/testing/sampleWelds.js';
import { SHORT_DISCLAIMER } from '../../common/disclaimer.js';

const EMPTY_MESSAGE = 'No welds yet — run your first bead.';
const draft = createScriptedWeld({
  ...SAMPLE_WELD_OPTIONS,
  id: 'draft',
  passCount: 3,
  completedPassCount: 1,
});

let services;
beforeEach(() => {
  services = createStandInServices();
});

async function renderHome(couponChanges = [], settings = {}) {
  await saveSampleWelds(services.repository, couponChanges);
  return renderScreen('Home', { services, settings });
}

test('shows the empty message before the first weld', async () => {
  await renderHome();
  expect(await screen.findByText(EMPTY_MESSAGE)).toBeOnTheScreen();
});

test("opens the user's own last coupon, not a newer received one", async () => {
  const { navigation } = await renderHome([{}, { id: 'own' }, { received: true }]);
  await pressControl(/^Last coupon/);
  expect(navigation.getCurrentRoute()).toMatchObject({ name: 'CouponDetail', params: { couponId: 'own' } });
});

test("shows the last coupon's focus tip", async () => {
  await renderHome([{ focusTip: 'Old tip' }, { focusTip: 'New tip' }]);
  expect(await screen.findByText('New tip')).toBeOnTheScreen();
});

test('shows the disclaimer once', async () => {
  await renderHome([{}]);
  expect(await screen.findAllByText(SHORT_DISCLAIMER)).toHaveLength(1);
});

test('counts the joints and positions that were passed', async () => {
  await renderHome([{ passed: true }, { passed: true }, { joint: 'lap', passed: false }]);
  expect(await screen.findByText('1 of 8 passed')).toBeOnTheScreen();
});

test('"Run it again" repeats the last setup with the current hand', async () => {
  const { navigation } = await renderHome([{ judge: 'shop' }], { hand: 'left' });
  await pressControl('Run it again');
  expect(navigation.getCurrentRoute().params.setup).toMatchObject({
    thicknessIn: 0.125,
    judge: 'shop',
    hand: 'left',
  });
});

describe('an unfinished weld', () => {
  beforeEach(() => services.repository.saveWeld(draft));

  test('can be resumed', async () => {
    const { navigation } = await renderHome();
    await pressControl('Resume weld');
    expect(navigation.getCurrentRoute()).toMatchObject({ name: 'Weld', params: { couponId: 'draft' } });
  });

  test('can have its last pass inspected', async () => {
    await renderHome();
    await pressControl('Inspect last pass');
    expect(await screen.findByText('2 passes to go')).toBeOnTheScreen();
  });

  test('can still be resumed after a newer weld is left unfinished', async () => {
    const createdAt = new Date(Date.parse(draft.coupon.createdAt) + 1000).toISOString();
    await services.repository.saveWeld({ ...draft, coupon: { ...draft.coupon, id: 'newer', createdAt } });
    const { navigation } = await renderHome();
    await pressControl('Resume T-joint, flat');
    expect(navigation.getCurrentRoute()).toMatchObject({ name: 'Weld', params: { couponId: 'draft' } });
  });

  test('is offered for grading once it has all its passes', async () => {
    await services.repository.saveWeld(createSampleWeld({ id: 'draft', isDraft: true }));
    const { navigation } = await renderHome();
    await pressControl('Grade weld');
    expect(navigation.getCurrentRoute()).toMatchObject({ name: 'Inspection', params: { isNewWeld: true } });
  });

  test('can be discarded after a confirmation', async () => {
    await renderHome();
    await pressControl('Discard unfinished weld');
    await pressControl('Discard weld');
    expect(await services.repository.hasCoupon('draft')).toBe(false);
  });
});

describe('a finished weld whose save failed', () => {
  beforeEach(async () => {
    await services.repository.saveWeld(draft);
    services.fileStore.switches.setValues({ isWriteFailing: true });
    await Promise.allSettled([services.repository.saveWeld(createSampleWeld({ id: 'draft' }))]);
    await renderHome();
    await screen.findByText('1 weld not saved');
  });

  test('is not offered for resuming', () => {
    expect(screen.queryByText('Resume weld')).toBeNull();
  });

  test('says so when a retry fails too', async () => {
    await pressControl('Save again');
    expect(await screen.findByText('1 weld still not saved')).toBeOnTheScreen();
  });

  test('becomes the last coupon when a retry succeeds', async () => {
    services.fileStore.switches.setValues({ isWriteFailing: false });
    await pressControl('Save again');
    expect(await screen.findByText('Last coupon')).toBeOnTheScreen();
  });
});

test('recovers from a database failure on "Try again"', async () => {
  services.database.switches.setValues({ behavior: 'fail' });
  await renderHome();
  await screen.findByText("Can't open your coupons");
  services.database.switches.setValues({ behavior: 'work' });
  await pressControl('Try again');
  expect(await screen.findByText(EMPTY_MESSAGE)).toBeOnTheScreen();
});
