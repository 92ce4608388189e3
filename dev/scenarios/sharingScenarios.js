import { encodeContainer } from '../../src/common/coupon-file/container.js';
import {
  COUPON_FILE_FORMAT,
  encodeCouponFile,
  MAX_COUPON_FILE_BYTES,
  packWeld,
} from '../../src/common/coupon-file/couponFile.js';
import { createScriptedWeld } from '../scripted-welder/scriptedWeld.js';

const UNKNOWN_SHARE_ID = '0'.repeat(32);
const SHARE_FAILURE_TEXT = "Can't send offline";
const IMPORT_FAILURE_TEXT = 'Nothing was imported';

const createSharedWeld = () => createScriptedWeld({ joint: 'lap', thicknessIn: 0.125 });

function setSwitches({ services }, { server = {}, network = {} }) {
  services.shareClient.switches.setValues(server);
  services.networkStatus.switches.setValues(network);
}

function createShareScenario(switches, expectedText) {
  async function run(preview) {
    const weld = createSharedWeld();
    await preview.services.repository.saveWeld(weld);
    setSwitches(preview, switches);
    await preview.openScreen('Share', { couponId: weld.coupon.id });
    await preview.findText(expectedText);
  }
  return { run };
}

/** Opens `url` in the app, or the link of a newly uploaded coupon. */
function createLinkScenario({ url, ...switches }, expectedText) {
  async function run(preview) {
    const upload = await preview.services.shareClient.uploadCoupon(encodeCouponFile(createSharedWeld()));
    setSwitches(preview, switches);
    preview.services.linking.switches.setValues({ url: url ?? upload.url });
    await preview.findText(expectedText);
  }
  return { run };
}

function createBadFileScenario(createBytes) {
  async function run(preview) {
    preview.services.documentPicker.switches.setValues({ bytes: createBytes() });
    await preview.openScreen('Import');
    await preview.pressControl('Choose a file');
    await preview.findText(IMPORT_FAILURE_TEXT);
  }
  return { run };
}

function createNewerFile() {
  const format = { ...COUPON_FILE_FORMAT, version: COUPON_FILE_FORMAT.version + 1 };
  return encodeContainer(format, packWeld(createSharedWeld()));
}

export const SHARING_SCENARIOS = {
  'share-progress': createShareScenario({ server: { delayMs: 19_000 } }, /^1\d%$/),
  'share-link-ready': createShareScenario({}, 'Your link is ready'),
  'share-failed-offline': createShareScenario({ network: { isAirplaneMode: true } }, SHARE_FAILURE_TEXT),
  'share-failed-unreachable': createShareScenario({ server: { isOffline: true } }, SHARE_FAILURE_TEXT),
  'share-failed-refused': createShareScenario({ server: { isRefusing: true } }, SHARE_FAILURE_TEXT),
  'share-failed-timeout': createShareScenario({ server: { delayMs: 60_000 } }, SHARE_FAILURE_TEXT),
  'import-form': { run: (preview) => preview.openScreen('Import') },
  'import-progress': createLinkScenario({ server: { delayMs: 19_000 } }, 'Getting the coupon'),
  'import-saved': createLinkScenario({}, 'Saved to your coupons'),
  'import-already-received': {
    async run(preview) {
      await createLinkScenario({}, 'Saved to your coupons').run(preview);
      await createLinkScenario({}, 'Already received').run(preview);
    },
  },
  'import-failed-offline': createLinkScenario({ network: { isAirplaneMode: true } }, IMPORT_FAILURE_TEXT),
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
  'import-failed-damaged': createBadFileScenario(() => encodeCouponFile(createSharedWeld()).subarray(0, -20)),
  'import-failed-newer-version': createBadFileScenario(createNewerFile),
};
