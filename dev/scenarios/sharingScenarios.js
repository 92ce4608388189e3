import { encodeContainer } from '../../src/common/coupon-file/container.js';
import {
  COUPON_FILE_FORMAT,
  encodeCouponFile,
  MAX_COUPON_FILE_BYTES,
  packWeld,
} from '../../src/common/coupon-file/couponFile.js';
import { createScriptedWeld } from '../scripted-welder/scriptedWeld.js';
import { createScreenScenario, createStoredWeldScenario, setSwitches } from './screenScenario.js';

const UNKNOWN_SHARE_ID = '0'.repeat(32);
const SHARE_FAILURE_TEXT = "Can't send offline";
const IMPORT_FAILURE_TEXT = 'Nothing was imported';

const SHARED_WELD = { joint: 'lap', thicknessIn: 0.125 };

function createShareScenario(switches, expectedText) {
  return createStoredWeldScenario('Share', SHARED_WELD, { switches, expectedText });
}

/** Opens `url` in the app, or the link of a newly uploaded coupon. */
function createLinkScenario({ url, ...switches }, expectedText) {
  async function run(preview) {
    const upload = await preview.services.shareClient.uploadCoupon(
      encodeCouponFile(createScriptedWeld(SHARED_WELD)),
    );
    setSwitches(preview, switches);
    preview.services.linking.switches.setValues({ url: url ?? upload.url });
    await preview.findText(expectedText);
  }
  return { run };
}

function createBadFileScenario(createBytes) {
  return createScreenScenario('Import', {
    prepareRoute: ({ services }) => services.documentPicker.switches.setValues({ bytes: createBytes() }),
    control: 'Choose a file',
    expectedText: IMPORT_FAILURE_TEXT,
  });
}

function createNewerFile() {
  const format = { ...COUPON_FILE_FORMAT, version: COUPON_FILE_FORMAT.version + 1 };
  return encodeContainer(format, packWeld(createScriptedWeld(SHARED_WELD)));
}

export const SHARING_SCENARIOS = {
  'share-progress': createShareScenario({ shareClient: { delayMs: 19_000 } }, /^1\d%$/),
  'share-link-ready': createShareScenario({}, 'Your link is ready'),
  'share-failed-offline': createShareScenario(
    { networkStatus: { isAirplaneMode: true } },
    SHARE_FAILURE_TEXT,
  ),
  'share-failed-unreachable': createShareScenario({ shareClient: { isOffline: true } }, SHARE_FAILURE_TEXT),
  'share-failed-refused': createShareScenario({ shareClient: { isRefusing: true } }, SHARE_FAILURE_TEXT),
  'share-failed-timeout': createShareScenario({ shareClient: { delayMs: 60_000 } }, SHARE_FAILURE_TEXT),
  'import-form': createScreenScenario('Import'),
  'import-progress': createLinkScenario({ shareClient: { delayMs: 19_000 } }, 'Getting the coupon'),
  'import-saved': createLinkScenario({}, 'Saved to your coupons'),
  'import-already-received': {
    async run(preview) {
      await createLinkScenario({}, 'Saved to your coupons').run(preview);
      await createLinkScenario({}, 'Already received').run(preview);
    },
  },
  'import-failed-offline': createLinkScenario(
    { networkStatus: { isAirplaneMode: true } },
    IMPORT_FAILURE_TEXT,
  ),
  'import-failed-not-found': createLinkScenario(
    { url: `hoodtime://c/${UNKNOWN_SHARE_ID}` },
    IMPORT_FAILURE_TEXT,
  ),
  'import-failed-truncated-link': createLinkScenario({ url: 'hoodtime://c/0123' }, IMPORT_FAILURE_TEXT),
  'import-failed-other-server': createLinkScenario(
    { url: `https://other.example/c/${UNKNOWN_SHARE_ID}` },
    IMPORT_FAILURE_TEXT,
  ),
  'import-failed-not-a-coupon': createBadFileScenario(() => new Uint8Array(100)),
  'import-failed-too-large': createBadFileScenario(() => new Uint8Array(MAX_COUPON_FILE_BYTES + 1)),
  'import-failed-damaged': createBadFileScenario(() =>
    encodeCouponFile(createScriptedWeld(SHARED_WELD)).subarray(0, -20),
  ),
  'import-failed-newer-version': createBadFileScenario(createNewerFile),
};
