import { createSharingStandIns } from '../../../dev/stand-ins/sharingStandIns.js';
import { createSampleWeld } from '../../../dev/testing/sampleWelds.js';
import { importFromLink, uploadWeld } from './couponTransfer.js';

const WELD = createSampleWeld();

let services;

beforeEach(() => {
  jest.useFakeTimers();
  services = { ...createSharingStandIns(), repository: { setShareUrl: async () => {} } };
});

/** Runs all timers, and returns the `kind` that `transfer` rejected with, or "success". */
async function getOutcome(transfer) {
  const outcome = transfer.then(() => 'success').catch((error) => error.kind);
  await jest.runAllTimersAsync();
  return outcome;
}

test.each([
  [19_500, 'success'],
  [20_500, 'timeout'],
])('an upload that takes %p ms ends in %s', async (delayMs, expected) => {
  services.shareClient.switches.setValues({ delayMs });
  expect(await getOutcome(uploadWeld(services, WELD))).toBe(expected);
});

test('cancelling an upload is not reported as a timeout', async () => {
  const controller = new AbortController();
  services.shareClient.switches.setValues({ delayMs: 5000 });
  setTimeout(() => controller.abort(), 1000);
  expect(await getOutcome(uploadWeld(services, WELD, { signal: controller.signal }))).toBe('cancelled');
});

test('a build without a server address says so', async () => {
  services.shareClient.serverUrl = undefined;
  expect(await getOutcome(uploadWeld(services, WELD))).toBe('not_configured');
});

test('a link to another server causes no download', async () => {
  const downloadCoupon = jest.spyOn(services.shareClient, 'downloadCoupon');
  await getOutcome(importFromLink(services, `https://other.example/c/${'0'.repeat(32)}`));
  expect(downloadCoupon).not.toHaveBeenCalled();
});
