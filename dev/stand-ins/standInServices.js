// Stand-ins that need neither a phone nor a browser. Screen tests and the browser preview start from these.

import { createFakeAdGate } from '../fakeAdGate.js';
import { createFakeBilling } from '../fakeBilling.js';
import { createAudioStandIn } from './audioStandIn.js';
import { createSensingStandIns } from './sensingStandIns.js';
import { createSharingStandIns } from './sharingStandIns.js';
import { createStorageStandIns } from './storageStandIns.js';
import { createSystemStandIns } from './systemStandIns.js';

export function createStandInServices() {
  return {
    ...createSystemStandIns(),
    ...createSensingStandIns(),
    ...createStorageStandIns(),
    ...createSharingStandIns(),
    audio: createAudioStandIn(),
    adGate: createFakeAdGate(),
    billing: createFakeBilling(),
  };
}
