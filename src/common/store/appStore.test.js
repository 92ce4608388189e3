import { createMemorySettingsStorage } from '../../../dev/stand-ins/systemStandIns.js';
import { getDoorChartMachine } from '../welding/doorChart.js';
import { createAppStore } from './appStore.js';
import STORED_VERSION_1 from './fixtures/settings-v1.json';
import { recordPurchase, resetUserData, setDifficulty, updateSettings } from './settingsSlice.js';
import { updateSetup, updateWorkpiece } from './setupSlice.js';

async function openStore(storage = createMemorySettingsStorage()) {
  const { store, persistor } = createAppStore(storage);
  await new Promise((resolve) => persistor.subscribe(() => persistor.getState().bootstrapped && resolve()));
  return { ...store, flushWrites: persistor.flush };
}

describe('persistence', () => {
  test('a changed setting is there after a restart', async () => {
    const storage = createMemorySettingsStorage();
    const store = await openStore(storage);
    store.dispatch(updateSettings({ units: 'mm' }));
    await store.flushWrites();
    expect((await openStore(storage)).getState().settings.units).toBe('mm');
  });

  test('version 1 settings open whole', async () => {
    const store = await openStore(createMemorySettingsStorage(STORED_VERSION_1));
    expect(store.getState().settings).toMatchObject({
      units: 'mm',
      coachingOn: false,
      soundOn: false,
      hapticsOn: false,
      hand: 'left',
      difficulty: 'hard',
      sensitivity: 1.25,
      disclaimerAcceptedAt: '2027-01-09T10:00:00.000Z',
      calibratedAt: '2027-01-09T10:01:00.000Z',
      gyroBias: [0.01, -0.02, 0.003],
      gripOffsetDeg: [1.5, -0.5],
      cameraHeightMm: 212,
      purchase: { productId: 'remove_ads', state: 'owned', verifiedAt: '2027-01-09T10:02:00.000Z' },
      adsRemoved: true,
    });
  });

  test('a version 1 setup opens whole', async () => {
    const store = await openStore(createMemorySettingsStorage(STORED_VERSION_1));
    expect(store.getState().setup).toMatchObject({
      joint: 'v_groove',
      position: 'vertical_up',
      thicknessIn: 0.375,
      passCount: 5,
      judge: 'iso_c',
      torch: { neckBendDeg: 30, neckLengthIn: 5 },
      machine: { volts: 20.5, wireSpeedIpm: 335, gasCfh: 28, shade: 10, fromDoorChart: false },
    });
  });

  test('an invalid stored value resets only itself', async () => {
    const storedSettings = JSON.stringify({ units: '"mm"', sensitivity: '99' });
    const store = await openStore(createMemorySettingsStorage({ 'persist:settings': storedSettings }));
    expect(store.getState().settings).toMatchObject({ units: 'mm', sensitivity: 0.85 });
  });
});

describe('settings', () => {
  test.each([
    ['easy', 0.7],
    ['normal', 0.85],
    ['hard', 1],
  ])('difficulty %s starts at sensitivity %p', async (difficulty, expected) => {
    const store = await openStore();
    store.dispatch(updateSettings({ sensitivity: 2 }));
    store.dispatch(setDifficulty(difficulty));
    expect(store.getState().settings.sensitivity).toBe(expected);
  });

  test('deleting all data keeps the purchase', async () => {
    const store = await openStore();
    store.dispatch(updateSettings({ units: 'mm' }));
    store.dispatch(recordPurchase('owned'));
    store.dispatch(resetUserData());
    expect(store.getState().settings).toMatchObject({ units: 'in', adsRemoved: true });
  });
});

describe('setup', () => {
  const THICK_T_JOINT = { joint: 't_joint', position: 'flat', thicknessIn: 0.5 };

  test('chart values follow a change of joint', async () => {
    const store = await openStore();
    store.dispatch(updateWorkpiece(THICK_T_JOINT));
    expect(store.getState().setup.machine).toEqual(getDoorChartMachine(THICK_T_JOINT));
  });

  test('edited values survive a change of joint', async () => {
    const store = await openStore();
    const machine = { ...store.getState().setup.machine, volts: 15, fromDoorChart: false };
    store.dispatch(updateSetup({ machine }));
    store.dispatch(updateWorkpiece(THICK_T_JOINT));
    expect(store.getState().setup.machine).toEqual(machine);
  });

  test('choosing the groove on sheet selects the thinnest plate', async () => {
    const store = await openStore();
    store.dispatch(updateWorkpiece({ thicknessIn: 0.0239 }));
    store.dispatch(updateWorkpiece({ joint: 'v_groove' }));
    expect(store.getState().setup.thicknessIn).toBe(0.125);
  });

  test('leaving a multipass joint returns to one pass', async () => {
    const store = await openStore();
    store.dispatch(updateWorkpiece(THICK_T_JOINT));
    store.dispatch(updateWorkpiece({ joint: 'lap' }));
    expect(store.getState().setup.passCount).toBe(1);
  });
});
