import { createScriptedWeld } from '../../../../dev/scripted-welder/scriptedWeld.js';
import { openReadySession } from '../../../../dev/testing/weldSessionDriver.js';

const TWO_PASSES = { thicknessIn: 0.25, passCount: 2 };

/** Resolves after the repository's next write, and after the promises that follow from it. */
function waitForWrite({ services }) {
  return new Promise((resolve) => {
    const unsubscribe = services.repository.subscribe(() => {
      unsubscribe();
      setImmediate(resolve);
    });
  });
}

async function weldFirstPass({ isWriteFailing = false } = {}) {
  const driver = openReadySession(TWO_PASSES);
  driver.services.fileStore.switches.setValues({ isWriteFailing });
  driver.weldPass();
  await waitForWrite(driver);
  driver.services.fileStore.switches.setValues({ isWriteFailing: false });
  return driver;
}

async function getDraftPassCounts({ services }) {
  const drafts = await services.repository.getDrafts();
  return drafts.map(({ completedPassCount }) => completedPassCount);
}

test('a finished pass is stored in a draft', async () => {
  expect(await getDraftPassCounts(await weldFirstPass())).toEqual([1]);
});

test('redoing the only pass deletes the draft', async () => {
  const driver = await weldFirstPass();
  driver.session.beginPass(0);
  await waitForWrite(driver);
  expect(await getDraftPassCounts(driver)).toEqual([]);
});

test('redoing the second pass keeps the first', async () => {
  const driver = await weldFirstPass();
  driver.session.beginPass(1);
  driver.weldPass();
  await waitForWrite(driver);
  driver.session.beginPass(1);
  await waitForWrite(driver);
  expect(await getDraftPassCounts(driver)).toEqual([1]);
});

test('a failed save is reported', async () => {
  const driver = await weldFirstPass({ isWriteFailing: true });
  expect(driver.getWeld().hasSaveFailed).toBe(true);
});

test('a successful retry clears the failure', async () => {
  const driver = await weldFirstPass({ isWriteFailing: true });
  await driver.session.draft.savePasses();
  expect(driver.getWeld().hasSaveFailed).toBe(false);
});

test('a successful retry from another screen clears the failure', async () => {
  const {
    services: { repository },
    getWeld,
  } = await weldFirstPass({ isWriteFailing: true });
  await repository.saveWeld(repository.getUnsavedWelds()[0]);
  expect(getWeld().hasSaveFailed).toBe(false);
});

test('a pass whose save failed is stored with the next pass', async () => {
  const driver = await weldFirstPass({ isWriteFailing: true });
  driver.session.beginPass(1);
  driver.weldPass();
  await waitForWrite(driver);
  expect(await getDraftPassCounts(driver)).toEqual([2]);
});

test('a resumed draft continues on its stored bead', () => {
  const storedWeld = createScriptedWeld({ ...TWO_PASSES, completedPassCount: 1 });
  const { session, getWeld } = openReadySession({ ...TWO_PASSES, storedWeld });
  expect(getWeld()).toMatchObject({ couponId: storedWeld.coupon.id, passIndex: 1 });
  expect(session.getAttempt().passRun.simulation.geometry.layers[0]).toBe(storedWeld.geometry.layers[0]);
});
